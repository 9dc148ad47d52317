// Makes one loan of its rows, noting on them whatever does not add up.
import {addDays, wholeMonthsBetween} from '../dates';
import {apportion, sum, type Money} from '../money';
import {LIMITS, schemeTerms} from '../records';
import type {Entry, LoanEntries} from './entries';
import type {Ask} from './questions';
import {fold} from './sheet';
import type {RegisterItem, RegisterLoan, ShopDefaults} from './types';

type Terms = Entry['terms'];
export type LoanDraft = Omit<RegisterLoan, 'key' | 'customerKey'>;

/** The value that the loan's rows give, reporting each row that gives another. */
function agreed<Value>(
  entries: LoanEntries,
  column: keyof Terms | 'name' | 'principal' | 'principalOwed',
  valueOf: (entry: Entry) => Value | null,
) {
  const [first, ...others] = entries.filter(entry => valueOf(entry) !== null);
  const value = first ? valueOf(first) : null;
  others
    .filter(entry => JSON.stringify(valueOf(entry)) !== JSON.stringify(value))
    .forEach(({reader}) => reader.report('disagrees', column, first?.reader.row.number));
  return value;
}

function termsOf(entries: LoanEntries): Terms {
  if (entries.length === 1) {
    return entries[0].terms;
  }
  agreed(entries, 'name', ({person}) => fold(person.name) || null);
  const columns = Object.keys(entries[0].terms) as (keyof Terms)[];
  return Object.fromEntries(
    columns.map(column => [column, agreed(entries, column, ({terms}) => terms[column])]),
  ) as Terms;
}

/** Whether a register with a row per item repeats the whole loan's amounts on each. Only the owner can tell. */
export function repeatsAmounts(loans: LoanEntries[], column: 'principal' | 'principalOwed', ask: Ask) {
  const example = loans
    .filter(entries => entries.length > 1)
    .map(entries => entries.filter(entry => entry[column]))
    .find(given => given.length > 1 && given.every(entry => entry[column] === given[0]?.[column]))?.[1];
  return example !== undefined && ask('repeatedAmount', column, example.reader.row) === 'wholeLoan';
}

function amountOf(entries: LoanEntries, column: 'principal' | 'principalOwed', repeated: boolean) {
  if (repeated) {
    return agreed(entries, column, entry => entry[column]);
  }
  const amounts = entries.flatMap(entry => entry[column] ?? []);
  if (sum(amounts) > LIMITS.amount) {
    entries[0].reader.report('tooLarge', column);
  }
  return amounts.length > 0 ? sum(amounts) : null;
}

function checkRows(entries: LoanEntries, {startDate, status}: Terms) {
  const first = entries[0].reader;
  for (const column of ['name', 'startDate', 'principal', 'rate'] as const) {
    const rows = column === 'name' ? [entries[0]] : entries;
    if (first.source.table.has(column) && rows.every(({reader}) => reader.cell(column) === '')) {
      first.report('required', column);
    }
  }
  if (entries.length > LIMITS.itemsPerLoan) {
    first.report('tooManyItems', 'oldNo');
  }
  for (const {reader, terms} of entries) {
    for (const column of ['dueDate', 'paidUntil', 'closedOn', 'released', 'renewedOn', 'fixedOn'] as const) {
      const day = terms[column];
      if (day && startDate && day < startDate) {
        reader.report('beforeStart', column);
      }
    }
    if (status === 'open' && (terms.closedOn || (terms.released ?? 'no') !== 'no')) {
      reader.report('openButClosed', terms.closedOn ? 'closedOn' : 'released');
    }
  }
  // Closing a later item only is a part release, which leaves the principal in doubt.
  const closing = entries.find(({terms}) => closingOf(terms, null));
  if (closing && closing !== entries[0] && closing.reader.problems.length === 0) {
    const column = (['status', 'closedOn', 'released'] as const).find(name => closing.terms[name]);
    closing.reader.report('disagrees', column, first.row.number);
  }
}

function closingOf({status, closedOn, released}: Terms, owed: Money | null): RegisterLoan['closed'] {
  const on = closedOn ?? (released === 'yes' || released === 'no' ? null : released);
  if (status === 'forfeited' || status === 'sold' || status === 'released') {
    return {as: status, on};
  }
  const saidOpen = status === 'open' || released === 'no';
  return on || released === 'yes' || (owed === 0 && !saidOpen) ? {as: 'released', on} : null;
}

function schemeOf({counting, blockDays, minimumDays, firstMonthInAdvance, rateSteps, roundDownTo}: Terms) {
  const inAdvance = firstMonthInAdvance && firstMonthInAdvance === 'yes';
  const terms = {counting, blockDays, minimumDays, firstMonthInAdvance: inAdvance, rateSteps, roundDownTo};
  const given = Object.entries(terms).filter(([, value]) => value !== null);
  return given.length > 0 ? schemeTerms.parse(Object.fromEntries(given)) : null;
}

function itemsOf(entries: Entry[], principal: Money, unnamedItem: string): RegisterItem[] {
  const items = entries.map(({item}) => item);
  const unvalued = items.filter(item => !item.appraisedValue);
  const uncovered = Math.max(0, principal - sum(items.map(item => item.appraisedValue ?? 0)));
  const parts =
    unvalued.length > 0
      ? apportion(
          uncovered,
          unvalued.map(() => 1),
        )
      : [];
  return items.map(item => ({
    ...item,
    description: item.description || item.category || unnamedItem,
    appraisedValue: item.appraisedValue ?? (parts.shift() || 1),
  }));
}

const nearestTerm = (startDate: string, dueDate: string) =>
  Math.min(Math.max(wholeMonthsBetween(startDate, addDays(dueDate, 15)), 1), LIMITS.termMonths);

/** Null when a figure that every loan needs is missing, which its rows then say. */
export function draftLoan(
  entries: LoanEntries,
  repeated: Record<'principal' | 'principalOwed', boolean>,
  shop: ShopDefaults,
): LoanDraft | null {
  const terms = termsOf(entries);
  const principal = amountOf(entries, 'principal', repeated.principal);
  const owed = amountOf(entries, 'principalOwed', repeated.principalOwed);
  const {startDate, dueDate, fixedOn} = terms;
  checkRows(entries, terms);
  if (!startDate || !principal) {
    return null;
  }
  // Only a top-up, which leaves a fixing, raises the principal. Otherwise such a balance has interest in it.
  if (owed !== null && owed > principal && !fixedOn) {
    entries[0].reader.report('moreThanLent', 'principalOwed');
  }
  return {
    rows: entries.map(({reader}) => reader.row.number),
    oldNo: entries[0].oldNo,
    branch: entries[0].branch,
    startDate,
    principal,
    ratePct: terms.rate ?? shop.ratePct,
    termMonths: terms.termMonths ?? (dueDate ? nearestTerm(startDate, dueDate) : shop.termMonths),
    splitMode: terms.splitMode ?? 'value',
    interestPaidUntil: terms.paidUntil,
    scheme: schemeOf(terms),
    broughtForward: {principal: owed, dueDate, fixedOn, carried: terms.carried ?? 0, renewedOn: terms.renewedOn},
    closed: closingOf(terms, owed),
    packetNo: entries.find(entry => entry.packetNo)?.packetNo ?? '',
    keptAt: entries.find(entry => entry.keptAt)?.keptAt ?? '',
    items: itemsOf(entries.slice(0, LIMITS.itemsPerLoan), principal, shop.unnamedItem),
  };
}
