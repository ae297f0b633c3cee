import type { Feedback } from '@/core/model/outing';
import type { SessionLog } from '@/core/model/session';
import { withCorrections } from '@/core/session/corrections';
import { endedSession, lastSetAt } from '@/core/session/lifecycle';
import { withResumePoint, type Moment, type OpenSession, type RowAddress } from '@/core/session/openSession';
import { carryOn } from '@/core/session/pause';
import { logEdits } from '@/core/session/records';
import { refitted } from '@/core/session/refit';
import type { Sql } from '@/db/connection';
import { leaveOpenSession, readOpenSession, savedTypings } from '@/db/openSession';
import { readRecentSessions } from '@/db/recentSessions';
import type { DeviceDb } from '@/db/database';
import { requireTrainingState } from '@/db/trainingState';
import type { Transaction } from '@/db/transaction';
import { saveMilestones } from '@/services/history/milestones';

import { editSession } from './logging';
import { applyFeedback } from './rating';

/** Ends the open session if it is this one, so that a repeat does nothing. Gives the one that is open afterwards. */
function end(
  db: DeviceDb,
  sessionId: string,
  write: (tx: Transaction, open: OpenSession) => Promise<void>,
): Promise<OpenSession | null> {
  return db.write(async (tx) => {
    const open = await readOpenSession(tx);
    if (open?.session.id !== sessionId) return open ?? null;
    await write(tx, open);
    await saveMilestones(tx);
    await leaveOpenSession(tx);
    // Another phone may have left one open too.
    return (await readOpenSession(tx)) ?? null;
  });
}

async function corrections(
  tx: Transaction,
  open: OpenSession,
  moment: Moment,
): Promise<ReturnType<typeof withCorrections>> {
  return withCorrections(open, (await savedTypings.read(tx)) ?? {}, await requireTrainingState(tx), moment);
}

/** Whether a later session was completed, on another phone, while this one lay open. */
async function isOvertaken(sql: Sql, log: SessionLog, now: number): Promise<boolean> {
  const recent = await readRecentSessions(sql);
  // One dated in the future came from a wrong clock, and must not stop the plan from adapting.
  return recent.some(
    ({ rating, sequence, startedAt }) =>
      rating !== null && sequence > log.session.sequence && startedAt > lastSetAt(log) && startedAt <= now,
  );
}

/** Finish: leads on to the rating, or else back to a ticked row whose change cannot be read. */
export function requestRating(
  db: DeviceDb,
  onUnreadable?: (row: RowAddress) => void,
): Promise<OpenSession | null> {
  return editSession(db, async (held, moment, _state, tx) => {
    const { open, unreadable } = await corrections(tx, held, moment);
    if (unreadable) {
      onUnreadable?.(unreadable.row);
      return withResumePoint(carryOn(open, moment.now), { order: unreadable.order, resumedAt: moment.now });
    }
    const overtaken = await isOvertaken(tx, open, moment.now);
    return withResumePoint(open, { finishedAt: moment.now, rest: null, feedback: null, overtaken });
  });
}

/** Completion, rating, changes and rotation are one transaction. An overtaken session leaves the plan alone. */
export function completeSession(
  db: DeviceDb,
  sessionId: string,
  feedback: Feedback,
): Promise<OpenSession | null> {
  return end(db, sessionId, async (tx, held) => {
    const shown = refitted(await requireTrainingState(tx), held);
    // Of the lifts with no set, only those that are rated need to be stored as they were shown.
    const exercises = held.exercises.map((lift, index) =>
      feedback.ticked.includes(lift.id) ? shown.exercises[index]! : lift,
    );
    const open = { ...held, exercises };
    const at = open.resume.finishedAt ?? db.now();
    if (!(await isOvertaken(tx, open, db.now()))) return applyFeedback(tx, open, feedback, at);
    await tx.apply(
      logEdits({ ...open, session: { ...endedSession(open, 'completed', at), rating: feedback.rating } }),
    );
  });
}

/**
 * Ends the session without adapting or advancing the plan. With no done set it never shows in History. It is
 * not deleted, because another phone may hold sets of it that have not arrived.
 */
export function stopSession(db: DeviceDb, sessionId: string): Promise<OpenSession | null> {
  return end(db, sessionId, async (tx, held) => {
    const now = db.now();
    const { open } = await corrections(tx, held, { now, newId: db.newId });
    await tx.apply(logEdits({ ...open, session: endedSession(open, 'abandoned', now) }));
  });
}
