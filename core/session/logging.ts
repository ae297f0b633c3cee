import type { SessionExercise, SetValues } from '../model/session';
import { withResumePoint, withRecord, type Moment, type OpenSession } from './openSession';
import { isDone, liftsOf, setsLeft, slotAfter, slotsOf, type Lift } from './slots';

export const MAX_ROWS = 12;

export interface RowAddress {
  readonly sessionExerciseId: string;
  readonly number: number;
}

function findLift(open: OpenSession, id: string): Lift | undefined {
  return liftsOf(slotsOf(open)).find(({ exercise }) => exercise.id === id);
}

function amended(
  open: OpenSession,
  exercise: SessionExercise,
  change: Partial<SessionExercise>,
): OpenSession {
  return { ...open, exercises: withRecord(open.exercises, { ...exercise, ...change }) };
}

/** Logs a row, or corrects one that is logged. A repeat changes nothing. A new set starts the rest. */
export function tickSet(open: OpenSession, at: RowAddress, values: SetValues, moment: Moment): OpenSession {
  const lift = findLift(open, at.sessionExerciseId);
  const row = lift?.rows.find(({ number }) => number === at.number);
  if (!lift || !row) throw new Error('That set is no longer in the session.');
  const held = row.log ?? {
    id: moment.newId(),
    sessionId: open.session.id,
    sessionExerciseId: at.sessionExerciseId,
    setNumber: at.number,
    loggedAt: moment.now,
  };
  const logged = { ...open, sets: withRecord(open.sets, { ...held, ...values, done: true }) };
  // Mending a set, in this session or a reopened one, is not training.
  if (isDone(row) || open.session.endedAt !== null) return logged;
  const { restSec } = lift.exercise;
  const more = setsLeft(slotsOf(logged)) > 0;
  return withResumePoint(logged, {
    rest: more ? { endsAt: moment.now + restSec * 1000, totalSec: restSec } : null,
  });
}

export function untickSet(open: OpenSession, at: RowAddress): OpenSession {
  const log = findLift(open, at.sessionExerciseId)?.rows.find(({ number }) => number === at.number)?.log;
  if (!log?.done) return open;
  return withResumePoint({ ...open, sets: withRecord(open.sets, { ...log, done: false }) }, { rest: null });
}

/** Notes how many more reps a logged set had in it. */
export function answerSpare(open: OpenSession, setId: string, spare: number): OpenSession {
  const log = open.sets.find(({ id }) => id === setId);
  return log ? { ...open, sets: withRecord(open.sets, { ...log, spare }) } : open;
}

export function addRow(open: OpenSession, sessionExerciseId: string): OpenSession {
  const lift = findLift(open, sessionExerciseId);
  if (!lift || lift.rows.length >= MAX_ROWS) return open;
  return amended(open, lift.exercise, { rowCount: (lift.rows.at(-1)?.number ?? 0) + 1 });
}

/** Only the last row can go, and never a ticked one or the only one. */
export function canDropRow({ rows }: Lift): boolean {
  return rows.length > 1 && !isDone(rows.at(-1)!);
}

export function dropRow(open: OpenSession, sessionExerciseId: string): OpenSession {
  const lift = findLift(open, sessionExerciseId);
  return lift && canDropRow(lift)
    ? amended(open, lift.exercise, { rowCount: lift.exercise.rowCount - 1 })
    : open;
}

/** Skipping moves on to the next exercise with sets left. Sets already done stay. */
export function setSkipped(open: OpenSession, sessionExerciseId: string, skipped: boolean): OpenSession {
  const lift = findLift(open, sessionExerciseId);
  if (!lift) return open;
  const changed = amended(open, lift.exercise, { skipped });
  if (!skipped) return changed;
  const next = slotAfter(slotsOf(changed), lift.exercise.order);
  return withResumePoint(changed, next ? { order: next.exercise.order } : { rest: null });
}

export function adjustRest(open: OpenSession, bySec: number, now: number): OpenSession {
  const { rest } = open.resume;
  if (!rest) return open;
  const endsAt = Math.max(rest.endsAt, now) + bySec * 1000;
  if (endsAt <= now) return withResumePoint(open, { rest: null });
  return withResumePoint(open, {
    rest: { endsAt, totalSec: Math.max(rest.totalSec, Math.ceil((endsAt - now) / 1000)) },
  });
}
