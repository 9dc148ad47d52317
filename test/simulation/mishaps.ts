// What befalls a phone or the server between two actions.
import {signIn} from '../../dev/node';
import {snapshotRecords} from '../support/snapshot';

export const HOUR = 3_600_000;
const DAY = 24 * HOUR;

export async function connect(world, phone) {
  if (phone.branchId) {
    await phone.device.account.pair((await world.phones[0].shop.server.createPairing(phone.branchId)).code);
  } else {
    await signIn(phone.device, world.servers, world.email);
  }
}

const goOffline = (least: number, most: number) => (world, phone) => {
  phone.offlineUntil = world.time + world.dice.between(least, most);
  return world.network.cutOff(phone);
};

const setClock = errorOf => (world, phone) => {
  const set = () => (phone.clockError = errorOf(world.dice));
  return world.dice.chance(0.5) ? set() : phone.restart(set);
};

async function connectAgain(world, phones) {
  // The owner's phone makes the pairing codes, and would wait for ever on a refresh that is still travelling.
  await world.network.cutOff(world.phones[0]);
  for (const phone of phones) {
    await world.network.cutOff(phone);
    await world.network.inCalm(() => connect(world, phone));
  }
}

export const mishaps = {
  'offline for hours': {weight: 20, befall: goOffline(HOUR, DAY)},
  'offline for weeks': {weight: 6, befall: goOffline(7 * DAY, 42 * DAY)},
  'phone restarted': {weight: 10, befall: (_, phone) => phone.restart()},
  'clock set wrong': {
    weight: 12,
    befall: setClock(dice => dice.pick([-1, 1]) * dice.between(0, dice.pick([HOUR, 3 * DAY, 365 * DAY]))),
  },
  'clock put right': {weight: 12, befall: setClock(() => 0)},
  'signed in afresh': {weight: 3, befall: (world, phone) => connectAgain(world, [phone])},
};

/** The server forgets all that happens during the job, and every phone must sign in again. */
export async function losingToBackup(world, job) {
  const restore = await snapshotRecords(world.databaseUrl);
  await job();
  await restore();
  world.countFault('server restored from a backup');
  await connectAgain(world, world.phones);
}
