// Which business this phone is signed in to. All of it is one keychain entry, so it changes whole or not at all.
import {withoutUserData} from '@core/crashReport';
import {observable} from '@core/observable';
import {signInReply} from '@core/protocol';
import {field} from '@core/records';
import {inTurn} from '@core/inTurn';
import type {BaseServices} from '@/services';
import {checkedAddress, readPairing} from './address';
import type {TokenKeeper, Tokens} from './authorised';
import {bodyOf, expectDone, senderTo} from './http';
import {noteLeftBehind, readLeftBehind, sayGoodbye, type LeftBusiness} from './leftBehind';
import {ServerError} from './serverError';
import {databaseNameOf, openShop} from './shop';
import type {Access, Account, AccountState, Identity} from './types';

const SESSION = 'session';
const ADDRESS = 'address';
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
  eraseRest?: (businessId: string, circumstances: {anotherIsOpen: boolean}) => Promise<void>,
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

  // The tokens go last: a phone that stops half-way asks the server again, and finishes.
  async function erase(businessId: string) {
    const wasOpen = session?.identity.businessId === businessId;
    if (wasOpen) {
      await closeShop();
    }
    await services.databases.remove(databaseNameOf(businessId));
    await eraseRest?.(businessId, {anotherIsOpen: session !== null});
    await noteLeftBehind(services, businessId);
    if (wasOpen) {
      await secrets.removeItem(SESSION);
    }
  }

  async function leave({identity: {businessId, address: at}, tokens}: Session) {
    const left = {businessId, address: at, tokens};
    await noteLeftBehind(services, businessId, left);
    return left;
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
    return {
      tokens: () => own.tokens,
      save: tokens => whileCurrent(() => amend({tokens, access: 'signedIn'})),
      end: ending =>
        whileCurrent(() =>
          ending === 'businessDeleted'
            ? erase(own.identity.businessId)
            : amend({access: own.access === 'revoked' ? 'revoked' : ending}),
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
      if (session) {
        await leave(session);
      }
      await secrets.setItem(SESSION, JSON.stringify(entered));
      await noteLeftBehind(services, given.businessId);
      await closeShop();
      await open(entered);
    });
  }

  async function setAddress(typed: string) {
    const checked = checkedAddress(network, typed);
    await secrets.setItem(ADDRESS, checked);
    address = checked;
  }

  async function bidFarewell(left: LeftBusiness) {
    if ((await sayGoodbye(services, left)).deleted) {
      await takeTurn(() => erase(left.businessId));
    }
  }

  /** Finishes a sign-out that was made offline, and learns whether a business was deleted since. */
  async function askAfterLeftBehind() {
    for (const left of await readLeftBehind(services)) {
      if (left.businessId !== session?.identity.businessId) {
        await bidFarewell(left);
      }
    }
  }

  const stored = await secrets.getItem(SESSION);
  if (stored !== null) {
    await open(JSON.parse(stored));
  }

  const stopAsking = network.watch(connected => {
    if (connected) {
      askAfterLeftBehind().catch(error => services.crashes.record(withoutUserData(error)));
    }
  });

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
        const left = session && (await leave(session));
        await secrets.removeItem(SESSION);
        await closeShop();
        return left;
      });
      if (ended) {
        await bidFarewell(ended);
      }
    },
    close() {
      stopAsking();
      return takeTurn(closeShop);
    },
  };
}
