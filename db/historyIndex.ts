import type { SessionLog } from '@/core/model/session';
import { doneSetsOf, placeDone } from '@/core/session/slots';
import { bestsOf } from '@/core/stats/bests';
import { loggedLifts } from '@/core/stats/lifts';
import { workOf } from '@/core/stats/totals';

import type { Param, Sql } from './connection';
import { saveOutings } from './outings';
import { readOpenSessionIds, readSessionLogs, saveOpenSessionIds } from './sessionLogs';
import { sideBySide } from './sideBySide';

/**
 * All-time figures are kept for each block of this length, about 100 days. A change adds up only its own block
 * again, so sessions cost the same in whatever order they arrive, and a read adds up only the blocks.
 */
export const BLOCK_MS = 2 ** 33;

/**
 * Rebuilds the rows that follow from these sessions' sets. History holds every session that has ended with a
 * done set. Says whether History was touched, which a set logged in an open session never does.
 * `restatedIds` are those of the sessions whose own record or end was written.
 */
export async function refreshHistoryIndex(
  sql: Sql,
  sessionIds: readonly string[],
  restatedIds: readonly string[] = sessionIds,
): Promise<boolean> {
  const restated = new Set(restatedIds);
  const open = sessionIds.every((id) => restated.has(id)) ? [] : await readOpenSessionIds(sql);
  const ids = sessionIds.filter((id) => restated.has(id) || !open.includes(id));
  if (ids.length === 0) return false;

  const [all, listed] = await sideBySide([
    readSessionLogs(sql, ids),
    sql.all<{ at: number }>(
      'SELECT started_at AS at FROM json_each(?) CROSS JOIN session_totals ON session_id = value',
      [JSON.stringify(ids)],
    ),
  ]);
  const logs = all.filter((log) => log.session.status !== 'in_progress' && doneSetsOf(log).length > 0);
  await saveOpenSessionIds(sql, ids, all);
  const listedAt = listed.map(({ at }) => at);
  if (logs.length === 0 && listedAt.length === 0) return false;

  await saveOutings(sql, ids, logs);
  for (const table of listedAt.length > 0 ? ['session_totals', 'exercise_results'] : []) {
    await sql.run(`DELETE FROM ${table} WHERE session_id IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(ids),
    ]);
  }
  await insertRows(sql, 'session_totals', logs.map(totalsRow));
  await insertRows(sql, 'exercise_results', logs.flatMap(resultRows));
  await addUpBlocks(sql, [...listedAt, ...logs.map((log) => log.session.startedAt)]);
  return true;
}

async function insertRows(sql: Sql, table: string, rows: readonly Param[][]): Promise<void> {
  const columns = rows[0]?.map((_, index) => `value ->> ${index}`);
  if (columns)
    await sql.run(`INSERT INTO ${table} SELECT ${columns.join()} FROM json_each(?)`, [JSON.stringify(rows)]);
}

function totalsRow(log: SessionLog): Param[] {
  const { id, startedAt, sequence } = log.session;
  const { sets, volumeKg, bodyweightSets, bodyweightReps, heldSec } = workOf(doneSetsOf(log));
  return [id, startedAt, sequence, placeDone(log), sets, volumeKg, bodyweightSets, bodyweightReps, heldSec];
}

function resultRows(log: SessionLog): Param[][] {
  const { id, startedAt } = log.session;
  return loggedLifts(log).flatMap(({ exerciseId, place, sets }, position) => {
    const { weightKg, estimatedMaxKg, reps, seconds, assistKg } = bestsOf(sets);
    if (reps === null && seconds === null) return [];
    return [[id, exerciseId, startedAt, position, place, weightKg, estimatedMaxKg, reps, seconds, assistKg]];
  });
}

function addUpBlocks(sql: Sql, instants: readonly number[]): Promise<void> {
  const openings = new Set(instants.map((at) => at - (at % BLOCK_MS)));
  return sql.run(
    `INSERT OR REPLACE INTO block_totals
     SELECT value, count(session_id), total(set_count), total(volume_kg), total(bodyweight_sets),
            total(bodyweight_reps), total(held_sec)
     FROM json_each(?) LEFT JOIN session_totals ON started_at >= value AND started_at < value + ${BLOCK_MS}
     GROUP BY value`,
    [JSON.stringify([...openings])],
  );
}
