import { markedText } from '@/core/plan/marked';
import { rackSchema } from '@/core/model/preferences';
import { addTyped, markedIn, partsFor, removeWeight, withTyped } from '@/core/plan/rackDraft';
import { unlistedDumbbells } from '@/core/plan/unlisted';
import { parseWeights } from '@/core/plan/weightList';
import { toKg } from '@/core/weights/units';

import { catalogue, preferring, stateFor, trained } from '../../support/plans';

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

test('a new unit keeps the numbers only when the user says so', () => {
  const draft = { rack: { units: 'kg', dumbbells: [6, 10, 20] }, typed: {} };
  expect(markedIn(draft, 'lb', true).rack).toEqual({ units: 'lb', dumbbells: [6, 10, 20] });
  expect(markedIn(draft, 'lb', false).rack).toEqual({ units: 'lb' });
});

test('a dumbbell marked in the other unit is named by its own number', () => {
  const rack = { units: 'lb', dumbbells: [15, 25] };
  const text = (kg, units) => markedText(kg, catalogue.get('dumbbell_curl'), rack, units);
  expect([text(toKg(15, 'lb'), 'kg'), text(toKg(15, 'lb'), 'lb'), text(7, 'kg')]).toEqual([
    '15 lb',
    undefined,
    undefined,
  ]);
});

test('a new list is asked about a dumbbell that was lifted, but not about one that was just taken off it', () => {
  const rack = (dumbbells) => ({ units: 'kg', dumbbells });
  const state = trained(stateFor(), { lifted: { goblet_squat: { weightKg: 24 } } });
  expect(unlistedDumbbells(state, 'home', rack([7, 10, 12, 16, 30]))).toEqual([24]);
  expect(unlistedDumbbells(state, 'gym', rack([8]))).toEqual([]);
  const listed = preferring(state, { racks: { home: rack([7, 10, 12, 24]) } });
  expect(unlistedDumbbells(listed, 'home', rack([7, 10, 12]))).toEqual([]);
});
