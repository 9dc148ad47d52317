import equal from 'fast-deep-equal';
import {sql} from 'kysely';
import {ACCRUAL_FIELDS, replayLoan} from '@core/loans';
import {loanNumber} from '@core/numbers';
import {isFromNewerRelease} from '@core/records';
import {anyOf, putRows} from '../bulk';
import {loanFiles, type LoanFile} from '../queries/loans';
import type {LoanRow, MovementRow, Tables, Tx} from '../tables';
import {replaceMovements} from './movements';

interface Derived {
  summary: LoanRow;
  moved: MovementRow[];
  spells: Tables['dueSpells'][];
}

function summarise(file: LoanFile, holderId: string): Derived {
  const {loan, items, packet, records} = file;
  const {state, steps, movements, dueSpells} = replayLoan(file);
  const {branchId} = loan.fields;
  const byId = new Map(records.map(record => [record.id, record]));
  const undone = new Set(steps.flatMap(step => (step.voidedBy ? [step.event.id] : [])));
  const isVoided = (recordId: string) => (recordId === loan.id ? state.standing === 'void' : undone.has(recordId));
  return {
    summary: {
      id: loan.id,
      actionId: loan.actionId,
      branchId,
      customerId: holderId,
      number: loanNumber(loan),
      provisionalNo: loan.fields.provisionalNo,
      oldNo: loan.fields.oldNo,
      madeAt: loan.updatedAt,
      lent: loan.fields.principal,
      principal: state.principal,
      startDate: state.startDate,
      dueDate: state.dueDate,
      standing: state.standing,
      closedOn: state.closedOn,
      irregular: state.anomalies.length > 0 ? 1 : 0,
      needsUpdate: records.some(isFromNewerRelease) ? 1 : 0,
      firstItem: items[0]?.fields.description ?? '',
      itemCount: items.length,
      packetNo: packet?.fields.packetNo ?? '',
      place: packet?.fields.place ?? '',
      state: JSON.stringify(state),
      accrual: state.closedOn === null ? JSON.stringify(ACCRUAL_FIELDS.map(name => state[name])) : null,
    },
    spells: dueSpells
      .filter(({since, until, dueDate}) => until > since && until > dueDate)
      .map(spell => ({loanId: loan.id, branchId, ...spell})),
    moved: movements.map(movement => {
      const {actionId, staffId, updatedAt} = byId.get(movement.recordId) ?? loan;
      const voided = isVoided(movement.recordId) ? 1 : 0;
      return {voided, sourceId: loan.id, loanId: loan.id, branchId, actionId, staffId, madeAt: updatedAt, ...movement};
    }),
  };
}

/** In one trip to the database: who holds each merged customer's loans, and the spells stored for these loans. */
async function readHeld(tx: Tx, loanIds: string[]) {
  const {rows} = await sql<{holders: string; spells: string}>`select
    (select json_group_object(id, holderId) from customers where mergedInto is not null) as holders,
    (select json_group_array(json_object('loanId', loanId, 'branchId', branchId, 'since', since, 'until', until,
      'dueDate', dueDate)) from dueSpells where loanId in ${anyOf(loanIds)}) as spells`.execute(tx);
  const {holders = '{}', spells = '[]'} = rows[0] ?? {};
  return {holders: JSON.parse(holders) as Record<string, string>, spells: JSON.parse(spells) as Derived['spells']};
}

/** Replays each loan, and stores where it stands and what it moved, in place of what was stored for `loanIds`. */
export async function storeReplays(tx: Tx, files: LoanFile[], loanIds: string[] = []) {
  const held = await readHeld(tx, loanIds);
  const results = files.map(file => {
    const {customerId} = file.loan.fields;
    return summarise(file, held.holders[customerId] ?? customerId);
  });

  if (files.length < loanIds.length) {
    await tx.deleteFrom('loans').where('id', 'in', anyOf(loanIds)).execute();
  }
  const summaries = results.map(result => result.summary);
  const moved = results.flatMap(result => result.moved);
  const spells = results.flatMap(result => result.spells);
  await putRows(tx, 'loans', summaries);
  if (!equal(spells, held.spells)) {
    await tx.deleteFrom('dueSpells').where('loanId', 'in', anyOf(loanIds)).execute();
    await putRows(tx, 'dueSpells', spells);
  }
  await replaceMovements(tx, loanIds, moved);
}

export async function deriveLoans(tx: Tx, loanIds: string[]) {
  if (loanIds.length > 0) {
    await storeReplays(tx, await loanFiles(tx, loanIds), loanIds);
  }
}
