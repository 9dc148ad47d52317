import {noteIncident, perform, type Shift} from '@/session';

const mustManageDevices = (shift: Shift, actionId: string) =>
  perform(shift, actionId, work => work.require('manageDevices'));

export async function startPairing(shift: Shift, actionId: string, branchId: string) {
  const {sync, server} = shift.shop;
  await mustManageDevices(shift, actionId);
  // The branch, or the PIN of whoever will use the phone, may have been saved only a moment ago.
  await sync.syncNow();
  const earlierIds = (await server.devices()).map(({id}) => id);
  const pairing = await server.createPairing(branchId);
  await noteIncident({...shift, branchId}, {kind: 'pairingCode'});
  return {...pairing, branchId, earlierIds};
}
export type OpenPairing = Awaited<ReturnType<typeof startPairing>>;

export async function revokeDevice(shift: Shift, actionId: string, device: {id: string; name: string}) {
  await mustManageDevices(shift, actionId);
  await shift.shop.server.revoke(device.id);
  await noteIncident(shift, {kind: 'revoked', subjectId: device.id, detail: device.name});
}
