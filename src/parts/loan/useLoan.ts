import {useMemo} from 'react';
import {laterOf, type Day} from '@core/dates';
import {figuresOn, replayLoan, type LoanFigures, type LoanReplay} from '@core/loans';
import {useCounter, useReadAhead, useStoreQuery} from '@/session/hooks';
import {loanDetail, type LoanDetail} from '@/store';

export interface LoanView extends LoanDetail, LoanReplay {
  /** The day that a new event would carry. */
  day: Day;
  figures: LoanFigures;
}

/** One loan, replayed, with today's figures. */
export function useLoan(loanId: string) {
  const {visibleBranchIds, today, settings} = useCounter();
  const {data: detail, isError, refetch} = useStoreQuery(loanDetail, loanId, visibleBranchIds);
  const data = useMemo((): LoanView | null | undefined => {
    if (!detail) {
      return detail;
    }
    const replay = replayLoan(detail.file);
    const day = laterOf(today, replay.state.lastEventOn);
    return {...detail, ...replay, day, figures: figuresOn(replay.state, today, settings.graceDays)};
  }, [detail, today, settings.graceDays]);
  return {data, isError, refetch};
}

/** For `onPressIn`: the loan is read while the finger is still down. */
export function useLoanAhead() {
  const {visibleBranchIds} = useCounter();
  const read = useReadAhead(loanDetail);
  return (loanId: string) => read(loanId, visibleBranchIds);
}

export const loanCaption = ({summary}: LoanView) => `${summary.number} · ${summary.customerName}`;
