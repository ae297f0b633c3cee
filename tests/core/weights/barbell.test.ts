import { DEFAULT_PREFERENCES } from '@/core/model/preferences';
import { platesPerSide, warmUpSets } from '@/core/weights/barbell';
import { toKg } from '@/core/weights/units';

const withRack = (rack) => ({ ...DEFAULT_PREFERENCES, racks: { gym: rack } });

test('standard plates load any default step', () => {
  const pounds = { ...DEFAULT_PREFERENCES, units: 'lb' };
  expect(platesPerSide(DEFAULT_PREFERENCES, 'gym', 102.5)).toEqual({
    units: 'kg',
    bar: 20,
    plates: [20, 20, 1.25],
  });
  expect(platesPerSide(DEFAULT_PREFERENCES, 'gym', 20).plates).toEqual([]);
  expect(platesPerSide(pounds, 'gym', toKg(185, 'lb'))).toEqual({ units: 'lb', bar: 45, plates: [45, 25] });
});

test('a weight that cannot be loaded exactly has no plates', () => {
  expect(platesPerSide(DEFAULT_PREFERENCES, 'gym', 61)).toBeUndefined();
  expect(platesPerSide(DEFAULT_PREFERENCES, 'gym', 15)).toBeUndefined();
  expect(platesPerSide(withRack({ units: 'kg', plates: [10] }), 'gym', 60)).toBeUndefined();
});

test('listed plates are combined even where the heaviest must stay off', () => {
  const preferences = withRack({ units: 'kg', bar: 10, plates: [10, 15, 10] });
  expect(platesPerSide(preferences, 'gym', 50).plates).toEqual([10, 10]);
});

test('warm-up sets climb from the empty bar to under the working weight', () => {
  const weights = (kg) => warmUpSets(DEFAULT_PREFERENCES, 'gym', kg).map((set) => set.weightKg);
  expect(weights(100)).toEqual([20, 50, 70, 85]);
  expect(weights(40)).toEqual([20, 35]);
  expect(weights(20)).toEqual([]);
});
