import {useTranslation} from 'react-i18next';
import {payoutOf, rateOn} from '@core/loans';
import {useFormat} from '@/lib/useFormat';
import type {LoanView} from '@/parts/loan';
import {useCounter} from '@/session/hooks';
import {Breakdown, Card, Section} from '@/ui';

export function LoanTerms({loan: {file, state, day: today}}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {money, day} = useFormat();
  const {branches} = useCounter();
  const {fields} = file.loan;
  const payout = payoutOf(fields);
  const branch = branches.length > 1 && branches.find(({id}) => id === fields.branchId);
  const perMonth = (rate: number) => t('loans.terms.perMonth', {rate});
  const comingRates = state.comingSteps
    .filter(step => step.on > today)
    .map(step => ({label: t('loans.terms.rateFrom', {day: step.on}), value: perMonth(step.ratePct)}));
  return (
    <Section title={t('loans.terms.title')}>
      <Card>
        <Breakdown
          lines={[
            {label: t('loans.terms.lent'), value: money(payout.principal)},
            payout.advance > 0 && {label: t('loans.terms.advance'), value: money(-payout.advance)},
            payout.fee > 0 && {label: t('loans.terms.fee'), value: money(-payout.fee)},
            payout.handedOver < payout.principal && {
              label: t('loans.terms.handedOver'),
              value: money(payout.handedOver),
            },
            {label: t('loans.terms.rate'), value: perMonth(rateOn(state, today))},
            ...comingRates,
            {label: t('loans.terms.start'), value: day(state.startDate)},
            {label: t('loans.terms.term'), value: t('loans.months', {count: state.termMonths})},
            state.interestPaidUntil > state.startDate && {
              label: t('loans.terms.paidUntil'),
              value: day(state.interestPaidUntil),
            },
            state.lastReminderOn && {label: t('loans.terms.lastReminder'), value: day(state.lastReminderOn)},
            state.lastNoticeOn && {label: t('loans.terms.lastNotice'), value: day(state.lastNoticeOn)},
            branch && {label: t('loans.terms.branch'), value: branch.fields.name},
            fields.loanNo && {label: t('loans.terms.number'), value: fields.loanNo},
            {label: t('loans.terms.provisional'), value: fields.provisionalNo},
            fields.formerNo && {label: t('loans.terms.former'), value: fields.formerNo},
            fields.oldNo && {label: t('loans.terms.oldNo'), value: fields.oldNo},
          ]}
        />
      </Card>
    </Section>
  );
}
