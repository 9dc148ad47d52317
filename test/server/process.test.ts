// The production entry, as a process of its own.
import {spawn, type ChildProcess} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {confirmedNumber} from '@core/numbers';
import {scratchDatabase} from '../support/postgres';
import {Client} from './client';
import {openInbox, openTlsInbox} from './inbox';

let database, inbox, settings;
const children: ChildProcess[] = [];
// No photo is sent here, so the bucket only has to answer the check at the start.
const bucket = createServer((request, response) =>
  response.writeHead(request.url!.startsWith('/photos') ? 200 : 404).end(),
);

beforeAll(async () => {
  [database, inbox] = await Promise.all([
    scratchDatabase(),
    openInbox(),
    once(bucket.listen(0, '127.0.0.1'), 'listening'),
  ]);
  settings = {
    DATABASE_URL: database.url,
    MASTER_KEY: randomBytes(32).toString('base64'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'codes@example.com',
    S3_ENDPOINT: `http://127.0.0.1:${(bucket.address() as any).port}`,
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY_ID: 'key',
    S3_SECRET_ACCESS_KEY: 'secret',
    HOST: '127.0.0.1',
    PORT: '0',
  };
});
afterEach(() => children.splice(0).forEach(child => child.kill()));
afterAll(() => Promise.all([database.drop(), inbox.close(), bucket.close()]));

const NODE = [process.execPath, '--import', 'tsx', 'server/main.ts'];
const run = (changed = {}, ...command: string[]) => start(changed, [...NODE, ...command]);

function start(changed: object, [program, ...words]: string[]) {
  const child = spawn(program, words, {env: {...process.env, ...settings, ...changed}});
  children.push(child);
  let output = '';
  const listening = new Promise<string>(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk;
        const url = /listening at (http:[^"]+)/.exec(chunk)?.[1];
        return url && resolve(url);
      });
    }
  });
  return {child, listening, ended: once(child, 'close').then(([code]) => ({code, output}))};
}

async function serve(changed = {}, command = NODE) {
  const {child, listening, ended} = start(changed, command);
  const url = await Promise.race([listening, ended.then(({output}) => Promise.reject(new Error(output)))]);
  return {url, codeFor: inbox.codeFor, child, ended};
}

function loanWithPayment(client: Client) {
  const pledge = client.pledge();
  return client.action([...pledge, client.payment(pledge[0])]);
}

async function expectGapless(client: Client, count: number) {
  const {changes} = await client.pull();
  for (const series of ['loanNo', 'receiptNo'] as const) {
    const expected = Array.from({length: count}, (_, place) => confirmedNumber(series, 'MAIN', place + 1));
    expect(changes.flatMap(({fields}) => fields[series] ?? [])).toEqual(expected);
  }
  return changes;
}

test('it names each setting that is missing or wrong, and does not start', async () => {
  const unset = await run({SMTP_URL: '', S3_BUCKET: '', DATABASE_URL: 'db', MASTER_KEY: 'not-a-key'}).ended;
  expect(unset.code).toBe(1);
  expect(unset.output).toMatch(
    /DATABASE_URL is wrong. It must be the address.*\nMASTER_KEY is wrong.*\nS3_BUCKET is missing.*\nSMTP_URL is missing/,
  );
  expect(unset.output).not.toMatch('not-a-key');
  expect(await run({S3_BUCKET: 'absent'}).ended).toEqual({
    code: 1,
    output: expect.stringContaining('Check S3_ENDPOINT'),
  });
});

