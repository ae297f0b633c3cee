import type { Prescription } from '../model/prescription';
import type { Session, SessionExercise, SessionLog } from '../model/session';
import { startedLater, trainedAt, trainedSec } from './length';
import { firstResumePoint, type Moment, type OpenSession } from './openSession';
import { isCutShort, pausesOf } from './pause';
import type { PlannedSession } from './planned';
import { UNDER_WAY } from './records';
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
  };
}

/** A lift in a session that was imported or logged afterwards, of which nothing was asked. */
export function unplannedLift(
  lift: Pick<SessionExercise, 'id' | 'sessionId' | 'order' | 'exerciseId' | 'place' | 'sets'>,
): SessionExercise {
  const nothing = { repMin: 0, repMax: 0, targetReps: 0, targetWeightKg: 0, restSec: 0, isGuess: false };
  return sessionExerciseFor({ ...lift, ...nothing }, { ...lift, swapNumber: 0, swappedFromId: null });
}

export function beginSession(planned: PlannedSession, sequence: number, { now, newId }: Moment): OpenSession {
  const { templateIndex, templateKey, name, focus, place, lighter } = planned;
  const id = newId();
  return {
    session: {
      id,
      name,
      source: 'plan',
      templateIndex,
      templateKey,
      focus,
      place,
      lighter,
      startedAt: now,
      sequence,
      ...UNDER_WAY,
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

/** The last sign of the user. */
export function lastSeenAt(open: OpenSession): number {
  return Math.max(lastSetAt(open), open.resume.resumedAt);
}

export function wasLeftOpen(open: OpenSession, now: number): boolean {
  return now - lastSeenAt(open) > LEFT_OPEN_MS;
}

/** A completed session takes the date on which most of it was done. */
function dated(log: SessionLog): Session {
  const { session } = log;
  const at = trainedAt(log);
  if (at === session.startedAt || session.firstStartedAt !== undefined) return session;
  return { ...startedLater(session, at), firstStartedAt: session.startedAt };
}

/** The session's record once it has ended. One that has ended before keeps its date, its end and its length. */
export function endedSession(
  log: SessionLog | OpenSession,
  status: 'completed' | 'abandoned',
  at: number,
): Session {
  if (log.session.endedAt !== null) return { ...log.session, status };
  const last = lastSetAt(log);
  return {
    ...(status === 'completed' ? dated(log) : log.session),
    status,
    endedAt: at - last > WIND_DOWN_MS ? last : Math.max(at, last),
    activeSec: trainedSec(log, at, 'resume' in log ? pausesOf(log.resume, at) : []),
    ...(isCutShort(log) && { cutShort: true }),
  };
}
