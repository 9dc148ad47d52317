// One phone can be signed in to a business again with another reach: as the owner's, or for another branch.
import {branchesOf, isRecordType} from '@core/records';
import {anyOf, rebuildDerived, toChange, type Tx} from '@/store';
import {readPlace, writePlace} from './place';
import type {Identity} from './types';

export async function enterScope(tx: Tx, identity: Identity) {
  const place = await readPlace(tx);
  const scope = identity.kind === 'owner' ? null : identity.branchId;
  if (place.scope !== scope) {
    const holdsStrays = scope !== null && place.epoch !== null;
    await writePlace(tx, {...place, scope, holdsStrays, since: null, download: null, ready: false});
  }
  if (place.greetedAs !== identity.deviceId) {
    // What the last sign-in could not send, this one perhaps can.
    await tx.updateTable('outbox').set({refusalCode: null, refusalReason: null}).execute();
  }
}

/** Drops other branches' records, once the server has everything that this phone made. */
export async function dropStrays(tx: Tx) {
  const place = await readPlace(tx);
  const unsent = await tx.selectFrom('outbox').select('position').limit(1).executeTakeFirst();
  const {scope} = place;
  if (unsent || scope === null) {
    return;
  }
  const rows = await tx
    .selectFrom('records')
    .selectAll()
    .where(where => where('loanId', 'is', null).or('type', '=', 'loan'))
    .where('type', '!=', 'customer')
    .execute();
  const strays = rows.map(toChange).flatMap(({id, type, fields}) => {
    const holders = isRecordType(type) ? branchesOf(type, fields, null) : [];
    return holders.length > 0 && !holders.includes(scope) ? [id] : [];
  });
  for (const table of ['records', 'history'] as const) {
    await tx.deleteFrom(table).where('id', 'in', anyOf(strays)).execute();
    await tx.deleteFrom(table).where('loanId', 'in', anyOf(strays)).execute();
  }
  await rebuildDerived(tx);
  tx.announce('staff');
  await writePlace(tx, {...place, holdsStrays: false});
}
