import type { LiftTarget } from '../model/change';
import type { RepRange } from '../model/vocabulary';

/** A range is never stretched past this. */
export const HIGHEST_TOP = 30;
/** How far the top of a range moves when reps stand in for weight. */
export const STRETCH_REPS = 3;
/** How far a whole range moves when there is nothing lighter. */
export const SHIFT_REPS = 2;

export function withinRange(reps: number, { repMin, repMax }: RepRange): number {
  return Math.min(repMax, Math.max(repMin, reps));
}

/** Raises the top to `reps`, as far as a range may go. It never lowers it. */
export function withTop(target: LiftTarget, reps: number): LiftTarget {
  return { ...target, repMax: Math.max(target.repMax, Math.min(HIGHEST_TOP, reps)) };
}

export function shifted(target: LiftTarget, reps: number): LiftTarget {
  const range = { repMin: target.repMin + reps, repMax: Math.min(HIGHEST_TOP, target.repMax + reps) };
  return { ...target, ...range, targetReps: withinRange(target.targetReps + reps, range) };
}

/** The whole range 2 lower. Undefined once it starts at a single rep. */
export function withFewerReps(target: LiftTarget): LiftTarget | undefined {
  return target.repMin > 1 ? shifted(target, -Math.min(SHIFT_REPS, target.repMin - 1)) : undefined;
}

/** A fresh start at the bottom of a range. */
export function startOfRange(exerciseId: string, weightKg: number, { repMin, repMax }: RepRange): LiftTarget {
  return { exerciseId, weightKg, repMin, repMax, targetReps: repMin };
}
