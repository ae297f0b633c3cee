import type { RepRange } from '../model/vocabulary';
import { fromKg, sameWeight } from '../weights/units';

import { atCeiling, BRIDGE_REPS, bridgeEnds, mostReps, obstacle, topOf, type Obstacle } from './ceiling';
import type { Evidence } from './evidence';
import { inRange } from './restate';
import type { Today } from './scale';
import { withinRange } from './sets';

const FEWER_REPS = 2;
/** After a rise of more than this, the reps start again at the bottom. */
const BIG_RISE = 1.11;

export interface Step extends RepRange {
  readonly weightKg: number;
  readonly targetReps: number;
  readonly tooHardKg?: number;
  /** Why the weight did not move, where it would have. */
  readonly held?: Obstacle | 'lightest';
}

function stepAt(
  weightKg: number,
  reps: number,
  { repMin, repMax }: RepRange,
  { scale: { rep } }: Today,
): Step {
  return {
    weightKg,
    repMin,
    repMax,
    targetReps: withinRange(Math.floor(reps / rep + 1e-9) * rep, { repMin, repMax }),
  };
}

function doneIn({ reps, spare = 0 }: Evidence): number {
  return reps - spare;
}

/** A weight that was lifted can be loaded, until the user's weights or units change. */
function loadableKg({ weightKg, weightsKey, kind }: Evidence, { scale, exercise }: Today): number {
  const marked = fromKg(weightKg, scale.units);
  const isSameKit =
    weightsKey === undefined ? !scale.listed && Number.isInteger(marked * 2) : weightsKey === scale.key;
  if (isSameKit) return weightKg;
  // Nothing is rounded up, so where every listed weight is heavier, the one that was lifted stays.
  const rounded = scale.roundDown(weightKg);
  return scale.listed && scale.isHarder(rounded, weightKg) && exercise.load === 'dumbbell' && kind === 'sets'
    ? weightKg
    : rounded;
}

/** The same weight, for one rep more than the lowest set. */
function holding(shown: Evidence, today: Today): Step {
  const { scale, range } = today;
  const weightKg = loadableKg(shown, today);
  if (shown.kind === 'carried' && shown.asked) return stepAt(weightKg, shown.reps, shown.asked, today);
  const sameReps = sameWeight(weightKg, shown.weightKg)
    ? shown.reps
    : scale.repsAt(shown.weightKg, shown.reps, weightKg);
  const reps = sameReps + (shown.kind === 'sets' ? scale.rep : 0);
  // A bottom that was lowered rises with the reps until it is the range's again.
  const repMin = Math.min(range.repMin, Math.max(shown.asked?.repMin ?? range.repMin, Math.floor(reps)));
  const repMax = topOf({ ...shown, weightKg }, today);
  const held = repMax > range.repMax ? obstacle({ ...shown, weightKg }, today) : undefined;
  return { ...stepAt(weightKg, reps, { repMin, repMax }, today), held };
}

/**
 * More reps at the same weight. At the top, the top rises by 3. Undefined once it is 20, and where the
 * weight is no longer there and a heavier one is.
 */
export function moreReps(shown: Evidence, today: Today): Step | undefined {
  const { rep } = today.scale;
  const now = holding(shown, today);
  if (today.scale.isHarder(shown.weightKg, now.weightKg) && today.scale.harder(shown.weightKg) !== undefined)
    return undefined;
  const doneReps = Math.max(doneIn(shown), shown.asked?.reps ?? 0);
  const reps = doneReps + (shown.decided === 'harder' ? 2 : 1) * rep;
  if (doneReps < now.repMax) return { ...now, targetReps: Math.max(now.targetReps, withinRange(reps, now)) };
  const repMax = Math.min(mostReps(today), now.repMax + BRIDGE_REPS * rep);
  const held = obstacle(shown, today);
  return repMax > now.repMax && held
    ? { ...stepAt(now.weightKg, reps, { ...now, repMax }, today), held }
    : undefined;
}

/** For a band, this is a stronger one. */
function oneWeightUp(shown: Evidence, today: Today): Step | undefined {
  const weightKg = today.exercise.load === 'band' ? shown.weightKg : today.scale.harder(shown.weightKg);
  return weightKg === undefined ? undefined : stepAt(weightKg, today.range.repMin, today.range, today);
}

function withoutMoreWeight(shown: Evidence, today: Today): Step {
  return moreReps(shown, today) ?? { ...holding(shown, today), held: 'heaviest' };
}

export function afterCeiling(shown: Evidence, today: Today): Step {
  const waits = obstacle(shown, today) && !bridgeEnds(shown, topOf(shown, today), today);
  return (
    (waits ? moreReps(shown, today) : undefined) ??
    oneWeightUp(shown, today) ??
    withoutMoreWeight(shown, today)
  );
}

