// Business days are plain calendar dates, so the phone's own time zone can never shift one.
// Replaying a large shop does millions of these sums, which is why they work on numbers and not on Date objects.

/** 'YYYY-MM-DD'. Days compare as text. */
export type Day = string;

export const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;

const twoDigitsAt = (day: Day, at: number) => (day.charCodeAt(at) - 48) * 10 + day.charCodeAt(at + 1) - 48;
export const yearOf = (day: Day) => twoDigitsAt(day, 0) * 100 + twoDigitsAt(day, 2);
/** 1 to 12. */
export const monthOf = (day: Day) => twoDigitsAt(day, 5);
const dayOfMonth = (day: Day) => twoDigitsAt(day, 8);

const padded = (part: number) => (part < 10 ? `0${part}` : part);
export const dayFrom = (year: number, month: number, date: number): Day => `${year}-${padded(month)}-${padded(date)}`;

const midnightUtc = (day: Day) => Date.UTC(yearOf(day), monthOf(day) - 1, dayOfMonth(day));
const monthLength = (year: number, month: number) => (Date.UTC(year, month) - Date.UTC(year, month - 1)) / DAY_MS;

function dayInUtc(ms: number): Day {
  const date = new Date(ms);
  return dayFrom(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** Whether the text is a date that exists, in this spelling. */
export const isDay = (text: string) => /^\d{4}-\d\d-\d\d$/.test(text) && dayInUtc(midnightUtc(text)) === text;

export const addDays = (day: Day, days: number): Day => dayInUtc(midnightUtc(day) + days * DAY_MS);

/** End minus start. */
export const daysBetween = (start: Day, end: Day) => (midnightUtc(end) - midnightUtc(start)) / DAY_MS;

/** Stops at the month's end: 31 Jan + 1 is 28 Feb, and + 2 is 31 Mar. */
export function addMonths(day: Day, months: number): Day {
  const count = yearOf(day) * 12 + monthOf(day) - 1 + months;
  const year = Math.floor(count / 12);
  const month = count - year * 12 + 1;
  return dayFrom(year, month, Math.min(dayOfMonth(day), monthLength(year, month)));
}

/** The most months that can be added to `start` without passing `end`. */
export function wholeMonthsBetween(start: Day, end: Day) {
  const months = (yearOf(end) - yearOf(start)) * 12 + monthOf(end) - monthOf(start);
  return addMonths(start, months) > end ? months - 1 : months;
}

export const startOfMonth = (day: Day): Day => dayFrom(yearOf(day), monthOf(day), 1);
export const endOfMonth = (day: Day): Day => dayFrom(yearOf(day), monthOf(day), monthLength(yearOf(day), monthOf(day)));
export const earlierOf = (one: Day, other: Day) => (one < other ? one : other);
export const laterOf = (one: Day, other: Day) => (one > other ? one : other);

const clocks = new Map<string, Intl.DateTimeFormat>();

/** What a wall clock in the zone shows, as if it were UTC. Hermes can format in a zone but cannot name its offset. */
function wallClock(ms: number, timeZone: string) {
  let clock = clocks.get(timeZone);
  if (!clock) {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    clocks.set(timeZone, clock);
  }
  const [month = 1, date = 1, year = 0, hour = 0, minute = 0] = (clock.format(ms).match(/\d+/g) ?? []).map(Number);
  return Date.UTC(year, month - 1, date, hour % 24, minute);
}

/** The date in a time zone at an instant. */
export const dayAt = (ms: number, timeZone: string): Day => dayInUtc(wallClock(ms, timeZone));

/** 'HH:MM' in a time zone at an instant. */
export const timeAt = (ms: number, timeZone: string) => new Date(wallClock(ms, timeZone)).toISOString().slice(11, 16);

/** How many minutes a zone's clocks are ahead of UTC at an instant. */
export const minutesAheadAt = (ms: number, timeZone: string) =>
  wallClock(ms, timeZone) / MINUTE_MS - Math.floor(ms / MINUTE_MS);

/** The instant, in milliseconds, at which a zone's clocks show this hour. An hour that they skip gives the next. */
export function instantAt(day: Day, hour: number, timeZone: string): number {
  const wanted = midnightUtc(day) + hour * HOUR_MS;
  const byOffsetAt = (ms: number) => wanted - (wallClock(ms, timeZone) - ms);
  const beforeChange = byOffsetAt(wanted - DAY_MS);
  return [beforeChange, byOffsetAt(wanted + DAY_MS)].find(ms => wallClock(ms, timeZone) === wanted) ?? beforeChange;
}
