import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {recordRules} from '@core/records';
import {changedFields} from '@/lib/changedFields';
import type {ScreenProps} from '@/navigation/routes';
import {loanCaption, WithLoan, type LoanView} from '@/parts/loan';
import {FormPhoto} from '@/parts/photos';
import {useSaved} from '@/parts/useSaved';
import {useAction} from '@/session/hooks';
import {FormText, SheetPage, Text} from '@/ui';
import {correctItem} from '../actions';

const correctionForm = recordRules.item.schema.pick({description: true, photoKey: true});

function CorrectionForm({loan, itemId}: {loan: LoanView; itemId: string}) {
  const {t} = useTranslation();
  const {description, photoKey} = loan.file.items.find(({id}) => id === itemId)?.fields ?? {};
  const form = useForm({resolver: zodResolver(correctionForm), defaultValues: {description, photoKey}});
  const {control, formState} = form;
  const save = useAction(correctItem, {form, onDone: useSaved('events.item.corrected')});
  const submit = form.handleSubmit(values =>
    save.run({loanId: loan.summary.id, itemId, ...changedFields(formState.defaultValues ?? {}, values)}),
  );
  return (
    <SheetPage
      title={t('events.item.correct')}
      subtitle={loanCaption(loan)}
      holdOpen={formState.isDirty}
      action={{label: t('common.save'), busy: save.busy, onPress: submit}}>
      <FormText
        control={control}
        name="description"
        label={t('events.item.description')}
        onSubmitEditing={() => submit()}
      />
      <FormPhoto control={control} name="photoKey" optional label={t('events.item.photo')} />
      <Text variant="small" color="muted">
        {t('events.item.correctHint')}
      </Text>
    </SheetPage>
  );
}

export function CorrectItemSheet({route}: ScreenProps<'CorrectItem'>) {
  const {t} = useTranslation();
  const {loanId, itemId} = route.params;
  return (
    <WithLoan loanId={loanId} title={t('events.item.correct')} Frame={SheetPage} mustBe={['inShop']}>
      {loan => <CorrectionForm loan={loan} itemId={itemId} />}
    </WithLoan>
  );
}
