import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {paymentPreview} from '@core/loans';
import {parseAmount, sum} from '@core/money';
import {field, LIMITS} from '@core/records';
import {amountInput, amountText} from '@/lib/inputs';
import {present} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {CASH_TENDER, TenderFields, tenderInputs, tenderOf, useReceiptAction} from '@/parts/loan';
import {useCounter, useStoreQuery} from '@/session/hooks';
import type {LoanSummary} from '@/store';
import {CheckRow, Empty, FormAmount, FormText, LoadedPage, Page, RowGroup, Section} from '@/ui';
import {MOST_LOANS_PAID, paySeveralLoans} from '../actions';
import {owingLoans} from '../queries';
import {duesOf, spreadOver} from '../spread';

const paymentForm = z.object({amount: amountInput(), note: field.text(LIMITS.paragraph), ...tenderInputs});

function SpreadForm({customerId, loans}: {customerId: string; loans: LoanSummary[]}) {
  const {t} = useTranslation();
  const {money, grouping} = useFormat();
  const {today} = useCounter();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const rows = loans.map(loan => ({loan, ...duesOf(loan.state, today)}));
  const chosen = rows.filter(({loan}) => !leftOut.includes(loan.id));
  const interest = sum(chosen.map(row => row.interest));
  const settlement = sum(chosen.map(row => row.settlement));

  const form = useForm({
    resolver: zodResolver(paymentForm),
    // The interest on the chosen loans is filled in until something else is typed.
    values: {amount: amountText(interest || null, grouping), note: '', ...CASH_TENDER},
    resetOptions: {keepDirtyValues: true},
  });
  const {control} = form;
  const amount = parseAmount(useWatch({control, name: 'amount'})).value ?? 0;
  const possible = amount > 0 && amount <= settlement;
  const amounts = spreadOver(possible ? amount : 0, chosen);
  const parts = chosen
    .map(({loan}, index) => ({loanId: loan.id, amount: amounts[index] ?? 0}))
    .filter(part => part.amount > 0);

  const save = useReceiptAction(paySeveralLoans, form);
  const submit = form.handleSubmit(values =>
    possible
      ? save.run({customerId, parts, note: values.note.trim(), ...tenderOf(values)})
      : form.setError('amount', {message: t('events.spread.tooMuch', {amount: settlement})}, {shouldFocus: true}),
  );

  function rowOf({loan: {id, number, firstItem, dueDate, state}, day, ...dues}: (typeof rows)[number]) {
    const paid = parts.find(part => part.loanId === id)?.amount ?? 0;
    const {interestPart, principalPart} = paymentPreview(state, day, paid);
    const lines = [
      `${firstItem} · ${t('loans.row.due', {day: dueDate})}`,
      paid > 0
        ? t('loans.history.split', {interest: interestPart, principal: principalPart})
        : t('loans.payment.owing', dues),
      paid === dues.settlement && t('loans.payment.settles'),
    ];
    return (
      <CheckRow
        key={id}
        title={number}
        subtitle={present(lines).join('\n')}
        value={paid > 0 ? money(paid) : undefined}
        checked={!leftOut.includes(id)}
        onChange={checked => setLeftOut(checked ? leftOut.filter(other => other !== id) : [...leftOut, id])}
      />
    );
  }

  const label = possible ? t('loans.payment.take', {amount}) : t('loans.action.takePayment');
  return (
    <Page
      title={t('events.spread.title')}
      subtitle={loans[0]?.customerName}
      action={chosen.length > 0 && {label, busy: save.busy, onPress: submit}}>
      <FormAmount
        control={control}
        name="amount"
        large
        label={t('loans.payment.amount')}
        hint={t('loans.payment.owing', {interest, settlement})}
        onSubmitEditing={() => submit()}
      />
      <Section title={t('events.spread.order')}>
        <RowGroup>{rows.map(rowOf)}</RowGroup>
      </Section>
      <TenderFields form={form} total={amount} />
      <FormText control={control} name="note" optional label={t('loans.payment.note')} />
    </Page>
  );
}

export function PaySeveralScreen({route}: ScreenProps<'PaySeveral'>) {
  const {t} = useTranslation();
  const {customerId} = route.params;
  const query = useStoreQuery(owingLoans, customerId, useCounter().branch.id);
  const title = t('events.spread.title');
  return (
    <LoadedPage title={title} query={query}>
      {loans =>
        loans.length > 0 ? (
          <SpreadForm customerId={customerId} loans={loans.slice(0, MOST_LOANS_PAID)} />
        ) : (
          <Page title={title}>
            <Empty icon="check-circle-outline" title={t('events.spread.none')} />
          </Page>
        )
      }
    </LoadedPage>
  );
}
