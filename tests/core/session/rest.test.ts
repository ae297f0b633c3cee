import { setSkipped, untickSet } from '@/core/session/logging';
import { adjustRest, afterClockSetBack, heldSec, restSecAfter, startHold } from '@/core/session/rest';

import { stateFor } from '../../support/plans';
import { address, opened, ticked, withPreferences } from '../../support/sessions';

const HOUR = 3_600_000;
const state = stateFor();
const fresh = opened(state);
const [first] = fresh.exercises;
const resting = ticked(fresh, 0, 1, { now: 1000 });
const endsAt = 91_000;

test('a tick starts it, and a repeat or a correction leaves it and logs no second set', () => {
  const again = ticked(resting, 0, 1, { now: 5000, reps: 11 });
  expect([resting.resume.rest.endsAt, again.resume.rest.endsAt]).toEqual([endsAt, endsAt]);
  expect(again.sets).toEqual([{ ...resting.sets[0], reps: 11 }]);
});

test('unticking the set that began it ends it, and unticking an earlier one does not', () => {
  const second = ticked(resting, 0, 2);
  expect(untickSet(second, address(second, 0, 2)).resume.rest).toBeNull();
  expect(untickSet(second, address(second, 0, 1)).resume.rest).toEqual(second.resume.rest);
});

test('taking off more than is left ends it', () => {
  expect(adjustRest(resting, -15, endsAt - 10_000).resume.rest).toBeNull();
  expect(adjustRest(resting, 15, endsAt - 10_000).resume.rest.endsAt).toBe(endsAt + 15_000);
});

test('the last set of the session starts none', () => {
  const skipped = fresh.exercises.slice(1).reduce((open, { id }) => setSkipped(open, id, true), fresh);
  expect([1, 2, 3].reduce((open, number) => ticked(open, 0, number), skipped).resume.rest).toBeNull();
});

test('it follows the settings as they are now', () => {
  const rest = (preferences, lift = first, row = {}) =>
    restSecAfter(withPreferences(state, preferences), lift, row);
  const startedFixed = { ...first, restSec: 30, defaultRestSec: 30 };
  expect([rest({ defaultRestSec: 45 }), rest({}, startedFixed), rest({ restTimer: false })]).toEqual([
    45,
    first.restSec,
    0,
  ]);
  expect(rest({ defaultRestSec: 180 }, first, { warmUp: true })).toBe(60);
});

test('setting the clock back an hour adds nothing to it', () => {
  const now = 31_000 - HOUR;
  const leftMs = (setBackMs) => afterClockSetBack(resting, setBackMs, now).resume.rest.endsAt - now;
  expect([leftMs(HOUR), leftMs(0)]).toEqual([60_000, 90_000]);
});

test('a hold is counted from the end of the time to get set', () => {
  const { rest } = startHold(fresh, address(fresh, 0, 1), 30, 0).resume;
  expect([2000, 25_500, 99_000].map((now) => heldSec(rest, now))).toEqual([0, 20, 30]);
});
