import { DEFAULT_PREFERENCES } from '@/core/model/preferences';
import { asStored, volumeKg } from '@/core/model/session';
import { addLift } from '@/core/session/addLift';
import { forRowsIn } from '@/core/session/corrections';
import { entriesOf, warmUpEntriesOf } from '@/core/session/entries';
import { addRow, dropRow, setSkipped, untickSet } from '@/core/session/logging';
import { rowKey } from '@/core/session/openSession';
import { outingsOf } from '@/core/session/outings';
import { tallyOf } from '@/core/session/pause';
import { slipHint } from '@/core/session/slips';
import { slotAfter, slotsOf } from '@/core/session/slots';
import { steppedCount, steppedWeight } from '@/core/session/steppers';
import { loadableFor } from '@/core/weights/loadable';
import { weightHeading } from '@/utils/liftText';

import { catalogue, stateFor } from '../../support/plans';
import { address, newId, opened, ticked, withPreferences } from '../../support/sessions';

const state = stateFor();
const fresh = opened(state);
const first = fresh.exercises[0];
const entries = (open, typings = {}, units = 'kg') =>
  entriesOf(withPreferences(state, { units }), slotsOf(open)[0], typings);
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
    expect(weights('22.55')).toEqual([usual, '22.55', '22.55']);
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
    expect(['10', '9', ''].map((reps) => entries(open, typed(1, { reps }))[0].status)).toEqual([
      'done',
      'edited',
      'edited',
    ]);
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

  test.each([
    [270, 8, 'That is 10 times last time’s weight.'],
    [27, 50, 'That is 4 times your usual reps.'],
    [35, 24, undefined],
  ])('%d kg × %d after 27 kg × 8 has the hint %j', (weightKg, reps, hint) => {
    expect(
      slipHint({ weightKg, reps }, first, catalogue.get(first.exerciseId), [{ weightKg: 27, reps: 8 }]),
    ).toBe(hint);
  });

  test('a row can be added and removed, but a ticked one stays', () => {
    const rows = (open) => slotsOf(open)[0].rows.length;
    const four = addRow(fresh, first.id);
    expect([four, dropRow(four, first.id), dropRow(ticked(four, 0, 4), first.id)].map(rows)).toEqual([
      4, 3, 4,
    ]);
  });

  test('typing goes with the row that is removed', () => {
    const typings = { ...typed(1, { reps: '5' }), ...typed(3, { reps: '6' }) };
    expect(forRowsIn(dropRow(fresh, first.id), typings)).toEqual(typed(1, { reps: '5' }));
  });

  test('two phones that each log set 1 both keep theirs', () => {
    const sets = [7, 9].flatMap((reps) => ticked(fresh, 0, 1, { reps }).sets);
    expect(outingsOf({ ...fresh, sets })[0].sets.map((set) => set.reps)).toEqual([7, 9]);
  });

  test('only an exercise with two dumbbells reads "each"', () => {
    const ids = ['goblet_squat', 'one_arm_dumbbell_row', 'dumbbell_pullover', 'dumbbell_curl'];
    expect(ids.map((id) => weightHeading(catalogue.get(id), 'kg'))).toEqual(['kg', 'kg', 'kg', 'kg each']);
  });
});

describe('other kinds of set', () => {
  test('a warm-up is lighter, is not a set to do, and is no evidence', () => {
    const added = addRow(fresh, first.id, true);
    expect(warmUpEntriesOf(state, slotsOf(added)[0], {})[0].set.weightKg).toBeLessThan(first.targetWeightKg);
    const warm = ticked(added, 0, 1, { warmUp: true, weightKg: 2, reps: 30 });
    expect([slotsOf(warm)[0].left, tallyOf(warm).done]).toEqual([3, 0]);
    expect(entries(warm)).toEqual(entries(fresh));
    expect(outingsOf(warm)).toEqual(outingsOf(fresh));
  });

  test('a hold takes seconds beyond the limit on reps, in steps of 5', () => {
    const slot = slotsOf(addLift(state, fresh, 'wall_sit', 'hold')).at(-1);
    const [entry] = entriesOf(state, slot, { 'hold:1': { reps: '2:00' } });
    expect([slot.exercise.repMin, entry.set.reps]).toEqual([30, 120]);
    expect(steppedCount(entry, catalogue.get('wall_sit'), 1)).toEqual({ reps: '125' });
  });

  test('help and seconds add no volume', () => {
    const stored = ['assisted_pull_up', 'wall_sit'].map((id) =>
      asStored(catalogue.get(id), { weightKg: 30, reps: 8 }),
    );
    expect([stored[0].assistKg, stored[1].seconds, volumeKg(stored)]).toEqual([30, 8, 0]);
  });
});

describe('an added exercise', () => {
  test('comes last, is shown, and cannot change a plan that lacks it', () => {
    const open = addLift(state, fresh, 'wall_sit', newId());
    expect(slotsOf(open)).toHaveLength(6);
    expect(slotsOf(open).at(-1).exercise).toMatchObject({ exerciseId: 'wall_sit', order: open.resume.order });
    expect(outingsOf(open).at(-1).standsIn).toBe(true);
    const { exerciseId } = state.plan.slots.find((slot) =>
      fresh.exercises.every((lift) => lift.exerciseId !== slot.exerciseId),
    );
    expect(outingsOf(addLift(state, fresh, exerciseId, newId())).at(-1).standsIn).toBe(false);
  });

  test('that the session already has gets another row', () => {
    const done = [1, 2, 3].reduce((open, number) => ticked(open, 0, number), fresh);
    expect(slotsOf(addLift(state, done, first.exerciseId, newId())).map(({ left }) => left)).toEqual([
      1, 3, 3, 3, 3,
    ]);
  });
});

describe('skipping', () => {
  test('the next exercise passes over skipped ones and comes back round', () => {
    const open = setSkipped(fresh, fresh.exercises[1].id, true);
    expect(open.resume.order).toBe(2);
    expect([0, 4].map((order) => slotAfter(slotsOf(open), order).exercise.order)).toEqual([2, 0]);
  });

  test('a tick takes it back, and an untick does not bring it back', () => {
    const open = ticked(setSkipped(fresh, first.id, true), 0, 1);
    expect([open, untickSet(open, address(open, 0, 1))].map((each) => slotsOf(each)[0].skipped)).toEqual([
      false,
      false,
    ]);
  });

  test('three sets done and four lifts skipped leaves twelve out', () => {
    const done = [1, 2, 3].reduce((open, number) => ticked(open, 0, number), fresh);
    const skipped = fresh.exercises.slice(1).reduce((open, { id }) => setSkipped(open, id, true), done);
    expect(tallyOf(skipped)).toEqual({ done: 3, leftOut: 12, notReached: 0 });
  });
});
