import type { Entity } from '@/core/model/entities';
import type { Session, SessionExercise, SessionLog, SetLog } from '@/core/model/session';

import type { Sql } from './connection';

interface Parts {
  session?: Session;
  exercises: SessionExercise[];
  sets: SetLog[];
}

/** Leaves out a session that is deleted or has not arrived yet. Exercises and sets come in order. */
export async function readSessionLogs(sql: Sql, sessionIds: readonly string[]): Promise<SessionLog[]> {
  const rows = await sql.all<{ sessionId: string; entity: Entity; payload: string }>(
    `SELECT session_id AS sessionId, entity, payload FROM records
     WHERE session_id IN (SELECT value FROM json_each(?)) AND payload IS NOT NULL`,
    [JSON.stringify(sessionIds)],
  );
  const parts = new Map(sessionIds.map((id): [string, Parts] => [id, { exercises: [], sets: [] }]));
  for (const { sessionId, entity, payload } of rows) {
    const part = parts.get(sessionId)!;
    if (entity === 'session') part.session = JSON.parse(payload);
    else (entity === 'setLog' ? part.sets : part.exercises).push(JSON.parse(payload));
  }
  return [...parts.values()].flatMap(({ session, exercises, sets }) => {
    exercises.sort((a, b) => a.order - b.order || a.swapNumber - b.swapNumber || (a.id < b.id ? -1 : 1));
    sets.sort((a, b) => a.setNumber - b.setNumber || a.loggedAt - b.loggedAt);
    return session ? [{ session, exercises, sets }] : [];
  });
}

export async function readSessionLog(sql: Sql, sessionId: string): Promise<SessionLog | undefined> {
  return (await readSessionLogs(sql, [sessionId]))[0];
}

export async function readOpenSessionIds(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM records INDEXED BY open_sessions
     WHERE entity = 'session' AND payload ->> 'status' = 'in_progress'`,
  );
  return rows.map((row) => row.id);
}
