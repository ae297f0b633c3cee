import type { TrainingState } from '../model/state';
import { canReplace, type Replacement } from '../plan/replace';
import { templateSlots } from '../plan/templates';

import { withResumePoint, type KeptSwap, type OpenSession } from './openSession';
import type { Slot } from './slots';

/** The exercise that the plan has for this slot. */
export function plannedId({ exercise }: Slot): string {
  return exercise.swappedFromId ?? exercise.exerciseId;
}

/** Whether the plan has this exercise for the slot. One that the user now avoids has given way to another there. */
export function isPlanned(
  { plan }: TrainingState,
  { session }: OpenSession,
  slot: Slot,
  exerciseId: string,
): boolean {
  const ids = templateSlots(plan, slot.exercise.place, session.templateIndex ?? -1).map(
    (each) => each.exerciseId,
  );
  return exerciseId === plannedId(slot) || (!ids.includes(plannedId(slot)) && ids.includes(exerciseId));
}

/** The change that "Keep in plan" makes: in every session that can take it, or else in this one alone. */
export function keeping(
  { plan }: TrainingState,
  { session }: OpenSession,
  slot: Slot,
  toId: string,
): Replacement | undefined {
  if (slot.exercise.added) return undefined;
  const seenIn = session.templateIndex ?? undefined;
  const everywhere = { place: slot.exercise.place, fromId: plannedId(slot), toId, seenIn };
  return [everywhere, { ...everywhere, templateIndex: seenIn }].find((change) => canReplace(plan, change));
}

/** One kept swap after another counts as one, and a swap that is kept back again counts as none. */
export function noteKept(open: OpenSession, swap: KeptSwap): OpenSession {
  const { kept = [] } = open.resume;
  const first = kept.find(({ toId }) => toId === swap.fromId);
  const all = [...kept.filter((other) => other !== first), { ...swap, fromId: first?.fromId ?? swap.fromId }];
  return withResumePoint(open, { kept: all.filter(({ fromId, toId }) => fromId !== toId) });
}
