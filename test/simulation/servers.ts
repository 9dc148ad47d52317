// Two real servers on one PostgreSQL. The second reaches it through a link that can be cut at a commit.
import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {Client} from 'pg';
import {buildServer} from '../../server/app';
import {NO_RATE_LIMITS} from '../../server/limits';
import {codeIn, TEST_MASTER_KEY} from '../support/server';

async function cuttableLink(databaseUrl: string) {
  const {host, port} = new Client({connectionString: databaseUrl});
  const target = host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port, noDelay: true};
  let cutAt: 'beforeCommit' | 'afterCommit' | null = null;

  const listener = createServer({noDelay: true}, server => {
    const database = connect(target);
    let servingDevice = false;
    let doomed = false;
    const hangUp = () => [server, database].forEach(socket => socket.destroy());
    [server, database].forEach(socket => socket.on('error', hangUp).on('close', hangUp));
    database.on('data', chunk => (doomed ? hangUp() : server.write(chunk)));
    server.on('data', chunk => {
      if (chunk.includes('begin;')) {
        servingDevice = chunk.includes('pledgewell.business');
      }
      doomed = cutAt !== null && servingDevice && chunk.includes('commit\0');
      return doomed && cutAt === 'beforeCommit' ? hangUp() : database.write(chunk);
    });
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}host=127.0.0.1&port=${listener.address().port}`,
    cut: (moment: typeof cutAt) => (cutAt = moment),
    close: () => listener.close(),
  };
}

async function answerFrom(app, config) {
  const reply = await app.inject({
    method: config.method,
    url: config.url,
    query: JSON.parse(JSON.stringify(config.params ?? {})),
    headers: config.headers.toJSON(),
    payload: config.data instanceof ArrayBuffer ? Buffer.from(config.data) : config.data,
  });
  const data = config.responseType === 'arraybuffer' ? reply.rawPayload : reply.body;
  return {config, status: reply.statusCode, statusText: '', headers: reply.headers, data};
}

export async function openServers(databaseUrl: string, now: () => number) {
  const link = await cuttableLink(databaseUrl);
  const objects = new Map();
  let lastMail = '';
  const build = (url: string) =>
    buildServer({
      databaseUrl: url,
      now,
      masterKeys: [TEST_MASTER_KEY],
      mailer: {send: async mail => (lastMail = mail.text)},
      bucket: {put: async (key, bytes) => objects.set(key, bytes), get: async key => objects.get(key) ?? null},
      // Small pages, so that downloads are often cut between two of them.
      limits: {...NO_RATE_LIMITS, pageVersions: 100},
    });
  const steady = await build(databaseUrl);
  let frail = await build(link.url);

  return {
    url: 'http://server.test',
    codeFor: () => codeIn(lastMail),
    answer: (config, second = false) => answerFrom(second ? frail : steady, config),
    /** The server that takes this request stops in the middle of it, and a new one starts. */
    async stopDuring(config, moment: 'beforeCommit' | 'afterCommit') {
      link.cut(moment);
      await answerFrom(frail, config);
      link.cut(null);
      await frail.close();
      frail = await build(link.url);
    },
    async close() {
      await Promise.all([steady.close(), frail.close()]);
      link.close();
    },
  };
}
