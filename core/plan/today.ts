import { prescribe } from '../adapt/prescribe';
import { fitsKit } from '../model/exercise';
import type { PlanSlot } from '../model/plan';
import { sessionName, type Prescription } from '../model/session';
import type { TrainingState } from '../model/state';
import type { Place } from '../model/vocabulary';
import { alternativesFor } from './alternatives';
import { generateTemplates } from './generate';
import { templateSlots, templateFocus } from './templates';
import { estimateMinutes, fitRests, shorten } from './time';

export interface SessionOptions {
  readonly place: Place;
  /** The next in the rotation, unless given. */
  readonly templateIndex?: number;
  /** Short on time: the minutes there are for this session alone. */
  readonly minutes?: number;
  readonly lighter?: boolean;
}

export interface PlannedSession {
  readonly templateIndex: number;
  readonly name: string;
  readonly focus: string;
  readonly place: Place;
  readonly lighter: boolean;
  readonly estimatedMinutes: number;
  readonly exercises: readonly Prescription[];
}

/** The closest exercise to a retired one. Of an unknown one nothing is known, so generation says what the slot is for. */
function standInId(state: TrainingState, slot: PlanSlot, exclude: readonly string[]): string {
  const { catalogue, profile } = state;
  const { place, templateIndex, order, exerciseId } = slot;
  const isKnown = catalogue.exercises.some(({ id }) => id === exerciseId);
  const generated = isKnown
    ? undefined
    : generateTemplates(catalogue, profile, place)[templateIndex]?.[order];
  if (generated && !exclude.includes(generated.id)) return generated.id;
  return (
    alternativesFor(state, { exerciseId: generated?.id ?? exerciseId, place, exclude })[0]?.id ?? exerciseId
  );
}

function prescribeSlots(state: TrainingState, slots: readonly PlanSlot[], lighter: boolean): Prescription[] {
  const taken = slots.map((slot) => slot.exerciseId);
  return slots.map((slot) => {
    const { exerciseId, place, sets } = slot;
    const request = { exerciseId, place, sets, restSec: state.preferences.defaultRestSec ?? slot.restSec };
    if (fitsKit(state.catalogue.get(exerciseId), state.profile.equipment[place])) {
      return prescribe(state, { ...request, lighter });
    }
    const standIn = standInId(state, slot, taken);
    taken.push(standIn);
    return prescribe(state, {
      ...request,
      exerciseId: standIn,
      lighter,
      standsInFor: prescribe(state, request),
    });
  });
}

/** One session as it would be done today. It changes nothing. */
export function planSession(state: TrainingState, options: SessionOptions): PlannedSession {
  const { plan, profile, preferences } = state;
  const { place, templateIndex = plan.nextTemplateIndex, minutes, lighter = false } = options;
  const prescribed = prescribeSlots(state, templateSlots(plan, place, templateIndex), lighter);
  // Ranges widen as a lift progresses, so the stored rests may no longer fit. A fixed rest is the user's to keep.
  const usual =
    preferences.defaultRestSec === null ? fitRests(prescribed, profile.sessionMinutes) : prescribed;
  const exercises = minutes === undefined ? usual : shorten(usual, minutes);
  return {
    templateIndex,
    name: sessionName(templateIndex),
    focus: templateFocus(plan.templateCount, templateIndex),
    place,
    lighter,
    estimatedMinutes: estimateMinutes(exercises),
    exercises,
  };
}
