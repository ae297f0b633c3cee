import { saving, type Edit } from '../model/edits';
import { type ExerciseChoice, type Plan, type PlanSlot, type Template } from '../model/plan';
import type { TrainingState } from '../model/state';
import type { Place } from '../model/vocabulary';

import { jobChosenFor } from './choices';
import { jobOf } from './fill';
import { choiceIn, holding, withoutNeedlessChoices } from './hold';
import { rankBy } from './ranking';
import { addressOf, nextSlotOf, slotId, slotsHolding, templateSlots } from './templates';
import { isUsable } from './usable';

export interface Replacement {
  readonly place: Place;
  readonly fromId: string;
  readonly toId: string;
  /** One template only. Without it, every template at the place that holds `fromId`. */
  readonly templateIndex?: number;
  /** The template that the user is looking at. Without it, the one in which `fromId` next comes up. */
  readonly seenIn?: number;
}

/** Going back to an earlier exercise reaches only the slots that had it, and leaves those that always held `fromId`. */
function slotsReached(plan: Plan, { place, fromId, toId, templateIndex, seenIn }: Replacement): PlanSlot[] {
  const holders = slotsHolding(plan, { place, exerciseId: fromId });
  if (templateIndex !== undefined) return holders.filter((slot) => slot.templateIndex === templateIndex);
  const seen =
    holders.find((slot) => slot.templateIndex === seenIn) ?? nextSlotOf(plan, { place, exerciseId: fromId });
  const goesBack = (slot: PlanSlot): boolean => toId === slot.previousId || toId === slot.generatedId;
  return seen && goesBack(seen) ? holders.filter(goesBack) : holders;
}

function hasRoomFor(plan: Plan, { place, templateIndex }: PlanSlot, exerciseId: string): boolean {
  return templateSlots(plan, place, templateIndex).every((slot) => slot.exerciseId !== exerciseId);
}

function slotsChanged(plan: Plan, replacement: Replacement): PlanSlot[] {
  return slotsReached(plan, replacement).filter((slot) => hasRoomFor(plan, slot, replacement.toId));
}

/** Whether the old exercise is in the plan, and the new one is absent from every template that it would enter. */
export function canReplace(plan: Plan, replacement: Replacement): boolean {
  const reached = slotsReached(plan, replacement);
  return reached.length > 0 && reached.every((slot) => hasRoomFor(plan, slot, replacement.toId));
}

/** The sessions that a replacement would change. */
export function templatesChanged(plan: Plan, replacement: Replacement): Template[] {
  return slotsChanged(plan, replacement).map(({ templateIndex }) => plan.templates[templateIndex]!);
}

/** A choice that came over from another generated exercise is changed at its source, so that both stay in step. */
function choicesFor(
  state: TrainingState,
  slot: PlanSlot,
  { toId, templateIndex }: Replacement,
): ExerciseChoice[] {
  const change = { exerciseId: toId, previousId: slot.exerciseId };
  const isOwn = templateIndex !== undefined || Boolean(slot.choice?.templateKey);
  const exact = { ...choiceIn(state.plan, slot, isOwn), ...change };
  const isWaitingForJob = (choice: ExerciseChoice): boolean =>
    slot.choice !== undefined &&
    jobChosenFor(state, choice) === jobOf(slot.key) &&
    state.plan.slots.every((other) => other.choice?.id !== choice.id);
  const sources = state.records.exerciseChoice.filter(
    (choice) =>
      choice.place === slot.place &&
      choice.templateKey === exact.templateKey &&
      choice.exerciseId === slot.exerciseId &&
      choice.id !== exact.id &&
      (choice.id === slot.choice?.id || isWaitingForJob(choice)),
  );
  const carriesIt = sources.some(({ id, generatedId }) => id === slot.choice?.id && generatedId !== toId);
  return [...sources.map((source) => ({ ...source, ...change })), ...(carriesIt ? [] : [exact])];
}

/** The records that make a replacement. A template that already holds the new exercise is left as it is. */
export function replacing(state: TrainingState, replacement: Replacement): Edit[] {
  const { plan, records, catalogue } = state;
  const { place, fromId, toId } = replacement;
  const changed = isUsable(state, place, catalogue.get(toId)) ? slotsChanged(plan, replacement) : [];
  if (changed.length === 0) return [];
  const addedIds = changed.filter(({ isAdded }) => isAdded).map((slot) => slotId(addressOf(plan, slot)));
  const added = records.addedSlot.filter(({ id }) => addedIds.includes(id));
  // Where a stand-in and a generated slot share a record, the last one written must be the generated slot's.
  const generated = rankBy(
    changed.filter(({ isAdded }) => !isAdded),
    (slot) => [!slot.standsInForId],
  );
  const wanted = plan.slots.map((slot) => (changed.includes(slot) ? { ...slot, exerciseId: toId } : slot));
  const edits = holding(state, wanted, [
    ...saving(
      'addedSlot',
      added.map((record) => ({ ...record, exerciseId: toId, previousId: fromId })),
    ),
    ...saving(
      'exerciseChoice',
      generated.flatMap((slot) => choicesFor(state, slot, replacement)),
    ),
  ]);

  return withoutNeedlessChoices(state, edits, toId);
}
