import { fitsKit, type Exercise } from '../model/exercise';
import { liftId } from '../model/prescription';
import { kitAt, type TrainingState } from '../model/state';
import { needsWeight, type Place } from '../model/vocabulary';
import { toKg } from '../weights/units';

/** What the plan is worked out from. */
export type Known = Omit<TrainingState, 'plan'>;

/** The catalogue's first weights are cautious, but few people can double them. */
const MOST_OVER_START = 2;

export function hurts({ records }: Pick<Known, 'records'>, { strains }: Exercise): boolean {
  return records.soreArea.some(({ id }) => strains.includes(id));
}

/** Whether it is barred, or loads a sore area. */
export function isAvoided(known: Pick<Known, 'records'>, exercise: Exercise): boolean {
  return hurts(known, exercise) || known.records.barredExercise.some(({ id }) => id === exercise.id);
}

/** Whether an exercise may be in a session at this place. */
export function isUsable(known: Known, place: Place, exercise: Exercise): boolean {
  return fitsKit(exercise, kitAt(known, place)) && !isAvoided(known, exercise);
}

/** False when even the lightest listed dumbbell is far over both the usual first weight and what the user has lifted. */
export function suitsDumbbells(known: Known, place: Place, exercise: Exercise): boolean {
  const rack = known.preferences.racks[place];
  if (exercise.load !== 'dumbbell' || exercise.own || !rack?.dumbbells?.length) return true;
  const id = liftId({ place, exerciseId: exercise.id });
  const lifted = [
    ...(known.outings[id] ?? []).flatMap(({ sets }) => sets),
    ...known.records.knownWeight.filter((weight) => weight.id === id),
  ].filter(({ reps }) => reps > 0);
  const shownKg = Math.max(
    exercise.startWeightKg[known.profile.experience],
    ...lifted.map((set) => set.weightKg),
  );
  return toKg(Math.min(...rack.dumbbells), rack.units) <= MOST_OVER_START * shownKg;
}

/** 2 for weights, 1 for a band or a bar, and 0 for what needs no more than furniture. */
export function gearLevel({ load, equipment }: Exercise): number {
  return needsWeight(load) ? 2 : Number(equipment.some((item) => item !== 'bench'));
}
