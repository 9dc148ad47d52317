import {createCipheriv, createHash} from 'node:crypto';

const BLOCK = Buffer.alloc(16_384);

/** Every choice in a run comes from here, so a seed repeats it. */
export function diceFor(seed: number) {
  const stream = createCipheriv('aes-256-ctr', createHash('sha256').update(`${seed}`).digest(), Buffer.alloc(16));
  let block = Buffer.alloc(0);
  let used = 0;

  function bytes(count: number) {
    if (used + count > block.length) {
      block = stream.update(BLOCK);
      used = 0;
    }
    return block.subarray(used, (used += count));
  }
  const fraction = () => bytes(6).readUIntBE(0, 6) / 2 ** 48;
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));
  const hex = (byteCount: number) => bytes(byteCount).toString('hex');

  return {
    between,
    hex,
    chance: (odds: number) => fraction() < odds,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
    uuid: () => hex(15).replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
    /** The name of one row of a table, by the rows' weights. */
    row(table: Record<string, {weight: number}>) {
      const rows = Object.entries(table);
      let left = fraction() * rows.reduce((total, [, {weight}]) => total + weight, 0);
      return rows.find(([, {weight}]) => (left -= weight) < 0)[0];
    },
  };
}
export type Dice = ReturnType<typeof diceFor>;
