import {perform, type Shift} from '@/session';
import {loansByNumber, writeFact, type Db, type LoanSummary} from '@/store';
import {
  auditProgress,
  belongsIn,
  findingName,
  isFindingIn,
  isPacketFound,
  untickedLoans,
  type Finding,
} from './queries';

/** Null takes a tick away. */
export function markPacket({shop, branchId}: Shift, loanId: string, finding: Finding | null) {
  const name = findingName(branchId, loanId);
  return shop.store.transact(async tx => {
    await (finding ? writeFact(tx, name, finding) : tx.deleteFrom('facts').where('name', '=', name).execute());
    tx.announce('facts');
  });
}

export type Scan =
  | {outcome: 'unknown'; code: string}
  | {outcome: 'several'; code: string}
  | {outcome: Finding | 'again'; loan: LoanSummary};

export async function scanPacket(shift: Shift, code: string, visibleBranchIds: string[]): Promise<Scan> {
  const {db} = shift.shop.store;
  const matches = await loansByNumber(db, code, visibleBranchIds);
  // No packet bears a receipt's number. Packet numbers are used again, so the loan that should be here is meant.
  const loans = matches.filter(({kind}) => kind !== 'receipt').map(match => match.loan);
  const here = loans.filter(loan => belongsIn(shift.branchId, loan));
  const [loan, ...others] = here.length > 0 ? here : loans;
  if (!loan || others.length > 0) {
    return {outcome: loan ? 'several' : 'unknown', code};
  }
  const finding = here.length > 0 ? 'found' : 'stray';
  if (finding === 'found' && (await isPacketFound(db, shift.branchId, loan.id))) {
    return {outcome: 'again', loan};
  }
  await markPacket(shift, loan.id, finding);
  return {outcome: finding, loan};
}

const forgetFindings = (db: Db, branchId: string) => db.deleteFrom('facts').where(isFindingIn(branchId)).execute();

export function restartAudit({shop, branchId}: Shift) {
  return shop.store.transact(async tx => {
    await forgetFindings(tx, branchId);
    tx.announce('facts');
  });
}

/** Saves what is missing and what should not be there. Gives the audit's id. */
export function finishAudit(shift: Shift, actionId: string) {
  const {branchId} = shift;
  return perform(shift, actionId, async work => {
    const {expected, strays} = await auditProgress(work.db, branchId);
    const missing = await untickedLoans(work.db, branchId).select('id').orderBy('number').execute();
    const idsOf = (loans: {id: string}[]) => loans.map(({id}) => id);
    work.put(
      'safeAudit',
      {branchId, date: work.today, expected, missing: idsOf(missing), unexpected: idsOf(strays)},
      actionId,
    );
    await forgetFindings(work.db, branchId);
  });
}
