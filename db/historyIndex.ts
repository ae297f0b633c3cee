import { volumeKg, type SessionLog } from '@/core/model/session';
import { doneSetsOf } from '@/core/session/slots';
import { bestsOf, loggedLifts } from '@/core/stats/lifts';

import type { Param, Sql } from './connection';
import { saveOutings } from './outings';
import { readSessionLogs, saveOpenSessionIds } from './sessionLogs';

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
  const affected = await sql.all<{ id: string; listedAt: number | null }>(
    `SELECT value AS id, started_at AS listedAt
     FROM json_each(?) LEFT JOIN session_totals ON session_id = value
     WHERE value NOT IN open_sessions OR value IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(sessionIds), JSON.stringify(restatedIds)],
  );
  if (affected.length === 0) return false;

  const ids = affected.map((row) => row.id);
  const all = await readSessionLogs(sql, ids);
  const logs = all.filter((log) => log.session.status !== 'in_progress' && doneSetsOf(log).length > 0);
  await saveOpenSessionIds(sql, ids, all);
  if (logs.length === 0 && affected.every((row) => row.listedAt === null)) return false;
  await saveOutings(sql, ids, logs);
  for (const table of ['session_totals', 'exercise_results']) {
    await sql.run(`DELETE FROM ${table} WHERE session_id IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(ids),
    ]);
  }
  await sql.run(
    `INSERT INTO session_totals (session_id, started_at, set_count, volume_kg, sequence)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [JSON.stringify(logs.map(totalsRow))],
  );
  await sql.run(
    `INSERT INTO exercise_results
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
     FROM json_each(?)`,
    [JSON.stringify(logs.flatMap(liftRows))],
  );
  const times = [
    ...affected.flatMap((row) => row.listedAt ?? []),
    ...logs.map((log) => log.session.startedAt),
  ];
  if (times.length > 0) await carryTotalsForward(sql, Math.min(...times));
  return true;
}

function totalsRow(log: SessionLog): Param[] {
  const done = doneSetsOf(log);
  return [log.session.id, log.session.startedAt, done.length, volumeKg(done), log.session.sequence];
}

function liftRows(log: SessionLog): Param[][] {
  const { id, startedAt } = log.session;
  return loggedLifts(log).map(({ exerciseId, sets }, position) => {
    const best = bestsOf(sets);
    return [id, exerciseId, startedAt, position, best.weightKg, best.estimatedMaxKg, best.reps];
  });
}

/** Rewrites the all-time totals of the sessions from this instant on: one row, when a new session ends. */
function carryTotalsForward(sql: Sql, from: number): Promise<void> {
  return sql.run(
    `UPDATE session_totals SET
       sessions_so_far = coalesce(earlier.sessions_so_far, 0) + since.sessions,
       sets_so_far = coalesce(earlier.sets_so_far, 0) + since.sets,
       volume_so_far_kg = coalesce(earlier.volume_so_far_kg, 0) + since.volume_kg
     FROM (
       SELECT session_id, count(*) OVER upto AS sessions, sum(set_count) OVER upto AS sets,
              sum(volume_kg) OVER upto AS volume_kg
       FROM session_totals WHERE started_at >= ? WINDOW upto AS (ORDER BY started_at, session_id)
     ) AS since
     LEFT JOIN (
       SELECT * FROM session_totals WHERE started_at < ? ORDER BY started_at DESC, session_id DESC LIMIT 1
     ) AS earlier
     WHERE session_totals.session_id = since.session_id`,
    [from, from],
  );
}
