import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {replayLoan} from '@core/loans';
import {useRoutes} from '@/navigation/routes';
import {canBeVoided} from '@/parts/loan';
import type {Dealing} from '@/parts/paper';
import type {MenuItem, Optional} from '@/ui';

/** A slip is mostly noticed on its paper, so the paper's menu can void what it records. */
export function useVoidItem(dealing: Dealing | null | undefined): Optional<MenuItem> {
  const {t} = useTranslation();
  const routes = useRoutes();
  const file = dealing?.files[0];
  const replay = useMemo(() => file && replayLoan(file), [file]);
  if (!file || !replay) {
    return null;
  }

  const loanId = file.loan.id;
  if (file.loan.actionId === dealing.actionId) {
    return (
      replay.state.closedOn === null && {
        label: t('events.void.loan'),
        icon: 'file-cancel-outline',
        danger: true,
        onPress: () => routes.navigate('VoidLoan', {loanId}),
      }
    );
  }
  const step = replay.steps.filter(one => one.event.actionId === dealing.actionId && canBeVoided(one)).at(-1);
  return (
    step && {
      label: t('events.void.entry'),
      icon: 'undo-variant',
      danger: true,
      onPress: () => routes.navigate('VoidEntry', {loanId, eventId: step.event.id}),
    }
  );
}
