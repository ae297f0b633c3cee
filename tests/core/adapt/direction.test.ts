import { lifting, times } from './gym';

const home = (dumbbells, more = {}) => ({ equipment: ['dumbbells'], dumbbells, ...more });

describe("the spec's steps", () => {
  test.each([
    ['barbell_bench_press', 'kg', 100, 105, 90, 102.5],
    ['barbell_bench_press', 'lb', 140, 145, 125, 145],
    ['barbell_bench_press', 'kg', 60, 62.5, 55, 62.5],
    ['dumbbell_lateral_raise', 'kg', 4, 5, 3, 5],
    ['lat_pulldown', 'kg', 10, 12.5, 7.5, 12.5],
  ])('%s at %s %d: too easy %d, too hard %d, ceiling %d', async (id, units, weight, ...expected) => {
    const after = async (reps, rating) => {
      const user = await lifting(id, { units, settled: [weight, 10] });
      return (
        await user.train(times(3, weight, reps), rating, {
          option: rating === 'right' ? undefined : 'weight',
        })
      ).weight;
    };
    expect([await after(10, 'easy'), await after(10, 'hard'), await after(12, 'right')]).toEqual(expected);
  });

  test('the top reps and "too easy" give one rise and reset the reps', async () => {
    const user = await lifting('barbell_bench_press', { settled: [100, 12] });
    expect(await user.train(times(3, 100, 12), 'easy')).toMatchObject({ weight: 105, reps: 8 });
  });

  test('a lift that is left unticked after "too hard" is not eased, on its first outing either', async () => {
    for (const settled of [[30, 8], undefined]) {
      const user = await lifting('barbell_bench_press', { settled });
      expect(await user.train(times(3, 30, 5), 'hard', { ticked: false })).toMatchObject({
        weight: 30,
        reps: 8,
      });
    }
  });
});

describe('direction survives', () => {
  test('a rise that was earned lands on the next listed weight, and the summary says so', async () => {
    const user = await lifting('goblet_squat', home(undefined, { settled: [8, 12] }));
    expect((await user.train(times(3, 8, 12))).weight).toBe(9);
    await user.change({ dumbbells: [4, 6, 8, 10] });
    expect(await user.planned()).toMatchObject({ weight: 10, reps: 8 });
    expect((await user.said()).line).toBe('8 → 10 kg, 8 reps');
  });

  test('an easing lands on the listed weight below', async () => {
    const user = await lifting('dumbbell_box_squat', home(undefined, { settled: [12, 8] }));
    expect((await user.train(times(3, 12, 8), 'hard', { option: 'weight' })).weight).toBe(11);
    await user.change({ dumbbells: [4, 8, 12] });
    expect((await user.planned()).weight).toBe(8);
  });

  test('anything else rounds down', async () => {
    const user = await lifting('goblet_squat', home(undefined, { settled: [24, 8] }));
    await user.train(times(3, 24, 9));
    await user.change({ dumbbells: [8, 16, 30] });
    expect(await user.planned()).toMatchObject({ weight: 16, reps: 12, range: '8–12' });
    await user.change({ dumbbells: [26, 30] });
    expect((await user.planned()).weight).toBe(24);
  });

  test('new units restate the change in weights that can be loaded', async () => {
    const user = await lifting('barbell_bench_press', { settled: [40, 12] });
    await user.train(times(3, 40, 12));
    await user.change({ units: 'lb' });
    expect((await user.planned()).weight).toBe(90);
    expect((await user.said()).line).toBe('88.2 → 90 lb, 8 reps');
  });

  test('a new goal converts the weight, and going back gives what was there', async () => {
    const user = await lifting('barbell_bench_press', { settled: [60, 12] });
    await user.train(times(3, 60, 12));
    await user.change({ goal: 'strength' });
    // 60 × 42 / 34 is 74.1 for 4 reps, and the ceiling lands above it.
    expect(await user.planned({}, 1)).toMatchObject({
      id: 'barbell_bench_press',
      weight: 75,
      reps: 4,
      range: '4–6',
    });
    await user.change({ goal: 'muscle' });
    expect(await user.planned()).toMatchObject({ weight: 62.5, reps: 8 });
  });

  test('a weight that was lifted can be loaded, listed or not', async () => {
    for (const dumbbells of [undefined, [10, 12, 14]]) {
      const user = await lifting('goblet_squat', home(dumbbells, { settled: [12, 8] }));
      expect((await user.train(times(3, 12.5, 9))).weight).toBe(12.5);
    }
  });
});

