import { MILESTONES_KG } from '@/core/stats/milestones';
import { TOLERANCE_KG } from '@/core/weights/units';

import { cachedRead } from './cachedRead';
import { BLOCK_MS } from './historyIndex';

export interface MilestoneStanding {
  readonly thresholdKg: number;
  /** The start of the session that reached it. */
  readonly reachedAt: number | null;
  readonly sessionId: string | null;
}

/** Every milestone, lightest first, as it follows from the sets now. Only the block that reached one is walked. */
export const readMilestones = cachedRead(['history'], (sql) =>
  sql.all<MilestoneStanding>(
    `WITH blocks AS MATERIALIZED (
       SELECT opens_at, volume_kg, sum(volume_kg) OVER (ORDER BY opens_at) AS lifetime_kg FROM block_totals
     ),
     crossings AS (
       SELECT value AS threshold_kg, min(opens_at) AS opens_at, value - (lifetime_kg - volume_kg) AS short_kg
       FROM json_each(?) LEFT JOIN blocks ON lifetime_kg >= value - ${TOLERANCE_KG} GROUP BY value
     ),
     walked AS (
       SELECT threshold_kg, short_kg, started_at, session_id,
              sum(volume_kg) OVER (PARTITION BY threshold_kg ORDER BY started_at, session_id) AS added_kg,
              row_number() OVER (PARTITION BY threshold_kg ORDER BY started_at, session_id) AS step
       FROM crossings LEFT JOIN session_totals ON started_at >= opens_at AND started_at < opens_at + ${BLOCK_MS}
     )
     SELECT threshold_kg AS thresholdKg, started_at AS reachedAt, session_id AS sessionId
     FROM (
       SELECT threshold_kg, started_at, session_id, min(step) FROM walked
       WHERE session_id IS NULL OR added_kg >= short_kg - 2 * ${TOLERANCE_KG} GROUP BY threshold_kg
     )
     ORDER BY threshold_kg`,
    [JSON.stringify(MILESTONES_KG)],
  ),
);
