import {setTimeout as sleep} from 'node:timers/promises';
import {Client} from 'pg';
import {connectionSettings} from './connection';

const CHANNEL = 'pledgewell_changed';
const RECONNECT_MS = 500;

/**
 * Tells held pulls, in this process and in every other on the database, that their business has changed. Those in this
 * process may also be told what has.
 */
export async function openNews<Detail>(databaseUrl: string) {
  const listeners = new Map<string, Set<(detail?: Detail) => void>>();
  const unsent = new Set<string>();
  let client: Client | null = null;
  let sending = false;
  let closed = false;

  const wake = (businessId: string, detail?: Detail) =>
    listeners.get(businessId)?.forEach(listener => listener(detail));
  const wakeAll = () => [...listeners.keys()].forEach(businessId => wake(businessId));

  async function connect() {
    const next = new Client(connectionSettings(databaseUrl));
    next.on('error', () => {});
    try {
      await next.connect();
      await next.query(`listen ${CHANNEL}`);
      const {rows} = await next.query<{pid: number}>('select pg_backend_pid() as pid');
      next.on('notification', ({processId, payload = ''}) => processId !== rows[0]?.pid && wake(payload));
    } catch (error) {
      await next.end();
      throw error;
    }
    if (closed) {
      return next.end();
    }
    client = next.once('end', reconnectSoon);
    // Anything may have happened while nobody was listening.
    wakeAll();
    await send();
  }

  async function reconnectSoon() {
    client = null;
    await sleep(RECONNECT_MS, null, {ref: false});
    if (!closed) {
      connect().catch(reconnectSoon);
    }
  }

  async function send() {
    if (sending) {
      return;
    }
    sending = true;
    while (client && unsent.size > 0) {
      const ids = [...unsent];
      unsent.clear();
      try {
        await client.query('select pg_notify($1, id) from unnest($2::text[]) as id', [CHANNEL, ids]);
      } catch {
        ids.forEach(id => unsent.add(id));
        break;
      }
    }
    sending = false;
  }

  await connect();
  return {
    isClosed: () => closed,
    /** Call it after the commit: NOTIFY inside a transaction makes every business's commits queue for one lock. */
    announce(businessId: string, detail?: Detail) {
      wake(businessId, detail);
      unsent.add(businessId);
      setImmediate(send);
    },
    listen(businessId: string, listener: (detail?: Detail) => void) {
      const group = listeners.get(businessId) ?? new Set();
      listeners.set(businessId, group.add(listener));
      return () => {
        if (group.delete(listener) && group.size === 0) {
          listeners.delete(businessId);
        }
      };
    },
    async close() {
      closed = true;
      wakeAll();
      await client?.end();
    },
  };
}
export type News<Detail> = Awaited<ReturnType<typeof openNews<Detail>>>;
