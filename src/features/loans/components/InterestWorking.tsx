import {useTranslation} from 'react-i18next';
import {interestWorking, spanOf, type Charge} from '@core/loans';
import {schemeInWords} from '@/documents/schemeWords';
import {useFormat} from '@/lib/useFormat';
import type {LoanView} from '@/parts/loan';
import {Breakdown, Card, Row, RowGroup, Section, Text} from '@/ui';

/** The interest, period by period, so that a customer can check it with a pocket calculator. */
export function InterestWorking({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {state, file} = loan;
  const {charges, charged, paid, waived, due} = interestWorking(loan, loan.day);

  function sumOf({principal, ratePct: rate, ticks}: Charge) {
    const counted = spanOf(ticks, state.counting);
    const months = t('loans.months', {count: counted.months});
    const days = t('loans.days', {count: counted.days});
    const either = counted.months > 0 ? months : days;
    const span = counted.months > 0 && counted.days > 0 ? t('loans.working.monthsAndDays', {months, days}) : either;
    return t('loans.working.sum', {principal, rate, span});
  }

  return (
    <Section title={t('loans.working.title')}>
      <Text variant="small" color="muted">
        {schemeInWords(t, state.agreedRatePct, file.loan.fields.scheme).join(' ')}
      </Text>
      <RowGroup>
        {charges.length === 0 && <Row title={t('loans.working.none')} />}
        {charges.map((charge, index) => {
          const {kind, from, to} = charge;
          return (
            <Row
              key={index}
              title={t(`loans.working.${kind === 'period' && from === to ? 'opening' : kind}`, {from, to})}
              subtitle={charge.ticks > 0 ? sumOf(charge) : undefined}
              value={money(charge.interest)}
            />
          );
        })}
      </RowGroup>
      <Card>
        <Breakdown
          lines={[
            {label: t('loans.working.charged'), value: money(charged)},
            {label: t('loans.working.paid'), value: money(-paid)},
            waived > 0 && {label: t('loans.working.waived'), value: money(-waived)},
          ]}
          total={{label: t(state.closedOn ? 'loans.working.leftAtClose' : 'loans.interestDue'), value: money(due)}}
        />
      </Card>
    </Section>
  );
}
