// Businesses whose records stay on this phone although it is no longer signed in to them.
import type {BaseServices} from '@/services';
import {authorised, type Tokens} from './authorised';
import {senderTo} from './http';

const NAME = 'leftBehind';
const SIGN_OUT_TIMEOUT_MS = 3000;

/** Once the session has ended, its tokens only get the server to say whether the business was deleted. */
export interface LeftBusiness {
  businessId: string;
  address: string;
  tokens: Tokens;
}

export async function readLeftBehind({secrets}: BaseServices): Promise<LeftBusiness[]> {
  return JSON.parse((await secrets.getItem(NAME)) ?? '[]');
}

/** Without `left`, takes the business off the list. */
export async function noteLeftBehind(services: BaseServices, businessId: string, left?: LeftBusiness) {
  const all = (await readLeftBehind(services)).filter(one => one.businessId !== businessId).concat(left ?? []);
  await (all.length > 0 ? services.secrets.setItem(NAME, JSON.stringify(all)) : services.secrets.removeItem(NAME));
}

/** Ends the session if the server can be reached. Saying it again is harmless. */
export async function sayGoodbye({network}: BaseServices, {address, tokens}: LeftBusiness) {
  let deleted = false;
  const send = authorised(senderTo(network, address), {
    tokens: () => tokens,
    async save(next) {
      tokens = next;
    },
    async end(ending) {
      deleted = ending === 'businessDeleted';
    },
  });
  await send({method: 'POST', url: '/auth/sign-out', data: {}, timeout: SIGN_OUT_TIMEOUT_MS}).catch(() => {});
  return {deleted};
}
