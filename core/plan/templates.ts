import type { Plan, PlanSlot } from '../model/plan';
import type { Place } from '../model/vocabulary';
import { SPLITS } from './splits';

export function templateFocus(templateCount: number, templateIndex: number): string {
  return SPLITS[templateCount]?.[templateIndex]?.focus ?? 'Full body';
}

export function templateSlots(plan: Pick<Plan, 'slots'>, place: Place, templateIndex: number): PlanSlot[] {
  return plan.slots
    .filter((slot) => slot.place === place && slot.templateIndex === templateIndex)
    .sort((a, b) => a.order - b.order);
}
