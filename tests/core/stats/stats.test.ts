import fc from 'fast-check';

import { bestsOf } from '@/core/stats/bests';
import { loggedLifts } from '@/core/stats/lifts';
import { gridValues, MAX_POINTS, periodsBetween } from '@/core/stats/series';
import { trendOf, weekStart } from '@/core/stats/week';
import { milestoneText, soFarText } from '@/utils/milestoneText';

import { logOf } from '../../support/history';

const seeded = { seed: 7 };

describe('a week', () => {
  test('runs from Monday 00:00 to the end of Sunday', () => {
    const monday = new Date(2026, 2, 2).getTime();
    expect(weekStart(monday)).toBe(monday);
    expect(weekStart(new Date(2026, 2, 8, 23, 59).getTime())).toBe(monday);
    expect(weekStart(monday - 1)).toBe(new Date(2026, 1, 23).getTime());
    expect(weekStart(monday, 4)).toBe(new Date(2026, 2, 30).getTime());
  });

  test.each([
    [3, [1, 3, 0, 4], { mean: 2, percent: 50 }],
    [1, [3, 3], { mean: 3, percent: -67 }],
    [999, [1000], { mean: 1000, percent: 0 }],
    [3, [0, 0], { mean: 0, percent: null }],
    [3, [], { mean: 0, percent: null }],
  ])('%d against weeks of %j', (week, before, trend) => {
    expect(trendOf(week, before)).toEqual(trend);
  });
});

describe('bests', () => {
  test('may come from different sets, and ignore a weight that was not lifted', () => {
    const sets = [
      [100, 1],
      [90, 10],
      [40, 20],
      [140, 0],
    ].map(([weightKg, reps]) => ({ weightKg, reps }));
    expect(bestsOf(sets)).toEqual({
      weightKg: 100,
      estimatedMaxKg: 120,
      reps: 20,
      seconds: null,
      assistKg: null,
    });
  });

  test('an estimated 1RM counts at most 12 reps', () => {
    expect(bestsOf([{ weightKg: 60, reps: 50 }]).estimatedMaxKg).toBe(84);
  });

  test('never come from a warm-up', () => {
    const sets = [
      { weightKg: 100, reps: 20, warmUp: true },
      { weightKg: 60, reps: 6 },
    ];
    expect(bestsOf(sets)).toMatchObject({ weightKg: 60, estimatedMaxKg: 72, reps: 6 });
  });

  test('an exercise that came up twice is listed once, without its unticked sets', () => {
    const log = logOf(0, {
      row: [[20, 8]],
      skipped: [],
      again: [
        [22, 8],
        [99, 1],
      ],
    });
    log.exercises[2].exerciseId = 'row';
    log.sets[2].done = false;
    expect(
      loggedLifts(log).map(({ exerciseId, sets }) => [exerciseId, sets.map((set) => set.weightKg)]),
    ).toEqual([['row', [20, 22]]]);
  });
});

describe('a chart', () => {
  test('has three different whole gridlines around any values', () => {
    const values = fc.array(
      fc.integer({ min: 0, max: 1e8 }).map((n) => n / 100),
      { minLength: 1, maxLength: 4 },
    );
    fc.assert(
      fc.property(values, (list) => {
        const [low, middle, high] = gridValues(list);
        expect([low, middle, high].every(Number.isInteger)).toBe(true);
        expect(low >= 0 && low <= Math.min(...list) && high >= Math.max(...list)).toBe(true);
        expect(middle - low).toBeGreaterThan(0);
        expect(high - middle).toBe(middle - low);
      }),
      { ...seeded, examples: [[[0]], [[60]], [[60, 60.25]]] },
    );
  });

  test.each([
    [
      [60, 62.5, 80],
      [60, 70, 80],
    ],
    [
      [3120, 4890],
      [3000, 4000, 5000],
    ],
    [[12], [11, 12, 13]],
  ])('of %j has gridlines at %j', (values, grid) => {
    expect(gridValues(values)).toEqual(grid);
  });

  test('puts every instant of its span in exactly one period', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), fc.nat(), (first, before, after) => {
        const periods = periodsBetween(first, first + before + after);
        expect(periods).toHaveLength(MAX_POINTS);
        for (const at of [first, first + before, first + before + after]) {
          expect(periods.filter(([from, to]) => at >= from && at < to)).toHaveLength(1);
        }
      }),
      seeded,
    );
  });
});

describe('a milestone', () => {
  test('goes by its round figure, with the pounds beside it', () => {
    expect(milestoneText(5000, 'kg')).toBe('5,000 kg lifted');
    expect(milestoneText(5000, 'lb')).toBe('5,000 kg (11,023 lb) lifted');
  });

  test.each([
    [600.4, 1000, 'kg', '600 kg so far'],
    [999.5, 1000, 'kg', '999.5 kg so far'],
    [4999.999, 5000, 'kg', '4,999.9 kg so far'],
    [999.97, 1000, 'lb', '2,204.5 lb so far'],
    [4999.99, 5000, 'lb', '11,022.9 lb so far'],
  ])('never looks reached at %d of %d kg, in %s', (lifetimeKg, nextKg, units, text) => {
    expect(soFarText(lifetimeKg, nextKg, units)).toBe(text);
  });
});
