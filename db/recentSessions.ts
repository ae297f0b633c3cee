import type { SessionLog } from '@/core/model/session';
import type { RecentSession } from '@/core/session/news';

import type { Sql } from './connection';
import { readSessionLogs } from './sessionLogs';

/** Two turns of the longest rotation, which covers training at two places in turn. */
export const LOOK_BACK_SESSIONS = 12;

/** The newest sessions of History, newest first. */
export async function readRecentSessions(sql: Sql, count: number): Promise<RecentSession[]> {
  const rows = await sql.all<{ payload: string; exerciseIds: string }>(
    `SELECT payload,
       (SELECT json_group_array(exercise_id) FROM lift_results WHERE session_id = totals.session_id) AS exerciseIds
     FROM session_totals AS totals CROSS JOIN records ON entity = 'session' AND records.id = totals.session_id
     ORDER BY totals.started_at DESC, totals.session_id DESC LIMIT ?`,
    [count],
  );
  return rows.map((row) => ({ session: JSON.parse(row.payload), exerciseIds: JSON.parse(row.exerciseIds) }));
}

/** The newest sessions in which an exercise was done, newest first. */
export async function readOutings(sql: Sql, exerciseId: string, count: number): Promise<SessionLog[]> {
  const rows = await sql.all<{ id: string }>(
    'SELECT session_id AS id FROM lift_results WHERE exercise_id = ? ORDER BY started_at DESC LIMIT ?',
    [exerciseId, count],
  );
  return readSessionLogs(
    sql,
    rows.map((row) => row.id),
  );
}
