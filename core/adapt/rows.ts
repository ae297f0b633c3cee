import { fitsKit } from '../model/exercise';
import type { DoneSet } from '../model/outing';
import type { Prescription } from '../model/prescription';
import { kitAt, type TrainingState } from '../model/state';
import { needsWeight } from '../model/vocabulary';
import { sameWeight } from '../weights/units';

import { BIGGEST_RISE, MANY_SPARE, ROUNDING_UP } from './restate';
import { scaleOf, type Scale } from './scale';
import { capacityOf, fits, NEXT_SET_SHARE, withinRange } from './sets';

/** The answers to "How many more could you have done?", and the count that each stands for. */
export const SPARE_ANSWERS = [
  { label: '0', spare: 0 },
  { label: '1–2', spare: 2 },
  { label: '3–5', spare: 4 },
  { label: '6–9', spare: 8 },
  { label: '10+', spare: MANY_SPARE },
] as const;

/** What a row is filled in with, and what the set above it has to say. */
export interface NextRow extends DoneSet {
  /** The weight is still being found, so this row's set will be asked about. */
  readonly asks: boolean;
  /** On offer after a set under half of the bottom. */
  readonly lighterKg?: number;
  /** On offer where a bodyweight lift proved far too easy or too hard. */
  readonly variationId?: string;
}

/** Far enough out to need no question. */
function speaksForItself({ reps }: DoneSet, { repMin, repMax }: Prescription, { rep }: Scale): boolean {
  return reps >= repMax + 3 * rep || reps <= repMin - 2 * rep;
}

function isFinding(lift: Prescription, above: readonly DoneSet[], scale: Scale): boolean {
  return lift.isGuess && !above.some((set) => set.spare !== undefined && fits(set, lift, scale));
}

/** The weight that should put the next set in the range. */
function fittedKg(set: DoneSet, lift: Prescription, scale: Scale): number {
  const { weightKg } = set;
  const reps = (capacityOf(set) * NEXT_SET_SHARE) / scale.rep;
  const isUp = capacityOf(set) > lift.repMax;
  const aim = (isUp ? lift.repMax : (lift.repMin + lift.repMax) / 2) / scale.rep;
  const rise = (set.spare ?? 0) >= MANY_SPARE ? Infinity : (ROUNDING_UP * (30 + reps)) / (30 + aim);
  const fitted = scale.roundDown(scale.times(weightKg, Math.min(BIGGEST_RISE, rise)));
  if (!isUp) return scale.isHarder(fitted, weightKg) ? weightKg : fitted;
  if (scale.isHarder(fitted, weightKg)) return fitted;
  const stepKg = scale.harder(weightKg) ?? weightKg;
  return ((30 + reps) / scale.ratio(weightKg, stepKg) - 30) * scale.rep >= lift.repMin * 0.75
    ? stepKg
    : weightKg;
}

function findingRow(
  state: TrainingState,
  lift: Prescription,
  last: DoneSet,
  scale: Scale,
): Omit<NextRow, 'asks'> {
  const exercise = state.catalogue.get(lift.exerciseId);
  const row = { weightKg: last.weightKg, reps: lift.targetReps };
  const isOut = last.spare === undefined ? speaksForItself(last, lift, scale) : !fits(last, lift, scale);
  const isWeighted = needsWeight(exercise.load) || exercise.load === 'assisted';
  const weightKg = isOut && isWeighted ? fittedKg(last, lift, scale) : last.weightKg;
  if (!sameWeight(weightKg, last.weightKg) || (isWeighted && !isOut) || (last.spare === undefined && !isOut))
    return { ...row, weightKg };
  // No other weight suits, so the reps move.
  const reps = Math.floor((capacityOf(last) * NEXT_SET_SHARE) / scale.rep - 1) * scale.rep;
  const nextId = capacityOf(last) > lift.repMax ? exercise.harderId : exercise.easierId;
  const isOffered =
    isOut && !isWeighted && nextId && fitsKit(state.catalogue.get(nextId), kitAt(state, lift.place));
  return {
    ...row,
    reps: withinRange(reps, { ...lift, repMin: Math.max(scale.rep, Math.min(lift.repMin, last.reps)) }),
    ...(isOffered && { variationId: nextId }),
  };
}

/** What to fill in a row with. `above` holds the work sets that are done above it, and `index` counts work rows from 0. */
export function nextRow(
  state: TrainingState,
  lift: Prescription,
  above: readonly DoneSet[],
  index = above.length,
): NextRow {
  const exercise = state.catalogue.get(lift.exerciseId);
  const scale = scaleOf(state.preferences, lift.place, exercise);
  const plannedKg = (at: number): number => lift.rampKg?.[at] ?? lift.targetWeightKg;
  const asks = exercise.countedIn === 'reps' && isFinding(lift, above, scale);
  const last = above.at(-1);
  if (!last) return { weightKg: plannedKg(index), reps: lift.targetReps, asks };

  const keepsToPlan = sameWeight(last.weightKg, plannedKg(above.length - 1));
  const row = isFinding(lift, above.slice(0, -1), scale)
    ? findingRow(state, lift, last, scale)
    : { weightKg: keepsToPlan ? plannedKg(index) : last.weightKg, reps: lift.targetReps };
  // After new units or a new list, the weight that was lifted may not be there to load.
  const weightKg =
    lift.weightsKey === undefined || lift.weightsKey === scale.key
      ? row.weightKg
      : scale.roundDown(row.weightKg);
  const lighterKg = last.reps < lift.repMin / 2 ? fittedKg(last, lift, scale) : weightKg;
  return { ...row, weightKg, asks, ...(scale.isHarder(weightKg, lighterKg) && { lighterKg }) };
}

/** Whether to ask about the last of these sets. An answer that was given can be changed. */
export function asksAbout(state: TrainingState, lift: Prescription, sets: readonly DoneSet[]): boolean {
  const last = sets.at(-1);
  const scale = scaleOf(state.preferences, lift.place, state.catalogue.get(lift.exerciseId));
  return (
    last !== undefined && nextRow(state, lift, sets.slice(0, -1)).asks && !speaksForItself(last, lift, scale)
  );
}
