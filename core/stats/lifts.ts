import type { DoneSet } from '@/core/model/outing';
import type { SessionLog, SetLog } from '@/core/model/session';
import { needsWeight, type Load } from '@/core/model/vocabulary';
import { estimatedMaxKg } from '@/core/weights/epley';

export interface LoggedLift {
  readonly exerciseId: string;
  readonly sets: readonly SetLog[];
}

/** The done sets of each exercise, in session order. An exercise done in two turns is listed once. */
export function loggedLifts({ exercises, sets }: SessionLog): LoggedLift[] {
  const byExercise = new Map<string, SetLog[]>();
  for (const { id, exerciseId } of exercises) {
    const done = sets.filter((set) => set.done && set.sessionExerciseId === id);
    if (done.length > 0) byExercise.set(exerciseId, [...(byExercise.get(exerciseId) ?? []), ...done]);
  }
  return [...byExercise].map(([exerciseId, done]) => ({ exerciseId, sets: done }));
}

export interface Bests {
  readonly weightKg: number;
  readonly estimatedMaxKg: number;
  readonly reps: number;
}
export type Measure = keyof Bests;

/** A weight that was not lifted once is no best. */
export function bestsOf(sets: readonly DoneSet[]): Bests {
  const lifted = sets.filter((set) => set.reps > 0);
  const most = (read: (set: DoneSet) => number): number => Math.max(0, ...lifted.map(read));
  return {
    weightKg: most((set) => set.weightKg),
    estimatedMaxKg: most((set) => estimatedMaxKg(set.weightKg, set.reps)),
    reps: most((set) => set.reps),
  };
}

/** What to chart, the main measure first. Added weight alone says nothing about a one-rep maximum. */
export function measuresFor(load: Load): readonly Measure[] {
  return needsWeight(load) ? ['weightKg', 'estimatedMaxKg'] : ['reps', 'weightKg'];
}
