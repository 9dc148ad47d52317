import type {Generated, Kysely} from 'kysely';
import type {MOVEMENT_FIGURES, Movement} from '@core/ledger';
import type {DueSpell, LoanState} from '@core/loans';
import type {Series} from '@core/numbers';
import type {RecordType} from '@core/records';

/** One version of a record. `fields` and `flags` are JSON. */
export interface VersionRow {
  id: string;
  type: string;
  /** The loan that it belongs to; a loan belongs to itself. */
  loanId: string | null;
  actionId: string;
  updatedAt: string;
  staffId: string;
  approvedBy: string | null;
  deviceId: string | null;
  flags: string | null;
  deleted: 0 | 1;
  fields: string;
}

export interface LoanRow {
  id: string;
  actionId: string;
  branchId: string;
  /** The customer who holds the loan now, after any merge. */
  customerId: string;
  /** The confirmed number, or the provisional one until then. */
  number: string;
  provisionalNo: string;
  oldNo: string;
  madeAt: string;
  lent: number;
  principal: number;
  startDate: string;
  dueDate: string;
  standing: LoanState['standing'];
  closedOn: string | null;
  /** Its replay found something that the owner should see. */
  irregular: 0 | 1;
  /** A newer release wrote part of it, so its balance cannot be trusted here. */
  needsUpdate: 0 | 1;
  firstItem: string;
  itemCount: number;
  packetNo: string;
  place: string;
  /** `LoanState` as JSON. */
  state: string;
  /** The values of `ACCRUAL_FIELDS` as JSON, until the loan closes. Home reads these of every open loan. */
  accrual: string | null;
}

export interface MovementRow extends Omit<Movement, 'kind'> {
  kind: Movement['kind'] | 'manual' | 'transfer';
  /** The loan, or the cash record, that it is derived from. */
  sourceId: string;
  loanId: string | null;
  branchId: string;
  actionId: string;
  staffId: string;
  madeAt: string;
  /** A void has undone it. It still counts on its own day, and the void's movement reverses it. */
  voided: 0 | 1;
}

export type DayTotalsRow = Record<(typeof MOVEMENT_FIGURES)[number] | 'cashIn' | 'cashOut', number> & {
  branchId: string;
  date: string;
};

export interface CustomerRow {
  id: string;
  /** Their own id, or that of the customer they were merged into. */
  holderId: string;
  mergedInto: string | null;
  duplicateOf: string | null;
  name: string;
  sortName: string;
  /** Their own number, or else the one they share. */
  phone: string;
  phoneKey: string;
  searchText: string;
  createdIn: string | null;
  /** Empty for an imported customer, who was never new to the shop. */
  createdOn: string;
}

export interface NumberRow {
  key: string;
  kind: 'loan' | 'receipt' | 'packet' | 'serial';
  recordId: string;
}

export interface Tables {
  /** The winning version of every record, deleted ones and unknown types included. */
  records: VersionRow;
  /** Every other version. */
  history: VersionRow;
  /** The versions of a first download, until it is complete. It has the columns of `records`, whose place it takes. */
  arrivals: VersionRow;
  outbox: {
    position: Generated<number>;
    actionId: string;
    /** `Change[]` as JSON. */
    changes: string;
    changeCount: number;
    queuedAt: string;
    refusalCode: string | null;
    refusalReason: string | null;
  };
  photos: {key: string; mimeType: string; size: number; uploaded: 0 | 1; usedAt: number; bytes: Uint8Array};
  /** What only this device knows, as JSON. */
  facts: {name: string; value: string};
  /** The highest number that this device has given out or seen confirmed. */
  counters: {branchId: string; series: Series; count: number};

  // The rest is derived from `records`, and can be rebuilt.
  loans: LoanRow;
  movements: MovementRow;
  dayTotals: DayTotalsRow;
  dueSpells: DueSpell & {loanId: string; branchId: string};
  customers: CustomerRow;
  numbers: NumberRow;
}

export type Db = Kysely<Tables>;

/** What a query can depend on: a table, or the records of one type. */
export type Topic = keyof Tables | RecordType;

export type Tx = Db & {announce(topic: Topic): void};
