import type { LiftTarget, Obstacle } from '../model/change';
import { GOAL_RANGE, needsWeight } from '../model/vocabulary';
import { equivalentKg } from '../weights/epley';
import { raisedKg } from '../weights/ladder';
import { TOLERANCE_KG } from '../weights/units';

import { recall } from './recall';
import { HIGHEST_TOP, SHIFT_REPS, shifted, startOfRange, stretchedTop, withinRange } from './reps';
import { asDone, firstOpen, type Move, type Moves, type Situation } from './situation';

/** A listed weight over this many times the last one is a wide gap. */
const WIDE_GAP = 1.25;

/** As it was done, but never aiming lower than before. */
function noEasier(at: Situation): LiftTarget {
  const done = asDone(at);
  return { ...done, targetReps: Math.max(done.targetReps, at.from.targetReps) };
}

function harderVariation(at: Situation, addWeight: boolean, obstacle?: Obstacle): Move | undefined {
  const { harderId } = at.exercise;
  if (harderId === undefined || !at.canMoveTo(harderId)) return undefined;
  const to = recall(at.state, at.lift.place, harderId, at.from).target;
  return { route: 'variation', to, addWeight, obstacle };
}

function moreReps(at: Situation, addWeight: boolean, obstacle?: Obstacle): Move | undefined {
  if (at.from.repMax >= HIGHEST_TOP) return undefined;
  const to = { ...noEasier(at), repMax: stretchedTop(at.from) };
  const targetReps = withinRange(Math.max(to.targetReps, at.lowest + 1), to);
  return { route: 'reps', to: { ...to, targetReps }, addWeight, obstacle };
}

/** Reps reset after a ceiling, and whenever the range goes back to the goal's. */
function moreWeight(at: Situation, weightKg: number): Move {
  const { from, exercise } = at;
  const range = needsWeight(exercise.load) ? GOAL_RANGE[at.goal] : from;
  const addWeight = at.atCeiling || from.weightKg === 0 || exercise.load === 'band';
  const resets = addWeight || range.repMax !== from.repMax;
  const to = resets ? startOfRange(from.exerciseId, weightKg, range) : { ...from, weightKg };
  return { route: 'weight', to, addWeight };
}

/** Where the next weight is more than Epley's formula says can be lifted for a full set, reps bridge the gap. */
function acrossTheGap(at: Situation, weight: Move): (Move | undefined)[] {
  const { from, memory, atCeiling } = at;
  const nextKg = weight.to.weightKg;
  const isWide = nextKg > from.weightKg * WIDE_GAP + TOLERANCE_KG;
  const wasTooHard = nextKg > (memory?.easedFromKg ?? Infinity) - TOLERANCE_KG;
  const reachKg = equivalentKg(from.weightKg, Math.max(at.lowest, from.repMax), GOAL_RANGE[at.goal].repMin);
  if (!(isWide || wasTooHard) || reachKg > nextKg - TOLERANCE_KG) return [weight];
  return at.ladder.listed ? [moreReps(at, atCeiling, 'wide_gap'), weight] : [weight, moreReps(at, false)];
}

/** The ways up that the lift's weights allow, the default first. `weightKg` is where the weight would go. */
function waysUp(at: Situation, weightKg: number | undefined): (Move | undefined)[] {
  const { from, exercise, atCeiling } = at;
  const missingReps = GOAL_RANGE[at.goal].repMin - from.repMin;
  // A range that was lowered for want of a lighter weight is won back before any weight goes on.
  if (missingReps > 0) return [{ route: 'reps', to: shifted(asDone(at), Math.min(SHIFT_REPS, missingReps)) }];

  if (at.staysUnweighted) return [harderVariation(at, false), moreReps(at, false)];
  if (exercise.load === 'band') return [moreWeight(at, 0), harderVariation(at, false), moreReps(at, false)];
  if (weightKg === undefined) {
    return [moreReps(at, atCeiling, 'heaviest'), harderVariation(at, atCeiling, 'heaviest')];
  }
  const weight = moreWeight(at, weightKg);
  if (exercise.load === 'bodyweight') return [weight, harderVariation(at, false), moreReps(at, false)];
  return acrossTheGap(at, weight);
}

function topOfTheLadder(at: Situation): Move {
  return { to: noEasier(at), addWeight: at.atCeiling && !at.staysUnweighted, obstacle: 'heaviest' };
}

export function ceilingMoves(at: Situation): Moves {
  return firstOpen(waysUp(at, at.ladder.above(at.from.weightKg)), topOfTheLadder(at));
}

/** The variation comes first. A ceiling reached as well resets the reps, and adds no second rise. */
export function easyMoves(at: Situation): Moves {
  const variation = harderVariation(at, at.atCeiling && !at.staysUnweighted);
  const others = waysUp(at, raisedKg(at.ladder, at.from.weightKg)).filter(
    (move) => move?.route !== 'variation',
  );
  return firstOpen([variation, ...others], topOfTheLadder(at));
}
