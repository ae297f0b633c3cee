import type { Exercise } from '../model/exercise';
import type { RepRange } from '../model/vocabulary';
import { fromKg, sameWeight } from '../weights/units';

import type { Evidence } from './evidence';
import { MOST_REPS_COUNTED, type Scale } from './scale';
import { withinRange } from './sets';

const BRIDGE_REPS = 3;
const FEWER_REPS = 2;

/** A lift as it can be trained today. */
export interface Today {
  readonly exercise: Exercise;
  readonly scale: Scale;
  /** The goal's range, or the user's own. */
  readonly range: RepRange;
  /** Whether the place has anything to add to a bodyweight lift. */
  readonly hasWeights: boolean;
}

export interface Step extends RepRange {
  readonly weightKg: number;
  readonly targetReps: number;
  readonly tooHardKg?: number;
  /** Why the weight did not move, where it would have. */
  readonly held?: 'bridge' | 'heaviest' | 'lightest';
}

function sameRange(a: RepRange, b: RepRange): boolean {
  return a.repMin === b.repMin && a.repMax === b.repMax;
}

function stepAt(weightKg: number, reps: number, { repMin, repMax }: RepRange, { rep }: Scale): Step {
  return {
    weightKg,
    repMin,
    repMax,
    targetReps: withinRange(Math.floor(reps / rep + 1e-9) * rep, { repMin, repMax }),
  };
}

/** A weight that was lifted can be loaded, until the user's weights or units change. */
function wasLoaded({ weightKg, weightsKey }: Evidence, { scale }: Today): boolean {
  if (weightsKey !== undefined) return weightsKey === scale.key;
  return (
    !scale.listed &&
    sameWeight(fromKg(weightKg, scale.units), Math.round(fromKg(weightKg, scale.units) * 2) / 2)
  );
}

/** The evidence restated for today's range. */
export function inRange(shown: Evidence, { scale, range }: Today, round = scale.roundDown): Evidence {
  const { weightKg, reps, asked, kind } = shown;
  if (kind !== 'best' && asked && sameRange(asked.usual, range)) return shown;
  const everySet =
    asked && !sameRange(asked.usual, range) ? (reachedTop(shown) ? range.repMax : undefined) : shown.everySet;
  const restated = { ...shown, everySet, asked: undefined };
  if (
    reps === withinRange(reps, range) ||
    (kind === 'best' && reps > range.repMax && reps < range.repMax + 3 * scale.rep)
  )
    return restated;
  // One set is all that was shown, and later sets come out shorter, so it is fitted to the top of the range.
  const toReps = kind === 'best' ? range.repMax : range.repMin;
  const converted = scale.weightFor(weightKg, reps, toReps);
  const rounded = round(converted);
  const isOutOfWeights =
    scale.harder(rounded) === undefined ||
    scale.isHarder(rounded, converted) ||
    sameWeight(rounded, weightKg);
  const roundedReps =
    kind === 'best' && !isOutOfWeights ? range.repMin : scale.repsAt(weightKg, reps, rounded);
  return { ...restated, weightKg: rounded, reps: roundedReps, kind: 'aim', rampKg: [] };
}

function reachedTop({ everySet = 0, asked }: Evidence): boolean {
  return asked !== undefined && everySet >= asked.usual.repMax;
}

function mostReps({ scale, range }: Today): number {
  return Math.max(range.repMax, MOST_REPS_COUNTED * scale.rep);
}

function wasTooHard({ tooHardKg }: Evidence, kg: number, { scale }: Today): boolean {
  return tooHardKg !== undefined && !scale.isHarder(tooHardKg, kg);
}

/** Why reps have to stand in for the next weight, if they do. */
function obstacle(shown: Evidence, today: Today): 'bridge' | 'heaviest' | undefined {
  const { scale, exercise, range } = today;
  const nextKg = scale.harder(shown.weightKg);
  if (nextKg === undefined) return exercise.load === 'band' ? undefined : 'heaviest';
  const jump = scale.ratio(shown.weightKg, nextKg) - 1e-9;
  const isWide =
    jump > (exercise.load === 'barbell' ? 1.25 : 1.5) || (jump > 1.2 && wasTooHard(shown, nextKg, today));
  const staysUnweighted =
    shown.weightKg === 0 &&
    (!today.hasWeights || shown.declinedWeight || (shown.asked?.repMax ?? 0) > range.repMax);
  return isWide || (exercise.load === 'bodyweight' && (staysUnweighted || jump > 1.25))
    ? 'bridge'
    : undefined;
}