describe('variations', () => {
  test('a harder one starts from what was just lifted, not from its own old weight', async () => {
    const user = await lifting('goblet_squat', home(undefined, { settled: [8, 8] }));
    expect((await user.train(times(3, 8, 6), 'hard')).id).toBe('dumbbell_box_squat');
    await user.train(times(3, 16, 10), 'right', { option: 'lifted' });
    expect(await user.train(times(3, 16, 12), 'easy')).toMatchObject({
      id: 'goblet_squat',
      weight: 16,
      reps: 8,
    });
  });

  test('an easier one is easier than what just failed, and the row says why the number moves', async () => {
    const user = await lifting('goblet_squat', home(undefined, { settled: [16, 12] }));
    expect((await user.train(times(3, 16, 12), 'easy')).id).toBe('dumbbell_front_squat');
    expect((await user.said()).note).toBe('One dumbbell becomes two, so each is lighter.');
    const next = await user.train(times(3, 4, 5), 'hard');
    expect(next).toMatchObject({ id: 'goblet_squat', reps: 8 });
    expect(next.weight).toBeLessThan(8);
  });

  test('one is rounded up on listed weights', async () => {
    const user = await lifting('dumbbell_bench_press', home([3, 5, 8], { settled: [5, 12] }));
    expect(await user.train(times(3, 5, 12), 'easy')).toMatchObject({
      id: 'paused_dumbbell_floor_press',
      weight: 5,
    });
  });

  test('one that the weights cannot load as a step does not fit, and the lift takes the weight', async () => {
    const user = await lifting('goblet_squat', home([20, 24], { settled: [20, 12] }));
    expect(await user.train(times(3, 20, 12), 'easy')).toMatchObject({ id: 'goblet_squat', weight: 24 });
  });

  test('an empty bar that is too hard gives way to a lighter exercise', async () => {
    const user = await lifting('overhead_press', { goal: 'strength', settled: [20, 4] });
    const next = await user.train(times(3, 20, 2), 'hard');
    expect(next.id).not.toBe('overhead_press');
    expect(next.weight).toBeLessThan(10);
  });
});

describe('easier is easier', () => {
  test('where the only lighter weight is half, fewer reps come first, then the weight within the range', async () => {
    const user = await lifting('dumbbell_lateral_raise', { units: 'lb', settled: [10, 8] });
    const first = await user.train(times(3, 10, 7), 'hard');
    expect(first).toMatchObject({ id: 'dumbbell_lateral_raise', weight: 10, reps: 5, range: '5–12' });
    expect(await user.train(times(3, 10, 5), 'hard')).toMatchObject({ weight: 5, reps: 12, range: '8–12' });
  });

  test('a skipped lift that is too hard on a lighter day is eased once, from its usual weight', async () => {
    const user = await lifting('barbell_bench_press', { settled: [45, 8] });
    expect((await user.train([], 'hard', { lighter: true })).weight).toBe(40);
  });
});

describe('a lighter day', () => {
  test('takes 10% off, or reps where the next weight down is over 20% off', async () => {
    const bar = await lifting('barbell_bench_press', { settled: [60, 10] });
    expect(await bar.planned({ lighter: true })).toMatchObject({ weight: 55, reps: 10 });
    const few = await lifting('goblet_squat', home([3, 12], { settled: [12, 10] }));
    expect(await few.planned({ lighter: true })).toMatchObject({ weight: 12, reps: 8 });
  });

  test('leaves the usual target, and a rise that was earned, however many follow', async () => {
    const user = await lifting('barbell_bench_press', { settled: [60, 12] });
    await user.train(times(3, 60, 12));
    for (let day = 0; day < 7; day++) {
      expect(await user.train(times(3, 55, 12), day % 2 ? 'easy' : 'right', { lighter: true })).toMatchObject(
        { weight: 62.5, reps: 8 },
      );
    }
  });

  test('says why "too easy" changes nothing', async () => {
    const user = await lifting('barbell_bench_press', { settled: [60, 8] });
    await user.train(times(3, 55, 12), 'easy', { lighter: true });
    expect(await user.said()).toMatchObject({
      line: 'Stay at 60 kg, aim for 8 reps',
      note: 'A lighter day leaves your usual target.',
    });
  });

  test('counts when more than the usual target is lifted', async () => {
    const user = await lifting('barbell_bench_press', { settled: [60, 8] });
    expect((await user.train(times(3, 65, 9), 'right', { lighter: true })).weight).toBe(65);
  });
});

test('"too easy" adds reps, and not the weight that was failed a set earlier', async () => {
  const user = await lifting('dumbbell_lateral_raise', { settled: [6, 8] });
  const next = await user.train([[6, 1], ...times(2, 5, 8)], 'easy');
  expect(next).toMatchObject({ weight: 5, reps: 10 });
});

test('a harder bodyweight variation keeps most of a heavy added weight', async () => {
  const user = await lifting('chin_up', { settled: [20, 12] });
  // The body and 20 kg are 70 kg, and 85% of that is the body and 9.5 kg.
  expect(await user.train(times(3, 20, 12))).toMatchObject({ id: 'pull_up', weight: 7.5 });
});
