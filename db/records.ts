import type { Entity, RecordOf } from '@/core/model/entities';
import { SESSION_SCHEMAS } from '@/core/model/session';
import type { RecordVersion, Stamp } from '@/core/sync/merge';

import type { Sql } from './connection';

export type RecordKey = Pick<RecordVersion, 'entity' | 'entityId'>;

export async function readRecord<E extends Entity>(
  sql: Sql,
  entity: E,
  id: string,
): Promise<RecordOf<E> | undefined> {
  const [row] = await sql.all<{ payload: string }>(
    'SELECT payload FROM records WHERE entity = ? AND id = ? AND payload IS NOT NULL',
    [entity, id],
  );
  return row && JSON.parse(row.payload);
}

/** Only for the entities whose number does not grow with the history. */
export async function readAll<E extends 'note' | 'milestone'>(sql: Sql, entity: E): Promise<RecordOf<E>[]> {
  const rows = await sql.all<{ payload: string }>(
    'SELECT payload FROM records WHERE entity = ? AND payload IS NOT NULL',
    [entity],
  );
  return rows.map((row) => JSON.parse(row.payload));
}

export function keyOf(key: RecordKey): string {
  return `${key.entity}/${key.entityId}`;
}

export type Held = Stamp & { readonly payload: string | null };

/** What is held for these records, by `keyOf`. */
export async function readHeld(sql: Sql, keys: readonly RecordKey[]): Promise<Map<string, Held>> {
  const rows = await sql.all<RecordKey & Held>(
    `SELECT entity, records.id AS entityId, updated_at AS updatedAt, write_id AS writeId, payload
     FROM json_each(?) CROSS JOIN records ON entity = value ->> 0 AND records.id = value ->> 1`,
    [JSON.stringify(keys.map((key) => [key.entity, key.entityId]))],
  );
  return new Map(rows.map((row) => [keyOf(row), row]));
}

export function sessionIdOf({ entity, entityId, payload }: RecordVersion): string | null {
  if (entity === 'session') return entityId;
  return entity in SESSION_SCHEMAS && payload && 'sessionId' in payload ? String(payload.sessionId) : null;
}

export function writeVersions(sql: Sql, versions: readonly RecordVersion[]): Promise<void> {
  const rows = versions.map((version) => [
    version.entity,
    version.entityId,
    sessionIdOf(version),
    version.updatedAt,
    version.writeId,
    version.op === 'delete' ? null : version.payload,
  ]);
  return sql.run(
    `INSERT OR REPLACE INTO records (entity, id, session_id, updated_at, write_id, payload)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
