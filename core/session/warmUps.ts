import { scaleOf } from '../adapt/scale';
import type { DoneSet } from '../model/outing';
import type { Prescription } from '../model/prescription';
import type { TrainingState } from '../model/state';
import { needsWeight } from '../model/vocabulary';
import { warmUpSets } from '../weights/barbell';

/** The share of the first work set that each warm-up takes. Any further ones repeat the last. */
const SHARES = [0.5, 0.75];

/** What a warm-up row is filled in with, on the way to the `first` work set. */
export function warmUpRow(
  { catalogue, preferences }: TrainingState,
  { exerciseId, place }: Prescription,
  first: DoneSet,
  index: number,
): DoneSet {
  const exercise = catalogue.get(exerciseId);
  const ramp = exercise.load === 'barbell' ? warmUpSets(preferences, place, first.weightKg) : [];
  const onTheBar = ramp[index] ?? ramp.at(-1);
  if (onTheBar) return onTheBar;
  const scale = scaleOf(preferences, place, exercise);
  const reps = Math.max(1, Math.round(first.reps / 2));
  if (!needsWeight(exercise.load))
    return { weightKg: exercise.load === 'assisted' ? first.weightKg : 0, reps };
  const weightKg = scale.roundDown(first.weightKg * (SHARES[index] ?? SHARES.at(-1)!));
  return { weightKg, reps: index === 0 ? first.reps : reps };
}
