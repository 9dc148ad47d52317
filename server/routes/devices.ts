import {z} from 'zod';
import {deviceList, pairingReply, pairingRequest, type DeviceList} from '@core/protocol';
import {field} from '@core/records';
import {createPairing} from '../auth/pairings';
import {endSession} from '../auth/sessions';
import {asDevice, type Visit} from '../auth/visit';
import type {Routes} from '../context';
import {callerOf} from '../gate';
import {done, failures} from './schemas';

/** One that merely signed out is left out: signing in again makes it a new device. */
async function listDevices({trx, businessId, key}: Visit): Promise<DeviceList> {
  const rows = await trx
    .selectFrom('devices')
    .selectAll()
    .where('business_id', '=', businessId)
    .where(is => is('generation', 'is not', null).or('revoked_at', 'is not', null))
    .orderBy('created_at')
    .execute();
  return {
    devices: rows.map(row => ({
      id: row.id,
      name: key.open(row.sealed_name, row.id).toString(),
      suffix: row.suffix,
      kind: row.branch_id === null ? 'owner' : 'counter',
      branchId: row.branch_id,
      createdAt: row.created_at.toISOString(),
      lastSyncedAt: row.last_synced_at?.toISOString() ?? null,
      revokedAt: row.revoked_at?.toISOString() ?? null,
    })),
  };
}

export const deviceRoutes: Routes = async (app, {context}) => {
  const terms = {ownerDevice: true, exclusive: true};

  app.get('/devices', {
    schema: {summary: 'List the devices', response: {200: deviceList, ...failures}},
    handler: request => asDevice(context, callerOf(request), {ownerDevice: true}, listDevices),
  });

  app.post('/devices/pairings', {
    schema: {
      summary: 'Make a code that pairs a counter device with a branch',
      body: pairingRequest,
      response: {200: pairingReply, ...failures},
    },
    handler: request =>
      asDevice(context, callerOf(request), terms, visit => createPairing(context, visit, request.body.branchId)),
  });

  app.delete('/devices/:id', {
    schema: {summary: 'Revoke a device', params: z.object({id: field.id}), response: done},
    async handler(request, reply) {
      const caller = callerOf(request);
      await asDevice(context, caller, terms, visit => endSession(visit, request.params.id, new Date(context.now())));
      context.news.announce(caller.businessId);
      return reply.status(204).send();
    },
  });
};
