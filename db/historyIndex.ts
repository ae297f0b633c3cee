import { volumeKg } from '@/core/model/session';

import type { Sql } from './connection';
import { readSessionLogs } from './sessionLogs';

/**
 * Rebuilds the rows that follow from these sessions' sets. History holds every session that has ended with a
 * done set. Says whether History was touched, which a set logged in an open session never does.
 */
export async function refreshHistoryIndex(sql: Sql, sessionIds: readonly string[]): Promise<boolean> {
  const affected = await sql.all<{ id: string }>(
    `SELECT records.id FROM json_each(?) CROSS JOIN records ON entity = 'session' AND records.id = value
     WHERE payload ->> 'status' != 'in_progress' OR records.id IN (SELECT session_id FROM session_totals)`,
    [JSON.stringify(sessionIds)],
  );
  if (affected.length === 0) return false;
  const ids = affected.map((row) => row.id);
  const totals = [];
  const lifts = [];
  for (const { session, exercises, sets } of await readSessionLogs(sql, ids)) {
    const done = sets.filter((set) => set.done);
    if (session.status === 'in_progress' || done.length === 0) continue;
    totals.push([session.id, session.startedAt, done.length, volumeKg(done)]);
    const performed = exercises.filter((exercise) =>
      done.some((set) => set.sessionExerciseId === exercise.id),
    );
    for (const exerciseId of new Set(performed.map((exercise) => exercise.exerciseId))) {
      lifts.push([session.id, exerciseId, session.startedAt]);
    }
  }
  for (const table of ['session_totals', 'lift_results']) {
    await sql.run(`DELETE FROM ${table} WHERE session_id IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(ids),
    ]);
  }
  await sql.run(
    'INSERT INTO session_totals SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)',
    [JSON.stringify(totals)],
  );
  await sql.run('INSERT INTO lift_results SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)', [
    JSON.stringify(lifts),
  ]);
  return true;
}
