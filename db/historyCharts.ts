import type { Measure } from '@/core/stats/lifts';
import { MAX_POINTS, periodsBetween, type Point } from '@/core/stats/series';

import type { Param, Sql } from './connection';

interface Series {
  /** A table and a condition: one row for each session to chart. */
  readonly rows: string;
  readonly params: readonly Param[];
  readonly column: string;
  /** One `Point` for each period of a JSON list. It takes the list, then `params`. */
  readonly byPeriod: string;
}

/** Every session while they fit on a chart, and else one point for each period that holds any. */
async function readSeries(
  sql: Sql,
  { rows, params, column, byPeriod }: Series,
  from: number,
): Promise<Point[]> {
  const inRange = `${rows} AND started_at >= ?`;
  const [span] = await sql.all<{ first: number; last: number; crowded: number | null }>(
    `SELECT (SELECT min(started_at) FROM ${inRange}) AS first, (SELECT max(started_at) FROM ${inRange}) AS last,
            (SELECT 1 FROM ${inRange} LIMIT 1 OFFSET ${MAX_POINTS}) AS crowded`,
    [...params, from, ...params, from, ...params, from],
  );
  if (span?.crowded) {
    return sql.all(byPeriod, [JSON.stringify(periodsBetween(span.first, span.last)), ...params]);
  }
  return sql.all(
    `SELECT started_at AS at, ${column} AS value, 1 AS sessions FROM ${inRange} ORDER BY started_at, session_id`,
    [...params, from],
  );
}

const IN_PERIOD = 'started_at >= period.value ->> 0 AND started_at < period.value ->> 1';

function edgeOfPeriod(order: 'ASC' | 'DESC'): string {
  return `(SELECT rowid FROM session_totals WHERE ${IN_PERIOD}
           ORDER BY started_at ${order}, session_id ${order} LIMIT 1)`;
}

/** Each session's volume in kg. A period shows its mean, from the running totals at its two ends. */
export function readVolumeSeries(sql: Sql, from: number): Promise<Point[]> {
  const sessions = '(last.sessions_so_far - first.sessions_so_far + 1)';
  const byPeriod = `
    SELECT last.started_at AS at, ${sessions} AS sessions,
           (last.volume_so_far_kg - first.volume_so_far_kg + first.volume_kg) / ${sessions} AS value
    FROM json_each(?) AS period
    CROSS JOIN session_totals AS first ON first.rowid = ${edgeOfPeriod('ASC')}
    CROSS JOIN session_totals AS last ON last.rowid = ${edgeOfPeriod('DESC')}
    ORDER BY at`;
  return readSeries(
    sql,
    { rows: 'session_totals WHERE true', params: [], column: 'volume_kg', byPeriod },
    from,
  );
}

const COLUMNS: Readonly<Record<Measure, string>> = {
  weightKg: 'best_weight_kg',
  estimatedMaxKg: 'best_max_kg',
  reps: 'best_reps',
};

/** Each session's best. A period shows its best, on the day it was lifted. Nothing lifted is no point. */
export function readExerciseSeries(
  sql: Sql,
  exerciseId: string,
  measure: Measure,
  from: number,
): Promise<Point[]> {
  const column = COLUMNS[measure];
  const rows = `exercise_results WHERE exercise_id = ? AND ${column} > 0`;
  const byPeriod = `
    WITH periods AS MATERIALIZED (SELECT value ->> 0 AS opens, value ->> 1 AS closes FROM json_each(?)),
    bests AS MATERIALIZED (
      SELECT (SELECT json_array(started_at, max(${column}), count(*)) FROM ${rows}
              AND started_at >= opens AND started_at < closes) AS best
      FROM periods
    )
    SELECT best ->> 0 AS at, best ->> 1 AS value, best ->> 2 AS sessions FROM bests WHERE sessions > 0 ORDER BY at`;
  return readSeries(sql, { rows, params: [exerciseId], column, byPeriod }, from);
}

export interface ChartedExercise {
  readonly exerciseId: string;
  readonly lastAt: number;
}

/** Every exercise in History, the latest session's first. It hops through the index, one exercise at a time. */
export function readChartedExercises(sql: Sql): Promise<ChartedExercise[]> {
  return sql.all(
    `WITH RECURSIVE lifts (id) AS (
       SELECT min(exercise_id) FROM exercise_results
       UNION ALL
       SELECT (SELECT min(exercise_id) FROM exercise_results WHERE exercise_id > id) FROM lifts WHERE id IS NOT NULL
     )
     SELECT exercise_id AS exerciseId, started_at AS lastAt
     FROM lifts CROSS JOIN exercise_results ON exercise_results.rowid = (
       SELECT rowid FROM exercise_results WHERE exercise_id = id ORDER BY started_at DESC LIMIT 1
     )
     ORDER BY started_at DESC, position`,
  );
}
