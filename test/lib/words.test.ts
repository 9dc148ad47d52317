import {translator} from '@/i18n';
import {en} from '@/i18n/en';
import {hi} from '@/i18n/hi';
import {createFormat} from '@/lib/format';
import {idTypeName} from '@/lib/idTypes';
import {monogram} from '@/lib/monogram';

const flatten = (words: object, path = ''): [string, string][] =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

// A language may spell out the count of one.
const blanksIn = (words: object) =>
  Object.fromEntries(flatten(words).map(([key, text]) => [key, [...new Set(text.match(/{{(?!count}).*?}}/g))].sort()]));

test('Hindi has every English sentence, with the same blanks', () => {
  expect(blanksIn(hi)).toEqual(blanksIn(en));
});

test('no Hindi sentence is left in English', () => {
  const isEnglish = (text: string) =>
    !/[\u0900-\u097f]/.test(text) && /[a-z]{2,} [a-z]{2,}/i.test(text.replace(/{{.*?}}/g, ''));
  expect(flatten(hi).filter(([, text]) => isEnglish(text))).toEqual([]);
});

test.each([
  ['ऋण', /लोन/],
  ['एंट्री', /प्रविष्टि/],
  ['कर्मचारी', /स्टाफ/],
  ['तारीख', /तिथि|तारीख\u093c/],
  ['कीमत', /मूल्य(?!ां)/],
  ['नकद', /नकदी/],
  ['साझा', /शेयर/],
  ['पहचान पत्र', /पहचान-पत्र/],
  ['मियाद पार', /मियाद निकल/],
])('Hindi says %s everywhere, and never %s', (_, otherWord) => {
  expect(flatten(hi).filter(([, text]) => otherWord.test(text))).toEqual([]);
});

test('a kind of ID is named in the language of the paper, unless it came from an import', () => {
  const inHindi = translator({language: 'hi', currency: '₹', grouping: 'indian'});
  expect(idTypeName(inHindi, 'Voter ID')).toBe('मतदाता पहचान पत्र');
  expect(idTypeName(inHindi, 'Union card')).toBe('Union card');
});

test.each(['<b>Ravi</b> & "Sons"', '{{name}} {{count}}', '$t(common.save) $& $1', 'முருகன் 💍'])(
  '%s stays as typed',
  name => {
    const t = translator({currency: '₹', grouping: 'indian', language: 'en'});
    expect(t('customers.open', {name})).toBe(`Open ${name}`);
  },
);

test.each([
  ['ravi k. menon', 'RK'],
  ['"O\'Neil" 💍 (senior)', 'OS'],
  ['e\u0301mile Жуков', 'E\u0301Ж'],
  ['प्रिया शर्मा', 'प'],
  ['Ravi முருகன்', 'R'],
  ['محمد علي', 'م'],
  ['𠮷田 花子', '𠮷'],
])('the initials of %s are %s', (name, initials) => expect(monogram(name)).toBe(initials));

test('figures follow the shop and the language', () => {
  const indian = createFormat({currency: '₹', grouping: 'indian', language: 'en', timeZone: 'Asia/Kolkata'});
  const western = createFormat({currency: '$', grouping: 'western', language: 'hi'});
  expect([0, 50_000, 1_000_000, 12_599_999, 1_500_000_000].map(indian.shortMoney)).toEqual([
    '₹0',
    '₹500',
    '₹10K',
    '₹1.25L',
    '₹1.5Cr',
  ]);
  expect(western.shortMoney(-150_000_000)).toBe('−$1.5M');
  expect(indian.dayAndTime('2027-02-01T20:00:00Z')).toBe('2 Feb 2027, 1:30\u00a0AM');
  expect(western.day('2027-03-02')).toBe('2 मार्च 2027');
});
