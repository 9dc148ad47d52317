import {Kysely} from 'kysely';
import type {Database, Unsubscribe} from '@/services';
import {singleConnection} from './dialect';
import {migrate} from './migrations';
import type {Db, Tables, Topic, Tx} from './tables';

export interface Store {
  /** For reading. Inside `transact` use its `tx`: this handle would wait for the transaction for ever. */
  db: Db;
  /** All or nothing. Listeners hear of it after the commit. */
  transact<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  onChange(listener: (changed: ReadonlySet<Topic>) => void): Unsubscribe;
  close(): Promise<void>;
}

const WRITTEN_TABLE = /^\s*(?:insert(?: or \w+)? into|replace into|update|delete from) "?(\w+)/i;

export async function openStore(database: Database): Promise<Store> {
  const listeners = new Set<(changed: ReadonlySet<Topic>) => void>();
  let running: Set<Topic> | null = null;
  const db = new Kysely<Tables>({
    dialect: singleConnection(database, sql => {
      const table = running && WRITTEN_TABLE.exec(sql)?.[1];
      if (table) {
        running?.add(table as Topic);
      }
    }),
  });

  async function transact<Result>(work: (tx: Tx) => Promise<Result>) {
    const changed = new Set<Topic>();
    const result = await db.transaction().execute(async tx => {
      running = changed;
      try {
        return await work(Object.assign(tx, {announce: (topic: Topic) => changed.add(topic)}));
      } finally {
        running = null;
      }
    });
    if (changed.size > 0) {
      listeners.forEach(listener => listener(changed));
    }
    return result;
  }

  try {
    // A first download is admitted in one transaction, and its log would otherwise keep that size.
    await database.execute('pragma journal_size_limit = 8000000', []);
    await transact(migrate);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return {
    db,
    transact,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => db.destroy(),
  };
}
