import type {OnProgress} from '@core/pause';

/** Thrown into long work that nobody waits for any longer. */
export class Cancelled extends Error {
  override name = 'Cancelled';
}

/** How far long work has come. It is kept outside React, so that each step draws the meter and not the whole screen. */
export function createProgress() {
  const listeners = new Set<() => void>();
  let percent = 0;
  return {
    percent: () => percent,
    /** For the work to report to. It stops the work once that is no longer wanted. */
    whileWanted:
      (isWanted: () => boolean): OnProgress =>
      done => {
        if (!isWanted()) {
          throw new Cancelled();
        }
        percent = Math.floor(done * 100);
        listeners.forEach(listener => listener());
      },
    watch(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
export type Progress = ReturnType<typeof createProgress>;
