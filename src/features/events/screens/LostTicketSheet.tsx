import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {recordRules} from '@core/records';
import type {ScreenProps} from '@/navigation/routes';
import {loanCaption, WithLoan} from '@/parts/loan';
import {useSaved} from '@/parts/useSaved';
import {useAction} from '@/session/hooks';
import {FormText, SheetPage, Text} from '@/ui';
import {reportLostTicket} from '../actions';

const lostTicketForm = recordRules.lostTicket.schema.pick({note: true});

export function LostTicketSheet({route}: ScreenProps<'LostTicket'>) {
  const {t} = useTranslation();
  const {loanId} = route.params;
  const form = useForm({resolver: zodResolver(lostTicketForm), defaultValues: {note: ''}});
  const save = useAction(reportLostTicket, {form, onDone: useSaved('events.lost.done')});
  const submit = form.handleSubmit(values => save.run({loanId, ...values}));
  const {isDirty} = form.formState;
  const title = t('events.lost.title');
  return (
    <WithLoan loanId={loanId} title={title} Frame={SheetPage} mustBe={['open']}>
      {loan => (
        <SheetPage
          title={title}
          subtitle={loanCaption(loan)}
          holdOpen={isDirty}
          action={{label: t('events.lost.submit'), busy: save.busy, onPress: submit}}>
          <Text color="muted">{t('events.lost.hint')}</Text>
          <FormText
            control={form.control}
            name="note"
            optional
            label={t('loans.payment.note')}
            hint={t('events.lost.noteHint')}
            onSubmitEditing={() => submit()}
          />
        </SheetPage>
      )}
    </WithLoan>
  );
}
