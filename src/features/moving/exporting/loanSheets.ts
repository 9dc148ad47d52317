import type {LoanState} from '@core/loans';
import type {Cell} from '@/documents/model';
import {t} from '@/i18n';
import {present} from '@/lib/present';
import {anyOf, findRecords, loanFiles, selectCustomers} from '@/store';
import {columnTitles, customerCells, itemCells, registerRows, registerTitles, type RegisterEntry} from './register';
import {byId, nameIn, readsOf, type Books, type Source} from './source';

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
const ITEM_COLUMNS = [
  'description',
  'category',
  'metal',
  'weight',
  'stoneWeight',
  'purity',
  'value',
  'brand',
  'model',
  'serial',
] as const;

export async function customerSheet({db}: Books): Promise<Source> {
  const ids = (await selectCustomers(db).select('id').orderBy('sortName').execute()).map(({id}) => id);
  return {
    name: t('moving.sheet.customers'),
    titles: columnTitles(CUSTOMER_COLUMNS),
    reads: readsOf(ids, async some => {
      const customers = byId(await findRecords(db, 'customer', some));
      return present(some.map(id => customers.get(id)))
        .map(customerCells)
        .map(cells => CUSTOMER_COLUMNS.map(column => cells[column] ?? null));
    }),
  };
}

async function entriesOf({db, branches}: Books, loanIds: string[]): Promise<RegisterEntry[]> {
  const rows = await db
    .selectFrom('loans')
    .select(['id', 'customerId', 'branchId', 'state'])
    .where('id', 'in', anyOf(loanIds))
    .orderBy('startDate')
    .orderBy('madeAt')
    .execute();
  const files = new Map((await loanFiles(db, loanIds)).map(file => [file.loan.id, file]));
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
          branch: nameIn(branches, branchId),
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
      loan.fields.loanNo ?? loan.fields.provisionalNo,
      branch,
      customer?.fields.name ?? '',
      status,
      ...ITEM_COLUMNS.map(column => cells[column] ?? null),
    ];
  });
}

export async function loanSheets(books: Books): Promise<Source[]> {
  const {db, today, settings} = books;
  const ids = (await db.selectFrom('loans').select('id').orderBy('startDate').orderBy('madeAt').execute()).map(
    ({id}) => id,
  );
  const reading = (rowsOf: (entry: RegisterEntry) => Cell[][]) =>
    readsOf(ids, async some => (await entriesOf(books, some)).flatMap(rowsOf));
  return [
    {
      name: t('moving.sheet.loans'),
      titles: registerTitles(),
      reads: reading(entry => registerRows(entry, today, settings.graceDays)),
    },
    {
      name: t('moving.sheet.items'),
      titles: columnTitles(['oldNo', 'branch', 'name', 'status', ...ITEM_COLUMNS]),
      reads: reading(itemRows),
    },
  ];
}
