import type { TrainingState } from '../model/state';
import { SETS_BY_EXPERIENCE } from '../plan/dose';
import { nextSlotOf } from '../plan/templates';

import { addRow, goToSlot, setSkipped } from './logging';
import type { OpenSession } from './openSession';
import { placeNow } from './place';
import { openRows, slotsOf } from './slots';
import { newLift, withLift } from './takeOver';

const FIRST_ADDED_ORDER = 100;
const ADDED_ORDERS = 800;

/** Adds an exercise to this session alone, and goes to it. One that is already there gets a row if it has none open. */
export function addLift(
  state: TrainingState,
  open: OpenSession,
  exerciseId: string,
  id: string,
): OpenSession {
  const slots = slotsOf(open);
  const place = placeNow(open);
  const there = slots.find(({ exercise }) => exercise.exerciseId === exerciseId && exercise.place === place);
  if (there) {
    const taken = setSkipped(open, there.exercise.id, false);
    return goToSlot(openRows(there) > 0 ? taken : addRow(taken, there.exercise.id), there.exercise.order);
  }
  const planned = nextSlotOf(state.plan, { place, exerciseId });
  // The order follows from the exercise where it can, so two offline phones that each add one take different slots.
  const ownOrder =
    FIRST_ADDED_ORDER +
    (state.catalogue.exercises.findIndex((each) => each.id === exerciseId) % ADDED_ORDERS);
  const order = Math.max(ownOrder, (slots.at(-1)?.exercise.order ?? -1) + 1);
  const sets = planned?.sets ?? SETS_BY_EXPERIENCE[state.profile.experience];
  const lift = newLift(state, open, { exerciseId, place, sets }, { id, order, swapNumber: 0 });
  return goToSlot(withLift(open, { ...lift, added: { inPlan: planned !== undefined } }), order);
}
