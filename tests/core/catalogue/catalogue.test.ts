import { readFileSync } from 'node:fs';

import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { FAMILIES } from '@/core/catalogue/families';
import { catalogueDataSchema, fitsKit } from '@/core/model/exercise';
import { PATTERNS } from '@/core/model/vocabulary';

import { catalogue } from '../../support/plans';

const { exercises } = catalogue;
const idsWhere = (isWrong) => exercises.filter(isWrong).map(({ id }) => id);

test('the catalogue passes the schema that a phone checks a download with', () => {
  expect(catalogueDataSchema.parse(BUNDLED_CATALOGUE)).toEqual(BUNDLED_CATALOGUE);
});

test('there are at least 150 exercises, each with its own id', () => {
  expect(exercises.length).toBeGreaterThanOrEqual(150);
  expect(new Set(exercises.map(({ id }) => id)).size).toBe(exercises.length);
});

test('published ids stay, since plans and history name them: retire an exercise, never remove it', () => {
  const published = readFileSync(`${__dirname}/published-ids.txt`, 'utf8').trim().split('\n');
  expect(exercises.map(({ id }) => id).sort()).toEqual(published);
});

test('each has its muscles and a rest of 60 to 180 s', () => {
  expect(idsWhere(({ muscles }) => muscles.length === 0)).toEqual([]);
  expect(idsWhere(({ defaultRestSec }) => defaultRestSec < 60 || defaultRestSec > 180)).toEqual([]);
});

test('dumbbell exercises, and no others, say whether they take one or two', () => {
  expect(idsWhere(({ load, dumbbells }) => (load === 'dumbbell') !== Boolean(dumbbells))).toEqual([]);
});

test('a bench press needs a bench, and the floor press keeps the id that it was published with', () => {
  expect(
    idsWhere(({ name, equipment }) => /bench press/i.test(name) && !equipment.includes('bench')),
  ).toEqual([]);
  expect(catalogue.get('dumbbell_bench_press').name).toBe('Dumbbell floor press');
});

test('starting weights are loadable, never get easier with experience, and are 0 only without a load', () => {
  const lightest = { barbell: 20, dumbbell: 1, machine: 2.5, assisted: 2.5 };
  const step = { barbell: 2.5, dumbbell: 1, machine: 2.5, assisted: 2.5 };
  const isWrong = ({ load, startWeightKg: kg }) => {
    const rising =
      load === 'assisted' ? [kg.experienced, kg.some, kg.new] : [kg.new, kg.some, kg.experienced];
    return load in step
      ? rising.some((weight, at) => weight < (rising[at - 1] ?? lightest[load]) || weight % step[load] !== 0)
      : rising.some((weight) => weight !== 0);
  };
  expect(idsWhere(isWrong)).toEqual([]);
});

test('a chain keeps its family and its way of counting, and never gets easier going up', () => {
  const badHarder = ({ harderId, family, countedIn, difficulty }) => {
    const up = harderId && catalogue.get(harderId);
    return up && (up.family !== family || up.countedIn !== countedIn || up.difficulty < difficulty);
  };
  expect(idsWhere(badHarder)).toEqual([]);
});

test('links are mutual and keep the kind of load, except where an assisted lift leads to the full one', () => {
  const badHarder = ({ id, harderId, load }) => {
    const up = harderId && catalogue.get(harderId);
    if (load === 'assisted') return up?.load !== 'bodyweight';
    return up && (up.easierId !== id || up.load !== load);
  };
  expect(idsWhere(badHarder)).toEqual([]);
  expect(idsWhere(({ id, easierId }) => easierId && catalogue.get(easierId).harderId !== id)).toEqual([]);
});

test('following harder links always comes to an end', () => {
  const ends = (exercise, left) =>
    !exercise.harderId || (left > 0 && ends(catalogue.get(exercise.harderId), left - 1));
  expect(idsWhere((exercise) => !ends(exercise, exercises.length))).toEqual([]);
});

test('barbell and machine lifts progress by weight alone', () => {
  const isLinked = ({ load, harderId, easierId }) =>
    ['barbell', 'machine'].includes(load) && (harderId || easierId);
  expect(idsWhere(isLinked)).toEqual([]);
});

test.each([[[]], [['dumbbells']], [['bands']], [['cable']]])(
  'every pattern has a choice that needs just %j',
  (kit) => {
    const uses = (exercise) => fitsKit(exercise, kit) && exercise.equipment.length === kit.length;
    const covered = new Set(exercises.filter(uses).map(({ pattern }) => pattern));
    expect(PATTERNS.filter((pattern) => !covered.has(pattern))).toEqual([]);
  },
);

test('every family has exercises', () => {
  expect(new Set(exercises.map(({ family }) => family))).toEqual(new Set(Object.keys(FAMILIES)));
});

test('an id from a newer catalogue opens as a readable exercise that is never offered', () => {
  const unknown = catalogue.get('landmine_press');
  expect(unknown.name).toBe('Landmine press');
  expect(fitsKit(unknown, [])).toBe(false);
});
