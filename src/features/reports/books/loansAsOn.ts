// Loans as they stood at the end of a book's last day.
import {figuresOn, replayLoan} from '@core/loans';
import {anyOf, EARLIEST_DAY, loanFiles, selectLoans, toSummary, type Db} from '@/store';
import {loansStartedIn} from '../queries';
import type {Reading} from './reading';

export async function idsByStart(loans: ReturnType<typeof loansStartedIn>) {
  return (await loans.select('id').orderBy('startDate').orderBy('madeAt').execute()).map(({id}) => id);
}

/** In the order of the ids. */
export async function summariesOf(db: Db, ids: readonly string[]) {
  const rows = await selectLoans(db).where('loans.id', 'in', anyOf(ids)).execute();
  const byId = new Map(rows.map(row => [row.id, toSummary(row)]));
  return ids.flatMap(id => byId.get(id) ?? []);
}

/** Every loan that was open then, and a few that `openLoans` will find were not. */
export function perhapsOpenIds({db, branchIds, to}: Reading) {
  // A void can reopen a loan, and a void of that void close it again as of the first date.
  const withVoids = db.selectFrom('records').select('loanId').where('type', '=', 'void');
  return idsByStart(
    loansStartedIn(db, {branchIds, from: EARLIEST_DAY, to}).where(({eb, or}) =>
      or([eb('closedOn', 'is', null), eb('closedOn', '>', to), eb('id', 'in', withVoids)]),
    ),
  );
}

/** Only a loan to which something has happened since is replayed. */
export async function openLoans({db, to, settings}: Reading, ids: string[]) {
  const loans = await summariesOf(db, ids);
  const changedIds = loans.filter(({state}) => state.lastEventOn > to).map(({id}) => id);
  const earlier = new Map((await loanFiles(db, changedIds)).map(file => [file.loan.id, replayLoan(file, to).state]));
  return loans.flatMap(({id, number, customerName, customerPhone, state: latest}) => {
    const state = earlier.get(id) ?? latest;
    return state.closedOn === null
      ? [{id, number, customerName, customerPhone, state, ...figuresOn(state, to, settings.graceDays)}]
      : [];
  });
}
export type OpenLoan = Awaited<ReturnType<typeof openLoans>>[number];
