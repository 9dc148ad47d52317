import {randomBytes} from 'node:crypto';
import {Client} from 'pg';

export async function query(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new Client({connectionString: databaseUrl});
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** A new, empty database beside the one that DATABASE_URL names. */
export async function scratchDatabase() {
  const home = process.env.DATABASE_URL;
  if (!home) {
    throw new Error('Set DATABASE_URL to a PostgreSQL user that may create databases.');
  }
  const name = `pledgewell_scratch_${randomBytes(6).toString('hex')}`;
  await query(home, `create database ${name}`);
  return {
    url: home.replace(/^(\w+:\/\/[^/?]*)(\/[^?]*)?/, `$1/${name}`),
    async drop() {
      // Only a superuser can force out an autovacuum worker; the plain form waits for it.
      const drop = `drop database if exists ${name}`;
      await query(home, `${drop} with (force)`).catch(() => query(home, drop));
    },
  };
}
