import type {Context} from '../context';
import {ApiError} from '../errors';
import {loadShelf} from '../sync/versions';
import {CODE_LIFE_MS} from './codes';
import {randomLetters} from './letters';
import type {Visit} from './visit';

const CODE_LENGTH = 10;

const codeHash = ({serverKey}: Context, typed: string) =>
  serverKey.hash(`pairing:${typed.toUpperCase().replace(/[\s-]/g, '')}`);

export async function createPairing(context: Context, visit: Visit, branchId: string) {
  const shelf = await loadShelf(visit, () => ({ids: [branchId], lookups: []}));
  if (!shelf.get('branch', branchId)) {
    throw new ApiError('notFound', 'The server does not know this branch.');
  }
  const code = randomLetters(CODE_LENGTH);
  const expiresAt = new Date(context.now() + CODE_LIFE_MS);
  await visit.trx
    .insertInto('pairings')
    .values({
      code_hash: codeHash(context, code),
      business_id: visit.businessId,
      branch_id: branchId,
      made_by: visit.device.id,
      expires_at: expiresAt,
    })
    .execute();
  return {code, expiresAt: expiresAt.toISOString()};
}

export function spendPairing(context: Context, code: string) {
  return context.db
    .deleteFrom('pairings')
    .where('code_hash', '=', codeHash(context, code))
    .where('expires_at', '>', new Date(context.now()))
    .returning(['business_id as businessId', 'branch_id as branchId'])
    .executeTakeFirstOrThrow(() => new ApiError('wrongCode'));
}
