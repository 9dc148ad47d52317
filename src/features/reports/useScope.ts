import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCounter} from '@/session/hooks';
import {presetPeriod, type Period, type Preset, type Scope} from './periods';

export const ALL_BRANCHES = 'all';

/** The days and the branches that a report is asked for. A preset follows the day as it turns. */
export function useScope(initial: Preset, everyBranch = false) {
  const {t} = useTranslation();
  const {today, settings, branch, branches, visibleBranchIds} = useCounter();
  const [when, setWhen] = useState<Preset | Period>(initial);
  const [place, setPlace] = useState(everyBranch && visibleBranchIds.length > 1 ? ALL_BRANCHES : branch.id);
  const {from, to} = typeof when === 'string' ? presetPeriod(when, today, settings.financialYearStartMonth) : when;
  const scope = useMemo(
    (): Scope => ({from, to, branchIds: visibleBranchIds.filter(id => place === ALL_BRANCHES || id === place)}),
    [from, to, place, visibleBranchIds],
  );
  const chosen = branches.find(({id}) => id === place);
  const where = branches.length > 1 ? (chosen?.fields.name ?? t('reports.allBranches')) : '';
  return {scope, when, setWhen, place, setPlace, where, branchId: chosen?.id ?? null};
}

export type ScopeChoice = ReturnType<typeof useScope>;