/** The top that has to be reached: the range's, unless a bridge is under way and still needed. */
export function topOf(shown: Evidence, today: Today): number {
  return obstacle(shown, today)
    ? Math.max(today.range.repMax, Math.min(mostReps(today), shown.asked?.repMax ?? 0))
    : today.range.repMax;
}

export function atCeiling(shown: Evidence, today: Today): boolean {
  return (shown.everySet ?? 0) >= topOf(shown, today);
}

export function holding(shown: Evidence, today: Today): Step {
  const { scale, range } = today;
  if (shown.kind === 'carried' && shown.asked && wasLoaded(shown, today))
    return stepAt(scale.nearest(shown.weightKg), shown.reps, shown.asked, scale);
  const rounded = scale.roundDown(shown.weightKg);
  const keeps =
    wasLoaded(shown, today) ||
    (shown.kind === 'sets' && scale.isHarder(rounded, shown.weightKg) && today.exercise.load !== 'barbell');
  const weightKg = keeps ? shown.weightKg : rounded;
  const gained = shown.kind === 'sets' ? scale.rep : 0;
  const reps =
    (sameWeight(weightKg, shown.weightKg) ? shown.reps : scale.repsAt(shown.weightKg, shown.reps, weightKg)) +
    gained;
  const repMin = Math.min(range.repMin, Math.max(shown.asked?.repMin ?? range.repMin, Math.floor(reps)));
  const repMax = topOf({ ...shown, weightKg }, today);
  const held = repMax > range.repMax ? obstacle({ ...shown, weightKg }, today) : undefined;
  return { ...stepAt(weightKg, reps, { repMin, repMax }, scale), held };
}

/** The top rises by 3. Undefined once it is 20. */
export function moreReps(shown: Evidence, today: Today): Step | undefined {
  const { scale } = today;
  const now = holding(shown, today);
  const repMax = Math.min(mostReps(today), now.repMax + BRIDGE_REPS * scale.rep);
  const reps =
    Math.max(shown.reps, shown.asked?.reps ?? 0) + (shown.decided === 'harder' ? 2 : 1) * scale.rep;
  if (reps <= now.repMax) return { ...now, targetReps: Math.max(now.targetReps, withinRange(reps, now)) };
  if (repMax === now.repMax) return undefined;
  return { ...stepAt(now.weightKg, reps, { ...now, repMax }, scale), held: obstacle(shown, today) };
}

/** Whether the weight goes on once every set reaches `top` on a bridge. */
export function bridgeEnds(shown: Evidence, top: number, today: Today): boolean {
  const { scale, range, exercise } = today;
  const nextKg = scale.harder(shown.weightKg);
  if (nextKg === undefined || top <= range.repMax) return top >= mostReps(today);
  const isProven = scale.repsAt(shown.weightKg, top, nextKg) >= range.repMin;
  return (
    top >= mostReps(today) ||
    (exercise.load !== 'bodyweight' && (isProven || !wasTooHard(shown, nextKg, today)))
  );
}

export function oneWeightUp(shown: Evidence, today: Today): Step | undefined {
  const { scale, range, exercise } = today;
  const weightKg = exercise.load === 'band' ? shown.weightKg : scale.harder(shown.weightKg);
  return weightKg === undefined ? undefined : stepAt(weightKg, range.repMin, range, scale);
}

function noHarderStep(shown: Evidence, today: Today): Step {
  return moreReps(shown, today) ?? { ...holding(shown, today), held: 'heaviest' };
}

export function afterCeiling(shown: Evidence, today: Today): Step {
  const waits = obstacle(shown, today) && !bridgeEnds(shown, topOf(shown, today), today);
  return (waits ? undefined : oneWeightUp(shown, today)) ?? noHarderStep(shown, today);
}

export function madeHarder(shown: Evidence, today: Today): Step {
  const { scale, range, exercise } = today;
  const isUnweighted = exercise.load === 'band' || (exercise.load === 'bodyweight' && obstacle(shown, today));
  const isLowered = (shown.asked?.repMin ?? range.repMin) < range.repMin && shown.reps < range.repMin;
  const reps = isUnweighted || isLowered ? moreReps(shown, today) : undefined;
  const weightKg = scale.raised(shown.weightKg);
  if (reps && !(exercise.load === 'band' && atCeiling(shown, today))) return reps;
  if (weightKg === undefined) return oneWeightUp(shown, today) ?? noHarderStep(shown, today);
  const resets = atCeiling(shown, today) || scale.ratio(shown.weightKg, weightKg) > 1.11;
  return stepAt(
    weightKg,
    resets ? range.repMin : Math.min(shown.reps, shown.asked?.reps ?? range.repMin),
    range,
    scale,
  );
}

