import {phoneKey} from '../phone';
import {branchesOf, isEventType, type RecordType, type ShopRecord} from '../records';
import {textOf, type KnownChange} from './actions';

/** One version of a record as the server keeps it. */
export interface Version {
  change: KnownChange;
  current: boolean;
  /** The branches whose counter devices get it. None means every device. */
  branches: string[];
  /** How to find it without knowing its id. */
  lookup: string | null;
}

/** Every count up to `last` is taken, and so are those `ahead`, which only a restore leaves. */
export interface Counter {
  last: number;
  ahead: number[];
}

export const lookups = {
  settings: 'settings',
  branches: 'branches',
  staff: 'staff',
  phone: (key: string) => `phone:${key}`,
  /** A customer's loans, and the customers merged into them. */
  dependants: (customerId: string) => `customer:${customerId}`,
  /** A loan's holds, and what may have ended one. */
  holds: (loanId: string) => `holds:${loanId}`,
  /** A loan's other events. */
  events: (loanId: string) => `events:${loanId}`,
  closes: (day: string) => `closes:${day}`,
};

/**
 * One business's records, or as many of them as a push needs (see `wantedBy`). Judging a push updates it in place.
 */
export class Shelf {
  /** By branch and series. */
  counters: Record<string, Counter> = {};
  /** When the server came back from a backup. Records made before then may be sent back with their numbers. */
  restoredAt: number | null = null;
  private readonly byId = new Map<string, Version[]>();
  private readonly byLookup = new Map<string, Version[]>();

  versionsOf(id: string | null | undefined): readonly Version[] {
    return (id && this.byId.get(id)) || [];
  }

  current(id: string | null | undefined) {
    return this.versionsOf(id).find(version => version.current);
  }

  /** The current record with this id, if it is of this type. */
  get<Type extends RecordType>(type: Type, id: string | null | undefined) {
    const change = this.current(id)?.change;
    return change?.type === type ? (change as unknown as ShopRecord<Type>) : undefined;
  }

  /** Every version of it, the current one too. */
  historyOf<Type extends RecordType>(type: Type, id: string | null | undefined) {
    const changes = this.versionsOf(id).map(version => version.change);
    return changes.filter(change => change.type === type) as unknown as ShopRecord<Type>[];
  }

  /** The current records under a lookup, oldest first. */
  find<Type extends RecordType = RecordType>(lookup: string) {
    const versions = this.byLookup.get(lookup) ?? [];
    return versions.filter(version => version.current).map(version => version.change) as unknown as ShopRecord<Type>[];
  }

  /** Takes a version as it was stored. */
  hold(version: Version) {
    file(this.byId, version.change.id, version);
    if (version.lookup !== null) {
      file(this.byLookup, version.lookup, version);
    }
  }

  /** Adds a version. One from the same action is replaced. */
  put(change: KnownChange, current = true): Version {
    const earlier = this.versionsOf(change.id);
    const version = {change, current, branches: this.audienceOf(change), lookup: this.lookupOf(change)};
    if (current) {
      earlier.forEach(one => (one.current = false));
    }
    this.byId.set(
      change.id,
      earlier.filter(one => one.change.actionId !== change.actionId),
    );
    this.hold(version);
    return version;
  }

  lookupOf(change: KnownChange): string | null {
    const under = (lookup: (value: string) => string, value: string | null) => (value ? lookup(value) : null);
    switch (change.type) {
      case 'business':
        return lookups.settings;
      case 'branch':
        return lookups.branches;
      case 'staff':
        return lookups.staff;
      case 'customer':
        return under(lookups.dependants, textOf(change, 'mergedInto')) ?? under(lookups.phone, this.phoneOf(change));
      case 'loan':
        return under(lookups.dependants, textOf(change, 'customerId'));
      case 'hold':
      case 'holdLift':
      case 'void':
        return under(lookups.holds, textOf(change, 'loanId'));
      case 'dayClose':
        return under(lookups.closes, textOf(change, 'countsOn') ?? textOf(change, 'date'));
      default:
        return isEventType(change.type) ? under(lookups.events, textOf(change, 'loanId')) : null;
    }
  }

  private phoneOf(customer: KnownChange) {
    const [settings] = this.find<'business'>(lookups.settings);
    return customer.deleted || !settings ? null : phoneKey(textOf(customer, 'phone') ?? '', settings.fields.country);
  }

  /** A device that got one version gets all later ones, or it would never learn that a person has left its branch. */
  private audienceOf({type, id, fields}: KnownChange) {
    const loan = this.get('loan', typeof fields.loanId === 'string' ? fields.loanId : null);
    const audiences = [
      branchesOf(type, fields, loan?.fields.branchId ?? null),
      ...this.versionsOf(id).map(version => version.branches),
    ];
    return audiences.some(branches => branches.length === 0) ? [] : [...new Set(audiences.flat())];
  }
}

function file(index: Map<string, Version[]>, key: string, version: Version) {
  const filed = index.get(key) ?? [];
  filed.push(version);
  index.set(key, filed);
}
