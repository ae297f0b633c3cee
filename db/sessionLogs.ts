import type { SESSION_SCHEMAS, SessionLog } from '@/core/model/session';
import type { RecordOf } from '@/core/model/entities';
import { sessionOf } from '@/core/session/records';

import { cachedRead, dropCached } from './cachedRead';
import type { Sql } from './connection';

type Parts = { -readonly [E in keyof typeof SESSION_SCHEMAS]?: RecordOf<E>[] };

/** Leaves out a session that is deleted or has not arrived yet. Sets come in order. */
export async function readSessionLogs(sql: Sql, sessionIds: readonly string[]): Promise<SessionLog[]> {
  if (sessionIds.length === 0) return [];
  // The rows come as one text, which is several times quicker to hand over than a page of them one by one.
  const [found] = await sql.all<{ list: string | null }>(
    `SELECT group_concat('[' || json_quote(session_id) || ',"' || entity || '",' || payload || ']') AS list
     FROM records WHERE session_id IN (SELECT value FROM json_each(?)) AND payload IS NOT NULL`,
    [JSON.stringify(sessionIds)],
  );
  const rows: [string, keyof Parts, never][] = JSON.parse(`[${found?.list ?? ''}]`);
  const parts = new Map(sessionIds.map((id): [string, Parts] => [id, {}]));
  for (const [sessionId, entity, record] of rows) (parts.get(sessionId)![entity] ??= []).push(record);
  return [...parts.values()].flatMap(
    ({
      session: [record] = [],
      sessionEnd = [],
      sessionLength = [],
      sessionExercise: exercises = [],
      setLog: sets = [],
    }) => {
      exercises.sort((a, b) => a.order - b.order || a.swapNumber - b.swapNumber || (a.id < b.id ? -1 : 1));
      sets.sort((a, b) => a.setNumber - b.setNumber || a.loggedAt - b.loggedAt || (a.id < b.id ? -1 : 1));
      return record ? [{ session: sessionOf(record, sessionEnd, sessionLength), exercises, sets }] : [];
    },
  );
}

export async function readSessionLog(sql: Sql, sessionId: string): Promise<SessionLog | undefined> {
  return (await readSessionLogs(sql, [sessionId]))[0];
}

export const readOpenSessionIds = cachedRead(['session'], async (sql): Promise<readonly string[]> =>
  (await sql.all<{ id: string }>('SELECT session_id AS id FROM open_sessions')).map((row) => row.id),
);

/** Notes which of these sessions are open, given their logs. */
export async function saveOpenSessionIds(
  sql: Sql,
  sessionIds: readonly string[],
  logs: readonly SessionLog[],
): Promise<void> {
  const openIds = logs.flatMap(({ session }) => (session.status === 'in_progress' ? [session.id] : []));
  await sql.run('DELETE FROM open_sessions WHERE session_id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(sessionIds),
  ]);
  if (openIds.length > 0)
    await sql.run('INSERT INTO open_sessions SELECT value FROM json_each(?)', [JSON.stringify(openIds)]);
  dropCached(sql, 'session');
}
