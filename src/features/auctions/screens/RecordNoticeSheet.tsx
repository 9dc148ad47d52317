import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {laterOf} from '@core/dates';
import {forfeitBar} from '@core/loans';
import {field, recordRules} from '@core/records';
import {orBlank} from '@/lib/inputs';
import type {ScreenProps} from '@/navigation/routes';
import {loanCaption, WithLoan, type LoanView} from '@/parts/loan';
import {useSaved} from '@/parts/useSaved';
import {useAction, useCounter} from '@/session/hooks';
import {FormChoice, FormDay, FormText, Notice, SheetPage} from '@/ui';
import {firstOverdueDay, recordNotice} from '../actions';

const noticeForm = recordRules.notice.schema
  .pick({kind: true, date: true, note: true})
  .extend({lastDay: orBlank(field.day)});

function NoticeForm({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {today, settings} = useCounter();
  const {state} = loan;
  const form = useForm({
    resolver: zodResolver(noticeForm),
    defaultValues: {kind: state.lastNoticeOn ? 'auction' : 'overdue', date: today, lastDay: '', note: ''},
  });
  const {control} = form;
  const save = useAction(recordNotice, {form, onDone: useSaved('auctions.notice.done')});
  const submit = form.handleSubmit(values => save.run({loanId: loan.summary.id, ...values}));

  const [date, lastDay] = useWatch({control, name: ['date', 'lastDay']});
  const lastNoticeOn = laterOf(date, state.lastNoticeOn ?? '');
  const noticeLastDay = laterOf(lastDay, state.noticeLastDay ?? '') || null;
  const bar = forfeitBar({...state, lastNoticeOn, noticeLastDay}, today, settings);
  const kinds = noticeForm.shape.kind.options.map(value => ({value, label: t(`paper.wording.${value}Notice`)}));
  return (
    <SheetPage
      title={t('auctions.notice.title')}
      subtitle={loanCaption(loan)}
      holdOpen={form.formState.isDirty}
      action={{label: t('auctions.notice.submit'), busy: save.busy, onPress: submit}}>
      <FormChoice control={control} name="kind" label={t('paper.notices.kind')} options={kinds} />
      <FormDay
        control={control}
        name="date"
        label={t('auctions.notice.date')}
        earliest={firstOverdueDay(state, settings.graceDays)}
        latest={today}
      />
      <FormDay control={control} name="lastDay" optional label={t('paper.lastDay')} earliest={date} />
      <FormText
        control={control}
        name="note"
        optional
        label={t('loans.payment.note')}
        hint={t('auctions.notice.noteHint')}
        onSubmitEditing={() => submit()}
      />
      {(!bar || bar.reason === 'noticeRunning') && (
        <Notice message={t('auctions.notice.forfeitFrom', {day: bar?.allowedFrom ?? today})} />
      )}
    </SheetPage>
  );
}

export function RecordNoticeSheet({route}: ScreenProps<'RecordNotice'>) {
  const {t} = useTranslation();
  return (
    <WithLoan
      loanId={route.params.loanId}
      title={t('auctions.notice.title')}
      Frame={SheetPage}
      mustBe={['open', 'owing']}>
      {loan => <NoticeForm loan={loan} />}
    </WithLoan>
  );
}
