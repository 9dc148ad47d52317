import {useTranslation} from 'react-i18next';
import type {Day} from '@core/dates';
import {useCounter} from '@/session/hooks';
import {Notice} from '@/ui';

export function PastDayNotice({day}: {day: Day}) {
  const {t} = useTranslation();
  const {today, may} = useCounter();
  return (
    day < today && (
      <Notice icon="history" message={t(may('editPastLedger') ? 'ledger.pastDay' : 'ledger.pastDayOwner')} />
    )
  );
}
