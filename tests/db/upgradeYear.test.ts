import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { targetFor } from '@/core/adapt/target';
import { liftId } from '@/core/model/prescription';
import { planSession } from '@/core/session/planned';
import { slotsOf } from '@/core/session/slots';
import { openDeviceDb } from '@/db/database';
import { readAll } from '@/db/records';
import { openPostgres, openSqlite } from '@/server/storage/connect';
import { createApi } from '@/services/api/client';
import { loadOverview } from '@/services/history/overview';
import { deleteSession, loadHistoryPage } from '@/services/history/sessions';
import { completeSession, stopSession } from '@/services/session/ending';
import { loadOpenSession } from '@/services/session/logging';
import { exchange } from '@/services/sync/exchange';
import { loadTrainingState } from '@/services/training/state';

import { POSTGRES_URL } from '../server/support/api';
import { scratchSchema } from '../server/support/databases';
import { loadIntoPostgres } from '../server/support/format1';
import { nodeConnection, nodeDatabase } from '../support/nodeDatabase';
import { oneByOne } from '../support/statements';
import { startStandIn } from '../support/standIn';

// Made by running release 1.0 for a year, at both places and with listed weights. The phone then did three more
// sessions, a replacement and a new default rest with no signal, and was left on Rate Session. The JSON holds what
// release 1.0 showed at the last sync and at the end.
const FIXTURES = process.env.FIXTURES ?? join(__dirname, '../fixtures');
const shown = JSON.parse(readFileSync(join(FIXTURES, 'year-1.0.json'), 'utf8'));

let folder;
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'upgrade-'))));
afterEach(() => rmSync(folder, { recursive: true }));

function copyOf(side) {
  const file = join(folder, `${side}.db`);
  copyFileSync(join(FIXTURES, `year-${side}-1.0.db`), file);
  return file;
}

/** In the form of the JSON. A lift with no stored target was a guess, and guesses now follow the user's other lifts. */
async function view(db, { plan: before }) {
  const state = await loadTrainingState(db);
  const sessions = [];
  for (let page = { next: null }, first = true; first || page.next; first = false) {
    page = await loadHistoryPage(db, page.next);
    sessions.push(
      ...page.sessions.map((each) =>
        [each.id, each.startedAt, each.rating, Math.round(each.volumeKg)].join(' '),
      ),
    );
  }
  const { allTime, milestones } = await loadOverview(db, Date.now());
  const { units, defaultRestSec, racks } = state.preferences;
  const lifts = ['gym', 'home'].flatMap((place) =>
    state.plan.templates.flatMap((_, templateIndex) =>
      planSession(state, { place, templateIndex }).exercises.map((lift) => ({ ...lift, templateIndex })),
    ),
  );
  const plan = lifts.map((lift, index) => {
    const target = ` × ${lift.targetReps} of ${lift.repMin}–${lift.repMax} at ${lift.targetWeightKg.toFixed(2)}`;
    return `${lift.place} ${lift.templateIndex} ${lift.exerciseId} ${lift.sets}${before[index]?.includes('×') ? target : ''}`;
  });
  return {
    sessions,
    allTime: {
      sessions: allTime.sessions,
      sets: allTime.sets,
      volumeKg: expect.closeTo(allTime.volumeKg, 3),
    },
    milestones: milestones.map(({ reachedAt }) => reachedAt),
    next: state.plan.nextTemplateIndex,
    preferences: { units, defaultRestSec, racks },
    plan,
  };
}

const expectToShow = async (db, expected) => expect(expected).toEqual(await view(db, expected));

test('the phone opens with the same History, totals, plan, targets and open session', async () => {
  const db = await nodeDatabase({ file: copyOf('device') });
  await expectToShow(db, shown.onPhone);
  expect(await db.read((sql) => readAll(sql, 'note'))).toEqual([{ id: 'back_squat', text: 'Pins on 7' }]);

  const { open } = await loadOpenSession(db);
  expect(slotsOf(open).map(({ exercise, left }) => `${exercise.exerciseId} ${left}`)).toEqual(shown.open);
  const [first] = open.exercises;
  expect(open.resume.feedback).toEqual({
    rating: 'easy',
    ticked: [first.id],
    options: { [first.id]: 'weight' },
  });
  await completeSession(db, open.session.id, open.resume.feedback);
  const { weightKg, targetReps } = targetFor(await loadTrainingState(db), first);
  expect(weightKg > first.targetWeightKg || targetReps > first.targetReps).toBe(true);
  await db.close();
});

test('a kill at any statement of the migration loses nothing', async () => {
  const file = copyOf('device');
  let kills = 0;
  for (let db; !db; kills++) {
    const disk = nodeConnection(file);
    let left = kills;
    const mortal =
      (call) =>
      (...args) =>
        left-- > 0 ? call(...args) : Promise.reject(new Error('killed'));
    const connection = {
      ...disk,
      all: mortal(disk.all),
      run: mortal(disk.run),
      exec: oneByOne(mortal(disk.exec)),
    };
    db = await openDeviceDb(connection, { now: Date.now, newId: () => 'unused' }).catch(() => undefined);
    await disk.close();
  }
  expect(kills).toBeGreaterThan(20);
  const db = await nodeDatabase({ file });
  await expectToShow(db, shown.onPhone);
  await db.close();
}, 60_000);

test('deleting the last session of release 1.0 gives its targets back to the sessions before it', async () => {
  const db = await nodeDatabase({ file: copyOf('device') });
  await stopSession(db, (await loadOpenSession(db)).open.session.id);
  const [stopped, latest] = (await loadHistoryPage(db, null)).sessions;
  await deleteSession(db, stopped.id);
  const lifts = Object.values((await loadTrainingState(db)).outings).filter(
    ([last]) => last.sessionId === latest.id,
  );
  await deleteSession(db, latest.id);
  const carried = (await loadTrainingState(db)).records.knownWeight.map(({ id }) => id);
  expect(lifts.length).toBeGreaterThan(0);
  expect(lifts.filter(([last]) => carried.includes(liftId(last)))).toEqual([]);
  await db.close();
});

async function onPostgres() {
  const schema = await scratchSchema(POSTGRES_URL);
  await loadIntoPostgres(copyOf('server'), schema.url);
  return { db: await openPostgres(schema.url), drop: schema.drop };
}

describe.each([
  ['SQLite', test, async () => ({ db: await openSqlite(copyOf('server')), drop: () => undefined })],
  ['PostgreSQL', POSTGRES_URL ? test : test.skip, onPostgres],
])('the server on %s', (_, check, open) => {
  check(
    'gives a new phone what was synced, and then takes what the old phone had not sent',
    async () => {
      const { db, drop } = await open();
      const server = await startStandIn({ db });
      const sync = (phone) =>
        exchange(phone, createApi({ baseURL: server.url }, shown.token), () => undefined);
      const records = (phone) =>
        phone.read((sql) => sql.all('SELECT entity, id, write_id, payload FROM records ORDER BY entity, id'));
      try {
        const [fresh, old] = [await nodeDatabase(), await nodeDatabase({ file: copyOf('device') })];
        await sync(fresh);
        await expectToShow(fresh, shown.synced);

        await sync(old);
        await sync(fresh);
        await expectToShow(old, shown.onPhone);
        await expectToShow(fresh, shown.onPhone);
        expect(await records(fresh)).toEqual(await records(old));
        expect(await old.read((sql) => sql.all('SELECT * FROM sync_queue'))).toEqual([]);
        await old.close();
      } finally {
        await server.close();
        await drop();
      }
    },
    60_000,
  );
});
