import type { Edit } from '../model/edits';
import type { TrainingState } from '../model/state';
import { canReplace, replacing } from '../plan/replace';
import { withEdits } from '../plan/state';
import { templateSlots } from '../plan/templates';

import { withResumePoint, type KeptSwap, type OpenSession } from './openSession';
import type { Slot } from './slots';

/** The exercise that the plan has for this slot. */
export function plannedId({ exercise }: Slot): string {
  return exercise.swappedFromId ?? exercise.exerciseId;
}

/** What "Keep in plan" writes: the change in every session that can take it, or else in this one alone. */
export function keeping(state: TrainingState, open: OpenSession, slot: Slot, toId: string): Edit[] {
  if (slot.exercise.added) return [];
  const everywhere = { place: slot.exercise.place, fromId: plannedId(slot), toId };
  const change = [everywhere, { ...everywhere, templateIndex: open.session.templateIndex ?? undefined }].find(
    (each) => canReplace(state.plan, each),
  );
  return change ? replacing(state, change) : [];
}

/** The names of the sessions whose exercises these edits change. */
export function sessionsChanged(
  state: TrainingState,
  { exercise: { place } }: Slot,
  edits: readonly Edit[],
): string[] {
  const [before, after] = [state, withEdits(state, edits)].map(({ plan }) =>
    plan.templates.map((_, index) =>
      templateSlots(plan, place, index)
        .map((slot) => slot.exerciseId)
        .join(),
    ),
  );
  return state.plan.templates.filter((_, index) => before![index] !== after![index]).map(({ name }) => name);
}

/** One kept swap after another counts as one, and a swap that is kept back again counts as none. */
export function noteKept(open: OpenSession, swap: KeptSwap): OpenSession {
  const { kept = [] } = open.resume;
  const first = kept.find(({ toId }) => toId === swap.fromId);
  const all = [...kept.filter((other) => other !== first), { ...swap, fromId: first?.fromId ?? swap.fromId }];
  return withResumePoint(open, { kept: all.filter(({ fromId, toId }) => fromId !== toId) });
}
