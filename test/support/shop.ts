// A business that is set up, on an owner's device in Node, against the real server.
import {randomUUID} from 'node:crypto';
import {instantAt} from '@core/dates';
import type {FieldsInput} from '@core/records';
import {setUpShop} from '@/features/auth/actions';
import {perform, type Shift} from '@/session';
import {ownerDevice, type NodeDevice, type NodeOptions} from '../../dev/node';
import {startServer, type TestServer} from './server';

export const OWNER_PIN = '2468';

/** Call once at the top of a test file. Each `openShop()` founds a business of its own. */
export function testShops() {
  let server: TestServer;
  const devices: NodeDevice[] = [];
  beforeAll(async () => {
    server = await startServer();
  });
  afterEach(() => Promise.all(devices.splice(0).map(device => device.close())));
  afterAll(() => server.stop());

  return async function openShop({day = '2027-01-01', openingCash = 0, settings = {}} = {}) {
    server.clock.set(instantAt(day, 10, 'UTC'));
    const email = `${randomUUID()}@example.com`;
    const addDevice = async (options?: NodeOptions) => {
      devices.push(await ownerDevice(server, email, options));
      return devices.at(-1)!;
    };
    const device = await addDevice();
    const {ownerId, branchId} = device.shop.identity;
    const shiftOn = (on: NodeDevice, staffId = ownerId!, at = branchId): Shift => ({
      get shop() {
        return on.shop;
      },
      staffId,
      branchId: at,
    });
    const owner = shiftOn(device);
    await perform(owner, randomUUID(), work => work.edit(work.branch, {timeZone: 'UTC'}));
    await setUpShop(device.shop, randomUUID(), {
      shopName: 'Sample Bankers',
      ownerName: 'Lakshmi Rao',
      currency: '₹',
      grouping: 'indian',
      country: 'IN',
      openingCash,
      pin: OWNER_PIN,
    });
    await perform(owner, randomUUID(), work => work.editSettings(settings));

    return {
      server,
      email,
      device,
      owner,
      branchId,
      addDevice,
      shiftOn,
      get db() {
        return device.shop.store.db;
      },
      /** Moves the server's clock and every device's to ten in the morning. */
      goTo: (later: string) => server.clock.set(instantAt(later, 10, 'UTC')),
      async hire(fields: Partial<FieldsInput<'staff'>> = {}) {
        const id = randomUUID();
        await perform(owner, randomUUID(), work =>
          work.put('staff', {branchId, name: 'Arun Das', role: 'staff', ...fields}, id),
        );
        return shiftOn(device, id, fields.branchId);
      },
    };
  };
}
