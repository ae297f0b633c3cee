import { IMPORT_PREFIX, NAME_KEY_LENGTH } from '@/core/import/ids';
import type { Matches } from '@/core/import/matching';
import type { HeldSession } from '@/core/import/overlap';
import type { Edit } from '@/core/model/edits';
import type { Entity } from '@/core/model/entities';
import type { SetLog } from '@/core/model/session';

import type { Sql } from './connection';

/** The records of one entity that imports made, in the sessions that History holds. */
function imported(entity: string): string {
  return `records CROSS JOIN session_totals USING (session_id)
    WHERE entity = '${entity}' AND id GLOB '${IMPORT_PREFIX}*' AND payload IS NOT NULL`;
}

// Few sets have the field, and looking for its name is much quicker than parsing them all.
const ADDED_SETS = `${imported('setLog')} AND instr(payload, '"importedAt"') AND payload ->> 'done'`;

export function readHeldSessions(sql: Sql): Promise<HeldSession[]> {
  return sql.all(
    `SELECT session_id AS id, started_at AS startedAt, set_count AS setCount
     FROM session_totals ORDER BY started_at, session_id`,
  );
}

/** Where each name landed in earlier imports. */
export async function readEarlierMatches(sql: Sql): Promise<Matches> {
  const rows = await sql.all<{ nameKey: string; exerciseId: string }>(
    `SELECT substr(id, -${NAME_KEY_LENGTH}) AS nameKey, payload ->> 'exerciseId' AS exerciseId, max(started_at)
     FROM ${imported('sessionExercise')} GROUP BY nameKey`,
  );
  return Object.fromEntries(rows.map((row) => [row.nameKey, row.exerciseId]));
}

export async function readExercisesInHistory(sql: Sql): Promise<Set<string>> {
  const rows = await sql.all<{ id: string }>('SELECT DISTINCT exercise_id AS id FROM exercise_results');
  return new Set(rows.map((row) => row.id));
}

/** What is stored under these session ids, whether or not the session itself is deleted. */
export async function readParts(sql: Sql, sessionIds: readonly string[]): Promise<Edit[]> {
  const rows = await sql.all<{ entity: Entity; id: string; payload: string }>(
    `SELECT entity, id, payload FROM records
     WHERE session_id IN (SELECT value FROM json_each(?)) AND payload IS NOT NULL`,
    [JSON.stringify(sessionIds)],
  );
  return rows.map(({ entity, id, payload }) => ({ entity, id, record: JSON.parse(payload) }));
}

export interface PastImport {
  readonly importedAt: number;
  readonly sessions: number;
  /** Sets that it added to sessions which an earlier import brought. */
  readonly addedSets: number;
}

/** Newest first. */
export function readPastImports(sql: Sql): Promise<PastImport[]> {
  return sql.all(
    `SELECT importedAt, sum(isSession) AS sessions, sum(NOT isSession) AS addedSets FROM (
       SELECT payload ->> 'importedAt' AS importedAt, 1 AS isSession FROM ${imported('session')}
       UNION ALL SELECT payload ->> 'importedAt', 0 FROM ${ADDED_SETS}
     ) WHERE importedAt IS NOT NULL GROUP BY importedAt ORDER BY importedAt DESC`,
  );
}

export async function readImport(
  sql: Sql,
  importedAt: number,
): Promise<{ sessionIds: string[]; addedSets: SetLog[] }> {
  const ofThisImport = `AND payload ->> 'importedAt' = ?`;
  const sessions = await sql.all<{ id: string }>(`SELECT id FROM ${imported('session')} ${ofThisImport}`, [
    importedAt,
  ]);
  const sets = await sql.all<{ payload: string }>(`SELECT payload FROM ${ADDED_SETS} ${ofThisImport}`, [
    importedAt,
  ]);
  return {
    sessionIds: sessions.map(({ id }) => id),
    addedSets: sets.map(({ payload }) => JSON.parse(payload)),
  };
}
