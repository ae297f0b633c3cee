import type { Catalogue } from '../model/exercise';
import type { DoneSet } from '../model/outing';
import { asShown, asStored, type Session, type SessionLog, type SetLog } from '../model/session';
import { redated } from '../session/length';
import { unplannedLift } from '../session/lifecycle';
import { placeDone } from '../session/slots';

export interface SetMend {
  /** An id that the session does not hold adds a set. */
  readonly id: string;
  /** The lift's id in the session. One that the session does not hold adds the exercise. */
  readonly sessionExerciseId: string;
  readonly exerciseId: string;
  /** What the user changed, as its row shows it. With null the set is taken out. */
  readonly shown: Partial<DoneSet> | null;
}

/** Only what the user changed, so that whatever another phone changed meanwhile stays. */
export interface Mend {
  readonly startedAt?: number;
  readonly durationSec?: number;
  readonly sets?: readonly SetMend[];
}

/** A session that is written down afterwards, before it has any set. Its length is unknown. */
export function blankLog(facts: Pick<Session, 'id' | 'name' | 'focus' | 'place' | 'startedAt'>): SessionLog {
  const session: Session = {
    ...facts,
    source: 'logged',
    templateIndex: null,
    lighter: false,
    sequence: facts.startedAt,
    status: 'completed',
    endedAt: facts.startedAt,
    reopened: false,
    rating: null,
    decisions: {},
  };
  return { session, exercises: [], sets: [] };
}

/** An exercise that was planned but not logged takes its sets itself, so that they are judged by what was asked. */
function addressed(log: SessionLog, set: SetMend): SetMend {
  const lift =
    log.exercises.find(({ id }) => id === set.sessionExerciseId) ??
    log.exercises.findLast(
      ({ exerciseId, place }) => exerciseId === set.exerciseId && place === placeDone(log),
    );
  return lift ? { ...set, sessionExerciseId: lift.id } : set;
}

function withLift(log: SessionLog, { sessionExerciseId: id, exerciseId }: SetMend, sets: number): SessionLog {
  if (log.exercises.some((lift) => lift.id === id)) return log;
  const order = Math.max(-1, ...log.exercises.map((lift) => lift.order)) + 1;
  const lift = unplannedLift({
    id,
    sessionId: log.session.id,
    order,
    exerciseId,
    place: placeDone(log),
    sets,
  });
  return { ...log, exercises: [...log.exercises, lift] };
}

function nextSet({ session, sets }: SessionLog, { id, sessionExerciseId }: SetMend): SetLog {
  const before = sets.filter((set) => set.sessionExerciseId === sessionExerciseId && set.done && !set.warmUp);
  return {
    id,
    sessionId: session.id,
    sessionExerciseId,
    setNumber: Math.max(0, ...before.map((set) => set.setNumber)) + 1,
    weightKg: 0,
    reps: 0,
    done: true,
    // A length may be worked out from the times of the sets, so the new one takes a time that is there already.
    loggedAt: sets.findLast((set) => set.done)?.loggedAt ?? session.firstStartedAt ?? session.startedAt,
  };
}

function withSet(log: SessionLog, mend: SetMend, catalogue: Catalogue): SessionLog {
  const held = log.sets.find(({ id }) => id === mend.id);
  if (!held && !mend.shown) return log;
  const before = held ?? nextSet(log, mend);
  // Set logs are never deleted. The reps to spare were said of the numbers that are now replaced.
  const after: SetLog = mend.shown
    ? {
        ...before,
        ...asStored(catalogue.get(mend.exerciseId), { ...asShown(before), ...mend.shown }),
        spare: undefined,
        done: true,
      }
    : { ...before, done: false };
  return { ...log, sets: held ? log.sets.map((set) => (set === held ? after : set)) : [...log.sets, after] };
}

export function mended(log: SessionLog, mend: Mend, catalogue: Catalogue): SessionLog {
  const { startedAt = log.session.startedAt, durationSec = log.session.correctedSec } = mend;
  const sets = (mend.sets ?? []).map((set) => addressed(log, set));
  const session = { ...redated(log.session, startedAt), correctedSec: durationSec };
  return sets.reduce<SessionLog>(
    (before, set) => {
      const count = sets.filter((other) => other.sessionExerciseId === set.sessionExerciseId).length;
      return withSet(set.shown ? withLift(before, set, count) : before, set, catalogue);
    },
    { ...log, session },
  );
}
