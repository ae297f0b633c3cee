import type { Exercise } from '../model/exercise';
import type { TrainingState } from '../model/state';
import { GOAL_RANGE, needsWeight, type Place, type RepRange } from '../model/vocabulary';
import { rankBy } from '../plan/ranking';

import type { Evidence } from './evidence';
import { recallAll, type Recalled } from './recall';
import { effortOf } from './scale';
import { withinRange } from './sets';

/** The catalogue's starting weights are for this range. */
const STARTING_RANGE = GOAL_RANGE.muscle;
/** Until the user is clearly stronger or weaker than the catalogue expects, its guesses stand. */
const CLEAR_DIFFERENCE = 1.15;

/** Starting weights for the experienced are in truest proportion, since the empty bar props up a beginner's. */
export function typicalKg(exercise: Exercise): number {
  return needsWeight(exercise.load) ? exercise.startWeightKg.experienced : 0;
}

/** The weight on `to` that is as hard as `kg` on `from`. Undefined where the two cannot be compared. */
export function convertedKg(kg: number, from: Exercise, to: Exercise): number | undefined {
  const compares = typicalKg(from) > 0 && typicalKg(to) > 0 && from.countedIn === to.countedIn;
  return compares ? (kg * typicalKg(to)) / typicalKg(from) : undefined;
}

/** The weight that the evidence supports for sets in this range. */
export function workingKg(
  { weightKg, reps, kind, asked }: Evidence,
  exercise: Exercise,
  range: RepRange,
): number {
  const { weightFor } = effortOf(exercise);
  if (exercise.countedIn === 'seconds') return weightKg;
  if (kind === 'best')
    return weightFor(weightKg, reps, withinRange(reps, range) === reps ? reps : range.repMax);
  return weightFor(weightKg, Math.min(reps, asked?.usual.repMin ?? reps), range.repMin);
}

/** How many times as strong as the catalogue's guesses the user has proved, trusted more as more lifts agree. */
function strength(
  { catalogue, profile }: TrainingState,
  known: readonly Recalled[],
  wanted: Exercise,
): number {
  let weights = 0;
  let sum = 0;
  for (const { exerciseId, evidence } of known) {
    const exercise = catalogue.get(exerciseId);
    const weight = exercise.pattern === wanted.pattern ? 2 : 1;
    weights += weight;
    sum +=
      weight *
      Math.log(workingKg(evidence, exercise, STARTING_RANGE) / exercise.startWeightKg[profile.experience]);
  }
  const isClear = weights > 0 && Math.abs(sum / weights) > Math.log(CLEAR_DIFFERENCE);
  return isClear ? Math.exp((0.9 * sum) / (weights + 0.4)) : 1;
}

/** A first weight: in proportion to a lift of the same family, or else the catalogue's, scaled in part by the others. */
export function guessKg(state: TrainingState, place: Place, exercise: Exercise, range: RepRange): number {
  const { catalogue, profile } = state;
  const startKg = exercise.startWeightKg[profile.experience];
  if (typicalKg(exercise) === 0) return startKg;
  const known = [...recallAll(state).values()].filter(
    ({ exerciseId, evidence }) =>
      evidence.weightKg > 0 &&
      !(evidence.kind === 'aim' && evidence.isGuess) &&
      typicalKg(catalogue.get(exerciseId)) > 0,
  );
  const family = known.filter(({ exerciseId }) => {
    const other = catalogue.get(exerciseId);
    return other.family === exercise.family && other.countedIn === exercise.countedIn;
  });
  const [closest] = rankBy(family, (lift) => [lift.place !== place, -lift.evidence.sequence]);
  if (closest) {
    const from = catalogue.get(closest.exerciseId);
    return convertedKg(workingKg(closest.evidence, from, range), from, exercise)!;
  }
  const scaledKg = startKg * strength(state, known, exercise);
  return exercise.countedIn === 'seconds'
    ? scaledKg
    : effortOf(exercise).weightFor(scaledKg, STARTING_RANGE.repMin, range.repMin);
}
