import {i18n, t, type TextKey} from '@/i18n';
import type {ServerError} from '@/sync';

/** Our own words where we have them, and otherwise the server's. */
export function serverErrorText({code, message}: ServerError): string {
  const key = `session.server.${code}`;
  return i18n.exists(key) ? t(key as TextKey) : message;
}
