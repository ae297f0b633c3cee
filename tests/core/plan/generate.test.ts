import * as fc from 'fast-check';

import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { openCatalogue } from '@/core/catalogue/lookup';
import { EQUIPMENT, EXPERIENCES, GOALS, SESSION_MINUTES } from '@/core/model/vocabulary';
import { generateTemplates } from '@/core/plan/generate';
import { generatedTemplates } from '@/core/plan/templates';

import { catalogue, inputsFor, rotationIds, stateFor } from '../../support/plans';

const PEOPLE = GOALS.flatMap((goal) => EXPERIENCES.map((experience) => [goal, experience]));
const gymIds = (answers) => rotationIds(stateFor({ location: 'gym', ...answers }), 'gym').flat();

test.each(PEOPLE)(
  '%s, %s: dumbbells at home give five exercises with the floor bench press',
  (goal, experience) => {
    const [first] = rotationIds(stateFor({ goal, experience }));
    expect(first).toHaveLength(5);
    expect(first).toContain('dumbbell_bench_press');
    expect(first.map((id) => catalogue.get(id).equipment)).toEqual(Array(5).fill(['dumbbells']));
  },
);

test.each([1, 2, 3, 4, 5, 6])('%i days of strength in a gym hold the main barbell lifts', (daysPerWeek) => {
  expect(gymIds({ goal: 'strength', daysPerWeek })).toEqual(
    expect.arrayContaining([
      'back_squat',
      'barbell_bench_press',
      'deadlift',
      'barbell_row',
      'overhead_press',
    ]),
  );
});

test('a new lifter squats and benches, but neither pulls from the floor nor presses a bar overhead', () => {
  const ids = gymIds({ goal: 'strength', experience: 'new', daysPerWeek: 4, sessionMinutes: 90 });
  expect(ids).toEqual(expect.arrayContaining(['back_squat', 'barbell_bench_press', 'romanian_deadlift']));
  expect(ids.filter((id) => ['deadlift', 'overhead_press', 'barbell_row'].includes(id))).toEqual([]);
});

test('the deadlift is in one full-body session, and never in sets of 10–15', () => {
  expect(gymIds({ goal: 'strength' }).filter((id) => id === 'deadlift')).toHaveLength(1);
  expect(gymIds({ goal: 'general', daysPerWeek: 4 })).not.toContain('deadlift');
});

test('someone with only a pull-up bar uses it in every session, even a short one', () => {
  for (const ids of rotationIds(stateFor({ home: ['pullup_bar'], sessionMinutes: 20 }))) {
    expect(ids).toContain('one_foot_assisted_pull_up');
  }
});

test('each day count has its split', () => {
  const focuses = (count) => generatedTemplates(count).map(({ focus }) => focus);
  expect(focuses(3)).toEqual(['Full body', 'Full body', 'Full body']);
  expect(focuses(4)).toEqual(['Upper body', 'Lower body', 'Upper body', 'Lower body']);
  expect(focuses(5)).toEqual(['Push', 'Pull', 'Legs', 'Push + pull', 'Legs']);
  expect(focuses(6)).toEqual(['Push', 'Pull', 'Legs', 'Push', 'Pull', 'Legs']);
});

test('the gym and home forms have the same pattern in every slot', () => {
  const answers = fc.record({
    goal: fc.constantFrom(...GOALS),
    experience: fc.constantFrom(...EXPERIENCES),
    daysPerWeek: fc.integer({ min: 1, max: 6 }),
    sessionMinutes: fc.constantFrom(...SESSION_MINUTES),
    gym: fc.subarray([...EQUIPMENT]),
    home: fc.subarray([...EQUIPMENT]),
  });
  const property = fc.property(answers, (given) => {
    const state = stateFor({ ...given, location: 'both' });
    const patternsAt = (place) =>
      rotationIds(state, place).map((ids) => ids.map((id) => catalogue.get(id).pattern));
    expect(patternsAt('home')).toEqual(patternsAt('gym'));
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

test('a newer catalogue changes what is generated: a retired staple goes and a new one comes', () => {
  const added = { ...catalogue.get('dumbbell_bench_press'), id: 'new_press' };
  const rest = BUNDLED_CATALOGUE.exercises.map((exercise) => ({
    ...exercise,
    retired: exercise.id === 'goblet_squat',
  }));
  const [first] = generateTemplates(
    openCatalogue({ version: 2, exercises: [added, ...rest] }),
    inputsFor(),
    'home',
  );
  expect(first[0]).toMatchObject({ family: 'squat', retired: false });
  expect(first[1].id).toBe('new_press');
});
