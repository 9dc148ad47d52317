// A session is a device: each sign-in or pairing makes a new one.
import {randomUUID} from 'node:crypto';
import type {SignInReply} from '@core/protocol';
import {foundingChanges, lookups, Shelf} from '@core/sync';
import type {Context} from '../context';
import {inBusiness} from '../db/connection';
import type {Db} from '../db/tables';
import {ApiError} from '../errors';
import {loadShelf, storeVersions, type Books} from '../sync/versions';
import {emailHash} from './codes';
import {freeSuffix} from './letters';
import {asDevice, type Visit} from './visit';

interface DeviceFacts {
  deviceName?: string;
  suffixSeed?: string;
  timeZone?: string;
}

async function lockBooks({keyring}: Context, trx: Db, businessId: string): Promise<Books> {
  const {wrapped_key} = await trx
    .selectFrom('businesses')
    .select('wrapped_key')
    .where('id', '=', businessId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('businessDeleted'));
  return {trx, businessId, key: keyring.unwrap(wrapped_key, businessId)};
}

async function addDevice(context: Context, {trx, businessId, key}: Books, branchId: string | null, facts: DeviceFacts) {
  const others = await trx.selectFrom('devices').select('suffix').where('business_id', '=', businessId).execute();
  const deviceSuffix = freeSuffix(facts.suffixSeed ?? '', new Set(others.map(({suffix}) => suffix)));
  const deviceId = randomUUID();
  await trx
    .insertInto('devices')
    .values({
      business_id: businessId,
      id: deviceId,
      sealed_name: key.seal(Buffer.from(facts.deviceName ?? ''), deviceId),
      suffix: deviceSuffix,
      branch_id: branchId,
      generation: 0,
      created_at: new Date(context.now()),
    })
    .execute();
  return {...(await context.tokens.issue({businessId, deviceId, generation: 0})), businessId, deviceId, deviceSuffix};
}

/** The business of this address, founded now if it has none. */
function businessOf(context: Context, email: string, timeZone: string | undefined) {
  const businessId = randomUUID();
  return inBusiness(context.db, businessId, async trx => {
    const email_hash = emailHash(context, email);
    const owner = await trx
      .insertInto('owners')
      .values({email_hash, business_id: businessId})
      .onConflict(conflict => conflict.column('email_hash').doUpdateSet({email_hash}))
      .returning('business_id')
      .executeTakeFirstOrThrow();
    if (owner.business_id === businessId) {
      const wrapped_key = context.keyring.create(businessId);
      await trx.insertInto('businesses').values({id: businessId, wrapped_key}).execute();
      const now = context.now();
      const ids = {businessId, branchId: randomUUID(), staffId: randomUUID(), actionId: randomUUID()};
      const shelf = new Shelf();
      const written = foundingChanges({...ids, timeZone, now}).map(change => shelf.put(change));
      await storeVersions(await lockBooks(context, trx, businessId), shelf, written, {after: 0, now});
    }
    return owner.business_id;
  });
}

export async function signInOwner(context: Context, email: string, facts: DeviceFacts): Promise<SignInReply> {
  const businessId = await businessOf(context, email, facts.timeZone);
  return inBusiness(context.db, businessId, async trx => {
    const books = await lockBooks(context, trx, businessId);
    const shelf = await loadShelf(books, () => ({ids: [], lookups: [lookups.settings, lookups.staff]}));
    const founderId = shelf.get('business', businessId)?.fields.ownerUserId;
    const owners = shelf.find<'staff'>(lookups.staff).filter(({fields}) => fields.role === 'owner' && fields.active);
    const owner = owners.find(({id}) => id === founderId) ?? owners[0];
    if (!owner) {
      throw new Error('The business has no active owner.');
    }
    return {...(await addDevice(context, books, null, facts)), branchId: owner.fields.branchId, staffId: owner.id};
  });
}

export function signInCounter(
  context: Context,
  {businessId, branchId}: {businessId: string; branchId: string},
  facts: DeviceFacts,
): Promise<SignInReply> {
  return inBusiness(context.db, businessId, async trx => {
    const books = await lockBooks(context, trx, businessId);
    return {...(await addDevice(context, books, branchId, facts)), branchId};
  });
}

/** A token whose successor is not yet used gives that successor again, since replies get lost. An older one, null. */
export async function refreshSession(context: Context, refreshToken: string) {
  const session = await context.tokens.readRefresh(refreshToken);
  const generation = session.generation + 1;
  const pair = await asDevice(context, session, {exclusive: true}, async ({trx, device}) => {
    if (device.generation !== generation && device.generation !== session.generation) {
      return null;
    }
    await trx.updateTable('devices').set({generation}).where('id', '=', device.id).execute();
    return context.tokens.issue({...session, generation});
  });
  return {pair, deviceId: session.deviceId};
}

/** Also withdraws the pairing codes that the device made. Announce the business afterwards, to end its held pulls. */
export async function endSession({trx, businessId}: Visit, deviceId: string, revokedAt: Date | null) {
  await trx
    .updateTable('devices')
    .set(({fn, val}) => ({generation: null, revoked_at: fn.coalesce('revoked_at', val(revokedAt))}))
    .where('business_id', '=', businessId)
    .where('id', '=', deviceId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('notFound', 'The business has no such device.'));
  await trx.deleteFrom('pairings').where('made_by', '=', deviceId).execute();
}
