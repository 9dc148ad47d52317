// Every action ends here: rights are checked, and records, summaries and outbox are written in one transaction.
import {demandOf, idsNamedBy, unmet, worksIn} from '@core/permissions';
import {MAX_CHANGES_PER_PUSH} from '@core/protocol';
import {ruleOf, type ShopRecord} from '@core/records';
import {raiseCounters, recordsById, shopDirectory, storedActions, writeRecords} from '@/store';
import type {Shop} from '@/sync';
import {NeedsApproval, Refusal} from './refusal';
import type {Shift} from './shift';
import {Work, type Desk} from './work';

export interface Job {
  /** An action that is already stored is not done again. */
  actionId: string;
  run(work: Work): unknown;
}

// Bulk work runs a little ahead of the clock. A longer lead means that the clock was corrected.
const LONGEST_LEAD_MS = 60_000;
const lastTicks = new WeakMap<Shop, number>();

function tick(shop: Shop) {
  const now = Math.floor(shop.clock.now());
  const last = lastTicks.get(shop) ?? 0;
  const next = last >= now && last - now < LONGEST_LEAD_MS ? last + 1 : now;
  lastTicks.set(shop, next);
  return next;
}

function checkRights(shift: Shift, work: Work, stored: Map<string, ShopRecord>) {
  if (shift.shop.identity.kind !== 'owner' && work.changes.some(change => ruleOf(change.type).ownerDevice)) {
    throw new Refusal('session.needsOwnerDevice');
  }
  if (work.changes.some(change => stored.has(change.id) && !ruleOf(change.type).editable)) {
    throw new Error('An append-only record was written twice');
  }
  const demand = demandOf(work.changes, {today: work.today, settings: work.settings, stored: id => stored.get(id)});
  demand.permissions = [...new Set([...demand.permissions, ...work.required])];
  demand.lends = Math.max(demand.lends, work.requiredLending);
  const approvers = work.directory.people.filter(
    ({id, fields}) => id === shift.approvedBy && worksIn(fields, work.branch.id),
  );
  const people = [work.person, ...approvers].map(person => person.fields);
  const lacking = unmet(demand, people);
  if (lacking) {
    throw new NeedsApproval(lacking);
  }
}

/** Several actions in one transaction, for bulk work. None of them reads what another puts. */
export async function performAll(shift: Shift, jobs: readonly Job[]) {
  await shift.shop.store.transact(async tx => {
    const directory = await shopDirectory(tx);
    const person = directory.people.find(({id, fields}) => id === shift.staffId && fields.active);
    if (!person) {
      throw new Refusal('session.deactivated');
    }
    const desk: Desk = {db: tx, shift, directory, person, counters: new Map(), tick: () => tick(shift.shop)};
    const actionIds = jobs.map(job => job.actionId);
    const done = await storedActions(tx, actionIds);

    const works: Work[] = [];
    for (const job of jobs.filter(({actionId}) => !done.has(actionId))) {
      const work = new Work(desk, job.actionId);
      await job.run(work);
      // The server takes an action whole, so a larger one would be saved here and never sent.
      if (work.changes.length > MAX_CHANGES_PER_PUSH) {
        throw new Refusal('session.tooMuchAtOnce');
      }
      works.push(work);
    }

    const changes = works.flatMap(work => work.changes);
    const stored = new Map((await recordsById(tx, idsNamedBy(changes))).map(record => [record.id, record]));
    works.forEach(work => checkRights(shift, work, stored));
    await writeRecords(tx, changes, 'local');
    await raiseCounters(tx, [...desk.counters.values()]);
  });
}

/** Does one action, and gives back its id, which also opens its receipt. */
export async function perform(shift: Shift, actionId: string, run: Job['run']) {
  await performAll(shift, [{actionId, run}]);
  return actionId;
}
