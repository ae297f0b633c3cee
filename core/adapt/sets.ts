import { progressId } from '../model/progress';
import type { DoneSet, PerformedExercise } from '../model/session';

/**
 * The median of the done sets, the lower of two middles. With no done set the target stands in, and so it does for
 * a heavier weight that was not lifted even once.
 */
export function workingWeightKg({ doneSets, targetWeightKg }: PerformedExercise): number {
  const weights = doneSets
    .map(({ weightKg, reps }) => (reps > 0 ? weightKg : Math.min(weightKg, targetWeightKg)))
    .sort((a, b) => a - b);
  return weights[Math.floor((weights.length - 1) / 2)] ?? targetWeightKg;
}

/** Where the prescribed number were done at the working weight or more, lighter sets were warm-ups or drop sets. */
export function workSets(lift: PerformedExercise): readonly DoneSet[] {
  const workingKg = workingWeightKg(lift);
  const heavy = lift.doneSets.filter((set) => set.weightKg >= workingKg);
  return heavy.length >= lift.sets ? heavy : lift.doneSets;
}

/** The fewest reps in a work set. With no done set the target stands in. */
export function lowestReps(lift: PerformedExercise): number {
  return lift.doneSets.length > 0 ? Math.min(...workSets(lift).map((set) => set.reps)) : lift.targetReps;
}

/** The prescribed sets that did not pass to a swap or to the other place. */
export function setsDue({ sets, swappedOutSets }: PerformedExercise): number {
  return sets - swappedOutSets;
}

/** The later entry wins back sets that the first handed over. */
function resumed(first: PerformedExercise, later: PerformedExercise): PerformedExercise {
  const due = setsDue(first) + setsDue(later);
  const sets = Math.max(first.sets, due);
  return { ...first, sets, swappedOutSets: sets - due, doneSets: [...first.doneSets, ...later.doneSets] };
}

/**
 * One entry for each exercise at a place, under the id of its first. A lift that was swapped out and back in
 * is still one lift, and takes one change.
 */
export function distinctLifts(exercises: readonly PerformedExercise[]): PerformedExercise[] {
  const lifts = new Map<string, PerformedExercise>();
  for (const entry of exercises) {
    const key = progressId(entry.place, entry.exerciseId);
    const first = lifts.get(key);
    lifts.set(key, first ? resumed(first, entry) : entry);
  }
  return [...lifts.values()];
}
