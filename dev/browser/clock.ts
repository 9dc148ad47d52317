import type {Clock} from '@/services';
import type {Handset} from './handset';

/** Moving the date is time passing, for phone and server alike. A clock error is this phone's alone. */
export function browserClock(handset: Handset): Clock {
  const leadAtStart = handset.state().clockLead;
  // The app hears this as coming back to the front, as it would after lying in a drawer for that long.
  handset.watch('clockLead', () => document.dispatchEvent(new Event('visibilitychange')));
  const loadedAt = Date.now() + leadAtStart;
  return {
    now: () => Date.now() + handset.state().clockLead + handset.state().clockError,
    elapsed: () => Math.round(performance.now()) + handset.state().clockLead - leadAtStart,
    uptime: {milliseconds: () => Date.now() + handset.state().clockLead - loadedAt, origin: () => String(loadedAt)},
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
