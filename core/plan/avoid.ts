import { removing, saving, type Edit } from '../model/edits';
import type { TrainingState } from '../model/state';
import type { SoreArea } from '../model/vocabulary';

/** "Not for me". */
export function barring(exerciseId: string): Edit[] {
  return saving('barredExercise', [{ id: exerciseId }]);
}

export function unbarring(exerciseId: string): Edit[] {
  return removing('barredExercise', [exerciseId]);
}

/** "This hurts". The exercise that hurt is left out too, even if it is not known for loading that area. */
export function markingSore(
  { catalogue, records }: TrainingState,
  area: SoreArea,
  exerciseId?: string,
): Edit[] {
  const staysIn = (id: string): boolean =>
    !catalogue.get(id).strains.includes(area) && records.barredExercise.every((bar) => bar.id !== id);
  return [
    ...saving('soreArea', [{ id: area }]),
    ...saving('barredExercise', exerciseId && staysIn(exerciseId) ? [{ id: exerciseId, hurts: area }] : []),
  ];
}

export function clearingSore({ records }: TrainingState, area: SoreArea): Edit[] {
  const barred = records.barredExercise.filter(({ hurts }) => hurts === area);
  return [...removing('soreArea', [area]), ...barred.flatMap(({ id }) => unbarring(id))];
}
