import {mkdirSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {setImmediate as nextTurn} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type {Database, Databases, SqlValue} from '@/services';

const MAX_CACHED_STATEMENTS = 2000;

function connect(sqlite: Sqlite.Database, release: () => void): Database {
  const statements = new Map<string, Sqlite.Statement<[readonly SqlValue[]], Record<string, SqlValue>>>();
  let open = true;

  function prepared(sql: string) {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= MAX_CACHED_STATEMENTS) {
        statements.clear();
      }
      statement = sqlite.prepare(sql);
      statements.set(sql, statement);
    }
    return statement;
  }

  return {
    async execute(sql, params) {
      if (!open) {
        throw new Error('The database is closed.');
      }
      const statement = prepared(sql);
      if (statement.reader) {
        return statement.all(params);
      }
      statement.run(params);
      return [];
    },
    async close() {
      if (open) {
        open = false;
        release();
      }
    },
  };
}

export function databasesIn(folder: string): Databases {
  const fileOf = (name: string) => join(folder, `${name}.sqlite`);
  return {
    async open(name) {
      mkdirSync(folder, {recursive: true});
      const sqlite = new Sqlite(fileOf(name));
      sqlite.pragma('journal_mode = WAL');
      sqlite.pragma('synchronous = FULL');
      // As op-sqlite builds it for a phone.
      sqlite.pragma('temp_store = MEMORY');
      const {execute, close} = connect(sqlite, () => sqlite.close());
      return {
        close,
        // A phone's SQLite has a thread of its own, so a request made just before a transaction leaves during it.
        execute: (sql, params) =>
          sql.startsWith('begin') ? nextTurn().then(() => execute(sql, params)) : execute(sql, params),
      };
    },
    async remove(name) {
      ['', '-wal', '-shm'].forEach(ending => rmSync(fileOf(name) + ending, {force: true}));
    },
  };
}

/** Like files, these keep what was committed when they are closed, and lose an open transaction. */
export function databasesInMemory(): Databases {
  const kept = new Map<string, Sqlite.Database>();
  return {
    async open(name) {
      const sqlite = kept.get(name) ?? new Sqlite(':memory:');
      kept.set(name, sqlite);
      return connect(sqlite, () => sqlite.inTransaction && sqlite.exec('rollback'));
    },
    async remove(name) {
      kept.get(name)?.close();
      kept.delete(name);
    },
  };
}
