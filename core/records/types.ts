import type {z} from 'zod';
import {dayClose, ledgerEntry, transfer, transferAcceptance} from './cash';
import {customer} from './customer';
import * as events from './events';
import {item, loan, packet, scheme} from './loan';
import {acknowledgement, importBatch, incident, safeAudit} from './oversight';
import {branch, business, metalRate, staff} from './shop';

export const eventRules = {
  payment: events.payment,
  renewal: events.renewal,
  waiver: events.waiver,
  topUp: events.topUp,
  itemRelease: events.itemRelease,
  release: events.release,
  forfeit: events.forfeit,
  sale: events.sale,
  refund: events.refund,
  void: events.voiding,
  hold: events.hold,
  holdLift: events.holdLift,
  notice: events.notice,
  lostTicket: events.lostTicket,
  reminder: events.reminder,
};

export const recordRules = {
  business,
  branch,
  staff,
  scheme,
  metalRate,
  customer,
  loan,
  item,
  packet,
  ...eventRules,
  ledgerEntry,
  dayClose,
  transfer,
  transferAcceptance,
  incident,
  acknowledgement,
  safeAudit,
  importBatch,
};

export type RecordType = keyof typeof recordRules;
export type EventType = keyof typeof eventRules;
export type Fields<Type extends RecordType> = z.output<(typeof recordRules)[Type]['schema']>;
/** Fields as they are written: those with a default may be left out. */
export type FieldsInput<Type extends RecordType> = z.input<(typeof recordRules)[Type]['schema']>;

/** Why the server shows a kept change to the owner. */
export const FLAGS = [
  'deactivated',
  'permissionWithdrawn',
  'overLimit',
  'overValue',
  'loanClosed',
  'onHold',
  'afterClose',
  'dayPassed',
  'clockWrong',
  'ownerActOnCounter',
  'unverified',
] as const;
export type Flag = (typeof FLAGS)[number];

/** Who wrote a version of a record, when, and in which action. */
export interface Provenance {
  id: string;
  updatedAt: string;
  actionId: string;
  staffId: string;
  approvedBy?: string;
  /** On an edit of the settings, on its way to the server: the action that wrote the version which it edits. */
  basedOn?: string;
  deleted?: boolean;
  /** The server vouches for these two. */
  deviceId?: string;
  flags?: Flag[];
}

/** One version of a record as it travels. Its type may come from a newer release. */
export interface Change extends Provenance {
  type: string;
  fields: Record<string, unknown>;
}

/** A record of a known type. With several types it is a union that narrows on `type`. */
export type ShopRecord<Type extends RecordType = RecordType> = {
  [One in Type]: Provenance & {type: One; fields: Fields<One>};
}[Type];

export type LoanEvent = ShopRecord<EventType>;
