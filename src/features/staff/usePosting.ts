import {useTranslation} from 'react-i18next';
import type {Fields} from '@core/records';
import {nameIn} from '@/lib/nameIn';
import {present} from '@/lib/present';
import {useCounter} from '@/session/hooks';

/** Words a person's role, and where they work. */
export function usePosting() {
  const {t} = useTranslation();
  const {branches} = useCounter();
  return ({role, branchId}: Fields<'staff'>) => {
    const place = role === 'owner' ? t('staff.allBranches') : nameIn(branches, branchId);
    return present([t(`auth.role.${role}`), place]);
  };
}
