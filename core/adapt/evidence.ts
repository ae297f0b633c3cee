import type { Exercise } from '../model/exercise';
import type { DoneSet, Option, Outing } from '../model/outing';
import type { RepRange } from '../model/vocabulary';
import { sameWeight } from '../weights/units';

import { effortOf, type Effort } from './scale';
import {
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
/** A weight under or over these shares of the one asked for is more likely a light day or a slip of the thumb. */
const DOUBTED_UNDER = 0.85;
const DOUBTED_OVER = 1.5;
const SMALL_STEP_KG = 2.5;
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

type Asked = NonNullable<Outing['asked']>;

function usualKg({ usual, targetWeightKg }: Asked): number {
  return usual?.weightKg ?? targetWeightKg;
}

function decidedIn({ rating, decision, sets }: Outing): Evidence['decided'] {
  if (!decision?.ratingApplied) return 'hold';
  return rating === 'hard' ? 'easier' : rating === 'easy' && sets.length > 0 ? 'harder' : 'hold';
}

/** The prescription as it stood, for an outing that shows nothing new. */
function asAsked(outing: Outing, asked: Asked): Evidence {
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

function bestSet(sets: readonly DoneSet[], { weightFor, isHarder }: Effort): DoneSet | undefined {
  const single = (set: DoneSet): number => weightFor(set.weightKg, capacityOf(set), 0);
  // A count of spare reps is rough, so a heavier set that came after it is believed first.
  const isOutdated = ({ spare = 0, weightKg }: DoneSet, index: number): boolean =>
    spare > 0 && sets.slice(index).some((later) => later.reps > 0 && isHarder(later.weightKg, weightKg));
  const lifted = sets.filter((set, index) => set.reps > 0 && !isOutdated(set, index));
  return lifted.reduce<DoneSet | undefined>(
    (best, set) => (best && isHarder(single(best), single(set)) ? best : set),
    undefined,
  );
}

/** The weight that counts: the heaviest at which a prescribed set reached the bottom of the range. */
function baseKg(sets: readonly DoneSet[], asked: Asked, effort: Effort): number {
  const reached = heaviestKg(
    sets.filter((set) => set.reps >= asked.repMin),
    effort,
  );
  const lightestTried = sets.reduce(
    (kg, set) => (effort.isHarder(kg, set.weightKg) ? set.weightKg : kg),
    asked.targetWeightKg,
  );
  return reached ?? lightestTried;
}

function fromSets(outing: Outing, asked: Asked, effort: Effort): Evidence {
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
function fromFirstOuting(outing: Outing, asked: Asked, effort: Effort): Evidence {
  const shown = fromSets(outing, asked, effort);
  const best = bestSet(outing.sets, effort);
  const isGuess = (outing.sets.findLast((set) => set.spare !== undefined)?.spare ?? 0) >= STILL_FINDING_SPARE;
  // The user said that this was not the hard one, so it keeps the weight that they lifted.
  const keepsWeight =
    outing.rating === 'hard' && shown.decided === 'hold' && (best?.reps ?? 0) < asked.repMin;
  if (keepsWeight) return shown;
  if (!best) return { ...shown, kind: 'best', reps: 0, isGuess: true };
  const atBest = outing.sets.filter((set) => sameWeight(set.weightKg, best.weightKg));
  const found = {
    ...shown,
    weightKg: best.weightKg,
    reps: fewestReps(atBest),
    rampKg: [],
    tooHardKg: undefined,
    isGuess,
  };
  if (!fits(best, asked, effort))
    return { ...found, kind: 'best', reps: capacityOf(best), spare: best.spare };
  const lastSetReps = Math.round(capacityOf(best) * NEXT_SET_SHARE ** (asked.sets - 1));
  const isTight = best.spare !== undefined && outing.rating !== 'hard' && lastSetReps < asked.repMin;
  return isTight ? { ...found, kind: 'best', reps: capacityOf(best), isTight } : found;
}

function isSlip(kg: number, asked: Asked, exercise: Exercise, effort: Effort): boolean {
  // A guess can be far out, so there the test is a weight that hardly anyone lifts.
  const limitKg = asked.isGuess
    ? 4 * exercise.startWeightKg.experienced || Infinity
    : usualKg(asked) + SMALL_STEP_KG;
  return kg > limitKg && effort.ratio(usualKg(asked), kg) > DOUBTED_OVER + 1e-9;
}

function gainsOn(before: Evidence, now: Evidence, effort: Effort): boolean {
  return (
    before.kind !== 'sets' ||
    !sameWeight(before.weightKg, now.weightKg) ||
    now.reps >= before.reps + effort.rep
  );
}

function afterPlanned(
  before: Evidence | undefined,
  outing: Outing,
  asked: Asked,
  exercise: Exercise,
): Evidence {
  const effort = effortOf(exercise);
  const { ratio, isHarder } = effort;
  const decided = decidedIn(outing);
  const standing =
    before && decided === 'hold' ? { ...before, doubtedKg: undefined } : asAsked(outing, asked);
  const isAgreed = (kg: number): boolean => {
    const again = before?.doubtedKg === undefined ? 0 : ratio(before.doubtedKg, kg);
    return outing.decision?.option === 'lifted' || (again >= DOUBTED_UNDER && again <= 1 / DOUBTED_UNDER);
  };

  const slips = workSets(outing, effort).filter(
    ({ weightKg }) => isSlip(weightKg, asked, exercise, effort) && !isAgreed(weightKg),
  );
  const sets = outing.sets.map((set) =>
    slips.includes(set) ? { ...set, weightKg: asked.targetWeightKg } : set,
  );
  if (sets.length === 0 || (outing.rating === null && !asked.isGuess)) return standing;
  const read = asked.isGuess ? fromFirstOuting : fromSets;
  const shown = { ...read({ ...outing, sets }, asked, effort), doubtedKg: heaviestKg(slips, effort) };
  const share = ratio(usualKg(asked), shown.weightKg);
  if (
    outing.lighter &&
    !isHarder(shown.weightKg, usualKg(asked)) &&
    !(asked.isGuess && shown.kind === 'best')
  ) {
    return decided === 'harder' ? (before ?? { ...standing, decided: 'hold' }) : standing;
  }
  if (asked.isGuess) return shown;

  const isLight =
    share < DOUBTED_UNDER && !shown.failedHeavier && !isAgreed(shown.weightKg) && decided !== 'easier';
  if (isLight) return { ...standing, doubtedKg: shown.weightKg };
  if (outing.rating === 'hard' && decided === 'hold' && share < 1 && !isAgreed(shown.weightKg))
    return standing;
  return {
    ...shown,
    flatOutings: before && !gainsOn(before, shown, effort) ? (before.flatOutings ?? 0) + 1 : 0,
  };
}

/** The evidence after one more outing. One that shows nothing new leaves it as it was. */
export function afterOuting(
  before: Evidence | undefined,
  outing: Outing,
  exercise: Exercise,
): Evidence | undefined {
  if (outing.asked) return afterPlanned(before, outing, outing.asked, exercise);
  const best = bestSet(outing.sets, effortOf(exercise));
  if (!best) return before;
  return {
    sequence: outing.sequence,
    weightKg: best.weightKg,
    reps: best.reps,
    decided: 'hold',
    kind: 'best',
    isGuess: before?.isGuess ?? !before,
  };
}
