import type { DoneSet, Option, Outing } from '../model/outing';
import type { RepRange } from '../model/vocabulary';
import { sameWeight } from '../weights/units';

import type { Effort } from './scale';
import {
  bestSet,
  capacityOf,
  fewestReps,
  fits,
  heaviestKg,
  NEXT_SET_SHARE,
  rampTo,
  setsForCeiling,
  workSets,
} from './sets';

/** With this many reps to spare on its last answer, a lift goes on finding its weight. */
const STILL_FINDING_SPARE = 6;
/** A set under this share of the weight asked for was a warm-up, or a light day. */
export const LIGHT_SHARE = 0.85;
const STALL_OUTINGS = 4;

/** What the user last showed on a lift and what was decided, whatever today's weights, units and range are. */
export interface Evidence {
  readonly sequence: number;
  /** The weight that counts, and the fewest reps in a set with it. */
  readonly weightKg: number;
  readonly reps: number;
  readonly decided: 'hold' | 'harder' | 'easier';
  /** `best` is one set that may be far from the range. `aim` was not done, and is asked for as it stands. `carried` is an aim that came over from format 1. */
  readonly kind: 'sets' | 'best' | 'aim' | 'carried';
  /** For a best set, how many of its reps were spare and not done. */
  readonly spare?: number;
  /** The best set only just reached the bottom, by the user's own word, so the sets after it would not. */
  readonly isTight?: boolean;
  /** The fewest reps of all the prescribed sets, if all were done. */
  readonly everySet?: number;
  /** What was asked. `usual` is the goal's range or the user's own, which a bridge or fewer reps had changed. */
  readonly asked?: RepRange & { readonly reps: number; readonly usual: RepRange };
  readonly rampKg?: readonly number[];
  readonly weightsKey?: string;
  readonly tooHardKg?: number;
  /** In this outing a heavier weight was tried, and fell short of the range. */
  readonly failedHeavier?: boolean;
  /** The weight was a guess, so 10% off may not be enough. */
  readonly wasGuess?: boolean;
  readonly isGuess?: boolean;
  /** They were asked to add weight to a bodyweight lift, and did not. */
  readonly declinedWeight?: boolean;
  /** A weight that was logged and is not followed unless the user agrees. */
  readonly doubtedKg?: number;
  /** How many outings running have shown no gain. */
  readonly flatOutings?: number;
  readonly option?: Option;
}

/** The lift was too hard, by its rating or by its reps. */
export function goesDown({ decided, reps, asked }: Evidence): boolean {
  return decided === 'easier' || (decided === 'hold' && reps < (asked?.repMin ?? 0));
}

/** Why a lift that was not rated too hard may want easing all the same. */
export function stallOf({
  flatOutings = 0,
  decided,
  kind,
  reps,
  asked,
  option,
}: Evidence): 'flat' | 'short' | undefined {
  if (decided !== 'hold' || kind !== 'sets' || option) return undefined;
  if (reps < (asked?.repMin ?? 0) / 2) return 'short';
  return flatOutings >= STALL_OUTINGS - 1 ? 'flat' : undefined;
}

export type Asked = NonNullable<Outing['asked']>;

export function usualKg({ usual, targetWeightKg }: Asked): number {
  return usual?.weightKg ?? targetWeightKg;
}

export function decidedIn({ rating, decision, sets }: Outing): Evidence['decided'] {
  if (!decision?.ratingApplied) return 'hold';
  return rating === 'hard' ? 'easier' : rating === 'easy' && sets.length > 0 ? 'harder' : 'hold';
}

/** The prescription as it stood, for an outing that shows nothing new. */
export function asAsked(outing: Outing, asked: Asked): Evidence {
  const { repMin, repMax, targetReps: reps, usual = asked, weightsKey, tooHardKg, isGuess, rampKg } = asked;
  return {
    sequence: outing.sequence,
    weightKg: usualKg(asked),
    reps,
    decided: decidedIn(outing),
    kind: 'aim',
    asked: { ...(outing.lighter ? usual : { repMin, repMax }), reps, usual },
    rampKg: outing.lighter ? undefined : rampKg,
    option: outing.decision?.option,
    weightsKey,
    tooHardKg,
    isGuess,
  };
}

/**
 * The weight that counts is the heaviest at which a prescribed set reached the bottom of the range. Light sets on the
 * way up to the weight asked for don't count, even when that weight then falls short.
 */
function baseKg(
  sets: readonly DoneSet[],
  { targetWeightKg, repMin, isGuess }: Asked,
  effort: Effort,
): number {
  const firstFull = sets.findIndex(({ weightKg }) => !effort.isHarder(targetWeightKg, weightKg));
  const counted = sets.filter(
    ({ weightKg }, index) => index >= firstFull || effort.ratio(targetWeightKg, weightKg) >= LIGHT_SHARE,
  );
  const lightestKg = counted.reduce(
    (kg, set) => (effort.isHarder(kg, set.weightKg) ? set.weightKg : kg),
    isGuess ? counted[0]!.weightKg : targetWeightKg,
  );
  return (
    heaviestKg(
      counted.filter(({ reps }) => reps >= repMin),
      effort,
    ) ?? lightestKg
  );
}

export function fromSets(outing: Outing, asked: Asked, effort: Effort): Evidence {
  const sets = workSets(outing, effort);
  const weightKg = baseKg(sets, asked, effort);
  const atBase = sets.filter((set) => sameWeight(set.weightKg, weightKg));
  const failed = sets.find((set) => set.reps < asked.repMin && effort.isHarder(set.weightKg, weightKg));
  return {
    ...asAsked(outing, asked),
    kind: 'sets',
    weightKg,
    reps: atBase.length > 0 ? fewestReps(atBase) : asked.repMin,
    everySet: sets.length >= setsForCeiling(outing) ? fewestReps(sets) : undefined,
    rampKg: failed ? [] : rampTo(weightKg, sets, effort),
    tooHardKg: failed?.weightKg ?? asked.tooHardKg,
    failedHeavier: failed !== undefined,
    declinedWeight: asked.targetWeightKg > 0 && weightKg === 0,
    isGuess: false,
  };
}

/** A first outing goes by its best set, with the reps that the user said were left in it. */
export function fromFirstOuting(outing: Outing, asked: Asked, effort: Effort): Evidence {
  const shown = fromSets(outing, asked, effort);
  const prescribed = workSets(outing, effort);
  const sets = outing.sets.filter((set) => prescribed.includes(set) || set.reps >= asked.repMin);
  const best = bestSet(sets, effort);
  // After "too hard" a lift is eased once if it was ticked, and not at all if it was not.
  if (shown.decided === 'easier' || (outing.rating === 'hard' && (best?.reps ?? 0) < asked.repMin))
    return { ...shown, wasGuess: true };
  if (!best) return { ...shown, kind: 'best', reps: 0, isGuess: true };

  const found = {
    ...shown,
    weightKg: best.weightKg,
    reps: fewestReps(sets.filter((set) => sameWeight(set.weightKg, best.weightKg))),
    rampKg: [],
    isGuess: (sets.findLast((set) => set.spare !== undefined)?.spare ?? 0) >= STILL_FINDING_SPARE,
  };
  const lastSetReps = Math.round(capacityOf(best) * NEXT_SET_SHARE ** (asked.sets - 1));
  const isTight = best.spare !== undefined && outing.rating !== 'hard' && lastSetReps < asked.repMin;
  if (fits(best, asked, effort) && !isTight) return found;
  return { ...found, kind: 'best', reps: capacityOf(best), spare: best.spare, isTight };
}
