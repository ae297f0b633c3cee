import type { Exercise } from '@/core/model/exercise';
import type { SetLog, SetValues } from '@/core/model/session';
import { needsWeight } from '@/core/model/vocabulary';
import { estimatedMaxKg } from '@/core/weights/epley';

/** Longer sets say more about stamina than about the heaviest single. */
const MOST_REPS_ESTIMATED = 12;

export type Measure = 'weightKg' | 'estimatedMaxKg' | 'reps' | 'seconds' | 'assistKg';

/** Null where the sets have no such measure. The best assistance is the least, and may be 0. */
export type Bests = Readonly<Record<Measure, number | null>>;

/** Warm-ups set no best, and neither does a weight that was not lifted once. */
export function bestsOf(sets: readonly (SetValues & Pick<SetLog, 'warmUp'>)[]): Bests {
  const lifted = sets.filter((set) => !set.warmUp && (set.seconds ?? set.reps) > 0);
  const most = (read: (set: SetValues) => number): number | null => Math.max(0, ...lifted.map(read)) || null;
  const helpKg = lifted.flatMap((set) => set.assistKg ?? []);
  return {
    weightKg: most((set) => set.weightKg),
    estimatedMaxKg: most((set) => estimatedMaxKg(set.weightKg, Math.min(set.reps, MOST_REPS_ESTIMATED))),
    reps: most((set) => set.reps),
    seconds: most((set) => set.seconds ?? 0),
    assistKg: helpKg.length > 0 ? Math.min(...helpKg) : null,
  };
}

/** What to chart, the main measure first. Added weight alone says nothing about a one-rep maximum. */
export function measuresFor({ load, countedIn }: Exercise): readonly Measure[] {
  const count = countedIn === 'seconds' ? 'seconds' : 'reps';
  if (load === 'assisted') return ['assistKg', count];
  if (!needsWeight(load)) return [count, 'weightKg'];
  return ['weightKg', count === 'reps' ? 'estimatedMaxKg' : count];
}

export interface PersonalBest {
  readonly exerciseId: string;
  readonly measure: Measure;
  readonly value: number;
}

/** The one to name, given the bests that beat every other session. More reps with more help is no best. */
export function personalBestOf(exercise: Exercise, unbeaten: Bests): PersonalBest | undefined {
  const measures = exercise.load === 'assisted' ? (['assistKg'] as const) : measuresFor(exercise);
  const measure = measures.find((each) => unbeaten[each] !== null);
  return measure && { exerciseId: exercise.id, measure, value: unbeaten[measure]! };
}
