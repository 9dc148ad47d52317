import {useTranslation} from 'react-i18next';
import {statusOn, type LoanState} from '@core/loans';
import {useCounter} from '@/session/hooks';
import {Pill} from '@/ui';

const TONES = {
  active: 'success',
  inGrace: 'warning',
  overdue: 'danger',
  paid: 'info',
  released: 'muted',
  forfeited: 'warning',
  sold: 'muted',
  void: 'muted',
} as const;

/** A loan's status today. It takes a summary or a state. */
export function StatusPill({loan, brief}: {loan: Pick<LoanState, 'standing' | 'dueDate'>; brief?: boolean}) {
  const {t} = useTranslation();
  const {today, settings} = useCounter();
  const status = statusOn(loan, today, settings.graceDays);
  const shown = status === 'active' && today > loan.dueDate ? 'inGrace' : status;
  return <Pill label={t(brief && shown === 'paid' ? 'loans.row.paid' : `loans.status.${shown}`)} tone={TONES[shown]} />;
}
