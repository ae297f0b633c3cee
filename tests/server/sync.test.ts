import * as fc from 'fast-check';

import { wins } from '@/core/sync/merge';
import { FORMAT_HEADER, PULL_PAGE_SIZE, ROUTES } from '@/core/sync/protocol';

import { call, onEachDatabase, post, signUp } from './support/api';
import { note, setLog, setLogs, tombstone } from './support/records';

const statuses = (reply) => reply.body.results.map((result) => result.status);

onEachDatabase((server) => {
  let ada;
  beforeEach(async () => {
    ada = await signUp(server.app);
  });

  test('a pull returns what was pushed since its cursor, and a repeat is not news', async () => {
    const [first, second] = setLogs(2);
    await ada.push([first]);
    const { changes, cursor } = await ada.pullAll();
    expect(changes).toEqual([first]);
    expect(statuses(await ada.push([first, second]))).toEqual(['applied', 'applied']);
    expect((await ada.pullAll(cursor)).changes).toEqual([second]);
  });

  test('an older write is answered 409 with the winner', async () => {
    const [older, newer] = [note('squat', 'Pin 6', 1), note('squat', 'Pin 7', 2)];
    await ada.push([newer]);
    expect((await ada.push([older])).body.results).toEqual([
      { writeId: older.writeId, status: 'stale', code: 409, winner: newer },
    ]);
  });

  test('one record several times in a push keeps the winner', async () => {
    const newer = note('squat', 'Pin 7', 2);
    const reply = await ada.push([note('squat', 'Pin 6', 1), newer, newer, note('squat', 'Pin 5', 0)]);
    expect(statuses(reply)).toEqual(['stale', 'applied', 'applied', 'stale']);
    expect((await ada.pullAll()).changes).toEqual([newer]);
  });

  test('a tombstone outlasts a late copy of the record', async () => {
    const record = note('squat', 'Pin 7');
    const deleted = tombstone(record);
    await ada.push([deleted]);
    expect(statuses(await ada.push([record]))).toEqual(['stale']);
    expect((await ada.pullAll()).changes).toEqual([deleted]);
  });

  test('a set log is never deleted, not even with its session', async () => {
    const set = setLog('same-id');
    const session = { ...tombstone(set), entity: 'session' };
    expect(statuses(await ada.push([set, tombstone(set), session]))).toEqual([
      'applied',
      'rejected',
      'applied',
    ]);
    expect((await ada.pullAll()).changes).toEqual([set, session]);
  });

  test('a bad item is rejected with its cause and holds up no other', async () => {
    const good = setLog('good');
    const heavy = setLog('heavy', {}, { weightKg: 600 });
    const bad = [
      heavy,
      null,
      { ...good, entity: '__proto__' },
      { ...good, updatedAt: '1' },
      { ...good, entityId: 'other' },
      { ...good, payload: null },
    ];
    const { body } = await ada.push([...bad, good]);
    expect(body.results.map((result) => result.message ?? result.status)).toEqual([
      'setLog.weightKg is missing or not valid.',
      'change is missing or not valid.',
      'change.entity is missing or not valid.',
      'change.updatedAt is missing or not valid.',
      'setLog.id differs from entityId.',
      'setLog is missing or not valid.',
      'applied',
    ]);
    expect(body.results[0].writeId).toBe(heavy.writeId);
    expect((await ada.pullAll()).changes).toEqual([good]);
  });

  test("any text, and a newer app's fields and entities, come back unchanged", async () => {
    const records = [
      note('squat', `'); drop table records; -- "\\ \u0000 \ud83d 💪 <b>`),
      setLog('set', {}, { tempo: [3, 1, { hold: true }] }),
      setLog('pulse', { entity: 'heartRate', payload: { id: 'pulse', sessionId: 7, beats: [90, 140] } }),
      setLog('odd', { entity: 'constructor', payload: { id: 'odd' } }),
    ];
    await ada.push(records);
    expect((await ada.pullAll()).changes).toEqual(records);
  });

  test('a stamp in the future is never stored', async () => {
    const ahead = [Date.now() + 365 * 86_400_000, 8.64e15].map((at) => note('squat', 'ahead', at));
    expect(statuses(await ada.push([...ahead, note('squat', 'now', Date.now())]))).toEqual([
      'rejected',
      'rejected',
      'applied',
    ]);
  });

  test('an app that names no format is told to update, and a newer one is served', async () => {
    const old = { authorization: ada.headers.authorization };
    const refused = {
      status: 426,
      body: { error: 'update_required', message: expect.stringContaining('Update the app') },
    };
    expect(await post(server.app, ROUTES.push, { changes: setLogs(1) }, { headers: old })).toEqual(refused);
    expect(await call(server.app, { url: ROUTES.pull, headers: old })).toEqual(refused);
    const newer = await call(server.app, { url: ROUTES.pull, headers: { ...old, [FORMAT_HEADER]: '3' } });
    expect(newer.body).toMatchObject({ format: 2, changes: [] });
  });

  test('pages miss nothing, even a record edited between them', async () => {
    const records = Array.from({ length: PULL_PAGE_SIZE + 100 }, (_, n) => note(`n${n}`, ''));
    for (let at = 0; at < records.length; at += 100) await ada.push(records.slice(at, at + 100));
    const { body } = await ada.pull();
    expect(body).toMatchObject({ changes: records.slice(0, PULL_PAGE_SIZE), hasMore: true, remaining: 100 });
    const edited = { ...records[0], updatedAt: records[0].updatedAt + 1 };
    await ada.push([edited]);
    expect((await ada.pullAll(body.cursor)).changes).toEqual([...records.slice(PULL_PAGE_SIZE), edited]);
  });

  test('a pull crosses a long stretch of overwritten records', async () => {
    const [first, last] = setLogs(2);
    await ada.push([first]);
    await server.db
      .updateTable('accounts')
      .set({ counter: 12 * PULL_PAGE_SIZE })
      .execute();
    await ada.push([last]);
    expect((await ada.pullAll()).changes).toEqual([first, last]);
  });

  test('any order and batching of writes leaves the winner of each record', async () => {
    const write = fc.tuple(
      fc.constantFrom('a', 'b', 'c'),
      fc.nat(3),
      fc.constantFrom('A', 'a', 'B', '_', '10', '9'),
    );
    let run = 0;
    await fc.assert(
      fc.asyncProperty(fc.array(fc.array(write)), async (drawn) => {
        run += 1;
        const batches = drawn.map((batch) =>
          batch.map(([id, at, writeId]) => note(`${run}${id}`, `${at}${writeId}`, at, writeId)),
        );
        const { cursor } = await ada.pullAll();
        for (let at = 0; at < batches.length; at += 5)
          await Promise.all(batches.slice(at, at + 5).map((batch) => ada.push(batch)));
        const expected = new Map();
        for (const version of batches.flat())
          if (wins(version, expected.get(version.entityId))) expected.set(version.entityId, version);
        expect(new Set((await ada.pullAll(cursor)).changes)).toEqual(new Set(expected.values()));
      }),
      { seed: 6, numRuns: 25 },
    );
  });
});
