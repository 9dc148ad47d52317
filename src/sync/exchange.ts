// The two sync requests. Each reply also sets the shop's clock.
import {z} from 'zod';
import {pullReply, pushReply, type PullReply, type PushReply} from '@core/protocol';
import type {ShopClock} from './clock';
import {bodyOf, TIMEOUT_MS, type Send} from './http';

/** A pull's reply. Its versions stay in `json`, since a first download hands that to SQLite unread. */
export type PulledPage = Omit<PullReply, 'changes' | 'history'> & {json: string};

export interface PullTerms {
  until?: string;
  waitSeconds?: number;
  signal?: AbortSignal;
}

export interface Exchange {
  /** `changes` is a list in JSON. With a cursor, the server may spare this phone pulling them back. */
  push(changes: string, since: string | null): Promise<PushReply>;
  pull(since: string | null, terms?: PullTerms): Promise<PulledPage>;
}

/** The server puts the two lists first, and `since` next. */
function endOf(json: string) {
  try {
    return {...JSON.parse(`{${json.slice(json.lastIndexOf('"since":'))}`), json};
  } catch {
    return null;
  }
}

const serverTime = z.iso.datetime({offset: true});
// The server has checked every change. Checking them again would turn away what a newer release wrote.
const pushBody = pushReply.extend({records: z.custom<PushReply['records']>(Array.isArray), serverTime});
const pullEnd = pullReply.omit({changes: true, history: true}).extend({json: z.string(), serverTime});
const pullBody = z.string().transform(endOf).pipe(pullEnd);

export function exchangeOver(send: Send, clock: ShopClock): Exchange {
  async function timed<Body extends {serverTime: string}>(schema: z.ZodType<Body>, request: Parameters<Send>[0]) {
    const setClock = clock.timing();
    const body = bodyOf(schema, await send(request));
    setClock(Date.parse(body.serverTime));
    return body;
  }

  return {
    push: (changes, since) =>
      timed(pushBody, {
        method: 'POST',
        url: '/sync',
        headers: {'Content-Type': 'application/json'},
        data: `{"changes":${changes},"since":${JSON.stringify(since ?? '')}}`,
        transformRequest: [],
      }),
    pull: (since, {until, waitSeconds = 0, signal} = {}) =>
      timed(pullBody, {
        url: '/sync',
        params: {since: since ?? undefined, until, wait: waitSeconds || undefined},
        responseType: 'text',
        // A full page on a slow line takes longer than any other answer.
        timeout: waitSeconds ? TIMEOUT_MS + waitSeconds * 1000 : 4 * TIMEOUT_MS,
        signal,
      }),
  };
}
