import {useMemo, type ReactNode} from 'react';
import {may, worksIn} from '@core/permissions';
import {t} from '@/i18n';
import {nameIn} from '@/lib/nameIn';
import type {ShopDirectory} from '@/store';
import {CounterProvider, useShop, type Counter} from '../hooks/contexts';
import {holdsBranch} from '../shift';
import {chooseBranch} from '../workplace';
import {useToday} from './useToday';

type Props = Pick<Counter, 'person' | 'branch' | 'lock'> & {directory: ShopDirectory; children: ReactNode};

/** Tells the screens who is working, where, and on which day. */
export function OpenCounter({directory, person, branch, lock, children}: Props) {
  const shop = useShop();
  const today = useToday(branch.fields.timeZone);
  const counter = useMemo(
    (): Counter => ({
      ...directory,
      shift: {shop, staffId: person.id, branchId: branch.id},
      person,
      branch,
      visibleBranchIds: directory.branches
        .map(({id}) => id)
        .filter(id => holdsBranch(shop, id) && worksIn(person.fields, id)),
      today,
      may: permission => may(person.fields, permission),
      isOn: extra => directory.settings.extras.includes(extra),
      nameOf: staffId => nameIn(directory.people, staffId) ?? t('session.someoneElse'),
      lock,
      switchBranch: branchId => chooseBranch(shop, branchId),
    }),
    [branch, directory, lock, person, shop, today],
  );
  return <CounterProvider value={counter}>{children}</CounterProvider>;
}
