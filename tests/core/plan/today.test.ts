import { paceOf, timingOf } from '@/core/plan/pace';
import { setSec } from '@/core/plan/time';
import { lighterNote, shortNote } from '@/core/session/dayNotes';
import { filledMinutes, fillingTime } from '@/core/session/fillOffer';
import { planSession } from '@/core/session/planned';

import { after, answered, catalogue, preferring, stateFor, trained } from '../../support/plans';

const today = (state, options = {}) => planSession(state, { place: 'home', ...options });
const each = (session, field) => session.exercises.map((exercise) => exercise[field]);
const withRest = (state, defaultRestSec) => preferring(state, { defaultRestSec });

describe('the estimate', () => {
  test('counts the warm-up, every rest but the last, and both sides of a one-arm row', () => {
    // 300 + 60 to set up + 18 sets' work × 30 + 14 rests × 90 = 2,160 s
    expect(today(stateFor())).toMatchObject({ name: 'Session A', focus: 'Full body', estimatedMinutes: 36 });
  });

  test('rests shorten to fit, and it stays true when they cannot', () => {
    const fitted = today(stateFor({ sessionMinutes: 20 }));
    expect([each(fitted, 'restSec'), fitted.estimatedMinutes]).toEqual([[60, 60, 60], 20]);
    const over = today(stateFor({ sessionMinutes: 20, experience: 'experienced', goal: 'general' }));
    expect([each(over, 'restSec'), over.estimatedMinutes]).toEqual([[60, 60, 60], 27]);
  });

  test('a fixed rest is kept even when the session then runs over', () => {
    const session = today(withRest(stateFor(), 180));
    expect([each(session, 'restSec'), session.estimatedMinutes]).toEqual([Array(5).fill(180), 57]);
  });

  test('learns a pace from two sessions, and ignores one that was ticked off afterwards', () => {
    const atPace = (state, pace) =>
      trained(state, {
        timing: ({ exerciseId, restSec, targetReps }) => ({
          restSec,
          gapsSec: Array(3).fill(pace * (restSec + setSec(catalogue.get(exerciseId), targetReps))),
        }),
      });
    expect(paceOf(atPace(stateFor(), 1.5))).toBe(1);
    const state = [1.5, 0.02, 1.5].reduce(atPace, stateFor());
    expect(today(state).estimatedMinutes).toBe(52);
    expect(today(state, { minutes: 30 }).estimatedMinutes).toBeLessThanOrEqual(30);
  });

  test('a long interruption is no part of the pace', () => {
    const sets = [0, 100, 3700, 3820].map((at) => ({
      sessionExerciseId: 'a',
      done: true,
      loggedAt: at * 1000,
    }));
    expect(timingOf({ session: { source: 'plan' }, sets }, { id: 'a', restSec: 90 }).gapsSec).toEqual([
      100, 120,
    ]);
  });
});

describe('filling the time', () => {
  const offer = (state) => filledMinutes(state, 'home', today(state).estimatedMinutes);
  const short = stateFor({ sessionMinutes: 90, experience: 'new', goal: 'strength' });

  test('is offered only when the plan is well short', () => {
    expect(offer(stateFor())).toBeUndefined();
    expect(today(short).exercises).toHaveLength(8);
    expect(offer(short)).toBeGreaterThan(2 * today(short).estimatedMinutes - 10);
  });

  test('stays within the time, also after a shorter length is chosen', () => {
    const filled = after(short, fillingTime, true);
    expect(today(filled).estimatedMinutes).toBe(offer(short));
    expect(today(filled).estimatedMinutes).toBeLessThanOrEqual(90);
    expect(
      today(answered(filled, { sessionMinutes: 30, experience: 'new' })).estimatedMinutes,
    ).toBeLessThanOrEqual(30);
    expect(after(filled, fillingTime, false).plan).toEqual(short.plan);
  });
});

describe('short on time', () => {
  const note = (state, minutes) => shortNote(today(state).exercises, today(state, { minutes }).exercises);

  test('drops exercises from the end first, and leaves the rest as they were', () => {
    const state = stateFor();
    expect(today(state, { minutes: 30 }).exercises).toEqual(today(state).exercises.slice(0, 4));
    expect(note(state, 30)).toBe('Leaves out 1 exercise.');
  });

  test('cuts sets before it takes a heavy lift’s rest under 2 minutes, and says when it shortens one', () => {
    const state = stateFor({ home: ['barbell', 'bench'], goal: 'strength', sessionMinutes: 60 });
    const session = today(state, { minutes: 20 });
    expect([each(session, 'restSec'), each(session, 'sets')]).toEqual([
      [120, 120, 120],
      [3, 2, 2],
    ]);
    expect(note(state, 20)).toBe('Leaves out 3 exercises and 2 sets. Shortens rests to 120 s.');
    expect(each(today(state, { minutes: 15 }), 'sets')).toEqual([2, 1, 1]);
    expect(each(today(state, { minutes: 10 }), 'restSec')).toEqual([120, 120]);
  });

  test.each(['new', 'some', 'experienced'])('goes down to 10 minutes: %s', (experience) => {
    const session = today(stateFor({ experience, goal: 'general' }), { minutes: 10 });
    expect(session.estimatedMinutes).toBeLessThanOrEqual(10);
    expect(session.exercises.length).toBeGreaterThanOrEqual(2);
  });

  test('never lengthens a fixed rest that is under a minute', () => {
    expect(each(today(withRest(stateFor(), 30), { minutes: 15 }), 'restSec')).toEqual([30, 30, 30]);
  });
});

test.each([
  [{}, undefined, 'A lighter load on 5 lifts, for this session only.'],
  [{ home: [] }, undefined, 'Fewer reps on 5 lifts, for this session only.'],
  [{}, [5, 10, 12], 'A lighter load on 2 lifts and fewer reps on 3, for this session only.'],
])('a lighter day says what it did: %j, dumbbells %j', (answers, dumbbells, text) => {
  const state = preferring(stateFor(answers), { racks: { home: { units: 'kg', dumbbells } } });
  expect(lighterNote(today(state).exercises, today(state, { lighter: true }).exercises)).toBe(text);
});
