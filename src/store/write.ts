// The one way in for records, whether an action made them or the server sent them.
import {isNewer, type Change} from '@core/records';
import {anyOf, groupBy, putRows} from './bulk';
import {confirmRecords, isSameCopy, isSameWork} from './confirmations';
import {derive} from './derive';
import type {Tx} from './tables';
import {toChange, toRow} from './versions';

async function readVersions(tx: Tx, table: 'records' | 'history', ids: Iterable<string>) {
  return (await tx.selectFrom(table).selectAll().where('id', 'in', anyOf(ids)).execute()).map(toChange);
}

/**
 * Revises the set of versions that each record has. The newest is the record and the rest are its history,
 * so the order in which versions arrive changes nothing.
 */
async function reviseVersions(tx: Tx, ids: string[], revise: (id: string, held: Change[]) => Change[]) {
  const current = await readVersions(tx, 'records', ids);
  const knownIds = current.map(record => record.id);
  const older = knownIds.length > 0 ? await readVersions(tx, 'history', knownIds) : [];
  const heldById = groupBy([...current, ...older], version => version.id);

  const before: Change[] = [];
  const winners: Change[] = [];
  const losers: Change[] = [];
  const gone: string[] = [];
  const confirmed: {before: Change[]; after: Change[]} = {before: [], after: []};
  for (const id of ids) {
    const held = heldById.get(id) ?? [];
    const revised = revise(id, held);
    // A phone's own work comes back in a pull, and need not be replayed or redrawn again.
    if (revised.length === held.length && held.every((version, place) => isSameCopy(version, revised[place]))) {
      continue;
    }
    const [[ours], [theirs]] = [held, revised];
    if (ours && theirs && held.length + revised.length === 2 && isSameWork(ours, theirs)) {
      confirmed.before.push(ours);
      confirmed.after.push(theirs);
      continue;
    }
    before.push(...held.slice(0, 1));
    const [winner, ...rest] = revised.sort((a, b) => (isNewer(a, b) ? -1 : 1));
    if (winner) {
      winners.push(winner);
      losers.push(...rest);
    } else {
      gone.push(id);
    }
  }

  if (older.length > 0 && before.length > 0) {
    await tx
      .deleteFrom('history')
      .where('id', 'in', anyOf(before.map(record => record.id)))
      .execute();
  }
  if (gone.length > 0) {
    await tx.deleteFrom('records').where('id', 'in', anyOf(gone)).execute();
  }
  await putRows(tx, 'history', losers.map(toRow));
  await putRows(tx, 'records', winners.map(toRow));
  await confirmRecords(tx, confirmed);
  await derive(tx, {before, after: winners});
}

async function enqueue(tx: Tx, changes: readonly Change[]) {
  const actions = [...groupBy(changes, change => change.actionId)];
  await putRows(
    tx,
    'outbox',
    actions.map(([actionId, own]) => ({
      actionId,
      // The server takes a change that names its device for one that it had once accepted.
      changes: JSON.stringify(own.map(change => ({...change, deviceId: undefined}))),
      changeCount: own.length,
      queuedAt: own[0]?.updatedAt,
    })),
  );
}

/** Stores versions with all that is derived from them. Local ones join the outbox. Writing one again is harmless. */
export async function writeRecords(tx: Tx, changes: readonly Change[], origin: 'local' | 'server') {
  if (changes.length === 0) {
    return;
  }
  const incoming = groupBy(changes, change => change.id);
  await reviseVersions(tx, [...incoming.keys()], (id, held) => {
    const all = [...held, ...(incoming.get(id) ?? [])];
    // The server's copy of a version, which carries its number, takes the place of ours.
    return all.length === 1 ? all : [...new Map(all.map(version => [version.actionId, version])).values()];
  });
  if (origin === 'local') {
    await enqueue(tx, changes);
  }
}

/** Takes back an action that is still in the outbox, as if it had never been made. */
export async function withdrawAction(tx: Tx, actionId: string) {
  const queued = await tx.deleteFrom('outbox').where('actionId', '=', actionId).returning('changes').executeTakeFirst();
  if (queued) {
    const ids = new Set((JSON.parse(queued.changes) as Change[]).map(change => change.id));
    await reviseVersions(tx, [...ids], (_, held) => held.filter(version => version.actionId !== actionId));
  }
}
