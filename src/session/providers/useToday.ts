import {useCallback, useSyncExternalStore} from 'react';
import {dayAt} from '@core/dates';
import {useShop} from '../hooks/contexts';

// Looking each second, rather than setting a timer for midnight, also catches sleep and a corrected clock.
const LOOK_EVERY_MS = 1000;

function everySecond(look: () => void) {
  const timer = setInterval(look, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

export function useToday(timeZone: string) {
  const {clock} = useShop();
  const today = useCallback(() => dayAt(clock.now(), timeZone), [clock, timeZone]);
  return useSyncExternalStore(everySecond, today);
}
