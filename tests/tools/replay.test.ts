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

async function user(...requests) {
  const answer = openReplay();
  const send = (request) => answer(typeof request === 'string' ? request : JSON.stringify(request));
  for (const request of requests) await send(request);
  return send;
}

test("a finish changes the next session, in the user's unit", async () => {
  const send = await user({ setup: PROFILE }, NEXT);
  expect((await send(NEXT)).name).toBe('Session A');
  expect((await send(finish({ goblet_squat: twice(20, 12) }))).changes).toMatchObject([
    { exerciseId: 'goblet_squat', addWeight: true, text: expect.stringContaining('20 → 25 lb, 8 reps') },
  ]);
  const { name, exercises } = await send(NEXT);
  expect(name).toBe('Session B');
  expect(exercises[0]).toMatchObject({
    id: 'goblet_squat',
    load: 'dumbbell',
    weight: 25,
    targetReps: 8,
    sets: 2,
  });
});

test('the suggestion is accepted unless ticks are given', async () => {
  const sets = { goblet_squat: twice(20, 12), dumbbell_bench_press: twice(15, 9) };
  const eased = async (more) =>
    (await user({ setup: PROFILE }, NEXT))(finish(sets, { rating: 'easy', ...more }));
  expect(await eased({})).toMatchObject({
    suggested: ['goblet_squat'],
    changes: [{ cause: 'easy' }, { cause: 'logged' }],
  });
  expect((await eased({ ticked: ['dumbbell_bench_press'] })).changes.map(({ cause }) => cause)).toEqual([
    'ceiling',
    'easy',
  ]);
});

test('an edit keeps the position and the progress, and a new setup does not', async () => {
  const send = await user({ setup: PROFILE }, NEXT, finish({ goblet_squat: twice(40, 10) }));
  await send({ edit: { ...PROFILE, units: 'kg', sessionMinutes: 60 } });
  expect(await send(NEXT)).toMatchObject({ name: 'Session B', exercises: { 0: { weight: 18 }, length: 6 } });
  await send({ setup: PROFILE });
  expect((await send(NEXT)).name).toBe('Session A');
});

test('a session with no done set is discarded', async () => {
  const send = await user({ setup: PROFILE }, NEXT, finish({}, { rating: 'hard' }));
  expect((await send(NEXT)).name).toBe('Session A');
});

test.each([
  ['{"next":', /not JSON/],
  [{}, /exactly one of/],
  [{ next: { place: 'gym' } }, /trains at home/],
  [{ setup: { ...PROFILE, daysPerWeek: 7 } }, /setup.daysPerWeek/],
  [{ edit: { ...PROFILE, places: {} } }, /edit.places/],
  [{ set: { id: 'moon_squat', weight: 20, reps: 8 } }, /"moon_squat" is not in this session/],
  [finish({ goblet_squat: Array(13).fill([20, 8]) }), /12 sets at most/],
  [finish({ moon_squat: twice(20, 8) }), /"moon_squat" is not in this session/],
  [finish({ goblet_squat: twice(20, 8) }, { ticked: ['moon_squat'] }), /"moon_squat" is not in this session/],
  [finish({ goblet_squat: twice(1103, 8) }), /over the limit of 1102.3 lb/],
  [finish({ goblet_squat: twice(0, 8) }), /needs a weight above 0/],
  [finish({ goblet_squat: twice(20, 101) }), /goblet_squat.*100/],
])('%j is refused and changes nothing', async (request, message) => {
  const send = await user({ setup: PROFILE }, NEXT);
  expect(await send(request)).toEqual({ error: expect.stringMatching(message) });
  expect((await send(finish({ goblet_squat: twice(20, 12) }))).changes).toHaveLength(1);
});

test('requests out of order say what must come first', async () => {
  expect((await (await user())(NEXT)).error).toMatch(/"setup" first/);
  const done = finish({ goblet_squat: twice(20, 8) });
  expect((await (await user({ setup: PROFILE }, NEXT, done))(done)).error).toMatch(/"next" first/);
});

test('a set answers with the next row, and finish uses the spare reps given for it', async () => {
  const send = await user({ setup: PROFILE });
  expect((await send(NEXT)).exercises[0]).toMatchObject({ weight: 15, weights: [15, 15], isGuess: true });
  expect(await send({ set: { id: 'goblet_squat', weight: 15, reps: 12, spare: 10 } })).toEqual({
    weight: 20,
    reps: 8,
    asks: true,
  });
  await send({ set: { id: 'goblet_squat', weight: 60, reps: 10, spare: 7 } });
  await send(
    finish({
      goblet_squat: [
        [15, 12],
        [60, 10],
      ],
    }),
  );
  // 60 lb for 17 reps is 67 lb for 12.
  expect((await send(NEXT)).exercises[0]).toMatchObject({ weight: 65, isGuess: true });
});

test('sets of a session that is never finished leave no trace', async () => {
  const send = await user({ setup: PROFILE }, NEXT, { set: { id: 'goblet_squat', weight: 50, reps: 10 } });
  expect(await send(NEXT)).toMatchObject({ name: 'Session A', exercises: { 0: { weight: 15 } } });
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
