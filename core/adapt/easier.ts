import type { LiftTarget, Obstacle } from '../model/change';
import type { Exercise } from '../model/exercise';
import { progressId } from '../model/progress';
import { GOAL_RANGE, needsWeight } from '../model/vocabulary';
import { alternativesFor } from '../plan/alternatives';
import { equivalentReps } from '../weights/epley';
import { ladderFor, loweredKg } from '../weights/ladder';

import { recall, typicalKg } from './recall';
import { HIGHEST_TOP, STRETCH_REPS, stretchedTop, withFewerReps, withinRange } from './reps';
import { asDone, firstOpen, type Move, type Moves, type Situation } from './situation';

/** As it was done, aiming no higher than its lowest set or than before. */
function noHarder(at: Situation): LiftTarget {
  return { ...asDone(at), targetReps: withinRange(Math.min(at.lowest, at.from.targetReps), at.from) };
}

function isNearlyThere({ lowest, from }: Situation): boolean {
  return lowest >= from.repMin / 2;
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

/** The reps at a lighter weight that show the working weight to be within reach, with a rep to spare. */
function repsToReturn({ from, goal }: Situation, lighterKg: number): number {
  return Math.ceil(equivalentReps(GOAL_RANGE[goal].repMin + 1, from.weightKg, lighterKg));
}

/**
 * When one step up has been too hard twice, the step back comes with a higher top. Otherwise the next ceiling
 * would put the weight straight back on. A listed rack needs none, since its ceilings bridge the gap.
 */
function lessWeight(at: Situation): (Move | undefined)[] {
  const { from, ladder } = at;
  const weightKg = loweredKg(ladder, from.weightKg);
  if (weightKg === undefined) return [];
  const to = { ...noHarder(at), weightKg };
  const bounces = at.wasTooHard && needsWeight(at.exercise.load) && weightKg === ladder.below(from.weightKg);
  if (!bounces) return [{ route: 'weight', to }];

  const repMax = Math.max(to.repMax, repsToReturn(at, weightKg));
  // No range makes up for so light a weight, so a lift that is nearly there keeps the heavier one.
  if (repMax > HIGHEST_TOP) return [isNearlyThere(at) ? fewerReps(at) : undefined, { route: 'weight', to }];
  return [{ route: 'weight', to: ladder.listed ? to : { ...to, repMax } }];
}

/** Reps that were added in place of weight come off first, since the next weight down may be far lighter. */
function lessStretch(at: Situation): Move | undefined {
  const { from, lowest } = at;
  const repMax = Math.max(GOAL_RANGE[at.goal].repMax, from.repMax - STRETCH_REPS);
  if (repMax >= from.repMax || lowest < from.repMin || !needsWeight(at.exercise.load)) return undefined;
  const to = noHarder(at);
  return { route: 'reps', to: { ...to, repMax, targetReps: Math.min(to.targetReps, repMax) } };
}

function fewerReps(at: Situation, obstacle?: Obstacle): Move | undefined {
  const to = withFewerReps(noHarder(at));
  return to && { route: 'reps', to, obstacle };
}

function waysDown(at: Situation): (Move | undefined)[] {
  const variation = stepDownTo(at, at.exercise.easierId);
  const sameExercise = [lessStretch(at), ...lessWeight(at)];
  // Stepping down a second time would have two variations take turns.
  const stays = at.memory?.steppedDown === true;
  if (sameExercise.some(Boolean)) return stays ? [...sameExercise, variation] : [variation, ...sameExercise];

  const other = variation ?? lighterExercise(at);
  const reps = fewerReps(at, 'lightest');
  const repsFirst = stays || (!variation && !needsWeight(at.exercise.load));
  return repsFirst && isNearlyThere(at) ? [reps, other] : [other, reps];
}

export function hardMoves(at: Situation): Moves {
  return firstOpen(waysDown(at), { to: noHarder(at), obstacle: 'lightest' });
}
