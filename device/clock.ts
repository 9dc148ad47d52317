import type {Clock} from '@/services';

export const clock: Clock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
