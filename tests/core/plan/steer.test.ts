import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { saving } from '@/core/model/edits';
import { alternativesFor } from '@/core/plan/alternatives';
import { barring, clearingSore, markingSore } from '@/core/plan/avoid';
import { trainingStateOf, withEdits } from '@/core/plan/state';
import { planSession } from '@/core/session/planned';

import { after, catalogue, preferring, replaced, rotationIds, stateFor, trained } from '../../support/plans';

const GYM = {
  home: ['barbell', 'dumbbells', 'bench', 'cable', 'machines'],
  daysPerWeek: 4,
  sessionMinutes: 60,
};
const lifts = (state, options = {}) => planSession(state, { place: 'home', ...options }).exercises;
const owning = (state, dumbbells) => preferring(state, { racks: { home: { units: 'kg', dumbbells } } });
const offered = (state, exerciseId, exclude = []) =>
  alternativesFor(state, { exerciseId, place: 'home', exclude });

describe('this hurts', () => {
  test.each(['shoulder', 'elbow', 'back', 'knee'])(
    'a sore %s in a gym gets real lifts and no token ones',
    (area) => {
      const { slots } = after(stateFor(GYM), markingSore, area).plan;
      const tokens = slots.filter(
        ({ standsInForId, exerciseId }) =>
          standsInForId &&
          catalogue.get(standsInForId).equipment.length > 0 &&
          catalogue.get(exerciseId).equipment.length === 0,
      );
      expect(tokens.map(({ exerciseId }) => exerciseId)).toEqual([]);
    },
  );

  test('leaves out the lift that hurt, and taking it back returns the plan with its choices', () => {
    const state = replaced(stateFor(), 'goblet_squat', 'dumbbell_front_squat');
    const sore = after(state, markingSore, 'knee', 'one_arm_dumbbell_row');
    expect(rotationIds(sore)[0].slice(0, 3)).toEqual([
      'dumbbell_box_squat',
      'dumbbell_bench_press',
      'bent_over_dumbbell_row',
    ]);
    const meanwhile = replaced(sore, 'dumbbell_box_squat', 'chair_squat');
    expect(rotationIds(meanwhile)[0][0]).toBe('chair_squat');
    expect(rotationIds(after(meanwhile, clearingSore, 'knee'))).toEqual(rotationIds(state));
  });

  test('no variation leads back to it', () => {
    const sore = after(stateFor(), markingSore, 'knee');
    const rated = trained(sore, { rating: 'easy', lifted: { dumbbell_box_squat: { reps: 12 } } });
    expect(lifts(rated)[0].exerciseId).toBe('dumbbell_box_squat');
    expect(lifts(rated)[0].targetWeightKg).toBeGreaterThan(lifts(sore)[0].targetWeightKg);
  });

  test('Swap still has something for a lift whose whole family is out', () => {
    const found = offered(after(stateFor(GYM), markingSore, 'shoulder'), 'overhead_press');
    expect(found.length).toBeGreaterThan(0);
    expect(found.flatMap(({ strains }) => strains)).not.toContain('shoulder');
  });
});

test('not for me bars one exercise from the plan and from swaps, and the same job goes on', () => {
  const state = withEdits(stateFor(GYM), barring('back_squat'));
  expect(rotationIds(state)[1][0]).toBe('leg_press');
  expect(offered(state, 'leg_press').map(({ id }) => id)).not.toContain('back_squat');
});

