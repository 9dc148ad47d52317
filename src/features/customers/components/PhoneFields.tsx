import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRoutes} from '@/navigation/routes';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {FormText, Row, RowGroup} from '@/ui';
import type {CustomerOutput, CustomerValues} from '../form';
import {phoneHolders} from '../queries';

interface Props {
  form: UseFormReturn<CustomerValues, unknown, CustomerOutput>;
  customerId: string;
  onSubmit(): unknown;
}

export function PhoneFields({form, customerId, onSubmit}: Props) {
  const {t} = useTranslation();
  const navigation = useRoutes();
  const {control} = form;
  const [phone, sharesPhone] = useWatch({control, name: ['phone', 'sharesPhone']});
  const holders = useStoreQuery(phoneHolders, phone, useCounter().settings.country);
  const holder = holders.data?.find(({id}) => id !== customerId);

  function shareNumber() {
    form.setValue('sharesPhone', true, {shouldDirty: true});
    form.setValue('contactPhone', phone, {shouldDirty: true});
    form.setValue('phone', '', {shouldDirty: true});
    form.clearErrors('phone');
  }

  return (
    <>
      <FormText
        control={control}
        name="phone"
        label={t('customers.phone')}
        optional={sharesPhone}
        inputMode="tel"
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
        hint={holder && t('customers.duplicatePhone', {name: holder.name})}
      />
      {holder && (
        <RowGroup>
          <Row
            icon="account-outline"
            title={t('customers.open', {name: holder.name})}
            onPress={() => navigation.push('Customer', {customerId: holder.id})}
          />
          <Row icon="account-multiple-plus-outline" title={t('customers.addFamily')} onPress={shareNumber} />
        </RowGroup>
      )}
      {sharesPhone && (
        <FormText
          control={control}
          name="contactPhone"
          label={t('customers.contactPhone')}
          hint={t('customers.contactPhoneHint')}
          inputMode="tel"
        />
      )}
    </>
  );
}
