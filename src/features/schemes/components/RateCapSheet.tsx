import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {orBlank, rateInput} from '@/lib/inputs';
import {useAction, useCounter} from '@/session/hooks';
import {FormDecimal, Sheet, toast} from '@/ui';
import {setRateCap} from '../actions';

const capForm = z.object({rateCapPct: orBlank(rateInput())});

export function RateCapSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {settings} = useCounter();
  const form = useForm({
    resolver: zodResolver(capForm),
    defaultValues: {rateCapPct: String(settings.rateCapPct ?? '')},
  });
  const save = useAction(setRateCap, {
    form,
    onDone() {
      toast.success(t('common.saved'));
      onClose();
    },
  });
  const submit = () => form.handleSubmit(save.run)();
  return (
    <Sheet
      title={t('schemes.cap.title')}
      onClose={onClose}
      action={{label: t('common.save'), busy: save.busy, onPress: submit}}>
      <FormDecimal
        control={form.control}
        name="rateCapPct"
        label={t('schemes.cap.label')}
        hint={t('schemes.cap.hint')}
        suffix="%"
        optional
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
