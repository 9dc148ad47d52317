import {pause} from '../pause';

const SLICE_MS = 24;

export type InSlices = <Item>(items: readonly Item[], visit: (item: Item, index: number) => void) => Promise<void>;

/** Loops that pause to let the screen draw. Each is one of `passes`, over which progress runs from 0 to 1. */
export function slicer(passes: number, onProgress?: (done: number) => void): InSlices {
  let pass = 0;
  let sliceStart = Date.now();
  return async (items, visit) => {
    for (const [index, item] of items.entries()) {
      visit(item, index);
      if (index % 50 === 0 && Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
        onProgress?.((pass + index / items.length) / passes);
        await pause();
        sliceStart = Date.now();
      }
    }
    pass += 1;
    onProgress?.(pass / passes);
  };
}
