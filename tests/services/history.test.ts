import { readAll } from '@/db/records';
import { openDeviceDb } from '@/db/database';
import { readQueued } from '@/db/syncQueue';
import { historyToFetch } from '@/db/syncState';
import { personalBestsOf } from '@/services/history/bests';
import { loadExerciseCharts, loadWorkCharts } from '@/services/history/charts';
import { milestonesReachedBy, saveMilestones } from '@/services/history/milestones';
import { loadOverview } from '@/services/history/overview';
import { deleteSession, loadEndedSession, loadHistoryPage } from '@/services/history/sessions';

import { logOf, phoneWith, saveLogs } from '../support/history';
import { nodeConnection, nodeDatabase } from '../support/nodeDatabase';
import { catalogue } from '../support/plans';

const ALL_TIME = [0, Number.MAX_SAFE_INTEGER];
const squats = (at, kg, id) => logOf(at, { back_squat: [[kg, 10]] }, id && { id });
const reachedBy = (db, id) => db.read((sql) => milestonesReachedBy(sql, id));
const copies = (db) => db.read((sql) => readAll(sql, 'milestone'));
const chartsOf = (db, chosenId, range = ALL_TIME) => loadExerciseCharts(db, { catalogue, chosenId, range });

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
    const db = await phoneWith([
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
    const db = await phoneWith([squats(1, 60, 'a'), squats(2, 60, 'b'), squats(3, 60, 'c')]);
    await db.write(saveMilestones);
    expect(await copies(db)).toMatchObject([{ thresholdKg: 1000, reachedAt: 2 }]);
    await deleteSession(db, 'a');
    expect(await copies(db)).toMatchObject([{ thresholdKg: 1000, reachedAt: 3 }]);
    await deleteSession(db, 'c');
    expect(await copies(db)).toMatchObject([{ thresholdKg: 1000, reachedAt: null }]);
    expect((await loadHistoryPage(db, null)).allTime).toMatchObject({ sessions: 1, sets: 1, volumeKg: 600 });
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

describe('the week', () => {
  // 2 March 2026 is a Monday.
  const day = (date, hour = 18) => new Date(2026, 2, date, hour).getTime();
  const overviewOn = async (date, dates) =>
    loadOverview(await phoneWith(dates.map((each) => squats(day(each), 10))), day(date, 0));
  const counts = ({ week, earlierWeeks }) => [week, ...earlierWeeks].map(({ sessions }) => sessions);
  const monWedFri = (...mondays) => mondays.flatMap((monday) => [monday, monday + 2, monday + 4]);

  test('is set beside the four weeks before it, each from Monday 00:00', async () => {
    const times = [day(-27, 23), day(-26, 0), day(1, 23), day(2, 0), day(8, 23), day(9, 0)];
    const db = await phoneWith(times.map((at, index) => squats(at, 2 ** index)));
    const { week, earlierWeeks } = await loadOverview(db, day(8, 0));
    expect([week, ...earlierWeeks].map(({ volumeKg }) => volumeKg)).toEqual([80 + 160, 40, 0, 0, 20]);
  });

  test("leaves out the weeks before a new user's first session", async () => {
    expect(counts(await overviewOn(15, monWedFri(2, 9)))).toEqual([3, 3]);
    // The first week began on its Thursday, so its Monday to Wednesday say nothing.
    expect(counts(await overviewOn(18, [5, 9, 11, 16, 18]))).toEqual([2, 2]);
  });

  test('is compared with the same days, and with today only once today has a session', async () => {
    const before = monWedFri(-26, -19, -12, -5);
    expect(counts(await overviewOn(4, [...before, 2, 4]))).toEqual([2, 2, 2, 2, 2]);
    expect(counts(await overviewOn(4, [...before, 2]))).toEqual([1, 1, 1, 1, 1]);
  });

  test('and the charts leave out a session that is dated in the future', async () => {
    const db = await phoneWith([
      squats(day(2), 10),
      squats(day(6), 20),
      logOf(day(4000), { push_up: [[0, 9]] }),
    ]);
    const range = [0, day(4, 0)];
    expect(await loadOverview(db, day(3, 0))).toMatchObject({
      week: { sessions: 1 },
      allTime: { sessions: 3 },
    });
    expect(await loadWorkCharts(db, range)).toMatchObject([{ points: [{ value: 100 }] }]);
    expect((await chartsOf(db, null, range)).exercises).toEqual([
      { exerciseId: 'back_squat', lastAt: day(2) },
    ]);
  });
});

test('bodyweight sets, assisted sets and holds are counted and charted beside the volume', async () => {
  const db = await phoneWith([
    logOf(1, { back_squat: [[60, 10]], push_up: [[0, 9]] }, { place: 'gym' }),
    logOf(2, {
      assisted_pull_up: [[30, 6]],
      plank: [
        [0, 45],
        [0, 30],
      ],
    }),
  ]);
  const { allTime, sessions } = await loadHistoryPage(db, null);
  expect(allTime).toEqual({
    sessions: 2,
    sets: 5,
    volumeKg: 600,
    bodyweightSets: 4,
    bodyweightReps: 15,
    heldSec: 75,
  });
  expect(sessions).toMatchObject([{ place: 'home', volumeKg: 0, heldSec: 75 }, { place: 'gym' }]);
  expect(await loadWorkCharts(db, ALL_TIME)).toMatchObject([
    { measure: 'volumeKg', points: [{ value: 600, place: 'gym' }] },
    { measure: 'bodyweightReps', points: [{ value: 9 }, { value: 6, place: 'home' }] },
    { measure: 'heldSec', points: [{ value: 75 }] },
  ]);
});

describe('personal bests', () => {
  const bestsIn = (db, id) => db.read((sql) => personalBestsOf(sql, id, catalogue));

  test.each([
    ['a heavier weight', 'back_squat', [60, 8], [62.5, 5], { measure: 'weightKg', value: 62.5 }],
    ['more reps at the weight', 'back_squat', [60, 8], [60, 9], { measure: 'estimatedMaxKg', value: 78 }],
    ['more bodyweight reps', 'push_up', [0, 9], [0, 10], { measure: 'reps', value: 10 }],
    ['a longer hold', 'plank', [0, 30], [0, 40], { measure: 'seconds', value: 40 }],
    ['no help at all', 'assisted_pull_up', [5, 8], [0, 3], { measure: 'assistKg', value: 0 }],
    ['the same again', 'back_squat', [60, 8], [60, 8], undefined],
    ['a decline', 'back_squat', [60, 8], [50, 8], undefined],
    ['a light weight for 50 reps', 'back_squat', [100, 5], [60, 50], undefined],
    ['more reps with more help', 'assisted_pull_up', [20, 5], [40, 12], undefined],
    ['a heavy warm-up', 'back_squat', [60, 8], [80, 8, { warmUp: true }], undefined],
  ])('%s', async (_, exerciseId, before, after, best) => {
    const db = await phoneWith([
      logOf(1, { [exerciseId]: [before] }),
      logOf(2, { [exerciseId]: [after] }, { id: 'b' }),
    ]);
    expect(await bestsIn(db, 'b')).toEqual(best ? [{ exerciseId, ...best }] : []);
  });

  test('a first time is none', async () => {
    expect(await bestsIn(await phoneWith([squats(1, 60, 'a')]), 'a')).toEqual([]);
  });

  test('and milestones wait for the end of a first fetch', async () => {
    const db = await phoneWith([squats(1, 50), squats(2, 60, 'b')]);
    await db.write((tx) => historyToFetch.write(tx, { until: '9', remaining: 9, total: 9 }));
    await db.write(saveMilestones);
    expect([await bestsIn(db, 'b'), await reachedBy(db, 'b'), await copies(db)]).toEqual([[], [], []]);
    expect((await loadOverview(db, 0)).milestones).toBeNull();
    await db.write(historyToFetch.clear);
    expect([await bestsIn(db, 'b'), await reachedBy(db, 'b')]).toMatchObject([[{ value: 60 }], [1000]]);
  });
});

describe('exercise charts', () => {
  test('an exercise skipped in one session has no point for that day', async () => {
    const skipped = logOf(2, { back_squat: [], push_up: [[0, 9]] });
    const db = await phoneWith([squats(1, 60), skipped, squats(3, 75), logOf(4, { back_squat: [[90, 0]] })]);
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
    const db = await phoneWith([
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

  test('a hold charts its time, and an assisted lift its least help, down to none', async () => {
    const db = await phoneWith(
      Array.from({ length: 100 }, (_, index) =>
        logOf(index, {
          plank: [[0, 30 + index]],
          assisted_pull_up: [
            [99 - index, 5],
            [100, 8],
          ],
        }),
      ),
    );
    const latest = async (id) =>
      (await chartsOf(db, id)).charts.map(({ measure, points }) => [measure, points.at(-1).value]);
    expect(await latest('plank')).toEqual([['seconds', 129]]);
    expect(await latest('assisted_pull_up')).toEqual([
      ['assistKg', 0],
      ['reps', 8],
    ]);
  });

  test("start with the latest session's first exercise, also when the chosen one was deleted", async () => {
    expect(await chartsOf(await nodeDatabase(), null)).toBeNull();
    const db = await phoneWith([squats(1, 60), logOf(2, { push_up: [[0, 9]], goblet_squat: [[20, 9]] })]);
    const { exerciseId, exercises } = await chartsOf(db, 'gone');
    expect([exerciseId, exercises.map((each) => each.exerciseId)]).toEqual([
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
  expect((await loadWorkCharts(db, ALL_TIME))[0].points.length).toBeLessThanOrEqual(48);
  expect((await chartsOf(db, null)).charts[0].points.length).toBeLessThanOrEqual(48);
  await db.read((sql) => personalBestsOf(sql, logs[0].session.id, catalogue));
  expect(
    plans.filter((step) =>
      /^SCAN (session_totals|totals|exercise_results|records|own|other)\b|AUTOMATIC/.test(step),
    ),
  ).toEqual([]);
}, 60_000);
