import { prescribe } from '../adapt/prescribe';
import type { Prescription } from '../model/prescription';
import type { TrainingState } from '../model/state';
import type { Place } from '../model/vocabulary';
import { templateSlots } from '../plan/templates';
import { estimateMinutes, fitRests, shorten } from '../plan/time';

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
  const { plan, profile, preferences } = state;
  const { place, templateIndex = plan.nextTemplateIndex, minutes, lighter = false } = options;
  const { key, name, focus } = plan.templates[templateIndex]!;
  const prescribed = templateSlots(plan, place, templateIndex).map((slot) =>
    prescribe(state, { ...slot, range: slot, restSec: preferences.defaultRestSec ?? slot.restSec, lighter }),
  );
  // A bridge lengthens the sets, so the plan's rests may no longer fit. A fixed rest is the user's to keep.
  const usual =
    preferences.defaultRestSec === null ? fitRests(prescribed, profile.sessionMinutes) : prescribed;
  const exercises = minutes === undefined ? usual : shorten(usual, minutes);
  return {
    templateIndex,
    templateKey: key,
    name,
    focus,
    place,
    lighter,
    estimatedMinutes: estimateMinutes(exercises),
    exercises,
  };
}
