import {useTranslation} from 'react-i18next';
import {goodsAreInShop, itemsHeld} from '@core/loans';
import {present} from '@/lib/present';
import {useRoutes} from '@/navigation/routes';
import {canBeVoided, tellStep, type LoanView} from '@/parts/loan';
import {useCounter} from '@/session/hooks';
import {type MenuItem, type Optional} from '@/ui';

/** A loan's rarer actions, under ⋯. Each opens a route, so one from another feature is a line here. */
export function useLoanMenu(loan: LoanView): MenuItem[] {
  const {t} = useTranslation();
  const routes = useRoutes();
  const {isOn} = useCounter();
  const {state, file, figures, steps} = loan;
  const {id: loanId, actionId, customerId} = loan.summary;
  const running = state.closedOn === null;
  const owing = state.standing === 'open';
  const last = steps.filter(canBeVoided).at(-1);
  const groups: Record<string, Optional<MenuItem>[]> = {
    money: [
      state.standing === 'void' && {
        label: t('events.void.enterAgain'),
        hint: t('events.void.enterAgainHint'),
        icon: 'file-replace-outline',
        onPress: () => routes.navigate('NewLoan', {copyOfLoanId: loanId}),
      },
      owing && {label: t('events.topUp.title'), icon: 'cash-plus', onPress: () => routes.navigate('TopUp', {loanId})},
      owing &&
        figures.interestDue > 0 && {
          label: t('events.waiver.title'),
          icon: 'sale-outline',
          onPress: () => routes.navigate('Waiver', {loanId}),
        },
      running &&
        itemsHeld(file, state).length > 1 && {
          label: t('events.item.release'),
          icon: 'tag-arrow-right-outline',
          onPress: () => routes.navigate('ReleaseItem', {loanId}),
        },
    ],
    goods: [
      figures.status === 'overdue' &&
        isOn('auctions') && {
          label: t('auctions.notice.title'),
          icon: 'email-alert-outline',
          onPress: () => routes.navigate('RecordNotice', {loanId}),
        },
      goodsAreInShop(state) &&
        isOn('packets') && {
          label: t('events.packet.title'),
          icon: 'safe-square-outline',
          onPress: () => routes.navigate('Packet', {loanId}),
        },
      running &&
        !state.ticketLost && {
          label: t('events.lost.title'),
          icon: 'file-question-outline',
          onPress: () => routes.navigate('LostTicket', {loanId}),
        },
      goodsAreInShop(state) &&
        isOn('holds') && {
          label: t('events.hold.title'),
          icon: 'police-badge-outline',
          onPress: () => routes.navigate('Hold', {loanId}),
        },
    ],
    paper: [
      {label: t('loans.action.ticket'), icon: 'ticket-outline', onPress: () => routes.navigate('Receipt', {actionId})},
      {label: t('paper.label'), icon: 'tag-outline', onPress: () => routes.navigate('PacketLabel', {loanId})},
      {
        label: t('loans.action.statement'),
        icon: 'file-document-outline',
        onPress: () => routes.navigate('Statement', {customerId}),
      },
      {label: t('activity.title'), icon: 'history', onPress: () => routes.navigate('Activity', {loanId})},
    ],
    voids: [
      last && {
        label: t('events.void.last'),
        hint: tellStep(t, last, loan).title,
        icon: 'undo-variant',
        danger: true,
        onPress: () => routes.navigate('VoidEntry', {loanId, eventId: last.event.id}),
      },
      running && {
        label: t('events.void.loan'),
        icon: 'file-cancel-outline',
        danger: true,
        onPress: () => routes.navigate('VoidLoan', {loanId}),
      },
    ],
  };
  return Object.entries(groups).flatMap(([group, items]) => present(items).map(item => ({...item, group})));
}
