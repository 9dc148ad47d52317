// A version of a record, as a row and back.
import {sql} from 'kysely';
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

/** `toRow`, for a change that SQLite holds as JSON in `value`. */
export const rowFromJson = sql`value ->> '$.id', value ->> '$.type',
  coalesce(iif(value ->> '$.type' = 'loan', value ->> '$.id'), value ->> '$.fields.loanId'),
  value ->> '$.actionId', value ->> '$.updatedAt', value ->> '$.staffId', value ->> '$.approvedBy',
  value ->> '$.deviceId', nullif(value ->> '$.flags', '[]'), value ->> '$.deleted' is true, value ->> '$.fields'`;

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
function asRecord<Type extends RecordType>(change: Change) {
  change.fields = withDefaults(change);
  return change as ShopRecord<Type>;
}

export const toRecord = <Type extends RecordType = RecordType>(row: VersionRow) => asRecord<Type>(toChange(row));

/** Gathers rows as a JSON list of changes. `fields` is JSON already, so it is copied and not parsed. */
export const versionsAsJson = sql`'[' || coalesce(group_concat(concat(
  '{"id":', json_quote(id), ',"type":', json_quote(type), ',"actionId":', json_quote(actionId),
  ',"updatedAt":', json_quote(updatedAt), ',"staffId":', json_quote(staffId),
  iif(approvedBy is null, '', ',"approvedBy":' || json_quote(approvedBy)),
  iif(deviceId is null, '', ',"deviceId":' || json_quote(deviceId)),
  ',"flags":' || flags, iif(deleted, ',"deleted":true', ''), ',"fields":', fields, '}')), '') || ']'`;

export const toRecords = (json: string) => (JSON.parse(json) as Change[]).map(change => asRecord(change));
