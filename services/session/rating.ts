import { finishSession } from '@/core/adapt/finish';
import type { Undo } from '@/core/adapt/undo';
import type { Feedback } from '@/core/model/change';
import type { SessionLog } from '@/core/model/session';
import { endedSession } from '@/core/session/lifecycle';
import { performedSession } from '@/core/session/slots';
import { deviceValue } from '@/db/deviceValues';
import { saveSessionLog } from '@/db/openSession';
import { requireTrainingState, saveTrainingState } from '@/db/trainingState';
import type { Transaction } from '@/db/transaction';

export interface LastFinish {
  readonly sessionId: string;
  readonly feedback: Feedback;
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
export async function applyFeedback(
  tx: Transaction,
  log: SessionLog,
  feedback: Feedback,
  at: number,
): Promise<void> {
  const before = await requireTrainingState(tx);
  const { state, changes, undo } = finishSession(before, performedSession(log), feedback);
  await saveTrainingState(tx, before, state);
  const session = { ...endedSession(log, 'completed', at), rating: feedback.rating, changes };
  await saveSessionLog(tx, log, { ...log, session, exercises: withRatingApplied(log, feedback.ticked) });
  await lastFinish.write(tx, { sessionId: session.id, feedback, undo });
}
