import { ENTITY_SCHEMAS, type Entity } from '@/core/model/entities';

import type { Sql } from './connection';
import { deviceValue } from './deviceValues';
import type { Transaction } from './transaction';

/** Where this device stands in the server's history. `recentUntil` is set between the pages of a first fetch. */
export const syncPosition = deviceValue<{
  readonly since?: string;
  readonly recentUntil?: string;
  readonly checkpoint?: string;
}>('syncPosition');

/** Set while older history is still to come, so that totals, bests and milestones are not final. */
export const historyToFetch = deviceValue<{
  readonly until: string;
  readonly remaining: number;
  readonly total: number;
}>('historyToFetch');

/** Why the server last refused a record. */
export const lastRejection = deviceValue<string>('lastRejection');

/** Set once the device has the account's plan and recent sessions. Until then, an empty database means nothing. */
export const firstFetchDone = deviceValue<true>('restored');

export async function markFirstFetchDone(tx: Transaction): Promise<void> {
  await firstFetchDone.write(tx, true);
  tx.announce('device');
}

export async function emptyDatabase(tx: Transaction): Promise<void> {
  const tables = await tx.all<{ name: string }>(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  for (const { name } of tables) await tx.run(`DELETE FROM ${name}`);
  const entities = Object.keys(ENTITY_SCHEMAS) as Entity[];
  for (const topic of [...entities, 'history', 'queue', 'catalogue', 'device', 'received'] as const)
    tx.announce(topic);
}

/** Deleted rows stay readable in the file and its log until both are rewritten. Call it outside a transaction. */
export async function wipeFreeSpace(sql: Sql): Promise<void> {
  await sql.run('VACUUM');
  await sql.all('PRAGMA wal_checkpoint(TRUNCATE)');
}
