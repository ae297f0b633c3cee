import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { openReplay } from '@/tools/replay/answer';

const PROFILE = {
  goal: 'muscle',
  experience: 'new',
  daysPerWeek: 3,
  sessionMinutes: 45,
  units: 'lb',
  places: { home: { equipment: ['dumbbells'] } },
};
const NEXT = { next: { place: 'home' } };
const finish = (sets, more = {}) => ({ finish: { sets, rating: 'right', ...more } });
const twice = (weight, reps) => Array(2).fill([weight, reps]);

function user(...requests) {
  const answer = openReplay();
  const send = (request) => answer(typeof request === 'string' ? request : JSON.stringify(request));
  requests.forEach(send);
  return send;
}

test("a finish changes the next session, in the user's unit", () => {
  const send = user({ setup: PROFILE }, NEXT);
  expect(send(NEXT).name).toBe('Session A');
  expect(send(finish({ goblet_squat: twice(20, 12) })).changes).toMatchObject([
    { exerciseId: 'goblet_squat', addWeight: true, text: expect.stringContaining('20 → 25 lb each') },
  ]);
  const { name, exercises } = send(NEXT);
  expect(name).toBe('Session B');
  expect(exercises[0]).toMatchObject({
    id: 'goblet_squat',
    load: 'dumbbell',
    weight: 25,
    targetReps: 8,
    sets: 2,
  });
});

test('the suggestion is accepted unless ticks are given', () => {
  const sets = { goblet_squat: twice(20, 12), dumbbell_bench_press: twice(15, 9) };
  const eased = (more) => user({ setup: PROFILE }, NEXT)(finish(sets, { rating: 'easy', ...more }));
  expect(eased({})).toMatchObject({
    suggested: ['goblet_squat'],
    changes: [{ cause: 'easy' }, { cause: 'logged' }],
  });
  expect(eased({ ticked: ['dumbbell_bench_press'] }).changes.map(({ cause }) => cause)).toEqual([
    'ceiling',
    'easy',
  ]);
});

test('an edit keeps the position and the progress, and a new setup does not', () => {
  const send = user({ setup: PROFILE }, NEXT, finish({ goblet_squat: twice(40, 10) }));
  send({ edit: { ...PROFILE, units: 'kg', sessionMinutes: 60 } });
  expect(send(NEXT)).toMatchObject({ name: 'Session B', exercises: { 0: { weight: 18 }, length: 6 } });
  send({ setup: PROFILE });
  expect(send(NEXT).name).toBe('Session A');
});

test('a session with no done set is discarded', () => {
  const send = user({ setup: PROFILE }, NEXT, finish({}, { rating: 'hard' }));
  expect(send(NEXT).name).toBe('Session A');
});

test.each([
  ['{"next":', /not JSON/],
  [{}, /exactly one of/],
  [{ next: { place: 'gym' } }, /trains at home/],
  [{ setup: { ...PROFILE, daysPerWeek: 7 } }, /setup.daysPerWeek/],
  [{ edit: { ...PROFILE, places: {} } }, /edit.places/],
  [finish({ moon_squat: twice(20, 8) }), /"moon_squat" is not in this session/],
  [finish({ goblet_squat: twice(20, 8) }, { ticked: ['moon_squat'] }), /"moon_squat" is not in this session/],
  [finish({ goblet_squat: twice(1103, 8) }), /over the limit of 1102.3 lb/],
  [finish({ goblet_squat: twice(0, 8) }), /needs a weight above 0/],
  [finish({ goblet_squat: twice(20, 101) }), /goblet_squat.*100/],
])('%j is refused and changes nothing', (request, message) => {
  const send = user({ setup: PROFILE }, NEXT);
  expect(send(request)).toEqual({ error: expect.stringMatching(message) });
  expect(send(finish({ goblet_squat: twice(20, 12) })).changes).toHaveLength(1);
});

test('requests out of order say what must come first', () => {
  expect(user()(NEXT).error).toMatch(/"setup" first/);
  const done = finish({ goblet_squat: twice(20, 8) });
  expect(user({ setup: PROFILE }, NEXT, done)(done).error).toMatch(/"next" first/);
});

test('the command answers each line before the next is sent, past a byte order mark, CRLF and blank lines', async () => {
  const child = spawn(process.execPath, ['--import', 'tsx', 'tools/replay.ts']);
  const replies = createInterface({ input: child.stdout });
  const ask = async (text) => {
    child.stdin.write(text);
    return JSON.parse((await once(replies, 'line'))[0]);
  };
  try {
    expect(await ask(`\uFEFF${JSON.stringify({ setup: PROFILE })}\r\n`)).toEqual({ ok: true });
    expect((await ask('\r\n\n{"catalogue": true}\r\n')).exercises.length).toBeGreaterThanOrEqual(150);
  } finally {
    child.stdin.end();
  }
  expect((await once(child, 'exit'))[0]).toBe(0);
}, 60_000);
