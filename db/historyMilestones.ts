import { MILESTONES_KG } from '@/core/stats/milestones';
import { TOLERANCE_KG } from '@/core/weights/units';

import type { Sql } from './connection';

export interface MilestoneStanding {
  readonly thresholdKg: number;
  /** The start of the session that reached it. */
  readonly reachedAt: number | null;
  readonly sessionId: string | null;
}

/** Every milestone, lightest first, as it follows from the sets now. */
export function readMilestones(sql: Sql): Promise<MilestoneStanding[]> {
  return sql.all(
    `SELECT value AS thresholdKg, started_at AS reachedAt, session_id AS sessionId
     FROM json_each(?) LEFT JOIN session_totals ON session_totals.rowid = (
       SELECT rowid FROM session_totals WHERE volume_so_far_kg >= value - ?
       ORDER BY volume_so_far_kg, sessions_so_far LIMIT 1
     )
     ORDER BY value`,
    [JSON.stringify(MILESTONES_KG), TOLERANCE_KG],
  );
}