export function fewerReps(shown: Evidence, today: Today): Step {
  const { scale, range } = today;
  const shownReps = Math.min(shown.reps, shown.asked?.reps ?? shown.reps, range.repMax);
  const reps = Math.max(scale.rep, Math.floor(shownReps / scale.rep - FEWER_REPS) * scale.rep);
  const lowered = { repMin: Math.min(range.repMin, reps), repMax: range.repMax };
  return {
    ...stepAt(holding(shown, today).weightKg, reps, lowered, scale),
    held: scale.easier(shown.weightKg) === undefined ? 'lightest' : undefined,
  };
}

/** 10% off. After a far bigger drop the reps rise to suit, though never past the top. */
export function lessWeight(shown: Evidence, today: Today): Step | undefined {
  const { scale, range } = today;
  const weightKg = scale.eased(shown.weightKg);
  if (weightKg === undefined) return undefined;
  const suited = scale.repsAt(scale.times(shown.weightKg, 0.85), shown.reps, weightKg);
  const reps = Math.max(
    Math.min(shown.reps, shown.asked?.reps ?? range.repMin),
    suited > shown.reps ? suited : 0,
  );
  return { ...stepAt(weightKg, reps, range, scale), tooHardKg: shown.weightKg };
}

export function madeEasier(shown: Evidence, today: Today): Step {
  const { scale, range } = today;
  const lighter = lessWeight(shown, today);
  if (!lighter) return fewerReps(shown, today);
  const isSteep = scale.ratio(shown.weightKg, lighter.weightKg) < 2 / 3 - 1e-9;
  const triedFewer = (shown.asked?.repMin ?? range.repMin) < range.repMin;
  return isSteep && !triedFewer && shown.reps >= range.repMin / 2 ? fewerReps(shown, today) : lighter;
}

/** What Epley's formula says that the reps were worth, where they were 4 or more over the top. */
export function leap(shown: Evidence, { scale, range }: Today): Step | undefined {
  if ((shown.everySet ?? 0) < range.repMax + 4 * scale.rep || shown.kind !== 'sets') return undefined;
  return stepAt(
    scale.roundDown(scale.weightFor(shown.weightKg, shown.reps, (range.repMin + range.repMax) / 2)),
    range.repMin,
    range,
    scale,
  );
}

function chosenStep(shown: Evidence, today: Today): Step | undefined {
  const isDown = shown.decided === 'easier';
  switch (shown.option) {
    case 'weight':
      return isDown
        ? lessWeight(shown, today)
        : shown.decided === 'harder' &&
            today.scale.raised(shown.weightKg) &&
            today.exercise.load !== 'bodyweight'
          ? undefined
          : oneWeightUp(shown, today);
    case 'reps':
      return isDown ? fewerReps(shown, today) : moreReps(shown, today);
    case 'leap':
      return leap(shown, today);
    case 'deload':
      return lessWeight(shown, today);
    default:
      return undefined;
  }
}

/** The next weight and reps for a lift that stays in the plan. */
export function nextStep(evidence: Evidence, today: Today): Step {
  const { scale } = today;
  const shown = inRange(evidence, today);
  const usualStep = {
    easier: madeEasier,
    harder: madeHarder,
    hold: atCeiling(shown, today) ? afterCeiling : holding,
  }[shown.decided];
  const step = chosenStep(shown, today) ?? usualStep(shown, today);
  // Under a range with fewer reps, the converted weight could be more than the one that was too hard.
  const isStillHard =
    shown.decided === 'easier' &&
    scale.isHarder(step.weightKg, scale.easier(evidence.weightKg) ?? evidence.weightKg) &&
    scale.isHarder(shown.weightKg, evidence.weightKg) &&
    evidence.kind !== 'best';
  const weightKg = isStillHard ? (scale.easier(evidence.weightKg) ?? step.weightKg) : step.weightKg;
  const tooHardKg = step.tooHardKg ?? shown.tooHardKg;
  return {
    ...step,
    weightKg,
    tooHardKg: tooHardKg !== undefined && scale.isHarder(tooHardKg, weightKg) ? tooHardKg : undefined,
  };
}
