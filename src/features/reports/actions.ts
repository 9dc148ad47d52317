import {perform, type Shift} from '@/session';

/** Puts on record that this person saw the ID numbers of a whole book. */
export function revealBookIds(shift: Shift, actionId: string, {book}: {book: string}) {
  return perform(shift, actionId, work => {
    work.put('incident', {kind: 'idRevealed', detail: book, branchId: work.branch.id, date: work.today});
  });
}
