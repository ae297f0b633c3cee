import { aimOf } from '@/core/adapt/aim';
import { targetFor } from '@/core/adapt/target';
import { outingsOf } from '@/core/session/outings';

import { lifting, times } from './gym';

const raise = (dumbbells, settled, more = {}) =>
  lifting('dumbbell_lateral_raise', { dumbbells, settled, ...more });

test('the top adds the next listed weight and resets the reps', async () => {
  const user = await raise([5, 10, 15, 20], [15, 12], { units: 'lb' });
  expect(await user.train(times(3, 15, 12))).toMatchObject({ weight: 20, reps: 8, range: '8–12' });
  expect((await user.said()).addWeight).toBe(true);
});

test('"too hard" leaves the range as the goal has it', async () => {
  const user = await lifting('barbell_bench_press', { settled: [60, 8] });
  expect(await user.train(times(3, 60, 6), 'hard')).toMatchObject({ weight: 55, range: '8–12' });
  expect(await user.train(times(3, 55, 12))).toMatchObject({ weight: 57.5, reps: 8, range: '8–12' });
});

test('a set left out earns no ceiling', async () => {
  const user = await lifting('barbell_bench_press', { settled: [60, 12] });
  expect(await user.train(times(2, 60, 12))).toMatchObject({ weight: 60, reps: 12 });
});

test('reps 4 or more over the top add an offer of the converted weight', async () => {
  const trained = async (option) => {
    const user = await lifting('barbell_bench_press', { settled: [60, 12] });
    return [(await user.train(times(3, 60, 16), 'right', { option })).weight, (await user.said()).offers];
  };
  expect(await trained()).toEqual([62.5, ['leap']]);
  // 60 × 46 / 40 is 69 for the middle of the range.
  expect((await trained('leap'))[0]).toBe(67.5);
});

describe('a bridge', () => {
  test('crosses a jump of over 50% with 3 more reps, and ends when the weight goes on', async () => {
    const user = await raise([8, 14], [8, 12]);
    expect(await user.train(times(3, 8, 12))).toMatchObject({ weight: 8, reps: 13, range: '8–15' });
    expect((await user.said()).note).toBe('Stay at 8 kg each and build up to 15 reps. Then 14 kg each.');
    expect(await user.train(times(3, 8, 14))).toMatchObject({ weight: 8, reps: 15, range: '8–15' });
    expect(await user.train(times(3, 8, 15))).toMatchObject({ weight: 14, reps: 8, range: '8–12' });
  });

  test('goes up to 20 at most under a weight that was just too hard', async () => {
    const user = await raise([15, 20], [20, 8]);
    await user.train(times(3, 20, 5), 'hard', { option: 'weight' });
    const ranges = [];
    for (const reps of [12, 15, 18, 20])
      ranges.push(
        await user.train(times(3, 15, reps), 'right', { option: reps === 20 ? 'weight' : undefined }),
      );
    expect(ranges.map(({ weight, range }) => `${weight} ${range}`)).toEqual([
      '15 8–15',
      '15 8–18',
      '15 8–20',
      '20 8–12',
    ]);
  });

  test('is dropped when a weight in between is listed', async () => {
    const user = await raise([8, 14], [8, 12]);
    await user.train(times(3, 8, 12));
    await user.train(times(3, 8, 13));
    await user.change({ dumbbells: [8, 10, 14] });
    expect(await user.planned()).toMatchObject({ weight: 10, reps: 8, range: '8–12' });
  });

  test('is never the answer to "too easy"', async () => {
    const user = await raise([8, 14], [8, 12]);
    const next = await user.train(times(3, 8, 12), 'easy');
    expect(next.range).toBe('8–12');
    expect(next.weight === 14 || next.id !== 'dumbbell_lateral_raise').toBe(true);
  });
});

test('at the heaviest weight: more reps to 20, then the harder variation, then a plain word', async () => {
  const user = await lifting('dumbbell_bench_press', {
    equipment: ['dumbbells'],
    dumbbells: [12],
    settled: [12, 12],
  });
  const seen = [];
  for (const reps of [12, 15, 18, 20]) seen.push(await user.train(times(3, 12, reps)));
  expect(seen.map(({ id, range }) => `${id} ${range}`)).toEqual([
    'dumbbell_bench_press 8–15',
    'dumbbell_bench_press 8–18',
    'dumbbell_bench_press 8–20',
    'paused_dumbbell_floor_press 8–12',
  ]);
  const last = await lifting('dumbbell_shrug', {
    equipment: ['dumbbells'],
    dumbbells: [12],
    settled: [12, 12],
  });
  for (const reps of [12, 15, 18, 20]) await last.train(times(3, 12, reps));
  expect((await last.said()).note).toMatch(/^There is no harder step/);
});

