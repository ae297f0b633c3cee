import { planSession } from '@/core/session/planned';
import { editPlan, finishSetup } from '@/services/plan/setup';
import { startSession } from '@/services/session/logging';
import { loadTrainingState } from '@/services/training/state';
import { newTrainee } from '@/tools/trainee/trainee';

import { PLAN_EDITS } from '../support/edits/plan';
import { nodeDatabase } from '../support/nodeDatabase';
import { inputsFor } from '../support/plans';

async function setUp() {
  const db = await nodeDatabase();
  await finishSetup(db, {
    inputs: inputsFor(),
    units: 'lb',
    racks: { home: { units: 'lb', dumbbells: [10, 25] } },
  });
  return db;
}

test('setup stores the answers, the units and the weights', async () => {
  const { profile, preferences } = await loadTrainingState(await setUp());
  expect(profile).toMatchObject(inputsFor());
  expect(preferences).toMatchObject({ units: 'lb', racks: { home: { dumbbells: [10, 25] } } });
});

test('an edit writes only the answers that differ', async () => {
  const db = await setUp();
  const stamps = () => db.read((sql) => sql.all('SELECT id, write_id FROM records ORDER BY entity, id'));
  const before = await stamps();
  await editPlan(db, inputsFor({ daysPerWeek: 2 }));
  const written = (await stamps()).filter((row, index) => row.write_id !== before[index].write_id);
  expect(written.map(({ id }) => id)).toEqual(['daysPerWeek']);
  expect((await loadTrainingState(db)).plan.templates).toHaveLength(2);
});

test('every edit can be stored, and all those that touch different things hold together', async () => {
  const db = await nodeDatabase();
  const inputs = inputsFor({ location: 'both', daysPerWeek: 4, sessionMinutes: 60 });
  await finishSetup(db, { inputs, units: 'kg', racks: {} });
  const made = [];
  for (const edit of PLAN_EDITS) {
    if (made.some(({ touches }) => touches.some((touch) => edit.touches.includes(touch)))) continue;
    expect([edit.name, await edit.holds(db)]).toEqual([edit.name, false]);
    await edit.make(db);
    made.push(edit);
  }
  expect(made.length).toBeGreaterThan(15);
  for (const edit of made) expect([edit.name, await edit.holds(db)]).toEqual([edit.name, true]);
});

test('the estimate follows the pace of the sessions that were logged', async () => {
  const places = { home: { equipment: ['dumbbells'] } };
  const trainee = await newTrainee({
    goal: 'muscle',
    experience: 'some',
    daysPerWeek: 1,
    sessionMinutes: 45,
    units: 'kg',
    places,
  });
  const next = async () => planSession(await trainee.state(), { place: 'home' });
  expect((await next()).estimatedMinutes).toBe(36);
  for (let session = 0; session < 2; session++) {
    const { exercises } = await next();
    await startSession(trainee.db, { place: 'home' });
    for (const { exerciseId, targetWeightKg } of exercises.flatMap((lift) => Array(3).fill(lift))) {
      trainee.clock.now += 180_000;
      await trainee.tick(exerciseId, { weightKg: targetWeightKg, reps: 10 });
    }
    await trainee.finish({ rating: 'right' });
  }
  // Fifteen sets, three minutes apart, and the warm-up.
  expect(Math.abs((await next()).estimatedMinutes - 50)).toBeLessThanOrEqual(2);
});
