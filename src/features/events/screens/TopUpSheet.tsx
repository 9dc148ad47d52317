import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {billFor, topUpRoom} from '@core/loans';
import {parseAmount} from '@core/money';
import {field} from '@core/records';
import {mostToLend} from '@core/valuation';
import {amountInput} from '@/lib/inputs';
import {present} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {DrawerWarning} from '@/parts/cash';
import {loanCaption, LoanWarnings, useReceiptAction, WithLoan, type LoanView} from '@/parts/loan';
import {methodOptions} from '@/parts/shopChoices';
import {useCounter} from '@/session/hooks';
import {Breakdown, Card, FormAmount, FormPicker, FormSwitch, Notice, RowGroup, SheetPage} from '@/ui';
import {topUpLoan} from '../actions';

const topUpForm = z.object({amount: amountInput(), method: field.method, netInterest: z.boolean()});

function TopUpForm({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {isOn, settings} = useCounter();
  const {state, day, file, summary} = loan;
  const form = useForm({
    resolver: zodResolver(topUpForm),
    defaultValues: {amount: '', method: 'cash' as const, netInterest: true},
  });
  const {control} = form;
  const bill = billFor(state, day);
  const save = useReceiptAction(topUpLoan, form);
  const submit = form.handleSubmit(values => save.run({loanId: summary.id, agreed: bill.total, ...values}));

  const [typed, method, netInterest] = useWatch({control, name: ['amount', 'method', 'netInterest']});
  const amount = parseAmount(typed).value ?? 0;
  const room = topUpRoom(file, state);
  const keptBack = netInterest ? bill.total : 0;
  const handedOver = amount - keptBack;
  const possible = amount > 0 && amount <= room && handedOver >= 0;
  const inCash = possible && method === 'cash' ? handedOver : 0;
  const {loanToValuePct: pct, cashLimit: limit} = settings;
  const warnings = present([
    possible &&
      isOn('valuation') &&
      state.principal + amount > mostToLend(state.principal + room, pct) &&
      t('pledge.warning.loanToValue', {pct}),
    limit !== null && inCash > limit && t('pledge.warning.cashLimit', {limit}),
  ]);
  const label = possible ? t('events.topUp.submit', {amount}) : t('events.topUp.title');

  return (
    <SheetPage
      title={t('events.topUp.title')}
      subtitle={loanCaption(loan)}
      holdOpen={form.formState.isDirty}
      action={{label, busy: save.busy, onPress: submit}}>
      <LoanWarnings loan={loan} />
      <FormAmount
        control={control}
        name="amount"
        large
        autoFocus
        label={t('events.topUp.amount')}
        hint={t('events.topUp.room', {amount: room})}
        onSubmitEditing={() => submit()}
      />
      {bill.total > 0 && (
        <RowGroup>
          <FormSwitch control={control} name="netInterest" title={t('events.topUp.net', {amount: bill.total})} />
        </RowGroup>
      )}
      {possible && (
        <Card inset>
          <Breakdown
            lines={[
              {
                label: t('events.topUp.lent'),
                note: t('events.topUp.principalAfter', {amount: state.principal + amount}),
                value: money(amount),
              },
              keptBack > 0 && {label: t('events.topUp.keptBack'), value: money(-keptBack)},
            ]}
            total={{label: t('events.topUp.handOver'), value: money(handedOver)}}
          />
        </Card>
      )}
      <FormPicker control={control} name="method" label={t('loans.tender.method')} options={methodOptions(t)} />
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join('\n')} />}
      <DrawerWarning branchId={summary.branchId} day={day} leaving={inCash} />
    </SheetPage>
  );
}

export function TopUpSheet({route}: ScreenProps<'TopUp'>) {
  const {t} = useTranslation();
  return (
    <WithLoan loanId={route.params.loanId} title={t('events.topUp.title')} Frame={SheetPage} mustBe={['open', 'owing']}>
      {loan => <TopUpForm loan={loan} />}
    </WithLoan>
  );
}
