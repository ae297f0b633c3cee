import { measuresFor, type Measure } from '@/core/stats/lifts';
import type { Point } from '@/core/stats/series';
import type { Catalogue } from '@/core/model/exercise';
import {
  readChartedExercises,
  readExerciseSeries,
  readVolumeSeries,
  type ChartedExercise,
} from '@/db/historyCharts';
import type { DeviceDb } from '@/db/database';

export type { ChartedExercise };

export function loadVolumeChart(db: DeviceDb, from: number): Promise<Point[]> {
  return db.read((sql) => readVolumeSeries(sql, from));
}

export interface ExerciseChartSet {
  readonly lifts: readonly ChartedExercise[];
  readonly exerciseId: string;
  /** Only the measures that have a point in the range. */
  readonly charts: readonly { readonly measure: Measure; readonly points: readonly Point[] }[];
}

/** The charts of the chosen exercise, or else of the latest one. Null while History holds none. */
export function loadExerciseCharts(
  db: DeviceDb,
  { catalogue, chosenId, from }: { catalogue: Catalogue; chosenId: string | null; from: number },
): Promise<ExerciseChartSet | null> {
  return db.read(async (sql) => {
    const lifts = await readChartedExercises(sql);
    const exerciseId = (lifts.find((lift) => lift.exerciseId === chosenId) ?? lifts[0])?.exerciseId;
    if (exerciseId === undefined) return null;
    const charts = [];
    for (const measure of measuresFor(catalogue.get(exerciseId).load)) {
      const points = await readExerciseSeries(sql, exerciseId, measure, from);
      if (points.length > 0) charts.push({ measure, points });
    }
    return { lifts, exerciseId, charts };
  });
}
