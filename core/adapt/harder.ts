import type { LiftTarget, Obstacle } from '../model/change';
import { GOAL_RANGE, needsWeight } from '../model/vocabulary';
import { alternativesFor } from '../plan/alternatives';
import { equivalentKg } from '../weights/epley';
import { raisedKg } from '../weights/loadable';
import { TOLERANCE_KG } from '../weights/units';

import { isWideGap, leadingUp } from './gap';
import { recall } from './recall';
import { HIGHEST_TOP, SHIFT_REPS, shifted, startOfRange, STRETCH_REPS, withinRange, withTop } from './reps';
import { asDone, firstOpen, type Move, type Moves, type Situation } from './situation';

/** As it was done, but never aiming lower than before. */
function noEasier(at: Situation): LiftTarget {
  const done = asDone(at);
  return { ...done, targetReps: Math.max(done.targetReps, at.from.targetReps) };
}

function stepUpTo(at: Situation, exerciseId: string | undefined, addWeight = false): Move | undefined {
  if (exerciseId === undefined || !at.canMoveTo(exerciseId)) return undefined;
  return { route: 'variation', to: recall(at.state, at.lift.place, exerciseId, at.from).target, addWeight };
}

/** The nearest bodyweight exercise that does the same job and is no easier. */
function withoutWeights({ state, lift, exercise, canMoveTo }: Situation): string | undefined {
  return alternativesFor(state, { ...lift, exclude: [] })
    .filter((other) => other.isCompound && other.load === 'bodyweight' && other.family === exercise.family)
    .find((other) => other.difficulty >= exercise.difficulty && canMoveTo(other.id))?.id;
}

/** The top rises by 3, or past what was done if that is more. */
function moreReps(at: Situation, addWeight = false, obstacle?: Obstacle): Move | undefined {
  if (at.from.repMax >= HIGHEST_TOP) return undefined;
  const to = withTop(noEasier(at), Math.max(at.from.repMax + STRETCH_REPS, at.lowest + 1));
  const targetReps = withinRange(Math.max(to.targetReps, at.lowest + 1), to);
  return { route: 'reps', to: { ...to, targetReps }, addWeight, obstacle };
}

/** Reps reset after a ceiling, and whenever the range changes. On default steps a raised top fits the next step. */
function moreWeight(at: Situation, weightKg: number): Move {
  const { from, exercise } = at;
  const range = needsWeight(exercise.load) ? GOAL_RANGE[at.goal] : from;
  const start = startOfRange(from.exerciseId, weightKg, range);
  const fresh = from.repMax > range.repMax && !at.loadable.listed ? leadingUp(at, start) : start;
  const addWeight = at.atCeiling || from.weightKg === 0 || exercise.load === 'band';
  const resets = addWeight || fresh.repMax !== from.repMax;
  return { route: 'weight', to: resets ? fresh : { ...from, weightKg }, addWeight };
}

/** Where the next weight is more than Epley's formula says can be lifted for a full set, reps bridge the gap. */
function acrossTheGap(at: Situation, weight: Move): (Move | undefined)[] {
  const { from, memory, atCeiling } = at;
  const nextKg = weight.to.weightKg;
  const wasTooHard = nextKg > (memory?.easedFromKg ?? Infinity) - TOLERANCE_KG;
  const shownReps = atCeiling ? Math.max(at.lowest, from.repMax) : at.lowest;
  const reachKg = equivalentKg(from.weightKg, shownReps, GOAL_RANGE[at.goal].repMin);
  if (
    !(wasTooHard || isWideGap(Math.max(from.weightKg, asDone(at).weightKg), nextKg)) ||
    reachKg > nextKg - TOLERANCE_KG
  )
    return [weight];
  if (!at.loadable.listed) return [weight, moreReps(at)];
  if (from.repMax < HIGHEST_TOP) return [moreReps(at, atCeiling, 'wide_gap'), weight];
  if (shownReps < HIGHEST_TOP) return [{ to: noEasier(at), obstacle: 'wide_gap' }, weight];
  if (!wasTooHard) return [weight];
  // The reps have run out and the weight has been tried, so another exercise is the only step in between.
  return [
    stepUpTo(at, at.exercise.harderId, atCeiling) ?? stepUpTo(at, withoutWeights(at), atCeiling),
    weight,
  ];
}

/** The ways up that the lift's weights allow, the default first. `weightKg` is where the weight would go. */
function waysUp(at: Situation, weightKg: number | undefined): (Move | undefined)[] {
  const { from, exercise, atCeiling } = at;
  const missingReps = GOAL_RANGE[at.goal].repMin - from.repMin;
  // A range that was lowered for want of a lighter weight is won back before any weight goes on.
  if (missingReps > 0) return [{ route: 'reps', to: shifted(asDone(at), Math.min(SHIFT_REPS, missingReps)) }];

  if (at.staysUnweighted) return [stepUpTo(at, exercise.harderId), moreReps(at)];
  if (exercise.load === 'band') return [moreWeight(at, 0), stepUpTo(at, exercise.harderId), moreReps(at)];
  if (weightKg === undefined) {
    return [moreReps(at, atCeiling, 'heaviest'), stepUpTo(at, exercise.harderId, atCeiling)];
  }
  const weight = moreWeight(at, weightKg);
  if (exercise.load === 'bodyweight') return [weight, stepUpTo(at, exercise.harderId), moreReps(at)];
  return acrossTheGap(at, weight);
}

function topOfTheLadder(at: Situation): Move {
  return { to: noEasier(at), addWeight: at.atCeiling && !at.staysUnweighted, obstacle: 'heaviest' };
}

export function ceilingMoves(at: Situation): Moves {
  return firstOpen(waysUp(at, at.loadable.above(at.from.weightKg)), topOfTheLadder(at));
}

/** The variation comes first. A ceiling reached as well resets the reps, and adds no second rise. */
export function easyMoves(at: Situation): Moves {
  const variation = stepUpTo(at, at.exercise.harderId, at.atCeiling && !at.staysUnweighted);
  const others = waysUp(at, raisedKg(at.loadable, at.from.weightKg)).filter(
    (move) => !variation || move?.route !== 'variation',
  );
  return firstOpen([variation, ...others], topOfTheLadder(at));
}
