import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {folderBucket} from '../../dev/node/folderBucket';
import {buildServer, type ServerOptions} from '../../server/app';
import {NO_RATE_LIMITS} from '../../server/limits';
import type {Mail} from '../../server/mail';
import {scratchDatabase} from './postgres';

export const TEST_MASTER_KEY = Buffer.alloc(32, 'tests only');

/** Runs like a real clock from wherever it is set. */
function movableClock() {
  let ahead = 0;
  return {
    now: () => Date.now() + ahead,
    set: (ms: number) => {
      ahead = ms - Date.now();
    },
    advance: (ms: number) => {
      ahead += ms;
    },
  };
}

export const codeIn = (text: string) => /\b\d{6}\b/.exec(text)![0];

type Options = Partial<ServerOptions> & {clock?: ReturnType<typeof movableClock>; port?: number};

/** The real server on a free port. Without a `databaseUrl` it gets a scratch database, which `stop` drops. */
export async function startServer({clock = movableClock(), port = 0, limits, ...options}: Options = {}) {
  const scratch = options.databaseUrl ? null : await scratchDatabase();
  const databaseUrl = options.databaseUrl ?? scratch!.url;
  const bucketFolder = await mkdtemp(join(tmpdir(), 'pledgewell-bucket-'));
  const mail: Mail[] = [];
  const log: string[] = [];
  const cleanUp = () => Promise.all([scratch?.drop(), rm(bucketFolder, {recursive: true, force: true})]);
  const app = await buildServer({
    masterKeys: [TEST_MASTER_KEY],
    mailer: {
      send: async sent => {
        mail.push(sent);
      },
    },
    log: {write: line => log.push(line)},
    ...options,
    databaseUrl,
    bucket: options.bucket ?? folderBucket(bucketFolder),
    now: () => clock.now(),
    limits: {...NO_RATE_LIMITS, ...limits},
  }).catch(async error => {
    await cleanUp();
    throw error;
  });
  return {
    url: await app.listen({host: '127.0.0.1', port}),
    databaseUrl,
    bucketFolder,
    clock,
    mail,
    log,
    /** The last code mailed to this address. */
    codeFor: (email: string) => codeIn(mail.filter(({to}) => to === email.trim().toLowerCase()).at(-1)!.text),
    async stop() {
      await app.close();
      await cleanUp();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startServer>>;
