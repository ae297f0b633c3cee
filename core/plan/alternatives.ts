import { fitsKit, type Exercise } from '../model/exercise';
import { kitAt, type TrainingState } from '../model/state';
import { needsWeight, type Place } from '../model/vocabulary';
import { rankBy } from './ranking';

interface Wanted {
  readonly exerciseId: string;
  readonly place: Place;
  readonly exclude: readonly string[];
}

/** Exercises of the same pattern that fit the kit at a place, the closest first. */
export function alternativesFor(
  state: Pick<TrainingState, 'catalogue' | 'profile' | 'preferences'>,
  { exerciseId, place, exclude }: Wanted,
): Exercise[] {
  const { catalogue } = state;
  const current = catalogue.get(exerciseId);
  const fitting = catalogue.exercises.filter(
    (other) =>
      other.pattern === current.pattern &&
      other.id !== exerciseId &&
      !exclude.includes(other.id) &&
      fitsKit(other, kitAt(state, place)),
  );
  return rankBy(fitting, (other) => [
    other.isCompound !== current.isCompound,
    other.family !== current.family,
    needsWeight(other.load) !== needsWeight(current.load),
    other.id !== current.easierId && other.id !== current.harderId,
    Math.abs(other.difficulty - current.difficulty) > 1,
    other.load !== current.load,
  ]);
}
