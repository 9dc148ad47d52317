import {Migrator, sql, type Migration} from 'kysely';
import {BOUND_ROLE, openPool} from './connection';

const ownRowsOnly = (table: string, column: string) => `
  alter table ${table} enable row level security, force row level security;
  create policy own_business on ${table} using (
    ${column} = (select nullif(current_setting('pledgewell.business', true), '')::uuid)
    or (select current_setting('pledgewell.maintenance', true) = 'on')
  );`;

const statements = (text: string): Migration => ({
  async up(db) {
    await sql.raw(text).execute(db);
  },
});

const migrations = {
  '001-tables': statements(`
    create table businesses (
      id uuid primary key,
      wrapped_key bytea not null,
      epoch uuid not null default gen_random_uuid(),
      stamp bigint not null default 0,
      counters jsonb not null default '{}',
      restored_at bigint
    ) with (fillfactor = 50);

    create table versions (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      action_id uuid not null,
      stamp bigint not null,
      position integer not null,
      type text not null,
      current boolean not null,
      branches uuid[] not null,
      lookup bytea,
      body bytea not null,
      primary key (business_id, id, action_id)
    );
    alter table versions alter body set storage external;
    create index versions_by_stamp on versions (business_id, stamp);
    create index versions_by_lookup on versions (lookup) where current and lookup is not null;

    create table devices (
      business_id uuid not null references businesses on delete cascade,
      id uuid primary key,
      sealed_name bytea not null,
      suffix text not null,
      branch_id uuid,
      generation integer,
      created_at timestamptz not null,
      last_synced_at timestamptz,
      revoked_at timestamptz,
      unique (business_id, suffix)
    );
    ${ownRowsOnly('businesses', 'id')}
    ${['versions', 'devices'].map(table => ownRowsOnly(table, 'business_id')).join('')}

    create table server_key (only_row boolean primary key default true check (only_row), wrapped_key bytea not null);
    create table owners (
      email_hash bytea primary key,
      business_id uuid not null unique references businesses on delete cascade deferrable initially deferred
    );
    create table codes (
      email_hash bytea primary key,
      code_hash bytea,
      expires_at timestamptz not null,
      tries integer not null,
      sent integer not null,
      counting_since timestamptz not null
    );
    create table pairings (
      code_hash bytea primary key,
      business_id uuid not null references businesses on delete cascade,
      branch_id uuid not null,
      made_by uuid not null,
      expires_at timestamptz not null
    );
    create table deleted_businesses (id uuid primary key, photos_removed boolean not null default false);
  `),
};

const TABLES = 'businesses, versions, devices, server_key, owners, codes, pairings, deleted_businesses';

/** Safe when several servers start at once: each step waits for a lock in the database. */
export async function migrate(databaseUrl: string) {
  const db = openPool(databaseUrl, {max: 1});
  try {
    await sql`select pg_advisory_lock(hashtext('pledgewell.migrate'))`.execute(db);
    const {error} = await new Migrator({db, provider: {getMigrations: async () => migrations}}).migrateToLatest();
    if (error) {
      throw error;
    }
    // At every start, since a backup may have been restored without its privileges.
    await sql.raw(`grant select, insert, update, delete on ${TABLES} to ${BOUND_ROLE}`).execute(db);
  } finally {
    await db.destroy();
  }
}
