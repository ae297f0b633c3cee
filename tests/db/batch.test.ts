import fc from 'fast-check';

import { inTransaction } from '@/db/batch';

import { nodeConnection } from '../support/nodeDatabase';

let disk;
beforeEach(() => (disk = nodeConnection()).exec('CREATE TABLE kept (a, b)'));
const rows = (sql = disk) => sql.all('SELECT a, b FROM kept');
const insert = (sql, a, b = null) => sql.run('INSERT INTO kept VALUES (?, ?)', [a, b]);

test('any value is stored exactly as it was given', async () => {
  const awkward = fc.constantFrom(
    "'",
    '"',
    '?',
    '\\',
    '\0',
    '\n;',
    '--',
    '/*',
    "$'",
    '💪',
    "'); DROP TABLE kept; --",
  );
  const text = fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 2 })) });
  const value = fc.oneof(
    { arbitrary: text, weight: 5 },
    fc.maxSafeInteger(),
    fc.double({ noNaN: true }).filter((number) => !Object.is(number, -0)),
    fc.constantFrom(null, "it's ".repeat(5000)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(value, value)), async (pairs) => {
      await inTransaction(disk, async (sql) => {
        await sql.run('DELETE FROM kept');
        for (const pair of pairs) await insert(sql, ...pair);
      });
      expect((await rows()).map(({ a, b }) => [a, b])).toEqual(pairs);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a read sees the writes before it, and a failure takes them all back', async () => {
  const failing = inTransaction(disk, async (sql) => {
    await sql.run('INSERT INTO kept VALUES (1-?, 0) -- a comment', [-2]);
    expect(await rows(sql)).toEqual([{ a: 3, b: 0 }]);
    await insert(sql, 4);
    await sql.run('INSERT INTO missing VALUES (1)');
  });
  await expect(failing).rejects.toMatchObject({ message: 'no such table: missing' });
  expect(await rows()).toEqual([]);
});

test('a write that gives rows is taken back too, even as the first statement', async () => {
  const failing = inTransaction(disk, async (sql) => {
    await sql.all('INSERT INTO kept VALUES (1, 2) RETURNING a');
    throw new Error('disk full');
  });
  await expect(failing).rejects.toThrow('disk full');
  expect(await rows()).toEqual([]);
});
