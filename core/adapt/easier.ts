import type { LiftTarget } from '../model/change';
import type { Exercise } from '../model/exercise';
import { progressId } from '../model/progress';
import { GOAL_RANGE, needsWeight } from '../model/vocabulary';
import { alternativesFor } from '../plan/alternatives';
import { equivalentReps } from '../weights/epley';
import { loadableFor, loweredKg } from '../weights/loadable';

import { isWideGap, leadingUp } from './gap';
import { recall, typicalKg } from './recall';
import { HIGHEST_TOP, STRETCH_REPS, withFewerReps, withinRange, withTop } from './reps';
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
  return { route: 'variation', to: stretches ? withTop(target, target.repMax + STRETCH_REPS) : target };
}

/** How heavy an exercise is at its lightest, as a share of what is usually lifted on it. */
function lightestShare({ state, lift }: Situation, exercise: Exercise): number {
  const lightestKg = loadableFor(state.preferences, lift.place, exercise.load).atMost(0);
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

/**
 * A weight that the user worked up to and fell short on comes off with a top that leads back up to it, or the next
 * ceiling would put it straight back on. A listed rack's ceilings do that themselves, where any range can.
 */
function lessWeight(at: Situation): Move | undefined {
  const { from, loadable } = at;
  const weightKg = loweredKg(loadable, from.weightKg);
  if (weightKg === undefined) return undefined;
  const to = { ...noHarder(at), weightKg };
  if (at.lift.isGuess || at.lowest >= from.repMin || !needsWeight(at.exercise.load))
    return { route: 'weight', to };
  const bridged = leadingUp(at, to);
  if (bridged.repMax < HIGHEST_TOP) return { route: 'weight', to: loadable.listed ? to : bridged };
  // So much lighter a weight starts near the reps that the heavier one showed.
  const shownReps = Math.floor(equivalentReps(at.lowest, from.weightKg, weightKg)) - STRETCH_REPS;
  return { route: 'weight', to: { ...bridged, targetReps: withinRange(shownReps, bridged) } };
}

/** Added reps come off first where the next listed weight down is far lighter, or there is none. */
function lessStretch(at: Situation): Move | undefined {
  const { from, loadable } = at;
  const repMax = Math.max(GOAL_RANGE[at.goal].repMax, from.repMax - STRETCH_REPS);
  const isSteep = loadable.listed && isWideGap(loadable.below(from.weightKg) ?? 0, from.weightKg);
  if (!isSteep || repMax >= from.repMax || at.lowest < from.repMin) return undefined;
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
  const reps = fewerReps(at);
  const repsFirst = stays || (!variation && !needsWeight(at.exercise.load));
  return repsFirst && !at.fellFarShort ? [reps, other] : [other, reps];
}

export function hardMoves(at: Situation): Moves {
  return firstOpen(waysDown(at), { to: noHarder(at), obstacle: 'lightest' });
}
