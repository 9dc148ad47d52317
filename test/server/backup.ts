// Backup and restore with PostgreSQL's own tools, as docs/server.md gives them.
import {execFileSync} from 'node:child_process';

export const dumpOf = (databaseUrl: string, format: 'plain' | 'custom') =>
  execFileSync('pg_dump', ['--enable-row-security', `--format=${format}`, databaseUrl], {
    env: {...process.env, PGOPTIONS: '-c pledgewell.maintenance=on'},
    maxBuffer: 2 ** 28,
  });

export const restoreInto = (databaseUrl: string, dump: Buffer) =>
  execFileSync('pg_restore', ['--no-owner', '--no-privileges', `--dbname=${databaseUrl}`], {input: dump});
