import type {Day} from '../dates';
import type {DueSpell, LoanState} from './types';

const STILL_RUNNING = '9999-12-31';

/** Ends the running spell or starts one, if the loan's due date or standing changed on this day. */
export function followDueDate(spells: DueSpell[], {standing, dueDate}: LoanState, day: Day) {
  const last = spells.at(-1);
  if (last?.until === STILL_RUNNING) {
    if (standing === 'open' && last.dueDate === dueDate) {
      return;
    }
    last.until = day;
  }
  if (standing === 'open') {
    spells.push({since: day, until: STILL_RUNNING, dueDate});
  }
}
