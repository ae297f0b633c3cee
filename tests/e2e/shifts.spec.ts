import { startWithoutAccount } from './support/account';
import {
  button,
  goToLift,
  heading,
  leaveSummary,
  plannedLifts,
  rate,
  repsField,
  shown,
  start,
  tick,
  tickBox,
  weightField,
} from './support/journey';
import { onboard } from './support/onboarding';
import { expect, test } from './support/test';

const MINUTE = 60_000;
const dialog = (page) => page.getByRole('dialog');
const row = (page, label) => dialog(page).getByRole('button', { name: new RegExp(`^${label}`) });

async function setUp(page, answers) {
  await page.clock.install();
  await startWithoutAccount(page);
  await onboard(page, answers);
}

async function fromMore(page, label) {
  await button(page, 'More').click();
  await row(page, label).click();
}

async function addExercise(page, name) {
  await fromMore(page, 'Add an exercise');
  await dialog(page).getByRole('searchbox').or(dialog(page).getByRole('textbox')).fill(name);
  await row(page, name).first().click();
  await expect(heading(page, name)).toBeVisible();
}

async function swapTo(page, name) {
  await row(page, name).first().click();
  await expect(dialog(page)).toBeHidden();
}

async function goTo(page, place) {
  await button(page, 'All exercises').click();
  await page.getByRole('radio', { name: place }).click();
  await expect(page.getByRole('radio', { name: place })).toBeChecked();
  await button(page, 'Close').click();
}

test('Called away: the remainder waits a week, and finishing early eases nothing that was not reached', async ({
  page,
}) => {
  await setUp(page);
  await start(page);
  await page.clock.fastForward(5 * MINUTE);
  await tick(page, 1);
  await button(page, 'Called away').click();
  await expect(shown(page, /^Still to do: Goblet squat, /)).toBeVisible();

  await page.clock.fastForward(7 * 24 * 60 * MINUTE);
  await page.goto('/');
  await button(page, 'Resume').click();
  await expect(tickBox(page, 1)).toBeChecked();
  await expect(page.getByRole('timer').or(dialog(page))).toBeHidden();
  await page.clock.fastForward(2 * MINUTE);
  await tick(page, 2);
  await button(page, 'Called away').click();
  await button(page, 'Finish with what I did').click();
  await expect(shown(page, /^2 sets done, 13 not reached\./)).toBeVisible();
  await button(page, 'Too hard').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await button(page, 'Done').click();
  await expect(shown(page, /^7 min$/)).toBeVisible();
  await leaveSummary(page);
  await expect(heading(page, 'Session B')).toBeVisible();
});

test('a warm-up, an added hold with its countdown, an assisted lift, and no rest timer', async ({ page }) => {
  await setUp(page, { location: 'Gym' });
  await start(page);
  await page.getByRole('button', { name: /^Log a warm-up/ }).click();
  await button(page, 'Tick warm-up 1').click();
  await expect(page.getByRole('checkbox', { name: 'Warm-up 1 done' })).toBeChecked();
  await expect(weightField(page, 1)).toHaveValue('40');

  await addExercise(page, 'Wall sit');
  await button(page, 'Time it').click();
  await expect(shown(page, 'Get set')).toBeVisible();
  await page.clock.fastForward(35_000);
  await expect(page.getByRole('alert')).toHaveText('Hold is over');
  await button(page, 'Tick set 1').click();
  await expect(tickBox(page, 1)).toBeChecked();
  await expect(page.getByLabel('Set 1 seconds')).toHaveValue('30');
  await button(page, 'Time it').click();
  await expect(shown(page, 'Get set')).toBeVisible();
  await page.clock.fastForward(15_000);
  await button(page, 'Tick set 2').click();
  await expect(page.getByLabel('Set 2 seconds')).toHaveValue(/^1\d$/);

  await button(page, 'More').click();
  await page.getByRole('switch', { name: /Rest timer/ }).click();
  await button(page, 'Close').click();
  await addExercise(page, 'Assisted pull-up');
  await page.getByLabel('Set 1 help in kg').fill('30');
  await tick(page, 1);
  await expect(shown(page, 'How many more could you have done?')).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
  await button(page, 'Finish').click();
  await expect(shown(page, /^3 sets done, 18 left out\./)).toBeVisible();
  await rate(page);
  await leaveSummary(page);
  expect((await plannedLifts(page)).map(({ name }) => name)).not.toContain('Wall sit');
});

test('swapping back, and Gym, Home, Gym, return everything as it was left', async ({ page }) => {
  await setUp(page, { location: 'Both' });
  await start(page);
  for (const set of [1, 2]) await tick(page, set, { weight: 60, reps: 10 });
  await button(page, 'Swap').click();
  await swapTo(page, 'Front squat');
  await button(page, 'Add a set').click();
  await weightField(page, 1).fill('37.5');
  await goTo(page, 'Home');
  await expect(heading(page, 'Goblet squat')).toBeVisible();
  await goTo(page, 'Gym');
  await expect(heading(page, 'Front squat')).toBeVisible();
  await expect(weightField(page, 2)).toHaveValue('37.5');
  await button(page, 'Swap').click();
  await swapTo(page, 'Back squat');
  await expect(weightField(page, 4)).toHaveValue('60');

  await button(page, 'Swap').click();
  await page.getByRole('checkbox', { name: /^Keep in plan/ }).click();
  await swapTo(page, 'Front squat');
  await button(page, 'All exercises').click();
  await button(page, 'Stop session').click();
  await expect(dialog(page)).toContainText('Front squat stays in your plan in place of Back squat.');
  await button(page, 'Keep going').click();

  await goToLift(page, 'Barbell bench press');
  await button(page, 'More').click();
  await button(page, 'This hurts').click();
  await row(page, 'Shoulder').click();
  await expect(heading(page, 'Instead of Barbell bench press')).toBeVisible();
  await dialog(page).getByRole('button', { name: /×/ }).first().click();
  await expect(heading(page, 'Barbell bench press')).toBeHidden();
});

test('on a small phone the rest covers no row, faults show while typing, and a clock set back adds no rest', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await setUp(page, { experience: 'Experienced', equipment: [] });
  await start(page);
  await repsField(page, 1).fill('101');
  await expect(page.getByRole('alert')).toHaveText(/between 0 and 100/);
  await repsField(page, 1).fill('50');
  await expect(shown(page, /times your usual reps/)).toBeVisible();
  await tick(page, 1, { reps: 10 });
  for (const part of [
    tickBox(page, 2),
    tickBox(page, 4),
    button(page, 'One rep more'),
    shown(page, /^Aim for/),
  ])
    await expect(part).toBeInViewport({ ratio: 0.98 });

  const leftSec = async () =>
    (await page.getByRole('timer').innerText()).split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
  await page.clock.runFor(20_000);
  const before = await leftSec();
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) - 60 * MINUTE);
  await page.clock.runFor(2000);
  await expect.poll(leftSec, { timeout: 5000 }).toBeLessThan(before);
});
