// Which business this phone is signed in to. All of it is one keychain entry, so it changes whole or not at all.
import {signInReply} from '@core/protocol';
import {field} from '@core/records';
import {inTurn} from '@core/inTurn';
import type {BaseServices} from '@/services';
import {checkedAddress, readPairing} from './address';
import {authorised, type TokenKeeper, type Tokens} from './authorised';
import {bodyOf, expectDone, senderTo} from './http';
import {observable} from './observable';
import {ServerError} from './serverError';
import {databaseNameOf, openShop} from './shop';
import type {Access, Account, AccountState, Identity} from './types';

const SESSION = 'session';
const ADDRESS = 'address';
const SIGN_OUT_TIMEOUT_MS = 3000;
const SIGNED_OUT: AccountState = {shop: null, access: 'signedOut'};
// The id becomes a file's name.
const welcome = signInReply.extend({businessId: field.id});

interface Session {
  identity: Identity;
  tokens: Tokens;
  access: Access;
}

/** `eraseRest` removes what a deleted business has left outside its database. */
export async function openAccount(
  services: BaseServices,
  eraseRest?: (businessId: string) => Promise<void>,
): Promise<Account> {
  const {secrets, network, device} = services;
  const state = observable(SIGNED_OUT);
  const takeTurn = inTurn();
  let address = (await secrets.getItem(ADDRESS)) ?? network.builtInAddress;
  let session: Session | null = null;

  async function closeShop() {
    const {shop} = state.get();
    session = null;
    if (shop) {
      state.set(SIGNED_OUT);
      await shop.close();
    }
  }

  function keeperOf(own: Session): TokenKeeper {
    // A reply that comes late, after another sign-in, must not touch that one.
    const whileCurrent = (job: () => Promise<void>) => takeTurn(async () => (session === own ? job() : undefined));
    const amend = async (change: Partial<Session>) => {
      await secrets.setItem(SESSION, JSON.stringify({...own, ...change}));
      Object.assign(own, change);
      if (own.access !== state.get().access) {
        state.set({...state.get(), access: own.access});
      }
    };
    // The session goes last: a phone that stops half-way asks the server again, and finishes.
    const erase = async () => {
      await closeShop();
      await services.databases.remove(databaseNameOf(own.identity.businessId));
      await eraseRest?.(own.identity.businessId);
      await secrets.removeItem(SESSION);
    };
    return {
      tokens: () => own.tokens,
      save: tokens => whileCurrent(() => amend({tokens, access: 'signedIn'})),
      end: ending =>
        whileCurrent(() =>
          ending === 'businessDeleted' ? erase() : amend({access: own.access === 'revoked' ? 'revoked' : ending}),
        ),
    };
  }

  async function open(opened: Session) {
    const shop = await openShop(services, opened.identity, keeperOf(opened));
    session = opened;
    state.set({shop, access: opened.access});
  }

  async function enter(at: string | null, url: string, proof: {code: string; email?: string; timeZone?: string}) {
    if (at === null) {
      throw new ServerError('addressRefused');
    }
    const data = {...proof, deviceName: (await device.name()).slice(0, 100), suffixSeed: await device.suffixSeed()};
    const reply = bodyOf(welcome, await senderTo(network, at)({method: 'POST', url, data}));
    const {accessToken, refreshToken, staffId = null, ...given} = reply;
    const entered: Session = {
      identity: {
        ...given,
        kind: staffId ? 'owner' : 'counter',
        ownerId: staffId,
        email: proof.email ?? null,
        address: at,
      },
      tokens: {accessToken, refreshToken},
      access: 'signedIn',
    };
    await takeTurn(async () => {
      await secrets.setItem(SESSION, JSON.stringify(entered));
      await closeShop();
      await open(entered);
    });
  }

  async function setAddress(typed: string) {
    const checked = checkedAddress(network, typed);
    await secrets.setItem(ADDRESS, checked);
    address = checked;
  }

  /** Signing out works offline too. The device then stays on the owner's list until it is revoked. */
  async function sayGoodbye({identity, tokens}: Session) {
    const send = authorised(senderTo(network, identity.address), {
      tokens: () => tokens,
      async save(next) {
        tokens = next;
      },
      async end() {},
    });
    await send({method: 'POST', url: '/auth/sign-out', data: {}, timeout: SIGN_OUT_TIMEOUT_MS}).catch(() => {});
  }

  const stored = await secrets.getItem(SESSION);
  if (stored !== null) {
    await open(JSON.parse(stored));
  }

  return {
    current: state.get,
    subscribe: state.subscribe,
    address: () => address,
    setAddress,
    async requestCode(email) {
      expectDone(await senderTo(network, address)({method: 'POST', url: '/auth/request', data: {email}}));
    },
    signIn: (email, code) =>
      enter(address, '/auth/verify', {email: email.trim().toLowerCase(), code, timeZone: services.clock.timeZone()}),
    async pair(codeOrQrText) {
      const {code, address: carried} = readPairing(codeOrQrText);
      await enter(carried === null ? address : checkedAddress(network, carried), '/auth/pair', {code});
      if (carried !== null && carried !== address) {
        await setAddress(carried);
      }
    },
    async signOut() {
      const ended = await takeTurn(async () => {
        const last = session;
        await secrets.removeItem(SESSION);
        await closeShop();
        return last;
      });
      if (ended) {
        await sayGoodbye(ended);
      }
    },
    close: () => takeTurn(closeShop),
  };
}
