import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {forfeitBar, itemsHeld} from '@core/loans';
import {useRoutes} from '@/navigation/routes';
import type {LoanView} from '@/parts/loan';
import {useAction, useCounter} from '@/session/hooks';
import {Confirmation, Inline, Shortcut, toast} from '@/ui';
import {forfeitLoan} from '../actions';
import {latestReceipt} from '../latestReceipt';

function Forfeit({loan: {summary, state, file, figures}}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {today, settings} = useCounter();
  const [asking, setAsking] = useState(false);
  const {id: loanId, number, customerName: name} = summary;
  const forfeit = useAction(forfeitLoan, {onDone: () => toast.success(t('loans.forfeit.done', {number}))});
  const bar = forfeitBar(state, today, settings);
  const items = itemsHeld(file, state)
    .map(item => item.fields.description)
    .join(', ');
  return (
    <>
      <Shortcut
        icon="gavel"
        label={t('loans.action.forfeit')}
        onPress={() => (bar ? toast.info(t(`loans.refusal.${bar.reason}`, bar)) : setAsking(true))}
      />
      <Confirmation
        open={asking}
        danger
        title={t('loans.forfeit.title', {number})}
        message={t('loans.forfeit.message', {name, items, amount: figures.settlement})}
        confirmLabel={t('loans.forfeit.confirm')}
        busy={forfeit.busy}
        onConfirm={() => forfeit.run({loanId})}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function LoanShortcuts({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const {may} = useCounter();
  const routes = useRoutes();
  const {id: loanId, standing} = loan.summary;
  return standing === 'open' ? (
    <Inline align="flex-start">
      <Shortcut
        icon="lock-open-variant-outline"
        label={t('loans.action.release')}
        onPress={() => routes.navigate('Release', {loanId})}
      />
      <Shortcut
        icon="calendar-refresh-outline"
        label={t('loans.action.renew')}
        onPress={() => routes.navigate('Renew', {loanId})}
      />
      <Shortcut
        icon="receipt-text-outline"
        label={t('loans.action.receipt')}
        onPress={() => routes.navigate('Receipt', latestReceipt(loan))}
      />
      {may('forfeit') && loan.figures.status === 'overdue' && <Forfeit loan={loan} />}
    </Inline>
  ) : null;
}
