import { editPlan, finishSetup } from '@/services/plan/setup';
import { loadTrainingState } from '@/services/training/state';

import { nodeStore } from '../support/nodeStore';
import { inputsFor } from '../support/plans';

async function setUp() {
  const store = await nodeStore();
  await finishSetup(store, {
    inputs: inputsFor(),
    units: 'lb',
    racks: { home: { units: 'lb', dumbbells: [10, 25] } },
  });
  return store;
}

test('setup stores the profile, the plan that it names, the units and the weights', async () => {
  const { profile, plan, preferences } = await loadTrainingState(await setUp());
  expect(profile).toMatchObject({ ...inputsFor(), planId: plan.id });
  expect(preferences).toMatchObject({ units: 'lb', racks: { home: { dumbbells: [10, 25] } } });
});

test('an edit makes a new plan, and the same edit again makes none', async () => {
  const store = await setUp();
  await editPlan(store, inputsFor({ daysPerWeek: 2 }));
  const { plan } = await loadTrainingState(store);
  expect(plan).toMatchObject({ version: 2, templateCount: 2 });
  await editPlan(store, inputsFor({ daysPerWeek: 2 }));
  expect((await loadTrainingState(store)).plan).toEqual(plan);
});
