import { rackSchema } from '@/core/model/preferences';
import { addTyped, partsFor, removeWeight, withTyped } from '@/core/plan/rackDraft';
import { parseWeights } from '@/core/plan/weightList';

const typed = (part, text, rack = {}) =>
  addTyped(withTyped({ rack: { units: 'kg', ...rack }, typed: {} }, part, text), part);

test.each([
  ['4, 8, 12', [4, 8, 12]],
  ['4,8,12', [4, 8, 12]],
  ['4,8,12,', [4, 8, 12]],
  [' 7,5 ', [7.5]],
  ['1,25', [1.25]],
  ['2,5 5 7,5', [2.5, 5, 7.5]],
  ['2,5, 5, 7,5', [2.5, 5, 7.5]],
  ['2.5,5', [2.5, 5]],
  ['4;8\n12\t16', [4, 8, 12, 16]],
  ['10kg,12 KG and 14 kilos', [10, 12, 14]],
  ['', []],
])('%j reads as %j', (text, weights) => {
  expect(parseWeights(text, 'kg')).toEqual({ ok: true, weights });
});

test.each([
  ['8,10', /two ways/],
  ['20,25', /two ways/],
  ['2,5,5,7,5', /two ways/],
  ['2-10', /“2-10”.*digits/],
  ['4 abc', /“abc”/],
  ['-5', /negative/],
  ['0', /from 0.25 to 500 kg/],
  ['501', /from 0.25 to 500 kg/],
  ['25 lb', /in kg/],
])('%j is refused with its cause', (text, message) => {
  expect(parseWeights(text, 'kg')).toEqual({ ok: false, message: expect.stringMatching(message) });
});

test('typed dumbbells join the list once each, in order, and the field clears', () => {
  expect(typed('dumbbells', '12 4 8', { dumbbells: [8] })).toEqual({
    rack: { units: 'kg', dumbbells: [4, 8, 12] },
    typed: { dumbbells: { text: '' } },
  });
});

test('plates count in pairs, and the last one removed leaves the list out', () => {
  const one = removeWeight(typed('plates', '10 10'), 'plates', 10);
  expect(one.rack.plates).toEqual([10]);
  expect(removeWeight(one, 'plates', 10).rack).toEqual({ units: 'kg' });
});

test('a bar replaces the bar, and two are refused', () => {
  expect(typed('bar', '7,5', { bar: 20 }).rack.bar).toBe(7.5);
  expect(typed('bar', '10 20', { bar: 15 })).toMatchObject({
    rack: { bar: 15 },
    typed: { bar: { text: '10 20', error: 'Enter one weight here.' } },
  });
});

test('a list is refused just where the stored record would be', () => {
  const list = (length) => Array.from({ length }, (_, index) => index + 1).join(' ');
  expect(rackSchema.parse(typed('dumbbells', list(100)).rack).dumbbells).toHaveLength(100);
  expect(typed('dumbbells', list(101)).typed.dumbbells).toEqual({
    text: list(101),
    error: 'A list holds 100 weights at most.',
  });
});

test('only the weights that the kit has are asked for', () => {
  expect(partsFor(['barbell', 'cable'])).toEqual(['bar', 'plates', 'machineStep']);
  expect(partsFor(['bands'])).toEqual([]);
});
