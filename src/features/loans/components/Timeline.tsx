import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dayAt} from '@core/dates';
import type {LoanStep} from '@core/loans';
import {receiptNumber} from '@core/numbers';
import type {EventType, Provenance} from '@core/records';
import {dotted, present} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {useRoutes} from '@/navigation/routes';
import {canBeVoided, tellStep, type LoanView} from '@/parts/loan';
import {useCounter, useStoreQuery} from '@/session/hooks';
import type {Tone} from '@/theme';
import {ActionMenu, Card, IconButton, Inline, Pill, Trail, type TrailEntry} from '@/ui';
import {goodsEdits, tellGoodsEdit} from '../goodsEdits';

const TONES: Partial<Record<EventType, Tone>> = {
  payment: 'success',
  release: 'success',
  itemRelease: 'success',
  notice: 'warning',
  lostTicket: 'warning',
  forfeit: 'danger',
  hold: 'danger',
  void: 'danger',
};

/** Everything that has happened to a loan, newest first. */
export function Timeline({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf, branch} = useCounter();
  const routes = useRoutes();
  const {file, state, steps} = loan;
  const [chosen, setChosen] = useState<LoanStep | null>(null);
  const edits = useStoreQuery(goodsEdits, file.loan.id, file.loan.actionId).data ?? [];

  const voidMark = (voided: boolean) => ({
    struck: voided,
    extra: voided && (
      <Inline>
        <Pill label={t('loans.status.void')} />
      </Inline>
    ),
  });
  const openReceipt =
    ({actionId}: Provenance) =>
    () =>
      routes.navigate('Receipt', {actionId});
  const whenAndWho = (day: string, {staffId, approvedBy}: Provenance) =>
    dotted([format.day(day), nameOf(staffId), approvedBy && t('loans.history.approvedBy', {name: nameOf(approvedBy)})]);

  function entryOf(step: LoanStep): TrailEntry {
    const {event} = step;
    const {id, fields} = event;
    const {title, facts = []} = tellStep(t, step, loan);
    const item = 'itemId' in fields && file.items.find(one => one.id === fields.itemId)?.fields.description;
    const receiptNo = receiptNumber(event);
    const paper = dotted([receiptNo, 'method' in fields && t(`common.method.${fields.method}`)]);
    const repeated = state.anomalies.some(
      ({kind, recordId}) => recordId === id && (kind === 'secondClose' || kind === 'secondSettlement'),
    );
    const repeat = repeated && t('amount' in fields ? 'loans.history.repeatWithCash' : 'loans.history.repeat');
    const lines = [item, ...facts, repeat, whenAndWho(step.day, event), paper];
    return {
      id,
      title,
      detail: present(lines).join('\n'),
      tone: TONES[event.type] ?? 'info',
      onPress: receiptNo ? openReceipt(event) : undefined,
      action: canBeVoided(step) && (
        <IconButton
          icon="dots-horizontal"
          variant="plain"
          color="muted"
          label={t('events.actionsFor', {entry: title})}
          onPress={() => setChosen(step)}
        />
      ),
      ...voidMark(step.voidedBy !== null),
    };
  }

  const {isOldEntry, principal} = file.loan.fields;
  const made: TrailEntry = {
    id: file.loan.id,
    title: t(isOldEntry ? 'loans.history.broughtIn' : 'loans.history.lent', {amount: principal}),
    detail: whenAndWho(state.startDate, file.loan),
    onPress: openReceipt(file.loan),
    ...voidMark(state.standing === 'void'),
  };
  const entries = steps.map(step => ({...entryOf(step), madeAt: step.event.updatedAt}));
  for (const edit of edits) {
    const {id, actionId, updatedAt: madeAt} = edit.after;
    const {title, facts} = tellGoodsEdit(t, edit);
    const lines = [...facts, whenAndWho(dayAt(Date.parse(madeAt), branch.fields.timeZone), edit.after)];
    // Events keep the order of their replay, and an edit goes in among them.
    const place = entries.filter(entry => entry.madeAt <= madeAt).length;
    entries.splice(place, 0, {id: id + actionId, title, detail: present(lines).join('\n'), tone: 'muted', madeAt});
  }
  return (
    <Card>
      <Trail entries={[made, ...entries].reverse()} />
      {chosen && (
        <ActionMenu
          title={tellStep(t, chosen, loan).title}
          subtitle={whenAndWho(chosen.day, chosen.event)}
          items={[
            'receiptNo' in chosen.event.fields && {
              label: t('loans.action.receipt'),
              icon: 'receipt-text-outline',
              onPress: openReceipt(chosen.event),
            },
            {
              label: t('events.void.entry'),
              icon: 'undo-variant',
              danger: true,
              onPress: () => routes.navigate('VoidEntry', {loanId: file.loan.id, eventId: chosen.event.id}),
            },
          ]}
          onClose={() => setChosen(null)}
        />
      )}
    </Card>
  );
}
