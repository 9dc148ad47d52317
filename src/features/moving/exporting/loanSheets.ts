import type {LoanState} from '@core/loans';
import {loanNumber} from '@core/numbers';
import type {Cell} from '@/documents/model';
import {t} from '@/i18n';
import {inGroupsOf} from '@/lib/inGroups';
import {nameIn} from '@/lib/nameIn';
import {present} from '@/lib/present';
import {anyOf, findRecords, loanFiles, manyRows, selectCustomers} from '@/store';
import {
  columnTitles,
  customerCells,
  ITEM_COLUMNS,
  itemCells,
  registerRows,
  registerTitles,
  type RegisterEntry,
} from './register';
import {byId, sourceOf, type Books} from './source';

const CUSTOMER_COLUMNS = [
  'name',
  'customerNo',
  'phone',
  'contactPhone',
  'relativeName',
  'address',
  'place',
  'idType',
  'idNumber',
] as const;

const READ_AT_ONCE = 100;
const slicesOf = (rows: {id: string}[]) =>
  inGroupsOf(
    READ_AT_ONCE,
    rows.map(({id}) => id),
  );

export async function customerSheet({db}: Books) {
  const slices = slicesOf(await manyRows(db, selectCustomers(db).select('id').orderBy('sortName')));
  async function read(ids: string[]) {
    const customers = byId(await findRecords(db, 'customer', ids));
    return present(ids.map(id => customers.get(id))).map(customerCells);
  }
  return sourceOf(slices, read, [
    {
      name: t('moving.sheet.customers'),
      titles: columnTitles(CUSTOMER_COLUMNS),
      rowsOf: cells => [CUSTOMER_COLUMNS.map(column => cells[column] ?? null)],
    },
  ]);
}

async function entriesOf({db, branches}: Books, loanIds: string[]): Promise<RegisterEntry[]> {
  const loans = db
    .selectFrom('loans')
    .select(['id', 'customerId', 'branchId', 'state'])
    .where('id', 'in', anyOf(loanIds))
    .orderBy('startDate')
    .orderBy('madeAt');
  const [rows, found] = await Promise.all([loans.execute(), loanFiles(db, loanIds)]);
  const files = new Map(found.map(file => [file.loan.id, file]));
  const customers = byId(
    await findRecords(
      db,
      'customer',
      rows.map(row => row.customerId),
    ),
  );
  return rows.flatMap(({id, customerId, branchId, state}) => {
    const file = files.get(id);
    return file
      ? {
          file,
          state: JSON.parse(state) as LoanState,
          customer: customers.get(customerId),
          branch: nameIn(branches, branchId) ?? '',
        }
      : [];
  });
}

function itemRows({file: {loan, items}, state, customer, branch}: RegisterEntry): Cell[][] {
  return items.map(({id, fields}) => {
    const cells = itemCells(fields);
    const standing = state.releasedItemIds.includes(id) ? 'released' : state.standing;
    const status = standing === 'open' ? t('moving.sheet.pledged') : t(`loans.status.${standing}`);
    return [
      loanNumber(loan),
      branch,
      customer?.fields.name ?? '',
      status,
      ...ITEM_COLUMNS.map(column => cells[column] ?? null),
    ];
  });
}

export async function loanSheets(books: Books) {
  const {db, today, settings} = books;
  const slices = slicesOf(
    await manyRows(db, db.selectFrom('loans').select('id').orderBy('startDate').orderBy('madeAt')),
  );
  return sourceOf(slices, ids => entriesOf(books, ids), [
    {
      name: t('moving.sheet.loans'),
      titles: registerTitles(),
      rowsOf: entry => registerRows(entry, today, settings.graceDays),
    },
    {
      name: t('moving.sheet.items'),
      titles: columnTitles(['oldNo', 'branch', 'name', 'status', ...ITEM_COLUMNS]),
      rowsOf: itemRows,
    },
  ]);
}
