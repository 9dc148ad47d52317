import {addDays, instantAt, type Day} from '@core/dates';
import {digestsOn, type Digest} from '@core/reminders';
import {anyOf} from '../bulk';
import {readFact} from '../facts';
import {storeQuery} from '../query';
import type {Db} from '../tables';
import {fieldOf, shopSettings} from './records';

/** When a day's reminders are shown, in the branch's time. */
export const REMINDER_HOUR = 9;
const LISTED_DAYS = 14;
const MOST_OF_A_KIND = 50;

export async function reminderDigests(db: Db, branchIds: string[], from: Day, dayCount: number) {
  const openLoans = await db
    .selectFrom('loans')
    .select(['dueDate', db.fn.countAll<number>().as('count')])
    .where('branchId', 'in', anyOf(branchIds))
    .where('standing', '=', 'open')
    .groupBy('dueDate')
    .execute();
  const days = Array.from({length: dayCount}, (_, index) => addDays(from, index));
  return digestsOn(days, openLoans, await shopSettings(db));
}

export type Alert = {id: string; at: string} & (
  | ({kind: 'reminders'} & Digest)
  | {kind: 'forfeit'; loanId: string; number: string}
  | {kind: 'pinLockout'; staffId: string}
);

export interface AlertReader {
  branchIds: string[];
  oversees: boolean;
  today: Day;
  timeZone: string;
}

/** The last two weeks, newest first. */
export const recentAlerts = storeQuery(
  'recentAlerts',
  ['loans', 'incident', 'business'],
  async (db: Db, {branchIds, oversees, today, timeZone}: AlertReader): Promise<Alert[]> => {
    const from = addDays(today, 1 - LISTED_DAYS);
    const instant = (day: Day, hour: number) => new Date(instantAt(day, hour, timeZone)).toISOString();
    const recent = (type: string) =>
      db
        .selectFrom('records')
        .select(['records.id', 'records.updatedAt as at'])
        .where('type', '=', type)
        .where('updatedAt', '>=', instant(from, 0))
        .orderBy('updatedAt', 'desc')
        .limit(MOST_OF_A_KIND);

    const digests = await reminderDigests(db, branchIds, from, LISTED_DAYS);
    const forfeits = await recent('forfeit')
      .crossJoin('loans')
      .whereRef('loans.id', '=', 'records.loanId')
      .select(['loans.id as loanId', 'loans.number'])
      .where('loans.branchId', 'in', anyOf(branchIds))
      .where('loans.standing', 'in', ['forfeited', 'sold'])
      .execute();
    const lockouts = oversees
      ? await recent('incident').select('staffId').where(fieldOf('kind'), '=', 'pinLockout').execute()
      : [];
    return [
      ...digests.map(digest => ({
        ...digest,
        kind: 'reminders' as const,
        id: digest.day,
        at: instant(digest.day, REMINDER_HOUR),
      })),
      ...forfeits.map(row => ({...row, kind: 'forfeit' as const})),
      ...lockouts.map(row => ({...row, kind: 'pinLockout' as const})),
    ].sort((a, b) => b.at.localeCompare(a.at));
  },
);

export const seenAlertsFact = (staffId: string) => `seenAlerts.${staffId}`;

export const seenAlerts = storeQuery(
  'seenAlerts',
  ['facts'],
  async (db: Db, staffId: string) => (await readFact<string[]>(db, seenAlertsFact(staffId))) ?? [],
);
