import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { openCatalogue } from '@/core/catalogue/lookup';
import { alternativesFor } from '@/core/plan/alternatives';
import { replaceInPlan } from '@/core/plan/replace';
import { planSession } from '@/core/session/planned';

import { stateFor } from '../../support/plans';

const today = (state, options = {}) => planSession(state, { place: 'home', ...options });
const each = (session, field) => session.exercises.map((exercise) => exercise[field]);
const withRest = (state, defaultRestSec) => ({
  ...state,
  preferences: { ...state.preferences, defaultRestSec },
});

test('the estimate is warm-up, reps, rests and a minute an exercise', () => {
  // 300 + 5 × (60 + 3 × 30 + 2 × 90) = 1,950 s
  expect(today(stateFor())).toMatchObject({ name: 'Session A', focus: 'Full body', estimatedMinutes: 33 });
});

test('rests shorten to fit, and the estimate stays true when they cannot', () => {
  const fitted = today(stateFor({ sessionMinutes: 20 }));
  expect([each(fitted, 'restSec'), fitted.estimatedMinutes]).toEqual([[75, 75, 75], 20]);
  const over = today(stateFor({ sessionMinutes: 20, experience: 'experienced', goal: 'general' }));
  expect([each(over, 'restSec'), over.estimatedMinutes]).toEqual([[60, 60, 60], 25]);
});

test('a fixed rest is kept even when the session then runs over', () => {
  const session = today(withRest(stateFor(), 180));
  expect([each(session, 'restSec'), session.estimatedMinutes]).toEqual([Array(5).fill(180), 48]);
});

describe('short on time', () => {
  test('drops exercises from the end first, and leaves the rest as they were', () => {
    const state = stateFor();
    expect(today(state, { minutes: 30 }).exercises).toEqual(today(state).exercises.slice(0, 4));
  });

  test('then shortens rests', () => {
    const session = today(stateFor(), { minutes: 20 });
    expect([each(session, 'restSec'), each(session, 'sets')]).toEqual([
      [75, 75, 75],
      [3, 3, 3],
    ]);
  });

  test('then takes sets from the end, never under two', () => {
    const state = stateFor({ experience: 'experienced' });
    expect(each(today(state, { minutes: 20 }), 'sets')).toEqual([4, 3, 3]);
    const least = today(state, { minutes: 5 });
    expect([each(least, 'sets'), least.estimatedMinutes]).toEqual([[2, 2, 2], 14]);
  });

  test('never lengthens a fixed rest that is under a minute', () => {
    expect(each(today(withRest(stateFor(), 30), { minutes: 10 }), 'restSec')).toEqual([30, 30, 30]);
  });
});

test('a lighter day lowers every weight and changes nothing else', () => {
  const state = stateFor();
  expect(each(today(state), 'targetWeightKg')).toEqual([12, 10, 12, 10, 7]);
  expect(each(today(state, { lighter: true }), 'targetWeightKg')).toEqual([11, 9, 11, 9, 6]);
});

test('a retired exercise gets its closest stand-in', () => {
  const exercises = BUNDLED_CATALOGUE.exercises.map((exercise) => ({
    ...exercise,
    retired: exercise.id === 'goblet_squat',
  }));
  const state = { ...stateFor(), catalogue: openCatalogue({ version: 2, exercises }) };
  expect(today(state).exercises[0]).toMatchObject({ exerciseId: 'dumbbell_box_squat', targetWeightKg: 12 });
});

test('an exercise from a newer catalogue gives way to the one that this phone would plan', () => {
  const state = stateFor();
  const plan = replaceInPlan(state, { place: 'home', fromId: 'goblet_squat', toId: 'belt_squat' });
  expect(today({ ...state, plan }).exercises[0]).toMatchObject({
    exerciseId: 'goblet_squat',
    targetWeightKg: 12,
  });
});

describe('alternatives', () => {
  const forLift = (exerciseId, exclude = []) =>
    alternativesFor(stateFor(), { exerciseId, place: 'home', exclude });

  test('share the pattern and fit the kit, presses before extensions', () => {
    const found = forLift('dumbbell_bench_press', ['push_up']);
    expect(new Set(found.map(({ pattern }) => pattern))).toEqual(new Set(['push_h']));
    expect(new Set(found.flatMap(({ equipment }) => equipment))).toEqual(new Set(['dumbbells']));
    expect([found[0].id, found.at(-1).isCompound]).toEqual(['paused_dumbbell_floor_press', false]);
    expect(found.filter(({ id }) => id === 'push_up' || id === 'dumbbell_bench_press')).toEqual([]);
  });

  test('for a curl start with curls', () => {
    expect(
      forLift('dumbbell_curl')
        .slice(0, 4)
        .map(({ family }) => family),
    ).toEqual(Array(4).fill('curl'));
  });
});
