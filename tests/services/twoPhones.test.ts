import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { templateSlots } from '@/core/plan/templates';
import { readQueued } from '@/db/syncQueue';
import { loadHistoryPage } from '@/services/history/sessions';
import { completeSession, stopSession } from '@/services/session/ending';
import { saveSet, startSession } from '@/services/session/logging';
import { loadTrainingState } from '@/services/training/state';

import { areRelated, EDITS, lostOf, setUpEditor, tickFirstSets } from '../support/edits/all';
import { SESSION_EDITS } from '../support/edits/session';
import { nodeDatabase } from '../support/nodeDatabase';

const START = Date.UTC(2026, 5, 1, 12);
const LATER = START + 5 * 86_400_000;
const folder = mkdtempSync(join(tmpdir(), 'two-phones-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** A phone's database as bytes, which open as a copy in memory. */
async function imageOf(db) {
  const file = join(folder, 'image.db');
  rmSync(file, { force: true });
  await db.read((sql) => sql.run('VACUUM INTO ?', [file]));
  await db.close();
  return readFileSync(file);
}

/** Both phones hold this, and have nothing left to send. */
async function syncedImage(prepare = async (_db) => undefined) {
  let now = START;
  const db = await nodeDatabase({ now: () => now });
  await setUpEditor(db, (ms) => (now += ms));
  now = LATER;
  await prepare(db);
  await db.write((tx) => tx.run('DELETE FROM sync_queue'));
  return imageOf(db);
}

async function offline(image, minutesLater, act) {
  const db = await nodeDatabase({ file: image, now: () => LATER + minutesLater * 60_000 });
  await act(db);
  return { unsent: await db.read((sql) => readQueued(sql, 1000)), image: await imageOf(db) };
}

/** The first phone once the second's changes have reached it. The server merges by the same rule. */
async function merged(first, second) {
  const db = await nodeDatabase({ file: first.image, now: () => LATER + 600_000 });
  await db.write((tx) => tx.receive(second.unsent));
  return db;
}

/** Tries every ordered pair, and gives what went wrong. */
async function lostIn(image, edits, isWanted = (_a, _b) => true) {
  const made = [];
  for (const edit of edits)
    made.push({
      ...edit,
      early: await offline(image, 1, edit.make),
      late: await offline(image, 2, edit.make),
    });
  const lost = [];
  for (const a of made) {
    for (const b of made.filter((other) => isWanted(a, other))) {
      const db = await merged(a.early, b.late);
      const { plan } = await loadTrainingState(db);
      const sessions = ['gym', 'home'].flatMap((place) =>
        plan.templates.map((_, index) => templateSlots(plan, place, index)),
      );
      if (sessions.some((slots) => new Set(slots.map(({ exerciseId }) => exerciseId)).size < slots.length)) {
        lost.push(`${a.name}, then ${b.name}: an exercise twice`);
      }
      for (const name of await lostOf(db, areRelated(a, b) ? [] : [a, b]))
        lost.push(`${a.name}, then ${b.name}: lost "${name}"`);
      await db.close();
    }
  }
  return lost;
}

test('of every ordered pair of edits on two offline phones, each unrelated pair keeps both', async () => {
  expect(await lostIn(await syncedImage(), EDITS)).toEqual([]);
}, 180_000);

test('so does each pair in which one or both are made in an open session', async () => {
  const image = await syncedImage((db) => tickFirstSets(db, 1));
  const others = EDITS.filter(({ touches }) => !touches.includes('open session'));
  const isInSession = ({ name }) => SESSION_EDITS.some((edit) => edit.name === name);
  expect(
    await lostIn(image, [...SESSION_EDITS, ...others], (a, b) => isInSession(a) || isInSession(b)),
  ).toEqual([]);
}, 180_000);

describe('a phone that is out of date', () => {
  test('cannot stop a session that the other has finished', async () => {
    let sessionId;
    const image = await syncedImage(async (db) => void (sessionId = await tickFirstSets(db, 1)));
    const finished = await offline(image, 1, (db) =>
      completeSession(db, sessionId, { rating: 'easy', ticked: [], options: {} }),
    );
    const stopped = await offline(image, 2, (db) => stopSession(db, sessionId));
    for (const db of [await merged(finished, stopped), await merged(stopped, finished)]) {
      expect((await loadHistoryPage(db, null)).sessions[0]).toMatchObject({ id: sessionId, rating: 'easy' });
    }
  });

  test('cannot move the rotation back by finishing a session that the other has long finished', async () => {
    const finish = async (db, id) =>
      completeSession(db, await id, { rating: 'right', ticked: [], options: {} });
    let sessionId;
    const image = await syncedImage(async (db) => void (sessionId = await tickFirstSets(db, 1)));
    const ahead = await offline(image, 1, async (db) => {
      await finish(db, sessionId);
      await finish(db, tickFirstSets(db, 1));
    });
    const behind = await offline(image, 2, (db) => finish(db, sessionId));
    expect((await loadTrainingState(await merged(ahead, behind))).plan.nextTemplateIndex).toBe(2);
  });

  test('cannot take back a variation by doing the same session without that lift', async () => {
    const train = (order, rating) => async (db) => {
      const { session, exercises } = await startSession(db, { place: 'home' });
      const { id } = exercises[order];
      await saveSet(db, { sessionExerciseId: id, number: 1 }, { weightKg: 10, reps: 12 });
      await completeSession(db, session.id, { rating, ticked: rating === 'easy' ? [id] : [], options: {} });
    };
    const image = await syncedImage();
    const db = await merged(
      await offline(image, 1, train(0, 'easy')),
      await offline(image, 2, train(1, 'right')),
    );
    expect(templateSlots((await loadTrainingState(db)).plan, 'home', 0)[0].exerciseId).toBe(
      'paused_dumbbell_floor_press',
    );
  });
});
