import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {itemReleaseBill, itemShares} from '@core/loans';
import {field} from '@core/records';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {
  BillBreakdown,
  CASH_TENDER,
  CollectedByField,
  LeavingGoods,
  loanCaption,
  LoanWarnings,
  TenderIfOwed,
  tenderInputs,
  tenderOf,
  useReceiptAction,
  WithLoan,
  type LoanView,
} from '@/parts/loan';
import {Card, CheckRow, Page, RowGroup, Section, Text} from '@/ui';
import {releaseItem} from '../actions';

const itemReleaseForm = z.object({...tenderInputs, collectedBy: field.text()});

function ItemReleaseForm({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {state, day, file, summary} = loan;
  const [itemId, setItemId] = useState('');
  const form = useForm({resolver: zodResolver(itemReleaseForm), defaultValues: {...CASH_TENDER, collectedBy: ''}});
  const save = useReceiptAction(releaseItem, form);

  const choices = itemShares(file, state, day).map(({item, principal}) => ({
    item,
    share: principal,
    bill: itemReleaseBill(file, state, day, item.id),
  }));
  const chosen = choices.find(({item}) => item.id === itemId);
  const amount = chosen?.bill.total ?? 0;
  const submit = form.handleSubmit(values =>
    save.run({loanId: summary.id, itemId, agreed: amount, collectedBy: values.collectedBy, ...tenderOf(values)}),
  );
  const label = amount > 0 ? t('loans.release.submit', {amount}) : t('events.item.submit');

  return (
    <Page
      title={t('events.item.release')}
      subtitle={loanCaption(loan)}
      action={chosen && {label, busy: save.busy, onPress: submit}}>
      <LoanWarnings loan={loan} />
      <Section title={t('events.item.which')}>
        <RowGroup>
          {choices.map(({item, bill}) => (
            <CheckRow
              key={item.id}
              single
              title={item.fields.description}
              value={money(bill.total)}
              checked={item.id === itemId}
              onChange={() => setItemId(item.id)}
            />
          ))}
        </RowGroup>
      </Section>
      {chosen && (
        <>
          <Card>
            <BillBreakdown bill={chosen.bill} totalLabel={t('loans.renew.toCollect')} />
            <Text variant="small" color="muted">
              {t(chosen.bill.principal > chosen.share ? 'events.item.runsOnCovered' : 'events.item.runsOn', {
                amount: state.principal - chosen.bill.principal,
              })}
            </Text>
          </Card>
          <TenderIfOwed form={form} total={amount} />
          <LeavingGoods title={t('loans.items.handOver')} loan={loan} items={[chosen.item]} />
          <CollectedByField control={form.control} />
        </>
      )}
    </Page>
  );
}

export function ReleaseItemScreen({route}: ScreenProps<'ReleaseItem'>) {
  const {t} = useTranslation();
  return (
    <WithLoan loanId={route.params.loanId} title={t('events.item.release')} Frame={Page} mustBe={['open', 'notHeld']}>
      {loan => <ItemReleaseForm loan={loan} />}
    </WithLoan>
  );
}
