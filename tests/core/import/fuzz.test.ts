import fc from 'fast-check';

import { readHistory } from '@/core/import/readHistory';
import { FileRefusal } from '@/core/import/refusal';

import { EXPORTS, NOW, STRONG_HEADINGS } from './exports';

const AWKWARD = [
  '"',
  '""',
  ',',
  ';',
  '\t',
  '\n',
  '\r',
  '\0',
  '\uFEFF',
  '-',
  '.',
  ':',
  '/',
  'e308',
  '1e999',
  'NaN',
  '__proto__',
  '99999999999',
  ' kg',
  'PM',
];

const edit = fc.record({
  at: fc.nat(1500),
  drop: fc.nat(12),
  put: fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 6 })),
});
const damaged = fc
  .tuple(fc.constantFrom(...Object.values(EXPORTS)), fc.array(edit, { maxLength: 8 }))
  .map(([text, edits]) =>
    edits.reduce(
      (so, { at, drop, put }) => so.slice(0, at % so.length) + put + so.slice((at % so.length) + drop),
      text,
    ),
  );

function readOrRefuse(text) {
  try {
    return readHistory(text, { units: 'lb' }, NOW);
  } catch (error) {
    if (error instanceof FileRefusal) return { sessions: [], leftOut: [] };
    throw error;
  }
}

const within = (value, max) => value >= 0 && value <= max;

test('a damaged file is refused, or gives only sets and sessions that can be stored', () => {
  fc.assert(
    fc.property(fc.oneof({ weight: 9, arbitrary: damaged }, fc.string({ unit: 'binary' })), (text) => {
      const { sessions, leftOut } = readOrRefuse(text);
      const sets = sessions.flatMap((session) => session.lifts.flatMap((lift) => lift.sets));
      const lineCount = text.split(/\r\n?|\n/).length;
      return (
        sessions.every(
          ({ startedAt, lifts }) => Number.isInteger(startedAt) && within(startedAt, NOW) && lifts.length > 0,
        ) &&
        sets.every(
          (set) =>
            within(set.weightKg, 500) &&
            within(set.reps, 100) &&
            Number.isInteger(set.reps + (set.seconds ?? 0)),
        ) &&
        leftOut.every(({ line, reason }) => within(line, lineCount) && reason !== '')
      );
    }),
    { seed: 16, numRuns: Number(process.env.FUZZ_RUNS ?? 2000) },
  );
});

// A pattern that backtracks would take minutes on these. They take well under a second.
test.each(['1', ' ', '"', "'", '1 h', '1,', '(', 'kg', '\n'])(
  'a cell of 200,000 times %j does not hang',
  (piece) => {
    const cells = EXPORTS.STRONG.split('\n')[1].split(',');
    const started = Date.now();
    for (const at of cells.keys()) {
      const row = cells.with(at, `"${piece.repeat(200_000)}x"`).join(',');
      readOrRefuse(`${STRONG_HEADINGS}\n${row}\n`);
    }
    readOrRefuse(piece.repeat(200_000));
    expect(Date.now() - started).toBeLessThan(30_000);
  },
);
