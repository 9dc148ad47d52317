import {
  addDays,
  addMonths,
  dayFrom,
  daysBetween,
  earlierOf,
  endOfMonth,
  monthOf,
  startOfMonth,
  yearOf,
  type Day,
} from '@core/dates';
import type {Format} from '@/lib/format';

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

export interface Scope extends Period {
  branchIds: string[];
}

export const PRESETS = ['today', 'thisMonth', 'lastMonth', 'threeMonths', 'thisYear', 'lastYear'] as const;
export type Preset = (typeof PRESETS)[number];

/** The financial year that holds this day. */
export function financialYear(day: Day, firstMonth: number): Period {
  const from = dayFrom(yearOf(day) - Number(monthOf(day) < firstMonth), firstMonth, 1);
  return {from, to: addDays(addMonths(from, 12), -1)};
}

/** 2026–27, or 2026 for a year that starts in January. */
export function financialYearName(day: Day, firstMonth: number) {
  const {from, to} = financialYear(day, firstMonth);
  return firstMonth === 1 ? `${yearOf(from)}` : `${yearOf(from)}–${to.slice(2, 4)}`;
}

export function presetPeriod(preset: Preset, today: Day, firstMonth: number): Period {
  const month = startOfMonth(today);
  const year = financialYear(today, firstMonth).from;
  return {
    today: {from: today, to: today},
    thisMonth: {from: month, to: today},
    lastMonth: {from: addMonths(month, -1), to: addDays(month, -1)},
    threeMonths: {from: addMonths(month, -2), to: today},
    thisYear: {from: year, to: today},
    lastYear: financialYear(addDays(year, -1), firstMonth),
  }[preset];
}

const LAST_DAY = {
  day: (day: Day) => day,
  week: (day: Day) => addDays(day, 6),
  month: endOfMonth,
  year: (day: Day) => dayFrom(yearOf(day), 12, 31),
};
export type Step = keyof typeof LAST_DAY;

export function splitInto(step: Step, {from, to}: Period) {
  const parts: Period[] = [];
  for (let start = from; start <= to; start = addDays(LAST_DAY[step](start), 1)) {
    parts.push({from: start, to: earlierOf(LAST_DAY[step](start), to)});
  }
  return parts;
}

/** The finest step that gives few enough bars for a phone. */
export function stepFor({from, to}: Period) {
  const days = daysBetween(from, to);
  return days < 31 ? 'day' : days < 731 ? 'month' : 'year';
}

export const partName = (format: Format, step: ReturnType<typeof stepFor>, {from}: Period) =>
  step === 'year' ? `${yearOf(from)}` : format[step === 'day' ? 'shortDay' : 'month'](from);

export const periodName = (format: Format, {from, to}: Period) =>
  from === to ? format.day(to) : `${format.day(from)} – ${format.day(to)}`;
