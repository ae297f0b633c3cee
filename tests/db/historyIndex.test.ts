import fc from 'fast-check';

import { removing } from '@/core/model/edits';
import { volumeKg } from '@/core/model/session';
import { logEdits } from '@/core/session/records';
import { MILESTONES_KG } from '@/core/stats/milestones';
import { MAX_POINTS, periodsBetween } from '@/core/stats/series';
import { readExerciseSeries, readWorkSeries } from '@/db/historyCharts';
import { BLOCK_MS } from '@/db/historyIndex';
import { readMilestones } from '@/db/historyMilestones';
import { readAllTimeTotals } from '@/db/historyTotals';

import { logOf, saveLogs } from '../support/history';
import { nodeDatabase } from '../support/nodeDatabase';

const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
const aSet = fc.tuple(fc.integer({ min: 0, max: 200 }), fc.integer({ min: 0, max: 20 }));
const aSession = fc.record({
  startedAt: fc.integer({ min: 0, max: 5 }).map((halves) => (halves * BLOCK_MS) / 2),
  sets: fc.array(aSet, { maxLength: 3 }),
  fate: fc.constantFrom('kept', 'kept', 'deleted', 'reopened', 'stopped'),
});

function versionsOf(log, fate) {
  const { session } = log;
  const later = {
    kept: [],
    deleted: removing('session', [session.id]),
    reopened: logEdits({ ...log, session: { ...session, status: 'in_progress', reopened: true } }),
    stopped: logEdits({ ...log, session: { ...session, status: 'abandoned', reopened: true } }),
  }[fate].filter(({ entity }) => entity === (fate === 'deleted' ? 'session' : 'sessionEnd'));
  return [logEdits(log), later].flatMap((edits, index) =>
    edits.map(({ entity, id, record }) => ({
      entity,
      entityId: id,
      op: record ? 'upsert' : 'delete',
      payload: record,
      updatedAt: index + 1,
      writeId: 'w',
    })),
  );
}

test('totals and milestones follow from the sets, in whatever order records arrive', async () => {
  const arrival = fc.array(aSession, { maxLength: 8 }).chain((sessions) => {
    const logs = sessions.map(({ startedAt, sets }, index) =>
      logOf(startedAt, { squat: sets }, { id: `s${index}` }),
    );
    const versions = logs.flatMap((log, index) => versionsOf(log, sessions[index].fate));
    const listed = logs.filter(
      (log, index) => log.sets.length > 0 && ['kept', 'stopped'].includes(sessions[index].fate),
    );
    return fc.tuple(
      fc.constant(listed),
      fc.shuffledSubarray(versions, { minLength: versions.length }),
      fc.integer({ min: 1, max: 9 }),
    );
  });
  await fc.assert(
    fc.asyncProperty(arrival, async ([listed, versions, pageSize]) => {
      const db = await nodeDatabase();
      for (let from = 0; from < versions.length; from += pageSize) {
        await db.write((tx) => tx.receive(versions.slice(from, from + pageSize)));
      }
      const inOrder = [...listed].sort((a, b) => a.session.startedAt - b.session.startedAt);
      const volumes = inOrder.map((log) => volumeKg(log.sets));
      expect(await db.read(readAllTimeTotals)).toMatchObject({
        sessions: listed.length,
        sets: sum(listed.map((log) => log.sets.length)),
        volumeKg: sum(volumes),
      });
      expect((await db.read(readMilestones)).map((each) => each.sessionId)).toEqual(
        MILESTONES_KG.map(
          (kg) => inOrder.find((_, index) => sum(volumes.slice(0, index + 1)) >= kg)?.session.id ?? null,
        ),
      );
      await db.close();
    }),
    { seed: 7, numRuns: 60 },
  );
});

test('a crowded chart gives each period its mean volume and its best lift', async () => {
  const days = fc.sample(fc.tuple(fc.integer({ min: 1, max: 9000 }), fc.integer({ min: 1, max: 200 })), {
    seed: 7,
    numRuns: 300,
  });
  const db = await nodeDatabase();
  await saveLogs(
    db,
    days.map(([at, kg]) => logOf(at, { squat: [[kg, 10]] })),
  );
  const inRange = days.filter(([at]) => at >= 2000 && at < 8000).sort((a, b) => a[0] - b[0]);
  const periods = periodsBetween(inRange[0][0], inRange.at(-1)[0])
    .map(([from, to]) => inRange.filter(([at]) => at >= from && at < to))
    .filter((period) => period.length > 0);
  expect(inRange.length).toBeGreaterThan(MAX_POINTS);

  expect(await db.read((sql) => readWorkSeries(sql, 'volumeKg', [2000, 8000]))).toEqual(
    periods.map((period) => ({
      at: period.at(-1)[0],
      sessions: period.length,
      place: 'home',
      value: expect.closeTo(sum(period.map(([, kg]) => kg * 10)) / period.length),
    })),
  );
  expect(await db.read((sql) => readExerciseSeries(sql, 'squat', 'weightKg', [2000, 8000]))).toEqual(
    periods.map((period) => {
      const [at, value] = period.reduce((best, day) => (day[1] > best[1] ? day : best));
      return { at, value, sessions: period.length, place: 'home' };
    }),
  );
});

test('a set logged in an open session does not touch History', async () => {
  const db = await nodeDatabase();
  const commits = [];
  db.onCommit(({ topics }) => commits.push(topics.has('history')));
  const log = logOf(0, { squat: [[60, 8]] }, { status: 'in_progress' });
  await saveLogs(db, [log]);
  await saveLogs(db, [{ ...log, session: { ...log.session, status: 'completed' } }]);
  expect(commits).toEqual([false, true]);
});
