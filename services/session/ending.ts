import { finishSession } from '@/core/adapt/finish';
import { undoFinish, type Undo } from '@/core/adapt/undo';
import type { Route, Verdict } from '@/core/model/change';
import type { SessionLog } from '@/core/model/session';
import { withCorrections } from '@/core/session/corrections';
import { endedSession, lastSetAt } from '@/core/session/lifecycle';
import { freshBookmark, marked, type Moment, type OpenSession } from '@/core/session/open';
import { performedSession } from '@/core/session/stations';
import type { Sql } from '@/db/connection';
import { deviceValue } from '@/db/deviceValues';
import {
  readOpenSession,
  savedBookmark,
  savedTypings,
  saveOpenSession,
  saveSessionLog,
} from '@/db/openSession';
import { LOOK_BACK_SESSIONS, readRecentSessions } from '@/db/recentSessions';
import { readSessionLog } from '@/db/sessionLogs';
import type { Store } from '@/db/store';
import { readTrainingBase, requireTrainingState, saveTrainingState } from '@/db/trainingState';
import type { Transaction } from '@/db/transaction';
import { saveMilestones } from '@/services/history/milestones';

import { editSession } from './open';

interface LastFinish {
  readonly sessionId: string;
  readonly verdict: Verdict;
  readonly undo: Undo;
}

const lastFinish = deviceValue<LastFinish>('last-finish');

function withRatingApplied(log: SessionLog, ticked: readonly string[]): SessionLog['exercises'] {
  return log.exercises.map((exercise) =>
    exercise.ratingApplied === ticked.includes(exercise.id)
      ? exercise
      : { ...exercise, ratingApplied: !exercise.ratingApplied },
  );
}

async function applyVerdict(tx: Transaction, log: SessionLog, verdict: Verdict, at: number): Promise<void> {
  const before = await requireTrainingState(tx);
  const { state, changes, undo } = finishSession(before, performedSession(log), verdict);
  await saveTrainingState(tx, before, state);
  const session = { ...endedSession(log, 'completed', at), rating: verdict.rating, changes };
  await saveSessionLog(tx, log, { ...log, session, exercises: withRatingApplied(log, verdict.ticked) });
  await lastFinish.write(tx, { sessionId: session.id, verdict, undo });
}

/** Ends the open session if it is this one, so that a repeat does nothing. Gives the one that is open afterwards. */
function end(
  store: Store,
  sessionId: string,
  write: (tx: Transaction, open: OpenSession) => Promise<void>,
): Promise<OpenSession | null> {
  return store.write(async (tx) => {
    const open = await readOpenSession(tx);
    if (open?.session.id !== sessionId) return open ?? null;
    await write(tx, open);
    await saveMilestones(tx);
    await savedBookmark.clear(tx);
    await savedTypings.clear(tx);
    // Another phone may have left one open too.
    return (await readOpenSession(tx)) ?? null;
  });
}

async function corrections(
  tx: Transaction,
  open: OpenSession,
  moment: Moment,
): Promise<ReturnType<typeof withCorrections>> {
  return withCorrections(open, (await savedTypings.read(tx)) ?? {}, await readTrainingBase(tx), moment);
}

/** Whether a later session was completed, on another phone, while this one lay open. */
async function isOvertaken(sql: Sql, log: SessionLog, now: number): Promise<boolean> {
  const recent = await readRecentSessions(sql, LOOK_BACK_SESSIONS);
  // One dated in the future came from a wrong clock, and must not stop the plan from adapting.
  return recent.some(
    ({ session: { status, startedAt } }) =>
      status === 'completed' && startedAt > lastSetAt(log) && startedAt <= now,
  );
}

/** Finish: leads on to the rating, or else back to a ticked row whose change cannot be read. */
export function requestRating(store: Store): Promise<OpenSession | null> {
  return editSession(store, async (held, moment, tx) => {
    const { open, unreadableOrder } = await corrections(tx, held, moment);
    if (unreadableOrder !== undefined) return marked(open, { order: unreadableOrder, resumedAt: moment.now });
    const overtaken = await isOvertaken(tx, open, moment.now);
    return marked(open, { finishedAt: moment.now, rest: null, verdict: null, overtaken });
  });
}

/** Completion, rating, changes and rotation are one transaction. An overtaken session leaves the plan alone. */
export function completeSession(
  store: Store,
  sessionId: string,
  verdict: Verdict,
): Promise<OpenSession | null> {
  return end(store, sessionId, async (tx, open) => {
    const at = open.bookmark.finishedAt ?? store.now();
    if (!(await isOvertaken(tx, open, store.now()))) return applyVerdict(tx, open, verdict, at);
    await tx.save('session', [{ ...endedSession(open, 'completed', at), rating: verdict.rating }]);
  });
}

/**
 * Ends the session without adapting or advancing the plan. With no done set it never shows in History. It is
 * not deleted, because another phone may hold sets of it that have not arrived.
 */
export function stopSession(store: Store, sessionId: string): Promise<OpenSession | null> {
  return end(store, sessionId, async (tx, held) => {
    const now = store.now();
    const { open } = await corrections(tx, held, { now, newId: store.newId });
    await saveSessionLog(tx, held, { ...open, session: endedSession(open, 'abandoned', now) });
  });
}

/** The finish that can still be taken back: made on this device, of the latest session, with none open. */
export async function readRevocable(sql: Sql, sessionId: string): Promise<LastFinish | undefined> {
  const finish = await lastFinish.read(sql);
  if (finish?.sessionId !== sessionId || (await readOpenSession(sql))) return undefined;
  const [latest] = await readRecentSessions(sql, 1);
  return latest?.session.id === sessionId && latest.session.status === 'completed' ? finish : undefined;
}

async function revoke(tx: Transaction, sessionId: string): Promise<{ log: SessionLog; verdict: Verdict }> {
  const finish = await readRevocable(tx, sessionId);
  const log = await readSessionLog(tx, sessionId);
  if (!finish || !log) throw new Error('Only the latest session can be changed.');
  const state = await requireTrainingState(tx);
  await saveTrainingState(tx, state, undoFinish(state, finish.undo));
  return { log, verdict: finish.verdict };
}

/** Takes back the session's changes and its step in the rotation, and opens it again. */
export function reopenSession(store: Store, sessionId: string): Promise<OpenSession> {
  return store.write(async (tx) => {
    const already = await readOpenSession(tx);
    if (already?.session.id === sessionId) return already;
    const { log } = await revoke(tx, sessionId);
    await lastFinish.clear(tx);
    const open = await saveOpenSession(tx, log, {
      ...log,
      session: { ...log.session, status: 'in_progress', rating: null, changes: [] },
      exercises: withRatingApplied(log, []),
      bookmark: freshBookmark(sessionId, store.now()),
    });
    await saveMilestones(tx);
    return open;
  });
}

export interface OfferChoice {
  readonly sessionId: string;
  readonly sessionExerciseId: string;
  readonly route: Route;
}

/** Takes another route for one lift, by rating the session again from the state before it. */
export function takeOffer(store: Store, { sessionId, sessionExerciseId, route }: OfferChoice): Promise<void> {
  return store.write(async (tx) => {
    const { log, verdict } = await revoke(tx, sessionId);
    await applyVerdict(
      tx,
      log,
      { ...verdict, routes: { ...verdict.routes, [sessionExerciseId]: route } },
      store.now(),
    );
  });
}
