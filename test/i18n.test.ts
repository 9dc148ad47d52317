import {en} from '@/i18n/en';
import {hi} from '@/i18n/hi';

const entries = (words: object, path = ''): [string, string][] =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : entries(value, `${path}${key}.`),
  );

// A singular may spell its count out.
const blanksIn = (text: string) => [...new Set(text.match(/{{.*?}}/g))].filter(blank => blank !== '{{count}}').sort();

test('every English text has a Hindi one with the same blanks, and no other', () => {
  const outline = (words: object) =>
    Object.fromEntries(entries(words).map(([key, text]) => [key, text ? blanksIn(text) : null]));
  expect(outline(hi)).toEqual(outline(en));
});

test('no Hindi sentence is left in English', () => {
  const english = entries(hi).filter(
    ([, text]) => !/[\u0900-\u097f]/.test(text) && /[a-z]{2,} [a-z]{2,}/i.test(text.replace(/{{.*?}}/g, '')),
  );
  expect(english).toEqual([]);
});
