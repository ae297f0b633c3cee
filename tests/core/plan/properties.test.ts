import * as fc from 'fast-check';

import { ENTITY_SCHEMAS } from '@/core/model/entities';
import {
  EQUIPMENT,
  EXPERIENCES,
  GOALS,
  LOCATIONS,
  SESSION_MINUTES,
  SORE_AREAS,
} from '@/core/model/vocabulary';
import { alternativesFor } from '@/core/plan/alternatives';
import { adding, moving, takingOut } from '@/core/plan/arrange';
import { barring, clearingSore, markingSore, unbarring } from '@/core/plan/avoid';
import { dosing } from '@/core/plan/ownDose';
import { canReplace, templatesChanged } from '@/core/plan/replace';
import { trainingStateOf, withEdits } from '@/core/plan/state';
import { templateSlots } from '@/core/plan/templates';
import { gearLevel, isUsable } from '@/core/plan/usable';
import { fillingTime } from '@/core/session/fillOffer';

import { after, answered, catalogue, preferring, replaced, stateFor, trained } from '../../support/plans';

const ANSWERS = {
  goal: fc.constantFrom(...GOALS),
  experience: fc.constantFrom(...EXPERIENCES),
  daysPerWeek: fc.integer({ min: 1, max: 6 }),
  sessionMinutes: fc.constantFrom(...SESSION_MINUTES),
  location: fc.constantFrom(...LOCATIONS),
  gym: fc.subarray([...EQUIPMENT]),
  home: fc.subarray([...EQUIPMENT]),
};
const anyAnswer = fc.oneof(...Object.entries(ANSWERS).map(([field, value]) => fc.record({ [field]: value })));

const pick = (items, at) => items[at % items.length];
const idsIn = ({ plan }, { place, templateIndex }) =>
  templateSlots(plan, place, templateIndex).map(({ exerciseId }) => exerciseId);
const address = ({ place, templateIndex, key }) => `${place} ${templateIndex} ${key}`;
const layout = ({ plan }) => Object.fromEntries(plan.slots.map((slot) => [address(slot), slot.exerciseId]));
const answersIn = ({ profile: { equipment, createdAt, ...answers } }) => ({ ...answers, ...equipment });

/** A choice for all sessions is kept when its job is still planned, unless better kit or another choice has that job. */
function lostChoices(before, state) {
  return before.plan.slots.filter(({ choice, place, key, exerciseId, standsInForId }) => {
    const exercise = catalogue.get(exerciseId);
    if (!choice || choice.templateKey || standsInForId || !isUsable(state, place, exercise)) return false;
    const there = state.plan.slots.filter((slot) => slot.place === place);
    const usualLevel = Math.max(gearLevel(exercise), gearLevel(catalogue.get(choice.generatedId)));
    const sameJob = there.filter((slot) => slot.key.split('.')[0] === key.split('.')[0]);
    const isOpen = (slot) =>
      !slot.choice && gearLevel(catalogue.get(slot.standsInForId ?? slot.generatedId)) <= usualLevel;
    const wasRemoved = state.records.removedSlot.some((removed) => removed.place === place);
    return (
      sameJob.length > 0 &&
      sameJob.every(isOpen) &&
      !wasRemoved &&
      there.every((slot) => slot.exerciseId !== exerciseId)
    );
  });
}

