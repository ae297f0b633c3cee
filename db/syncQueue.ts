import type { RecordVersion } from '@/core/sync/merge';
import type { QueueCounts } from '@/core/sync/status';

import { cachedRead } from './cachedRead';
import type { Sql } from './connection';

function writesOf(versions: readonly RecordVersion[]): string {
  return JSON.stringify(versions.map((version) => [version.entity, version.entityId, version.writeId]));
}

/** One item for each record: a later write takes the earlier one's place. The payload is the record's own. */
export function enqueue(sql: Sql, versions: readonly RecordVersion[], now: number): Promise<void> {
  return sql.run(
    `INSERT OR REPLACE INTO sync_queue (entity, entity_id, write_id, created_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, ? FROM json_each(?)`,
    [now, writesOf(versions)],
  );
}

export async function countQueue(sql: Sql): Promise<QueueCounts> {
  const [counts] = await sql.all<QueueCounts>(
    'SELECT count(*) AS pending, count(*) FILTER (WHERE attempts > 0) AS held FROM sync_queue',
  );
  return counts!;
}

export const readQueueCounts = cachedRead(['queue'], countQueue);

/** The oldest items that are not held. */
export async function readQueued(sql: Sql, limit: number): Promise<RecordVersion[]> {
  const rows = await sql.all<Omit<RecordVersion, 'op' | 'payload'> & { payload: string | null }>(
    `SELECT entity, id AS entityId, updated_at AS updatedAt, write_id AS writeId, payload
     FROM sync_queue CROSS JOIN records USING (entity, write_id)
     WHERE id = entity_id AND attempts = 0 ORDER BY sync_queue.rowid LIMIT ?`,
    [limit],
  );
  return rows.map(({ payload, ...row }) =>
    payload === null
      ? { ...row, op: 'delete', payload }
      : { ...row, op: 'upsert', payload: JSON.parse(payload) },
  );
}

// By write id, so that a record edited while its last version was on the way stays queued.
const THESE_WRITES =
  '(entity, entity_id, write_id) IN (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))';

export function acknowledge(sql: Sql, versions: readonly RecordVersion[]): Promise<void> {
  return sql.run(`DELETE FROM sync_queue WHERE ${THESE_WRITES}`, [writesOf(versions)]);
}

/** Keeps refused items out of later batches until `releaseHeld`. */
export function hold(sql: Sql, versions: readonly RecordVersion[]): Promise<void> {
  return sql.run(`UPDATE sync_queue SET attempts = attempts + 1 WHERE ${THESE_WRITES}`, [writesOf(versions)]);
}

/** Says whether any were held. */
export async function releaseHeld(sql: Sql): Promise<boolean> {
  return (await sql.all('UPDATE sync_queue SET attempts = 0 WHERE attempts > 0 RETURNING 1')).length > 0;
}

/** Removes the items whose write has lost to a version from the server. Says whether there were any. */
export async function dropSuperseded(sql: Sql): Promise<boolean> {
  const dropped = await sql.all(
    `DELETE FROM sync_queue WHERE write_id !=
       (SELECT write_id FROM records WHERE entity = sync_queue.entity AND id = entity_id) RETURNING 1`,
  );
  return dropped.length > 0;
}

export function enqueueEverything(sql: Sql, now: number): Promise<void> {
  return sql.run(
    `INSERT OR REPLACE INTO sync_queue (entity, entity_id, write_id, created_at)
     SELECT entity, id, write_id, ? FROM records`,
    [now],
  );
}
