import {timeZoneOptions} from '@/features/branches/timeZones';
import {createFormat, DEFAULT_STYLE} from '@/lib/format';

const format = createFormat({...DEFAULT_STYLE, language: 'en', timeZone: 'Asia/Kolkata'});

test.each([
  ['2026-02-01T18:30:00Z', undefined, '2 Feb 2026, 12:00\u00a0AM'],
  ['2026-02-01T18:29:59Z', undefined, '1 Feb 2026, 11:59\u00a0PM'],
  ['2026-03-08T06:59:00Z', 'America/New_York', '8 Mar 2026, 1:59\u00a0AM'],
  ['2026-03-08T07:00:00Z', 'America/New_York', '8 Mar 2026, 3:00\u00a0AM'],
])("%s is told by the branch's clock, or by that of %s", (instant, zone, told) => {
  expect(format.dayAndTime(instant, zone)).toBe(told);
});

test('a time zone is offered with its offset on that day', () => {
  const labels = timeZoneOptions([], Date.parse('2026-07-01T10:00:59.999Z')).map(({label}) => label);
  expect(labels).toEqual(
    expect.arrayContaining(['Kathmandu (UTC+05:45)', 'St Johns (UTC−02:30)', 'London (UTC+01:00)', 'UTC (UTC+00:00)']),
  );
});

test('a zone that the phone calls by its former name is listed once, by its present one', () => {
  const options = timeZoneOptions(['Asia/Calcutta'], Date.parse('2027-01-01'));
  expect(options.filter(({label}) => /Kolkata|Calcutta/.test(label))).toEqual([
    {value: 'Asia/Calcutta', label: 'Kolkata (UTC+05:30)'},
  ]);
});
