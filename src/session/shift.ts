import {worksIn} from '@core/permissions';
import type {ShopDirectory} from '@/store';
import type {Shop} from '@/sync';

/** Who is working, and where. Every action takes one. */
export interface Shift {
  shop: Shop;
  staffId: string;
  branchId: string;
  /** Someone who has just lent their rights to this one action, with their PIN. */
  approvedBy?: string;
}

/** Those who can unlock a device in this branch: its active staff, and every owner. */
export const peopleAt = ({people}: ShopDirectory, branchId: string) =>
  people.filter(({fields}) => worksIn(fields, branchId) && fields.pinHash !== '');

/** A counter device holds only the branch that it was paired to. */
export const holdsBranch = ({identity}: Shop, branchId: string) =>
  identity.kind === 'owner' || identity.branchId === branchId;
