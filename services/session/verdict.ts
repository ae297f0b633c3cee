import { finishSession } from '@/core/adapt/finish';
import type { Undo } from '@/core/adapt/undo';
import type { Verdict } from '@/core/model/change';
import type { SessionLog } from '@/core/model/session';
import { endedSession } from '@/core/session/lifecycle';
import { performedSession } from '@/core/session/stations';
import { deviceValue } from '@/db/deviceValues';
import { saveSessionLog } from '@/db/openSession';
import { requireTrainingState, saveTrainingState } from '@/db/trainingState';
import type { Transaction } from '@/db/transaction';

export interface LastFinish {
  readonly sessionId: string;
  readonly verdict: Verdict;
  readonly undo: Undo;
}

export const lastFinish = deviceValue<LastFinish>('last-finish');

export function withRatingApplied(log: SessionLog, ticked: readonly string[]): SessionLog['exercises'] {
  return log.exercises.map((exercise) =>
    exercise.ratingApplied === ticked.includes(exercise.id)
      ? exercise
      : { ...exercise, ratingApplied: !exercise.ratingApplied },
  );
}

/** Completes the session, adapts the plan, and keeps what is needed to take that back. */
export async function applyVerdict(
  tx: Transaction,
  log: SessionLog,
  verdict: Verdict,
  at: number,
): Promise<void> {
  const before = await requireTrainingState(tx);
  const { state, changes, undo } = finishSession(before, performedSession(log), verdict);
  await saveTrainingState(tx, before, state);
  const session = { ...endedSession(log, 'completed', at), rating: verdict.rating, changes };
  await saveSessionLog(tx, log, { ...log, session, exercises: withRatingApplied(log, verdict.ticked) });
  await lastFinish.write(tx, { sessionId: session.id, verdict, undo });
}
