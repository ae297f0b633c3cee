import { prescribe } from '../adapt/prescribe';
import type { Prescription } from '../model/prescription';
import type { TrainingState } from '../model/state';
import { placesOf, type Place, type UsualPlace } from '../model/vocabulary';
import { slotsElsewhere } from '../plan/elsewhere';
import { paceOf } from '../plan/pace';
import { shorten } from '../plan/shorten';
import { templateSlots } from '../plan/templates';
import { estimateMinutes } from '../plan/time';

export interface SessionOptions {
  readonly place: Place;
  /** For a session somewhere else: the place whose plan it starts from. */
  readonly basedOn?: UsualPlace;
  /** The next in the rotation, unless given. */
  readonly templateIndex?: number;
  /** Short on time: the minutes there are for this session alone. */
  readonly minutes?: number;
  readonly lighter?: boolean;
}

export interface PlannedSession {
  readonly templateIndex: number;
  readonly templateKey: string;
  readonly name: string;
  readonly focus: string;
  readonly place: Place;
  readonly lighter: boolean;
  readonly estimatedMinutes: number;
  readonly exercises: readonly Prescription[];
}

/** One session as it would be done today. It changes nothing. */
export function planSession(state: TrainingState, options: SessionOptions): PlannedSession {
  const { plan, profile, preferences, catalogue } = state;
  const { place, templateIndex = plan.nextTemplateIndex, minutes, lighter = false } = options;
  const { key, name, focus } = plan.templates[templateIndex]!;
  const places = placesOf(profile.location);
  const usualPlace = places.find((at) => at === options.basedOn) ?? places[0]!;
  const slots =
    place === 'elsewhere'
      ? slotsElsewhere(state, templateSlots(plan, usualPlace, templateIndex))
      : templateSlots(plan, place, templateIndex);
  const usual = slots.map((slot) => {
    const { exerciseId, sets } = slot;
    const restSec = slot.own.restSec ?? preferences.defaultRestSec ?? slot.restSec;
    const request = { exerciseId, place, sets, restSec, range: slot, lighter };
    const prescription = prescribe(state, request);
    const { repMin, repMax } = prescription;
    return { request, prescription, exercise: catalogue.get(exerciseId), sets, restSec, repMin, repMax };
  });
  const pace = paceOf(state);
  const lifts = minutes === undefined ? usual : shorten(usual, minutes, pace);
  return {
    templateIndex,
    templateKey: key,
    name,
    focus,
    place,
    lighter,
    estimatedMinutes: estimateMinutes(lifts, pace),
    exercises: lifts.map(({ request, prescription, sets, restSec }) =>
      sets === request.sets ? { ...prescription, restSec } : prescribe(state, { ...request, sets, restSec }),
    ),
  };
}
