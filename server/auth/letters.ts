import {randomInt} from 'node:crypto';

// Without those that are mistaken for each other on paper: 0 and O, 1, I and L.
const LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomLetters = (length: number) =>
  Array.from({length}, () => LETTERS.charAt(randomInt(LETTERS.length))).join('');

const TRIES_PER_LENGTH = 20;

/** Ends a device's provisional numbers. It starts from the phone's own id, and no other device ever had it. */
export function freeSuffix(seed: string, taken: ReadonlySet<string>) {
  const own = [...seed.toUpperCase()].filter(letter => LETTERS.includes(letter)).join('');
  let suffix = (own + randomLetters(2)).slice(0, 2);
  for (let tries = 0; taken.has(suffix); tries += 1) {
    suffix = randomLetters(2 + Math.floor(tries / TRIES_PER_LENGTH));
  }
  return suffix;
}
