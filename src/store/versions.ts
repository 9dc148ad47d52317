// A version of a record, as a row and back.
import {withDefaults, type Change, type RecordType, type ShopRecord} from '@core/records';
import type {VersionRow} from './tables';

export function loanIdOf({type, id, fields}: Change) {
  return type === 'loan' ? id : typeof fields.loanId === 'string' ? fields.loanId : null;
}

export const toRow = (change: Change): VersionRow => ({
  id: change.id,
  type: change.type,
  loanId: loanIdOf(change),
  actionId: change.actionId,
  updatedAt: change.updatedAt,
  staffId: change.staffId,
  approvedBy: change.approvedBy ?? null,
  deviceId: change.deviceId ?? null,
  flags: change.flags?.length ? JSON.stringify(change.flags) : null,
  deleted: change.deleted ? 1 : 0,
  fields: JSON.stringify(change.fields),
});

/** Exactly as it was written. */
export const toChange = (row: VersionRow): Change => ({
  id: row.id,
  type: row.type,
  actionId: row.actionId,
  updatedAt: row.updatedAt,
  staffId: row.staffId,
  approvedBy: row.approvedBy ?? undefined,
  deviceId: row.deviceId ?? undefined,
  flags: row.flags === null ? undefined : JSON.parse(row.flags),
  deleted: row.deleted === 1 || undefined,
  fields: JSON.parse(row.fields),
});

/** As this release reads it. The caller vouches for the type. */
export function toRecord<Type extends RecordType = RecordType>(row: VersionRow) {
  const change = toChange(row);
  change.fields = withDefaults(change);
  return change as ShopRecord<Type>;
}
