import {
  volumeKg,
  type Prescription,
  type Session,
  type SessionExercise,
  type SessionLog,
} from '../model/session';
import type { PlannedSession } from '../plan/today';
import { firstResumePoint, type Moment, type OpenSession } from './openSession';
import { doneSetsOf } from './slots';

const HOUR_MS = 3_600_000;
/** After this long without a sign of the user, the app asks what to do with the session. */
const LEFT_OPEN_MS = 12 * HOUR_MS;
/** A session finished longer than this after its last set ended at that set. */
const WIND_DOWN_MS = 2 * HOUR_MS;

export function sessionExerciseFor(
  prescription: Prescription,
  position: Pick<SessionExercise, 'id' | 'sessionId' | 'order' | 'swapNumber' | 'swappedFromId'>,
): SessionExercise {
  return {
    ...prescription,
    ...position,
    swappedOutSets: 0,
    rowCount: prescription.sets,
    skipped: false,
    ratingApplied: false,
  };
}

export function beginSession(planned: PlannedSession, planId: string, { now, newId }: Moment): OpenSession {
  const { templateIndex, focus, place, lighter } = planned;
  const id = newId();
  return {
    session: {
      id,
      planId,
      templateIndex,
      focus,
      place,
      lighter,
      startedAt: now,
      endedAt: null,
      status: 'in_progress',
      rating: null,
      totalVolumeKg: 0,
      changes: [],
    },
    exercises: planned.exercises.map((prescription, order) =>
      sessionExerciseFor(prescription, {
        id: newId(),
        sessionId: id,
        order,
        swapNumber: 0,
        swappedFromId: null,
      }),
    ),
    sets: [],
    resume: firstResumePoint(id, now),
  };
}

export function lastSetAt(log: SessionLog): number {
  return Math.max(log.session.startedAt, ...doneSetsOf(log).map((set) => set.loggedAt));
}

export function wasLeftOpen(open: OpenSession, now: number): boolean {
  return now - Math.max(lastSetAt(open), open.resume.resumedAt) > LEFT_OPEN_MS;
}

/** The session's record once it has ended. One that was reopened keeps its first end. */
export function endedSession(log: SessionLog, status: 'completed' | 'abandoned', at: number): Session {
  const last = lastSetAt(log);
  const endedAt = log.session.endedAt ?? (at - last > WIND_DOWN_MS ? last : Math.max(at, last));
  return { ...log.session, status, endedAt, totalVolumeKg: volumeKg(doneSetsOf(log)) };
}
