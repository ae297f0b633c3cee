import { fromKg } from '@/core/weights/units';

import { did, finish, lift, next, userWith } from './fixture';

const MIDDLE = [10, 10, 10];
const user = userWith([['bench', 'row']]);
const preferring = (state, preferences) => ({
  ...state,
  preferences: { ...state.preferences, ...preferences },
});
const aiming = (state, goal) => ({ ...state, profile: { ...state.profile, goal } });

test('the first time is a starting guess, scaled to the goal and rounded down', () => {
  expect(next(user, 'bench')).toMatchObject({ targetWeightKg: 60, targetReps: 8, isGuess: true });
  expect(next(aiming(user, 'general'), 'bench')).toMatchObject({
    targetWeightKg: 55,
    repMin: 10,
    repMax: 15,
  });
});

test('135 lb reads 135 lb after any number of unit switches, and is loadable in between', () => {
  let { state } = lift(preferring(user, { units: 'lb' }), 'bench', 135, MIDDLE);
  for (let round = 0; round < 3; round += 1) {
    state = preferring(state, { units: 'kg' });
    expect(next(state, 'bench').targetWeightKg).toBe(60);
    state = preferring(state, { units: 'lb' });
    expect(fromKg(next(state, 'bench').targetWeightKg, 'lb')).toBe(135);
  }
});

test('a remembered weight moves onto a rack that is listed later', () => {
  const { state } = lift(user, 'row', 9, MIDDLE);
  const racks = { home: { units: 'kg', dumbbells: [4, 8, 12] } };
  expect(next(preferring(state, { racks }), 'row').targetWeightKg).toBe(8);
});

test('a new goal rescales by Epley, rounded down, and going back loses nothing', () => {
  const { state } = lift(user, 'bench', 100, MIDDLE);
  expect(next(aiming(state, 'strength'), 'bench')).toMatchObject({
    targetWeightKg: 110,
    repMax: 6,
    targetReps: 4,
  });
  expect(next(aiming(state, 'general'), 'bench').targetWeightKg).toBe(95);
  expect(next(state, 'bench')).toMatchObject({ targetWeightKg: 100, targetReps: 11 });
});

test('an exercise new to one place starts from the other, and then goes its own way', () => {
  const racked = userWith([['row']], { dumbbells: [4, 8, 12] });
  const gym = finish(racked, [did(racked, 'row', 11, MIDDLE, { place: 'gym' })], 'right').state;
  expect(next(gym, 'row')).toMatchObject({ targetWeightKg: 8, isGuess: true });
  const both = lift(gym, 'row', 8, [5, 5, 5], 'hard').state;
  expect(next(both, 'row', { place: 'gym' }).targetWeightKg).toBe(11);
});

test('a swap takes its own remembered state, else an estimate from the lift it stands in for', () => {
  const { state } = lift(user, 'bench', 84, MIDDLE);
  const standsInFor = next(state, 'bench');
  expect(next(state, 'chest-press', { standsInFor }).targetWeightKg).toBe(42.5);
  expect(next(state, 'push-up', { standsInFor }).targetWeightKg).toBe(0);
  expect(
    next(lift(state, 'chest-press', 20, MIDDLE).state, 'chest-press', { standsInFor }).targetWeightKg,
  ).toBe(20);
});

test('lighter today takes about 10% off, once, or 2 reps where there is no lighter weight', () => {
  const standsInFor = next(user, 'bench', { lighter: true });
  expect(standsInFor.targetWeightKg).toBe(55);
  expect(next(user, 'chest-press', { lighter: true, standsInFor }).targetWeightKg).toBe(27.5);
  expect(next(user, 'push-up', { lighter: true })).toMatchObject({ repMin: 6, repMax: 10, targetReps: 6 });
});
