import {dayAt} from '@core/dates';
import {recordRules} from '@core/records';
import type {Cryptography} from '@/services';
import {findRecord, readFact, recordsOfType, writeFact, writeRecords, type Store} from '@/store';
import {CLOCK_TOLERANCE_MS, type ShopClock} from './clock';
import type {Identity} from './types';

const FACT = 'sync.clockReported';

/** Gives a function that tells the owner of a wrong clock, once for each time it goes wrong. */
export async function clockReporter(store: Store, identity: Identity, clock: ShopClock, crypto: Cryptography) {
  let reported = (await readFact<number>(store.db, FACT)) ?? 0;

  return async () => {
    const errorMs = clock.errorMs();
    if (Math.abs(errorMs - reported) <= CLOCK_TOLERANCE_MS) {
      return;
    }
    await store.transact(async tx => {
      await writeFact(tx, FACT, errorMs);
      const branch = await findRecord(tx, 'branch', identity.branchId);
      // Nobody need be at work when this is noticed, so it stands in an owner's name.
      const owner = (await recordsOfType(tx, 'staff')).find(({fields}) => fields.role === 'owner' && fields.active);
      if (errorMs === 0 || !branch || !owner) {
        return;
      }
      const now = clock.now();
      const fields = recordRules.incident.schema.parse({
        kind: 'clockWrong',
        branchId: branch.id,
        date: dayAt(now, branch.fields.timeZone),
        subjectId: identity.deviceId,
        detail: String(Math.round(errorMs)),
      });
      const made = {updatedAt: new Date(now).toISOString(), actionId: crypto.uuid(), staffId: owner.id};
      await writeRecords(tx, [{type: 'incident', id: crypto.uuid(), fields, ...made}], 'local');
    });
    reported = errorMs;
  };
}
