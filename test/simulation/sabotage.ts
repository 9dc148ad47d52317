// Three ways to break sync from outside, to show that the simulation can fail.
import {isPull, isPush} from '../sync/line';

export const sabotages = {
  /** The cursor is the time of day, so whatever commits while a reply is on its way falls behind it. */
  cursor: () => ({
    reply(reply, world) {
      const page = isPull(reply.config) && reply.status === 200 && JSON.parse(reply.data);
      const since = new Date(world.time).toISOString();
      return page && !page.more ? {...reply, data: JSON.stringify({...page, since})} : reply;
    },
  }),

  /** The server does not know a payment that it has had before. */
  repeats() {
    const seen = new Set();
    return {
      request(config, {dice}) {
        if (!isPush(config)) {
          return config;
        }
        const changes = JSON.parse(config.data).changes.map(change => {
          const again = change.type === 'payment' && seen.has(change.id);
          seen.add(change.id);
          return again ? {...change, id: dice.uuid()} : change;
        });
        return {...config, data: JSON.stringify({changes})};
      },
    };
  },

  /** An action's records are committed before its outbox row. */
  outbox: () => ({
    database: database => ({
      close: database.close,
      async execute(sql, params) {
        if (sql.startsWith('replace into "outbox"')) {
          await database.execute('commit', []);
          await database.execute('begin immediate', []);
        }
        return database.execute(sql, params);
      },
    }),
  }),
};
