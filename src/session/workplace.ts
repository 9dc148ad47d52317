import {readFact, storeQuery, writeFact, type Db} from '@/store';
import type {Shop} from '@/sync';
import {Refusal} from './refusal';
import {holdsBranch} from './shift';

/** The branch that the owner has set this phone to, if they have. */
export const chosenBranchId = storeQuery('chosenBranchId', ['branch'], (db: Db) => readFact<string>(db, 'branch'));

export async function chooseBranch(shop: Shop, branchId: string) {
  if (!holdsBranch(shop, branchId)) {
    throw new Refusal('session.needsOwnerDevice');
  }
  await shop.store.transact(async tx => {
    await writeFact(tx, 'branch', branchId);
    tx.announce('branch');
  });
}
