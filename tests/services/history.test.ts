import { readAll } from '@/db/records';
import { openStore } from '@/db/store';
import { readQueued } from '@/db/syncQueue';
import { loadLiftCharts, loadVolumeChart } from '@/services/history/charts';
import { milestonesReachedBy, saveMilestones } from '@/services/history/milestones';
import { loadOverview } from '@/services/history/overview';
import { deleteSession, loadEndedSession, loadHistoryPage } from '@/services/history/sessions';

import { logOf, saveLogs } from '../support/history';
import { nodeConnection, nodeStore } from '../support/nodeStore';
import { catalogue } from '../support/plans';

async function storeWith(logs) {
  const store = await nodeStore();
  await saveLogs(store, logs);
  return store;
}
const squats = (at, kg, id) => logOf(at, { back_squat: [[kg, 10]] }, id && { id });
const reachedBy = (store, id) => store.read((sql) => milestonesReachedBy(sql, id));
const copies = (store) => store.read((sql) => readAll(sql, 'milestone'));
const chartsOf = (store, chosenId, from = 0) => loadLiftCharts(store, { catalogue, chosenId, from });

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
    const store = await storeWith([
      tenths,
      logOf(2, { push_up: [[0, 9]] }, { id: 'b' }),
      logOf(3, { back_squat: [[100, 95]] }, { id: 'c' }),
    ]);
    expect([await reachedBy(store, 'a'), await reachedBy(store, 'b'), await reachedBy(store, 'c')]).toEqual([
      [1000],
      [],
      [5000, 10_000],
    ]);
  });

  test('deleting a session moves one to a later session, then takes it back', async () => {
    const store = await storeWith([squats(1, 60, 'a'), squats(2, 60, 'b'), squats(3, 60, 'c')]);
    await store.write(saveMilestones);
    expect(await copies(store)).toMatchObject([{ thresholdKg: 1000, reachedAt: 2 }]);
    await deleteSession(store, 'a');
    expect(await copies(store)).toMatchObject([{ thresholdKg: 1000, reachedAt: 3 }]);
    await deleteSession(store, 'c');
    expect(await copies(store)).toMatchObject([{ thresholdKg: 1000, reachedAt: null }]);
    expect((await loadHistoryPage(store, null)).allTime).toEqual({ sessions: 1, sets: 1, volumeKg: 600 });
    expect(await loadEndedSession(store, 'a')).toBeNull();
    const deletes = (await store.read((sql) => readQueued(sql, 100))).filter(({ op }) => op === 'delete');
    expect(deletes.map(({ entity }) => entity)).toEqual(['session', 'session']);
  });

  test("another phone's copy is neither believed nor answered", async () => {
    const store = await nodeStore();
    const payload = { id: 'volume-1000', thresholdKg: 1000, reachedAt: 5 };
    await store.write((tx) =>
      tx.receive([
        { entity: 'milestone', entityId: payload.id, op: 'upsert', payload, updatedAt: 1, writeId: 'w' },
      ]),
    );
    expect((await loadOverview(store, 0)).milestones[0].reachedAt).toBeNull();
    expect(await store.read((sql) => readQueued(sql, 1))).toEqual([]);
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
  const store = await storeWith(
    days.map(([month, day, hour], index) => squats(new Date(2026, month, day, hour), 2 ** index)),
  );
  expect(await loadOverview(store, new Date(2026, 2, 4).getTime())).toMatchObject({
    week: { sessions: 2, sets: 2, volumeKg: 80 + 160 },
    weeksBefore: { sessions: 2, sets: 2, volumeKg: 20 + 40 },
  });
});

describe('exercise charts', () => {
  test('an exercise skipped in one session has no point for that day', async () => {
    const skipped = logOf(2, { back_squat: [], push_up: [[0, 9]] });
    const store = await storeWith([
      squats(1, 60),
      skipped,
      squats(3, 75),
      logOf(4, { back_squat: [[90, 0]] }),
    ]);
    expect((await chartsOf(store, 'back_squat')).charts).toMatchObject([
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
    const store = await storeWith([
      logOf(1, {
        push_up: [
          [0, 9],
          [0, 11],
        ],
      }),
    ]);
    expect((await chartsOf(store, null)).charts).toMatchObject([
      { measure: 'reps', points: [{ value: 11 }] },
    ]);
    await saveLogs(store, [logOf(2, { push_up: [[2.5, 8]] })]);
    expect((await chartsOf(store, null)).charts[1]).toMatchObject({
      measure: 'weightKg',
      points: [{ at: 2, value: 2.5 }],
    });
  });

  test("start with the latest session's first exercise, also when the chosen one was deleted", async () => {
    expect(await chartsOf(await nodeStore(), null)).toBeNull();
    const store = await storeWith([squats(1, 60), logOf(2, { push_up: [[0, 9]], goblet_squat: [[20, 9]] })]);
    const { exerciseId, lifts } = await chartsOf(store, 'gone');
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
  const writer = await openStore(connection, { now: Date.now, newId: () => 'w' });
  // Three sessions share each instant, so some pages end between two of them.
  const logs = Array.from({ length: 2000 }, (_, index) =>
    logOf(Math.floor(index / 3), { back_squat: Array(20).fill([50, 5]) }),
  );
  await saveLogs(writer, logs);
  const store = { read: (task) => task({ all: explained }) };

  const pages = [await loadHistoryPage(store, null)];
  while (pages.at(-1).next) pages.push(await loadHistoryPage(store, pages.at(-1).next));
  const listed = pages.flatMap((page) => page.sessions);
  expect(pages[0]).toMatchObject({ allTime: { sessions: 2000, sets: 40_000 }, sessions: { length: 30 } });
  expect(listed.map(({ startedAt }) => startedAt)).toEqual(
    logs.map((log) => log.session.startedAt).reverse(),
  );
  expect(new Set(listed.map(({ id }) => id)).size).toBe(2000);

  await loadOverview(store, 0);
  expect((await loadVolumeChart(store, 0)).length).toBeLessThanOrEqual(48);
  expect((await chartsOf(store, null)).charts[0].points.length).toBeLessThanOrEqual(48);
  // The one scan starts at the newest session and stops there.
  expect([
    ...new Set(
      plans.filter((step) => /^SCAN (session_totals|lift_results|records|first|last)|AUTOMATIC/.test(step)),
    ),
  ]).toEqual(['SCAN session_totals USING INDEX session_totals_by_time']);
}, 60_000);
