import fc from 'fast-check';

import { parseReps, parseSeconds, parseWeightKg } from '@/core/input/set';
import { fromKg } from '@/core/weights/units';

const weight = (text, units = 'kg', load = 'barbell') => parseWeightKg(text, units, load);

test.each([
  '65,5',
  '65.5',
  ' 65.5 ',
  '65,50',
  '065.5',
  '65.5kg',
  '65,5 KG',
  '６５．５',
  '٦٥٫٥',
  '۶۵٫۵',
  '\u00a065.5\n',
])('the weight %j is 65.5', (text) => expect(weight(text)).toEqual({ ok: true, value: 65.5 }));

test.each([
  ['1,2,3', /one decimal mark/],
  ['1,000', /could mean 1 or 1000/],
  ['1.000', /could mean 1 or 1000/],
  ['0.001', /two decimals/],
  ['-5', /negative/],
  ['1e2', /digits only/],
  ['abc', /digits only/],
  ['6 5', /digits only/],
  ['.', /digits only/],
  ['', /Enter the weight/],
  ['135 lb', /is in kg/],
  ['600', /between 0 and 500 kg/],
  ['0', /above 0/],
])('the weight %j is refused with its cause', (text, cause) => {
  expect(weight(text)).toEqual({ ok: false, message: expect.stringMatching(cause) });
});

test('the limit is 500 kg in either unit', () => {
  expect(weight('500').ok).toBe(true);
  expect(fromKg(weight('600', 'lb').value, 'lb')).toBe(600);
  expect(weight('1102', 'lb').ok).toBe(true);
  expect(weight('1103', 'lb').message).toMatch(/between 0 and 1102 lb/);
});

test.each(['bodyweight', 'band'])('a %s exercise may be logged at 0', (load) => {
  expect(weight('0', 'kg', load)).toEqual({ ok: true, value: 0 });
});

test.each([
  ['8.5', /whole number/],
  ['101', /between 0 and 100/],
  ['-1', /negative/],
  ['', /Enter the reps/],
])('the reps %j are refused with their cause', (text, cause) => {
  expect(parseReps(text)).toEqual({ ok: false, message: expect.stringMatching(cause) });
});

test('reps run from 0 to 100', () => {
  expect(['0', ' 8 ', '8,0', '100'].map((text) => parseReps(text).value)).toEqual([0, 8, 8, 100]);
});

test('any text gives a weight in range or a message', () => {
  const texts = fc.oneof(fc.string(), fc.stringMatching(/^[\d.,\- e]{0,8}$/));
  fc.assert(
    fc.property(texts, fc.constantFrom('kg', 'lb'), (text, units) => {
      const parsed = weight(text, units);
      if (parsed.ok) expect(parsed.value > 0 && parsed.value <= 500).toBe(true);
      else expect(parsed.message).toMatch(/\.$/);
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test.each(['90', ' 90 s', '90sec', '1:30', '９０'])('the hold %j is 90 seconds', (text) =>
  expect(parseSeconds(text)).toEqual({ ok: true, value: 90 }),
);

test.each([
  ['', /Enter the seconds/],
  ['1.5', /whole number/],
  ['1:75', /digits only/],
  ['3601', /between 0 and 3600/],
])('the hold %j is refused', (text, cause) => expect(parseSeconds(text).message).toMatch(cause));
