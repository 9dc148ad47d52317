import {storeQuery, type Db} from '@/store';

/** Once a loan has a number, the code is on a customer's ticket. */
export const isCodeUsed = storeQuery('isCodeUsed', ['loans'], async (db: Db, branchId: string) => {
  const loan = await db.selectFrom('loans').select('id').where('branchId', '=', branchId).limit(1).executeTakeFirst();
  return loan !== undefined;
});
