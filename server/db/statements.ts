// Spares the busiest calls PostgreSQL's planning, and some of their waits.
import {sql, type PostgresPool, type PostgresPoolClient} from 'kysely';
import type {Pool, PoolClient} from 'pg';

const MARK = '/* prepared */';

/** Put it at the very start of a statement whose text is always the same. Each connection then plans that once. */
export const prepared = sql.raw(MARK);

const UNAWAITED = '/* unawaited */';

/**
 * Put it at the very end of a statement, inside a transaction, whose answer nobody reads. The next statement follows it
 * down the line at once, and fails if it does.
 */
export const unawaited = sql.raw(UNAWAITED);

const names = new Map<string, string>();

function nameOf(text: string) {
  if (text.startsWith(MARK) && !names.has(text)) {
    names.set(text, `statement${names.size}`);
  }
  return names.get(text);
}

function hastened(client: PoolClient) {
  const underWay: Promise<unknown>[] = [];

  async function query(text: string, values: unknown[]) {
    const answer = client.query({name: nameOf(text), text, values});
    if (text.endsWith(UNAWAITED)) {
      underWay.push(answer);
      answer.catch(() => {});
      return {rows: []};
    }
    await Promise.all([...underWay.splice(0), answer]);
    return answer;
  }
  // The type also asks for cursors, which the server never uses.
  return {query, release: (broken?: boolean) => client.release(broken)} as unknown as PostgresPoolClient;
}

/** The pool must be in pipeline mode. */
export function hastenedPool(pool: Pool): PostgresPool {
  // Kysely takes a client that it has not seen for a new connection.
  const clients = new WeakMap<PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const plain = await pool.connect();
      const client = clients.get(plain) ?? hastened(plain);
      clients.set(plain, client);
      return client;
    },
    end: () => pool.end(),
  };
}
