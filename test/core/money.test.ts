import fc from 'fast-check';
import {amountInWords, apportion, formatMoney, parseAmount, parseDecimal, percentOf, sum} from '@core/money';
import {LIMITS} from '@core/records';

const rupees = {currency: '₹', grouping: 'indian'} as const;

describe('reading an amount', () => {
  test.each([
    ['500', 50000],
    ['0', 0],
    ['58.99', 5899],
    ['58,99', 5899],
    ['.5', 50],
    ['12.', 1200],
    ['1,000', 100000],
    ['1,000.00', 100000],
    ['₹1,00,000.00', 10000000],
    ['1.000,50', 100050],
    ['1.000.000', 100000000],
    ['1 000,50 €', 100050],
    ["1'000.50", 100050],
    ['Rs. 25,000/-', 2500000],
    ['Rs.500', 50000],
    ['US$ 5', 500],
    ['१२,५००', 1250000],
    ['1500.0000', 150000],
    ['9,999,999,999.99', LIMITS.amount],
  ])('%s', (text, value) => expect(parseAmount(text)).toEqual({value}));

  test.each([
    ['  ', 'required'],
    ['abc', 'notANumber'],
    ['5k', 'notANumber'],
    ['2 LAC', 'notANumber'],
    ['l00', 'notANumber'],
    ['1e5', 'notANumber'],
    ['1,2,3', 'notANumber'],
    ['1,000,50', 'notANumber'],
    ['10 20', 'notANumber'],
    ['-5', 'negative'],
    ['₹-5', 'negative'],
    ['(500)', 'negative'],
    ['10.555', 'tooManyDecimals'],
    ['1000,000', 'tooManyDecimals'],
    ['1.500', 'ambiguousNumber'],
    ['10,000,000,000', 'tooLarge'],
  ])('refuses "%s" as %s', (text, problem) => expect(parseAmount(text)).toEqual({problem}));

  test('whatever the app shows can be pasted back', () => {
    const style = fc.record({
      currency: fc.constantFrom('₹', '₱', '৳', '$', 'R$', 'Rs.', 'KSh', 'R', 'S/', 'रु.', ''),
      grouping: fc.constantFrom('indian', 'western'),
    });
    fc.assert(
      fc.property(fc.integer({min: 0, max: LIMITS.amount}), style, (value, shown) => {
        expect(parseAmount(formatMoney(value, shown))).toEqual({value});
      }),
      {seed: 1, numRuns: 500},
    );
  });
});

test('reading a rate or a weight', () => {
  expect(parseDecimal('2,5 %', 4)).toEqual({value: 2.5});
  expect(parseDecimal('12.345', 3)).toEqual({value: 12.345});
  expect(parseDecimal('0,750', 3)).toEqual({value: 0.75});
  expect(parseDecimal('1,250', 3)).toEqual({problem: 'ambiguousNumber'});
  expect(parseDecimal('1.23456', 4)).toEqual({problem: 'tooManyDecimals'});
});

test('writing an amount', () => {
  expect(formatMoney(1234567890, rupees)).toBe('₹1,23,45,678.90');
  expect(formatMoney(-1234567805, {currency: '$', grouping: 'western'})).toBe('−$12,345,678.05');
});

test('an amount in words', () => {
  expect(amountInWords(12500050, rupees)).toBe('One Lakh Twenty Five Thousand Rupees And Fifty Paise Only');
  expect(amountInWords(50000, {...rupees, language: 'hi'})).toMatch(/सौ रुपये/);
  expect(amountInWords(12500005, {currency: '$', grouping: 'western'})).toBe(
    'One Hundred Twenty Five Thousand and 05/100',
  );
});

test('a percentage is exact where floats are not', () => {
  expect(percentOf(100500, 0.1)).toBe(101);
  expect(percentOf(LIMITS.amount, 99.9999)).toBe(999998999999);
});

test('parts of an amount add up, and none is negative', () => {
  const weights = fc.array(fc.integer({min: 1, max: LIMITS.amount}), {minLength: 1, maxLength: 100});
  fc.assert(
    fc.property(fc.integer({min: 0, max: LIMITS.amount}), weights, (amount, values) => {
      const parts = apportion(amount, values);
      expect(sum(parts)).toBe(amount);
      expect(Math.min(...parts)).toBeGreaterThanOrEqual(0);
    }),
    {seed: 1},
  );
  expect(apportion(2, [1, 1, 1, 1])).toEqual([1, 1, 0, 0]);
});