describe('listed dumbbells', () => {
  const beginner = stateFor({ experience: 'new', daysPerWeek: 6, sessionMinutes: 90 });

  test('a beginner with 20 and 24 kg gets no raises or curls with them', () => {
    const ids = rotationIds(owning(beginner, [20, 24])).flat();
    expect(ids.filter((id) => catalogue.get(id).load === 'dumbbell')).toEqual([]);
    expect(ids).toEqual(expect.arrayContaining(['bottle_lateral_raise', 'backpack_curl']));
  });

  test('a lift that is chosen, or that has been done with such weights, stays', () => {
    const chosen = replaced(owning(beginner, [20, 24]), 'backpack_curl', 'dumbbell_curl');
    expect(rotationIds(chosen).flat()).toContain('dumbbell_curl');
    const strong = trained(beginner, { lifted: { dumbbell_bench_press: { weightKg: 20 } } });
    expect(rotationIds(owning(strong, [20, 24]))[0][0]).toBe('dumbbell_bench_press');
  });

  test('load added to a bodyweight lift is one of them', () => {
    let state = owning(replaced(stateFor(), 'dumbbell_bench_press', 'push_up'), [4, 12]);
    for (const reps of [10, 12]) state = trained(state, { lifted: { push_up: { reps } } });
    expect(lifts(state)[1]).toMatchObject({ exerciseId: 'push_up', targetWeightKg: 4 });
  });
});

describe('somewhere else today', () => {
  const at = (state, kitElsewhere) => preferring(state, { kitElsewhere });

  test('gives the same jobs for the kit at hand, with weights converted, and changes no plan', () => {
    const gym = stateFor({ home: GYM.home });
    const state = at(trained(gym, { lifted: { barbell_bench_press: { weightKg: 80 } } }), ['dumbbells']);
    const hotel = lifts(state, { place: 'elsewhere' });
    const families = (session) => session.map(({ exerciseId }) => catalogue.get(exerciseId).family);
    expect(families(hotel)).toEqual(families(lifts(state)));
    expect(hotel[1].exerciseId).toBe('dumbbell_bench_press');
    expect(hotel[1].targetWeightKg).toBeGreaterThan(20);
    const done = trained(state, {
      place: 'elsewhere',
      rating: 'easy',
      lifted: { goblet_squat: { reps: 12 } },
    });
    expect([done.plan.slots, done.plan.nextTemplateIndex]).toEqual([gym.plan.slots, 2]);
  });

  test('uses better kit than the user has at home, and keeps clear of a sore area', () => {
    const state = after(at(stateFor({ home: [] }), ['dumbbells']), markingSore, 'back');
    const hotel = lifts(state, { place: 'elsewhere' }).map(({ exerciseId }) => catalogue.get(exerciseId));
    expect(hotel[0].id).toBe('goblet_squat');
    expect(hotel.flatMap(({ strains }) => strains)).not.toContain('back');
  });
});

test('a retired exercise gives way to another of its family', () => {
  const exercises = BUNDLED_CATALOGUE.exercises.map((exercise) => ({
    ...exercise,
    retired: exercise.id === 'goblet_squat',
  }));
  const state = trainingStateOf({ version: 9, exercises }, stateFor().records, {});
  expect(state.catalogue.get(lifts(state)[0].exerciseId)).toMatchObject({ family: 'squat', retired: false });
});

test('a choice from a newer catalogue gives way to the exercise that this phone would plan', () => {
  const choice = {
    id: 'x',
    place: 'home',
    generatedId: 'goblet_squat',
    templateKey: null,
    exerciseId: 'belt_squat',
  };
  expect(lifts(withEdits(stateFor(), saving('exerciseChoice', [choice])))[0].exerciseId).toBe('goblet_squat');
});

describe('alternatives', () => {
  test('check 8: with dumbbells only, a press has only dumbbell and bodyweight presses', () => {
    const found = offered(stateFor(), 'dumbbell_bench_press', ['push_up']);
    expect(new Set(found.map(({ pattern }) => pattern))).toEqual(new Set(['push_h']));
    expect(new Set(found.flatMap(({ equipment }) => equipment))).toEqual(new Set(['dumbbells']));
    expect(found[0].id).toBe('paused_dumbbell_floor_press');
    expect(found.filter(({ id }) => id === 'push_up' || id === 'dumbbell_bench_press')).toEqual([]);
  });

  test.each([
    ['back_squat', 'squat'],
    ['dumbbell_curl', 'curl'],
  ])('for %s are all of its kind', (id, kind) => {
    expect(new Set(offered(stateFor(GYM), id).map(({ family }) => family))).toEqual(new Set([kind]));
  });
});
