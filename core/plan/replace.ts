import type { Plan, PlanSlot } from '../model/plan';
import type { TrainingState } from '../model/state';
import type { Place } from '../model/vocabulary';
import { templateSlots } from './templates';
import { withFittedRests } from './time';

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

/** A template that already holds the new exercise is left as it is. */
export function replaceInPlan(
  { catalogue, profile, plan }: Pick<TrainingState, 'catalogue' | 'profile' | 'plan'>,
  replacement: Replacement,
): Plan {
  const { fromId, toId } = replacement;
  const rewritten = new Map<PlanSlot | undefined, PlanSlot>();
  for (const template of templatesReached(plan, replacement).filter((slots) => lacks(slots, toId))) {
    const swapped = template.map((slot) =>
      slot.exerciseId === fromId ? { ...slot, exerciseId: toId } : slot,
    );
    withFittedRests(catalogue, swapped, profile.sessionMinutes).forEach((slot, index) => {
      rewritten.set(template[index], slot);
    });
  }
  return { ...plan, slots: plan.slots.map((slot) => rewritten.get(slot) ?? slot) };
}
