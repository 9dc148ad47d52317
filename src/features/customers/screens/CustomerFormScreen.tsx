import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LANGUAGES, LIMITS, type ShopRecord} from '@core/records';
import {useServices} from '@/lib/useServices';
import {idTypeOptions} from '@/lib/idTypes';
import type {ScreenProps} from '@/navigation/routes';
import {FormPhoto} from '@/parts/photos';
import {useKeptForm} from '@/parts/useKeptForm';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {findCustomer} from '@/store';
import {DraftNotice, FormChoice, FormPicker, FormText, Loaded, Page, Pair, Section, toast} from '@/ui';
import {saveCustomer} from '../actions';
import {hasId, IdCard} from '../components/IdProof';
import {PhoneFields} from '../components/PhoneFields';
import {changedDetails, customerForm, startingValues} from '../form';

type Props = ScreenProps<'CustomerForm'>;

function CustomerForm({route, navigation, stored}: Props & {stored?: ShopRecord<'customer'>}) {
  const {t} = useTranslation();
  const {crypto} = useServices();
  const {settings, isOn} = useCounter();
  const {thenLend, typed} = route.params ?? {};
  // As they stood when the form opened: a sync must not move what is being typed.
  const [customer] = useState(stored);
  const [id] = useState(() => customer?.id ?? crypto.uuid());
  const [idShown, setIdShown] = useState(false);
  const form = useForm({
    resolver: zodResolver(customerForm(customer?.fields)),
    defaultValues: startingValues(customer?.fields, typed),
  });
  const {control} = form;
  const draft = useKeptForm(form, customer ? `customer.${id}.${customer.actionId}` : 'customer');
  const save = useAction(saveCustomer, {
    form,
    onDone(customerId) {
      draft.forget();
      toast.success(t('customers.saved'));
      if (thenLend) {
        navigation.popTo(thenLend === true ? 'NewLoan' : thenLend, {customerId}, {merge: true});
      } else {
        navigation.goBack();
      }
    },
  });
  const submit = form.handleSubmit(values => save.run({id, ...changedDetails(values, customer?.fields)}));

  return (
    <Page
      title={t(customer ? 'customers.edit' : 'customers.add')}
      action={{label: t(thenLend ? 'customers.saveAndLend' : 'customers.save'), busy: save.busy, onPress: submit}}>
      <DraftNotice {...draft} />
      <FormText
        control={control}
        name="name"
        label={t('customers.name')}
        autoFocus={!customer}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneFields form={form} customerId={id} onSubmit={submit} />
      <FormText
        control={control}
        name="address"
        label={t('customers.address')}
        optional
        multiline
        autoCapitalize="words"
      />
      <Section title={t('customers.idProof')}>
        {customer && hasId(customer) && !idShown ? (
          <IdCard customer={customer} shown={false} onShow={setIdShown} />
        ) : (
          <>
            <Pair>
              <FormPicker
                control={control}
                name="idType"
                label={t('customers.idType')}
                options={idTypeOptions(t, settings.country, customer?.fields.idType ?? '')}
              />
              <FormText control={control} name="idNumber" label={t('customers.idNumber')} autoCapitalize="characters" />
            </Pair>
            <FormPhoto
              control={control}
              name="idPhotoKeys"
              kind="id"
              max={LIMITS.idPhotos}
              label={t('customers.idPhotos')}
              optional
              hint={t('customers.idPhotosHint', {most: LIMITS.idPhotos})}
            />
          </>
        )}
      </Section>
      {isOn('customerDetails') && (
        <Section title={t('customers.moreDetails')}>
          <Pair>
            <FormText
              control={control}
              name="relativeName"
              label={t('customers.relativeName')}
              autoCapitalize="words"
            />
            <FormText control={control} name="place" label={t('customers.place')} autoCapitalize="words" />
          </Pair>
          <FormPhoto control={control} name="photoKey" label={t('customers.photo')} optional />
          <FormChoice
            control={control}
            name="language"
            label={t('customers.language')}
            options={[
              {value: '', label: t('customers.languages.usual')},
              ...LANGUAGES.map(value => ({value, label: t(`customers.languages.${value}`)})),
            ]}
          />
          <FormText
            control={control}
            name="warning"
            label={t('customers.warning')}
            optional
            multiline
            hint={t('customers.warningHint')}
          />
        </Section>
      )}
    </Page>
  );
}

function StoredCustomerForm({customerId, ...screen}: Props & {customerId: string}) {
  const {t} = useTranslation();
  const customer = useStoreQuery(findCustomer, customerId);
  // An answer kept from an earlier visit may be out of date, and a form starts from its first values.
  const current = customer.isFetchedAfterMount || !customer.isStale;
  return customer.data && current ? (
    <CustomerForm stored={customer.data} {...screen} />
  ) : (
    <Page title={t('customers.edit')}>
      <Loaded query={customer} empty={{icon: 'account-off-outline', title: t('customers.gone')}}>
        {() => null}
      </Loaded>
    </Page>
  );
}

export function CustomerFormScreen(screen: Props) {
  const customerId = screen.route.params?.customerId;
  return customerId ? (
    <StoredCustomerForm key={customerId} customerId={customerId} {...screen} />
  ) : (
    <CustomerForm {...screen} />
  );
}
