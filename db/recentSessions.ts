import type { Session } from '@/core/model/session';

import { cachedRead } from './cachedRead';

const LOOK_BACK_SESSIONS = 12;

export type RecentSession = Pick<Session, 'id' | 'startedAt' | 'sequence' | 'rating'>;

/** The last sessions of History in the order that they were done, newest first, whatever their dates say. */
export const readRecentSessions = cachedRead(['history'], (sql) =>
  sql.all<RecentSession>(
    `SELECT totals.session_id AS id, started_at AS startedAt, sequence, payload ->> 'rating' AS rating
     FROM session_totals AS totals LEFT JOIN records ON entity = 'sessionEnd' AND records.id = totals.session_id
     ORDER BY sequence DESC, totals.session_id DESC LIMIT ${LOOK_BACK_SESSIONS}`,
  ),
);
