import type { LiftTarget } from '../model/change';
import type { Exercise } from '../model/exercise';
import { progressId, type LiftProgress } from '../model/progress';
import type { TrainingState } from '../model/state';
import { GOAL_RANGE, needsWeight, type Place } from '../model/vocabulary';
import { equivalentKg } from '../weights/epley';
import { loadableFor } from '../weights/loadable';

import { startOfRange } from './reps';

export function targetOf(
  lift: Omit<LiftTarget, 'weightKg'> & Pick<LiftProgress, 'targetWeightKg'>,
): LiftTarget {
  const { exerciseId, targetWeightKg, repMin, repMax, targetReps } = lift;
  return { exerciseId, weightKg: targetWeightKg, repMin, repMax, targetReps };
}

/** Starting weights for the experienced are in truest proportion: the empty bar props up a beginner's. */
export function typicalKg(exercise: Exercise): number {
  return exercise.startWeightKg.experienced;
}

/** A first weight for `reps`: in proportion to the lift that it replaces where the two compare. */
function guessKg(state: TrainingState, exercise: Exercise, reps: number, replaces?: LiftTarget): number {
  if (replaces) {
    const known = state.catalogue.get(replaces.exerciseId);
    if (needsWeight(known.load) && typicalKg(known) > 0 && known.isCompound === exercise.isCompound) {
      return equivalentKg(
        (replaces.weightKg * typicalKg(exercise)) / typicalKg(known),
        replaces.repMin,
        reps,
      );
    }
  }
  return equivalentKg(exercise.startWeightKg[state.profile.experience], GOAL_RANGE.muscle.repMin, reps);
}

/**
 * An exercise's target at a place, under today's goal, units and rack: what is remembered there, else what is
 * known at the other place, else a guess. Whatever has not been lifted as it stands is rounded down.
 */
export function recall(
  state: TrainingState,
  place: Place,
  exerciseId: string,
  replaces?: LiftTarget,
): { readonly target: LiftTarget; readonly isGuess: boolean } {
  const exercise = state.catalogue.get(exerciseId);
  const loadable = loadableFor(state.preferences, place, exercise.load);
  const range = GOAL_RANGE[state.profile.goal];
  const here = state.progress[progressId(place, exerciseId)];
  const known = here ?? state.progress[progressId(place === 'gym' ? 'home' : 'gym', exerciseId)];
  const isGuess = !here || here.isGuess === true;
  // Reps that stood in for weight turn back into weight under another goal, or with another place's weights.
  const addedReps =
    known && needsWeight(exercise.load) ? Math.max(0, known.targetReps - GOAL_RANGE[known.goal].repMax) : 0;

  if (known?.goal === state.profile.goal && (here || addedReps === 0)) {
    const weightKg = (here ? loadable.nearest : loadable.atMost)(known.targetWeightKg);
    return { target: { ...targetOf(known), weightKg }, isGuess };
  }
  const weightKg = known
    ? equivalentKg(known.targetWeightKg, known.repMin + addedReps, range.repMin)
    : guessKg(state, exercise, range.repMin, replaces);
  return { target: startOfRange(exerciseId, loadable.atMost(weightKg), range), isGuess };
}
