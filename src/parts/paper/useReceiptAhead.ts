import type {Shift} from '@/session';
import {useCounter, useReadAhead} from '@/session/hooks';
import {copiesOf, dealingOf} from './queries';
import {paperSetup} from './usePaperSetup';

/** The same action, which ends only once its receipt is read, so that no empty screen comes between the two. */
export function useReceiptAhead<Input>(action: (shift: Shift, actionId: string, input: Input) => Promise<string>) {
  const {visibleBranchIds} = useCounter();
  const readSetup = useReadAhead(paperSetup);
  const readCopies = useReadAhead(copiesOf);
  const readDealing = useReadAhead(dealingOf);
  return async (...order: Parameters<typeof action>) => {
    const actionId = await action(...order);
    await Promise.all([readDealing(actionId, visibleBranchIds), readCopies(actionId), readSetup()]);
    return actionId;
  };
}
