import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addMonths, laterOf} from '@core/dates';
import {settlementBill} from '@core/loans';
import {BillBreakdown, type LoanView} from '@/parts/loan';
import {Card, DayBox, Section} from '@/ui';

export function RedeemLater({loan: {state, day: today}}: {loan: LoanView}) {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState(state.dueDate > today ? state.dueDate : addMonths(today, 1));
  const day = laterOf(chosen, today);
  return state.standing === 'open' ? (
    <Section title={t('loans.redeem.title')}>
      <Card>
        <DayBox label={t('loans.redeem.on')} value={day} earliest={today} onChange={setChosen} />
        <BillBreakdown bill={settlementBill(state, day)} totalLabel={t('loans.redeem.total', {day})} />
      </Card>
    </Section>
  ) : null;
}
