import {perform, type Shift} from '@/session';

const mustManageDevices = (shift: Shift, actionId: string) =>
  perform(shift, actionId, work => work.require('manageDevices'));

export async function startPairing(shift: Shift, actionId: string, branchId: string) {
  const {sync, server} = shift.shop;
  await mustManageDevices(shift, actionId);
  // The branch, or the PIN of whoever will use the phone, may have been saved only a moment ago.
  await sync.syncNow();
  const earlierIds = (await server.devices()).map(({id}) => id);
  return {...(await server.createPairing(branchId)), branchId, earlierIds};
}
export type OpenPairing = Awaited<ReturnType<typeof startPairing>>;

export async function revokeDevice(shift: Shift, actionId: string, deviceId: string) {
  await mustManageDevices(shift, actionId);
  await shift.shop.server.revoke(deviceId);
}
