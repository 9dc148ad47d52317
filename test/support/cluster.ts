// For a machine that has PostgreSQL installed but no DATABASE_URL: a cluster in a temp folder, gone after the run.
import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {placesOnPath} from '../../dev/host/chromium';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';

export function postgresFolderWith(program: string) {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => Number(b) - Number(a)) : [];
  const found = [...placesOnPath(program), ...versions.map(version => join(DEBIAN, version, 'bin', program))].find(
    existsSync,
  );
  if (!found) {
    throw new Error(
      `The tests need PostgreSQL, and its ${program} was not found. Install it and put its programs on the PATH.`,
    );
  }
  return dirname(found);
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function startCluster() {
  const programs = postgresFolderWith('initdb');
  const folder = mkdtempSync(join(tmpdir(), 'pledgewell-postgres-'));
  const password = randomBytes(16).toString('hex');
  writeFileSync(join(folder, 'password'), password);
  // PostgreSQL refuses to run as root.
  const idOf = (kind: string) => Number(execFileSync('id', [kind, 'nobody'], {encoding: 'utf8'}));
  const user = process.getuid?.() === 0 ? {uid: idOf('-u'), gid: idOf('-g')} : undefined;
  if (user) {
    chownSync(folder, user.uid, user.gid);
  }
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(programs, program), ['-D', 'data', ...args], {
      ...user,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  const port = await freePort();
  run('initdb', '-U', 'postgres', '-A', 'scram-sha-256', '--pwfile=password', '-E', 'UTF8', '--locale=C', '--no-sync');
  run('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder} -N 300`, 'start');
  process.on('exit', () => {
    run('pg_ctl', '-m', 'immediate', 'stop');
    rmSync(folder, {recursive: true, force: true});
  });
  ['SIGINT', 'SIGTERM'].forEach(signal => process.on(signal, () => process.exit(1)));
  return `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
}

export async function ensureDatabaseUrl() {
  process.env.DATABASE_URL ||= await startCluster();
}
