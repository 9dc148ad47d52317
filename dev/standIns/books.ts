import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {foundingChanges, judgePush, readActions, Shelf, type Version} from '@core/sync';

/** One business's records, as a list in memory. Pushes are judged and numbered by the server's own rules. */
export function openBooks(now: () => number, timeZone?: string) {
  const ids = {businessId: randomUUID(), branchId: randomUUID(), staffId: randomUUID()};
  const shelf = new Shelf();
  const log: Version[] = foundingChanges({...ids, actionId: randomUUID(), timeZone, now: now()}).map(change =>
    shelf.put(change),
  );
  const news = new EventEmitter().setMaxListeners(0);
  const stamp = () => ({epoch: ids.businessId, serverTime: new Date(now()).toISOString()});
  let devices = 0;

  return {
    ids,
    nextSuffix: () => `D${++devices}`,

    push(deviceId: string, changes: unknown[]) {
      const device = {id: deviceId, branchId: null};
      const {results, records, written} = judgePush(readActions(changes), {
        businessId: ids.businessId,
        device,
        now: now(),
        shelf,
      });
      log.push(...written);
      news.emit('pushed');
      return {results, records, ...stamp()};
    },

    async pull(since: number, waitSeconds: number) {
      if (since >= log.length && waitSeconds > 0) {
        await Promise.allSettled([once(news, 'pushed', {signal: AbortSignal.timeout(waitSeconds * 1000)})]);
      }
      const fresh = (current: boolean) =>
        log
          .slice(since)
          .flatMap(version =>
            version.current === current && shelf.versionsOf(version.change.id).includes(version)
              ? [version.change]
              : [],
          );
      return {changes: fresh(true), history: fresh(false), since: `${log.length}`, more: false, ...stamp()};
    },
  };
}
export type Books = ReturnType<typeof openBooks>;
