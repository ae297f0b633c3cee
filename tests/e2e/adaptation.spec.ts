import { describeChange } from '@/core/adapt/describe';
import { finishSession } from '@/core/adapt/finish';
import { planSession } from '@/core/plan/today';
import { stateWith } from '@/tools/replay/profile';
import { changeLine } from '@/utils/liftText';

import { button, leaveSummary, newUser } from './support/journey';
import {
  chooseRating,
  expectHomeToFollowRules,
  expectSummary,
  confirmRating,
  logAsPerformed,
  performNext,
  exactly,
  checklistRow,
} from './support/ratedSession';
import { expect, test } from './support/test';

/** What `newUser` answers by default. */
const USER = stateWith({
  goal: 'muscle',
  experience: 'some',
  daysPerWeek: 3,
  sessionMinutes: 45,
  units: 'kg',
  places: { home: { equipment: ['dumbbells'] } },
});
const SESSION_A = planSession(USER, { place: 'home' }).exercises;
const nameOf = (id) => USER.catalogue.get(id).name;
const plannedLifts = (page) => page.getByTestId('planned-lifts');

test.beforeEach(async ({ page }) => {
  await newUser(page);
});

async function train(page, rating, effort) {
  const performed = performNext(USER, 'home', effort);
  await logAsPerformed(page, USER, performed);
  await chooseRating(page, USER, performed, rating);
}

for (const { exerciseId } of SESSION_A) {
  const { name, harderId } = USER.catalogue.get(exerciseId);

  test(`check 4: ${name} at the top of its range is pre-ticked for "too easy" and gets harder`, async ({
    page,
  }) => {
    await train(page, 'easy', (lift) => ({ reps: lift.exerciseId === exerciseId ? 12 : 10 }));
    await expect(page.getByRole('checkbox', { checked: true })).toHaveText(new RegExp(`^${name}`));
    await confirmRating(page);

    await expect(page.getByText(`${name} → ${nameOf(harderId)}`).filter({ visible: true })).toBeVisible();
    await button(page, 'Whole rotation').click();
    await expect(exactly(page, nameOf(harderId)).first()).toBeVisible();
    await expect(exactly(page, name)).toHaveCount(0);
  });
}

test('check 4: one tap takes 5% more weight in place of the variation', async ({ page }) => {
  await train(page, 'easy', (_, index) => (index === 0 ? { reps: 12, weightKg: 40 } : { reps: 10 }));
  await button(page, 'Goblet squat: Use 42 kg each instead').click();
  await expect(exactly(page, '40 → 42 kg each')).toBeVisible();
  await confirmRating(page);
  await expect(plannedLifts(page)).toContainText('Goblet squat3 × 8–12 · 42 kg each');
});

test('check 5: after "too hard" only the exercise left ticked is eased', async ({ page }) => {
  await train(page, 'hard', () => ({ reps: 6 }));
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(5);
  const others = SESSION_A.filter(({ exerciseId }) => exerciseId !== 'dumbbell_bench_press');
  for (const { exerciseId } of others) await checklistRow(page, nameOf(exerciseId)).click();
  await confirmRating(page);

  await expect(plannedLifts(page)).toContainText('Dumbbell bench press3 × 8–12 · 9 kg each');
  await expect(exactly(page, 'Eased')).toHaveCount(1);
  await button(page, 'Whole rotation').click();
  for (const { exerciseId, targetWeightKg } of others) {
    const row = exactly(page, nameOf(exerciseId)).first().locator('..');
    await expect(row).toContainText(`${targetWeightKg} kg each`);
  }
});

test('check 6: 12 reps on every set and "just right" adds weight and resets to 8 reps', async ({ page }) => {
  await train(page, 'right', (_, index) => ({ reps: index === 0 ? 12 : 10 }));
  await expect(exactly(page, 'Add weight: 12 → 13 kg each, and start again at 8 reps.')).toBeVisible();
  await leaveSummary(page);

  await button(page, 'Start').click();
  await expect(page.getByRole('heading', { name: 'Goblet squat' })).toBeVisible();
  await expect(page.getByLabel('Set 1 weight in kg')).toHaveValue('13');
  await expect(page.getByLabel('Set 1 reps')).toHaveValue('8');
});

test('through 12 sessions of mixed ratings, every screen agrees with the rules', async ({ page }) => {
  test.setTimeout(480_000);
  const ratings = 'right easy hard easy right hard hard right easy easy hard right'.split(' ');
  let state = USER;
  for (const [day, rating] of ratings.entries()) {
    await expectHomeToFollowRules(page, state, 'home');
    const performed = performNext(state, 'home', ({ repMin, repMax, targetWeightKg }, index) => ({
      reps: [repMax, repMin + 1, repMin - 2, repMax - 1][(day + index) % 4],
      weightKg: targetWeightKg + ((day + index) % 7 === 6 ? 2 : 0),
    }));
    await logAsPerformed(page, state, performed);
    const finished = finishSession(state, performed, await chooseRating(page, state, performed, rating));
    const told = finished.changes.map((change) => ({
      change,
      text: describeChange(change, state.catalogue, 'kg'),
    }));
    state = finished.state;

    if (rating !== 'right') {
      for (const { text } of told)
        await expect(checklistRow(page, text.name).locator('..')).toContainText(text.headline);
      await button(page, 'Done').click();
    }
    await expectSummary(page);
    for (const { change, text } of told) {
      await expect(exactly(page, changeLine(change, text))).toBeVisible();
      if (text.notice) await expect(exactly(page, text.notice).first()).toBeVisible();
    }
    await leaveSummary(page);
    for (const { change, text } of told) {
      await expect(page.getByText(changeLine(change, text)).filter({ visible: true })).toBeVisible();
      await expect(exactly(page, text.reason)).toBeVisible();
    }
  }
  await expectHomeToFollowRules(page, state, 'home');
});
