import type {Clock} from '@/services';

// Unlike a browser's, React Native's count begins when the phone is switched on.
const startedAt = performance.now();

export const clock: Omit<Clock, 'uptime'> = {
  now: () => Date.now(),
  elapsed: () => performance.now() - startedAt,
  timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
