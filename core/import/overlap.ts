import type { SessionLog, SetLog } from '../model/session';
import { sameWeight } from '../weights/units';
import { minuteOf, sessionIdFor } from './ids';
import type { MatchedLift } from './matching';
import { countSets } from './preview';
import type { FileSession } from './readHistory';
import type { FileSet } from './sets';

export interface HeldSession {
  readonly id: string;
  readonly startedAt: number;
  readonly setCount: number;
}

export interface Paired {
  readonly id: string;
  readonly session: FileSession;
  /** The session in History that this one is. */
  readonly held?: HeldSession;
}

/** A session is in History if an import made its id, or if one there began in the same minute. `history` is oldest first. */
export function pairSessions(sessions: readonly FileSession[], history: readonly HeldSession[]): Paired[] {
  const byId = new Map(history.map((held) => [held.id, held]));
  const byMinute = new Map<number, HeldSession[]>();
  for (const held of history) {
    const minute = minuteOf(held.startedAt);
    if (!byMinute.get(minute)?.push(held)) byMinute.set(minute, [held]);
  }
  const begun = new Map<number, number>();
  return sessions.map((session) => {
    const earlier = begun.get(minuteOf(session.wallMs)) ?? 0;
    begun.set(minuteOf(session.wallMs), earlier + 1);
    const id = sessionIdFor(session.wallMs, earlier);
    const sameMinute = byMinute.get(minuteOf(session.startedAt))?.shift();
    return { id, session, held: byId.get(id) ?? sameMinute };
  });
}

/** A set that the user removed still counts, so that it stays removed. One that an undo took back does not. */
export function setsBrought({ sets }: SessionLog): SetLog[] {
  return sets.filter((set) => set.done || !('importedAt' in set));
}

function isSameSet(a: FileSet, b: FileSet): boolean {
  return (
    sameWeight(a.assistKg ?? a.weightKg, b.assistKg ?? b.weightKg) &&
    a.reps === b.reps &&
    a.seconds === b.seconds
  );
}

/**
 * The sets that a session has gained since it was imported. Only a lift with more sets than before has gained any,
 * so a set that was corrected, here or in the other app, is not added beside itself.
 */
export function gainedSets(lifts: readonly MatchedLift[], log: SessionLog): MatchedLift[] {
  const brought = setsBrought(log);
  if (countSets(lifts) <= brought.length) return [];
  const exerciseOf = new Map(log.exercises.map(({ id, exerciseId }) => [id, exerciseId]));
  const exerciseIds = new Set(lifts.map(({ exercise }) => exercise.id));
  return [...exerciseIds].flatMap((exerciseId) => {
    const alike = lifts.filter(({ exercise }) => exercise.id === exerciseId);
    const held = brought.filter((set) => exerciseOf.get(set.sessionExerciseId) === exerciseId);
    const gained = countSets(alike) - held.length;
    const unheld = alike
      .flatMap((lift) => lift.sets)
      .filter((set) => {
        const at = held.findIndex((other) => isSameSet(set, other));
        if (at !== -1) held.splice(at, 1);
        return at === -1;
      });
    return gained > 0 ? [{ ...alike[0]!, sets: unheld.slice(-gained) }] : [];
  });
}