test.each([
  ['smtps', ''],
  ['smtp', '?requireTLS=true'],
])('it mails codes by %s://%s, and only to a server whose certificate it trusts', async (scheme, options) => {
  const [folder, password] = [mkdtempSync(join(tmpdir(), 'pledgewell-inbox-')), 'p@ss:w/rd#%'];
  const tls = await openTlsInbox(folder, {secure: scheme === 'smtps', password});
  const SMTP_URL = `${scheme}://codes%40example.com:${encodeURIComponent(password)}@${new URL(tls.url).host}${options}`;
  try {
    expect(await run({SMTP_URL}).ended).toEqual({
      code: 1,
      output: expect.stringMatching(/Check SMTP_URL.*certificate/),
    });
    const server = await serve({SMTP_URL, NODE_EXTRA_CA_CERTS: tls.certificate});
    const owner = await Client.signIn({...server, codeFor: tls.codeFor});
    expect((await owner.pull()).changes).toHaveLength(3);
  } finally {
    await tls.close();
    rmSync(folder, {recursive: true});
  }
});

test('with requireTLS it does not start on a mail server that offers none', async () => {
  const {code, output} = await run({SMTP_URL: `${inbox.url}?requireTLS=true`}).ended;
  expect([code, output]).toEqual([1, expect.stringMatching(/Check SMTP_URL.*STARTTLS/)]);
});

test('two processes give gapless numbers to 16 writers at once, and a reader misses nothing', async () => {
  const servers = await Promise.all([serve(), serve()]);
  const owner = await Client.signIn(servers[0]);
  const counters = await Promise.all(Array.from({length: 16}, () => owner.counter()));
  let isWriting = true;
  const writing = Promise.all(
    counters.map(async ({session}, place) => {
      const writer = new Client(servers[place % 2], session);
      for (let count = 0; count < 15; count += 1) {
        await writer.push(loanWithPayment(writer));
      }
    }),
  ).finally(() => (isWriting = false));

  const pulls = [await owner.pull()];
  while (isWriting) {
    pulls.push(await owner.pull(pulls.at(-1)!.since));
  }
  await writing;
  pulls.push(await owner.pull(pulls.at(-1)!.since));
  expect(pulls.flatMap(({changes}) => changes)).toEqual(await expectGapless(owner, 16 * 15));
});

test('killing it during pushes loses nothing that it confirmed, and repeats nothing', async () => {
  let server = await serve();
  const owner = await Client.signIn(server);
  const [sent, confirmed] = [[], []] as any[][];
  for (const killAfter of [7, 20, 41]) {
    const writer = async () => {
      for (;;) {
        const action = loanWithPayment(owner);
        sent.push(action);
        if (confirmed.push((await owner.push(action)).body.records) >= killAfter) {
          server.child.kill('SIGKILL');
        }
      }
    };
    await Promise.allSettled(Array.from({length: 8}, writer));
    owner.server = server = await serve();
    expect((await owner.pull()).changes).toEqual(expect.arrayContaining(confirmed.flat()));
  }
  expect(sent.length).toBeGreaterThan(confirmed.length);
  await owner.push(sent.flat());
  await expectGapless(owner, sent.length);
}, 120_000);

test('it answers held pulls and ends cleanly when told to stop, and its commands do their work', async () => {
  // A service manager signals only the process that it started.
  const server = await serve({}, ['npm', 'run', 'server']);
  const owner = await Client.signIn(server);
  const held = owner.call('GET', `/sync?wait=55&since=${(await owner.pull()).since}`);
  await sleep(500);
  server.child.kill('SIGTERM');
  expect((await held).body.changes).toEqual([]);
  expect(await server.ended).toEqual({code: 0, output: expect.not.stringContaining(owner.email)});

  const MASTER_KEY = randomBytes(32).toString('base64');
  const commands = [run({MASTER_KEY, OTHER_MASTER_KEY: settings.MASTER_KEY}, 'rotate-key'), run({}, 'after-restore')];
  expect(await Promise.all(commands.map(({ended}) => ended))).toMatchObject([{code: 0}, {code: 0}]);
  settings = {...settings, MASTER_KEY};
  owner.server = await serve();
  expect((await owner.call('GET', '/sync')).code).toBe('signedOut');
}, 120_000);
