import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {billFor, paymentPreview} from '@core/loans';
import {parseAmount} from '@core/money';
import {field, LIMITS} from '@core/records';
import {amountInput, amountText} from '@/lib/inputs';
import {useFormat} from '@/lib/useFormat';
import {useRoutes, type ScreenProps} from '@/navigation/routes';
import {
  CASH_TENDER,
  loanCaption,
  LoanWarnings,
  TenderFields,
  tenderInputs,
  tenderOf,
  useReceiptAction,
  WithLoan,
  type LoanView,
} from '@/parts/loan';
import {Breakdown, Card, FormAmount, FormText, Notice, SheetPage} from '@/ui';
import {takePayment} from '../actions';

const paymentForm = z.object({amount: amountInput(), note: field.text(LIMITS.paragraph), ...tenderInputs});

function PaymentForm({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {money, grouping} = useFormat();
  const routes = useRoutes();
  const {state, day, figures} = loan;
  const loanId = loan.summary.id;
  const form = useForm({
    resolver: zodResolver(paymentForm),
    // The interest due is filled in, and follows the loan until something else is typed.
    values: {amount: amountText(billFor(state, day).total || null, grouping), note: '', ...CASH_TENDER},
    resetOptions: {keepDirtyValues: true},
  });
  const {control, formState} = form;
  const save = useReceiptAction(takePayment, form);
  const submit = form.handleSubmit(values =>
    save.run({loanId, amount: values.amount, note: values.note.trim(), ...tenderOf(values)}),
  );

  const amount = parseAmount(useWatch({control, name: 'amount'})).value ?? 0;
  const after = amount > 0 && amount <= figures.settlement ? paymentPreview(state, day, amount) : null;
  const label = after ? t('loans.payment.take', {amount}) : t('loans.action.takePayment');
  return (
    <SheetPage
      title={t('loans.action.takePayment')}
      subtitle={loanCaption(loan)}
      holdOpen={Object.keys(formState.dirtyFields).length > 0}
      action={{label, busy: save.busy, onPress: submit}}>
      <LoanWarnings loan={loan} />
      <FormAmount
        control={control}
        name="amount"
        large
        autoFocus={figures.interestDue === 0}
        label={t('loans.payment.amount')}
        hint={t('loans.payment.owing', {interest: figures.interestDue, settlement: figures.settlement})}
        onSubmitEditing={() => submit()}
      />
      {after && (
        <Card inset>
          <Breakdown
            lines={[
              {label: t('loans.payment.toInterest'), value: money(after.interestPart)},
              {label: t('loans.payment.toPrincipal'), value: money(after.principalPart)},
              after.rounding > 0 && {label: t('loans.roundedOff'), value: money(after.rounding)},
              after.interestDue > 0 && {label: t('loans.payment.interestLeft'), value: money(after.interestDue)},
            ]}
            total={{label: t('loans.payment.principalAfter'), value: money(after.principal)}}
          />
        </Card>
      )}
      {after?.principal === 0 && after.interestDue === 0 && !state.onHold && (
        <Notice
          tone="success"
          title={t('loans.payment.settles')}
          message={t('loans.payment.settlesHint')}
          actions={[
            {
              label: t('loans.release.items'),
              onPress: () => routes.replace('Release', {loanId, method: form.getValues('method')}),
            },
          ]}
        />
      )}
      <TenderFields form={form} total={amount} />
      <FormText
        control={control}
        name="note"
        optional
        label={t('loans.payment.note')}
        onSubmitEditing={() => submit()}
      />
    </SheetPage>
  );
}

export function TakePaymentSheet({route}: ScreenProps<'TakePayment'>) {
  const {t} = useTranslation();
  return (
    <WithLoan
      loanId={route.params.loanId}
      title={t('loans.action.takePayment')}
      Frame={SheetPage}
      mustBe={['open', 'owing']}>
      {loan => <PaymentForm loan={loan} />}
    </WithLoan>
  );
}
