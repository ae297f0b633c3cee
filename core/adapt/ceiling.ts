import type { PerformedExercise } from '../model/session';

export interface CeilingProgress {
  /** Prescribed sets done at the top of the range or over it. Extra sets count neither way. */
  readonly atTop: number;
  readonly needed: number;
  readonly reached: boolean;
}

/** A lift that passed sets to a swap has not done them all, so it earns no ceiling. */
export function ceilingProgress(exercise: PerformedExercise): CeilingProgress {
  const needed = exercise.sets;
  const atTop = exercise.doneSets.slice(0, needed).filter((set) => set.reps >= exercise.repMax).length;
  return { atTop, needed, reached: needed > 0 && atTop === needed };
}
