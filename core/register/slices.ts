import {pacer, type OnProgress} from '../pause';

export type InSlices = <Item>(items: readonly Item[], visit: (item: Item, index: number) => void) => Promise<void>;

/** Loops that pause to let the screen draw. Each is one of `passes`, over which progress runs from 0 to 1. */
export function slicer(passes: number, onProgress?: OnProgress): InSlices {
  const pace = pacer(onProgress);
  let pass = 0;
  return async (items, visit) => {
    for (const [index, item] of items.entries()) {
      visit(item, index);
      if (index % 50 === 0) {
        await pace((pass + index / items.length) / passes);
      }
    }
    pass += 1;
    onProgress?.(pass / passes);
  };
}
