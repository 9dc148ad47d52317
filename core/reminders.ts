import {daysBetween, type Day} from './dates';
import type {Fields} from './records';

type Schedule = Pick<Fields<'business'>, 'reminderLeadDays' | 'graceDays'>;

const OVERDUE_EVERY_DAYS = 7;

/** Once before the due date, then on the first overdue day and each week after it. */
function reminderAfter(daysPastDue: number, {reminderLeadDays, graceDays}: Schedule) {
  if (daysPastDue + reminderLeadDays === 0) {
    return 'upcoming';
  }
  const daysOverdue = daysPastDue - graceDays - 1;
  return daysOverdue >= 0 && daysOverdue % OVERDUE_EVERY_DAYS === 0 ? 'overdue' : null;
}

export interface Digest {
  day: Day;
  upcoming: number;
  overdue: number;
}

/** A day's reminders as one count, since a phone holds only about 50 pending alerts. Quiet days are left out. */
export function digestsOn(days: Day[], openLoans: {dueDate: Day; count: number}[], schedule: Schedule): Digest[] {
  const [first = ''] = days;
  const atFirst = openLoans.map(({dueDate, count}) => ({daysPastDue: daysBetween(dueDate, first), count}));
  const digests = days.map(day => {
    const daysSince = daysBetween(first, day);
    const digest = {day, upcoming: 0, overdue: 0};
    for (const {daysPastDue, count} of atFirst) {
      const kind = reminderAfter(daysPastDue + daysSince, schedule);
      if (kind) {
        digest[kind] += count;
      }
    }
    return digest;
  });
  return digests.filter(({upcoming, overdue}) => upcoming + overdue > 0);
}
