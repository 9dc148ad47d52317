import {z} from 'zod';
import type {ShopRecord} from '@core/records';
import type {Clock, Cryptography} from '@/services';
import {readFact, writeFact, type Db} from '@/store';
import type {Shop} from '@/sync';
import {noteIncident} from './incidents';
import {Refusal} from './refusal';

export const PIN_LENGTHS = {shortest: 4, longest: 6} as const;
export const pinText = z.string().regex(/^\d{4,6}$/, 'badPin');

const MOST_TRIES = 5;
const LOCKOUT_MS = 5 * 60_000;
// As slow as a cheap phone can bear with a customer waiting. Each hash names its own count, so this can rise.
export const PIN_ROUNDS = 120_000;

/** The staff fields that hold a PIN. */
export async function hashPin(crypto: Cryptography, pin: string) {
  if (!pinText.safeParse(pin).success) {
    throw new Refusal('problems.badPin', {field: 'pin'});
  }
  const pinSalt = crypto.randomHex(16);
  return {pinSalt, pinHash: `${PIN_ROUNDS}:${await crypto.stretch(pin, pinSalt, PIN_ROUNDS)}`, pinLength: pin.length};
}

interface WrongTries {
  count: number;
  /** The time left to wait, as it stood at `seenAt` on the monotonic clock of the app's run `run`. */
  waitMs: number;
  run: string;
  seenAt: number;
  /** When the wait ends by the server's clock. */
  until: number;
}

const runs = new WeakMap<Clock, string>();
function thisRun({services: {clock, crypto}}: Shop) {
  runs.set(clock, runs.get(clock) ?? crypto.uuid());
  return runs.get(clock) ?? '';
}

// Named by the salt too, so that a PIN which the owner resets starts with no wrong tries.
const factName = (person: ShopRecord<'staff'>) => `wrongPins.${person.id}.${person.fields.pinSalt}`;
const lastServerTime = ({sync}: Shop) => new Date(sync.status().lastSyncedAt ?? 0).getTime();

/** The phone's own clock is never believed: only time that the app saw pass counts, or the server's word. */
async function readTries(shop: Shop, db: Db, person: ShopRecord<'staff'>): Promise<WrongTries> {
  const now = {run: thisRun(shop), seenAt: shop.services.clock.elapsed()};
  const fresh = {...now, count: 0, waitMs: 0, until: 0};
  const stored = await readFact<WrongTries>(db, factName(person));
  if (!stored || stored.count < MOST_TRIES) {
    return stored ?? fresh;
  }
  const waitMs = stored.waitMs - (now.seenAt - (stored.run === now.run ? stored.seenAt : 0));
  return waitMs > 0 && lastServerTime(shop) < stored.until ? {...stored, ...now, waitMs} : fresh;
}

/** How long this person must still wait; 0 if they may try. Asking also saves the time served, for a restart. */
export function lockoutLeft(shop: Shop, person: ShopRecord<'staff'>) {
  return shop.store.transact(async tx => {
    const tries = await readTries(shop, tx, person);
    await writeFact(tx, factName(person), tries);
    return tries.waitMs;
  });
}

export type PinOutcome = {status: 'right'} | {status: 'wrong'; triesLeft: number} | {status: 'locked'; waitMs: number};

/** Stores a try as wrong before it is checked, so killing the app gains no guess. Gives the tries before it. */
const countTry = (shop: Shop, person: ShopRecord<'staff'>) =>
  shop.store.transact(async tx => {
    const tries = await readTries(shop, tx, person);
    if (tries.waitMs === 0) {
      await writeFact(tx, factName(person), {
        count: tries.count + 1,
        waitMs: tries.count + 1 < MOST_TRIES ? 0 : LOCKOUT_MS,
        run: thisRun(shop),
        seenAt: shop.services.clock.elapsed(),
        until: Math.max(shop.clock.now(), lastServerTime(shop)) + LOCKOUT_MS,
      } satisfies WrongTries);
    }
    return tries;
  });

export async function checkPin(
  shop: Shop,
  {person, branchId, pin}: {person: ShopRecord<'staff'>; branchId: string; pin: string},
): Promise<PinOutcome> {
  const [rounds, hash] = person.fields.pinHash.split(':');
  const [before, stretched] = await Promise.all([
    countTry(shop, person),
    hash && shop.services.crypto.stretch(pin, person.fields.pinSalt, Number(rounds)),
  ]);
  if (before.waitMs > 0) {
    return {status: 'locked', waitMs: before.waitMs};
  }
  if (hash && hash === stretched) {
    await writeFact(shop.store.db, factName(person), null);
    return {status: 'right'};
  }
  const triesLeft = MOST_TRIES - before.count - 1;
  if (triesLeft > 0) {
    return {status: 'wrong', triesLeft};
  }
  await noteIncident({shop, staffId: person.id, branchId}, {kind: 'pinLockout', subjectId: person.id});
  return {status: 'locked', waitMs: LOCKOUT_MS};
}
