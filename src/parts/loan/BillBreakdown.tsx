import {useTranslation} from 'react-i18next';
import type {Bill} from '@core/loans';
import {useFormat} from '@/lib/useFormat';
import {Breakdown} from '@/ui';

export function BillBreakdown({
  bill,
  totalLabel,
  interestNote,
}: {
  bill: Bill;
  totalLabel: string;
  interestNote?: string;
}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  return (
    <Breakdown
      lines={[
        {label: t('loans.principal'), value: money(bill.principal)},
        {label: t('loans.interestDue'), value: money(bill.interest), note: interestNote},
        bill.waived > 0 && {label: t('loans.working.waived'), value: money(-bill.waived), color: 'success'},
        bill.rounding > 0 && {label: t('loans.roundedOff'), value: money(-bill.rounding), color: 'success'},
      ]}
      total={{label: totalLabel, value: money(bill.total)}}
    />
  );
}
