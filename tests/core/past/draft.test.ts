import { draftOf, withLiftSets, withOneMoreSet } from '@/core/past/draft';
import { mended } from '@/core/past/mend';
import { readDraft } from '@/core/past/readDraft';
import { movedToDay, stepped } from '@/core/past/when';
import { toKg } from '@/core/weights/units';

import { logOf } from '../../support/history';
import { catalogue } from '../../support/plans';

const log = logOf(0, {
  back_squat: [
    [20, 5, { warmUp: true }],
    [60, 8],
  ],
  plank: [[0, 30]],
  assisted_pull_up: [[30, 6]],
});
const opened = draftOf(log);
const read = (draft, units = 'kg') => readDraft(draft, opened, catalogue, units);
const saved = (draft, units) => mended(log, read(draft, units).mend, catalogue).sets;

function typed(liftIndex, text) {
  const { id, sets } = opened.lifts[liftIndex];
  return withLiftSets(opened, id, [...sets.slice(0, -1), { ...sets.at(-1), ...text }]);
}

describe('the form of a past session', () => {
  test('changes nothing until a number is another', () => {
    for (const draft of [opened, typed(0, { typedWeight: '60,0', typedCount: ' 8' })])
      expect(read(draft)).toMatchObject({ isChanged: false, problem: undefined, mend: { sets: [] } });
  });

  test('in pounds keeps the exact kilograms of a weight that was not typed over', () => {
    expect(saved(typed(0, { typedWeight: '132.3', typedCount: '9' }), 'lb')[1]).toMatchObject({
      weightKg: 60,
      reps: 9,
    });
    expect(saved(typed(0, { typedWeight: '135' }), 'lb')[1].weightKg).toBe(toKg(135, 'lb'));
  });

  test('stores a hold as seconds and help as no weight', () => {
    expect(saved(typed(1, { typedCount: '1:30' }))[2]).toMatchObject({ reps: 0, seconds: 90 });
    expect(saved(typed(2, { typedWeight: '25' }))[3]).toMatchObject({ weightKg: 0, assistKg: 25, reps: 6 });
  });

  test('adds a work set like the last one', () => {
    const [squat] = opened.lifts;
    const draft = withLiftSets(
      opened,
      squat.id,
      withOneMoreSet(squat, () => 'new'),
    );
    expect(saved(draft).at(-1)).toMatchObject({ id: 'new', setNumber: 3, weightKg: 60, reps: 8, done: true });
  });

  test.each([
    [typed(0, { typedWeight: '600' }), 'Back squat, Set 1: Weight must be between 0 and 500 kg.'],
    [typed(1, { typedCount: '' }), 'Plank, Set 1: Enter the seconds.'],
    [{ ...opened, minutesText: '1:30' }, 'Duration: Enter whole minutes, from 1 to 1440.'],
    [{ ...opened, lifts: [] }, 'A session needs at least one set. Add an exercise.'],
  ])('says what is wrong and where (%#)', (draft, problem) => {
    expect(read(draft)).toMatchObject({ isChanged: true, problem });
  });
});

describe('a date', () => {
  const at = (...parts) => new Date(...parts).getTime();
  const now = at(2026, 2, 31, 14, 7);

  test('steps one part at a time, and minutes to the next five', () => {
    expect(stepped(at(2026, 2, 31, 9, 2), 'months', -1, now)).toBe(at(2026, 1, 28, 9, 2));
    expect(stepped(at(2026, 2, 30, 9, 2), 'minutes', 1, now)).toBe(at(2026, 2, 30, 9, 5));
    expect(stepped(at(2026, 2, 30, 9, 0, 30), 'minutes', -1, now)).toBe(at(2026, 2, 30, 8, 55));
  });

  test('never passes the present, and comes back from the future in one tap', () => {
    expect(stepped(at(2026, 2, 30, 18), 'days', 1, now)).toBe(at(2026, 2, 31, 14, 5));
    expect(stepped(at(2036, 0, 1), 'days', -1, now)).toBe(at(2026, 2, 31, 14, 5));
    expect(movedToDay(at(2036, 0, 1, 18, 30), 1, now)).toBe(at(2026, 2, 30, 18, 30));
  });
});
