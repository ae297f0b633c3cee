import { tidyName } from '../library/ownDraft';
import { removing, saving, type Edit } from '../model/edits';
import { MAX_SLOTS, type PlanSlot } from '../model/plan';
import type { TrainingState } from '../model/state';
import type { UsualPlace } from '../model/vocabulary';

import { holding } from './hold';
import { addressOf, generatedTemplates, slotId, templateSlots } from './templates';
import { isUsable } from './usable';

/** One session of the rotation at one place. */
export interface Form {
  readonly place: UsualPlace;
  readonly templateIndex: number;
}

/** Puts an exercise at the end of a session, unless it is there already or can't be done. */
export function adding(
  state: TrainingState,
  { place, templateIndex }: Form,
  exerciseId: string,
  now: number,
): Edit[] {
  const { plan, records, catalogue } = state;
  const slots = templateSlots(plan, place, templateIndex);
  const isThere = slots.some((slot) => slot.exerciseId === exerciseId);
  if (isThere || slots.length >= MAX_SLOTS || !isUsable(state, place, catalogue.get(exerciseId))) return [];
  // Two phones that add the same exercise write the same record. The key may be held by a slot that has since changed.
  const at = {
    place,
    templateKey: plan.templates[templateIndex]!.key,
    slotKey: `added.${exerciseId.slice(-60)}`,
  };
  const isTaken = records.addedSlot.some(({ id }) => id === slotId(at));
  const free = isTaken ? { ...at, slotKey: `${at.slotKey}.${now.toString(36)}` } : at;
  const addedAt = Math.max(now, ...records.addedSlot.map((added) => added.addedAt + 1));
  return saving('addedSlot', [{ ...free, id: slotId(free), exerciseId, addedAt }]);
}

/** A session keeps at least one exercise. */
export function takingOut(state: TrainingState, slot: PlanSlot): Edit[] {
  const { plan, records } = state;
  if (templateSlots(plan, slot.place, slot.templateIndex).length <= 1) return [];
  const at = addressOf(plan, slot);
  const added = records.addedSlot.filter(
    ({ place, templateKey, exerciseId }) =>
      place === at.place && templateKey === at.templateKey && exerciseId === slot.exerciseId,
  );
  return holding(state, plan.slots, [
    ...removing(
      'addedSlot',
      added.map(({ id }) => id),
    ),
    ...saving('removedSlot', slot.isAdded ? [] : [{ ...at, id: slotId(at) }]),
  ]);
}

/** Moves a slot one step earlier (-1) or later (1). */
export function moving({ plan, records }: TrainingState, slot: PlanSlot, by: -1 | 1): Edit[] {
  const keys = templateSlots(plan, slot.place, slot.templateIndex).map(({ key }) => key);
  const from = keys.indexOf(slot.key);
  const passed = keys[from + by];
  if (from < 0 || passed === undefined) return [];
  [keys[from], keys[from + by]] = [passed, slot.key];
  const { place, templateKey } = addressOf(plan, slot);
  const id = `${place}:${templateKey}`;
  const absent = records.slotOrder
    .find((order) => order.id === id)
    ?.slotKeys.filter((key) => !keys.includes(key));
  return saving('slotOrder', [
    { id, place, templateKey, slotKeys: [...keys, ...(absent ?? [])].slice(0, 100) },
  ]);
}

/** A blank name gives the generated one back. */
export function renaming({ plan }: TrainingState, templateIndex: number, typed: string): Edit[] {
  const { key: id, name: generated } = generatedTemplates(plan.templates.length)[templateIndex]!;
  const name = tidyName(typed);
  return name && name !== generated ? saving('templateName', [{ id, name }]) : removing('templateName', [id]);
}

const EDITS = [
  'exerciseChoice',
  'addedSlot',
  'removedSlot',
  'slotSets',
  'slotRange',
  'slotRest',
  'slotOrder',
  'templateName',
] as const;

/** Back to the generated plan. The position, the weights, sore areas and barred exercises stay. */
export function resetting({ records }: TrainingState): Edit[] {
  return [
    ...EDITS.flatMap((entity) =>
      removing(
        entity,
        records[entity].map(({ id }) => id),
      ),
    ),
    ...saving(
      'fillTime',
      records.fillTime.filter(({ on }) => on).map((fill) => ({ ...fill, on: false })),
    ),
  ];
}
