/** Even with no time given, this lets the screen draw and take taps, which awaiting a settled promise does not. */
export const pause = (ms = 0) => new Promise<void>(resolve => setTimeout(resolve, ms));

/** Hears how far long work has come, from 0 to 1. It may throw, to stop the work. */
export type OnProgress = (done: number) => void;

const SLICE_MS = 24;

/** Gives a function to await between the short steps of long work. It pauses once they add up to a frame or so. */
export function pacer(onProgress?: OnProgress) {
  let sliceStart = Date.now();
  return async (done: number) => {
    if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
      onProgress?.(done);
      await pause();
      sliceStart = Date.now();
    }
  };
}
