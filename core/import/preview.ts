import type { Exercise } from '../model/exercise';
import { volumeKg } from '../model/session';
import type { FileLift } from './gather';
import type { FileSession } from './readHistory';
import type { FileSet } from './sets';

/** The exercise that a lift of the file lands on. Without one, its name becomes an exercise of the user's own. */
export type ExerciseFor = (lift: Pick<FileLift, 'name' | 'exerciseId'>) => Exercise | undefined;

export interface NameCount {
  readonly name: string;
  readonly sets: number;
}

export interface Preview {
  readonly sessions: number;
  readonly sets: number;
  readonly matchedSets: number;
  readonly volumeKg: number;
  /** The most used first. */
  readonly unmatched: readonly NameCount[];
}

export function isAssisted(name: string, exercise: Exercise | undefined): boolean {
  return exercise ? exercise.load === 'assisted' : /\bassisted\b/i.test(name);
}

/** Other apps write a machine's help as the weight. Here it is kept apart, so that it adds no volume. */
export function setsAsLogged(lift: FileLift, exercise: Exercise | undefined): readonly FileSet[] {
  if (!isAssisted(lift.name, exercise)) return lift.sets;
  return lift.sets.map((set) =>
    set.assistKg === undefined ? { ...set, weightKg: 0, assistKg: set.weightKg } : set,
  );
}

export function previewOf(sessions: readonly FileSession[], exerciseFor: ExerciseFor): Preview {
  const unmatched = new Map<string, NameCount>();
  const totals = { sets: 0, matchedSets: 0, volumeKg: 0 };
  for (const lift of sessions.flatMap((session) => session.lifts)) {
    const exercise = exerciseFor(lift);
    totals.sets += lift.sets.length;
    totals.volumeKg += volumeKg(setsAsLogged(lift, exercise));
    if (exercise) {
      totals.matchedSets += lift.sets.length;
    } else {
      const key = lift.name.toLowerCase();
      const { name, sets } = unmatched.get(key) ?? { name: lift.name, sets: 0 };
      unmatched.set(key, { name, sets: sets + lift.sets.length });
    }
  }
  return {
    sessions: sessions.length,
    ...totals,
    unmatched: [...unmatched.values()].sort((a, b) => b.sets - a.sets),
  };
}
