// Today's server and app, started on what an earlier release stored.
import {cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {openDevice, ownerDevice, servicesFor} from '../../dev/node';
import {query, scratchDatabase} from '../support/postgres';
import {startServer} from '../support/server';
import {EMAIL, LAST_DAY, morningOf} from './story';

const STORED = join(__dirname, 'stored');
export const RELEASES = readdirSync(STORED);

/** Call in a `describe`. Each test starts two hours after the story's end, when the access tokens have expired. */
export function usingRelease(release: string) {
  const read = (name: string) => readFileSync(join(STORED, release, name), 'utf8');
  const phones = [];
  const kept = phone => phones[phones.push(phone) - 1];
  let database;
  let scratch: string;

  const world = {
    server: null,
    newPhone: () => ownerDevice(world.server, EMAIL).then(kept),
    oldPhone(name: 'owner' | 'downloading') {
      const folder = join(scratch, name);
      const keychain = read(`${name}.keychain.json`);
      const {address, businessId} = JSON.parse(new Map(JSON.parse(keychain)).get('session')).identity;
      mkdirSync(folder);
      writeFileSync(join(folder, 'secrets.json'), keychain.replaceAll(address, world.server.url));
      new Sqlite(join(folder, `shop-${businessId}.sqlite`)).exec(read(`${name}.sql`)).close();
      return openDevice(servicesFor(world.server, {folder})).then(kept);
    },
  };

  beforeEach(async () => {
    scratch = mkdtempSync(join(tmpdir(), 'pledgewell-release-'));
    database = await scratchDatabase();
    await query(database.url, read('server.sql'));
    world.server = await startServer({databaseUrl: database.url});
    world.server.clock.set(morningOf(LAST_DAY) + 2 * 60 * 60_000);
    cpSync(join(STORED, release, 'bucket'), world.server.bucketFolder, {recursive: true});
  });
  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map(phone => phone.close()));
    await world.server.stop();
    await database.drop();
    rmSync(scratch, {recursive: true});
    expect(used.flatMap(phone => phone.services.reported)).toEqual([]);
  });
  return world;
}