/** Each act checks its own effect and its reverse, and gives the next state. */
const ACTS = {
  answer(state, { answer }) {
    const edited = answered(state, { ...answersIn(state), ...answer });
    expect(answered(edited, answersIn(state)).plan).toEqual(state.plan);
    if (!answer.daysPerWeek) expect(lostChoices(state, edited)).toEqual([]);
    return edited;
  },
  replace(state, { slot, at, flag }) {
    const { place, templateIndex, exerciseId: fromId } = slot;
    const toId = pick(
      alternativesFor(state, { exerciseId: fromId, place, exclude: idsIn(state, slot) }),
      at % 4,
    )?.id;
    if (!toId) return state;
    const scope = { place, seenIn: templateIndex, ...(flag && { templateIndex }) };
    const keys = templatesChanged(state.plan, { ...scope, fromId, toId }).map(({ key }) => key);
    const isReached = (other) =>
      other.place === place &&
      other.exerciseId === fromId &&
      keys.includes(state.plan.templates[other.templateIndex].key);
    const there = replaced(state, fromId, toId, scope);
    expect(isReached(slot)).toBe(true);
    expect(layout(there)).toMatchObject({
      ...layout(state),
      ...Object.fromEntries(state.plan.slots.filter(isReached).map((other) => [address(other), toId])),
    });
    // Where this made two sessions alike that had the same exercise before, the way back is a choice for both.
    const isJoined = state.plan.slots.some(
      (other) =>
        other.place === place &&
        other.exerciseId === toId &&
        ([other.previousId, other.generatedId].includes(fromId) || other.generatedId === slot.generatedId),
    );
    if (!isJoined && canReplace(there.plan, { ...scope, fromId: toId, toId: fromId }))
      expect(layout(replaced(there, toId, fromId, scope))).toEqual(layout(state));
    return there;
  },
  add(state, { slot, at }) {
    const { id } = pick(
      catalogue.exercises.filter((other) => isUsable(state, slot.place, other)),
      at,
    );
    if (idsIn(state, slot).includes(id)) return state;
    const added = after(state, adding, slot, id, at);
    expect(idsIn(added, slot)).toEqual([...idsIn(state, slot), id]);
    const last = templateSlots(added.plan, slot.place, slot.templateIndex).at(-1);
    expect(layout(after(added, takingOut, last))).toEqual(layout(state));
    return added;
  },
  remove(state, { slot }) {
    const left = idsIn(state, slot).filter((id) => id !== slot.exerciseId);
    const removed = after(state, takingOut, slot);
    if (left.length > 0) expect(idsIn(removed, slot)).toEqual(left);
    return removed;
  },
  move(state, { slot }) {
    const moved = after(state, moving, slot, 1);
    if (moved !== state) expect(after(moved, moving, slot, -1).plan).toEqual(state.plan);
    return moved;
  },
  dose(state, { slot, at, flag }) {
    const dosed = after(state, dosing, slot, { ...slot.own, sets: 1 + (at % 6) }, flag);
    expect(dosed.plan.slots.find((other) => address(other) === address(slot)).sets).toBe(1 + (at % 6));
    return dosed;
  },
  hurt(state, { slot, at, flag }) {
    const area = pick(SORE_AREAS, at);
    if (state.records.soreArea.some(({ id }) => id === area)) return after(state, clearingSore, area);
    const sore = after(state, markingSore, area, flag ? slot.exerciseId : undefined);
    expect(after(sore, clearingSore, area).plan).toEqual(state.plan);
    return sore;
  },
  bar(state, { slot }) {
    const barred = withEdits(state, barring(slot.exerciseId));
    expect(withEdits(barred, unbarring(slot.exerciseId)).plan).toEqual(state.plan);
    return barred;
  },
  list: (state, { slot, at }) =>
    preferring(state, { racks: { [slot.place]: { units: 'kg', dumbbells: [2 + (at % 20), 24] } } }),
  fill: (state, { flag }) => after(state, fillingTime, flag),
  rate(state, { slot: { place }, at, flag }) {
    const id = pick(idsIn(state, { place, templateIndex: state.plan.nextTemplateIndex }), at);
    return trained(state, { place, rating: flag ? 'easy' : 'hard', lifted: { [id]: {} } });
  },
};

function expectSound(state) {
  const { plan, profile, records } = state;
  const faults = plan.slots.filter((slot) => {
    const { id, equipment, strains } = catalogue.get(slot.exerciseId);
    return (
      idsIn(state, slot).filter((other) => other === id).length > 1 ||
      equipment.some((item) => !profile.equipment[slot.place].includes(item)) ||
      records.barredExercise.some((bar) => bar.id === id) ||
      records.soreArea.some((area) => strains.includes(area.id))
    );
  });
  expect(faults).toEqual([]);
}

test('random edits, choices and ratings keep the plan sound, and each can be taken back', () => {
  const act = fc.record({
    name: fc.constantFrom(...Object.keys(ACTS), 'answer', 'answer', 'replace', 'replace', 'rate'),
    answer: anyAnswer,
    slotAt: fc.nat(200),
    at: fc.nat(1000),
    flag: fc.boolean(),
  });
  const property = fc.property(
    fc.record(ANSWERS),
    fc.array(act, { maxLength: 30, size: 'max' }),
    (answers, acts) => {
      let state = stateFor(answers);
      for (const { name, slotAt, ...given } of acts) {
        state = ACTS[name](state, { ...given, slot: pick(state.plan.slots, slotAt) });
        expectSound(state);
      }
      // Another phone reads the same records in another order, and through their schemas.
      const stored = Object.entries(state.records).map(([entity, held]) => [
        entity,
        held.map((record) => ENTITY_SCHEMAS[entity].parse(record)).reverse(),
      ]);
      expect(trainingStateOf(catalogue, Object.fromEntries(stored), state.outings).plan).toEqual(state.plan);
    },
  );
  fc.assert(property, { seed: 13, numRuns: Number(process.env.RUNS ?? 150) });
}, 600_000);
