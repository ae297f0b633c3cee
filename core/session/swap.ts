import type { Edit } from '../model/edits';
import type { Prescription } from '../model/prescription';
import type { TrainingState } from '../model/state';
import { alternativesFor } from '../plan/alternatives';
import { replacing } from '../plan/replace';
import { isAvoided } from '../plan/usable';

import { isPlanned, keeping, noteKept, plannedId } from './keep';
import type { OpenSession } from './openSession';
import { liftsOf, openRows, slotsOf, versionsAt, type Slot } from './slots';
import { successor, withLift } from './takeOver';

/** The exercises that a slot can swap to: those that it held before, the latest first, and then the closest. */
export function swapIds(state: TrainingState, open: OpenSession, { exercise: from }: Slot): string[] {
  const { exerciseId, place, order } = from;
  const others = liftsOf(slotsOf(open)).filter(({ exercise }) => exercise.order !== order);
  const exclude = [exerciseId, ...others.map(({ exercise }) => exercise.exerciseId)];
  const before = versionsAt(open, order)
    .filter((lift) => lift.place === place && !exclude.includes(lift.exerciseId))
    .map((lift) => lift.exerciseId)
    .filter((id) => !isAvoided(state, state.catalogue.get(id)))
    .reverse();
  return [
    ...new Set([...before, ...alternativesFor(state, { exerciseId, place, exclude }).map(({ id }) => id)]),
  ];
}

/** What a swap to this exercise would ask for. */
export function swapPreview(
  state: TrainingState,
  open: OpenSession,
  slot: Slot,
  exerciseId: string,
): Prescription {
  const lift = successor(state, open, slot, { exerciseId, place: slot.exercise.place }, 'preview');
  return { ...lift, sets: Math.max(1, openRows(slot)) };
}

export interface SwapChoice {
  readonly sessionExerciseId: string;
  readonly exerciseId: string;
  readonly keepInPlan: boolean;
}

/** Passes the open rows to another exercise. Sets already done stay with the one that they were done on. */
export function swapExercise(
  state: TrainingState,
  open: OpenSession,
  { sessionExerciseId, exerciseId, keepInPlan }: SwapChoice,
  id: string,
): { edits: readonly Edit[]; open: OpenSession } {
  const slot = slotsOf(open).find(({ exercise }) => exercise.id === sessionExerciseId);
  if (!slot || !swapIds(state, open, slot).includes(exerciseId)) return { edits: [], open };
  const fromId = plannedId(slot);
  const change = keepInPlan && keeping(state, open, slot, exerciseId);
  const edits = change ? replacing(state, change) : [];
  const inPlan = edits.length > 0 || isPlanned(state, open, slot, exerciseId);
  const lift = successor(state, open, slot, { exerciseId, place: slot.exercise.place }, id);
  const swapped = withLift(open, { ...lift, swappedFromId: inPlan ? null : fromId });
  return { edits, open: edits.length > 0 ? noteKept(swapped, { fromId, toId: exerciseId }) : swapped };
}
