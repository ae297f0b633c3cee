import type { Verdict } from '@/core/model/change';
import type { SessionLog } from '@/core/model/session';
import { withCorrections } from '@/core/session/corrections';
import { endedSession, lastSetAt } from '@/core/session/lifecycle';
import { marked, type Moment, type OpenSession } from '@/core/session/open';
import type { Sql } from '@/db/connection';
import { readOpenSession, savedBookmark, savedTypings, saveSessionLog } from '@/db/openSession';
import { LOOK_BACK_SESSIONS, readRecentSessions } from '@/db/recentSessions';
import type { Store } from '@/db/store';
import { readTrainingBase } from '@/db/trainingState';
import type { Transaction } from '@/db/transaction';
import { saveMilestones } from '@/services/history/milestones';

import { editSession } from './open';
import { applyVerdict } from './verdict';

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
