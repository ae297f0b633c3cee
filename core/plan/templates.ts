import { saving, type Edit } from '../model/edits';
import type { Plan, PlanSlot, Template } from '../model/plan';
import type { Prescription } from '../model/prescription';
import { SINGLE_ID } from '../model/profile';
import type { TrainingState } from '../model/state';
import type { Place, UsualPlace } from '../model/vocabulary';

import { SPLITS } from './splits';

/** How records name a template's form at one place, and a slot in it. */
export interface TemplateAddress {
  readonly place: UsualPlace;
  readonly templateKey: string;
}
export interface SlotAddress extends TemplateAddress {
  readonly slotKey: string;
}

export function addressOf({ templates }: Plan, { place, templateIndex, key }: PlanSlot): SlotAddress {
  return { place, templateKey: templates[templateIndex]!.key, slotKey: key };
}

export function slotId({ place, templateKey, slotKey }: SlotAddress): string {
  return `${place}:${templateKey}:${slotKey}`;
}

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

type Lift = Pick<Prescription, 'place' | 'exerciseId'>;

export function slotsHolding({ slots }: Plan, { place, exerciseId }: Lift): PlanSlot[] {
  return slots.filter((slot) => slot.place === place && slot.exerciseId === exerciseId);
}

/** The slot in which a lift next comes up. Undefined when the plan does not hold it. */
export function nextSlotOf(plan: Plan, lift: Lift): PlanSlot | undefined {
  const holding = slotsHolding(plan, lift);
  return holding.find((slot) => slot.templateIndex >= plan.nextTemplateIndex) ?? holding[0];
}

export function makeNext(plan: Plan, templateIndex: number, asOf = plan.asOf): Edit[] {
  return saving('rotation', [
    { id: SINGLE_ID, nextTemplateIndex: templateIndex % plan.templates.length, asOf },
  ]);
}

/** The stored position, unless a phone that was out of date wrote it without knowing of a later session. */
export function positionOf({
  records,
  outings,
}: Pick<TrainingState, 'records' | 'outings'>): Pick<Plan, 'nextTemplateIndex' | 'asOf'> {
  const { nextTemplateIndex = 0, asOf } = records.rotation[0] ?? {};
  let position = { nextTemplateIndex, asOf: asOf ?? 0 };
  for (const { templateIndex, sequence } of Object.values(outings).flat()) {
    if (templateIndex === undefined || sequence <= position.asOf) continue;
    position = {
      nextTemplateIndex: asOf === undefined ? nextTemplateIndex : templateIndex + 1,
      asOf: sequence,
    };
  }
  return position;
}

/** The exercise that does a lift's job in the same session at the other place. An added lift may have none. */
export function counterpartId(
  plan: Plan,
  templateIndex: number,
  { place, exerciseId }: Lift,
  to: Place,
): string | undefined {
  const key = templateSlots(plan, place, templateIndex).find((slot) => slot.exerciseId === exerciseId)?.key;
  return templateSlots(plan, to, templateIndex).find((slot) => slot.key === key)?.exerciseId;
}
