import { equivalentKg, estimatedMaxKg } from '@/core/weights/epley';
import { fromKg, toKg, weightText } from '@/core/weights/units';

test('every half pound reads back exactly', () => {
  const pounds = Array.from({ length: 2205 }, (_, index) => index / 2);
  expect(pounds.map((lb) => fromKg(toKg(lb, 'lb'), 'lb'))).toEqual(pounds);
});

test.each([
  [62.5, 'kg', '62.5 kg'],
  [61.25, 'kg', '61.25 kg'],
  [22.55, 'kg', '22.55 kg'],
  [toKg(22.55, 'lb'), 'lb', '22.55 lb'],
  [60, 'lb', '132.3 lb'],
  [toKg(135, 'lb'), 'lb', '135 lb'],
  [toKg(135, 'lb'), 'kg', '61.2 kg'],
  [10, 'lb', '22 lb'],
  [0, 'kg', '0 kg'],
])('%d kg shown in %s reads %s', (kg, units, text) => {
  expect(weightText(kg, units)).toBe(text);
});

test("Epley's formula estimates a maximum from a set", () => {
  expect(estimatedMaxKg(60, 10)).toBeCloseTo(80);
  expect(estimatedMaxKg(100, 1)).toBe(100);
  expect(estimatedMaxKg(100, 0)).toBe(0);
  expect(equivalentKg(8, 27, 8)).toBe(12);
});
