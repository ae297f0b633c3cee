import { sql } from 'kysely';

import { ACCOUNT_TABLES_FORMAT_2 } from '../auth/tables';
import { RECORD_TABLES_FORMAT_2 } from './recordTables';
import type { Db } from './tables';
import { upgradeRecords } from './upgradeRecords';

const OWNER = 'account_id text not null references accounts (id) on delete cascade';

/** A statement in SQL that both databases accept, or a function for what SQL alone cannot do. */
export type Step = string | ((tx: Db) => Promise<void>);

/** One list of steps for each format. Only ever append. */
const MIGRATIONS: readonly (readonly Step[])[] = [
  [
    `create table accounts (
      id text not null primary key, email text not null unique, password_hash text, confirmed_at bigint,
      counter bigint not null, mark text not null)`,
    'create table erased_accounts (id text not null primary key)',
    `create table tokens (hash text not null primary key, ${OWNER}, may_set_password_until bigint not null)`,
    'create index tokens_by_account on tokens (account_id)',
    'create table links (hash text not null primary key, email text not null, expires_at bigint not null)',
    'create table attempts (hash text not null primary key, count integer not null, expires_at bigint not null)',
    `create table records (
      key text not null primary key, ${OWNER}, counter bigint not null,
      entity text not null, entity_id text not null, updated_at bigint not null, write_id text not null,
      payload text)`,
    'create index records_in_order on records (account_id, counter)',
    `create table checkpoints (
      ${OWNER}, counter bigint not null, mark text not null, primary key (account_id, counter))`,
  ],
  [...ACCOUNT_TABLES_FORMAT_2, upgradeRecords, ...RECORD_TABLES_FORMAT_2],
];

/** Call it in a transaction that keeps other instances out, so that an upgrade happens whole and once. */
export async function migrate(tx: Db): Promise<void> {
  await sql`create table if not exists schema_versions (version integer not null primary key)`.execute(tx);
  const applied = await tx.selectFrom('schema_versions').select('version').execute();
  if (applied.length > MIGRATIONS.length) {
    throw new Error('The database was written by a newer release. Run that release, or restore a backup.');
  }
  for (const [index, steps] of [...MIGRATIONS.entries()].slice(applied.length)) {
    for (const step of steps) await (typeof step === 'string' ? sql.raw(step).execute(tx) : step(tx));
    await tx
      .insertInto('schema_versions')
      .values({ version: index + 1 })
      .execute();
  }
}
