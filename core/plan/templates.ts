import { saving, type Edit } from '../model/edits';
import type { Plan, PlanSlot, Template } from '../model/plan';
import type { Prescription } from '../model/prescription';
import { SINGLE_ID } from '../model/profile';
import type { Place } from '../model/vocabulary';

import { SPLITS } from './splits';

export function generatedTemplates(daysPerWeek: number): Template[] {
  return Array.from({ length: daysPerWeek }, (_, index) => {
    const letter = String.fromCharCode(65 + index);
    const { key, focus } = SPLITS[daysPerWeek]?.[index] ?? {
      key: `full-${letter.toLowerCase()}`,
      focus: 'Full body',
    };
    return { key, focus, name: `Session ${letter}` };
  });
}

export function templateSlots(plan: Pick<Plan, 'slots'>, place: Place, templateIndex: number): PlanSlot[] {
  return plan.slots
    .filter((slot) => slot.place === place && slot.templateIndex === templateIndex)
    .sort((a, b) => a.order - b.order);
}

/** The slot in which a lift next comes up. Undefined when the plan does not hold it. */
export function nextSlotOf(
  plan: Plan,
  { place, exerciseId }: Pick<Prescription, 'place' | 'exerciseId'>,
): PlanSlot | undefined {
  const holding = plan.slots.filter((slot) => slot.place === place && slot.exerciseId === exerciseId);
  return holding.find((slot) => slot.templateIndex >= plan.nextTemplateIndex) ?? holding[0];
}

export function makeNext(plan: Plan, templateIndex: number): Edit[] {
  return saving('rotation', [{ id: SINGLE_ID, nextTemplateIndex: templateIndex % plan.templates.length }]);
}
