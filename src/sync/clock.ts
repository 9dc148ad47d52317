// The time by which the shop works: the server's last word, plus the time that the phone has counted since.
import {signal} from '@core/observable';
import type {Clock, Unsubscribe} from '@/services';

const MINUTE = 60_000;
/** Less than this is travel time or drift. */
export const CLOCK_TOLERANCE_MS = 10 * MINUTE;
const JUMP_MS = 5000;
// Few shops stay shut for a week, so a longer leap is more likely a clock that was wrong, before it or after.
const LONGEST_CLOSURE_MS = 7 * 24 * 60 * MINUTE;

interface Reading {
  /** The shop's time. */
  reached: number;
  /** What to add to the phone's clock. */
  offset: number;
  /** The true time is no earlier than this. Null while every moment since the server's last word was counted. */
  earliest: number | null;
  origin: string;
  uptime: number;
}

/** Release 1.0.0 stored only the first two. */
export type ClockMemory = Pick<Reading, 'reached' | 'offset'> & Partial<Reading>;

export interface ShopClock {
  now(): number;
  errorMs(): number;
  /** Call as a request leaves; call the result with the time in its reply. */
  timing(): (serverTime: number) => void;
  /** Calls back when the phone's clock is found to have been changed, or the phone to have slept. */
  onJump(listener: () => void): Unsubscribe;
}

const isPossible = (time: number, earliest: number) => time >= earliest - CLOCK_TOLERANCE_MS;

/** Only the phone's clock says how long the count was broken, and it may have been changed meanwhile. */
function afterBreak(phone: number, counted: number, {reached, offset, earliest: proven}: ClockMemory) {
  const hadLeapt = typeof proven === 'number' && reached - proven > LONGEST_CLOSURE_MS;
  const earliest = (hadLeapt ? proven : reached) + counted;
  const putRight =
    isPossible(phone, earliest) && (!isPossible(phone + offset, earliest) || offset > LONGEST_CLOSURE_MS);
  return {earliest, reached: putRight ? phone : Math.max(phone + offset, earliest)};
}

/** A change of the phone's clock is followed only if it takes back uncounted time, or ends an impossible time. */
function afterCount(phone: number, counted: number, before: ClockMemory) {
  const reached = before.reached + counted;
  if (typeof before.earliest !== 'number') {
    return {earliest: null, reached};
  }
  const earliest = before.earliest + counted;
  const changed = Math.abs(phone + before.offset - reached) > JUMP_MS;
  const wasImpossible = !isPossible(reached - before.offset, earliest);
  const putRight = changed && isPossible(phone, earliest) && (phone < reached || wasImpossible);
  return {earliest, reached: putRight ? phone : reached};
}

export function shopClock(clock: Clock, memory: ClockMemory | null, keep: (memory: ClockMemory) => void): ShopClock {
  const origin = clock.uptime.origin();
  const jumped = signal();

  function readAfter(before: ClockMemory): Reading {
    const [phone, uptime] = [clock.now(), Math.floor(clock.uptime.milliseconds())];
    const sameCount = before.origin === origin;
    const counted = before.uptime === undefined ? 0 : uptime - (sameCount ? before.uptime : 0);
    const {earliest, reached} =
      sameCount && counted >= 0 ? afterCount(phone, counted, before) : afterBreak(phone, Math.max(0, counted), before);
    return {reached, offset: reached - phone, earliest, origin, uptime};
  }

  let last = readAfter(memory ?? {reached: 0, offset: 0});
  let asleep = last.uptime - clock.elapsed();
  let kept = memory;

  function settle(reading: Reading) {
    last = reading;
    if (
      kept?.origin !== origin ||
      (kept.earliest === null) !== (last.earliest === null) ||
      Math.abs(last.offset - kept.offset) > JUMP_MS ||
      Math.abs(last.reached - kept.reached) > CLOCK_TOLERANCE_MS
    ) {
      kept = last;
      keep(kept);
    }
  }

  function now() {
    const before = {offset: last.offset, asleep};
    settle(readAfter(last));
    asleep = last.uptime - clock.elapsed();
    if (Math.abs(last.offset - before.offset) > JUMP_MS || asleep - before.asleep > JUMP_MS) {
      jumped.emit();
    }
    return last.reached;
  }

  return {
    now,
    onJump: jumped.subscribe,
    errorMs: () => (Math.abs(last.offset) > CLOCK_TOLERANCE_MS ? -last.offset : 0),
    timing() {
      const sentAt = now();
      return serverTime => {
        const arrivedAt = now();
        // The server read its clock somewhere in between, so a slow reply proves nothing against ours.
        const correction = serverTime < sentAt || serverTime > arrivedAt ? serverTime - arrivedAt : 0;
        settle({...last, reached: last.reached + correction, offset: last.offset + correction, earliest: null});
      };
    },
  };
}
