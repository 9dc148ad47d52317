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

/**
 * Kysely on one connection. A transaction has it to itself, so nobody reads half of another's work. Lone statements
 * do not wait for each other, since each answer can be held up for as long as a screen takes to draw.
 */
export function singleConnection(database: Database, onStatement: (sql: string) => void): Dialect {
  let transactionsEnded: Promise<unknown> = Promise.resolve();
  let allEnded: Promise<unknown> = Promise.resolve();
  let holder: {connection: DatabaseConnection; release(): void} | null = null;

  function connect(): DatabaseConnection {
    const connection: DatabaseConnection = {
      executeQuery<Row>({sql, parameters}: CompiledQuery) {
        const execute = async () => {
          onStatement(sql);
          return {rows: (await database.execute(sql, parameters as SqlValue[])) as Row[]};
        };
        if (holder?.connection === connection) {
          return execute();
        }
        const answer = transactionsEnded.then(execute);
        allEnded = Promise.allSettled([allEnded, answer]).then(() => {});
        return answer;
      },
      streamQuery() {
        throw new Error('Read in pages: the store does not stream');
      },
    };
    return connection;
  }

  const hold = (connection: DatabaseConnection) =>
    new Promise<void>(held => {
      transactionsEnded = allEnded = allEnded.then(
        () =>
          new Promise<void>(release => {
            holder = {connection, release};
            held();
          }),
      );
    });
  const run = async (sql: string) => {
    await database.execute(sql, []);
  };

  const driver: Driver = {
    init: async () => {},
    acquireConnection: async () => connect(),
    async releaseConnection(connection) {
      if (holder?.connection === connection) {
        holder.release();
        holder = null;
      }
    },
    beginTransaction: connection => hold(connection).then(() => run('begin immediate')),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite has already rolled back, and this second error would hide the real one.
    rollbackTransaction: () => run('rollback').catch(() => {}),
    destroy: () => allEnded.then(() => database.close()),
  };

  return {
    createDriver: () => driver,
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
