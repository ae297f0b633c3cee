import type { Catalogue } from '../model/exercise';
import type { PlanSlot } from '../model/plan';

type Timed = Pick<PlanSlot, 'sets' | 'repMin' | 'repMax' | 'restSec'>;

const WARM_UP_SEC = 300;
const SET_UP_SEC = 60;
const REP_SEC = 3;
const REST_STEP_SEC = 15;
const SHORTEST_REST_SEC = 60;
const FEWEST_SETS = 2;
const FEWEST_EXERCISES = 3;
const MOST_EXERCISES = 8;

export function exerciseCount(sessionMinutes: number): number {
  return Math.min(MOST_EXERCISES, Math.max(FEWEST_EXERCISES, Math.floor((sessionMinutes - 5) / 8)));
}

function durationSec({ sets, repMin, repMax, restSec }: Timed): number {
  return SET_UP_SEC + (sets * REP_SEC * (repMin + repMax)) / 2 + (sets - 1) * restSec;
}

export function estimateMinutes(exercises: readonly Timed[]): number {
  return Math.ceil(exercises.reduce((sum, exercise) => sum + durationSec(exercise), WARM_UP_SEC) / 60);
}

/** Shortens every rest a step at a time until the session fits, or no rest is over a minute. */
export function fitRests<T extends Timed>(exercises: readonly T[], minutes: number): readonly T[] {
  const canShorten = ({ restSec }: T): boolean => restSec > SHORTEST_REST_SEC;
  if (estimateMinutes(exercises) <= minutes || !exercises.some(canShorten)) return exercises;
  const shorter = exercises.map((exercise) =>
    canShorten(exercise)
      ? { ...exercise, restSec: Math.max(SHORTEST_REST_SEC, exercise.restSec - REST_STEP_SEC) }
      : exercise,
  );
  return fitRests(shorter, minutes);
}

/** Gives one template's slots their exercises' own rests, shortened to fit. */
export function withFittedRests(
  catalogue: Catalogue,
  slots: readonly Omit<PlanSlot, 'restSec'>[],
  minutes: number,
): readonly PlanSlot[] {
  return fitRests(
    slots.map((slot) => ({ ...slot, restSec: catalogue.get(slot.exerciseId).defaultRestSec })),
    minutes,
  );
}

/** Takes one set at a time from the exercise with the most, the later of equals, so the first lift keeps most. */
function fitSets<T extends Timed>(exercises: readonly T[], minutes: number): readonly T[] {
  const counts = exercises.map(({ sets }) => sets);
  const most = Math.max(...counts);
  if (estimateMinutes(exercises) <= minutes || most <= FEWEST_SETS) return exercises;
  const trimmed = counts.lastIndexOf(most);
  return fitSets(
    exercises.map((exercise, index) => (index === trimmed ? { ...exercise, sets: most - 1 } : exercise)),
    minutes,
  );
}

/** For a day that is short on time: drops exercises from the end, then rests, then sets. */
export function shorten<T extends Timed>(exercises: readonly T[], minutes: number): readonly T[] {
  if (estimateMinutes(exercises) > minutes && exercises.length > FEWEST_EXERCISES) {
    return shorten(exercises.slice(0, -1), minutes);
  }
  return fitSets(fitRests(exercises, minutes), minutes);
}
