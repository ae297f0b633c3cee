import type { DoneSet, Outing } from '../model/outing';
import type { RepRange } from '../model/vocabulary';

import type { Effort } from './scale';

/** Each set leaves about this share of the reps for the next. */
export const NEXT_SET_SHARE = 0.94;

/** The prescribed sets. Light sets logged ahead of them were warm-ups, and sets after them were added. */
export function workSets({ sets, asked }: Outing, { isHarder }: Effort): readonly DoneSet[] {
  if (!asked) return sets;
  const isWarmUp = (set: DoneSet, index: number): boolean =>
    index < sets.length - asked.sets &&
    isHarder(asked.targetWeightKg, set.weightKg) &&
    sets.some((other) => isHarder(other.weightKg, set.weightKg));
  const first = Math.max(
    0,
    sets.findIndex((set, index) => !isWarmUp(set, index)),
  );
  return sets.slice(first, first + asked.sets);
}

/** One set, as when a lift is swapped in for the last, does not show that a weight is mastered. */
export function setsForCeiling({ asked, tookOver }: Outing): number {
  return asked ? Math.max(asked.sets, tookOver ? 2 : 1) : Infinity;
}

export function heaviestKg(sets: readonly DoneSet[], { isHarder }: Effort): number | undefined {
  return sets.reduce<number | undefined>(
    (most, { weightKg }) => (most === undefined || isHarder(weightKg, most) ? weightKg : most),
    undefined,
  );
}

export function fewestReps(sets: readonly DoneSet[]): number {
  return Math.min(...sets.map((set) => set.reps));
}

/** The weights of the sets that led up to `topKg`, if every set from there on stayed at it. */
export function rampTo(topKg: number, sets: readonly DoneSet[], { isHarder }: Effort): number[] {
  const weights = sets.map((set) => set.weightKg);
  const rises = weights.every((kg, index) => index === 0 || !isHarder(weights[index - 1]!, kg));
  return rises ? weights.filter((kg) => isHarder(topKg, kg)) : [];
}

/** The reps that a set had in it. */
export function capacityOf({ reps, spare = 0 }: DoneSet): number {
  return reps + spare;
}

/** A set fits its range unless it had under the bottom in it, or 3 or more over the top. */
export function fits(set: DoneSet, { repMin, repMax }: RepRange, { rep }: Effort): boolean {
  return capacityOf(set) >= repMin && capacityOf(set) < repMax + 3 * rep;
}

export function withinRange(reps: number, { repMin, repMax }: RepRange): number {
  return Math.min(repMax, Math.max(repMin, reps));
}

/** By Epley's formula. */
export function bestSet(sets: readonly DoneSet[], { weightFor, isHarder }: Effort): DoneSet | undefined {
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
