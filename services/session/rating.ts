import { finishSession } from '@/core/adapt/finish';
import { sameValue, type Edit } from '@/core/model/edits';
import type { Feedback } from '@/core/model/outing';
import type { SessionLog } from '@/core/model/session';
import type { TrainingState } from '@/core/model/state';
import { makeNext } from '@/core/plan/templates';
import { endedSession } from '@/core/session/lifecycle';
import { outingsOf } from '@/core/session/outings';
import { logEdits } from '@/core/session/records';
import { deviceValue } from '@/db/deviceValues';
import { requireTrainingState } from '@/db/trainingState';
import type { Transaction } from '@/db/transaction';

export interface LastFinish {
  readonly sessionId: string;
  readonly feedback: Feedback;
  /** What finishing wrote to the plan, each with the record that it replaced. */
  readonly written: readonly (Edit & { readonly replaced: object | null })[];
}

export const lastFinish = deviceValue<LastFinish>('lastFinish');

function heldFor({ records }: TrainingState, { entity, id }: Edit): object | null {
  const held: Partial<Record<string, readonly { id: string }[]>> = records;
  return held[entity]?.find((record) => record.id === id) ?? null;
}

/** Takes back what a finish wrote to the plan. What the user has changed again since stays as it is. */
export function undoing(state: TrainingState, { written }: LastFinish): Edit[] {
  return written
    .filter((edit) => sameValue(heldFor(state, edit), edit.record))
    .map((edit) => ({ ...edit, record: edit.replaced }));
}

/** Completes the session, moves the rotation on, makes its variations, and keeps what is needed to take that back. */
export async function applyFeedback(
  tx: Transaction,
  log: SessionLog,
  feedback: Feedback,
  at: number,
): Promise<void> {
  const state = await requireTrainingState(tx);
  const { decisions, edits } = finishSession(state, outingsOf(log), feedback);
  const { id, templateIndex, sequence } = log.session;
  const planEdits = [
    ...edits,
    ...(templateIndex === null
      ? []
      : makeNext(state.plan, templateIndex + 1, Math.max(sequence, state.plan.asOf))),
  ];
  const session = { ...endedSession(log, 'completed', at), rating: feedback.rating, decisions };
  await tx.apply([...planEdits, ...logEdits({ ...log, session })]);
  const written = planEdits.map((edit) => ({ ...edit, replaced: heldFor(state, edit) }));
  await lastFinish.write(tx, { sessionId: id, feedback, written });
}
