import { unparse } from 'papaparse';

import { asTextCell } from '../import/cellText';
import type { Catalogue } from '../model/exercise';
import type { SessionLog } from '../model/session';
import type { Units } from '../model/vocabulary';
import { durationSec } from '../session/length';
import { toKg } from '../weights/units';

/** Named as Strong names them, where it has the column. The mark at the start tells Excel that the file is UTF-8. */
export const CSV_HEADINGS =
  '\uFEFFWorkout #,Date,UTC Offset (min),Workout Name,Duration (sec),Rating,Place,Exercise Name,Exercise ID,' +
  'Set Order,Weight,Assistance,Weight Unit,Reps,Seconds,Notes\r\n';

export interface CsvContext {
  readonly catalogue: Catalogue;
  readonly units: Units;
  /** By exercise id. */
  readonly notes: ReadonlyMap<string, string>;
}

/** One row for each ticked set. `number` counts the sessions from 1. */
export function csvRows(log: SessionLog, number: number, context: CsvContext): string {
  const { session, exercises, sets } = log;
  const { catalogue, units, notes } = context;
  // Six decimals read back as the same weight, where the two on screen would not.
  const weight = (kg: number | undefined): number | undefined =>
    kg && Number((kg / toKg(1, units)).toFixed(6));
  const { startedAt, name, rating } = session;
  const offsetMin = -new Date(startedAt).getTimezoneOffset();
  const date = new Date(startedAt + offsetMin * 60_000).toISOString().slice(0, 19).replace('T', ' ');
  const sessionCells = [number, date, offsetMin, asTextCell(name), durationSec(log), rating];

  const rows = exercises.flatMap(({ id, exerciseId, place }) => {
    let workSets = 0;
    return sets
      .filter((set) => set.done && set.sessionExerciseId === id)
      .map((set) => [
        ...sessionCells,
        place,
        asTextCell(catalogue.get(exerciseId).name),
        asTextCell(exerciseId),
        set.warmUp ? 'W' : ++workSets,
        weight(set.weightKg),
        weight(set.assistKg),
        units,
        set.reps,
        set.seconds,
        asTextCell(notes.get(exerciseId) ?? ''),
      ]);
  });
  return rows.length > 0 ? `${unparse(rows)}\r\n` : '';
}
