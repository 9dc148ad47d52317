import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';
import type {Database, SqlValue} from '@/services';

/** Kysely on one connection. Callers take turns, so nobody reads half of another's transaction. */
export function singleConnection(database: Database, onStatement: (sql: string) => void): Dialect {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({sql, parameters}: CompiledQuery) {
      onStatement(sql);
      return {rows: (await database.execute(sql, parameters as SqlValue[])) as Row[]};
    },
    streamQuery() {
      throw new Error('Read in pages: the store does not stream');
    },
  };
  const run = async (sql: string) => {
    await database.execute(sql, []);
  };

  let lastTurn = Promise.resolve();
  let endTurn = () => {};
  const driver: Driver = {
    init: async () => {},
    acquireConnection: () =>
      new Promise(begin => {
        lastTurn = lastTurn.then(
          () =>
            new Promise(end => {
              endTurn = end;
              begin(connection);
            }),
        );
      }),
    releaseConnection: async () => endTurn(),
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite has already rolled back, and this second error would hide the real one.
    rollbackTransaction: () => run('rollback').catch(() => {}),
    destroy: () => lastTurn.then(() => database.close()),
  };

  return {
    createDriver: () => driver,
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
