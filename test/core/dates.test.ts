import {addDays, addMonths, dayAt, daysBetween, instantAt, isDay, timeAt, wholeMonthsBetween} from '@core/dates';

test('months stop at the end of a shorter month', () => {
  expect([1, 2, 13, -2].map(months => addMonths('2027-01-31', months))).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2028-02-29',
    '2026-11-30',
  ]);
  expect(wholeMonthsBetween('2027-01-31', '2027-02-28')).toBe(1);
  expect(wholeMonthsBetween('2027-01-31', '2027-03-30')).toBe(1);
});

test('days are end minus start', () => {
  expect(daysBetween('2027-01-10', '2027-03-15')).toBe(64);
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('only dates that exist are days', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '1/2/2027'].map(isDay)).toEqual([true, false, false, false]);
});

test('one instant falls on the day of the zone asked for', () => {
  const instant = Date.parse('2027-02-01T18:30:00Z');
  expect(dayAt(instant, 'Asia/Kolkata')).toBe('2027-02-02');
  expect(timeAt(instant, 'Asia/Kolkata')).toBe('00:00');
  expect(dayAt(instant - 1, 'Asia/Kolkata')).toBe('2027-02-01');
  expect(dayAt(instant, 'America/Chicago')).toBe('2027-02-01');
});

test.each([
  ['2027-02-02', 9, 'Asia/Kolkata', '2027-02-02T03:30:00Z'],
  ['2027-03-14', 9, 'America/Chicago', '2027-03-14T14:00:00Z'],
  ['2027-03-14', 2, 'America/Chicago', '2027-03-14T08:00:00Z'],
  ['2027-11-07', 9, 'America/Chicago', '2027-11-07T15:00:00Z'],
])('%s at %i in %s', (day, hour, zone, instant) => expect(instantAt(day, hour, zone)).toBe(Date.parse(instant)));
