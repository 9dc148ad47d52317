// What was done out of the ordinary, and by whom.
import {addDays, dayAt, type Day} from '@core/dates';
import {sum, type Money} from '@core/money';
import {demandOf, idsNamedBy} from '@core/permissions';
import type {Permission, ShopRecord} from '@core/records';
import {day, money} from '@/documents';
import {present} from '@/lib/present';
import {anyOf, groupBy, recordsById, toRecord, type Db} from '@/store';
import {splitInto, type Period} from '../periods';
import {amount, column, summed, table} from '../table';
import {countDifferences} from './counts';
import {byDay, inSlices, mustFit, personName, type Book, type Reading} from './reading';

type Kind = 'voids' | 'waivers' | 'backdated' | 'rateChanges' | 'approvals' | 'cashDifferences';

interface Exception {
  day: Day;
  kind: Kind;
  record: ShopRecord;
  loanNo: string;
  amount: Money | null;
  detail: string;
}

/** An exception is a record that needed one of these rights, so the book and the permissions cannot drift apart. */
const KIND_OF: Partial<Record<Permission, Kind>> = {
  void: 'voids',
  waive: 'waivers',
  backdate: 'backdated',
  editPastLedger: 'backdated',
  changeRate: 'rateChanges',
};
const WATCHED = ['void', 'waiver', 'loan', 'renewal', 'ledgerEntry', 'dayClose'];

const everyVersion = (db: Db) =>
  db
    .selectFrom(db.selectFrom('records').selectAll().unionAll(db.selectFrom('history').selectAll()).as('versions'))
    .selectAll();

/** A record is held against the settings, schemes and time zone of its own moment. */
async function termsThroughTime({db, settings}: Reading) {
  const found = await everyVersion(db)
    .where('type', 'in', ['business', 'scheme', 'branch'])
    .orderBy('updatedAt', 'desc')
    .execute();
  const versions = found.map(row => toRecord<'business' | 'scheme' | 'branch'>(row));
  const businesses = versions.filter(version => version.type === 'business');
  const asAt = <Version extends ShopRecord>(moment: string, own: Version[]) =>
    own.find(({updatedAt}) => updatedAt <= moment) ?? own.at(-1);
  return (moment: string) => ({
    settings: asAt(moment, businesses)?.fields ?? settings,
    stored: (id: string) =>
      asAt(
        moment,
        versions.filter(version => version.id === id),
      ),
  });
}

function amountIn(record: ShopRecord | undefined) {
  if (record?.type === 'loan') {
    return record.fields.principal;
  }
  return record && 'amount' in record.fields ? record.fields.amount : null;
}

function describe({t, format}: Reading, kind: Kind, record: ShopRecord, target: ShopRecord | undefined) {
  const {fields} = record;
  const subject = (record.type === 'void' && target) || record;
  const dated = record.type === 'loan' ? record.fields.startDate : 'date' in fields && fields.date;
  const detail = present([
    t(`sync.record.${subject.type}`),
    record.deleted && t('books.exceptions.removed'),
    kind === 'backdated' && dated && t('books.exceptions.dated', {day: dated}),
    kind === 'rateChanges' && 'ratePct' in fields && fields.ratePct !== null && format.percent(fields.ratePct),
    'reason' in fields && fields.reason,
  ]);
  return {amount: amountIn(subject), detail: detail.join(' · ')};
}

