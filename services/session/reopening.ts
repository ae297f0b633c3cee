import type { Feedback, Option } from '@/core/model/outing';
import type { SessionLog } from '@/core/model/session';
import { firstResumePoint, type OpenSession } from '@/core/session/openSession';
import type { Sql } from '@/db/connection';
import type { DeviceDb } from '@/db/database';
import { readOpenSession, saveOpenSession } from '@/db/openSession';
import { readRecentSessions } from '@/db/recentSessions';
import { readSessionLog } from '@/db/sessionLogs';
import { requireTrainingState } from '@/db/trainingState';
import type { Transaction } from '@/db/transaction';
import { saveMilestones } from '@/services/history/milestones';

import { applyFeedback, lastFinish, undoing, type LastFinish } from './rating';

/** The finish that can still be taken back: made on this device, of the latest session, with none open. */
export async function readRevocable(
  sql: Sql,
  { session, exercises }: SessionLog,
): Promise<LastFinish | undefined> {
  const finish = await lastFinish.read(sql);
  if (finish?.sessionId !== session.id || (await readOpenSession(sql))) return undefined;
  const [latest] = await readRecentSessions(sql);
  if (latest?.id !== session.id || latest.rating === null) return undefined;
  // An exercise that was added afterwards has no prescription for the session's screen to show.
  return exercises.every(({ repMax }) => repMax > 0) ? finish : undefined;
}

async function revoke(tx: Transaction, sessionId: string): Promise<{ log: SessionLog; feedback: Feedback }> {
  const log = await readSessionLog(tx, sessionId);
  const finish = log && (await readRevocable(tx, log));
  if (!finish || !log) throw new Error('Only the latest session can be changed.');
  await tx.apply(undoing(await requireTrainingState(tx), finish));
  return { log, feedback: finish.feedback };
}

/** Takes back the session's changes and its step in the rotation, and opens it again. */
export function reopenSession(db: DeviceDb, sessionId: string): Promise<OpenSession> {
  return db.write(async (tx) => {
    const already = await readOpenSession(tx);
    if (already?.session.id === sessionId) return already;
    const { log } = await revoke(tx, sessionId);
    await lastFinish.clear(tx);
    const open = await saveOpenSession(tx, {
      ...log,
      session: { ...log.session, status: 'in_progress', reopened: true, rating: null, decisions: {} },
      resume: firstResumePoint(sessionId, db.now()),
    });
    await saveMilestones(tx);
    return open;
  });
}

export interface OfferChoice {
  readonly sessionId: string;
  readonly sessionExerciseId: string;
  readonly option: Option;
}

/** Takes another option for one lift, by rating the session again from the state before it. */
export function takeOffer(
  db: DeviceDb,
  { sessionId, sessionExerciseId, option }: OfferChoice,
): Promise<void> {
  return db.write(async (tx) => {
    const { log, feedback } = await revoke(tx, sessionId);
    await applyFeedback(
      tx,
      log,
      { ...feedback, options: { ...feedback.options, [sessionExerciseId]: option } },
      db.now(),
    );
  });
}
