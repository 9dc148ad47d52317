import type {KnownChange} from './actions';
import type {Shelf, Version} from './shelf';

export const versionKey = ({id, actionId}: Pick<KnownChange, 'id' | 'actionId'>) => `${id}:${actionId}`;

/** The server's own next version of a record. It is only just newer, so that any real later edit still wins. */
export function amended<One extends KnownChange>(record: One, fields: Partial<One['fields']>): One {
  const at = Date.parse(record.updatedAt) + 1;
  return {
    ...record,
    fields: {...record.fields, ...fields},
    updatedAt: new Date(at).toISOString(),
    actionId: record.actionId.slice(0, 24) + Math.abs(at).toString(16).padStart(12, '0'),
    deleted: undefined,
    flags: undefined,
  };
}

/** Collects what a push writes, and what its reply must tell the device. */
export function createWriter(shelf: Shelf) {
  const written = new Map<string, Version>();
  const reported = new Map<string, KnownChange>();
  return {
    shelf,
    written,
    reported,
    write<One extends KnownChange>(change: One, current = true) {
      written.set(versionKey(change), shelf.put(change, current));
      return change;
    },
    report(change: KnownChange) {
      reported.set(versionKey(change), change);
    },
  };
}
export type Writer = ReturnType<typeof createWriter>;
