import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ENTITY_SCHEMAS } from '@/core/model/entities';
import { planSession } from '@/core/session/planned';
import { slotsOf } from '@/core/session/slots';
import { readQueued } from '@/db/syncQueue';
import { loadHistoryPage } from '@/services/history/sessions';
import { completeSession } from '@/services/session/ending';
import { loadNote } from '@/services/training/note';
import { loadOpenSession } from '@/services/session/logging';
import { loadTrainingState } from '@/services/training/state';

import { nodeDatabase } from '../support/nodeDatabase';

// Written by release 1.0: two rated sessions, a deleted one, and an open one with a swap. None was synced.
const FIXTURE = join(__dirname, '../fixtures/device-1.0.db');
let folder, db;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'upgrade-'));
  copyFileSync(FIXTURE, join(folder, 'device.db'));
  db = await nodeDatabase({ file: join(folder, 'device.db') });
});

afterEach(async () => {
  await db.close();
  rmSync(folder, { recursive: true });
});

test('a device database from release 1.0 keeps its plan, progress, history and note', async () => {
  const state = await loadTrainingState(db);
  const { name, exercises } = planSession(state, { place: 'gym' });
  expect([name, exercises[0].exerciseId, exercises[0].targetWeightKg]).toEqual([
    'Session C',
    'back_squat',
    42.5,
  ]);
  expect(state.preferences.racks).toEqual({ home: { units: 'kg', dumbbells: [4, 8, 12] } });
  const { sessions, allTime } = await loadHistoryPage(db, null);
  expect([sessions.map(({ rating }) => rating), allTime]).toMatchObject([
    ['right', 'easy'],
    { sessions: 2, sets: 15, volumeKg: 4320 },
  ]);
  expect(await loadNote(db, 'back_squat')).toBe('Pins on 7');
});

test('its open session resumes and can be finished', async () => {
  const { open, typings } = await loadOpenSession(db);
  const [squat, swapped] = slotsOf(open);
  expect([squat.left, swapped.exercise.exerciseId, Object.values(typings)]).toEqual([
    0,
    'push_up',
    [{ reps: '1' }],
  ]);
  await completeSession(db, open.session.id, { rating: 'right', ticked: [], options: {} });
  expect((await loadTrainingState(db)).plan.nextTemplateIndex).toBe(0);
});

test('every record that it had not sent is still queued, in a form that the server accepts', async () => {
  const queued = await db.read((sql) => readQueued(sql, 1000));
  expect(queued).toHaveLength((await db.read((sql) => sql.all('SELECT 1 FROM records'))).length);
  expect(queued.filter(({ entity }) => entity === 'setLog').length).toBeGreaterThan(15);
  const refused = queued.filter(
    ({ entity, payload }) => payload && !ENTITY_SCHEMAS[entity].safeParse(payload).success,
  );
  expect(refused).toEqual([]);
});
