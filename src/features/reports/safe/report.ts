import type {ShopRecord} from '@core/records';
import {day, type Block} from '@/documents';
import {inGroupsOf} from '@/lib/inGroups';
import {anyOf, manyRows} from '@/store';
import {LOANS_AT_ONCE, withCustomers} from '../books/loansAsOn';
import {footnote, longTable, personName, type Reading} from '../books/reading';
import {amount, column} from '../table';

/** In the order of the ids. */
async function packets({db}: Reading, ids: string[]) {
  const loans = withCustomers(db.selectFrom('loans').where('loans.id', 'in', anyOf(ids)));
  const rows = await manyRows(db, loans.select(['packetNo', 'place', 'closedOn', 'firstItem', 'itemCount', 'lent']));
  const byId = new Map(rows.map(row => [row.id, row]));
  return ids.flatMap(id => byId.get(id) ?? []);
}

export async function auditReport(
  reading: Reading,
  {fields, staffId, updatedAt}: ShopRecord<'safeAudit'>,
): Promise<Block[]> {
  const {t, format} = reading;
  const timeZone = reading.branches.find(({id}) => id === fields.branchId)?.fields.timeZone;
  const {expected, missing, unexpected} = fields;
  const list = (name: 'missing' | 'unexpected') =>
    longTable(reading, inGroupsOf(LOANS_AT_ONCE, fields[name]), packets, {
      title: t(`books.safe.${name}`),
      empty: t('common.none'),
      columns: [
        column('loanNo', loan => loan.number),
        column('packet', loan => loan.packetNo),
        name === 'missing' ? column('place', loan => loan.place) : column('closedOn', loan => day(loan.closedOn)),
        column('customer', loan => loan.customerName),
        column('articles', loan => (loan.itemCount > 1 ? `${loan.firstItem} +${loan.itemCount - 1}` : loan.firstItem)),
        amount('lent', loan => loan.lent),
      ],
    });
  return [
    {
      kind: 'figures',
      figures: [
        {label: t('books.safe.expected'), value: expected},
        {label: t('books.safe.found'), value: expected - missing.length},
        {label: t('books.safe.missing'), value: missing.length, strong: missing.length > 0},
        {label: t('books.safe.unexpected'), value: unexpected.length, strong: unexpected.length > 0},
      ],
    },
    await list('missing'),
    await list('unexpected'),
    footnote(
      t('books.safe.finishedBy', {name: personName(reading, staffId), time: format.dayAndTime(updatedAt, timeZone)}),
    ),
    {kind: 'signatures', labels: [t('books.safe.checkedBy'), t('books.safe.witness')]},
  ];
}
