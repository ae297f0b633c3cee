import { removing, saving, type Edit } from '../model/edits';
import { choiceId, type Plan, type PlanSlot } from '../model/plan';
import type { TrainingState } from '../model/state';
import type { Place } from '../model/vocabulary';

import { templateSlots } from './templates';

export interface Replacement {
  readonly place: Place;
  readonly fromId: string;
  readonly toId: string;
  /** One template only. Without it, every template at the place that holds `fromId`. */
  readonly templateIndex?: number;
}

export function templatesReached(
  plan: Plan,
  { place, fromId, templateIndex }: Omit<Replacement, 'toId'>,
): PlanSlot[][] {
  return plan.slots
    .filter((slot) => slot.place === place && slot.exerciseId === fromId)
    .filter((slot) => templateIndex === undefined || slot.templateIndex === templateIndex)
    .map((slot) => templateSlots(plan, place, slot.templateIndex));
}

function lacks(template: readonly PlanSlot[], exerciseId: string): boolean {
  return template.every((slot) => slot.exerciseId !== exerciseId);
}

/** Whether the old exercise is in the plan, and the new one is absent from every template that it would enter. */
export function canReplace(plan: Plan, replacement: Replacement): boolean {
  const templates = templatesReached(plan, replacement);
  return templates.length > 0 && templates.every((template) => lacks(template, replacement.toId));
}

/** The choices that make a replacement. A template that already holds the new exercise is left as it is. */
export function replacing({ plan }: TrainingState, replacement: Replacement): Edit[] {
  const reached = templatesReached(plan, replacement)
    .filter((template) => lacks(template, replacement.toId))
    .flatMap((template) => template.filter((slot) => slot.exerciseId === replacement.fromId));
  return reached.flatMap(({ place, generatedId, templateIndex }) => {
    const alike = plan.slots.filter((slot) => slot.place === place && slot.generatedId === generatedId);
    const everywhere =
      replacement.templateIndex === undefined && alike.every((slot) => reached.includes(slot));
    const own = { place, generatedId, templateKey: plan.templates[templateIndex]!.key };
    const choice = everywhere ? { ...own, templateKey: null } : own;
    return [
      ...removing('exerciseChoice', everywhere ? [choiceId(own)] : []),
      ...saving('exerciseChoice', [{ ...choice, id: choiceId(choice), exerciseId: replacement.toId }]),
    ];
  });
}