describe('bodyweight', () => {
  test('with no weights at the place, the ceiling gives the harder variation and offers weight', async () => {
    const user = await lifting('push_up', { equipment: [], settled: [0, 12] });
    const { harderId } = (await user.state()).catalogue.get('push_up');
    expect(await user.train(times(3, 0, 12))).toMatchObject({ id: harderId, weight: 0, reps: 8 });
    expect((await user.said()).offers).toContain('weight');
  });

  test('elsewhere it adds weight twice, from what the user owns, and then moves on', async () => {
    const user = await lifting('push_up', { dumbbells: [4, 8, 12], settled: [0, 12] });
    expect((await user.train(times(3, 0, 12))).weight).toBe(4);
    expect((await user.train(times(3, 4, 12))).weight).toBe(8);
    expect((await user.train(times(3, 8, 12))).id).not.toBe('push_up');
  });

  test('someone who leaves the weight off is not asked again', async () => {
    const user = await lifting('push_up', { settled: [0, 12] });
    expect((await user.train(times(3, 0, 12))).weight).toBe(2.5);
    const next = await user.train(times(3, 0, 12));
    expect([next.id === 'push_up', next.weight]).toEqual([false, 0]);
  });
});

test('a hold moves by 5 seconds, and its top gives the harder variation', async () => {
  const user = await lifting('plank');
  expect(await user.planned()).toMatchObject({ range: '30–60', reps: 30 });
  expect(await user.train(times(3, 0, 42))).toMatchObject({ reps: 45 });
  expect((await user.train(times(3, 0, 60))).id).toBe('long_plank');
});

test('on an assisted lift less help is harder, and the full lift comes once it is gone', async () => {
  const after = async (help, reps, rating) => {
    const user = await lifting('assisted_pull_up', { settled: [help, 10] });
    return user.train(times(3, help, reps), rating);
  };
  expect(await after(35, 12, 'right')).toMatchObject({ id: 'assisted_pull_up', weight: 32.5, reps: 8 });
  expect(await after(35, 10, 'easy')).toMatchObject({ id: 'assisted_pull_up', weight: 32.5 });
  expect(await after(35, 6, 'hard')).toMatchObject({ id: 'assisted_pull_up', weight: 40 });
  expect(await after(5, 12, 'easy')).toMatchObject({ id: 'pull_up', weight: 0 });
});

test('the session says what to aim for, and what the top really brings', async () => {
  const aimFor = async (user) => {
    const id = await user.begin();
    const outing = outingsOf(await user.session()).find(({ exerciseId }) => exerciseId === id);
    return aimOf(await user.state(), outing).text;
  };
  expect(await aimFor(await lifting('barbell_bench_press', { settled: [60, 10] }))).toBe(
    'Aim for 10. Hit 12 on every set and the weight goes up.',
  );
  expect(await aimFor(await raise([8, 14], [8, 12]))).toBe(
    'Aim for 12. Hit 12 on every set and the target goes up.',
  );
  expect(await aimFor(await lifting('push_up', { equipment: [] }))).toBe(
    'Aim for 8. Hit 12 on every set and you move up a variation.',
  );
});

test('a ceiling under a weight that was too hard puts it back on, where the step is small', async () => {
  const user = await lifting('dumbbell_romanian_deadlift', { settled: [7, 8] });
  await user.train(times(3, 7, 7), 'hard', { option: 'weight' });
  expect(await user.train(times(3, 6, 12))).toMatchObject({ id: 'dumbbell_romanian_deadlift', weight: 7 });
});

test('sets that went a whole bridge past the top have crossed it, under a new goal too', async () => {
  expect(await (await raise([8, 14], [8, 10])).train(times(3, 8, 20))).toMatchObject({
    weight: 14,
    range: '8–12',
  });
  const user = await raise([4, 8], [4, 15], { goal: 'general' });
  await user.train(times(3, 4, 15));
  await user.train(times(3, 4, 18));
  await user.change({ goal: 'strength' });
  expect(targetFor(await user.state(), { place: 'gym', exerciseId: 'dumbbell_lateral_raise' })).toMatchObject(
    { weightKg: 8, targetReps: 4 },
  );
});
