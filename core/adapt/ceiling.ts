import type { Evidence } from './evidence';
import { MOST_REPS_COUNTED, type Today } from './scale';

/** Why reps have to stand in for the next weight: it is too big a jump, or there is none. */
export type Obstacle = 'bridge' | 'heaviest';

export const BRIDGE_REPS = 3;

/** No top rises past this. */
export function mostReps({ scale, range }: Today): number {
  return Math.max(range.repMax, MOST_REPS_COUNTED * scale.rep);
}

function wasTooHard({ tooHardKg }: Evidence, kg: number, { scale }: Today): boolean {
  return tooHardKg !== undefined && !scale.isHarder(tooHardKg, kg);
}

/** A bodyweight lift takes no weight where there is none, or where the user has left it off. */
function staysUnweighted(
  { weightKg, declinedWeight, asked }: Evidence,
  { hasWeights, range }: Today,
): boolean {
  return weightKg === 0 && (!hasWeights || declinedWeight === true || (asked?.repMax ?? 0) > range.repMax);
}

export function obstacle(shown: Evidence, today: Today): Obstacle | undefined {
  const { scale, exercise } = today;
  const nextKg = scale.harder(shown.weightKg);
  if (nextKg === undefined) return exercise.load === 'band' ? undefined : 'heaviest';
  if (exercise.load === 'bodyweight' && staysUnweighted(shown, today)) return 'bridge';
  const jump = scale.ratio(shown.weightKg, nextKg) - 1e-9;
  const widest = exercise.load === 'barbell' || exercise.load === 'bodyweight' ? 1.25 : 1.5;
  return jump > widest || (jump > 1.2 && wasTooHard(shown, nextKg, today)) ? 'bridge' : undefined;
}

/**
 * The top that has to be reached: the range's, unless a bridge is under way and is still needed. Sets that went a
 * whole bridge past their top have crossed it already.
 */
export function topOf(shown: Evidence, today: Today): number {
  const { everySet = 0, asked } = shown;
  if (!obstacle(shown, today)) return today.range.repMax;
  const top = Math.max(today.range.repMax, asked?.repMax ?? 0);
  return Math.min(mostReps(today), everySet >= top + BRIDGE_REPS * today.scale.rep ? everySet : top);
}

export function atCeiling(shown: Evidence, today: Today): boolean {
  return (shown.everySet ?? 0) >= topOf(shown, today);
}

/**
 * Whether the weight goes on once every set reaches `top`. One rise of the top is enough, unless that weight has
 * been too hard already and Epley's formula says that it still is.
 */
export function bridgeEnds(shown: Evidence, top: number, today: Today): boolean {
  const { scale, range, exercise } = today;
  const nextKg = scale.harder(shown.weightKg);
  if (top >= mostReps(today)) return true;
  if (nextKg === undefined || top <= range.repMax || exercise.load === 'bodyweight') return false;
  return !wasTooHard(shown, nextKg, today) || scale.repsAt(shown.weightKg, top, nextKg) >= range.repMin;
}
