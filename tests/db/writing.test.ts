import { targetFor } from '@/core/adapt/target';
import { readRecord } from '@/db/records';
import { readQueued } from '@/db/syncQueue';
import { editPlan } from '@/services/plan/setup';
import { startSession } from '@/services/session/logging';
import { loadHomeNews, loadRecap } from '@/services/session/overview';
import { saveNote } from '@/services/training/note';
import { changePreferences } from '@/services/training/state';

import { lifting, times } from '../core/adapt/gym';

const DAY_MS = 86_400_000;
const fromNewerApp = (entity, payload) => ({
  entity,
  entityId: payload.id,
  op: 'upsert',
  payload,
  updatedAt: 1,
  writeId: `newer-${entity}`,
});
const receive = (db, ...versions) => db.write((tx) => tx.receive(versions));
const queued = async (db) =>
  (await db.read((sql) => readQueued(sql, 1000))).map(({ entity, entityId }) => `${entity}/${entityId}`);
const bench = () => lifting('barbell_bench_press', { settled: [60, 8] });

test('only what differs is written, and looking writes nothing', async () => {
  const user = await bench();
  await user.train(times(3, 55, 9));
  const { profile, outings } = await user.state();
  await user.db.write((tx) => tx.run('DELETE FROM sync_queue'));
  await loadRecap(user.db, outings['gym:barbell_bench_press'][0].sessionId);
  await loadHomeNews(user.db);
  await editPlan(user.db, { ...profile, sessionMinutes: 60 });
  expect(await queued(user.db)).toEqual(['planAnswer/sessionMinutes']);
});

test('a record that the server would refuse is not written', async () => {
  const { db } = await bench();
  const before = await queued(db);
  await expect(saveNote(db, { id: 'push_up', text: 'x'.repeat(201) })).rejects.toThrow(
    'note.text is not valid',
  );
  expect(await queued(db)).toEqual(before);
});

describe('data from a newer app', () => {
  test('keeps its fields through an edit, at any depth', async () => {
    const { db } = await bench();
    await receive(db, fromNewerApp('note', { id: 'push_up', text: 'old', pinned: true }));
    await db.write((tx) => tx.remove('preference', ['rack:home']));
    await receive(
      db,
      fromNewerApp('preference', { id: 'rack:home', value: { units: 'kg', bar: 15, kettlebells: [16] } }),
    );
    await saveNote(db, { id: 'push_up', text: 'new' });
    await changePreferences(db, { racks: { home: { units: 'kg', dumbbells: [4] } } });
    expect(await db.read((sql) => readRecord(sql, 'note', 'push_up'))).toEqual({
      id: 'push_up',
      text: 'new',
      pinned: true,
    });
    expect((await db.read((sql) => readRecord(sql, 'preference', 'rack:home'))).value).toEqual({
      units: 'kg',
      dumbbells: [4],
      kettlebells: [16],
    });
  });

  test('is kept and passed over where it cannot be read, so a session can still be finished', async () => {
    const user = await bench();
    const { session } = await startSession(user.db, { place: 'gym' });
    const pulse = { id: 'pulse-1', sessionId: session.id, bpm: 140 };
    await receive(
      user.db,
      fromNewerApp('heartRate', pulse),
      fromNewerApp('preference', { id: 'theme', value: 'light' }),
    );
    expect(await user.train(times(3, 60, 12))).toMatchObject({ weight: 62.5 });
    expect(await user.db.read((sql) => readRecord(sql, 'heartRate', 'pulse-1'))).toEqual(pulse);
  });
});

test('a session dated a year ahead by a wrong clock does not stay the last one', async () => {
  const user = await bench();
  user.clock.now += 365 * DAY_MS;
  await user.train(times(3, 60, 12));
  user.clock.now -= 365 * DAY_MS;
  await user.train(times(3, 62.5, 12));
  const trainedAt = user.clock.now;
  user.clock.now += 9 * DAY_MS;

  const state = await user.state();
  expect(targetFor(state, { place: 'gym', exerciseId: 'barbell_bench_press' }).weightKg).toBe(65);
  expect((await loadHomeNews(user.db)).lastStartedAt).toBe(trainedAt);
  expect((await loadRecap(user.db, state.outings['gym:barbell_bench_press'][0].sessionId)).revocable).toBe(
    true,
  );
});
