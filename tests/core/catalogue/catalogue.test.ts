import { readFileSync } from 'node:fs';

import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { FAMILIES } from '@/core/catalogue/families';
import { catalogueDataSchema, fitsKit } from '@/core/model/exercise';
import { needsWeight, PATTERNS } from '@/core/model/vocabulary';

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

test('published ids stay, since plans and history name them: retire an exercise, never rename it', () => {
  const published = readFileSync(`${__dirname}/published-ids.txt`, 'utf8').trim().split('\n');
  expect(exercises.map(({ id }) => id).sort()).toEqual(published);
});

test('each has two or three cues and a rest of 60 to 180 s', () => {
  expect(idsWhere(({ cues }) => cues.length < 2 || cues.length > 3)).toEqual([]);
  expect(idsWhere(({ defaultRestSec }) => defaultRestSec < 60 || defaultRestSec > 180)).toEqual([]);
});

test('starting weights are loadable, never fall with experience, and are 0 only without a load', () => {
  const lightest = { barbell: 20, dumbbell: 1, machine: 2.5 };
  const step = { barbell: 2.5, dumbbell: 1, machine: 2.5 };
  const isWrong = ({ load, startWeightKg: kg }) =>
    needsWeight(load)
      ? kg.new < lightest[load] ||
        kg.some < kg.new ||
        kg.experienced < kg.some ||
        Object.values(kg).some((weight) => weight % step[load] !== 0)
      : Object.values(kg).some((weight) => weight !== 0);
  expect(idsWhere(isWrong)).toEqual([]);
});

test('links are mutual, stay in a family and a kind of load, and never get easier going up', () => {
  const badHarder = ({ id, harderId, family, load, difficulty }) => {
    const up = harderId && catalogue.get(harderId);
    return (
      up && (up.easierId !== id || up.family !== family || up.load !== load || up.difficulty < difficulty)
    );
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

test('every family has exercises, and between a quarter and a half of all are accessories', () => {
  expect(new Set(exercises.map(({ family }) => family))).toEqual(new Set(Object.keys(FAMILIES)));
  const share = idsWhere(({ isCompound }) => !isCompound).length / exercises.length;
  expect(share).toBeGreaterThan(0.25);
  expect(share).toBeLessThan(0.5);
});

test('an id from a newer catalogue opens as a readable exercise that is never offered', () => {
  const unknown = catalogue.get('landmine_press');
  expect(unknown.name).toBe('Landmine press');
  expect(fitsKit(unknown, [])).toBe(false);
});
