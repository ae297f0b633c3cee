import { describeChange } from '@/core/adapt/describe';
import { finishSession } from '@/core/adapt/finish';
import { prescribe } from '@/core/adapt/prescribe';
import { undoFinish } from '@/core/adapt/undo';
import { changeSchema } from '@/core/model/change';
import { fitsKit } from '@/core/model/exercise';
import { liftProgressSchema } from '@/core/model/progress';
import { fromKg } from '@/core/weights/units';

import { FINISHES } from './histories';

const CHANGES = FINISHES.flatMap(({ changes, state }) => changes.map((change) => ({ ...change, state })));
const LIFTS = FINISHES.flatMap((finish) =>
  finish.session.exercises.map((lift) => ({
    ...finish,
    lift,
    isTicked: finish.feedback.rating !== 'right' && finish.feedback.ticked.includes(lift.id),
    own: finish.changes.filter((change) => change.sessionExerciseId === lift.id),
  })),
);

/** Fails with the first case that breaks the rule, and when there are too few cases to mean anything. */
function expectAll(cases, holds) {
  expect(cases.length).toBeGreaterThan(100);
  const { state, before, ...broken } = cases.find((item) => !holds(item)) ?? {};
  expect(broken).toEqual({});
}

/** 1 for harder, -1 for easier, 0 for neither. */
function direction({ cause, from, to, state }) {
  const exercise = state.catalogue.get(from.exerciseId);
  if (to.exerciseId !== from.exerciseId) {
    const { load, difficulty } = state.catalogue.get(to.exerciseId);
    const outgrown = from.repMax === 30 && cause !== 'hard' && load === 'bodyweight';
    return to.exerciseId === exercise.harderId || (outgrown && difficulty >= exercise.difficulty) ? 1 : -1;
  }
  const step = to.weightKg - from.weightKg;
  return Math.sign(Math.abs(step) > 1e-6 ? step : to.repMin - from.repMin || to.repMax - from.repMax);
}

function isLoadable({ preferences, catalogue }, { place, exerciseId }, kg) {
  const { units, racks } = preferences;
  const { load } = catalogue.get(exerciseId);
  const weight = fromKg(kg, units);
  if (load === 'band') return weight === 0;
  if (load === 'dumbbell' && racks[place].dumbbells) return racks[place].dumbbells.includes(weight);
  const step = units === 'lb' ? 5 : load === 'dumbbell' ? 1 : 2.5;
  const lightest = load === 'barbell' ? { kg: 20, lb: 45 }[units] : load === 'bodyweight' ? 0 : step;
  return weight % step === 0 && weight >= lightest && kg <= 500;
}

test('easy and the ceiling never ease, and hard never hardens, whichever offer is taken', () => {
  const routes = CHANGES.flatMap((change) => [change, ...change.offers.map(({ to }) => ({ ...change, to }))]);
  const by = (...causes) => routes.filter(({ cause }) => causes.includes(cause));
  expectAll(by('easy', 'ceiling'), (change) => direction(change) >= 0);
  expectAll(by('hard'), (change) => direction(change) <= 0);
});

test('a tick gives one change, which moves the lift or says why not', () => {
  expectAll(
    LIFTS.filter(({ isTicked }) => isTicked),
    ({ own, state }) => {
      const { headline } = describeChange(own[0], state.catalogue, 'kg');
      const moves = direction({ ...own[0], state }) !== 0 || headline === 'A stronger band';
      return own.length === 1 && moves !== /^No change: ./.test(headline);
    },
  );
});

test('an unticked lift takes no change from the rating', () => {
  const unticked = LIFTS.filter(({ isTicked }) => !isTicked);
  expectAll(unticked, ({ own }) => own.every(({ cause }) => cause === 'ceiling' || cause === 'logged'));
  expectAll(FINISHES, ({ before, session, feedback }) => {
    const rated = (rating) => finishSession(before, session, { ...feedback, rating, ticked: [] }).changes;
    return JSON.stringify(rated('easy')) === JSON.stringify(rated('right'));
  });
});

test('a change is exactly what is prescribed next', () => {
  expectAll(
    CHANGES.filter(({ route }) => route),
    ({ state, place, to }) => {
      const next = prescribe(state, { exerciseId: to.exerciseId, place, sets: 3, restSec: 90 });
      return (
        next.targetWeightKg === to.weightKg &&
        ['repMin', 'repMax', 'targetReps'].every((key) => next[key] === to[key])
      );
    },
  );
});

test('every weight is loadable, and every aim is inside a range of 1 to 30', () => {
  expectAll(LIFTS, ({ before, lift }) => isLoadable(before, lift, lift.targetWeightKg));
  expectAll(
    LIFTS,
    ({ lift }) =>
      1 <= lift.repMin &&
      lift.repMin <= lift.targetReps &&
      lift.targetReps <= lift.repMax &&
      lift.repMax <= 30,
  );
});

test('no template holds an exercise twice, or one that does not fit the kit', () => {
  expectAll(FINISHES, ({ state: { plan, catalogue, profile } }) => {
    const seats = new Set(plan.slots.map((slot) => `${slot.place} ${slot.templateIndex} ${slot.exerciseId}`));
    const fits = (slot) => fitsKit(catalogue.get(slot.exerciseId), profile.equipment[slot.place]);
    return seats.size === plan.slots.length && plan.slots.every(fits);
  });
});

test('reopening restores the plan and the progress exactly', () => {
  const stored = ({ plan, progress }) => JSON.stringify([plan, Object.entries(progress).sort()]);
  expectAll(
    FINISHES,
    ({ before, state, undo }) =>
      stored(undoFinish(state, JSON.parse(JSON.stringify(undo)))) === stored(before),
  );
});

test('whatever is stored passes its schema, so it will sync', () => {
  expectAll(CHANGES, (change) => changeSchema.safeParse(change).success);
  expectAll(FINISHES, ({ state, undo }) =>
    Object.keys(undo.progress).every((id) => liftProgressSchema.safeParse(state.progress[id]).success),
  );
});
