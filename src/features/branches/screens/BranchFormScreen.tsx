import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {field, recordRules} from '@core/records';
import {changedFields} from '@/lib/changedFields';
import {amountInput, amountText, orBlank} from '@/lib/inputs';
import type {ScreenProps} from '@/navigation/routes';
import {useKeptForm} from '@/parts/useKeptForm';
import {useSaved} from '@/parts/useSaved';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {DraftNotice, FormAmount, FormPicker, FormText, Page} from '@/ui';
import {saveBranch} from '../actions';
import {isCodeUsed} from '../queries';
import {timeZoneOptions} from '../timeZones';

const rules = recordRules.branch.schema.shape;
const inputs = z.object({
  name: rules.name,
  code: rules.code,
  address: rules.address.unwrap(),
  timeZone: rules.timeZone.unwrap(),
  openingCashFirstDay: orBlank(amountInput(field.money)).transform(amount => amount ?? 0),
});

export function BranchFormScreen({route}: ScreenProps<'BranchForm'>) {
  const {t} = useTranslation();
  const {
    branches,
    branch: current,
    settings,
    today,
    shift: {shop},
  } = useCounter();
  const [stored] = useState(branches.find(({id}) => id === route.params?.branchId));
  const codeUsed = useStoreQuery(isCodeUsed, stored?.id ?? '').data;
  const zones = useMemo(
    () =>
      timeZoneOptions(
        [shop.services.clock.timeZone(), ...branches.map(({fields}) => fields.timeZone)],
        shop.clock.now(),
      ),
    [branches, shop],
  );
  const form = useForm({
    resolver: zodResolver(inputs),
    defaultValues: {
      name: stored?.fields.name ?? '',
      code: stored?.fields.code ?? '',
      address: stored?.fields.address ?? '',
      timeZone: (stored ?? current).fields.timeZone,
      openingCashFirstDay: amountText(stored?.fields.openingCashFirstDay ?? null, settings.grouping),
    },
  });
  const {control} = form;
  const draft = useKeptForm(form, `branch.${stored?.id ?? 'new'}`);
  const save = useAction(saveBranch, {form, onDone: useSaved('common.saved', draft)});
  const submit = form.handleSubmit(values =>
    save.run(stored ? {...changedFields(stored.fields, values), id: stored.id} : values),
  );

  return (
    <Page
      title={t(stored ? 'branches.edit' : 'branches.add')}
      action={{label: t('common.save'), busy: save.busy, onPress: submit}}>
      <DraftNotice {...draft} />
      <FormText control={control} name="name" label={t('branches.name')} autoCapitalize="words" autoFocus={!stored} />
      <FormText
        control={control}
        name="code"
        label={t('branches.code')}
        hint={t(codeUsed ? 'branches.codeFixed' : 'branches.codeHint')}
        autoCapitalize="characters"
        readOnly={codeUsed}
      />
      <FormText
        control={control}
        name="address"
        label={t('branches.address')}
        hint={t('branches.addressHint')}
        multiline
        optional
      />
      <FormPicker
        control={control}
        name="timeZone"
        label={t('branches.timeZone')}
        hint={t('branches.timeZoneHint')}
        options={zones}
      />
      <FormAmount
        control={control}
        name="openingCashFirstDay"
        label={t('auth.setUp.openingCash')}
        hint={
          stored
            ? t('branches.openedWith', {day: stored.fields.firstLedgerDay ?? today})
            : t('auth.setUp.openingCashHint')
        }
        onSubmitEditing={() => submit()}
      />
    </Page>
  );
}
