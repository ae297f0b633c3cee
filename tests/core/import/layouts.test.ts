import { isSettled, readHistory } from '@/core/import/readHistory';
import { toKg } from '@/core/weights/units';

import { EXPORTS, NOW } from './exports';

const lb = (weight) => toKg(weight, 'lb');
const read = (text, answers = {}) => readHistory(text, answers, NOW);
const setsByName = (session) => Object.fromEntries(session.lifts.map((lift) => [lift.name, lift.sets]));

test('Strong without a unit asks for one, skips rest timers and drops an absurd duration', () => {
  const unasked = read(EXPORTS.STRONG);
  expect(unasked.unitless).toEqual({ exercise: 'Tyre Flip', weight: 200 });
  expect(isSettled(unasked, {})).toBe(false);

  const { sessions, leftOut } = read(EXPORTS.STRONG, { units: 'lb' });
  expect(leftOut).toEqual([]);
  expect(sessions.map(({ name, startedAt, durationSec }) => [name, startedAt, durationSec])).toEqual([
    ['Before earlies', new Date(2026, 0, 14, 6, 20, 31).getTime(), 70 * 60],
    ['Forgot to stop', new Date(2026, 1, 3, 22, 5).getTime(), undefined],
  ]);
  expect(sessions[0].lifts[0].sets).toEqual([
    { weightKg: lb(135), reps: 6 },
    { weightKg: lb(137.5), reps: 5 },
  ]);
});

test('numbered Strong has warm-ups, notes, holds and cardio, and its own unit wins', () => {
  const history = read(EXPORTS.STRONG_NUMBERED, { units: 'lb' });
  expect(history).toMatchObject({ leftOut: [], unitless: undefined, sessions: [{ durationSec: 2700 }] });
  expect(setsByName(history.sessions[0])).toEqual({
    'Bench Press (Barbell)': [
      { weightKg: 20, reps: 12, warmUp: true },
      { weightKg: 57.5, reps: 7 },
      { weightKg: 40, reps: 9 },
    ],
    'Pull Up (Assisted)': [{ weightKg: 25, reps: 8 }],
    Plank: [{ weightKg: 0, reps: 0, seconds: 45 }],
    'Running (Treadmill)': [{ weightKg: 0, reps: 0, seconds: 4000 }],
  });
});

test('Strong with a unit on each row keeps identical rows and leaves out a slipped finger', () => {
  const { sessions, leftOut } = read(EXPORTS.STRONG_UNIT_COLUMN);
  expect(leftOut).toEqual([{ line: 4, reason: '8888 reps is over the limit of 100.' }]);
  expect(setsByName(sessions[0])).toEqual({
    'Leg Press': [
      { weightKg: lb(720), reps: 8 },
      { weightKg: lb(720), reps: 8 },
    ],
    'Goblet Squat': [{ weightKg: 24, reps: 10 }],
    'Push Up': [{ weightKg: 0, reps: 15 }],
  });
});

test('old Strong names the weight column after its unit', () => {
  const set = { weightKg: 110, reps: 3 };
  expect(read(EXPORTS.STRONG_OLD).sessions.map(setsByName)).toEqual([{ Deadlift: [set, set] }]);
});

test('Strong in another language is read by the order of its columns', () => {
  const history = read(EXPORTS.STRONG_GERMAN, { units: 'kg' });
  expect(history).toMatchObject({ leftOut: [], unitless: { weight: 45 } });
  expect(history.sessions).toMatchObject([
    { name: 'Rücken', durationSec: 75 * 60, lifts: [{ sets: [{ reps: 10 }, { reps: 9 }] }] },
  ]);
});

test('Hevy comes oldest first, and lines are counted through a note that spans two', () => {
  const { sessions, leftOut } = read(EXPORTS.HEVY);
  expect(leftOut).toEqual([{ line: 4, reason: '150 reps is over the limit of 100.' }]);
  expect(sessions).toMatchObject([
    { name: '+Arms', lifts: [{ sets: [{ warmUp: true }, { weightKg: 30, reps: 6 }] }] },
    {
      name: 'Nights 🦉',
      durationSec: 50 * 60,
      lifts: [{ sets: [{ weightKg: 101.25 }] }],
    },
  ]);
});

test('American Hevy has pounds and afternoon times', () => {
  const [session] = read(EXPORTS.HEVY_US).sessions;
  expect(session.startedAt).toBe(new Date(2026, 6, 9, 14, 15).getTime());
  expect(setsByName(session)).toEqual({
    'Deadlift (Barbell)': [{ weightKg: lb(275), reps: 4 }],
    'Chin Up': [{ weightKg: 0, reps: 6 }],
  });
});

test('FitNotes has a session for each day, and a bare comma in a name', () => {
  const { sessions, leftOut } = read(EXPORTS.FITNOTES);
  expect(leftOut).toEqual([]);
  expect(sessions.map((session) => session.startedAt)).toEqual(
    [17, 20].map((day) => +new Date(2026, 7, day, 12)),
  );
  expect(sessions[0].lifts[0].sets).toHaveLength(2);
  expect(setsByName(sessions[1])).toEqual({
    'Raise (Leaning, Slow)': [{ weightKg: 4, reps: 15 }],
    Plank: [{ weightKg: 0, reps: 0, seconds: 85 }],
  });
});

test('a day that is not over is not dated in the future', () => {
  const morning = new Date(2026, 7, 20, 9).getTime();
  expect(readHistory(EXPORTS.FITNOTES, {}, morning).sessions[1].startedAt).toBe(morning);
});
