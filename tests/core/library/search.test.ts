import { findExercises } from '@/core/library/search';

import { catalogue } from '../../support/plans';

const own = (name) => ({ ...catalogue.get('plank'), id: `own-${name.length}`, name, aliases: [], own: true });
const library = [...catalogue.exercises, own('Développé couché'), own('Жим лёжа'), own('Sled (20 m) 💪')];
const names = (query, kit?) => findExercises(library, query, kit).map(({ name }) => name);

test.each([
  ['Dumbbell bench press', ['dumbbell bench press', 'press bench DB', ' db  bench', 'dumbells benchpress']],
  ['Pull-up', ['pull-up', 'Pull Ups', 'pullups', 'pull–up', 'pullu']],
  ['Romanian deadlift', ['RDL', 'rdls', 'romanian', 'roman dead']],
  ['Barbell row', ['bb row', 'bent over barbell rows']],
  ['Machine fly', ['pec deck', 'machine flyes', 'machine flies']],
  ['One-arm dumbbell row', ['single arm db row', '1 arm dumbbell row']],
  ['Farmer carry', ["farmer's walk", 'farmers carries']],
  ['Développé couché', ['developpe', 'COUCHÉ dév']],
  ['Жим лёжа', ['жим', 'лежа']],
  ['Sled (20 m) 💪', ['sled (20', '💪']],
])('%s comes first however it is typed', (name, queries) => {
  expect(queries.map((query) => names(query)[0])).toEqual(queries.map(() => name));
});

test('every exercise comes first for its own name, and stays listed while that is typed', () => {
  for (const exercise of library) expect(findExercises(library, exercise.name)[0]).toBe(exercise);
  const lost = library.filter((exercise) =>
    [...exercise.name].some((_, at, all) => !findExercises([exercise], all.slice(0, at).join('')).length),
  );
  expect(lost.map(({ name }) => name)).toEqual([]);
});

test('a muscle lists the lifts that are mainly for it before those that also work it', () => {
  const found = findExercises(library, 'triceps').map(({ muscles }) => muscles.indexOf('triceps'));
  expect(found).not.toContain(-1);
  expect(found.lastIndexOf(0)).toBe(found.findIndex((position) => position > 0) - 1);
  expect(names('back').indexOf('Barbell row')).toBeLessThan(names('back').indexOf('Back squat'));
  expect(names('abs')).not.toContain('Machine hip abduction');
  expect(names('calves db')).toEqual(['Dumbbell calf raise', 'Single-leg dumbbell calf raise']);
});

test('only what fits the kit is listed, and never a retired exercise', () => {
  expect(names('floor press', ['dumbbells'])).toEqual([
    'Dumbbell floor press',
    'Paused dumbbell floor press',
  ]);
  expect(findExercises([{ ...catalogue.get('plank'), retired: true }], 'plank')).toEqual([]);
});

test('no query lists everything from A to Z, and an unknown word lists nothing', () => {
  expect(names(' ')).toHaveLength(library.length);
  expect(names('').slice(0, 3)).toEqual(['Ab wheel rollout', 'Archer push-up', 'Arnold press']);
  expect(names('bench zumba')).toEqual([]);
  expect(names('constructor')).toEqual([]);
});
