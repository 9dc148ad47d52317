import {sql} from 'kysely';
import type {Db} from './tables';

const versionColumns = `id text not null, type text not null, loanId text, actionId text not null,
  updatedAt text not null, staffId text not null, approvedBy text, deviceId text, flags text,
  deleted integer not null, fields text not null`;

const figureColumns = `interest integer not null, fees integer not null, waived integer not null,
  lent integer not null, broughtIn integer not null, recovered integer not null, forfeited integer not null,
  closedShort integer not null, saleResult integer not null, saleInterest integer not null,
  owed integer not null, opened integer not null`;

const figures = figureColumns.match(/\w+(?= integer)/g) ?? [];

const addToDayTotals = (movement: 'new' | 'old', sign: '+' | '-') => `insert into dayTotals
  values (${movement}.branchId, ${movement}.date,
    ${sign}iif(${movement}.method = 'cash', max(${movement}.amount, 0), 0),
    ${sign}iif(${movement}.method = 'cash', max(-${movement}.amount, 0), 0),
    ${figures.map(figure => `${sign}${movement}.${figure}`).join()})
  on conflict do update set ${['cashIn', 'cashOut', ...figures].map(sum => `${sum} = ${sum} + excluded.${sum}`).join()}`;

const bookedDay = `coalesce(fields ->> 'countsOn', fields ->> 'date')`;

/** One list of statements per format version. A released list never changes: add the next one. */
const migrations = [
  [
    `create table arrivals (${versionColumns})`,
    `create table records (${versionColumns})`,
    'create unique index recordsById on records (id)',
    'create index recordsByLoan on records (loanId) where loanId is not null',
    'create index recordsByAction on records (actionId)',
    'create index recordsByType on records (type, updatedAt)',
    'create index recordsByTime on records (updatedAt, staffId)',
    `create index incidentsBySubject on records (type, fields ->> 'subjectId', updatedAt) where type = 'incident'`,
    'create index flaggedRecords on records (updatedAt) where flags is not null',
    "create index wrongClocks on records (updatedAt) where type = 'incident' and fields ->> 'kind' = 'clockWrong'",
    `create index closesByDay on records (type, fields ->> 'branchId', ${bookedDay}, updatedAt, id)
      where type = 'dayClose'`,
    `create index removedEntries on records (type, ${bookedDay}) where type = 'ledgerEntry' and deleted = 1`,
    `create index acceptancesByTransfer on records (type, fields ->> 'targetId') where type = 'transferAcceptance'`,
    `create table history (${versionColumns}, primary key (id, actionId))`,
    'create index historyByAction on history (actionId)',
    'create index historyByTime on history (updatedAt)',
    `create table outbox (position integer primary key autoincrement, actionId text not null unique,
      changeCount integer not null, queuedAt text not null, refusalCode text, refusalReason text,
      changes text not null)`,
    'create index refusedActions on outbox (position) where refusalCode is not null',
    'create index outboxInBrief on outbox (queuedAt, refusalCode)',
    `create table photos (key text primary key, mimeType text not null, size integer not null,
      uploaded integer not null, usedAt integer not null, bytes blob not null)`,
    'create index photosByUse on photos (uploaded, usedAt, size)',
    'create table facts (name text primary key, value text not null) without rowid',
    `create table counters (branchId text not null, series text not null, count integer not null,
      primary key (branchId, series)) without rowid`,
    `create table loans (id text primary key, actionId text not null, branchId text not null,
      customerId text not null, number text not null, provisionalNo text not null, oldNo text not null,
      madeAt text not null, lent integer not null, principal integer not null, startDate text not null,
      dueDate text not null, standing text not null, closedOn text, irregular integer not null,
      needsUpdate integer not null, firstItem text not null, itemCount integer not null, packetNo text not null,
      place text not null, state text not null, accrual text)`,
    'create index loansByCustomer on loans (customerId, branchId, standing, dueDate, principal, number, needsUpdate)',
    'create index loansByDueDate on loans (branchId, standing, dueDate)',
    `create index loansByStart on loans (branchId, startDate, madeAt, standing, dueDate, closedOn, principal, lent,
      customerId)`,
    'create index openLoans on loans (branchId, standing, dueDate, needsUpdate, accrual) where accrual is not null',
    'create index irregularLoans on loans (branchId) where irregular = 1',
    'create index unreadableLoans on loans (branchId) where needsUpdate = 1',
    `create table movements (sourceId text not null, loanId text, recordId text not null, actionId text not null,
      branchId text not null, staffId text not null, date text not null, madeAt text not null, kind text not null,
      method text, amount integer not null, voided integer not null, ${figureColumns})`,
    'create index movementsBySource on movements (sourceId)',
    'create index movementsByDay on movements (branchId, date, madeAt)',
    `create index paymentsByDay on movements (branchId, date, madeAt, method, staffId, voided, amount)
      where kind = 'payment'`,
    `create table dayTotals (branchId text not null, date text not null, cashIn integer not null,
      cashOut integer not null, ${figureColumns}, primary key (branchId, date)) without rowid`,
    `create trigger movementBooked after insert on movements begin ${addToDayTotals('new', '+')}; end`,
    `create trigger movementRemoved after delete on movements begin ${addToDayTotals('old', '-')}; end`,
    `create table dueSpells (loanId text not null, branchId text not null, since text not null, until text not null,
      dueDate text not null, primary key (loanId, since)) without rowid`,
    'create index spellsByEnd on dueSpells (branchId, until, dueDate)',
    `create table customers (id text primary key, holderId text not null, mergedInto text, duplicateOf text,
      name text not null, sortName text not null, phone text not null, phoneKey text not null,
      searchText text not null, createdIn text, createdOn text not null)`,
    'create index customersByName on customers (sortName, searchText)',
    'create index customersByPhone on customers (phoneKey)',
    'create index customersByDay on customers (createdOn)',
    'create index mergedCustomers on customers (holderId) where mergedInto is not null',
    'create index duplicateCustomers on customers (duplicateOf) where duplicateOf is not null',
    `create table numbers (key text not null, kind text not null, recordId text not null,
      primary key (key, kind, recordId)) without rowid`,
  ],
  [
    'drop trigger movementBooked',
    'drop trigger movementRemoved',
    `delete from numbers where (key, kind, recordId) in (
      select longer.* from numbers stem cross join numbers longer using (kind, recordId)
      where longer.key > stem.key || '-' and longer.key < stem.key || '.')`,
  ],
];

export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

export async function migrate(tx: Db) {
  const {rows} = await sql<{user_version: number}>`pragma user_version`.execute(tx);
  const version = rows[0]?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerFormatError('A newer release wrote this database');
  }
  if (version < migrations.length) {
    for (const statement of [...migrations.slice(version).flat(), `pragma user_version = ${migrations.length}`]) {
      await sql.raw(statement).execute(tx);
    }
  }
}
