import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {figuresOn} from '@core/loans';
import {parseAmount} from '@core/money';
import {field} from '@core/records';
import {amountInput} from '@/lib/inputs';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {loanCaption, useReceiptAction, WithLoan, type LoanView} from '@/parts/loan';
import {Breakdown, Card, FormAmount, FormText, SheetPage} from '@/ui';
import {waiveInterest} from '../actions';

const waiverForm = z.object({amount: amountInput(), reason: field.requiredText()});

function WaiverForm({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const form = useForm({resolver: zodResolver(waiverForm), defaultValues: {amount: '', reason: ''}});
  const {control} = form;
  const save = useReceiptAction(waiveInterest, form);
  const submit = form.handleSubmit(values => save.run({loanId: loan.summary.id, ...values}));

  const {interestDue} = figuresOn(loan.state, loan.day);
  const typed = parseAmount(useWatch({control, name: 'amount'})).value ?? 0;
  const amount = typed <= interestDue ? typed : 0;
  const label = amount > 0 ? t('events.waiver.submit', {amount}) : t('events.waiver.title');
  return (
    <SheetPage
      title={t('events.waiver.title')}
      subtitle={loanCaption(loan)}
      holdOpen={form.formState.isDirty}
      action={{label, busy: save.busy, onPress: submit}}>
      <FormAmount control={control} name="amount" large autoFocus label={t('loans.release.waive')} />
      <Card inset>
        <Breakdown
          lines={[
            {label: t('loans.interestDue'), value: money(interestDue)},
            amount > 0 && {label: t('loans.working.waived'), value: money(-amount), color: 'success'},
          ]}
          total={{label: t('loans.payment.interestLeft'), value: money(interestDue - amount)}}
        />
      </Card>
      <FormText control={control} name="reason" label={t('common.reason')} onSubmitEditing={() => submit()} />
    </SheetPage>
  );
}

export function WaiverSheet({route}: ScreenProps<'Waiver'>) {
  const {t} = useTranslation();
  return (
    <WithLoan
      loanId={route.params.loanId}
      title={t('events.waiver.title')}
      Frame={SheetPage}
      mustBe={['open', 'owing']}>
      {loan => <WaiverForm loan={loan} />}
    </WithLoan>
  );
}
