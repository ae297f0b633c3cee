import type { Measure } from '@/core/stats/bests';
import { MAX_POINTS, periodsBetween, type Point } from '@/core/stats/series';
import type { Period } from '@/core/stats/week';

import type { Param, Sql } from './connection';
import { BEST_COLUMNS } from './historyBests';

interface Series {
  /** A table and a condition: one row for each session to chart. */
  readonly rows: string;
  readonly params: readonly Param[];
  readonly column: string;
  /** Makes the date, the value and the place of one point out of a period's rows. */
  readonly summary: string;
}

/** Every session while they fit on a chart, and else one point for each period that holds any. */
async function readSeries(
  sql: Sql,
  { rows, params, column, summary }: Series,
  range: Period,
): Promise<Point[]> {
  const inRange = `${rows} AND started_at >= ? AND started_at < ?`;
  const first = await sql.all<Point>(
    `SELECT started_at AS at, ${column} AS value, place, 1 AS sessions FROM ${inRange}
     ORDER BY started_at, session_id LIMIT ${MAX_POINTS + 1}`,
    [...params, ...range],
  );
  if (first.length <= MAX_POINTS) return first;
  const [last] = await sql.all<{ at: number }>(`SELECT max(started_at) AS at FROM ${inRange}`, [
    ...params,
    ...range,
  ]);
  return sql.all(
    `WITH periods AS MATERIALIZED (SELECT value ->> 0 AS opens, min(value ->> 1, ?) AS closes FROM json_each(?)),
     points AS MATERIALIZED (
       SELECT (SELECT json_array(${summary}, count(*)) FROM ${rows} AND started_at >= opens AND started_at < closes) AS point
       FROM periods
     )
     SELECT point ->> 0 AS at, point ->> 1 AS value, point ->> 2 AS place, point ->> 3 AS sessions
     FROM points WHERE sessions > 0 ORDER BY at`,
    [range[1], JSON.stringify(periodsBetween(first[0]!.at, last!.at)), ...params],
  );
}

const WORK_COLUMNS = {
  volumeKg: 'volume_kg',
  bodyweightReps: 'bodyweight_reps',
  heldSec: 'held_sec',
} as const;
export type WorkMeasure = keyof typeof WORK_COLUMNS;

/** Each session's total. A period shows its mean. A session with no such work is no point. */
export function readWorkSeries(sql: Sql, measure: WorkMeasure, range: Period): Promise<Point[]> {
  const column = WORK_COLUMNS[measure];
  const summary = `max(started_at), avg(${column}), iif(min(place) = max(place), place, NULL)`;
  return readSeries(sql, { rows: `session_totals WHERE ${column} > 0`, params: [], column, summary }, range);
}

/** Each session's best. A period shows its best, with the day and the place of it. */
export function readExerciseSeries(
  sql: Sql,
  exerciseId: string,
  measure: Measure,
  range: Period,
): Promise<Point[]> {
  const { column, pick } = BEST_COLUMNS[measure];
  const rows = `exercise_results WHERE exercise_id = ? AND ${column} IS NOT NULL`;
  const summary = `started_at, ${pick}(${column}), place`;
  return readSeries(sql, { rows, params: [exerciseId], column, summary }, range);
}

export interface ChartedExercise {
  readonly exerciseId: string;
  readonly lastAt: number;
}

/** Every exercise done before `until`, the latest session's first. It hops through the index, one at a time. */
export function readChartedExercises(sql: Sql, until: number): Promise<ChartedExercise[]> {
  return sql.all(
    `WITH RECURSIVE exercises (id) AS (
       SELECT min(exercise_id) FROM exercise_results
       UNION ALL
       SELECT (SELECT min(exercise_id) FROM exercise_results WHERE exercise_id > id) FROM exercises WHERE id IS NOT NULL
     )
     SELECT exercise_id AS exerciseId, started_at AS lastAt
     FROM exercises CROSS JOIN exercise_results ON exercise_id = id AND started_at = (
       SELECT max(started_at) FROM exercise_results WHERE exercise_id = id AND started_at < ?
     )
     GROUP BY exercise_id ORDER BY started_at DESC, min(position)`,
    [until],
  );
}
