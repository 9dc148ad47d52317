import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ShopRecord} from '@core/records';
import {NewPinFields, newPinInputs} from '@/parts/NewPinFields';
import {useAction} from '@/session/hooks';
import {Sheet, Text, toast} from '@/ui';
import {saveStaff} from '../actions';

export function ResetPinSheet({person, onClose}: {person: ShopRecord<'staff'>; onClose(): void}) {
  const {t} = useTranslation();
  const form = useForm({resolver: zodResolver(newPinInputs), defaultValues: {pin: '', pinAgain: ''}});
  const save = useAction(saveStaff, {
    form,
    onDone() {
      toast.success(t('staff.pin.done'));
      onClose();
    },
  });
  const submit = form.handleSubmit(({pin}) => save.run({id: person.id, pin}));
  return (
    <Sheet
      title={t('staff.pin.reset')}
      subtitle={person.fields.name}
      holdOpen={form.formState.isDirty}
      onClose={onClose}
      action={{label: t('auth.forgot.save'), busy: save.busy, onPress: submit}}>
      <NewPinFields control={form.control} onSubmit={submit} />
      <Text variant="small" color="muted">
        {t('staff.pin.hint')}
      </Text>
    </Sheet>
  );
}
