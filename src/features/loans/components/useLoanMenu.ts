import {useTranslation} from 'react-i18next';
import {useRoutes} from '@/navigation/routes';
import type {LoanView} from '@/parts/loan';
import type {MenuItem, Optional} from '@/ui';

/** A loan's rarer actions, under ⋯. Each opens a route, so one from another feature is a line here. */
export function useLoanMenu({summary: {id: loanId, actionId, customerId}}: LoanView): Optional<MenuItem>[] {
  const {t} = useTranslation();
  const routes = useRoutes();
  return [
    {label: t('loans.action.ticket'), icon: 'ticket-outline', onPress: () => routes.navigate('Receipt', {actionId})},
    {label: t('paper.label'), icon: 'tag-outline', onPress: () => routes.navigate('PacketLabel', {loanId})},
    {
      label: t('loans.action.statement'),
      icon: 'file-document-outline',
      onPress: () => routes.navigate('Statement', {customerId}),
    },
    {label: t('activity.title'), icon: 'history', onPress: () => routes.navigate('Activity', {loanId})},
  ];
}
