import {dayAt} from '../dates';
import {branchesOf, type RecordType, type ShopRecord} from '../records';
import {textOf, type KnownChange} from './actions';
import type {Shelf} from './shelf';
import {reaches} from './visibility';

export interface PushContext {
  businessId: string;
  /** An owner device has no branch of its own. */
  device: {id: string; branchId: string | null};
  now: number;
  shelf: Shelf;
}

/** One push under judgment. */
export interface Sitting extends PushContext {
  /** The days already worked out, since time zones are slow to consult. */
  days: Map<string, string>;
}

/** One action under judgment. */
export interface Hearing extends Sitting {
  /** Its changes that the server does not have yet. */
  changes: KnownChange[];
  /** The server had accepted it once, and lost it when a backup was restored. */
  sentBack: boolean;
}

/** A record as it will stand if the action is taken. */
export const recordNamed = ({changes, shelf}: Hearing, id: string | null | undefined) =>
  id ? (changes.find(change => change.id === id) ?? shelf.current(id)?.change) : undefined;

export function named<Type extends RecordType>(hearing: Hearing, type: Type, id: string | null | undefined) {
  const record = recordNamed(hearing, id);
  return record?.type === type ? (record as unknown as ShopRecord<Type>) : undefined;
}

/** The first is the branch that writes it; none means that it belongs to the whole business. */
export function holdersOf(hearing: Hearing, change: KnownChange) {
  const loan = named(hearing, 'loan', textOf(change, 'loanId'));
  return branchesOf(change.type, change.fields, loan?.fields.branchId ?? null);
}

export function branchDay(hearing: Hearing, branchId: string | undefined, at: number) {
  const timeZone = named(hearing, 'branch', branchId)?.fields.timeZone ?? 'UTC';
  const minute = `${timeZone} ${Math.floor(at / 60_000)}`;
  const day = hearing.days.get(minute) ?? dayAt(at, timeZone);
  hearing.days.set(minute, day);
  return day;
}

export const deviceHolds = ({device}: PushContext, branches: readonly string[]) => reaches(device.branchId, branches);
