import * as fc from 'fast-check';

import { finishSession } from '@/core/adapt/finish';
import { prescribe } from '@/core/adapt/prescribe';
import {
  EQUIPMENT,
  EXPERIENCES,
  GOALS,
  PLACES,
  RATINGS,
  SESSION_MINUTES,
  UNITS,
} from '@/core/model/vocabulary';
import { alternativesFor } from '@/core/plan/alternatives';
import { planSession } from '@/core/plan/today';
import { loadableFor } from '@/core/weights/loadable';
import { begun } from '@/tools/replay/answer';
import { stateWith } from '@/tools/replay/profile';

const rarely = (arbitrary, otherwise) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(otherwise), weight: 9 });

const place = fc.record({
  equipment: fc.subarray([...EQUIPMENT]),
  dumbbells: fc.option(fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 5 }), {
    nil: undefined,
    freq: 2,
  }),
});
const profile = fc.record({
  goal: fc.constantFrom(...GOALS),
  experience: fc.constantFrom(...EXPERIENCES),
  daysPerWeek: fc.integer({ min: 1, max: 6 }),
  sessionMinutes: fc.constantFrom(...SESSION_MINUTES),
  units: fc.constantFrom(...UNITS),
  places: fc.record({ gym: place, home: place }),
});
const effort = fc.record({
  /** From no reps at all to 3 over the top. */
  reps: fc.constantFrom('none', 'short', 'bottom', 'top', 'top', 'over'),
  setsSkipped: rarely(fc.integer({ min: 1, max: 4 }), 0),
  weightShare: rarely(fc.constantFrom(0, 0.7, 1.3, 40), 1),
  swapped: rarely(fc.constant(true), false),
  ticked: fc.boolean(),
  route: rarely(fc.constantFrom('variation', 'weight', 'reps'), undefined),
});
const day = fc.record({
  edit: rarely(rarely(profile, undefined), undefined),
  place: fc.constantFrom(...PLACES),
  lighter: rarely(fc.constant(true), false),
  rating: fc.constantFrom(...RATINGS),
  efforts: fc.array(effort, { minLength: 8, maxLength: 8 }),
});

function swap(state, lift, session) {
  const exclude = session.exercises.map((other) => other.exerciseId);
  const [other] = alternativesFor(state, { ...lift, exclude });
  if (!other) return lift;
  const request = { ...lift, exerciseId: other.id, lighter: session.lighter, standsInFor: lift };
  return { ...lift, ...prescribe(state, request), swappedFromId: lift.exerciseId };
}

function perform(state, lift, { reps, setsSkipped, weightShare }) {
  const { repMin, repMax } = lift;
  const count = { none: 0, short: repMin - 1, bottom: repMin, top: repMax, over: repMax + 3 }[reps];
  const loadable = loadableFor(state.preferences, lift.place, state.catalogue.get(lift.exerciseId).load);
  const set = { weightKg: loadable.nearest(lift.targetWeightKg * weightShare), reps: count };
  return { ...lift, doneSets: Array(Math.max(0, lift.sets - setsSkipped)).fill(set) };
}

function* live(first, days) {
  let state = stateWith(first);
  for (const { edit, place, lighter, rating, efforts } of days) {
    const before = edit ? stateWith(edit, state) : state;
    const session = begun(before, planSession(before, { place, lighter }));
    const { exercises } = session;
    exercises.forEach((lift, index) => {
      exercises[index] = perform(
        before,
        efforts[index].swapped ? swap(before, lift, session) : lift,
        efforts[index],
      );
    });
    const feedback = {
      rating,
      ticked: exercises.filter((_, index) => efforts[index].ticked).map((lift) => lift.id),
      routes: Object.fromEntries(exercises.map((lift, index) => [lift.id, efforts[index].route])),
    };
    const finished = finishSession(before, session, feedback);
    state = finished.state;
    yield { before, session, feedback, ...finished };
  }
}

/** Every finished session of 30 seeded histories, each 80 sessions long, on the bundled catalogue. */
export const FINISHES = fc
  .sample(fc.tuple(profile, fc.array(day, { minLength: 80, maxLength: 80 })), {
    seed: 3,
    numRuns: 30,
    unbiased: true,
  })
  .flatMap(([first, days]) => [...live(first, days)]);
