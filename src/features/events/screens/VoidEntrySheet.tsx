import {useTranslation} from 'react-i18next';
import {replayLoan} from '@core/loans';
import {loanNumber} from '@core/numbers';
import type {ScreenProps} from '@/navigation/routes';
import {tellStep} from '@/parts/loan';
import {useSaved} from '@/parts/useSaved';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {Confirmation, Loaded, Notice, SheetPage, Stack, Text} from '@/ui';
import {voidEntry} from '../actions';
import {LoanAfterVoid, Reversals} from '../components/VoidFigures';
import {entryOf} from '../queries';
import {entryVoidBar, outcomeOfVoiding, stepsOfEntry} from '../voiding';

export function VoidEntrySheet({route, navigation}: ScreenProps<'VoidEntry'>) {
  const {t} = useTranslation();
  const {today} = useCounter();
  const {loanId, eventId} = route.params;
  const query = useStoreQuery(entryOf, loanId, eventId);
  const save = useAction(voidEntry, {onDone: useSaved('events.void.entryDone')});

  const entry = query.data;
  const loans = (entry?.files ?? []).flatMap(file => {
    const steps = entry ? stepsOfEntry(replayLoan(file), entry.event) : [];
    const outcome = outcomeOfVoiding(
      file,
      steps.map(step => step.event.id),
      today,
    );
    return steps.length > 0 ? [{number: loanNumber(file.loan), steps, outcome}] : [];
  });
  const bar = loans.length === 0 ? 'alreadyVoid' : loans.map(({outcome}) => entryVoidBar(outcome)).find(Boolean);

  if (bar) {
    return (
      <SheetPage title={t('events.void.entry')}>
        <Loaded query={query} empty={{icon: 'file-search-outline', title: t('loans.refusal.notFound')}}>
          {() => <Notice tone="warning" message={t(`events.refusal.${bar}`)} />}
        </Loaded>
      </SheetPage>
    );
  }
  return (
    <Confirmation
      danger
      askReason
      title={t('events.void.entryQuestion')}
      confirmLabel={t('events.void.confirmEntry')}
      busy={save.busy}
      onConfirm={reason => save.run({loanId, eventId, reason})}
      onClose={() => navigation.goBack()}>
      <Stack gap="xs">
        {loans.flatMap(({number, steps, outcome}) =>
          steps.map(step => (
            <Text key={step.event.id} weight="semibold">
              {tellStep(t, step, outcome.before).title + (loans.length > 1 ? ` · ${number}` : '')}
            </Text>
          )),
        )}
        <Text variant="small" color="muted">
          {t('events.void.entryHint')}
        </Text>
      </Stack>
      {loans.map(({number, outcome}) => (
        <LoanAfterVoid key={number} number={number} outcome={outcome} />
      ))}
      <Reversals movements={loans.flatMap(({outcome}) => outcome.reversals)} />
    </Confirmation>
  );
}
