import {DAY_MS} from '@core/dates';
import {useCounter, useShop, useStoreQuery, useSyncFact} from '@/session/hooks';
import {attentionCount, recentAlerts, seenAlerts} from '@/store';

/** All that the bell counts: what is still unsettled, and what this person has not yet seen. */
export function useAlerts() {
  const {clock} = useShop();
  const {person, branch, visibleBranchIds, today, may} = useCounter();
  const reader = {branchIds: visibleBranchIds, oversees: may('oversee')};
  const recent = useStoreQuery(recentAlerts, {...reader, today, timeZone: branch.fields.timeZone});
  const seen = useStoreQuery(seenAlerts, person.id).data;
  const attention = useStoreQuery(attentionCount, reader).data ?? 0;
  const longUnsent = useSyncFact(({waiting, waitingSince}) =>
    waitingSince !== null && clock.now() - waitingSince >= DAY_MS ? waiting : 0,
  );
  const unseen = (seen && recent.data?.filter(({id}) => !seen.includes(id)).length) ?? 0;
  return {recent, seen, attention, longUnsent, newCount: unseen + attention + Math.min(longUnsent, 1)};
}
