import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {itemsHeld, saleSurplus} from '@core/loans';
import {parseAmount} from '@core/money';
import {field} from '@core/records';
import {amountInput, orBlank} from '@/lib/inputs';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {LeavingGoods, loanCaption, useReceiptAction, WithLoan, type LoanView} from '@/parts/loan';
import {methodOptions} from '@/parts/shopChoices';
import {useCounter} from '@/session/hooks';
import {Breakdown, Card, FormAmount, FormPicker, FormText, Page} from '@/ui';
import {sellGoods} from '../actions';

const saleForm = z.object({
  amount: amountInput(),
  costs: orBlank(amountInput(field.money)),
  method: field.method,
  buyer: field.text(),
});

function SaleForm({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {surplusTo} = useCounter().settings;
  const {state, file, summary} = loan;
  const form = useForm({
    resolver: zodResolver(saleForm),
    defaultValues: {amount: '', costs: '', method: 'cash' as const, buyer: ''},
  });
  const {control} = form;
  const save = useReceiptAction(sellGoods, form);
  const submit = form.handleSubmit(values => save.run({...values, loanId: summary.id, costs: values.costs ?? 0}));

  const [amount = 0, costs = 0] = useWatch({control, name: ['amount', 'costs']}).map(text => parseAmount(text).value);
  const {principal = 0, interest = 0} = state.closing ?? {};
  const surplus = saleSurplus(state, {amount, costs});
  const label = amount > 0 ? t('auctions.sale.submit', {amount}) : t('auctions.sale.title');
  return (
    <Page
      title={t('auctions.sale.title')}
      subtitle={loanCaption(loan)}
      action={{label, busy: save.busy, onPress: submit}}>
      <FormAmount
        control={control}
        name="amount"
        large
        autoFocus
        label={t('auctions.sale.price')}
        hint={t('auctions.sale.covers', {amount: principal + interest + costs})}
      />
      <FormAmount control={control} name="costs" optional inWords={false} label={t('auctions.sale.costs')} />
      {amount > 0 && (
        <Card>
          <Breakdown
            lines={[
              {label: t('auctions.sale.price'), value: money(amount)},
              principal > 0 && {label: t('loans.principal'), value: money(-principal)},
              interest > 0 && {label: t('auctions.sale.interest'), value: money(-interest)},
              costs > 0 && {label: t('auctions.sale.costs'), value: money(-costs)},
            ]}
            total={{
              label: t(surplus < 0 ? 'auctions.sale.shortfall' : `auctions.sale.surplus.${surplusTo}`),
              value: money(Math.abs(surplus)),
              color: surplus < 0 ? 'danger' : 'success',
            }}
          />
        </Card>
      )}
      <FormPicker control={control} name="method" label={t('loans.tender.method')} options={methodOptions(t)} />
      <FormText control={control} name="buyer" optional autoCapitalize="words" label={t('paper.buyer')} />
      <LeavingGoods title={t('loans.items.title')} loan={loan} items={itemsHeld(file, state)} />
    </Page>
  );
}

export function SaleScreen({route}: ScreenProps<'Sale'>) {
  const {t} = useTranslation();
  return (
    <WithLoan loanId={route.params.loanId} title={t('auctions.sale.title')} Frame={Page} mustBe={['inShop', 'notHeld']}>
      {loan => <SaleForm loan={loan} />}
    </WithLoan>
  );
}
