import {dayAt, type Day} from '@core/dates';
import type {Money} from '@core/money';
import {provisionalNumber, type Series} from '@core/numbers';
import {worksIn} from '@core/permissions';
import {ruleOf, type Fields, type FieldsInput, type Permission, type RecordType, type ShopRecord} from '@core/records';
import {i18n, type TextKey} from '@/i18n';
import {highestCount, type Db, type ShopDirectory, type Tables} from '@/store';
import {Refusal} from './refusal';
import {holdsBranch, type Shift} from './shift';

/** What the actions of one transaction share. */
export interface Desk {
  db: Db;
  shift: Shift;
  directory: ShopDirectory;
  person: ShopRecord<'staff'>;
  counters: Map<string, Tables['counters']>;
  /** The time, a millisecond later at least on each call. */
  tick(): number;
}

function validated(type: RecordType, fields: object) {
  const parsed = ruleOf(type).schema.safeParse(fields);
  if (parsed.success) {
    // Spread over the given fields, so that an edit keeps those that a newer release added.
    return {...fields, ...parsed.data};
  }
  const [issue] = parsed.error.issues;
  const key = `problems.${issue?.message}`;
  throw new Refusal(i18n.exists(key) ? (key as TextKey) : 'session.badValue', {field: issue?.path.join('.')});
}

/** One action in the making. It reads through `db`, and what it puts is written when it ends. */
export class Work {
  readonly changes: ShopRecord[] = [];
  readonly required: Permission[] = [];
  requiredLending: Money = 0;
  readonly actionId: string;
  readonly db: Db;
  readonly settings: Fields<'business'>;
  readonly directory: ShopDirectory;
  readonly person: ShopRecord<'staff'>;
  /** Where the action happens: the shift's branch, unless `moveTo` says otherwise. */
  branch: ShopRecord<'branch'>;
  private readonly desk: Desk;
  private readonly startedAt: number;

  constructor(desk: Desk, actionId: string) {
    this.desk = desk;
    this.actionId = actionId;
    this.db = desk.db;
    this.settings = desk.directory.settings;
    this.directory = desk.directory;
    this.person = desk.person;
    this.startedAt = desk.tick();
    this.branch = this.reachable(desk.shift.branchId);
  }

  get today(): Day {
    return dayAt(this.startedAt, this.branch.fields.timeZone);
  }

  /** Each call is later than the last, so events replay in the order in which they were put. */
  now() {
    return new Date(this.desk.tick()).toISOString();
  }

  newId() {
    return this.desk.shift.shop.services.crypto.uuid();
  }

  /** Goes on in another branch, with its day and its numbers, as for a loan that belongs there. */
  moveTo(branchId: string) {
    this.branch = this.reachable(branchId);
  }

  /** Asks for a right beyond those that the records themselves need. */
  require(permission: Permission) {
    this.required.push(permission);
  }

  /** Holds the person's lending limit against more than the records themselves lend. */
  requireLending(amount: Money) {
    this.requiredLending = Math.max(this.requiredLending, amount);
  }

  /** The next provisional number in this branch. */
  async number(series: Series) {
    const {id: branchId, fields} = this.branch;
    const key = branchId + series;
    const count = (this.desk.counters.get(key)?.count ?? (await highestCount(this.db, branchId, series))) + 1;
    this.desk.counters.set(key, {branchId, series, count});
    return provisionalNumber(series, fields.code, count, this.desk.shift.shop.identity.deviceSuffix);
  }

  put<Type extends RecordType>(type: Type, fields: FieldsInput<Type>, id = this.newId()) {
    return this.stage(type, id, validated(type, fields), this.startedAt);
  }

  edit<Type extends RecordType>(record: ShopRecord & {type: Type}, changed: Partial<FieldsInput<Type>>) {
    const {editable = []} = ruleOf(record.type);
    if (editable !== 'all' && Object.keys(changed).some(name => !editable.includes(name))) {
      throw new Error(`These fields of a ${record.type} never change`);
    }
    // A slow clock must not make the edit lose to the version that it replaces.
    const at = Math.max(this.startedAt, Date.parse(record.updatedAt) + 1);
    return this.stage<Type>(record.type, record.id, validated(record.type, {...record.fields, ...changed}), at);
  }

  editSettings(changed: Partial<FieldsInput<'business'>>) {
    const {business} = this.directory;
    if (!business) {
      throw new Error('The settings have not been downloaded');
    }
    return Object.assign(this.edit(business, changed), {basedOn: business.actionId});
  }

  remove(record: ShopRecord<'customer' | 'ledgerEntry'>) {
    this.edit(record, {}).deleted = true;
  }

  private stage<Type extends RecordType>(type: Type, id: string, fields: object, at: number) {
    const {staffId, approvedBy, shop} = this.desk.shift;
    const origin = {actionId: this.actionId, staffId, approvedBy, deviceId: shop.identity.deviceId};
    const record = {type, id, fields, updatedAt: new Date(at).toISOString(), ...origin};
    this.changes.push(record as ShopRecord);
    return record as ShopRecord<Type>;
  }

  private reachable(branchId: string) {
    const branch = this.directory.branches.find(({id}) => id === branchId);
    if (!branch || !worksIn(this.person.fields, branchId) || !holdsBranch(this.desk.shift.shop, branchId)) {
      throw new Refusal('session.otherBranch');
    }
    return branch;
  }
}
