import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {present} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {useRoutes} from '@/navigation/routes';
import type {LoanSummary} from '@/store';
import {Avatar, Row, useRoom} from '@/ui';
import {StatusPill} from './StatusPill';
import {useLoanAhead} from './useLoan';

interface Props {
  loan: LoanSummary;
  /** Leads with the goods, where the customer is already named above. */
  byItem?: boolean;
  /** A further line, under the due date. */
  note?: string;
  /** By default it opens the loan. */
  onPress?(): unknown;
}

const ROOM_FOR_AVATAR = 350;

/** Shows the principal still out, or for a closed loan what was lent. */
export const LoanRow = memo(function AnyLoan({loan, byItem, note, onPress}: Props) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const routes = useRoutes();
  const readAhead = useLoanAhead();
  const cramped = useRoom() < ROOM_FOR_AVATAR;
  const {firstItem, itemCount, closedOn} = loan;
  const goods = itemCount > 1 ? t('loans.row.moreItems', {item: firstItem, more: itemCount - 1}) : firstItem;
  const number = loan.oldNo ? `${loan.number} (${loan.oldNo})` : loan.number;
  const when = closedOn ? t('loans.row.closed', {day: closedOn}) : t('loans.row.due', {day: loan.dueDate});
  return (
    <Row
      leading={byItem || cramped ? undefined : <Avatar name={loan.customerName} />}
      title={byItem ? goods : loan.customerName}
      subtitle={present([number, loan.standing === 'paid' ? t('loans.filter.paid') : when, note]).join('\n')}
      value={loan.needsUpdate ? t('loans.row.needsUpdate') : money(closedOn ? loan.lent : loan.principal)}
      trailing={<StatusPill brief loan={loan} />}
      onPressIn={() => readAhead(loan.id)}
      onPress={onPress ?? (() => routes.navigate('Loan', {loanId: loan.id}))}
    />
  );
});
