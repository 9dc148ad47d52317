import {useTranslation} from 'react-i18next';
import {present} from '@/lib/present';
import type {ScreenProps} from '@/navigation/routes';
import {tellStep, WithLoan} from '@/parts/loan';
import {useSaved} from '@/parts/useSaved';
import {useAction} from '@/session/hooks';
import {Confirmation, Notice, SheetPage} from '@/ui';
import {liftHold} from '../actions';

export function LiftHoldSheet({route, navigation}: ScreenProps<'LiftHold'>) {
  const {t} = useTranslation();
  const {loanId, holdId} = route.params;
  const save = useAction(liftHold, {onDone: useSaved('events.hold.lifted')});
  return (
    <WithLoan loanId={loanId} title={t('events.hold.lift')} Frame={SheetPage}>
      {loan => {
        const step = loan.steps.find(({event}) => event.id === holdId);
        const hold = step && tellStep(t, step, loan);
        return (
          <Confirmation
            askReason
            title={t('events.hold.liftQuestion', {number: loan.summary.number})}
            message={t('events.hold.liftHint')}
            confirmLabel={t('events.hold.lift')}
            busy={save.busy}
            onConfirm={reason => save.run({loanId, holdId, reason})}
            onClose={() => navigation.goBack()}>
            {hold && <Notice tone="danger" title={hold.title} message={present(hold.facts ?? []).join('\n')} />}
          </Confirmation>
        );
      }}
    </WithLoan>
  );
}
