// What the counter checks before it writes an event. Replay checks none of this.
import {addDays, laterOf, type Day} from '../dates';
import type {Fields} from '../records';
import {statusOn} from './figures';
import type {LoanState} from './types';

/** Pledged, awaiting collection, or forfeited and not yet sold. */
export const goodsAreInShop = ({standing}: Pick<LoanState, 'standing'>) =>
  standing === 'open' || standing === 'paid' || standing === 'forfeited';

type ForfeitBar =
  {reason: 'loanClosed' | 'onHold' | 'notOverdue' | 'noticeNeeded'} | {reason: 'noticeRunning'; allowedFrom: Day};

type ForfeitSettings = Pick<Fields<'business'>, 'graceDays' | 'noticeDays' | 'extras'>;

/** Why a loan cannot be forfeited today, or null if it can. */
export function forfeitBar(state: LoanState, today: Day, settings: ForfeitSettings): ForfeitBar | null {
  if (state.closedOn !== null) {
    return {reason: 'loanClosed'};
  }
  if (state.onHold) {
    return {reason: 'onHold'};
  }
  if (statusOn(state, today, settings.graceDays) !== 'overdue') {
    return {reason: 'notOverdue'};
  }
  // With auctions switched off, a shop has no way to record a notice.
  const noticeDays = settings.extras.includes('auctions') ? settings.noticeDays : 0;
  if (state.lastNoticeOn === null) {
    return noticeDays > 0 ? {reason: 'noticeNeeded'} : null;
  }
  const afterPeriod = addDays(state.lastNoticeOn, noticeDays);
  const allowedFrom = state.noticeLastDay ? laterOf(afterPeriod, addDays(state.noticeLastDay, 1)) : afterPeriod;
  return today < allowedFrom ? {reason: 'noticeRunning', allowedFrom} : null;
}
