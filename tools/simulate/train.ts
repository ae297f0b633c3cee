import { suggestTicks } from '@/core/adapt/suggest';
import { progressId } from '@/core/model/progress';
import type { PerformedExercise } from '@/core/model/session';
import type { TrainingState } from '@/core/model/state';
import { placesOf, type Rating } from '@/core/model/vocabulary';
import { loadableFor } from '@/core/weights/loadable';
import { sameWeight } from '@/core/weights/units';

import { inventLifter } from './lifter';
import type { Rulebook } from './rulebooks';

const SESSIONS = 120;

/** One exercise in one session, with at least one done set. */
export interface Outing {
  readonly day: number;
  readonly lift: PerformedExercise;
  /** 1 the first time that this exercise is done at this place. */
  readonly nth: number;
  readonly capacity: number;
  readonly loadable: boolean;
  /** `right` when the lift was not ticked. */
  readonly rating: Rating;
}

/** Trains one lifter, who takes their places in turn and accepts every suggestion. */
export function train(start: TrainingState, rules: Rulebook, seed: string): Outing[] {
  const lifter = inventLifter(start, seed);
  const places = placesOf(start.profile.location);
  const counts = new Map<string, number>();
  const outings: Outing[] = [];
  for (let day = 0; day < SESSIONS; day += 1) {
    const { performed, rating, capacities } = lifter(rules.next(places[day % places.length] ?? 'home'));
    const rows = rating === 'right' ? [] : suggestTicks(performed, rating);
    const ticked = rows.filter((row) => row.suggested).map((row) => row.id);
    rules.finish(performed, { rating, ticked, routes: {} });
    performed.exercises.forEach((lift, index) => {
      if (lift.doneSets.length === 0) return;
      const key = progressId(lift.place, lift.exerciseId);
      const nth = (counts.get(key) ?? 0) + 1;
      counts.set(key, nth);
      const weights = loadableFor(start.preferences, lift.place, start.catalogue.get(lift.exerciseId).load);
      const loadable = sameWeight(weights.nearest(lift.targetWeightKg), lift.targetWeightKg);
      const capacity = capacities[index] ?? 0;
      outings.push({
        day,
        lift,
        nth,
        capacity,
        loadable,
        rating: ticked.includes(lift.id) ? rating : 'right',
      });
    });
  }
  return outings;
}
