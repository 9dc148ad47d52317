// Keeps what this release stores, in a folder named by its version, for every later release to open.
import {execFileSync} from 'node:child_process';
import {cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {databaseNameOf} from '@/sync';
import {openDevice, ownerDevice, servicesFor} from '../../dev/node';
import {version} from '../../package.json';
import {startServer} from '../support/server';
import {cut, isPull, openLine} from '../sync/line';
import {EMAIL, morningOf, trade} from './story';

const outputOf = (program: string, ...words: string[]) => execFileSync(program, words, {encoding: 'utf8'});

async function cutInFirstDownload(server, owner, folder: string) {
  const line = openLine();
  const phone = await openDevice(servicesFor(server, {folder, adapter: line.adapter}));
  await phone.account.pair((await owner.shop.server.createPairing(owner.shop.identity.branchId)).code);
  line.meddle = (_, pass) => (line.requests.filter(isPull).length > 1 ? cut() : pass());
  await phone.sync().catch(() => {});
  return phone;
}

async function record(target: string, scratch: string) {
  const server = await startServer({limits: {pageVersions: 20}});
  try {
    server.clock.set(morningOf('2027-01-01'));
    const owner = await ownerDevice(server, EMAIL, {folder: join(scratch, 'owner')});
    await trade(server, owner, await ownerDevice(server, EMAIL));
    const downloading = await cutInFirstDownload(server, owner, join(scratch, 'downloading'));

    // A release's folder is never written twice, so this fails if it exists.
    mkdirSync(target);
    for (const [name, phone] of Object.entries({owner, downloading})) {
      const file = join(scratch, name, `${databaseNameOf(phone.shop.identity.businessId)}.sqlite`);
      await phone.close();
      const format = `PRAGMA user_version = ${outputOf('sqlite3', file, 'pragma user_version').trim()};\n`;
      writeFileSync(join(target, `${name}.sql`), format + outputOf('sqlite3', file, '.dump'));
      cpSync(join(scratch, name, 'secrets.json'), join(target, `${name}.keychain.json`));
    }
    const dump = outputOf('pg_dump', '--inserts', '--no-owner', '--no-privileges', server.databaseUrl);
    // Without comments, psql's own commands, and the settings that differ between versions of PostgreSQL.
    writeFileSync(join(target, 'server.sql'), dump.replace(/^((--|\\|SET ).*)?\n/gm, ''));
    cpSync(server.bucketFolder, join(target, 'bucket'), {recursive: true});
  } finally {
    await server.stop();
    rmSync(scratch, {recursive: true});
  }
}

record(join(__dirname, 'stored', version), mkdtempSync(join(tmpdir(), 'pledgewell-release-')));
