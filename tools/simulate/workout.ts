import { asksAbout, nextRow, SPARE_ANSWERS } from '@/core/adapt/rows';
import type { DoneSet } from '@/core/model/outing';
import type { Prescription } from '@/core/model/prescription';
import type { Rating } from '@/core/model/vocabulary';

import type { Trainee } from '../trainee/trainee';

import type { Lifter } from './lifter';

const SET_MS = 45_000;

/** One lift as it was asked and done. */
export interface Worked {
  readonly lift: Prescription;
  readonly sets: readonly DoneSet[];
  /** The reps that the last set would have had in it at the prescribed weight. */
  readonly capacity: number;
  /** The reps that the last set did have in it. */
  readonly felt: number;
}

function answerFor(spare: number): number {
  return SPARE_ANSWERS.findLast(({ label }) => spare >= parseInt(label, 10))!.spare;
}

/** Does one lift of the open session with the weights that its rows show, or the lighter one that they offer. */
export async function workLift(
  trainee: Trainee,
  lifter: Lifter,
  exerciseId: string,
  answers: boolean,
): Promise<Worked> {
  const state = await trainee.state();
  const exercise = state.catalogue.get(exerciseId);
  const lift = (await trainee.slot(exerciseId)).exercise;
  const sets: DoneSet[] = [];
  let felt = 0;
  for (let index = 0; index < lift.sets; index++) {
    const { lighterKg, ...filled } = nextRow(state, lift, sets);
    const row = { ...filled, weightKg: lighterKg ?? filled.weightKg };
    felt = lifter.capacity(exercise, row.weightKg, index);
    const set = { weightKg: row.weightKg, reps: Math.min(felt, lifter.goesToTop ? lift.repMax : row.reps) };
    const isAsked = answers && asksAbout(state, lift, [...sets, set]);
    sets.push(isAsked ? { ...set, spare: answerFor(Math.round((felt - set.reps) * lifter.reports)) } : set);
    await trainee.tick(exerciseId, sets[index]!, index + 1);
    trainee.clock.now += SET_MS + lift.restSec * 1000;
  }
  const capacity = lifter.capacity(exercise, lift.targetWeightKg, lift.sets - 1);
  lifter.trained(exercise);
  return { lift, sets, capacity, felt };
}

/** Too hard if a third of the lifts fell short of their range, and too easy if most had 3 reps over the top in them. */
export function ratingFor(lifts: readonly Worked[]): Rating {
  const share = (holds: (worked: Worked) => boolean): number => lifts.filter(holds).length / lifts.length;
  if (share(({ felt, lift }) => felt < lift.repMin) >= 1 / 3) return 'hard';
  return share(({ felt, lift }) => felt >= lift.repMax + 3) > 1 / 2 ? 'easy' : 'right';
}
