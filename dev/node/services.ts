// One pretend phone in Node, for tests, the demo shop, the simulation and the benchmarks.
import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import type {AxiosAdapter} from 'axios';
import type {BaseServices, Clock} from '@/services';
import {nodeCrypto} from './crypto';
import {databasesIn, databasesInMemory} from './databases';
import {httpAdapter, switchableNetwork, type SwitchableNetwork} from './network';
import {textStorage} from './secrets';

export interface NodeOptions {
  /** The server's address. */
  address?: string;
  /** Where databases and secrets are kept. Without it they last as long as the services do. */
  folder?: string;
  clock?: Clock;
  adapter?: AxiosAdapter;
  deviceName?: string;
}

export interface NodeServices extends BaseServices {
  network: SwitchableNetwork;
  /** What would have gone to the crash reporter. */
  reported: Error[];
}

/** A right clock, on which time passes as `now` says. */
export function clockFollowing(now: () => number, timeZone = 'Asia/Kolkata'): Clock {
  const [origin, switchedOnAt] = [randomUUID(), now()];
  const uptime = {milliseconds: () => now() - switchedOnAt, origin: () => origin};
  return {now, elapsed: now, uptime, timeZone: () => timeZone};
}

export function nodeServices({address, folder, clock, adapter, deviceName}: NodeOptions = {}): NodeServices {
  const reported: Error[] = [];
  const suffixSeed = deviceName ?? randomUUID();
  return {
    clock: clock ?? clockFollowing(Date.now),
    databases: folder ? databasesIn(folder) : databasesInMemory(),
    secrets: textStorage(folder && join(folder, 'secrets.json')),
    crypto: nodeCrypto(),
    network: switchableNetwork(address ?? null, adapter ?? httpAdapter),
    device: {name: async () => deviceName ?? 'Counter phone', suffixSeed: async () => suffixSeed, appVersion: 'dev'},
    crashes: {record: error => reported.push(error)},
    reported,
  };
}
