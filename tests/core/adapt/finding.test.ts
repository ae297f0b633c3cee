import { nextSequence } from '@/core/adapt/known';
import { targetFor } from '@/core/adapt/target';
import { fromKg } from '@/core/weights/units';
import { stopSession } from '@/services/session/ending';
import { changePreferences } from '@/services/training/state';

import { lifting, times } from './gym';

const STRONG = { goal: 'strength', experience: 'experienced', units: 'lb' };
const guess = async (user, exerciseId) => {
  const state = await user.state();
  return fromKg(targetFor(state, { place: 'gym', exerciseId }).weightKg, state.preferences.units);
};

test('the rows move up by a third at most, and the question stops once a set fits', async () => {
  const user = await lifting('barbell_bench_press', { experience: 'experienced' });
  const id = await user.begin();
  expect(await user.tick(id, [45, 8, 16])).toMatchObject({ weight: 60, reps: 8, asks: true });
  expect(await user.tick(id, [60, 8, 8])).toMatchObject({ weight: 65, asks: true });
  expect(await user.tick(id, [65, 8, 2])).toMatchObject({ weight: 65, asks: false });
});

test('a coarse step is taken only if the reps say that it can be lifted', async () => {
  const rowAfter = async (dumbbells) => {
    const user = await lifting('goblet_squat', { dumbbells });
    return user.tick(await user.begin(), [8, 12, 16]);
  };
  expect((await rowAfter([8, 12])).weight).toBe(12);
  expect(await rowAfter([8, 24])).toMatchObject({ weight: 8, reps: 12 });
});

test('reps far outside the range move the rows with no question', async () => {
  const up = await lifting('barbell_bench_press');
  expect((await up.tick(await up.begin(), [30, 20])).weight).toBe(35);
  const down = await lifting('barbell_bench_press');
  expect((await down.tick(await down.begin(), [30, 3])).weight).toBe(25);
});

test('a set that is ignored leaves the rows as they are', async () => {
  const user = await lifting('barbell_bench_press');
  expect(await user.tick(await user.begin(), [30, 8])).toMatchObject({ weight: 30, reps: 8, asks: true });
});

test('a settled lift asks nothing, and a set under half of the bottom offers a lighter weight', async () => {
  const user = await lifting('barbell_bench_press', { settled: [60, 8] });
  expect(await user.tick(await user.begin(), [60, 3])).toMatchObject({
    weight: 60,
    asks: false,
    lighterKg: 50,
  });
});

test('the base is what the best set showed', async () => {
  const user = await lifting('barbell_bench_press', STRONG);
  const next = await user.train([
    [120, 6],
    [155, 6],
    [185, 6],
    [205, 4],
  ]);
  expect(next).toMatchObject({ weights: [205, 205, 205, 205], isGuess: false });
});

test('a best set far over the top is converted to the range first', async () => {
  expect((await (await lifting('barbell_bench_press', STRONG)).train(times(4, 195, 15))).weight).toBe(245);
});

test('the top reps and "too easy" on a first outing still give 5%', async () => {
  expect((await (await lifting('barbell_bench_press')).train(times(3, 100, 12), 'easy')).weight).toBe(105);
});

test('a last answer of 6 or more goes on finding', async () => {
  const user = await lifting('barbell_bench_press');
  expect(
    (
      await user.train([
        [30, 8, 16],
        [40, 8, 16],
        [52.5, 8, 8],
      ])
    ).isGuess,
  ).toBe(true);
  expect((await user.train([[57.5, 8, 2], ...times(2, 57.5, 8)])).isGuess).toBe(false);
});

test('what is found scales the guesses: fully in the family, in part elsewhere, and in the same session', async () => {
  const user = await lifting('back_squat', STRONG);
  const before = { front: await guess(user, 'front_squat'), bench: await guess(user, 'barbell_bench_press') };
  const id = await user.begin();
  await user.tick(id, [275, 5, 2]);
  const benchRow = fromKg((await user.rows('barbell_bench_press'))[0].set.weightKg, 'lb');
  await stopSession(user.db, (await user.session()).session.id);

  expect((await user.planned()).weight).toBe(275);
  expect(before.front).toBeLessThan(130);
  expect(await guess(user, 'front_squat')).toBeGreaterThanOrEqual(200);
  expect(await guess(user, 'barbell_bench_press')).toBe(benchRow);
  expect(benchRow / before.bench).toBeGreaterThan(1.3);
  expect(benchRow / before.bench).toBeLessThan(275 / 145);
});

