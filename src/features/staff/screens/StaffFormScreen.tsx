import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {field, GRANTABLE, recordRules} from '@core/records';
import {changedFields} from '@/lib/changedFields';
import {amountInput, amountText, orBlank} from '@/lib/inputs';
import type {ScreenProps} from '@/navigation/routes';
import {NewPinFields, newPinInputs} from '@/parts/NewPinFields';
import {namedOptions} from '@/parts/shopChoices';
import {useKeptForm} from '@/parts/useKeptForm';
import {useSaved} from '@/parts/useSaved';
import {useAction, useCounter} from '@/session/hooks';
import {
  DraftNotice,
  FormAmount,
  FormChoice,
  FormPicker,
  FormSwitch,
  FormText,
  Notice,
  Page,
  RowGroup,
  Section,
  Text,
} from '@/ui';
import {saveStaff} from '../actions';

const rules = recordRules.staff.schema.shape;
const inputs = z.object({
  name: rules.name,
  role: rules.role,
  branchId: rules.branchId,
  permissions: rules.permissions.unwrap(),
  lendingLimit: orBlank(amountInput(field.money)),
});

export function StaffFormScreen({route}: ScreenProps<'StaffForm'>) {
  const {t} = useTranslation();
  const {people, branches, branch, settings} = useCounter();
  const [stored] = useState(people.find(({id}) => id === route.params?.staffId));
  const form = useForm({
    resolver: zodResolver(inputs),
    defaultValues: {
      name: stored?.fields.name ?? '',
      role: stored?.fields.role ?? 'staff',
      branchId: stored?.fields.branchId ?? branch.id,
      permissions: rules.permissions.parse(stored?.fields.permissions),
      lendingLimit: amountText(stored?.fields.lendingLimit ?? null, settings.grouping),
    },
  });
  // A form of its own, so that a PIN is never kept in a draft.
  const pinForm = useForm({resolver: zodResolver(newPinInputs), defaultValues: {pin: '', pinAgain: ''}});
  const {control} = form;
  const isOwner = useWatch({control, name: 'role'}) === 'owner';
  const draft = useKeptForm(form, `staff.${stored?.id ?? 'new'}`);
  const save = useAction(saveStaff, {form, onDone: useSaved('common.saved', draft)});

  const submit = form.handleSubmit(values =>
    stored
      ? save.run({
          ...changedFields(stored.fields, values),
          permissions: changedFields(stored.fields.permissions, values.permissions),
          id: stored.id,
        })
      : pinForm.handleSubmit(({pin}) => save.run({...values, pin}))(),
  );

  return (
    <Page
      title={t(stored ? 'staff.edit' : 'staff.add')}
      action={{label: t('common.save'), busy: save.busy, onPress: submit}}>
      <DraftNotice {...draft} />
      <FormText control={control} name="name" label={t('staff.name')} autoCapitalize="words" autoFocus={!stored} />
      {!stored && <NewPinFields control={pinForm.control} onSubmit={submit} />}
      <FormChoice
        control={control}
        name="role"
        label={t('staff.role')}
        options={(['staff', 'owner'] as const).map(value => ({value, label: t(`auth.role.${value}`)}))}
      />
      {isOwner ? (
        <Notice message={t('staff.ownerRights')} />
      ) : (
        <>
          <FormPicker
            control={control}
            name="branchId"
            label={t('staff.branch')}
            hint={t('staff.branchHint')}
            options={namedOptions(branches)}
          />
          <FormAmount
            control={control}
            name="lendingLimit"
            label={t('staff.limit')}
            hint={t('staff.limitHint')}
            optional
          />
          <Section title={t('staff.permissions')}>
            <RowGroup>
              {GRANTABLE.map(right => (
                <FormSwitch
                  key={right}
                  control={control}
                  name={`permissions.${right}`}
                  title={t(`staff.right.${right}`)}
                />
              ))}
            </RowGroup>
            <Text variant="small" color="muted">
              {t('staff.permissionsHint')}
            </Text>
          </Section>
        </>
      )}
    </Page>
  );
}
