import type { Bests, Measure } from '@/core/stats/bests';
import { TOLERANCE_KG } from '@/core/weights/units';

import type { Sql } from './connection';

/** Where each measure is kept in `exercise_results`, and the function that picks the best of several. */
export const BEST_COLUMNS: Readonly<
  Record<Measure, { readonly column: string; readonly pick: 'max' | 'min' }>
> = {
  weightKg: { column: 'best_weight_kg', pick: 'max' },
  estimatedMaxKg: { column: 'best_max_kg', pick: 'max' },
  reps: { column: 'best_reps', pick: 'max' },
  seconds: { column: 'best_sec', pick: 'max' },
  assistKg: { column: 'least_assist_kg', pick: 'min' },
};

const OTHERS = `SELECT 1 FROM exercise_results AS other
                WHERE other.exercise_id = own.exercise_id AND other.session_id <> own.session_id`;

/** For each exercise of a session, the bests that no other session has matched. A first time has none. */
export function readUnbeaten(sql: Sql, sessionId: string): Promise<(Bests & { exerciseId: string })[]> {
  const unbeaten = Object.entries(BEST_COLUMNS).map(([measure, { column, pick }]) => {
    const lead = pick === 'max' ? `own.${column} - other.${column}` : `other.${column} - own.${column}`;
    return `iif(own.${column} IS NULL OR EXISTS (${OTHERS} AND ${lead} < ${TOLERANCE_KG}), NULL, own.${column}) AS ${measure}`;
  });
  return sql.all(
    `SELECT exercise_id AS exerciseId, ${unbeaten.join()} FROM exercise_results AS own
     WHERE session_id = ? AND EXISTS (${OTHERS}) ORDER BY position`,
    [sessionId],
  );
}