async function exceptionsIn(
  reading: Reading,
  {from, to}: Period,
  termsAt: Awaited<ReturnType<typeof termsThroughTime>>,
) {
  const {db, branches, branchIds} = reading;
  // A branch's day lies within a day of UTC's.
  const found = await everyVersion(db)
    .where('updatedAt', '>=', addDays(from, -1))
    .where('updatedAt', '<', addDays(to, 2))
    .where(({eb}) => eb('type', 'in', WATCHED).or('approvedBy', 'is not', null))
    .orderBy('updatedAt')
    .execute();
  const records = found.map(row => toRecord(row));
  const concerned = await db
    .selectFrom('loans')
    .select(['id', 'number', 'branchId'])
    .where('id', 'in', anyOf(present(found.map(row => row.loanId))))
    .execute();
  const loans = new Map(concerned.map(loan => [loan.id, loan]));
  const named = await recordsById(db, idsNamedBy(records.filter(({type}) => type === 'void')));
  // An approval covers a whole action, and is listed once, by the record that moved its money.
  const approved = [
    ...groupBy(
      records.filter(record => record.approvedBy),
      record => record.actionId,
    ).values(),
  ].map(action => action.find(record => amountIn(record) !== null) ?? action[0]);

  return records.flatMap((record, at): Exception[] => {
    const {fields, updatedAt} = record;
    const loan = loans.get(found[at]?.loanId ?? '');
    const branch = branches.find(({id}) => id === ('branchId' in fields ? fields.branchId : loan?.branchId));
    if (!branch || !branchIds.includes(branch.id) || (record.type === 'loan' && record.fields.importBatchId)) {
      return [];
    }
    const terms = termsAt(updatedAt);
    const asItWas = terms.stored(branch.id);
    const today = dayAt(Date.parse(updatedAt), (asItWas?.type === 'branch' ? asItWas : branch).fields.timeZone);
    if (today < from || today > to) {
      return [];
    }
    const {permissions} = demandOf([record], {today, ...terms});
    const kinds = present<Kind>([
      ...permissions.map(right => KIND_OF[right]),
      approved.includes(record) && 'approvals',
    ]);
    const target = 'targetId' in fields ? named.find(({id}) => id === fields.targetId) : undefined;
    return [...new Set(kinds)].map(kind => ({
      day: today,
      kind,
      record,
      loanNo: loan?.number ?? '',
      ...describe(reading, kind, record, target),
    }));
  });
}

export const exceptions: Book = {
  asks: 'range',
  opensOn: 'thisMonth',
  size: 'a4Landscape',
  permission: 'oversee',
  async read(reading) {
    const {t} = reading;
    const termsAt = await termsThroughTime(reading);
    const acts = await inSlices(reading, splitInto('week', reading), week => exceptionsIn(reading, week, termsAt));
    const counts = (await countDifferences(reading)).map((count): Exception => ({
      day: count.day,
      kind: 'cashDifferences',
      record: count.close,
      loanNo: '',
      amount: count.difference,
      detail: count.close.fields.reason,
    }));
    mustFit(acts.length + counts.length);
    const people = [...groupBy([...acts, ...counts].sort(byDay), one => one.record.staffId)]
      .map(([staffId, own]) => ({
        name: personName(reading, staffId),
        own,
        of: (kind: Kind) => own.filter(one => one.kind === kind),
      }))
      .sort((a, b) => a.name.localeCompare(b.name));
    type Person = (typeof people)[number];
    const howMany = (kind: Kind) => summed<Person>(kind, person => person.of(kind).length);
    const howMuch = (kind: Kind) => (person: Person) => sum(person.of(kind).map(one => one.amount ?? 0));

    return [
      table(t, people, {
        empty: t('books.exceptions.none'),
        columns: [
          column('person', person => person.name),
          ...(['voids', 'backdated', 'rateChanges', 'approvals', 'waivers'] as const).map(howMany),
          amount('waived', howMuch('waivers')),
          amount('cashDifferences', howMuch('cashDifferences')),
        ],
      }),
      ...people.map(({name, own}) =>
        table(t, own, {
          title: name,
          columns: [
            column('what', one => t(`books.exceptions.kind.${one.kind}`)),
            column('date', one => day(one.day)),
            column('loanNo', one => one.loanNo),
            column('particulars', one => one.detail),
            column('approvedBy', ({record}) => (record.approvedBy ? personName(reading, record.approvedBy) : null)),
            column('amount', one => money(one.amount)),
          ],
        }),
      ),
    ];
  },
};
