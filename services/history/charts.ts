import { measuresFor, type Measure } from '@/core/stats/lifts';
import type { Point } from '@/core/stats/series';
import type { Catalogue } from '@/core/model/exercise';
import { readChartedLifts, readLiftSeries, readVolumeSeries, type ChartedLift } from '@/db/historyCharts';
import type { Store } from '@/db/store';

export type { ChartedLift };

export function loadVolumeChart(store: Store, from: number): Promise<Point[]> {
  return store.read((sql) => readVolumeSeries(sql, from));
}

export interface LiftCharts {
  readonly lifts: readonly ChartedLift[];
  readonly exerciseId: string;
  /** Only the measures that have a point in the range. */
  readonly charts: readonly { readonly measure: Measure; readonly points: readonly Point[] }[];
}

/** The charts of the chosen exercise, or else of the latest one. Null while History holds none. */
export function loadLiftCharts(
  store: Store,
  { catalogue, chosenId, from }: { catalogue: Catalogue; chosenId: string | null; from: number },
): Promise<LiftCharts | null> {
  return store.read(async (sql) => {
    const lifts = await readChartedLifts(sql);
    const exerciseId = (lifts.find((lift) => lift.exerciseId === chosenId) ?? lifts[0])?.exerciseId;
    if (exerciseId === undefined) return null;
    const charts = [];
    for (const measure of measuresFor(catalogue.get(exerciseId).load)) {
      const points = await readLiftSeries(sql, exerciseId, measure, from);
      if (points.length > 0) charts.push({ measure, points });
    }
    return { lifts, exerciseId, charts };
  });
}
