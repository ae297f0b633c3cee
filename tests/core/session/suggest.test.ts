import { tickRows } from '@/core/session/suggest';

const did = (id, reps, setsDue = 3) => ({
  id,
  setsDue,
  asked: { repMin: 8, repMax: 12 },
  sets: reps.map((count) => ({ weightKg: 20, reps: count })),
});
const ticks = (outings, rating) =>
  Object.fromEntries(tickRows(outings, rating).map(({ outing, suggested }) => [outing.id, suggested]));

const SESSION = [did('bench', [12, 12, 12]), did('row', [10, 9]), did('squat', [9, 8, 7]), did('curl', [])];

test('"too easy" ticks what reached the top, and leaves out what was not done', () => {
  expect(ticks(SESSION, 'easy')).toEqual({ bench: true, row: false, squat: false });
});

test('"too hard" ticks what fell short or was skipped', () => {
  expect(ticks(SESSION, 'hard')).toEqual({ bench: false, row: true, squat: true, curl: true });
});

test('all are ticked when nothing stands out, and sets that went to a swap are not skipped', () => {
  const even = [did('bench', [10], 1), did('row', [9, 9, 9]), did('not reached', [], 0)];
  expect(ticks(even, 'hard')).toEqual({ bench: true, row: true });
  expect(ticks(even, 'easy')).toEqual({ bench: true, row: true });
});
