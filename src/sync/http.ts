// One request to the server. Whatever else answers, such as a Wi-Fi login page, counts as no answer.
import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {strFromU8} from 'fflate';
import type {z} from 'zod';
import {errorReply} from '@core/protocol';
import type {Network} from '@/services';
import {ServerError} from './serverError';

export const TIMEOUT_MS = 30_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;
// A proxy in front of the server gives these in its own words.
const PROXY_CODES: Record<number, string> = {413: 'tooLarge', 429: 'tooManyRequests'};

export type Send = (request: AxiosRequestConfig) => Promise<AxiosResponse<unknown>>;

export const contentTypeOf = (response: AxiosResponse) => String(response.headers['content-type'] ?? '');

function errorOf(response: AxiosResponse) {
  try {
    const asBytes = response.config.responseType === 'arraybuffer';
    const body = asBytes ? strFromU8(new Uint8Array(response.data)) : response.data;
    return errorReply.parse(typeof body === 'string' ? JSON.parse(body) : body).error;
  } catch {
    return null;
  }
}

function retryAfterOf({headers}: AxiosResponse) {
  const given = String(headers['retry-after'] ?? '');
  const wait = /^\d+$/.test(given) ? Number(given) * 1000 : Date.parse(given) - Date.parse(String(headers.date));
  return wait > 0 ? Math.min(wait, MAX_RETRY_AFTER_MS) : 0;
}

function failureOf(response: AxiosResponse) {
  const error = response.status < 500 || response.status === 501 ? errorOf(response) : null;
  const code = error?.code ?? PROXY_CODES[response.status];
  const retryAfterMs = retryAfterOf(response);
  return code
    ? new ServerError(code, {status: response.status, retryAfterMs, message: error?.message})
    : new ServerError('unreachable', {retryAfterMs});
}

export function senderTo(network: Network, address: string | null): Send {
  const client = axios.create({
    baseURL: address ?? undefined,
    adapter: config => network.adapter(config),
    timeout: TIMEOUT_MS,
    validateStatus: () => true,
  });
  return async request => {
    if (address === null || !network.allows(address)) {
      throw new ServerError('addressRefused');
    }
    const response = await client.request(request).catch(() => {
      throw new ServerError('unreachable');
    });
    if (response.status < 200 || response.status >= 300) {
      // A push in which an edit lost is answered 409, with the usual body.
      if (response.status !== 409 || errorOf(response)) {
        throw failureOf(response);
      }
    }
    return response;
  };
}

export function bodyOf<Schema extends z.ZodType>(schema: Schema, response: AxiosResponse<unknown>): z.output<Schema> {
  const body = schema.safeParse(response.data);
  if (!body.success) {
    throw new ServerError('unreachable');
  }
  return body.data;
}

/** For routes whose reply says nothing but that the job is done. */
export function expectDone(response: AxiosResponse<unknown>) {
  if (response.status !== 202 && response.status !== 204) {
    throw new ServerError('unreachable');
  }
}