/** 5% more, and one weight at least. */
function moreWeight(shown: Evidence, today: Today): Step | undefined {
  const { scale, range } = today;
  const weightKg = scale.raised(shown.weightKg);
  if (weightKg === undefined) return oneWeightUp(shown, today);
  const resets = atCeiling(shown, today) || scale.ratio(shown.weightKg, weightKg) > BIG_RISE;
  return stepAt(
    weightKg,
    resets ? range.repMin : Math.min(shown.reps, shown.asked?.reps ?? range.repMin),
    range,
    today,
  );
}

/** Reps come first where there is no weight to add, the sets fell short, or the next weight has just been failed. */
function madeHarder(shown: Evidence, today: Today): Step {
  const { range, exercise } = today;
  const isUnweighted = exercise.load === 'band' || (exercise.load === 'bodyweight' && obstacle(shown, today));
  const isUnready =
    shown.reps < range.repMin || (shown.failedHeavier === true && doneIn(shown) < range.repMax);
  const reps = isUnweighted || isUnready ? moreReps(shown, today) : undefined;
  return reps ?? moreWeight(shown, today) ?? withoutMoreWeight(shown, today);
}

function fewerReps(shown: Evidence, today: Today): Step {
  const { scale, range } = today;
  const doneReps = Math.min(shown.reps, shown.asked?.reps ?? shown.reps, range.repMax);
  const reps = Math.max(1, Math.floor(doneReps / scale.rep) - FEWER_REPS) * scale.rep;
  const step = stepAt(
    loadableKg(shown, today),
    reps,
    { ...range, repMin: Math.min(range.repMin, reps) },
    today,
  );
  return scale.easier(shown.weightKg) === undefined ? { ...step, held: 'lightest' } : step;
}

/** 10% less, and one weight at least. After a far bigger drop the reps rise to suit, though never past the top. */
function lessWeight(shown: Evidence, today: Today): Step | undefined {
  const { scale, range } = today;
  const easedKg = scale.eased(shown.weightKg);
  if (easedKg === undefined) return undefined;
  const fittedKg = scale.roundDown(scale.weightFor(shown.weightKg, shown.reps, range.repMin + scale.rep));
  const weightKg = shown.wasGuess && scale.isHarder(easedKg, fittedKg) ? fittedKg : easedKg;
  const suited = scale.repsAt(scale.times(shown.weightKg, 0.85), shown.reps, weightKg);
  const reps = suited > shown.reps ? suited : Math.min(shown.reps, shown.asked?.reps ?? range.repMin);
  return { ...stepAt(weightKg, reps, range, today), tooHardKg: shown.weightKg };
}

/** Where the only lighter weight is under two thirds of this one, fewer reps are tried once first. */
function madeEasier(shown: Evidence, today: Today): Step {
  const { scale, range } = today;
  const lighter = lessWeight(shown, today);
  const isSteep = !lighter || scale.ratio(shown.weightKg, lighter.weightKg) < 2 / 3 - 1e-9;
  const mayTryReps = (shown.asked?.repMin ?? range.repMin) >= range.repMin && shown.reps >= range.repMin / 2;
  return !lighter || (isSteep && mayTryReps) ? fewerReps(shown, today) : lighter;
}

/** What Epley's formula says that the reps were worth, where every set went 4 or more over the top. */
function leap(shown: Evidence, today: Today): Step | undefined {
  const { scale, range } = today;
  if (shown.kind !== 'sets' || (shown.everySet ?? 0) < range.repMax + 4 * scale.rep) return undefined;
  const weightKg = scale.roundDown(
    scale.weightFor(shown.weightKg, shown.reps, (range.repMin + range.repMax) / 2),
  );
  return scale.isHarder(weightKg, shown.weightKg) ? stepAt(weightKg, range.repMin, range, today) : undefined;
}

type Way = (shown: Evidence, today: Today) => Step | undefined;

/** What each option does, by what was decided. */
const CHOSEN: Readonly<Record<Evidence['decided'], Partial<Record<string, Way>>>> = {
  hold: { weight: oneWeightUp, reps: moreReps, leap, deload: lessWeight },
  harder: { weight: moreWeight, reps: moreReps, leap },
  easier: { weight: lessWeight, reps: fewerReps },
};

/** The next weight and reps for a lift that stays in the plan. */
export function nextStep(evidence: Evidence, today: Today): Step {
  const shown = inRange(evidence, today);
  const usual = {
    easier: madeEasier,
    harder: madeHarder,
    hold: atCeiling(shown, today) ? afterCeiling : holding,
  };
  const step =
    CHOSEN[shown.decided][shown.option ?? '']?.(shown, today) ?? usual[shown.decided](shown, today);
  const { tooHardKg = shown.tooHardKg } = step;
  return {
    ...step,
    tooHardKg:
      tooHardKg !== undefined && today.scale.isHarder(tooHardKg, step.weightKg) ? tooHardKg : undefined,
  };
}
