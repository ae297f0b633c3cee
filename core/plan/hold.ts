import { removing, saving, type Edit } from '../model/edits';
import { choiceId, type ExerciseChoice, type Plan, type PlanSlot } from '../model/plan';
import type { TrainingState } from '../model/state';

import { withEdits } from './state';
import { addressOf } from './templates';

/** The choice that keeps a slot's exercise in it: in its own template, or in all of them. */
export function choiceIn(plan: Plan, slot: PlanSlot, isOwn: boolean): ExerciseChoice {
  const { place, templateKey, slotKey } = addressOf(plan, slot);
  const scope = { place, generatedId: slot.generatedId, templateKey: isOwn ? templateKey : null };
  return {
    ...scope,
    id: choiceId(scope),
    exerciseId: slot.exerciseId,
    madeIn: { templateKey, slotKey },
    ...(slot.standsInForId && { forStandIn: true }),
  };
}

function lastOfEach(edits: readonly Edit[]): Edit[] {
  return [...new Map(edits.map((edit) => [`${edit.entity} ${edit.id}`, edit])).values()];
}

/** The slots that would hold another exercise than is wanted, each with the wanted one. */
function astray({ slots }: Plan, wanted: readonly PlanSlot[]): PlanSlot[] {
  return slots.flatMap((slot) => {
    const { exerciseId } =
      wanted.find(
        ({ place, templateIndex, key }) =>
          key === slot.key && place === slot.place && templateIndex === slot.templateIndex,
      ) ?? slot;
    return exerciseId === slot.exerciseId ? [] : [{ ...slot, exerciseId }];
  });
}

/**
 * An edit can make room for a choice that was waiting, and a choice for all sessions can reach one that should
 * stay. This adds the choices that leave each slot as it is wanted.
 */
export function holding(state: TrainingState, wanted: readonly PlanSlot[], edits: readonly Edit[]): Edit[] {
  let held = lastOfEach(edits);
  for (let round = 0; round < 3; round++) {
    const { plan } = withEdits(state, held);
    const pins = astray(plan, wanted).map((slot) => choiceIn(plan, slot, true));
    if (pins.length === 0) break;
    held = lastOfEach([...held, ...saving('exerciseChoice', pins)]);
  }
  return held;
}

/** Drops a session's own choice of this exercise where it would have it anyway, so that it follows later edits. */
export function withoutNeedlessChoices(
  state: TrainingState,
  edits: readonly Edit[],
  exerciseId: string,
): Edit[] {
  const { slots } = withEdits(state, edits).plan;
  const wasHeld = (id: string): boolean => state.records.exerciseChoice.some((choice) => choice.id === id);
  let kept = [...edits];
  for (const { choice } of slots) {
    if (!choice?.templateKey || choice.exerciseId !== exerciseId) continue;
    const without = [
      ...kept.filter(({ entity, id }) => entity !== 'exerciseChoice' || id !== choice.id),
      ...removing('exerciseChoice', [choice.id].filter(wasHeld)),
    ];
    if (astray(withEdits(state, without).plan, slots).length === 0) kept = without;
  }
  return kept;
}
