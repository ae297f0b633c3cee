import type { Caller } from '../auth/tokens';
import { Refusal } from '../refusal';
import { newId } from '../secrets';
import { isSqlite, repeated, runSql } from '../storage/plainSql';
import type { Db } from '../storage/tables';
import { saveCheckpoint, type Head } from './checkpoints';
import type { Offered } from './readChange';
import { VERSION_COLUMNS, type StoredVersion } from './versions';

export type Account = Head & { readonly stored_bytes: number };

/**
 * The row stays locked until the commit, so an account's counters become visible in order. SQLite has one writer
 * and needs no lock. The token is checked again, since it may have ended while a slow body was on its way.
 */
export async function lockAccountOf(tx: Db, caller: Caller): Promise<Account> {
  const [account] = await runSql<Account>(
    tx,
    `select id, counter, mark, stored_bytes from accounts
     where id = (select account_id from tokens where hash = ?) ${isSqlite(tx) ? '' : 'for no key update'}`,
    [caller.hash],
  );
  if (!account) throw new Refusal('signed_out');
  return account;
}

export async function readHeld(tx: Db, keys: string[]): Promise<Map<string, StoredVersion>> {
  const rows = await runSql<StoredVersion & { key: string }>(
    tx,
    `select key, ${VERSION_COLUMNS.join()} from records where key in (${repeated('?', keys.length)})`,
    keys,
  );
  return new Map(rows.map((row) => [row.key, row]));
}

/** Stores the versions under the account's next counters, and gives its new head. */
export async function keep(
  tx: Db,
  account: Account,
  versions: Map<string, Offered>,
  storedBytes: number,
): Promise<Head> {
  const { id } = account;
  let { counter } = account;
  const values: unknown[] = [];
  for (const [key, { entity, entity_id, updated_at, write_id, part_of, started_at, payload }] of versions) {
    values.push(key, id, ++counter, entity, entity_id, updated_at, write_id, part_of, started_at, payload);
  }
  await runSql(
    tx,
    `insert into records
       (key, account_id, counter, entity, entity_id, updated_at, write_id, part_of, started_at, payload)
     values ${repeated('(?,?,?,?,?,?,?,?,?,?)', versions.size)}
     on conflict (key) do update set
       counter = excluded.counter, updated_at = excluded.updated_at, write_id = excluded.write_id,
       part_of = excluded.part_of, started_at = excluded.started_at, payload = excluded.payload`,
    values,
  );
  const head = { id, counter, mark: newId() };
  await runSql(tx, 'update accounts set counter = ?, mark = ?, stored_bytes = ? where id = ?', [
    counter,
    head.mark,
    storedBytes,
    id,
  ]);
  await saveCheckpoint(tx, head);
  return head;
}
