import type {TextKey, Translate} from '.';

/** Words that have no blanks to fill. */
export type PlainWords = (key: TextKey) => string;

/** For the lines of a long table, where looking a word up takes longer than all the rest of the line. */
export function lookedUpOnce(t: Translate): PlainWords {
  const known: Partial<Record<TextKey, string>> = {};
  return key => (known[key] ??= t(key));
}
