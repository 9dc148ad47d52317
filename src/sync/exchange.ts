// The two sync requests. Each reply also sets the shop's clock.
import {z} from 'zod';
import {pullReply, pushReply, type PullReply, type PushReply} from '@core/protocol';
import type {Change} from '@core/records';
import type {ShopClock} from './clock';
import {bodyOf, TIMEOUT_MS, type Send} from './http';

export interface Exchange {
  push(changes: Change[]): Promise<PushReply>;
  pull(since: string | null, options?: {waitSeconds?: number; signal?: AbortSignal}): Promise<PullReply>;
}

// The server has checked every change. Checking them again would turn away what a newer release wrote.
const changeList = z.custom<PullReply['changes']>(Array.isArray);
const serverTime = z.iso.datetime({offset: true});
const pushBody = pushReply.extend({records: changeList, serverTime});
const pullBody = pullReply.extend({changes: changeList, history: changeList, serverTime});

export function exchangeOver(send: Send, clock: ShopClock): Exchange {
  async function timed<Body extends {serverTime: string}>(schema: z.ZodType<Body>, request: Parameters<Send>[0]) {
    const setClock = clock.timing();
    const body = bodyOf(schema, await send(request));
    setClock(Date.parse(body.serverTime));
    return body;
  }

  return {
    push: changes => timed(pushBody, {method: 'POST', url: '/sync', data: {changes}}),
    pull: (since, {waitSeconds = 0, signal} = {}) =>
      timed(pullBody, {
        url: '/sync',
        params: {since: since ?? undefined, wait: waitSeconds || undefined},
        // A full page on a slow line takes longer than any other answer.
        timeout: waitSeconds ? TIMEOUT_MS + waitSeconds * 1000 : 4 * TIMEOUT_MS,
        signal,
      }),
  };
}
