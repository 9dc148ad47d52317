import {addDays, dayAt, instantAt} from '@core/dates';
import {pause} from '@core/pause';

export const TIME_ZONE = 'Asia/Kolkata';
export const DAYS_OPEN = 200;
const OPENING_HOUR = 10;
const WORKING_DAY_MS = 9 * 3_600_000;

type Entry = () => Promise<unknown>;

/** What happens on each day up to `end`, and the clock that steps through it. */
export function openDiary(end: number) {
  const days = Array.from({length: DAYS_OPEN + 1}, (): Entry[] => []);
  const day = (daysAgo: number) => addDays(dayAt(end, TIME_ZONE), -daysAgo);
  const at = (daysAgo: number, hour: number) => instantAt(day(daysAgo), hour, TIME_ZONE);
  let now = at(DAYS_OPEN, OPENING_HOUR - 1);

  return {
    day,
    now: () => now,
    /** Leaves out an entry for a day that is still to come. */
    on(daysAgo: number, entry: Entry) {
      days[daysAgo]?.push(entry);
    },
    async play() {
      for (const [daysAgo, entries] of [...days.entries()].reverse()) {
        // Today's work must lie in the past, even before opening time.
        const opening = at(daysAgo, OPENING_HOUR) < end ? at(daysAgo, OPENING_HOUR) : at(daysAgo, 0);
        const gap = Math.min(WORKING_DAY_MS, end - opening) / (entries.length + 1);
        for (const [index, entry] of entries.entries()) {
          now = Math.floor(opening + gap * (index + 1));
          await entry();
        }
        // The same process serves the page, which is loading meanwhile.
        await pause();
      }
      now = end;
    },
  };
}
export type Diary = ReturnType<typeof openDiary>;

/** Takes from a list by turns, so that the shop is varied and yet the same on every run. */
export const byTurn = <Value>(values: readonly Value[], turn: number) => values[turn % values.length] as Value;
