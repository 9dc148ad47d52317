// From a register's rows to its loans. A ticket comes in whole or not at all.
import {readEntry, type Entry, type LoanEntries} from './entries';
import {splitByDate, ticketBook, ticketKey} from './grouping';
import {draftLoan, repeatsAmounts, type LoanDraft} from './draftLoan';
import type {Ask} from './questions';
import type {RowReader} from './rowReader';
import {fold} from './sheet';
import type {InSlices} from './slices';
import type {Person, RegisterLoan, ShopDefaults} from './types';

interface Tools {
  shop: ShopDefaults;
  ask: Ask;
  inSlices: InSlices;
  addCustomer(person: Person): string;
}

function identityOf({oldNo, startDate, principal}: LoanDraft, {person, item}: Entry) {
  const number = ticketKey(oldNo);
  return (
    number ? [number, startDate] : ['', startDate, fold(person.name), principal, fold(item.description), item.weightG]
  ).join('|');
}

const isVoid = (entries: LoanEntries) =>
  entries[0].terms.status === 'void' && entries.every(({terms}) => (terms.status ?? 'void') === 'void');

/** One customer with one number open on two dates is a renewal or a slip, and would double the debt. */
function reportOpenTwice(openLoans: LoanEntries[]) {
  const firstRows = new Map<string, number>();
  for (const [{person, reader}] of openLoans) {
    const otherRow = firstRows.get(fold(person.name));
    if (otherRow) {
      reader.report('openTwice', 'oldNo', otherRow);
    } else {
      firstRows.set(fold(person.name), reader.row.number);
    }
  }
}

export async function readLoans(readers: RowReader[], {shop, ask, inSlices, addCustomer}: Tools) {
  const book = ticketBook();
  await inSlices(readers, reader => book.add(readEntry(reader)));

  const tickets = book.tickets.map(splitByDate);
  const everyLoan = tickets.flat();
  const voided = new Set(everyLoan.filter(isVoid).flatMap(entries => entries.map(({reader}) => reader)));
  const repeated = {
    principal: repeatsAmounts(everyLoan, 'principal', ask),
    principalOwed: repeatsAmounts(everyLoan, 'principalOwed', ask),
  };
  const loans: RegisterLoan[] = [];
  const timesSeen = new Map<string, number>();

  await inSlices(tickets, ticket => {
    const drafts = ticket
      .filter(entries => !isVoid(entries))
      .map(entries => ({entries, loan: draftLoan(entries, repeated, shop)}));
    reportOpenTwice(drafts.filter(({loan}) => loan && !loan.closed).map(({entries}) => entries));
    const rows = drafts.flatMap(({entries}) => entries.map(({reader}) => reader));
    const faulty = rows.find(({problems}) => problems.length > 0);
    if (faulty) {
      rows
        .filter(({problems}) => problems.length === 0)
        .forEach(row => row.report('heldWithLoan', undefined, faulty.row.number));
      return;
    }
    for (const {entries, loan} of drafts) {
      if (loan) {
        const identity = identityOf(loan, entries[0]) + (loan.branch && `|${fold(loan.branch)}`);
        const count = (timesSeen.get(identity) ?? 0) + 1;
        timesSeen.set(identity, count);
        loans.push({...loan, key: `${identity}|${count}`, customerKey: addCustomer(entries[0].person)});
      }
    }
  });
  return {loans: loans.sort((one, other) => (one.rows[0] ?? 0) - (other.rows[0] ?? 0)), voided};
}
