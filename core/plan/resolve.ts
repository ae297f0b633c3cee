import type { Plan, PlanSlot } from '../model/plan';
import { placesOf, type UsualPlace } from '../model/vocabulary';

import { openSlots, settled, type OpenSlot } from './candidates';
import { choicesBySlot } from './choices';
import { defaultRange, SETS_BY_EXPERIENCE } from './dose';
import { generatedSlots } from './fill';
import { ownDoseOf } from './ownDose';
import { rankBy } from './ranking';
import { positionOf, generatedTemplates, type TemplateAddress } from './templates';
import { fitRests } from './time';
import type { Known } from './usable';

/** The generated slots less the removed ones, then the added ones, in the user's order. A session is never empty. */
function arranged(known: Known, at: TemplateAddress, generated: readonly OpenSlot[]): OpenSlot[] {
  const { records, profile } = known;
  const isHere = (record: TemplateAddress): boolean =>
    record.place === at.place && record.templateKey === at.templateKey;
  const removed = records.removedSlot.filter(isHere).map(({ slotKey }) => slotKey);
  const added = records.addedSlot
    .filter(isHere)
    .sort((a, b) => a.addedAt - b.addedAt || (a.id < b.id ? -1 : 1))
    .map(({ slotKey, exerciseId, previousId }): OpenSlot => ({
      key: slotKey,
      sets: SETS_BY_EXPERIENCE[profile.experience],
      candidates: [{ claim: 'added', exerciseId, generatedId: exerciseId, previousId }],
    }));
  const kept = settled(known, at.place, [...generated.filter(({ key }) => !removed.includes(key)), ...added]);
  const slots = kept.length > 0 ? kept : settled(known, at.place, generated);
  const order = records.slotOrder.find(isHere)?.slotKeys;
  return order ? rankBy(slots, ({ key }) => [!order.includes(key), order.indexOf(key)]) : slots;
}

/** Rests are fitted to the generated work alone, so what the user adds lengthens the session and shortens no rest. */
function dosed(
  known: Known,
  at: TemplateAddress,
  templateIndex: number,
  slots: readonly OpenSlot[],
): PlanSlot[] {
  const { catalogue, profile } = known;
  const usual = slots.map(({ key, sets, candidates: [held] }) => {
    const exercise = catalogue.get(held!.exerciseId);
    const { repMin, repMax } = defaultRange(profile, exercise);
    return { key, held: held!, exercise, sets, repMin, repMax, restSec: exercise.defaultRestSec };
  });
  const generated = usual.filter(({ held }) => held.claim !== 'added');
  const isFilled = generated.some(({ sets }) => sets > SETS_BY_EXPERIENCE[profile.experience]);
  const fitted = isFilled ? generated : fitRests(generated, profile.sessionMinutes);
  return usual.map((slot, order) => {
    const { key, held } = slot;
    const own = ownDoseOf(known, { ...at, slotKey: key }, held);
    return {
      place: at.place,
      templateIndex,
      order,
      key,
      exerciseId: held.exerciseId,
      generatedId: held.generatedId,
      choice: held.choice,
      previousId: held.previousId,
      standsInForId: held.standsInForId,
      isAdded: held.claim === 'added',
      own,
      sets: own.sets ?? slot.sets,
      repMin: (own.range ?? slot).repMin,
      repMax: (own.range ?? slot).repMax,
      restSec: own.restSec ?? (fitted.find((lift) => lift.key === key) ?? slot).restSec,
    };
  });
}

function slotsAt(known: Known, place: UsualPlace, templateKeys: readonly string[]): PlanSlot[] {
  const templates = generatedSlots(known, place).map((slots, index) =>
    slots.map((slot) => ({ ...slot, templateKey: templateKeys[index]! })),
  );
  const choices = choicesBySlot(known, place, templates.flat());
  return templates.flatMap((template, index) => {
    const at = { place, templateKey: templateKeys[index]! };
    return dosed(known, at, index, arranged(known, at, openSlots(known, place, template, choices)));
  });
}

/** The generated plan with the user's edits in it. */
export function resolvePlan(known: Known): Plan {
  const { profile, records } = known;
  const templates = generatedTemplates(profile.daysPerWeek).map((template) => ({
    ...template,
    name: records.templateName.find(({ id }) => id === template.key)?.name ?? template.name,
  }));
  const { nextTemplateIndex, asOf } = positionOf(known);
  const keys = templates.map(({ key }) => key);
  return {
    templates,
    slots: placesOf(profile.location).flatMap((place) => slotsAt(known, place, keys)),
    nextTemplateIndex: nextTemplateIndex % templates.length,
    asOf,
  };
}
