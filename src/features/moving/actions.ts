import {inGroupsOf} from '@/lib/inGroups';
import {perform, performAll, Refusal, type Job, type Shift} from '@/session';
import {findRecord, undoneImports} from '@/store';
import type {Shop} from '@/sync';
import {idOfPart} from './importing/ids';
import {termsOf, type ImportPlan} from './importing/plan';
import {customersOnlyImported, cutOffImport, importBatches, loanWithActivity} from './queries';

/** Each slice is one transaction, between which the counter and the screen get their turn. */
const ACTIONS_PER_SLICE = 500;
const REMOVALS_PER_ACTION = 200;
const PART = {action: 1, packet: 2, firstItem: 3};

function slicesOf({branches, customers, loans}: ImportPlan, importBatchId: string): Job[][] {
  const job = (id: string, run: Job['run']): Job => ({actionId: idOfPart(id, PART.action), run});
  const lending = new Set(loans.map(({branchId}) => branchId));
  const openings = branches.flatMap(({name, opening}) =>
    opening && lending.has(opening.id)
      ? job(opening.id, work => {
          const {timeZone} = work.branch.fields;
          work.put(
            'branch',
            {name, code: opening.code, timeZone, createdAt: work.now(), firstLedgerDay: work.today},
            opening.id,
          );
        })
      : [],
  );
  const registrations = customers.map(({id, details, ...origin}) =>
    job(id, work =>
      work.put(
        'customer',
        {...details, ...origin, createdAt: work.now(), createdBy: work.person.id, importBatchId},
        id,
      ),
    ),
  );
  const pledges = loans.map(({id: loanId, branchId, customerId, loan}) =>
    job(loanId, async work => {
      const {oldNo, splitMode, packetNo, keptAt: place} = loan;
      work.moveTo(branchId);
      const provisionalNo = await work.number('loanNo');
      work.put(
        'loan',
        {...termsOf(loan), branchId, customerId, provisionalNo, oldNo, splitMode, importBatchId, isOldEntry: true},
        loanId,
      );
      loan.items.forEach((item, position) =>
        work.put('item', {...item, loanId, position}, idOfPart(loanId, PART.firstItem + position)),
      );
      if (packetNo || place) {
        work.put('packet', {loanId, packetNo, place}, idOfPart(loanId, PART.packet));
      }
    }),
  );
  return [openings, ...inGroupsOf(ACTIONS_PER_SLICE, [...registrations, ...pledges])];
}

export interface ImportInput {
  plan: ImportPlan;
  file: {name: string; digest: string};
  /** From 0 to 1. */
  onProgress?(done: number): void;
  /** Asked between slices. */
  shouldStop?(): boolean;
}

async function writeBatch(shift: Shift, batchId: string, {plan, file, onProgress, shouldStop}: ImportInput) {
  const {shop} = shift;
  await perform(shift, batchId, work => {
    const counts = {loans: plan.loans.length, customers: plan.customers.length};
    const source = {fileName: [...file.name].slice(0, 100).join(''), fileDigest: file.digest};
    work.put(
      'importBatch',
      {...source, ...counts, branchId: work.branch.id, date: work.today, state: 'running'},
      batchId,
    );
  });
  const slices = slicesOf(plan, batchId);
  for (const [place, jobs] of slices.entries()) {
    if (shouldStop?.() || (await undoneImports(shop.store.db, new Set([batchId]))).size > 0) {
      return false;
    }
    await performAll(shift, jobs);
    onProgress?.((place + 1) / slices.length);
  }
  await perform(shift, shop.services.crypto.uuid(), async work => {
    const batch = await findRecord(work.db, 'importBatch', batchId);
    if (batch?.fields.state === 'running') {
      work.edit(batch, {state: 'finished'});
    }
  });
  return true;
}

const running = new WeakMap<Shop, string>();

/** An import goes on behind the lock and behind other screens. */
export const isRunningHere = (shop: Shop, batchId: string) => running.get(shop) === batchId;

/** Gives false if it was stopped. A file whose import was cut off carries on under the same batch. */
export async function importRegister(shift: Shift, actionId: string, input: ImportInput) {
  const {shop} = shift;
  const batchId = (await cutOffImport(shop.store.db, input.file.digest)) ?? actionId;
  if (running.has(shop)) {
    throw new Refusal('moving.import.alreadyRunning');
  }
  running.set(shop, batchId);
  try {
    return await shop.sync.holdingPushes(() => writeBatch(shift, batchId, input));
  } finally {
    running.delete(shop);
  }
}

/** Takes an import's loans out of the books, with the customers who came only for them. All or nothing. */
export async function undoImport(shift: Shift, actionId: string, {batchId}: {batchId: string}) {
  const {store, services} = shift.shop;
  // A customer of an earlier undone import may have stayed only for this one's loans.
  const undone = (await importBatches(store.db)).flatMap(({batch, state}) => (state === 'undone' ? batch.id : []));
  const leaving = await customersOnlyImported(store.db, [batchId, ...undone], batchId);
  const removals = inGroupsOf(REMOVALS_PER_ACTION, leaving).map((customers): Job => ({
    actionId: services.crypto.uuid(),
    run: work => customers.forEach(customer => work.remove(customer)),
  }));
  const undoing: Job['run'] = async work => {
    const batch = await findRecord(work.db, 'importBatch', batchId);
    const {number} = await loanWithActivity(work.db, batchId);
    if (number) {
      throw new Refusal('moving.undo.hasActivity', {values: {number}});
    }
    if (batch) {
      work.edit(batch, {state: 'undone'});
    }
  };
  await performAll(shift, [{actionId, run: undoing}, ...removals]);
}
