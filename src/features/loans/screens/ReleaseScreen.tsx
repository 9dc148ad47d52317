import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {itemsHeld, settlementBill} from '@core/loans';
import {parseAmount} from '@core/money';
import {field, type Method} from '@core/records';
import {amountInput, orBlank} from '@/lib/inputs';
import type {ScreenProps} from '@/navigation/routes';
import {
  BillBreakdown,
  CASH_TENDER,
  CollectedByField,
  LeavingGoods,
  loanCaption,
  LoanWarnings,
  tellInterestDue,
  TenderIfOwed,
  tenderInputs,
  tenderOf,
  useReceiptAction,
  WithLoan,
  type LoanView,
} from '@/parts/loan';
import {useCounter} from '@/session/hooks';
import {Card, FormAmount, FormText, Page} from '@/ui';
import {releaseLoan} from '../actions';

const releaseForm = z.object({
  ...tenderInputs,
  waive: orBlank(amountInput(field.money)),
  waiverReason: field.text(),
  collectedBy: field.text(),
});

function ReleaseForm({loan, method = 'cash'}: {loan: LoanView; method?: Method}) {
  const {t} = useTranslation();
  const {isOn} = useCounter();
  const {state, day, file, summary} = loan;
  const [waiving, setWaiving] = useState(false);
  const [askingWho, setAskingWho] = useState(isOn('packets') || state.ticketLost);
  const form = useForm({
    resolver: zodResolver(releaseForm),
    defaultValues: {...CASH_TENDER, method, waive: '', waiverReason: '', collectedBy: ''},
  });
  const {control} = form;
  const bill = settlementBill(state, day, parseAmount(useWatch({control, name: 'waive'})).value);
  const save = useReceiptAction(releaseLoan, form);
  const submit = form.handleSubmit(values =>
    save.run({
      loanId: summary.id,
      agreed: bill.total,
      waive: values.waive ?? 0,
      waiverReason: values.waiverReason.trim(),
      collectedBy: values.collectedBy.trim(),
      ...tenderOf(values),
    }),
  );

  const label = bill.total > 0 ? t('loans.release.submit', {amount: bill.total}) : t('loans.release.items');
  return (
    <Page
      title={t('loans.action.release')}
      subtitle={loanCaption(loan)}
      menu={[
        !waiving &&
          bill.interest > 0 && {
            label: t('loans.release.addWaiver'),
            icon: 'sale-outline',
            onPress: () => setWaiving(true),
          },
        !askingWho && {
          label: t('loans.release.someoneElse'),
          icon: 'account-arrow-right-outline',
          onPress: () => setAskingWho(true),
        },
      ]}
      action={{label, busy: save.busy, onPress: submit}}>
      <LoanWarnings loan={loan} />
      <Card>
        <BillBreakdown bill={bill} totalLabel={t('loans.release.settlement')} interestNote={tellInterestDue(t, loan)} />
      </Card>
      {waiving && (
        <>
          <FormAmount control={control} name="waive" label={t('loans.release.waive')} />
          <FormText control={control} name="waiverReason" label={t('loans.release.waiverReason')} />
        </>
      )}
      <TenderIfOwed form={form} total={bill.total} />
      <LeavingGoods title={t('loans.items.handOver')} loan={loan} items={itemsHeld(file, state)} />
      {askingWho && <CollectedByField control={control} />}
    </Page>
  );
}

export function ReleaseScreen({route}: ScreenProps<'Release'>) {
  const {t} = useTranslation();
  const {loanId, method} = route.params;
  return (
    <WithLoan loanId={loanId} title={t('loans.action.release')} Frame={Page} mustBe={['open', 'notHeld']}>
      {loan => <ReleaseForm loan={loan} method={method} />}
    </WithLoan>
  );
}
