import {useSyncExternalStore} from 'react';
import type {Day} from '@core/dates';
import type {Demand} from '@core/permissions';
import type {Extra, Permission, ShopRecord} from '@core/records';
import {requiredContext} from '@/lib/requiredContext';
import type {ShopDirectory} from '@/store';
import type {Account, Shop, SyncStatus} from '@/sync';
import type {Shift} from '../shift';

/** What every screen behind the PIN lock knows. */
export interface Counter extends ShopDirectory {
  shift: Shift;
  person: ShopRecord<'staff'>;
  branch: ShopRecord<'branch'>;
  /** The branches whose loans and cash this person may see on this device. `branches` names them all. */
  visibleBranchIds: string[];
  /** The branch's day. It turns at midnight with the app open. */
  today: Day;
  may(permission: Permission): boolean;
  isOn(extra: Extra): boolean;
  /** A person's name, or a stand-in for one whom this device does not hold. */
  nameOf(staffId: string): string;
  lock(): void;
  switchBranch(branchId: string): Promise<void>;
}

/** Gives the id of the person who approved, or null if nobody did. */
export type AskApproval = (lacking: Demand) => Promise<string | null>;

export const [AccountProvider, useAccount] = requiredContext<Account>('the account');
export const [ShopProvider, useShop] = requiredContext<Shop>('the shop');
export const [CounterProvider, useCounter] = requiredContext<Counter>('the counter');
export const [ApprovalProvider, useApproval] = requiredContext<AskApproval>('approvals');

export function useAccess() {
  const account = useAccount();
  return useSyncExternalStore(account.subscribe, account.current);
}

export function useSyncStatus() {
  const {sync} = useShop();
  return useSyncExternalStore(sync.subscribe, sync.status);
}

/** One fact of the status, for a part that must not be drawn again at every save. */
export function useSyncFact<Fact extends string | number | boolean>(read: (status: SyncStatus) => Fact) {
  const {sync} = useShop();
  return useSyncExternalStore(sync.subscribe, () => read(sync.status()));
}