test('a guess that was never lifted follows its family', async () => {
  const user = await lifting('barbell_bench_press', { settled: [80, 8] });
  expect(await guess(user, 'machine_chest_press')).toBeGreaterThanOrEqual(65);
});

test.each([
  [[60, 10], 60, 10],
  [[100, 3], 80, 8],
  [[50, 20], 60, 8],
])('a set that the user knows, %j, gives %d kg for %d', async (settled, weight, reps) => {
  expect(await (await lifting('barbell_bench_press', { settled })).planned()).toMatchObject({
    weight,
    reps,
    isGuess: false,
  });
});

test('for a bodyweight lift the answer moves the reps, or offers the next variation', async () => {
  const user = await lifting('push_up', { equipment: [] });
  const { harderId } = (await user.state()).catalogue.get('push_up');
  expect(await user.tick(await user.begin(), [0, 8, 16])).toMatchObject({
    weight: 0,
    reps: 12,
    variationId: harderId,
  });
});

test('a first outing that the lightest weight cannot fit moves to an easier exercise', async () => {
  const user = await lifting('overhead_press', { goal: 'strength' });
  expect((await user.train(times(3, 20, 1))).id).not.toBe('overhead_press');
});

test('finding the weights again keeps each one as the first guess', async () => {
  const user = await lifting('barbell_bench_press', { settled: [60, 8] });
  await changePreferences(user.db, { findAgainFrom: nextSequence(await user.state(), user.clock.now) });
  expect(await user.planned()).toMatchObject({ weight: 60, isGuess: true });
  expect(
    await user.train([
      [60, 5],
      [50, 9, 2],
      [50, 8],
    ]),
  ).toMatchObject({ weight: 50, isGuess: false });
});

test('rows that are not ticked follow new units and weights, to something that can be loaded', async () => {
  const user = await lifting('back_squat', { settled: [60, 8] });
  const id = await user.begin();
  await user.tick(id, [60, 8]);
  await user.change({ units: 'lb' });
  const pounds = async (exerciseId) => (await user.rows(exerciseId)).map(({ weightText }) => weightText);
  expect(await pounds(id)).toEqual(['132.3', '130', '130']);
  expect((await pounds('barbell_bench_press')).map((text) => Number(text) % 5)).toEqual([0, 0, 0]);
});

test('a best set at the bottom with nothing to spare is too heavy for straight sets', async () => {
  const user = await lifting('barbell_bench_press', STRONG);
  expect(
    (
      await user.train([
        [185, 6],
        [205, 4, 0],
      ])
    ).weight,
  ).toBe(195);
});

test('reps to spare on a bodyweight lift raise its reps, and add no weight by formula', async () => {
  const user = await lifting('chin_up', { goal: 'strength' });
  expect(
    await user.train([
      [0, 4, 16],
      [0, 6, 16],
      [0, 6, 8],
    ]),
  ).toMatchObject({ weight: 0, reps: 6 });
});

test.each([
  ['reps far over the top', times(3, 30, 20), 27.5],
  ['reps to spare', [[30, 8, 10], ...times(2, 30, 8)], 27.5],
  ['a rep short', times(3, 60, 7), 55],
  ['no full rep', times(3, 60, 0), 45],
])('"too hard" on a first outing with %s eases it once', async (_, sets, weight) => {
  expect((await (await lifting('barbell_bench_press')).train(sets, 'hard')).weight).toBe(weight);
});

test('"too hard" on a first outing tries fewer reps before half the weight', async () => {
  const user = await lifting('dumbbell_lateral_raise', { units: 'lb' });
  expect(await user.train(times(3, 10, 7), 'hard')).toMatchObject({ weight: 10, reps: 5 });
});

test('an added single lowers nothing on a first outing, and a slip leaves the weight to be found', async () => {
  const user = await lifting('barbell_bench_press');
  expect((await user.train(times(3, 460, 10))).isGuess).toBe(true);
  expect(await user.train([...times(3, 60, 10), [80, 1]])).toMatchObject({ weight: 60, reps: 11 });
});

test('"too easy" on a first outing does not go back to the weight that was failed', async () => {
  const user = await lifting('dumbbell_lateral_raise', { units: 'lb', goal: 'general', experience: 'new' });
  expect(
    await user.train(
      [
        [10, 0, 0],
        [5, 10, 10],
      ],
      'easy',
    ),
  ).toMatchObject({ weight: 5, reps: 15, range: '10–15' });
});
