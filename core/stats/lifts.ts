import type { SessionLog, SetLog } from '@/core/model/session';
import type { Place } from '@/core/model/vocabulary';

export interface LoggedLift {
  /** The lift's id in the session. Where the exercise came up twice, this and the place are the later one's. */
  readonly id: string;
  readonly place: Place;
  readonly exerciseId: string;
  /** The warm-ups come first. */
  readonly sets: readonly SetLog[];
}

/** The done sets of each exercise, in session order. An exercise that came up twice is listed once. */
export function loggedLifts({ exercises, sets }: SessionLog): LoggedLift[] {
  const byExercise = new Map<string, LoggedLift>();
  for (const { id, exerciseId, place } of exercises) {
    const done = sets.filter((set) => set.done && set.sessionExerciseId === id);
    if (done.length === 0) continue;
    const all = [...(byExercise.get(exerciseId)?.sets ?? []), ...done];
    const ordered = [...all.filter((set) => set.warmUp), ...all.filter((set) => !set.warmUp)];
    byExercise.set(exerciseId, { id, exerciseId, place, sets: ordered });
  }
  return [...byExercise.values()];
}

/** "Warm-up 1", "Set 1", "Set 2": warm-ups and work sets are counted apart. */
export function setNames(sets: readonly Pick<SetLog, 'warmUp'>[]): string[] {
  const counts = { 'Warm-up': 0, Set: 0 };
  return sets.map(({ warmUp }) => {
    const kind = warmUp ? 'Warm-up' : 'Set';
    return `${kind} ${++counts[kind]}`;
  });
}
