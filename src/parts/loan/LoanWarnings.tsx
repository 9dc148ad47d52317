import {useTranslation} from 'react-i18next';
import {sum} from '@core/money';
import {Notice} from '@/ui';
import type {LoanView} from './useLoan';

/** What staff must know before they act on a loan. It shows even where the extra that recorded it is now off. */
export function LoanWarnings({loan: {state, file, customer}}: {loan: LoanView}) {
  const {t} = useTranslation();
  const holds = file.events.filter(event => event.type === 'hold').filter(hold => state.holdIds.includes(hold.id));
  const short = sum(state.anomalies.map(({kind, amount}) => (kind === 'closedShort' ? amount : 0)));
  const warning = customer?.fields.warning.trim();
  return (
    <>
      {holds.map(({id, fields: {authority, reference}}) => (
        <Notice
          key={id}
          tone="danger"
          title={t(`loans.warning.${authority}`, {reference})}
          message={t('loans.warning.hold')}
        />
      ))}
      {state.ticketLost && (
        <Notice tone="warning" title={t('loans.warning.ticketLost')} message={t('loans.warning.ticketLostHint')} />
      )}
      {warning ? <Notice tone="warning" title={t('loans.warning.customer')} message={warning} /> : null}
      {state.owedToCustomer > 0 && <Notice title={t('loans.warning.owed', {amount: state.owedToCustomer})} />}
      {short > 0 && (
        <Notice
          tone="warning"
          title={t('loans.warning.closedShort', {amount: short})}
          message={t('loans.warning.closedShortHint')}
        />
      )}
    </>
  );
}
