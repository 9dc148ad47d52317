// The time by which the shop works: the phone's clock, corrected by the server's.
import type {Clock, Unsubscribe} from '@/services';
import {signal} from './observable';

const MINUTE = 60_000;
/** Less than this is travel time or drift. */
export const CLOCK_TOLERANCE_MS = 10 * MINUTE;
const JUMP_MS = 5000;
// Few shops stay shut for a week, so a phone that was that far behind and now shows a likely time has been put right.
const LONGEST_CLOSURE_MS = 7 * 24 * 60 * MINUTE;

export interface ClockMemory {
  /** What to add to the phone's clock. */
  offset: number;
  /** The shop's time when this was stored. */
  reached: number;
}

export interface ShopClock {
  now(): number;
  errorMs(): number;
  /** Call as a request leaves; call the result with the time in its reply. */
  timing(): (serverTime: number) => void;
  /** Calls back when the phone's clock is found to have been changed, or the phone to have slept. */
  onJump(listener: () => void): Unsubscribe;
}

/** The phone's clock may have been changed while the app was closed. */
function offsetAtStart(phone: number, {offset, reached}: ClockMemory) {
  const likely = (time: number) => time >= reached - CLOCK_TOLERANCE_MS;
  if (likely(phone) && (!likely(phone + offset) || offset > LONGEST_CLOSURE_MS)) {
    return 0;
  }
  return Math.max(offset, reached - phone);
}

export function shopClock(clock: Clock, memory: ClockMemory | null, keep: (memory: ClockMemory) => void): ShopClock {
  let offset = memory ? offsetAtStart(clock.now(), memory) : 0;
  let last = {time: clock.now() + offset, elapsed: clock.elapsed()};
  let kept = memory;
  const jumped = signal();

  function settle(time: number) {
    last = {time, elapsed: clock.elapsed()};
    if (!kept || Math.abs(offset - kept.offset) > JUMP_MS || Math.abs(time - kept.reached) > CLOCK_TOLERANCE_MS) {
      kept = {offset, reached: time};
      keep(kept);
    }
    return time;
  }

  function now() {
    const phone = clock.now();
    const expected = last.time + (clock.elapsed() - last.elapsed);
    const jump = phone + offset - expected;
    const putRight = Math.abs(offset) > CLOCK_TOLERANCE_MS && Math.abs(phone - expected) < CLOCK_TOLERANCE_MS;
    // Any other jump forward is followed, because some phones stop counting elapsed time while they sleep.
    if (jump < -JUMP_MS || (jump > JUMP_MS && putRight)) {
      offset = Math.round(expected - phone);
    } else if (offset > LONGEST_CLOSURE_MS && phone > expected) {
      offset = 0;
    }
    const time = settle(phone + offset);
    if (Math.abs(jump) > JUMP_MS) {
      jumped.emit();
    }
    return time;
  }

  return {
    now,
    onJump: jumped.subscribe,
    errorMs: () => (Math.abs(offset) > CLOCK_TOLERANCE_MS ? -offset : 0),
    timing() {
      const sentAt = now();
      return serverTime => {
        const arrivedAt = now();
        // The server read its clock somewhere in between, so a slow reply proves nothing against ours.
        if (serverTime < sentAt || serverTime > arrivedAt) {
          offset = serverTime - clock.now();
          settle(serverTime);
        }
      };
    },
  };
}
