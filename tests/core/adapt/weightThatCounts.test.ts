import { deleteSession, loadHistoryPage } from '@/services/history/sessions';

import { lifting, times } from './gym';

const bench = (weight, reps = 8, more = {}) =>
  lifting('barbell_bench_press', { settled: [weight, reps], ...more });

test('a rising ramp keeps its shape, with the heaviest weight on top', async () => {
  const user = await bench(60);
  expect(
    await user.train([
      [20, 12],
      [40, 12],
      [60, 10],
    ]),
  ).toMatchObject({ weights: [20, 40, 60], reps: 11 });
});

test('a drop at the end does not', async () => {
  const user = await bench(60);
  expect(
    (
      await user.train([
        [60, 10],
        [60, 9],
        [45, 12],
      ])
    ).weights,
  ).toEqual([60, 60, 60]);
});

test('a ramp at the top of the range moves up whole', async () => {
  const user = await bench(60);
  expect(
    await user.train([
      [50, 12],
      [55, 12],
      [60, 12],
    ]),
  ).toMatchObject({ weights: [52.5, 57.5, 62.5], reps: 8 });
});

test('an added set lowers nothing', async () => {
  const user = await bench(60);
  expect(await user.train([...times(3, 60, 10), [80, 1]])).toMatchObject({ weights: [60, 60, 60], reps: 11 });
});

test('light sets logged ahead of the prescribed ones were warm-ups', async () => {
  const user = await bench(60);
  expect(await user.train([[20, 5], [40, 5], ...times(3, 60, 12)])).toMatchObject({
    weights: [62.5, 62.5, 62.5],
    reps: 8,
  });
});

test('a lift that stays says what its reps will be', async () => {
  const user = await bench(60);
  await user.train(times(3, 60, 10));
  expect((await user.said()).line).toBe('Stay at 60 kg, aim for 11 reps');
});

describe('over 15% under', () => {
  const light = times(3, 40, 10);

  test('once is a question, and twice running is followed', async () => {
    const user = await bench(80);
    expect((await user.train(light)).weight).toBe(80);
    expect(await user.said()).toMatchObject({
      note: 'You logged 40 kg. Use that from now on?',
      offers: ['lifted'],
    });
    expect((await user.train(light)).weight).toBe(40);
  });

  test('is asked again after a usual session in between', async () => {
    const user = await bench(80);
    await user.train(light);
    await user.train(times(3, 80, 8));
    expect((await user.train(light)).weight).toBe(80);
  });

  test('is followed when the user agrees or rates it too hard', async () => {
    expect((await (await bench(80)).train(light, 'right', { option: 'lifted' })).weight).toBe(40);
    expect((await (await bench(80)).train(light, 'hard')).weight).toBe(35);
  });

  test('is followed when the weight asked for was tried and failed', async () => {
    expect((await (await bench(80)).train([[80, 3], ...times(2, 65, 9)])).weight).toBe(65);
  });

  test('earns no ceiling, and "too easy" rises from the usual weight', async () => {
    expect((await (await bench(80)).train(times(3, 40, 12))).weight).toBe(80);
    expect((await (await bench(80)).train(times(3, 40, 12), 'easy')).weight).toBe(85);
  });
});

test('a slip of the thumb is a question, on a first outing too', async () => {
  const user = await bench(115, 10, { units: 'lb' });
  expect((await user.train(times(3, 1015, 10))).weight).toBe(115);
  expect((await user.said()).note).toBe('You logged 1015 lb. Use that from now on?');
  const first = await lifting('barbell_bench_press');
  expect((await first.train(times(3, 400, 10))).weight).toBe(30);
});

test('the next dumbbell up is never taken for a slip, however big the jump', async () => {
  const user = await lifting('dumbbell_lateral_raise', { units: 'lb', settled: [5, 12] });
  expect((await user.train(times(3, 10, 8))).weight).toBe(10);
});

test('four outings with no gain change nothing, and offer 10% off', async () => {
  const stuck = [5, 5, 4, 4].map((reps) => [195, reps]);
  const user = await lifting('barbell_bench_press', {
    goal: 'strength',
    experience: 'experienced',
    units: 'lb',
    settled: [195, 4],
  });
  for (let outing = 1; outing <= 4; outing++) {
    expect((await user.train(stuck)).weight).toBe(195);
    expect((await user.said()).offers).toEqual(outing < 4 ? [] : ['deload']);
  }
  expect((await user.train(stuck, 'right', { option: 'deload' })).weight).toBe(175);
});

test('sets under half of the bottom change nothing after "Just right", and offer less', async () => {
  const user = await bench(60);
  expect((await user.train(times(3, 60, 3))).weight).toBe(60);
  expect((await user.said()).offers).toContain('deload');
});

test('deleting the session that was the evidence takes its target with it', async () => {
  const user = await bench(60);
  await user.train(times(3, 60, 9));
  expect((await user.train(times(3, 400, 10), 'right', { option: 'lifted' })).weight).toBe(400);
  await deleteSession(user.db, (await loadHistoryPage(user.db, null)).sessions[0].id);
  expect(await user.planned()).toMatchObject({ weight: 60, reps: 10 });
});

test('a ramp whose top set falls short does not make its warm-up the target', async () => {
  const ramp = [
    [20, 12],
    [40, 12],
    [60, 7],
  ];
  expect((await (await bench(60)).train(ramp)).weights).toEqual([20, 40, 60]);
  expect((await (await bench(60)).train(ramp, 'hard')).weights).toEqual([20, 35, 55]);
});

test('a failed try at a far heavier weight is no slip, and its reps ease nothing', async () => {
  const user = await lifting('dumbbell_lateral_raise', { dumbbells: [6, 8, 14], settled: [8, 10] });
  expect(await user.train(times(3, 14, 5))).toMatchObject({ weight: 8, range: '8–12' });
  expect((await user.said()).note).toBeUndefined();
});
