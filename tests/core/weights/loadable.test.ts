import * as fc from 'fast-check';

import { scaleOf } from '@/core/adapt/scale';
import { DEFAULT_PREFERENCES } from '@/core/model/preferences';
import { loadableFor } from '@/core/weights/loadable';
import { fromKg, toKg } from '@/core/weights/units';

const loadable = (load, units = 'kg', rack = undefined) =>
  loadableFor({ ...DEFAULT_PREFERENCES, units, racks: { home: rack } }, 'home', load);

test('a tie rounds to the lighter weight', () => {
  expect(loadable('barbell').nearest(61.25)).toBe(60);
  expect(fromKg(loadable('barbell', 'lb').nearest(toKg(137.5, 'lb')), 'lb')).toBe(135);
});

test('a barbell never goes under its bar, and nothing goes over 500 kg', () => {
  expect(loadable('barbell').nearest(5)).toBe(20);
  expect(loadable('barbell').below(20)).toBeUndefined();
  expect(fromKg(loadable('barbell', 'lb').atMost(1), 'lb')).toBe(45);
  expect(loadable('barbell').above(500)).toBeUndefined();
  expect(fromKg(loadable('machine', 'lb').nearest(900), 'lb')).toBe(1100);
});

test('listed weights over the limit are not offered', () => {
  expect(loadable('dumbbell', 'kg', { units: 'kg', dumbbells: [10, 900] }).above(10)).toBeUndefined();
});

test('listed dumbbells are the only ones, in whatever order and unit they were listed', () => {
  const steps = loadable('dumbbell', 'kg', { units: 'lb', dumbbells: [25, 10, 15, 10] });
  expect(fromKg(steps.nearest(7), 'lb')).toBe(15);
  expect(fromKg(steps.above(toKg(15, 'lb')), 'lb')).toBe(25);
  expect(steps.above(toKg(25, 'lb'))).toBeUndefined();
});

test('each listed pair of plates goes on once', () => {
  const steps = loadable('barbell', 'kg', { units: 'kg', bar: 15, plates: [10, 2.5] });
  expect([15, 20, 35, 40].map(steps.above)).toEqual([20, 35, 40, undefined]);
});

test('whatever a rack leaves out takes the default steps', () => {
  const rack = { units: 'kg', bar: 15, machineStep: 7, dumbbells: [] };
  expect(loadable('machine', 'kg', rack).above(7)).toBe(14);
  expect(loadable('barbell', 'kg', rack).above(15)).toBe(17.5);
  expect(loadable('dumbbell', 'kg', rack).above(7)).toBe(8);
});

test('bodyweight starts at nothing added, and bands stay at 0', () => {
  expect(loadable('bodyweight').nearest(1)).toBe(0);
  expect(fromKg(loadable('bodyweight', 'lb').above(0), 'lb')).toBe(5);
  expect(loadable('band').above(0)).toBeUndefined();
});

test('a rating always moves at least one loadable weight the right way', () => {
  const loads = fc.constantFrom('barbell', 'dumbbell', 'machine');
  const weights = fc.double({ min: 25, max: 490, noNaN: true });
  fc.assert(
    fc.property(loads, fc.constantFrom('kg', 'lb'), weights, (load, units, kg) => {
      const steps = scaleOf({ ...DEFAULT_PREFERENCES, units }, 'home', { load, countedIn: 'reps' });
      const [up, down] = [steps.raised(kg), steps.eased(kg)];
      expect(up).toBeGreaterThan(kg);
      expect(down).toBeLessThan(kg);
      expect([steps.nearest(up), steps.nearest(down)]).toEqual([up, down]);
    }),
    { seed: 1 },
  );
});
