import type {KnownChange} from './actions';
import type {Shelf, Version} from './shelf';

const keyOf = ({id, actionId}: KnownChange) => `${id}:${actionId}`;

/** Collects what a push writes, and what its reply must tell the device. */
export function createWriter(shelf: Shelf) {
  const written = new Map<string, Version>();
  const reported = new Map<string, KnownChange>();
  return {
    shelf,
    written,
    reported,
    write<One extends KnownChange>(change: One, current = true) {
      written.set(keyOf(change), shelf.put(change, current));
      return change;
    },
    report(change: KnownChange) {
      reported.set(keyOf(change), change);
    },
  };
}
export type Writer = ReturnType<typeof createWriter>;
