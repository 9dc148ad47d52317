import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import {useRoutes} from '@/navigation/routes';
import {useCounter} from '@/session/hooks';
import {Pill, Row} from '@/ui';
import type {ListedPayment} from '../queries';

export function PaymentRow({payment}: {payment: ListedPayment}) {
  const {t} = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const {nameOf} = useCounter();
  const {customerName, loanNumber, receiptNo, madeAt, staffId, method, voided, actionId} = payment;
  return (
    <Row
      title={customerName ?? loanNumber}
      subtitle={`${receiptNo}\n${format.time(madeAt)} · ${nameOf(staffId)}`}
      value={format.money(payment.amount)}
      valueColor={voided ? 'muted' : 'text'}
      trailing={
        voided ? (
          <Pill label={t('ledger.voided')} tone="danger" />
        ) : (
          <Pill label={t(`common.method.${method}`)} tone={method === 'cash' ? 'muted' : 'info'} />
        )
      }
      onPress={() => routes.navigate('Receipt', {actionId})}
    />
  );
}
