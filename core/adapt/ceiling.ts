import type { PerformedExercise } from '../model/session';

import { workSets } from './sets';

/** One set, as when a lift is swapped in for the last, does not show that a weight is mastered. */
const FEWEST_SETS = 2;

export interface CeilingProgress {
  /** Prescribed sets done at the top of the range or over it. Extra sets count neither way. */
  readonly atTop: number;
  readonly needed: number;
  readonly reached: boolean;
}

/** A lift that passed sets to a swap has not done them all, so it earns no ceiling. */
export function ceilingProgress(exercise: PerformedExercise): CeilingProgress {
  const needed = Math.max(FEWEST_SETS, exercise.sets);
  const atTop = workSets(exercise)
    .slice(0, needed)
    .filter((set) => set.reps >= exercise.repMax).length;
  return { atTop, needed, reached: atTop === needed };
}
