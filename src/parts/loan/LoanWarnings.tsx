import {useTranslation} from 'react-i18next';
import {sum} from '@core/money';
import {useRoutes} from '@/navigation/routes';
import {Notice} from '@/ui';
import type {LoanView} from './useLoan';

interface Props {
  loan: LoanView;
  /** Offers what ends each warning. A form that is about something else leaves this off. */
  remedies?: boolean;
}

/** What staff must know before they act on a loan. It shows even where the extra that recorded it is now off. */
export function LoanWarnings({loan: {state, file, customer}, remedies}: Props) {
  const {t} = useTranslation();
  const routes = useRoutes();
  const loanId = file.loan.id;
  const [credit] = state.credits;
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
          actions={[
            remedies && {
              label: t('events.hold.lift'),
              onPress: () => routes.navigate('LiftHold', {loanId, holdId: id}),
            },
          ]}
        />
      ))}
      {state.ticketLost && (
        <Notice tone="warning" title={t('loans.warning.ticketLost')} message={t('loans.warning.ticketLostHint')} />
      )}
      {warning ? <Notice tone="warning" title={t('loans.warning.customer')} message={warning} /> : null}
      {credit && (
        <Notice
          title={t('loans.warning.owed', {amount: state.owedToCustomer})}
          actions={[
            remedies && {
              label: t('events.payBack'),
              onPress: () => routes.navigate('Refund', {loanId, targetId: credit.recordId}),
            },
          ]}
        />
      )}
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
