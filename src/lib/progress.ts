import {observable} from '@core/observable';
import type {OnProgress} from '@core/pause';

/** Thrown into long work that nobody waits for any longer. */
export class Cancelled extends Error {
  override name = 'Cancelled';
}

/** How far long work has come. It is kept outside React, so that each step draws the meter and not the whole screen. */
export function createProgress() {
  const percent = observable(0);
  return {
    percent: percent.get,
    watch: percent.subscribe,
    /** For the work to report to. It stops the work once that is no longer wanted. */
    whileWanted:
      (isWanted: () => boolean): OnProgress =>
      done => {
        if (!isWanted()) {
          throw new Cancelled();
        }
        percent.set(Math.floor(done * 100));
      },
  };
}
export type Progress = ReturnType<typeof createProgress>;
