import {useCallback, useEffect, useRef} from 'react';
import {AppState} from 'react-native';
import {useServices} from '@/lib/useServices';

const IDLE_MS = 5 * 60_000;
const LOOK_EVERY_MS = 1000;

/** Locks after five idle minutes. Call what it returns on each touch or key. */
export function useIdleLock(unlocked: boolean, lock: () => void) {
  const {clock} = useServices();
  const lastUse = useRef({elapsed: 0, now: 0});
  const noteUse = useCallback(() => {
    lastUse.current = {elapsed: clock.elapsed(), now: clock.now()};
  }, [clock]);

  useEffect(() => {
    if (!unlocked) {
      return;
    }
    noteUse();
    const timer = setInterval(() => clock.elapsed() - lastUse.current.elapsed >= IDLE_MS && lock(), LOOK_EVERY_MS);
    // The monotonic clock stands still while a phone sleeps, so on waking the wall clock is asked, in both directions.
    const waking = AppState.addEventListener('change', state => {
      if (state === 'active' && Math.abs(clock.now() - lastUse.current.now) >= IDLE_MS) {
        lock();
      }
    });
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [clock, lock, noteUse, unlocked]);

  return noteUse;
}
