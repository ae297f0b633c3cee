import { readAll } from '@/db/records';
import { openDeviceDb } from '@/db/database';
import { readQueued } from '@/db/syncQueue';
import { loadExerciseCharts, loadVolumeChart } from '@/services/history/charts';
import { milestonesReachedBy, saveMilestones } from '@/services/history/milestones';
import { loadOverview } from '@/services/history/overview';
import { deleteSession, loadEndedSession, loadHistoryPage } from '@/services/history/sessions';

import { logOf, saveLogs } from '../support/history';
import { nodeConnection, nodeDatabase } from '../support/nodeDatabase';
import { catalogue } from '../support/plans';

async function databaseWith(logs) {
  const db = await nodeDatabase();
  await saveLogs(db, logs);
  return db;
}
const squats = (at, kg, id) => logOf(at, { back_squat: [[kg, 10]] }, id && { id });
const reachedBy = (db, id) => db.read((sql) => milestonesReachedBy(sql, id));
const copies = (db) => db.read((sql) => readAll(sql, 'milestone'));
const chartsOf = (db, chosenId, from = 0) => loadExerciseCharts(db, { catalogue, chosenId, from });

describe('milestones', () => {
  test('exactly 1,000 kg counts, and one session can cross two', async () => {
    const tenths = logOf(
      1,
      {
        back_squat: Array(100)
          .fill([0.1, 100])
          .concat([[0, 1]]),
      },
      { id: 'a' },
    );
    const db = await databaseWith([
      tenths,
      logOf(2, { push_up: [[0, 9]] }, { id: 'b' }),
      logOf(3, { back_squat: [[100, 95]] }, { id: 'c' }),
    ]);
    expect([await reachedBy(db, 'a'), await reachedBy(db, 'b'), await reachedBy(db, 'c')]).toEqual([
      [1000],
      [],
      [5000, 10_000],
    ]);
  });

  test('deleting a session moves one to a later session, then takes it back', async () => {
    const db = await databaseWith([squats(1, 60, 'a'), squats(2, 60, 'b'), squats(3, 60, 'c')]);
    await db.write(saveMilestones);
    expect(await copies(db)).toMatchObject([{ thresholdKg: 1000, reachedAt: 2 }]);
    await deleteSession(db, 'a');
    expect(await copies(db)).toMatchObject([{ thresholdKg: 1000, reachedAt: 3 }]);
    await deleteSession(db, 'c');
    expect(await copies(db)).toMatchObject([{ thresholdKg: 1000, reachedAt: null }]);
    expect((await loadHistoryPage(db, null)).allTime).toEqual({ sessions: 1, sets: 1, volumeKg: 600 });
    expect(await loadEndedSession(db, 'a')).toBeNull();
    const deletes = (await db.read((sql) => readQueued(sql, 100))).filter(({ op }) => op === 'delete');
    expect(deletes.map(({ entity }) => entity)).toEqual(['session', 'session']);
  });

  test("another phone's copy is neither believed nor answered", async () => {
    const db = await nodeDatabase();
    const payload = { id: 'volume-1000', thresholdKg: 1000, reachedAt: 5 };
    await db.write((tx) =>
      tx.receive([
        { entity: 'milestone', entityId: payload.id, op: 'upsert', payload, updatedAt: 1, writeId: 'w' },
      ]),
    );
    expect((await loadOverview(db, 0)).milestones[0].reachedAt).toBeNull();
    expect(await db.read((sql) => readQueued(sql, 1))).toEqual([]);
  });
});

test('the week is set beside the four whole weeks before it', async () => {
  const days = [
    [1, 1, 23],
    [1, 2, 0],
    [2, 1, 23],
    [2, 2, 0],
    [2, 8, 23],
    [2, 9, 0],
  ];
  const db = await databaseWith(
    days.map(([month, day, hour], index) => squats(new Date(2026, month, day, hour), 2 ** index)),
  );
  expect(await loadOverview(db, new Date(2026, 2, 4).getTime())).toMatchObject({
    week: { sessions: 2, sets: 2, volumeKg: 80 + 160 },
    weeksBefore: { sessions: 2, sets: 2, volumeKg: 20 + 40 },
  });
});

