// Which rows make one loan.
import type {Entry, LoanEntries} from './entries';
import {fold} from './sheet';

/** "A-101", "a 101" and "A101" are one ticket, but "1/23" and "12/3" are two. */
export const ticketKey = (oldNo: string) => fold(oldNo).replace(/(\D) /g, '$1').replace(/ (\D)/g, '$1');

/** A further item, written under its loan without repeating the number, name or date. */
const continuesLoan = ({reader}: Entry) =>
  (['oldNo', 'name', 'startDate'] as const).every(column => reader.cell(column) === '') &&
  reader.cell('description') !== '';

/** Gathers rows by ticket number, wherever in the file they stand. */
export function ticketBook() {
  const tickets: LoanEntries[] = [];
  const numbered = new Map<string, LoanEntries>();
  let latest: LoanEntries | undefined;
  let branch = '';
  return {
    tickets,
    add(entry: Entry) {
      // Each branch has ticket books of its own.
      branch = entry.branch ? fold(entry.branch) : branch;
      const ticket = ticketKey(entry.oldNo);
      const number = ticket && `${branch}|${ticket}`;
      latest = continuesLoan(entry) ? latest : numbered.get(number);
      if (latest) {
        latest.push(entry);
        return;
      }
      latest = [entry];
      tickets.push(latest);
      if (number) {
        numbered.set(number, latest);
      }
    },
  };
}

/** Ticket books start again from 1, so a number on another date is another loan. */
export function splitByDate(ticket: LoanEntries): LoanEntries[] {
  // With a date that cannot be read, there is no telling which loan its row is part of.
  if (
    !ticket[0].terms.startDate ||
    ticket.some(({reader, terms}) => !terms.startDate && reader.cell('startDate') !== '')
  ) {
    return [ticket];
  }
  const loans = new Map<string, LoanEntries>();
  let date = '';
  for (const entry of ticket) {
    date = entry.terms.startDate ?? date;
    const loan = loans.get(date);
    if (loan) {
      loan.push(entry);
    } else {
      loans.set(date, [entry]);
    }
  }
  return [...loans.values()];
}
