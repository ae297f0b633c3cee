import type { LiftTarget } from '../model/change';
import type { Exercise } from '../model/exercise';
import { progressId } from '../model/progress';
import { GOAL_RANGE, needsWeight } from '../model/vocabulary';
import { alternativesFor } from '../plan/alternatives';
import { ladderFor, loweredKg } from '../weights/ladder';

import { recall, typicalKg } from './recall';
import { STRETCH_REPS, stretchedTop, withFewerReps, withinRange } from './reps';
import { asDone, firstOpen, type Move, type Moves, type Situation } from './situation';

/** As it was done, aiming no higher than its lowest set or than before. */
function noHarder(at: Situation): LiftTarget {
  return { ...asDone(at), targetReps: withinRange(Math.min(at.lowest, at.from.targetReps), at.from) };
}

function stepDownTo(at: Situation, exerciseId: string | undefined): Move | undefined {
  if (exerciseId === undefined || !at.canMoveTo(exerciseId)) return undefined;
  const { state, lift, from } = at;
  // An estimate from the weight that was too hard would be too hard as well.
  const managed = { ...from, weightKg: from.weightKg * 0.9, repMin: Math.min(from.repMin, at.lowest) };
  const { target } = recall(state, lift.place, exerciseId, managed);
  const comesBack = progressId(lift.place, exerciseId) in state.progress;
  const stretches = comesBack && state.catalogue.get(exerciseId).load === 'bodyweight';
  return { route: 'variation', to: stretches ? { ...target, repMax: stretchedTop(target) } : target };
}

/** How heavy an exercise is at its lightest, as a share of what is usually lifted on it. */
function lightestShare({ state, lift }: Situation, exercise: Exercise): number {
  const lightestKg = ladderFor(state.preferences, lift.place, exercise.load).atMost(0);
  return lightestKg / Math.max(1, typicalKg(exercise));
}

/** The nearest exercise of the same kind that asks less than this one does at its lightest. */
function lighterExercise(at: Situation): Move | undefined {
  const { exercise } = at;
  const asksLess = (other: Exercise): boolean =>
    needsWeight(exercise.load)
      ? other.difficulty <= exercise.difficulty && lightestShare(at, other) < lightestShare(at, exercise)
      : other.difficulty < exercise.difficulty;
  // A curl is no stand-in for a shrug, though both sit under one pattern.
  const isAlike = (other: Exercise): boolean =>
    exercise.isCompound ? other.isCompound : other.family === exercise.family;
  const nearest = alternativesFor(at.state, {
    exerciseId: exercise.id,
    place: at.lift.place,
    exclude: [],
  }).find((other) => isAlike(other) && asksLess(other) && at.canMoveTo(other.id));
  const move = stepDownTo(at, nearest?.id);
  return move && { ...move, obstacle: 'lightest' };
}

function lessWeight(at: Situation): Move | undefined {
  const weightKg = loweredKg(at.ladder, at.from.weightKg);
  return weightKg === undefined ? undefined : { route: 'weight', to: { ...noHarder(at), weightKg } };
}

/** Reps that were added in place of weight come off first, since the next weight down may be far lighter. */
function lessStretch(at: Situation): Move | undefined {
  const { from, lowest } = at;
  const repMax = Math.max(GOAL_RANGE[at.goal].repMax, from.repMax - STRETCH_REPS);
  if (repMax >= from.repMax || lowest < from.repMin || !needsWeight(at.exercise.load)) return undefined;
  const to = noHarder(at);
  return { route: 'reps', to: { ...to, repMax, targetReps: Math.min(to.targetReps, repMax) } };
}

function fewerReps(at: Situation): Move | undefined {
  const to = withFewerReps(noHarder(at));
  return to && { route: 'reps', to, obstacle: 'lightest' };
}

function waysDown(at: Situation): (Move | undefined)[] {
  const variation = stepDownTo(at, at.exercise.easierId);
  const sameExercise = [lessStretch(at), lessWeight(at)];
  // Stepping down a second time would have two variations take turns.
  const stays = at.memory?.steppedDown === true;
  if (sameExercise.some(Boolean)) return stays ? [...sameExercise, variation] : [variation, ...sameExercise];

  const other = variation ?? lighterExercise(at);
  const repsWillDo = !needsWeight(at.exercise.load) && at.lowest >= at.from.repMin / 2;
  return repsWillDo && (stays || !variation) ? [fewerReps(at), other] : [other, fewerReps(at)];
}

export function hardMoves(at: Situation): Moves {
  return firstOpen(waysDown(at), { to: noHarder(at), obstacle: 'lightest' });
}
