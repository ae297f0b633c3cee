import type { Catalogue } from '@/core/model/exercise';
import { measuresFor, type Measure } from '@/core/stats/bests';
import type { Point } from '@/core/stats/series';
import type { Period } from '@/core/stats/week';
import type { DeviceDb } from '@/db/database';
import {
  readChartedExercises,
  readExerciseSeries,
  readWorkSeries,
  type ChartedExercise,
  type WorkMeasure,
} from '@/db/historyCharts';
import { readAllTimeTotals } from '@/db/historyTotals';

export type { ChartedExercise, WorkMeasure };

export interface Chart<M> {
  readonly measure: M;
  readonly points: readonly Point[];
}

/** Only the measures that have a point. */
async function chartsOf<M>(
  measures: readonly M[],
  read: (measure: M) => Promise<Point[]>,
): Promise<Chart<M>[]> {
  const charts = [];
  for (const measure of measures) charts.push({ measure, points: await read(measure) });
  return charts.filter(({ points }) => points.length > 0);
}

/** Each session's volume, and beside it the bodyweight reps and the time held. */
export function loadWorkCharts(db: DeviceDb, range: Period): Promise<Chart<WorkMeasure>[]> {
  return db.read(async (sql) => {
    const allTime = await readAllTimeTotals(sql);
    const measures = (['volumeKg', 'bodyweightReps', 'heldSec'] as const).filter((each) => allTime[each] > 0);
    return chartsOf(measures, (measure) => readWorkSeries(sql, measure, range));
  });
}

export interface ExerciseChartSet {
  readonly exercises: readonly ChartedExercise[];
  readonly exerciseId: string;
  readonly charts: readonly Chart<Measure>[];
}

/** The charts of the chosen exercise, or else of the latest one. Null while History holds none. */
export function loadExerciseCharts(
  db: DeviceDb,
  { catalogue, chosenId, range }: { catalogue: Catalogue; chosenId: string | null; range: Period },
): Promise<ExerciseChartSet | null> {
  return db.read(async (sql) => {
    const exercises = await readChartedExercises(sql, range[1]);
    const exerciseId = (exercises.find((each) => each.exerciseId === chosenId) ?? exercises[0])?.exerciseId;
    if (exerciseId === undefined) return null;
    const charts = await chartsOf(measuresFor(catalogue.get(exerciseId)), (measure) =>
      readExerciseSeries(sql, exerciseId, measure, range),
    );
    return { exercises, exerciseId, charts };
  });
}