describe('exercise charts', () => {
  test('an exercise skipped in one session has no point for that day', async () => {
    const skipped = logOf(2, { back_squat: [], push_up: [[0, 9]] });
    const db = await databaseWith([
      squats(1, 60),
      skipped,
      squats(3, 75),
      logOf(4, { back_squat: [[90, 0]] }),
    ]);
    expect((await chartsOf(db, 'back_squat')).charts).toMatchObject([
      {
        measure: 'weightKg',
        points: [
          { at: 1, value: 60 },
          { at: 3, value: 75 },
        ],
      },
      {
        measure: 'estimatedMaxKg',
        points: [
          { at: 1, value: 80 },
          { at: 3, value: 100 },
        ],
      },
    ]);
  });

  test('a bodyweight lift charts its reps, and added weight once there is some', async () => {
    const db = await databaseWith([
      logOf(1, {
        push_up: [
          [0, 9],
          [0, 11],
        ],
      }),
    ]);
    expect((await chartsOf(db, null)).charts).toMatchObject([{ measure: 'reps', points: [{ value: 11 }] }]);
    await saveLogs(db, [logOf(2, { push_up: [[2.5, 8]] })]);
    expect((await chartsOf(db, null)).charts[1]).toMatchObject({
      measure: 'weightKg',
      points: [{ at: 2, value: 2.5 }],
    });
  });

  test("start with the latest session's first exercise, also when the chosen one was deleted", async () => {
    expect(await chartsOf(await nodeDatabase(), null)).toBeNull();
    const db = await databaseWith([squats(1, 60), logOf(2, { push_up: [[0, 9]], goblet_squat: [[20, 9]] })]);
    const { exerciseId, lifts } = await chartsOf(db, 'gone');
    expect([exerciseId, lifts.map((lift) => lift.exerciseId)]).toEqual([
      'push_up',
      ['push_up', 'goblet_squat', 'back_squat'],
    ]);
  });
});

test('with 40,000 sets, History comes in pages and no query scans a table', async () => {
  const connection = nodeConnection();
  const plans = [];
  const explained = async (text, params) => {
    plans.push(...(await connection.all(`EXPLAIN QUERY PLAN ${text}`, params)).map((step) => step.detail));
    return connection.all(text, params);
  };
  const writer = await openDeviceDb(connection, { now: Date.now, newId: () => 'w' });
  // Three sessions share each instant, so some pages end between two of them.
  const logs = Array.from({ length: 2000 }, (_, index) =>
    logOf(Math.floor(index / 3), { back_squat: Array(20).fill([50, 5]) }),
  );
  await saveLogs(writer, logs);
  const db = { read: (task) => task({ all: explained }) };

  const pages = [await loadHistoryPage(db, null)];
  while (pages.at(-1).next) pages.push(await loadHistoryPage(db, pages.at(-1).next));
  const listed = pages.flatMap((page) => page.sessions);
  expect(pages[0]).toMatchObject({ allTime: { sessions: 2000, sets: 40_000 }, sessions: { length: 30 } });
  expect(listed.map(({ startedAt }) => startedAt)).toEqual(
    logs.map((log) => log.session.startedAt).reverse(),
  );
  expect(new Set(listed.map(({ id }) => id)).size).toBe(2000);

  await loadOverview(db, 0);
  expect((await loadVolumeChart(db, 0)).length).toBeLessThanOrEqual(48);
  expect((await chartsOf(db, null)).charts[0].points.length).toBeLessThanOrEqual(48);
  // The one scan starts at the newest session and stops there.
  expect([
    ...new Set(
      plans.filter((step) => /^SCAN (session_totals|lift_results|records|first|last)|AUTOMATIC/.test(step)),
    ),
  ]).toEqual(['SCAN session_totals USING INDEX session_totals_by_time']);
}, 60_000);
