import type { Session } from '@/core/model/session';
import { NO_TOTALS, type Totals } from '@/core/stats/week';

import type { Sql } from './connection';

export type ListedSession = Pick<Session, 'id' | 'startedAt' | 'name' | 'focus' | 'rating'> & {
  readonly volumeKg: number;
};
export type ListCursor = Pick<Session, 'id' | 'startedAt'>;

/** Newest first, from the session before the cursor. */
export function readListedSessions(
  sql: Sql,
  after: ListCursor | null,
  limit: number,
): Promise<ListedSession[]> {
  return sql.all(
    `SELECT id, started_at AS startedAt, volume_kg AS volumeKg, payload ->> 'name' AS name,
            payload ->> 'focus' AS focus,
            (SELECT payload ->> 'rating' FROM records WHERE entity = 'sessionEnd' AND id = session_totals.session_id) AS rating
     FROM session_totals CROSS JOIN records ON entity = 'session' AND id = session_totals.session_id
     WHERE (started_at, session_totals.session_id) < (?, ?)
     ORDER BY started_at DESC, session_totals.session_id DESC LIMIT ?`,
    [after?.startedAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? '', limit],
  );
}

export async function readAllTimeTotals(sql: Sql): Promise<Totals> {
  const [latest] = await sql.all<Totals>(
    `SELECT sessions_so_far AS sessions, sets_so_far AS sets, volume_so_far_kg AS volumeKg
     FROM session_totals ORDER BY started_at DESC, session_id DESC LIMIT 1`,
  );
  return latest ?? NO_TOTALS;
}

/** For each period, the sessions that started in it. It adds them up, so keep the periods to weeks. */
export function readPeriodTotals(sql: Sql, periods: readonly [number, number][]): Promise<Totals[]> {
  return sql.all(
    `SELECT count(session_id) AS sessions, total(set_count) AS sets, total(volume_kg) AS volumeKg
     FROM json_each(?) LEFT JOIN session_totals ON started_at >= value ->> 0 AND started_at < value ->> 1
     GROUP BY key ORDER BY key`,
    [JSON.stringify(periods)],
  );
}
