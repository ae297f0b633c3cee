import { editPlan, finishSetup } from '@/services/plan/setup';
import { loadTrainingState } from '@/services/training/state';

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

test('setup stores the profile, the plan that it names, the units and the weights', async () => {
  const { profile, plan, preferences } = await loadTrainingState(await setUp());
  expect(profile).toMatchObject({ ...inputsFor(), planId: plan.id });
  expect(preferences).toMatchObject({ units: 'lb', racks: { home: { dumbbells: [10, 25] } } });
});

test('an edit makes a new plan, and the same edit again makes none', async () => {
  const db = await setUp();
  await editPlan(db, inputsFor({ daysPerWeek: 2 }));
  const { plan } = await loadTrainingState(db);
  expect(plan).toMatchObject({ version: 2, templateCount: 2 });
  await editPlan(db, inputsFor({ daysPerWeek: 2 }));
  expect((await loadTrainingState(db)).plan).toEqual(plan);
});
