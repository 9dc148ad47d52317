import {openAccount, type Account, type Shop} from '@/sync';
import {clockFollowing, nodeServices, type NodeOptions, type NodeServices} from './services';

export interface NodeDevice {
  services: NodeServices;
  readonly account: Account;
  /** Throws while the device is signed out. */
  readonly shop: Shop;
  sync(): Promise<void>;
  /** Closes the app and opens it again on the same storage. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** A running server whose mail can be read. Devices follow its clock unless they are given their own. */
export interface KnownServer {
  url: string;
  codeFor(email: string): string | Promise<string>;
  clock?: {now(): number};
}

export function servicesFor({url, clock}: KnownServer, options: NodeOptions = {}) {
  return nodeServices({address: url, clock: clock && clockFollowing(() => clock.now()), ...options});
}

/** Sync is not started: call `sync()` for one round, or `shop.sync.start()`. */
export async function openDevice(services: NodeServices): Promise<NodeDevice> {
  let account = await openAccount(services);
  const device: NodeDevice = {
    services,
    get account() {
      return account;
    },
    get shop() {
      const {shop} = account.current();
      if (!shop) {
        throw new Error('This device is signed out.');
      }
      return shop;
    },
    sync: () => device.shop.sync.syncNow(),
    async restart() {
      await account.close();
      account = await openAccount(services);
    },
    close: () => account.close(),
  };
  return device;
}

export async function signIn(device: NodeDevice, server: KnownServer, email: string) {
  await device.account.requestCode(email);
  await device.account.signIn(email, await server.codeFor(email));
}

/** An owner's device, signed in and synced. A new e-mail address founds a business. */
export async function ownerDevice(server: KnownServer, email: string, options?: NodeOptions) {
  const device = await openDevice(servicesFor(server, options));
  await signIn(device, server, email);
  await device.sync();
  return device;
}

/** A counter device, paired by the owner's to one branch, and synced. */
export async function counterDevice(owner: NodeDevice, branchId: string, options?: NodeOptions) {
  const device = await openDevice(nodeServices({clock: owner.services.clock, ...options}));
  await device.account.pair((await owner.shop.server.createPairing(branchId)).qrText);
  await device.sync();
  return device;
}
