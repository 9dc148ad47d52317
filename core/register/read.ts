import {DATE_COLUMNS, settleConventions} from './conventions';
import {customerBook, readPerson} from './customers';
import type {Layout} from './layout';
import {readLoans} from './loans';
import {questioner} from './questions';
import {RowReader} from './rowReader';
import {FILE_LIMITS, fold, type Refusal, type Sheet} from './sheet';
import {slicer} from './slices';
import {readTable} from './table';
import type {Answers, Person, Reading, Register, ShopDefaults} from './types';

interface ReadOptions {
  shop: ShopDefaults;
  answers?: Answers;
  /** From 0 to 1, between slices of work. */
  onProgress?: (done: number) => void;
}

/** A customer list may have a date and an account number, but no amounts or goods. */
export const kindOf = ({columns}: Layout): Register['kind'] =>
  [columns.principal, columns.principalOwed, columns.rate, columns.weight, columns.description, columns.dueDate].some(
    place => place !== undefined,
  )
    ? 'loans'
    : 'customers';

/** Why the sheet cannot be read with these columns, if so. */
export function checkLayout(sheet: Sheet, layout: Layout): Refusal | null {
  if (
    sheet.cutShort ||
    sheet.rows.slice(layout.firstRow + FILE_LIMITS.rows).some(row => row.some(cell => cell !== ''))
  ) {
    return {code: 'tooManyRows', limit: FILE_LIMITS.rows};
  }
  if (
    sheet.rows.some(row => row.length > FILE_LIMITS.columns && row.slice(FILE_LIMITS.columns).some(cell => cell !== ''))
  ) {
    return {code: 'tooManyColumns', limit: FILE_LIMITS.columns};
  }
  if (Object.keys(layout.columns).length === 0) {
    return {code: 'noHeadings'};
  }
  const needed = kindOf(layout) === 'loans' ? (['name', 'startDate', 'principal'] as const) : (['name'] as const);
  const column = needed.find(name => layout.columns[name] === undefined);
  return column ? {code: 'missingColumn', column} : null;
}

/** Dates are spelled out, because a few rows alone may no longer show which of day and month comes first. */
function problemRow(reader: RowReader, {columns}: Layout) {
  const days = new Map(DATE_COLUMNS.map(column => [columns[column], reader.peekDay(column)]));
  return {row: reader.row.number, cells: reader.row.cells.map((cell, place) => days.get(place) ?? cell)};
}

function listCustomer(reader: RowReader, add: (person: Person) => void) {
  const person = readPerson(reader);
  if (reader.cell('name') === '') {
    reader.report('required', 'name');
  }
  if (reader.problems.length === 0) {
    add(person);
  }
}

/** Reads a sheet without saving anything. When it gives questions, call it again with their answers. */
export async function readRegister(
  sheet: Sheet,
  layout: Layout,
  {shop, answers = {}, onProgress}: ReadOptions,
): Promise<Reading> {
  const refusal = checkLayout(sheet, layout);
  if (refusal) {
    return {refusal};
  }
  const kind = kindOf(layout);
  const inSlices = slicer(kind === 'loans' ? 5 : 4, onProgress);
  const table = await readTable(sheet, layout, shop, inSlices);
  const [firstRow] = table.rows;
  if (!firstRow) {
    return {refusal: {code: 'noRows'}};
  }

  const {ask, unanswered} = questioner(table, answers);
  const source = {table, shop, conventions: await settleConventions(table, ask, inSlices)};
  if (kind === 'loans' && !table.has('rate')) {
    ask('noRate', 'rate', firstRow);
  }
  const readers = table.rows.map(row => new RowReader(source, row));
  // An unquoted comma pushes the rest of its row under the wrong headings.
  readers
    .filter(({row}) => row.cells.slice(table.width).some(cell => cell !== ''))
    .forEach(reader => reader.report('extraCells'));

  const customers = customerBook(shop.country);
  let found: Awaited<ReturnType<typeof readLoans>> = {loans: [], voided: new Set()};
  if (kind === 'loans') {
    found = await readLoans(readers, {shop, ask, inSlices, addCustomer: customers.add});
  } else {
    await inSlices(readers, reader => listCustomer(reader, customers.add));
  }
  if (unanswered().length > 0) {
    return {questions: unanswered()};
  }

  const {loans, voided} = found;
  if (new Set([...new Set(loans.map(loan => loan.branch))].map(fold)).size > FILE_LIMITS.branches) {
    return {refusal: {code: 'tooManyBranches', limit: FILE_LIMITS.branches}};
  }
  const held = readers.filter(reader => reader.problems.length > 0 && !voided.has(reader));
  const problemRows: Register['problemRows'] = [];
  await inSlices(held, reader => problemRows.push(problemRow(reader, layout)));
  const used = new Set(Object.values(layout.columns));
  return {
    register: {
      kind,
      customers: customers.list(),
      loans,
      problems: held.flatMap(({problems}) => problems),
      problemRows,
      rowCounts: {
        read: readers.length - held.length - voided.size,
        problem: held.length,
        void: voided.size,
        ...table.skipped,
      },
      unusedHeadings: layout.headings.filter((heading, place) => heading !== '' && !used.has(place)),
    },
  };
}
