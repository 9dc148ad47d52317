// One seed: five phones in two branches work through every kind of fault, and then the books are audited.
import {createHash} from 'node:crypto';
import {Refusal} from '@/session';
import {toChange} from '@/store';
import {query, scratchDatabase} from '../support/postgres';
import {audit} from './audit';
import {diceFor} from './dice';
import {connect, HOUR, losingToBackup, mishaps} from './mishaps';
import {moves} from './moves';
import {openShopFor, reinstateStaff} from './moves/office';
import {phonesAtRest, simulatedNetwork} from './network';
import {simulatedPhone, StorageFault} from './phone';
import {sabotages} from './sabotage';
import {openServers} from './servers';

const START = Date.parse('2027-01-04T04:00:00Z');
const count = (counts: Record<string, number>, name: string) => (counts[name] = (counts[name] ?? 0) + 1);

async function addPhone(world, name, branchId = null) {
  const phone = await simulatedPhone(world, name, branchId);
  world.phones.push(phone);
  await connect(world, phone);
  await phone.device.sync();
  return phone;
}

async function setUp(world) {
  const first = await addPhone(world, "The owner's phone");
  Object.assign(world, await openShopFor(first.shop, world.dice));
  await first.device.sync();
  const [main, north] = world.branchIds;
  await addPhone(world, "The owner's tablet");
  await addPhone(world, 'Main counter 1', main);
  await addPhone(world, 'Main counter 2', main);
  await addPhone(world, 'North counter', north);
}

async function playMove(world, phone) {
  const {dice} = world;
  const name = dice.row(moves);
  const move = moves[name];
  const branchId = phone.branchId ?? dice.pick(world.branchIds);
  const staffId = move.byOwner || dice.chance(0.2) ? world.ownerId : world.clerkIds[branchId];
  const actionId = dice.uuid();
  const play = () => move.play({dice, world, actionId, db: phone.db, shift: {shop: phone.shop, staffId, branchId}});
  const failing = dice.chance(0.04) && dice.pick(['power', 'disk']);
  try {
    const deed = await (failing ? phone.whileFailing(failing, play) : play());
    if (deed) {
      const rows = await phone.db.selectFrom('records').selectAll().where('actionId', '=', actionId).execute();
      if (rows.length === 0) {
        world.breaches.push(`"${name}" was shown as saved on ${phone.name}, and wrote nothing`);
      }
      world.saved.push({...deed, move: name, actionId, branchId, records: rows.map(toChange)});
    }
  } catch (error) {
    if (error instanceof StorageFault) {
      world.countFault(failing === 'power' ? 'phone stopped while saving' : 'disk full');
    } else if (!(error instanceof Refusal)) {
      throw error;
    }
  }
}

async function step(world) {
  const {dice, network} = world;
  world.time += dice.between(1, dice.pick([200, 60_000, 60_000, HOUR, 30 * HOUR]));
  const phone = dice.pick(world.phones);
  for (let left = dice.between(1, 9); left > 0 && world.saved.length < world.steps; left--) {
    world.time += dice.between(10, 5000);
    await playMove(world, phone);
  }
  if (dice.chance(0.15)) {
    const name = dice.row(mishaps);
    world.countFault(name);
    await mishaps[name].befall(world, dice.pick(world.phones));
  }
  // Phones sync in bursts, so that their requests cross.
  if (dice.chance(0.2)) {
    world.phones.filter(() => dice.chance(0.7)).forEach(one => one.beginSync());
  }
  await phonesAtRest();
  for (let left = dice.between(0, 12); left > 0; left--) {
    world.time += dice.between(1, 300);
    await network.move();
  }
}

async function trade(world) {
  const {dice, steps} = world;
  async function upTo(actions: number) {
    while (world.saved.length < Math.min(actions, steps)) {
      await step(world);
    }
  }
  world.network.calm = false;
  if (dice.chance(0.3)) {
    await upTo(dice.between(0, steps / 2));
    await losingToBackup(world, () => upTo(world.saved.length + dice.between(1, 150)));
  }
  await upTo(steps);
}

async function syncAll(phones) {
  for (const phone of [...phones, ...phones]) {
    await phone.device.sync();
  }
}

/** The network heals, the staff are all taken back on, and whatever was refused is sent again. */
async function quieten(world) {
  const {phones, network} = world;
  for (const phone of phones) {
    await network.cutOff(phone);
  }
  network.calm = true;
  await network.deliverStragglers();
  await syncAll(phones);
  world.time += HOUR;
  await reinstateStaff(world);
  for (const phone of phones) {
    await phone.device.sync();
    for (const {actionId} of await phone.db.selectFrom('outbox').select('actionId').orderBy('position').execute()) {
      await phone.shop.sync.retry(actionId);
    }
  }
  await syncAll(phones);
}

/** A deadlock is a breach too, and must not hold up the seeds after it. */
function unlessStuck(world, stage) {
  return new Promise((resolve, reject) => {
    let reached = world.time;
    const watch = setInterval(() => {
      if (world.time === reached) {
        clearInterval(watch);
        reject(new Error('Nothing has moved for two minutes'));
      }
      reached = world.time;
    }, 120_000);
    stage(world)
      .then(resolve, reject)
      .finally(() => clearInterval(watch));
  });
}

/** Runs seeds one after another, on two servers and a database of their own. */
export async function openSimulation() {
  const scratch = await scratchDatabase();
  // PostgreSQL itself is never stopped here, so waiting for its disk would prove nothing.
  await query(
    scratch.url,
    `alter database ${/pledgewell_scratch_\w+/.exec(scratch.url)[0]} set synchronous_commit = off`,
  );
  let world = {time: START};
  const servers = await openServers(scratch.url, () => world.time);

  async function run(seed: number, steps: number, broken?: keyof typeof sabotages) {
    const [faults, actions, types] = [{}, {}, {}];
    world = {steps, servers, time: START, dice: diceFor(seed), phones: [], saved: [], breaches: []};
    Object.assign(world, {
      databaseUrl: scratch.url,
      email: 'owner@example.test',
      sabotage: sabotages[broken]?.() ?? {},
    });
    Object.assign(world, {network: simulatedNetwork(world), countFault: name => count(faults, name)});
    try {
      await setUp(world);
      await unlessStuck(world, trade);
      world.saved.forEach(deed => count(actions, deed.move) && deed.records.forEach(({type}) => count(types, type)));
      await unlessStuck(world, quieten);
      for await (const breach of audit(world)) {
        world.breaches.push(breach);
      }
    } catch (error) {
      world.breaches.push(`The run stopped: ${error.stack}`);
    }
    await Promise.all(world.phones.map(phone => phone.scrap()));
    await query(scratch.url, 'truncate businesses, codes cascade');
    const story = JSON.stringify([faults, world.saved.map(({actionId, cash}) => [actionId, cash])]);
    const fingerprint = createHash('sha256').update(story).digest('hex').slice(0, 12);
    return {seed, actions, types, faults, fingerprint, breaches: world.breaches};
  }

  return {run, close: () => servers.close().finally(scratch.drop)};
}
