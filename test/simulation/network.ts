// Every request and reply waits here until the dice say what becomes of it.
import {setImmediate} from 'node:timers/promises';
import {answer, loginPage} from '../sync/line';

/** A phone's work needs no timer and no I/O, so by the next turn of the event loop it has gone as far as it can. */
export const phonesAtRest = () => setImmediate();

const timeout = () => new Error('Timed out');

export function simulatedNetwork(world) {
  const {dice, servers, sabotage} = world;
  const travelling = [];
  const stragglers = [];

  async function serve(config) {
    const reply = await servers.answer(sabotage.request?.(config, world) ?? config, dice.chance(0.05));
    if (reply.status >= 500) {
      world.breaches.push(`The server answered ${reply.status} to ${config.method} ${config.url}`);
    }
    return reply;
  }

  async function arrive(call) {
    travelling.push({...call, reply: await serve(call.config)});
  }

  const requestFates = {
    arrives: {weight: 1000, befall: arrive},
    'request dropped': {weight: 25, befall: call => call.reject(timeout())},
    'request repeated': {weight: 25, befall: call => stragglers.push(call.config) && arrive(call)},
    'request delayed': {weight: 25, befall: call => stragglers.push(call.config) && call.reject(timeout())},
    '503': {weight: 8, befall: call => call.resolve(answer(call.config, 503))},
    '429': {weight: 8, befall: call => call.resolve(answer(call.config, 429))},
    'Wi-Fi login page': {weight: 8, befall: call => call.resolve(loginPage(call.config))},
    'server stopped': {
      weight: 4,
      async befall(call) {
        await servers.stopDuring(call.config, dice.pick(['beforeCommit', 'afterCommit']));
        call.reject(timeout());
      },
    },
  };

  const deliver = call => call.resolve(sabotage.reply?.(call.reply, world) ?? call.reply);
  const replyFates = {
    arrives: {weight: 100, befall: deliver},
    'reply dropped': {weight: 6, befall: call => call.reject(timeout())},
    'reply delayed': {weight: 15, befall: call => travelling.push(call)},
    'phone stopped while syncing': {
      weight: 3,
      befall: call =>
        call.phone.whileFailing('power', () => {
          deliver(call);
          return phonesAtRest();
        }),
    },
  };

  const takeAny = list => list.splice(dice.between(0, list.length - 1), 1)[0];

  const network = {
    /** While calm, every request is answered at once. */
    calm: true,
    adapterFor: phone => config =>
      network.calm
        ? serve(config)
        : new Promise((resolve, reject) => travelling.push({phone, config, resolve, reject})),

    /** Moves one request or reply, in no particular order. */
    async move() {
      if (stragglers.length > 0 && dice.chance(0.04)) {
        world.countFault('request out of order');
        await serve(takeAny(stragglers));
      } else if (travelling.length > 0) {
        const call = takeAny(travelling);
        const fates = call.reply ? replyFates : requestFates;
        const fate = dice.row(fates);
        if (fate !== 'arrives') {
          world.countFault(fate);
        }
        await fates[fate].befall(call);
        await phonesAtRest();
      }
    },

    async cutOff(phone) {
      for (const call of travelling.filter(one => one.phone === phone)) {
        travelling.splice(travelling.indexOf(call), 1);
        call.reject(timeout());
      }
      await phonesAtRest();
    },

    async inCalm(job) {
      const before = network.calm;
      network.calm = true;
      await job();
      network.calm = before;
    },

    async deliverStragglers() {
      while (stragglers.length > 0) {
        await serve(takeAny(stragglers));
      }
    },
  };
  return network;
}
