import {useTranslation} from 'react-i18next';
import {settlementBill} from '@core/loans';
import {schemeInWords} from '@/documents/schemeWords';
import {useFormat} from '@/lib/useFormat';
import {Breakdown, Card, Stack, Text} from '@/ui';
import type {LoanEntry} from '../form/useLoanEntry';

/** The live summary of the terms. */
export function QuoteCard({entry: {quote, shown, offer}}: {entry: LoanEntry}) {
  const {t} = useTranslation();
  const {money, day} = useFormat();
  if (!quote) {
    return (
      <Card inset>
        <Text color="muted">{t('pledge.summary.waiting')}</Text>
      </Card>
    );
  }
  const {state, payout, monthlyInterest, atDueDate} = quote;
  const owed = shown.isOldEntry && settlementBill(state, offer.today);
  return (
    <Card inset>
      <Stack>
        <Breakdown
          lines={[
            {label: t('pledge.summary.monthly'), value: money(monthlyInterest)},
            {
              label: t('pledge.summary.dueDate'),
              value: day(state.dueDate),
              color: state.dueDate < offer.today ? 'danger' : 'text',
            },
            owed
              ? {label: t('pledge.summary.interestToday'), value: money(owed.interest)}
              : {label: t('pledge.summary.atDueDate'), value: money(atDueDate.total)},
            payout.advance > 0 && {label: t('pledge.summary.advance'), value: money(payout.advance)},
            payout.fee > 0 && {label: t('pledge.summary.fee'), value: money(payout.fee)},
          ]}
          total={
            owed
              ? {label: t('pledge.summary.redeemToday'), value: money(owed.total)}
              : {label: t('pledge.summary.handedOver'), value: money(payout.handedOver)}
          }
        />
        {shown.usual.scheme && (
          <Text variant="caption" color="muted">
            {schemeInWords(t, state.agreedRatePct, shown.usual.scheme).join(' ')}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
