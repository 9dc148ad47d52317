import fc from 'fast-check';
import {field} from '@core/records';
import {createFormat} from '@/lib/format';
import {amountInput, amountText, editAmount, orBlank, rateInput, weightInput, wholeInput} from '@/lib/inputs';

const keyByKey = (keys: string, grouping: 'indian' | 'western' = 'indian') =>
  [...keys].reduce((shown, key) => editAmount(shown, key === '⌫' ? shown.slice(0, -1) : shown + key, grouping), '');

test.each([
  ['100000', '1,00,000', 10_000_000],
  ['1,00,000', '1,00,000', 10_000_000],
  ['1,000,000', '10,00,000', 100_000_000],
  ['1234.5', '1,234.5', 123_450],
  ['58,99', '58,99', 5899],
  ['1000,50', '1000,50', 100_050],
  ['58,99⌫', '58,9', 5890],
  ['1000⌫', '100', 10_000],
  ['100000⌫', '10,000', 1_000_000],
  ['1000,⌫0', '10,000', 1_000_000],
  ['१२३४', '1,234', 123_400],
])('the keys %s show %s', (keys, shown, amount) => {
  expect(keyByKey(keys)).toBe(shown);
  expect(amountInput().parse(shown)).toBe(amount);
});

test('an amount reads the same typed with either decimal mark, or pasted as the app shows it', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: field.LIMITS.amount}),
      fc.constantFrom('indian', 'western'),
      (amount, grouping) => {
        const plain = (amount / 100).toFixed(2);
        const pasted = editAmount(
          '500',
          createFormat({currency: '₹', grouping, language: 'en'}).money(amount),
          grouping,
        );
        const typed = [plain, plain.replace('.', ','), amountText(amount, grouping)].map(keys =>
          keyByKey(keys, grouping),
        );
        for (const shown of [pasted, ...typed]) {
          expect(amountInput().parse(shown)).toBe(amount);
        }
      },
    ),
    {seed: 7, numRuns: 500},
  );
});

test.each([
  [amountInput(), '', 'required'],
  [amountInput(), '0', 'notPositive'],
  [orBlank(amountInput()), '5k', 'notANumber'],
  [weightInput(), '2 kg', 'notANumber'],
  [weightInput(), '200 mg', 'notANumber'],
  [rateInput(), '101', 'tooLarge'],
  [wholeInput(field.termMonths), '2.5', 'notWhole'],
])('bad input names its cause (%#)', (input, text, problem) => {
  expect(input.safeParse(text).error?.issues.map(issue => issue.message)).toEqual([problem]);
});

test.each(['12.5 g', '12,5gm', '12.500 Gms.', '12.5 grams', '१२.५ ग्राम'])('a weight may carry its unit: %s', text => {
  expect(weightInput().parse(text)).toBe(12.5);
});

test('an optional field may stay blank', () => {
  expect(orBlank(amountInput()).parse('  ')).toBeNull();
});
