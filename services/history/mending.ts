import { releasingCarried } from '@/core/adapt/known';
import type { Edit } from '@/core/model/edits';
import { liftId } from '@/core/model/prescription';
import type { SessionLog } from '@/core/model/session';
import { mended, type Mend } from '@/core/past/mend';
import { movedTargets } from '@/core/past/targets';
import { makeNext } from '@/core/plan/templates';
import { logEdits } from '@/core/session/records';
import type { Sql } from '@/db/connection';
import type { DeviceDb } from '@/db/database';
import { readSequenceBefore } from '@/db/historyTotals';
import { readSessionLog } from '@/db/sessionLogs';
import { requireTrainingState } from '@/db/trainingState';
import type { Transaction } from '@/db/transaction';

import { saveMilestones } from './milestones';

/** Writes a change to this session's past, and gives a line for each target that followed it. */
export async function changePast(
  tx: Transaction,
  log: SessionLog,
  edits: readonly Edit[],
): Promise<string[]> {
  const before = await requireTrainingState(tx);
  await tx.apply(edits);
  await saveMilestones(tx);
  return movedTargets(before, await requireTrainingState(tx), log);
}

/** Puts the session's evidence after that of the session dated before it, which a wrong clock may have pushed on. */
async function inItsTurn(sql: Sql, log: SessionLog): Promise<SessionLog> {
  const sequence = Math.max(log.session.startedAt, (await readSequenceBefore(sql, log.session)) + 1);
  return { ...log, session: { ...log.session, sequence } };
}

/** Gives a line for each target that moved, or null when another phone has deleted or reopened the session. */
export function mendSession(db: DeviceDb, sessionId: string, mend: Mend): Promise<string[] | null> {
  return db.write(async (tx) => {
    const held = await readSessionLog(tx, sessionId);
    if (!held || held.session.status === 'in_progress') return null;
    const state = await requireTrainingState(tx);
    const changed = mended(held, mend, state.catalogue);
    const log = changed.session.startedAt === held.session.startedAt ? changed : await inItsTurn(tx, changed);
    const liftIds = log.exercises
      .filter(({ exerciseId }) => mend.sets?.some((set) => set.exerciseId === exerciseId))
      .map(liftId);
    const released = releasingCarried(state, sessionId).filter(({ id }) => liftIds.includes(id));
    return changePast(tx, log, [...logEdits(log), ...released]);
  });
}

/** Saves a session that was not logged at the time. With `movesPlanOn`, it takes the place of the next one. */
export function logPastSession(
  db: DeviceDb,
  blank: SessionLog,
  mend: Mend,
  movesPlanOn = false,
): Promise<string[]> {
  return db.write(async (tx) => {
    const { catalogue, plan } = await requireTrainingState(tx);
    const log = await inItsTurn(tx, mended(blank, mend, catalogue));
    const rotation = movesPlanOn ? makeNext(plan, plan.nextTemplateIndex + 1) : [];
    return changePast(tx, log, [...logEdits(log), ...rotation]);
  });
}
