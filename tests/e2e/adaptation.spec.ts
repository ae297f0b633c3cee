import { startWithoutAccount } from './support/account';
import {
  button,
  goToLift,
  heading,
  leaveSummary,
  logSession,
  plannedLifts,
  rate,
  repsField,
  shown,
  start,
  tick,
  tickAll,
  weightField,
} from './support/journey';
import { answerQuestions } from './support/onboarding';
import { expect, test } from './support/test';

// Muscle, some experience, dumbbells at home: 3 × 8–12. The goblet squat's first guess is 12 kg.
async function atHome(page, { beforeFinish = async () => {} } = {}) {
  await startWithoutAccount(page);
  await answerQuestions(page);
  await beforeFinish();
  await button(page, 'Finish').click();
  await expect(button(page, 'Start')).toBeVisible();
}

const question = (page) => page.getByRole('radiogroup', { name: 'How many more could you have done?' });
const answer = (page, label) => question(page).getByRole('radio', { name: label, exact: true }).click();
const row = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
const kgOf = ({ target }) => Number(/([\d.]+) kg/.exec(target)[1]);

async function finishWith(page, rating = 'Just right') {
  await button(page, 'Finish').click();
  await rate(page, rating);
}

test('check 4: a lift with every set at the top is pre-ticked for "too easy", and gets harder', async ({
  page,
}) => {
  await atHome(page);
  const before = await plannedLifts(page);
  await start(page);
  await logSession(page, (_, index) => (index < 2 ? { reps: 12 } : {}));
  await button(page, 'Too easy').click();
  for (const [index, { name }] of before.entries())
    await expect(row(page, name)).toBeChecked({ checked: index < 2 });
  await expect(shown(page, '→ Dumbbell front squat, 8 kg each, 8 reps')).toBeVisible();
  await expect(shown(page, 'One dumbbell becomes two, so each is lighter.')).toBeVisible();
  await expect(shown(page, 'Stay at 12 kg, aim for 9 reps').first()).toBeVisible();

  await button(page, 'Dumbbell floor press: Other options').click();
  await button(page, 'Dumbbell floor press: Use 11 kg each, 8 reps').click();
  await expect(shown(page, '10 → 11 kg each, 8 reps')).toBeVisible();
  await button(page, 'Done').click();
  await expect(heading(page, 'Session A done')).toBeVisible();
  await leaveSummary(page);
  const [squat, press, ...others] = await plannedLifts(page);
  expect(squat).toEqual({ name: 'Dumbbell front squat', target: '3 × 8–12 · 8 kg each', marker: 'Harder' });
  expect(press).toEqual({ name: 'Dumbbell floor press', target: '3 × 8–12 · 11 kg each', marker: 'Harder' });
  expect(others.slice(0, 2)).toEqual(before.slice(2, 4));
});

test('check 5: "too hard" with all but one unticked eases only that one', async ({ page }) => {
  await atHome(page);
  const before = await plannedLifts(page);
  await start(page);
  await logSession(page, () => ({ reps: 7 }));
  await button(page, 'Too hard').click();
  for (const { name } of before.slice(1)) await row(page, name).click();
  await button(page, 'Done').click();
  await expect(heading(page, 'Session A done')).toBeVisible();
  await leaveSummary(page);
  const [eased, ...others] = await plannedLifts(page);
  expect(eased).toMatchObject({ name: 'Dumbbell box squat', marker: 'Eased' });
  expect(kgOf(eased)).toBeLessThan(12);
  expect(others.slice(0, 3)).toEqual(before.slice(1, 4));
});

