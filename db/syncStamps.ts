import type { Stamp } from '@/core/sync/merge';

import type { Sql } from './connection';
import { deviceValue } from './deviceValues';

/** No version that this device has sent or received has a later stamp. Unset until its stamps were first checked. */
export const newestStamp = deviceValue<number>('newestStamp');

export async function noteStamps(sql: Sql, versions: readonly Stamp[]): Promise<void> {
  const known = await newestStamp.read(sql);
  const newest = versions.reduce((most, version) => Math.max(most, version.updatedAt), known ?? 0);
  if (newest !== known) await newestStamp.write(sql, newest);
}

export async function hasRecords(sql: Sql): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM records LIMIT 1')).length > 0;
}

export interface Correction {
  /** A stamp later than this is in the future. */
  readonly limit: number;
  /** How far the phone's clock is ahead of the server's. */
  readonly aheadMs: number;
  readonly earliest: number;
  readonly latest: number;
}

/** Moves the unsent writes that are stamped in the future back to when they were made. */
export function restampQueued(sql: Sql, { limit, aheadMs, earliest, latest }: Correction): Promise<void> {
  return sql.run(
    `UPDATE records SET updated_at = max(min(updated_at - ?, ?), ?)
     WHERE (entity, id) IN (SELECT entity, entity_id FROM sync_queue) AND updated_at > ?`,
    [aheadMs, latest, earliest, limit],
  );
}

/**
 * Release 1.0 synced stamps in the future, which the server has since corrected. Each such record is queued under
 * the lowest stamp, so that the server answers with its own version.
 */
export async function yieldFutureRecords(sql: Sql, limit: number, now: number): Promise<void> {
  const synced = 'updated_at > ? AND (entity, id) NOT IN (SELECT entity, entity_id FROM sync_queue)';
  await sql.run(`UPDATE records SET updated_at = 0 WHERE ${synced}`, [limit]);
  await sql.run(
    `INSERT OR IGNORE INTO sync_queue (entity, entity_id, write_id, created_at)
     SELECT entity, id, write_id, ? FROM records WHERE updated_at = 0`,
    [now],
  );
}
