// One phone: the app's own account, store and sync, on storage and a clock that can fail.
import {databaseNameOf, ServerError} from '@/sync';
import {nodeServices, openDevice} from '../../dev/node';

export class StorageFault extends Error {}

const WRITES = /^\s*(insert|replace|update|delete|commit)/;

export async function simulatedPhone(world, name: string, branchId: string | null) {
  const {dice, network, sabotage} = world;
  let fault: {kind: 'power' | 'disk'; writesLeft: number; struck?: boolean} | null = null;

  const fallible = database => ({
    close: database.close,
    execute(sql, params) {
      if (fault && WRITES.test(sql) && fault.writesLeft-- <= 0) {
        fault.struck = true;
        return Promise.reject(new StorageFault());
      }
      return fault?.struck && fault.kind === 'power'
        ? Promise.reject(new StorageFault())
        : database.execute(sql, params);
    },
  });

  const phone = {
    name,
    /** Null on an owner's phone. */
    branchId,
    clockError: 0,
    boots: 1,
    switchedOnAt: world.time,
    offlineUntil: 0,
    syncing: false,
    device: null,
    get shop() {
      return phone.device.shop;
    },
    get db() {
      return phone.shop.store.db;
    },

    /** Starts a round of sync, which goes on as the network moves. */
    beginSync() {
      if (phone.syncing || phone.offlineUntil > world.time) {
        return;
      }
      phone.syncing = true;
      const unexpected = error => !(error instanceof ServerError || error instanceof StorageFault);
      phone.device
        .sync()
        .catch(error => unexpected(error) && world.breaches.push(`Sync failed on ${name}: ${error.stack}`))
        .finally(() => (phone.syncing = false));
    },

    async restart(whileClosed = () => {}) {
      await network.cutOff(phone);
      await phone.device.close();
      fault = null;
      whileClosed();
      phone.boots++;
      phone.switchedOnAt = world.time;
      await phone.device.restart();
    },

    async scrap() {
      const businessId = phone.device.account.current().shop?.identity.businessId;
      await phone.device.close();
      await services.databases.remove(databaseNameOf(businessId));
    },

    /** At some write during the job, the power goes or the disk is full. */
    async whileFailing(kind, job) {
      fault = {kind, writesLeft: dice.between(0, 14)};
      try {
        return await job();
      } finally {
        if (kind === 'power') {
          await phone.restart();
        }
        fault = null;
      }
    },
  };

  const timeZone = dice.pick(['Asia/Kolkata', 'Pacific/Noumea', 'America/Regina']);
  const services = nodeServices({
    address: world.servers.url,
    adapter: network.adapterFor(phone),
    deviceName: name,
    clock: {
      now: () => world.time + phone.clockError,
      elapsed: () => world.time,
      uptime: {milliseconds: () => world.time - phone.switchedOnAt, origin: () => String(phone.boots)},
      timeZone: () => timeZone,
    },
  });
  const {open} = services.databases;
  services.databases.open = databaseName => open(databaseName).then(fallible).then(sabotage.database);
  Object.assign(services.crypto, {uuid: dice.uuid, randomHex: dice.hex});
  phone.device = await openDevice(services);
  return phone;
}
