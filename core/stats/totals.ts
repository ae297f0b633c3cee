import { volumeKg, type SetValues } from '@/core/model/session';

/** The work that volume cannot show: sets with no weight, and holds. */
export interface BodyweightWork {
  readonly bodyweightSets: number;
  readonly bodyweightReps: number;
  readonly heldSec: number;
}

export interface Work extends BodyweightWork {
  /** All of them, with or without a weight. */
  readonly sets: number;
  readonly volumeKg: number;
}

export interface Totals extends Work {
  readonly sessions: number;
}

/** Takes the done sets, as they are stored. */
export function workOf(sets: readonly SetValues[]): Work {
  const unweighed = sets.filter((set) => set.weightKg === 0 || set.seconds !== undefined);
  return {
    sets: sets.length,
    volumeKg: volumeKg(sets),
    bodyweightSets: unweighed.length,
    bodyweightReps: unweighed.reduce((sum, set) => sum + set.reps, 0),
    heldSec: unweighed.reduce((sum, set) => sum + (set.seconds ?? 0), 0),
  };
}
