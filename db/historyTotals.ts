import type { Session } from '@/core/model/session';
import type { Totals, Work } from '@/core/stats/totals';
import type { Period } from '@/core/stats/week';

import { cachedRead } from './cachedRead';
import type { Sql } from './connection';

export type ListCursor = Pick<Session, 'id' | 'startedAt'>;
/** Its place is where most of its sets were done. */
export type ListedSession = ListCursor &
  Work &
  Pick<Session, 'name' | 'focus' | 'place' | 'source' | 'rating'>;

/** Newest first, from the session before the cursor. */
export function readListedSessions(
  sql: Sql,
  after: ListCursor | null,
  limit: number,
): Promise<ListedSession[]> {
  return sql.all(
    `SELECT id, started_at AS startedAt, place, set_count AS sets, volume_kg AS volumeKg,
            bodyweight_sets AS bodyweightSets, bodyweight_reps AS bodyweightReps, held_sec AS heldSec,
            payload ->> 'name' AS name, payload ->> 'focus' AS focus, payload ->> 'source' AS source,
            (SELECT payload ->> 'rating' FROM records WHERE entity = 'sessionEnd' AND id = totals.session_id) AS rating
     FROM session_totals AS totals CROSS JOIN records ON entity = 'session' AND id = totals.session_id
     WHERE (started_at, totals.session_id) < (?, ?)
     ORDER BY started_at DESC, totals.session_id DESC LIMIT ?`,
    [after?.startedAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? '', limit],
  );
}

const SUMS = `total(set_count) AS sets, total(volume_kg) AS volumeKg, total(bodyweight_sets) AS bodyweightSets,
              total(bodyweight_reps) AS bodyweightReps, total(held_sec) AS heldSec`;

export const readAllTimeTotals = cachedRead(['history'], async (sql) => {
  const [totals] = await sql.all<Totals>(`SELECT total(sessions) AS sessions, ${SUMS} FROM block_totals`);
  return totals!;
});

/** For each period, the sessions that started in it. It adds them up, so keep the periods to weeks. */
export function readPeriodTotals(sql: Sql, periods: readonly Period[]): Promise<Totals[]> {
  return sql.all(
    `SELECT count(session_id) AS sessions, ${SUMS}
     FROM json_each(?) LEFT JOIN session_totals ON started_at >= value ->> 0 AND started_at < value ->> 1
     GROUP BY key ORDER BY key`,
    [JSON.stringify(periods)],
  );
}

/** Null while History is empty. */
export async function readFirstSessionAt(sql: Sql): Promise<number | null> {
  const [first] = await sql.all<{ at: number | null }>('SELECT min(started_at) AS at FROM session_totals');
  return first!.at;
}

/** The sequence of the last other session that is dated before this one, or 0. */
export async function readSequenceBefore(sql: Sql, { id, startedAt }: ListCursor): Promise<number> {
  const [before] = await sql.all<{ sequence: number }>(
    'SELECT sequence FROM session_totals WHERE started_at < ? AND session_id <> ? ORDER BY started_at DESC LIMIT 1',
    [startedAt, id],
  );
  return before?.sequence ?? 0;
}
