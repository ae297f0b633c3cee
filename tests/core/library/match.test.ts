import { matchExercise } from '@/core/library/match';

import { catalogue } from '../../support/plans';

const match = matchExercise(catalogue.exercises);

test.each([
  ['Bench Press (Dumbbell)', 'flat_bench_dumbbell_press'],
  ['Floor Press (Dumbbell)', 'dumbbell_bench_press'],
  ['Flat Barbell Bench Press', 'barbell_bench_press'],
  ['Squat (Barbell)', 'back_squat'],
  ['Squat (Bodyweight)', 'bodyweight_squat'],
  ['Pull Up (Assisted)', 'assisted_pull_up'],
  ['  PULLUPS ', 'pull_up'],
  ['Lat Pulldown (Cable)', 'lat_pulldown'],
  ['Lat Pulldown (Machine)', 'machine_pulldown'],
  ['Back Extension (Machine)', 'machine_back_extension'],
  ['Preacher Curl (Barbell)', 'barbell_preacher_curl'],
  ['Skullcrusher (Dumbbell)', 'lying_dumbbell_triceps_extension'],
  ['Rope Push Down', 'cable_triceps_pushdown'],
  ['Seated Overhead Press (Barbell)', 'seated_barbell_press'],
  ['Low to High Press (Cable)', 'low_to_high_cable_press'],
])('%s is %s', (name, id) => {
  expect(match(name)?.id).toBe(id);
});

test.each([
  'Goblet Squat (Kettlebell)',
  'Pause Squat (Barbell)',
  'Hack Squat (Barbell)',
  'Pull Up (Band)',
  'Deficit Deadlift (Barbell)',
  'High to Low Cable Press',
  'Rowing (Machine)',
  'Cable Kickback',
  'Triceps Extension',
  '(-)',
  '',
])('"%s" is another lift, or could be several, and matches none', (name) => {
  expect(match(name)).toBeUndefined();
});

test('every name and alias leads to its own exercise', () => {
  const astray = catalogue.exercises.flatMap((exercise) =>
    [exercise.name, ...exercise.aliases].filter((name) => match(name) !== exercise),
  );
  expect(astray).toEqual([]);
});

test('the user’s own exercise matches by its name alone, ahead of the catalogue', () => {
  const own = { ...catalogue.get('deadlift'), id: 'mine', name: 'Squat', own: true };
  const withOwn = matchExercise([...catalogue.exercises, own]);
  expect([withOwn('squat').id, withOwn('Squat (Barbell)').id]).toEqual(['mine', 'back_squat']);
});
