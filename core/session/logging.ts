import type { SessionExercise, SetValues } from '../model/session';

import { afterIdleGap, startedLater } from './length';
import {
  rowKey,
  withResumePoint,
  withRecord,
  type Moment,
  type OpenSession,
  type RowAddress,
} from './openSession';
import { countdown, endRest } from './rest';
import { isDone, liftsOf, setsLeft, slotAfter, slotsOf, type Lift, type SetRow } from './slots';

export const MAX_ROWS = 12;

export function findLift(open: OpenSession, id: string): Lift | undefined {
  return liftsOf(slotsOf(open)).find(({ exercise }) => exercise.id === id);
}

function rowsOf(lift: Lift, warmUp: boolean | undefined): readonly SetRow[] {
  return warmUp ? lift.warmUps : lift.rows;
}

function findRow(lift: Lift | undefined, at: RowAddress): SetRow | undefined {
  return lift && rowsOf(lift, at.warmUp).find(({ number }) => number === at.number);
}

function amended(
  open: OpenSession,
  exercise: SessionExercise,
  change: Partial<SessionExercise>,
): OpenSession {
  return { ...open, exercises: withRecord(open.exercises, { ...exercise, ...change }) };
}

/** Logs a row, or corrects one that is logged. A repeat changes nothing. A new set starts a rest, unless that is 0. */
export function tickSet(
  open: OpenSession,
  at: RowAddress,
  values: SetValues,
  moment: Moment,
  restSec = 0,
): OpenSession {
  const lift = findLift(open, at.sessionExerciseId);
  const row = findRow(lift, at);
  if (!lift || !row) throw new Error('That set is no longer in the session.');
  const { session } = open;
  const held = row.log ?? {
    id: moment.newId(),
    sessionId: session.id,
    sessionExerciseId: at.sessionExerciseId,
    setNumber: at.number,
    loggedAt: moment.now,
    ...(at.warmUp && { warmUp: true }),
  };
  const logged = { ...open, sets: withRecord(open.sets, { ...held, ...values, done: true }) };
  if (isDone(row)) return logged;
  const taken = lift.exercise.skipped ? amended(logged, lift.exercise, { skipped: false }) : logged;
  // Mending a reopened session is not training.
  if (session.endedAt !== null) return taken;
  const startedAt = open.sets.length === 0 ? afterIdleGap(session.startedAt, moment.now) : undefined;
  const rests = restSec > 0 && setsLeft(slotsOf(taken)) > 0;
  return withResumePoint(startedAt ? { ...taken, session: startedLater(session, startedAt) } : taken, {
    rest: rests ? countdown(at, restSec, moment.now) : null,
    calledAway: undefined,
  });
}

/** Ends the rest only if this is the set that began it. */
export function untickSet(open: OpenSession, at: RowAddress): OpenSession {
  const log = findRow(findLift(open, at.sessionExerciseId), at)?.log;
  if (!log?.done) return open;
  const unticked = { ...open, sets: withRecord(open.sets, { ...log, done: false }) };
  const began = open.resume.rest?.row;
  return began && rowKey(began) === rowKey(at) ? endRest(unticked) : unticked;
}

/** Notes how many more reps a logged set had in it. */
export function answerSpare(open: OpenSession, setId: string, spare: number): OpenSession {
  const log = open.sets.find(({ id }) => id === setId);
  return log ? { ...open, sets: withRecord(open.sets, { ...log, spare }) } : open;
}

function withRows(open: OpenSession, lift: Lift, warmUp: boolean, count: number): OpenSession {
  return amended(open, lift.exercise, warmUp ? { warmUpCount: count } : { rowCount: count });
}

export function canAddRow(lift: Lift, warmUp = false): boolean {
  return rowsOf(lift, warmUp).length < MAX_ROWS;
}

export function addRow(open: OpenSession, sessionExerciseId: string, warmUp = false): OpenSession {
  const lift = findLift(open, sessionExerciseId);
  if (!lift || !canAddRow(lift, warmUp)) return open;
  // A ticked row can lie beyond the count, after a swap or a merge, so the new row takes the first free number.
  const numbers = rowsOf(lift, warmUp).map((row) => row.number);
  let number = 1;
  while (numbers.includes(number)) number++;
  return withRows(open, lift, warmUp, number);
}

/** Only the last row can go, and never a ticked one or the only work set. */
export function canDropRow(lift: Lift, warmUp = false): boolean {
  const rows = rowsOf(lift, warmUp);
  return rows.length > (warmUp ? 0 : 1) && !isDone(rows.at(-1)!);
}

export function dropRow(open: OpenSession, sessionExerciseId: string, warmUp = false): OpenSession {
  const lift = findLift(open, sessionExerciseId);
  if (!lift || !canDropRow(lift, warmUp)) return open;
  return withRows(open, lift, warmUp, rowsOf(lift, warmUp).at(-1)!.number - 1);
}

/** Skipping moves on to the next exercise with sets left. Sets already done stay. */
export function setSkipped(open: OpenSession, sessionExerciseId: string, skipped: boolean): OpenSession {
  const lift = findLift(open, sessionExerciseId);
  if (!lift) return open;
  const changed = amended(open, lift.exercise, { skipped });
  if (!skipped) return changed;
  const next = slotAfter(slotsOf(changed), lift.exercise.order);
  return next ? goToSlot(changed, next.exercise.order) : endRest(changed);
}

/** A rest runs on from one exercise to the next, but a hold's countdown ends with its exercise. */
export function goToSlot(open: OpenSession, order: number): OpenSession {
  const leavesHold = order !== open.resume.order && open.resume.rest?.holdSec !== undefined;
  return withResumePoint(leavesHold ? endRest(open) : open, { order });
}
