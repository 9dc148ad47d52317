// What staff should know before they lend. None of these stops a loan.
import {useTranslation} from 'react-i18next';
import {mostToLend} from '@core/valuation';
import {present} from '@/lib/present';
import {useRoutes} from '@/navigation/routes';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {dayBalance, type LoanSummary} from '@/store';
import {Notice} from '@/ui';
import type {LoanEntry} from '../form/useLoanEntry';
import {loanWithOldNo, pledgeWithSerial} from '../queries';

function OtherLoan({kind, loan}: {kind: 'serial' | 'oldNo'; loan?: LoanSummary | null}) {
  const {t} = useTranslation();
  const navigation = useRoutes();
  return (
    loan && (
      <Notice
        tone="warning"
        message={t(`pledge.warning.${kind}`, {number: loan.number, name: loan.customerName})}
        actions={[{label: t('pledge.warning.openLoan'), onPress: () => navigation.push('Loan', {loanId: loan.id})}]}
      />
    )
  );
}

export function SerialWarning({serial}: {serial: string}) {
  const {visibleBranchIds} = useCounter();
  return <OtherLoan kind="serial" loan={useStoreQuery(pledgeWithSerial, serial, visibleBranchIds).data} />;
}

export function OldNoWarning({oldNo}: {oldNo: string}) {
  const {branch} = useCounter();
  return <OtherLoan kind="oldNo" loan={useStoreQuery(loanWithOldNo, oldNo, branch.id).data} />;
}

export function PayoutWarnings({entry: {quote, shown, totalValue}}: {entry: LoanEntry}) {
  const {t} = useTranslation();
  const {
    branch,
    today,
    isOn,
    settings: {cashLimit, loanToValuePct},
  } = useCounter();
  const drawer = useStoreQuery(dayBalance, branch.id, today).data?.closing;
  if (!quote || shown.startDate < today) {
    return null;
  }
  const {principal, handedOver} = quote.payout;
  const inCash = shown.payoutMethod === 'cash';
  const most = mostToLend(totalValue, loanToValuePct);
  const warnings = present([
    isOn('valuation') &&
      principal > most &&
      principal <= totalValue &&
      t('pledge.warning.loanToValue', {pct: loanToValuePct}),
    inCash && drawer !== undefined && handedOver > drawer && t('pledge.warning.drawer', {drawer}),
    inCash && cashLimit !== null && handedOver > cashLimit && t('pledge.warning.cashLimit', {limit: cashLimit}),
  ]);
  return warnings.length > 0 && <Notice tone="warning" message={warnings.join('\n')} />;
}
