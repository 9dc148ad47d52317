import {useTranslation} from 'react-i18next';
import type {Day} from '@core/dates';
import type {Money} from '@core/money';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {dayBalance} from '@/store';
import {Notice} from '@/ui';

/** Warns and never refuses: the drawer may hold cash that another phone has not sent word of yet. */
export function DrawerWarning({branchId, day, leaving}: {branchId?: string; day: Day; leaving: Money}) {
  const {t} = useTranslation();
  const {branch} = useCounter();
  const balance = useStoreQuery(dayBalance, branchId ?? branch.id, day).data;
  return balance && leaving > 0 && leaving > balance.closing ? (
    <Notice tone="warning" message={t('ledger.belowZero', {amount: leaving - balance.closing})} />
  ) : null;
}
