import fc from 'fast-check';

import { blankLog } from '@/core/past/mend';
import { MILESTONES_KG } from '@/core/stats/milestones';
import { dayEnd, weekStart } from '@/core/stats/week';
import { readAll } from '@/db/records';
import { loadExerciseCharts, loadWorkCharts } from '@/services/history/charts';
import { logPastSession, mendSession } from '@/services/history/mending';
import { loadOverview } from '@/services/history/overview';
import { deleteSession, loadHistoryPage, undoDeletion } from '@/services/history/sessions';

import { phoneWith } from '../support/history';
import { catalogue } from '../support/plans';

const TODAY = new Date(2026, 2, 6).getTime();
const HOUR_MS = 3_600_000;
const sum = (items, read) => items.reduce((total, item) => total + read(item), 0);

const aDate = fc
  .oneof(fc.integer({ min: -40 * 24, max: 23 }), fc.integer({ min: -400 * 24, max: 40 * 24 }))
  .map((hours) => TODAY + hours * HOUR_MS);
const aSet = fc.record({
  exerciseId: fc.constantFrom('back_squat', 'back_squat', 'push_up', 'plank', 'assisted_pull_up'),
  weightKg: fc.oneof(
    fc.constant(0),
    fc.integer({ min: 1, max: 1200 }).map((quarters) => quarters / 4),
  ),
  reps: fc.integer({ min: 0, max: 30 }),
});
const anAct = fc.record({
  kind: fc.constantFrom('log', 'log', 'add', 'change', 'remove', 'redate', 'delete', 'undo'),
  session: fc.nat(),
  row: fc.nat(),
  at: aDate,
  set: aSet,
});

/** Does one act in the app and in `truth`, a plain list of what the user would say that they did. */
async function perform(db, truth, { kind, session, row, at, set }, step) {
  const kept = truth.sessions.filter(({ deleted }) => !deleted);
  const target = kept[session % kept.length];
  const held = target?.sets[row % target.sets.length];
  const mendOf = ({ id, exerciseId }, sessionId, shown) => ({
    sets: [{ id, exerciseId, sessionExerciseId: `${sessionId}.${exerciseId}`, shown }],
  });
  const shown = { weightKg: set.weightKg, reps: set.reps };
  const added = { ...set, id: `set${step}` };

  if (kind === 'undo') {
    if (truth.lastDeleted) truth.lastDeleted.deleted = false;
    await undoDeletion(db);
  } else if (kind === 'log' || !target) {
    const id = `s${100 + step}`;
    truth.sessions.push({ id, at, sets: [added] });
    await logPastSession(
      db,
      blankLog({ id, name: id, focus: '', place: 'home', startedAt: at }),
      mendOf(added, id, shown),
    );
  } else if (kind === 'delete') {
    truth.lastDeleted = Object.assign(target, { deleted: true });
    await deleteSession(db, target.id);
  } else if (kind === 'redate') {
    target.at = at;
    await mendSession(db, target.id, { startedAt: at });
  } else if (kind === 'add' || !held) {
    target.sets.push(added);
    await mendSession(db, target.id, mendOf(added, target.id, shown));
  } else {
    target.sets = target.sets.flatMap((each) =>
      each !== held ? each : kind === 'change' ? { ...held, ...shown } : [],
    );
    await mendSession(db, target.id, mendOf(held, target.id, kind === 'change' ? shown : null));
  }
}

function workIn(sessions) {
  const sets = sessions.flatMap((session) => session.sets);
  const weighed = ({ exerciseId, weightKg }) =>
    ['back_squat', 'push_up'].includes(exerciseId) && weightKg > 0;
  const others = sets.filter((set) => !weighed(set));
  return {
    sets: sets.length,
    volumeKg: sum(sets.filter(weighed), (set) => set.weightKg * set.reps),
    bodyweightSets: others.length,
    bodyweightReps: sum(others, (set) => (set.exerciseId === 'plank' ? 0 : set.reps)),
    heldSec: sum(others, (set) => (set.exerciseId === 'plank' ? set.reps : 0)),
  };
}

async function expectTotals(db, truth) {
  const listed = truth.sessions
    .filter(({ deleted, sets }) => !deleted && sets.length > 0)
    .sort((a, b) => a.at - b.at);
  const totals = (sessions) => ({ sessions: sessions.length, ...workIn(sessions) });
  const between = (from, until) => listed.filter(({ at }) => at >= from && at < until);

  const page = await loadHistoryPage(db, null);
  expect(page.allTime).toEqual(totals(listed));
  expect(page.sessions).toMatchObject(
    listed.map((each) => ({ id: each.id, startedAt: each.at, ...workIn([each]) })).reverse(),
  );

  const { week, earlierWeeks, comparedThrough, milestones } = await loadOverview(db, TODAY);
  expect(week).toEqual(totals(between(weekStart(TODAY), dayEnd(TODAY))));
  earlierWeeks.forEach((earlier, index) => {
    const until = new Date(2026, 2, new Date(comparedThrough).getDate() + 1 - 7 * (index + 1)).getTime();
    expect(earlier).toEqual(totals(between(weekStart(TODAY, -1 - index), until)));
  });

  const reachedAt = MILESTONES_KG.map(
    (kg) => listed.find((_, index) => workIn(listed.slice(0, index + 1)).volumeKg >= kg)?.at ?? null,
  );
  const copies = await db.read((sql) => readAll(sql, 'milestone'));
  expect(milestones.map((each) => each.reachedAt)).toEqual(reachedAt);
  expect(
    MILESTONES_KG.map((kg) => copies.find((copy) => copy.thresholdKg === kg)?.reachedAt ?? null),
  ).toEqual(reachedAt);

  const range = [0, dayEnd(TODAY)];
  const pointsOf = (charts, measure) =>
    charts.find((each) => each.measure === measure)?.points.map(({ at, value }) => [at, value]) ?? [];
  const expected = (read) =>
    between(...range)
      .map((each) => [each.at, read(each)])
      .filter(([, value]) => value > 0);
  const work = await loadWorkCharts(db, range);
  for (const measure of ['volumeKg', 'bodyweightReps', 'heldSec'])
    expect(pointsOf(work, measure)).toEqual(expected((each) => workIn([each])[measure]));
  const squat = await loadExerciseCharts(db, { catalogue, chosenId: 'back_squat', range });
  expect(squat?.exerciseId === 'back_squat' ? pointsOf(squat.charts, 'weightKg') : []).toEqual(
    expected(({ sets }) =>
      Math.max(...sets.map((set) => (set.exerciseId === 'back_squat' && set.reps > 0 ? set.weightKg : 0))),
    ),
  );
}

test('after any mix of edits, back-dating, deletion and undo, every total is the sum of the sets', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anAct, { minLength: 10, maxLength: 25 }), async (acts) => {
      const db = await phoneWith([]);
      const truth = { sessions: [] };
      for (const [step, act] of acts.entries()) {
        await perform(db, truth, act, step);
        await expectTotals(db, truth);
      }
      await db.close();
    }),
    { seed: 14, numRuns: 30 },
  );
}, 60_000);