test('check 6: 12 on every set and "just right" says to add weight, and asks for 8 reps at more, in either unit', async ({
  page,
}) => {
  await atHome(page);
  await start(page);
  await expect(shown(page, 'Aim for 8. Hit 12 on every set and the weight goes up.')).toBeVisible();
  await tickAll(page, { reps: 12 });
  await finishWith(page);
  await expect(shown(page, /add weight/)).toHaveCount(1);
  await expect(shown(page, '12 → 13 kg, 8 reps')).toHaveCount(1);
  await leaveSummary(page);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: /^(lb|Pounds)/ }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(shown(page, 'Goblet squat: 26.5 → 30 lb, 8 reps')).toBeVisible();
  await start(page);
  await expect(weightField(page, 1)).toHaveValue('30');
  await expect(repsField(page, 1)).toHaveValue('8');
});

test('a lifter twice as strong as the guess has the weight by the second outing', async ({ page }) => {
  await atHome(page);
  await start(page);
  // Their 12-rep weight is 24 kg. Each "10+" adds a third: 12, 16, 21.
  for (const [set, label, nextKg] of [
    [1, '10+', '16'],
    [2, '10+', '21'],
  ]) {
    await tick(page, set);
    await answer(page, label);
    await expect(weightField(page, set + 1)).toHaveValue(nextKg);
  }
  await tick(page, 3);
  await answer(page, '6–9');
  await goToLift(page, 'Dumbbell floor press');
  // The other guesses follow in part: this one was 10 kg.
  await expect(weightField(page, 1)).toHaveValue(/^1[4-7]$/);
  await finishWith(page);
  // 21 kg for 16 reps is 21 × 46 / 42 = 23 kg for 12.
  await expect(shown(page, '12 → 23 kg, 8 reps')).toBeVisible();
  await leaveSummary(page);

  await start(page);
  await tick(page, 1);
  await answer(page, '3–5');
  await tick(page, 2);
  await expect(question(page)).toBeHidden();
  await expect(weightField(page, 3)).toHaveValue('23');
  await tick(page, 3);
  await finishWith(page);
  await leaveSummary(page);

  await start(page);
  await expect(repsField(page, 1)).toHaveValue('9');
  await tick(page, 1);
  await expect(question(page)).toBeHidden();
});

test('a lifter half as strong as the guess is led down with no question', async ({ page }) => {
  await atHome(page);
  await start(page);
  // Their 12-rep weight is 6 kg. No rep at a weight means 30 / 40 of it for 10 reps: 12, 9, 6.
  await tick(page, 1, { reps: 0 });
  await expect(question(page)).toBeHidden();
  await expect(weightField(page, 2)).toHaveValue('9');
  await tick(page, 2, { reps: 0 });
  await expect(weightField(page, 3)).toHaveValue('6');
  await tick(page, 3);
  await answer(page, '1–2');
  await finishWith(page);
  await expect(shown(page, '12 → 6 kg, 9 reps')).toBeVisible();
  await leaveSummary(page);
  const [squat, press] = await plannedLifts(page);
  expect(squat).toMatchObject({ target: '3 × 8–12 · 6 kg', marker: 'Fitted to you' });
  expect(kgOf(press)).toBeLessThan(8);
});

test('someone who knows their weights gives them in onboarding, or by tapping a lift on Home', async ({
  page,
}) => {
  async function give(weight, reps, expected) {
    await page.getByLabel(/^Weight \(/).fill(weight);
    await page.getByLabel('Reps', { exact: true }).fill(reps);
    await expect(shown(page, `Next time: ${expected}`)).toBeVisible();
    await button(page, 'Save').click();
  }
  await atHome(page, {
    async beforeFinish() {
      await page.getByRole('button', { name: /^I know my weights/ }).click();
      await page.getByRole('button', { name: /^Goblet squat/ }).click();
      await give('24', '10', '24 kg, 10 reps');
      await button(page, 'Done').click();
    },
  });
  await page.getByRole('button', { name: /^Dumbbell floor press/ }).click();
  // 30 kg for 5 reps is 30 × 35 / 42 = 25 kg for 12.
  await give('30', '5', '25 kg each, 8 reps');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await plannedLifts(page)).slice(0, 2).map(kgOf)).toEqual([24, 25]);
  await start(page);
  await tick(page, 1);
  await expect(question(page)).toBeHidden();
});
