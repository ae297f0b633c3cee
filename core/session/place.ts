import type { TrainingState } from '../model/state';
import type { Place, UsualPlace } from '../model/vocabulary';
import { alternativesFor } from '../plan/alternatives';
import { counterpartId } from '../plan/templates';
import { isUsable } from '../plan/usable';

import { plannedId } from './keep';
import { withResumePoint, type OpenSession } from './openSession';
import { openRows, slotsOf, versionsAt, type Slot } from './slots';
import { successor, withLift } from './takeOver';

/** Where the sets that remain are done. */
export function placeNow(open: OpenSession): Place {
  return (
    open.resume.place ?? slotsOf(open).find(({ left }) => left > 0)?.exercise.place ?? open.session.place
  );
}

/** The two forms of a session match only within the plan that it started from. */
export function canChangePlace(state: TrainingState, { session }: OpenSession): boolean {
  return (
    state.profile.location === 'both' &&
    session.place !== 'elsewhere' &&
    state.plan.templates[session.templateIndex ?? -1]?.key === session.templateKey
  );
}

/**
 * Gives a slot what it last held at that place, else the plan's exercise there, else the nearest that the kit allows.
 * With none of these it stays where it is.
 */
function moveSlot(
  state: TrainingState,
  open: OpenSession,
  slot: Slot,
  place: UsualPlace,
  id: string,
): OpenSession {
  const from = slot.exercise;
  const exclude = slotsOf(open).flatMap(({ exercise }) =>
    exercise.place === place ? [exercise.exerciseId] : [],
  );
  const inPlanId = from.added
    ? undefined
    : counterpartId(state.plan, open.session.templateIndex!, { ...from, exerciseId: plannedId(slot) }, place);
  const lastId = versionsAt(open, from.order).findLast((lift) => lift.place === place)?.exerciseId;
  const exerciseId =
    [lastId, inPlanId, from.exerciseId].find(
      (each) =>
        each !== undefined && !exclude.includes(each) && isUsable(state, place, state.catalogue.get(each)),
    ) ?? alternativesFor(state, { exerciseId: from.exerciseId, place, exclude })[0]?.id;
  if (exerciseId === undefined) return open;
  const lift = successor(state, open, slot, { exerciseId, place }, id);
  const standsIn = lift.id === id && exerciseId !== inPlanId;
  return withLift(open, standsIn ? { ...lift, swappedFromId: inPlanId ?? plannedId(slot) } : lift);
}

/** Moves the rows that are open. A slot that is finished stays where it was done. */
export function changePlace(
  state: TrainingState,
  open: OpenSession,
  place: UsualPlace,
  newId: () => string,
): OpenSession {
  if (place === placeNow(open) || !canChangePlace(state, open)) return open;
  return slotsOf(open)
    .filter((slot) => slot.exercise.place !== place && openRows(slot) > 0)
    .reduce((moved, slot) => moveSlot(state, moved, slot, place, newId()), withResumePoint(open, { place }));
}
