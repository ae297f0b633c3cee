import { placeOf, RECORD_OVERHEAD_BYTES } from '../sync/versions';
import type { Step } from './migrations';
import type { Db } from './tables';

const ROWS_AT_ONCE = 500;

/** Fills the new table from the old one. A stamp in the future becomes the present, so that edits can beat it. */
async function copyRecords(tx: Db): Promise<void> {
  const now = Date.now();
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows = await tx
      .selectFrom('records_before as records' as 'records')
      .selectAll()
      .where('key', '>', after as string)
      .orderBy('key')
      .limit(ROWS_AT_ONCE)
      .execute();
    const copies = rows.map((row) => ({
      ...row,
      ...placeOf(row.entity, JSON.parse(row.payload ?? 'null')),
      updated_at: Math.min(row.updated_at, now),
    }));
    if (copies.length > 0) await tx.insertInto('records').values(copies).execute();
    after = rows.at(-1)?.key;
  }
}

/**
 * These steps come last in format 2, once the records have their new shapes. Records no longer go with their
 * account's row, since removing a long history in one statement would hold up everyone else.
 */
export const RECORD_TABLES_FORMAT_2: readonly Step[] = [
  'alter table records rename to records_before',
  'drop index records_in_order',
  `create table records (
    key text not null primary key, account_id text not null, counter bigint not null,
    entity text not null, entity_id text not null, updated_at bigint not null, write_id text not null,
    part_of text, started_at bigint, payload text)`,
  copyRecords,
  'drop table records_before',
  'create index records_in_order on records (account_id, counter)',
  'create index records_by_session on records (account_id, part_of, counter)',
  'create index sessions_by_start on records (account_id, started_at) where started_at is not null',
  'alter table accounts add column stored_bytes bigint not null default 0',
  `update accounts set stored_bytes = (
    select coalesce(sum(${RECORD_OVERHEAD_BYTES} + coalesce(octet_length(payload), 0)), 0)
    from records where account_id = accounts.id)`,
  'alter table erased_accounts add column scrubbed integer not null default 0',
];
