// What the operator does to a database as a whole.
import {sql} from 'kysely';
import {createKeyring, type Keyring} from './crypto';
import {inMaintenance, openDatabase} from './db/connection';
import {migrate} from './db/migrations';
import type {Db} from './db/tables';

const SERVER = 'server';

/** In `restored_at`, until the business's first push gives the time. */
export const JUST_RESTORED = -1;

/** Made at the first start. It is wrapped like a business's key, so a rotation ends no session. */
export async function loadServerKey(db: Db, keyring: Keyring) {
  await db
    .insertInto('server_key')
    .values({wrapped_key: keyring.create(SERVER)})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const {wrapped_key} = await db.selectFrom('server_key').select('wrapped_key').executeTakeFirstOrThrow();
  return keyring.unwrap(wrapped_key, SERVER);
}

async function maintain<Result>(databaseUrl: string, work: (trx: Db) => Promise<Result>) {
  await migrate(databaseUrl);
  const db = openDatabase(databaseUrl);
  try {
    return await inMaintenance(db, work);
  } finally {
    await db.destroy();
  }
}

/** Wraps every data key with the first master key. Returns the number of businesses. */
export function rotateMasterKey(databaseUrl: string, masterKeys: readonly Buffer[]) {
  const keyring = createKeyring(masterKeys);
  return maintain(databaseUrl, async trx => {
    for (const stored of await trx.selectFrom('server_key').select('wrapped_key').execute()) {
      const wrapped_key = keyring.rewrap(stored.wrapped_key, SERVER);
      await trx.updateTable('server_key').set({wrapped_key}).execute();
    }
    const businesses = await trx.selectFrom('businesses').select(['id', 'wrapped_key']).execute();
    const keys = businesses.map(({id, wrapped_key}) => keyring.rewrap(wrapped_key, id));
    await sql`
      update businesses set wrapped_key = fresh.key
      from unnest(${businesses.map(({id}) => id)}::uuid[], ${keys}::bytea[]) as fresh (id, key)
      where businesses.id = fresh.id`.execute(trx);
    return businesses.length;
  });
}

/**
 * Starts a new epoch, which makes devices send back what the backup lacks, and ends every session, since the backup
 * may be older than a revocation. Returns the number of businesses.
 */
export function afterRestore(databaseUrl: string) {
  return maintain(databaseUrl, async trx => {
    const {numUpdatedRows} = await trx
      .updateTable('businesses')
      .set({epoch: sql`gen_random_uuid()`, restored_at: JUST_RESTORED})
      .executeTakeFirstOrThrow();
    await trx.updateTable('devices').set({generation: null}).execute();
    await trx.deleteFrom('codes').execute();
    await trx.deleteFrom('pairings').execute();
    return Number(numUpdatedRows);
  });
}
