import { DEFAULT_PREFERENCES } from '@/core/model/preferences';
import { entriesOf, rowKey, steppedWeight, suspiciousMultiple } from '@/core/session/entries';
import { endedSession, wasLeftOpen } from '@/core/session/lifecycle';
import { addRow, adjustRest, dropRow, setSkipped, untickSet } from '@/core/session/logging';
import { daysSince, untriedChanges } from '@/core/session/news';
import { performedSession, slotAfter, slotsOf } from '@/core/session/slots';
import { loadableFor } from '@/core/weights/loadable';

import { stateFor } from '../../support/plans';
import { address, opened, ticked } from '../../support/sessions';

const MINUTE = 60_000;
const fresh = opened(stateFor());
const first = fresh.exercises[0];
const entries = (open, typings = {}, units = 'kg') => entriesOf(slotsOf(open)[0], typings, units, 'dumbbell');
const typed = (number, typing) => ({ [rowKey(address(fresh, 0, number))]: typing });

describe('rows', () => {
  test('come filled with the prescription', () => {
    expect(entries(fresh).map((entry) => entry.set)).toEqual(
      Array(3).fill({ weightKg: first.targetWeightKg, reps: 8 }),
    );
  });

  test('a changed weight carries to the rows that remain, and a wrong one does not', () => {
    const weights = (text) =>
      entries(fresh, typed(2, { weight: { text, units: 'kg' } })).map((entry) => entry.weightText);
    const usual = String(first.targetWeightKg);
    expect(weights('17,5')).toEqual([usual, '17,5', '17.5']);
    expect(weights('600')).toEqual([usual, '600', usual]);
  });

  test('a typed weight keeps its meaning when the unit is switched', () => {
    expect(entries(fresh, typed(1, { weight: { text: '10', units: 'kg' } }), 'lb')[0]).toMatchObject({
      weightText: '22',
      set: { weightKg: 10 },
    });
  });

  test('a ticked row whose text differs from the disk does not show as ticked', () => {
    const open = ticked(fresh, 0, 1);
    expect(entries(open, typed(1, { reps: '10' }))[0].status).toBe('done');
    expect(entries(open, typed(1, { reps: '9' }))[0].status).toBe('edited');
    expect(entries(open, typed(1, { reps: '' }))[0].status).toBe('edited');
  });

  test('steppers walk a rack that is marked in the other unit', () => {
    const preferences = {
      ...DEFAULT_PREFERENCES,
      units: 'lb',
      racks: { home: { units: 'kg', dumbbells: [8, 10, 12] } },
    };
    const loadable = loadableFor(preferences, 'home', 'dumbbell');
    const up = (typing) => steppedWeight(entries(fresh, typed(1, typing), 'lb')[0], loadable, 1);
    expect(up(up({ weight: { kg: 8 } }))).toEqual({ weight: { kg: 12 } });
    expect(up({ weight: { kg: 12 } })).toBeUndefined();
  });

  test('ten times last time is pointed out, and a usual rise is not', () => {
    const multiple = (weightKg) => suspiciousMultiple({ set: { weightKg } }, [{ weightKg: 27, reps: 8 }]);
    expect([multiple(270), multiple(35)]).toEqual([10, undefined]);
  });

  test('a row can be added and removed, but a ticked one stays', () => {
    const rows = (open) => slotsOf(open)[0].rows.length;
    const four = addRow(fresh, first.id);
    expect([rows(four), rows(dropRow(four, first.id)), rows(dropRow(ticked(four, 0, 4), first.id))]).toEqual([
      4, 3, 4,
    ]);
  });

  test('two phones that each log set 1 both keep theirs', () => {
    const merged = {
      ...fresh,
      sets: [...ticked(fresh, 0, 1, { reps: 7 }).sets, ...ticked(fresh, 0, 1, { reps: 9 }).sets],
    };
    expect(performedSession(merged).exercises[0].doneSets.map((set) => set.reps)).toEqual([7, 9]);
  });
});

describe('rest', () => {
  const resting = ticked(fresh, 0, 1, { now: 1000 });
  const endsAt = 1000 + first.restSec * 1000;

  test('a tick starts it, and a repeat or a correction leaves it and logs no second set', () => {
    const again = ticked(resting, 0, 1, { now: 5000, reps: 11 });
    expect([resting.resume.rest.endsAt, again.resume.rest.endsAt]).toEqual([endsAt, endsAt]);
    expect(again.sets).toEqual([{ ...resting.sets[0], reps: 11 }]);
  });

  test('unticking ends it, and so does taking off more than is left', () => {
    expect(untickSet(resting, address(resting, 0, 1)).resume.rest).toBeNull();
    expect(adjustRest(resting, -15, endsAt - 10_000).resume.rest).toBeNull();
    expect(adjustRest(resting, 15, endsAt - 10_000).resume.rest.endsAt).toBe(endsAt + 15_000);
  });

  test('the last set of the session starts none', () => {
    const skipped = fresh.exercises.slice(1).reduce((open, { id }) => setSkipped(open, id, true), fresh);
    expect([1, 2, 3].reduce((open, number) => ticked(open, 0, number), skipped).resume.rest).toBeNull();
  });
});

test('the next exercise passes over skipped ones and comes back round', () => {
  const open = setSkipped(fresh, fresh.exercises[1].id, true);
  expect(open.resume.order).toBe(2);
  expect([0, 4].map((order) => slotAfter(slotsOf(open), order).exercise.order)).toEqual([2, 0]);
});

describe('time', () => {
  const open = ticked(fresh, 0, 1, { now: 40 * MINUTE });

  test('a session ends at Finish, or at its last set when it was left open', () => {
    expect(
      [45, 14 * 60].map((minutes) => endedSession(open, 'completed', minutes * MINUTE).endedAt / MINUTE),
    ).toEqual([45, 40]);
  });

  test('it counts as left open 12 hours after the last set', () => {
    expect([12 * 60 + 39, 12 * 60 + 41].map((minutes) => wasLeftOpen(open, minutes * MINUTE))).toEqual([
      false,
      true,
    ]);
  });

  test('days are calendar days, and never negative', () => {
    const night = new Date(2027, 0, 3, 23, 40).getTime();
    expect([10, 45, -5000].map((minutes) => daysSince(night, night + minutes * MINUTE))).toEqual([0, 1, 0]);
  });
});

test('a change stays marked until the lift is done at that place', () => {
  const change = { place: 'gym', route: 'weight', to: { exerciseId: 'curl' } };
  const session = (place, changes = []) => ({ session: { place, changes }, exerciseIds: ['curl'] });
  expect(untriedChanges([session('home'), session('gym', [change])])).toEqual({ 'gym:curl': change });
  expect(untriedChanges([session('gym'), session('gym', [change])])).toEqual({});
});
