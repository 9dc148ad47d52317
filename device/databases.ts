import {exists} from '@dr.pogodin/react-native-fs';
import {isSQLCipher, open, type Scalar} from '@op-engineering/op-sqlite';
import type {Databases, SqlValue} from '@/services';
import {storeNewKey} from './cryptography';
import {DATABASE_FOLDER, makeDatabaseFolder} from './databaseFolder';
import {removeIfPresent} from './scratch';
import {secrets} from './secrets';

const fileOf = (name: string) => `${name}.sqlite`;
const keyNameOf = (name: string) => `databaseKey.${name}`;

async function keyFor(name: string): Promise<string> {
  const key = await secrets.getItem(keyNameOf(name));
  if (key !== null) {
    return key;
  }
  // The keychain may yet give the key back. A new one would overwrite it and lose the unsent work for good.
  if (await exists(`${DATABASE_FOLDER}/${fileOf(name)}`)) {
    throw new Error('The database exists, but the keychain has no key for it.');
  }
  return storeNewKey(keyNameOf(name));
}

/** op-sqlite gives blobs as ArrayBuffer. Rows are changed in place, since a query can return thousands. */
function withByteArrays(rows: Record<string, Scalar>[]): Record<string, SqlValue>[] {
  for (const row of rows) {
    for (const column in row) {
      const value = row[column];
      if (value instanceof ArrayBuffer) {
        row[column] = new Uint8Array(value);
      }
    }
  }
  return rows as Record<string, SqlValue>[];
}

export const databases: Databases = {
  async open(name) {
    // Without SQLCipher, op-sqlite ignores the key and writes in the clear.
    if (!isSQLCipher()) {
      throw new Error('op-sqlite was built without SQLCipher.');
    }
    const key = await keyFor(name);
    await makeDatabaseFolder();
    // x'…' is SQLCipher's form for a raw key, which spares each start the stretching that a password needs.
    const connection = open({name: fileOf(name), location: DATABASE_FOLDER, encryptionKey: `x'${key}'`});
    try {
      await connection.execute('PRAGMA journal_mode = WAL');
      await connection.execute('PRAGMA synchronous = FULL');
      // Apple's plain fsync returns before the storage has the data.
      await connection.execute('PRAGMA fullfsync = ON');
      // 16 MB, as in the browser's build. A page that has left the cache must be decrypted again.
      await connection.execute('PRAGMA cache_size = -16384');
    } catch (error) {
      connection.close();
      throw error;
    }
    return {
      execute: async (sql, params) => withByteArrays((await connection.execute(sql, [...params])).rows),
      close: () => connection.closeAsync(),
    };
  },

  async remove(name) {
    for (const suffix of ['-wal', '-shm', '']) {
      await removeIfPresent(`${DATABASE_FOLDER}/${fileOf(name)}${suffix}`);
    }
    await secrets.removeItem(keyNameOf(name));
  },
};
