import { fitsKit } from '../model/exercise';
import type { Prescription } from '../model/prescription';
import { kitAt, type TrainingState } from '../model/state';
import type { Place, UsualPlace } from '../model/vocabulary';
import { alternativesFor } from '../plan/alternatives';

import { withResumePoint, type OpenSession } from './openSession';
import { planSession } from './planned';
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

/** What the slot last held at that place, else the plan's exercise there, else the nearest that the kit allows. */
function exerciseThere(
  state: TrainingState,
  open: OpenSession,
  { exercise: lift }: Slot,
  place: UsualPlace,
  planned: Prescription | undefined,
): string | undefined {
  const exclude = slotsOf(open)
    .filter(({ exercise }) => exercise.place === place)
    .map(({ exercise }) => exercise.exerciseId);
  const { exerciseId } = lift;
  const known = [
    versionsAt(open, lift.order).findLast((version) => version.place === place)?.exerciseId,
    planned?.exerciseId,
    fitsKit(state.catalogue.get(exerciseId), kitAt(state, place)) ? exerciseId : undefined,
  ].find((id) => id !== undefined && !exclude.includes(id));
  return known ?? alternativesFor(state, { exerciseId, place, exclude })[0]?.id;
}

/** Moves the rows that are open. A slot that is finished, or has nothing to do there, stays where it is. */
export function changePlace(
  state: TrainingState,
  open: OpenSession,
  place: UsualPlace,
  newId: () => string,
): OpenSession {
  if (place === placeNow(open) || !canChangePlace(state, open)) return open;
  const templateIndex = open.session.templateIndex ?? undefined;
  const there = planSession(state, { place, templateIndex }).exercises;
  const moving = slotsOf(open).filter((slot) => slot.exercise.place !== place && openRows(slot) > 0);
  return moving.reduce(
    (moved, slot) => {
      const planned = slot.exercise.added ? undefined : there[slot.exercise.order];
      const exerciseId = exerciseThere(state, moved, slot, place, planned);
      if (exerciseId === undefined) return moved;
      const id = newId();
      const isPlanned = exerciseId === planned?.exerciseId;
      const lift = successor(
        state,
        moved,
        slot,
        { exerciseId, place, range: isPlanned ? planned.usual : undefined },
        id,
      );
      const standsIn = lift.id === id && !isPlanned && !lift.added;
      return withLift(
        moved,
        standsIn ? { ...lift, swappedFromId: (planned ?? slot.exercise).exerciseId } : lift,
      );
    },
    withResumePoint(open, { place }),
  );
}
