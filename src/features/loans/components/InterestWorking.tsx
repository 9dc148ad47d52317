import {useTranslation} from 'react-i18next';
import {interestWorking, type Charge} from '@core/loans';
import {schemeInWords} from '@/documents/schemeWords';
import {useFormat} from '@/lib/useFormat';
import {tellSpan, type LoanView} from '@/parts/loan';
import {Breakdown, Card, Row, RowGroup, Section, Text} from '@/ui';

const isMinimum = ({kind, from, to}: Charge) => kind === 'period' && from === to;

/** The interest, period by period, so that a customer can check it with a pocket calculator. */
export function InterestWorking({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {state, file} = loan;
  const {charges, charged, paid, waived, due} = interestWorking(loan, loan.day);

  function sumOf(charge: Charge, before?: Charge) {
    const {principal, ratePct: rate} = charge;
    const span = tellSpan(t, charge, state);
    const overlaps = before && isMinimum(before) && charge.kind === 'period' && before.from === charge.from;
    return t('loans.working.sum', {principal, rate, span: overlaps ? t('loans.working.beyondMinimum', {span}) : span});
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
              title={t(`loans.working.${isMinimum(charge) ? 'opening' : kind}`, {from, to})}
              subtitle={charge.ticks > 0 ? sumOf(charge, charges[index - 1]) : undefined}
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
