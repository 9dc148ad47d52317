import {useTranslation} from 'react-i18next';
import {METHODS} from '@core/records';
import {useFormat} from '@/lib/useFormat';
import {useStoreQuery} from '@/session/hooks';
import {HeadlineCard} from '@/ui';
import {paymentTotals, type PaymentFilter} from '../queries';

export function PaymentTotals({filter}: {filter: PaymentFilter}) {
  const {t} = useTranslation();
  const format = useFormat();
  const totals = useStoreQuery(paymentTotals, filter).data;
  // The card keeps its size while it loads, so that the list below stays still.
  const shown = (amount?: number) => (amount === undefined ? '–' : format.money(amount));
  return (
    <HeadlineCard
      label={
        totals ? t('payments.count', {count: totals.count, figure: format.count(totals.count)}) : t('common.total')
      }
      value={shown(totals?.total)}
      figures={
        filter.method
          ? []
          : METHODS.map(method => ({label: t(`common.method.${method}`), value: shown(totals?.[method])}))
      }
    />
  );
}
