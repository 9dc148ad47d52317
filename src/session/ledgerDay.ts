import type {Day} from '@core/dates';
import {Refusal} from './refusal';
import type {Work} from './work';

/** The day that an entry or a close is booked on: today, or a past day since the branch's ledger began. */
export function ledgerDayFor({today, branch}: Work, day: Day = today) {
  const {firstLedgerDay} = branch.fields;
  if (day > today) {
    throw new Refusal('problems.futureDate');
  }
  if (day < today && firstLedgerDay !== null && day < firstLedgerDay) {
    throw new Refusal('ledger.refusal.beforeFirstDay', {values: {day: firstLedgerDay}});
  }
  return day;
}
