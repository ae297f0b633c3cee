import { catalogue } from '../support/plans';
import {
  button,
  goToLift,
  heading,
  leaveSummary,
  newUser,
  plannedLifts,
  rate,
  repsField,
  shown,
  start,
  tick,
  tickAll,
  tickBox,
  weightField,
} from './support/journey';
import { expect, test } from './support/test';

const dialog = (page) => page.getByRole('dialog');
const weights = (page) => Promise.all([1, 2, 3].map((set) => weightField(page, set).inputValue()));

async function expectRefused(page, field, text, cause) {
  await field.fill(text);
  await tickBox(page, 1).click();
  await expect(page.getByRole('alert')).toHaveText(cause);
  await expect(field).toHaveValue(text);
  await expect(tickBox(page, 1)).not.toBeChecked();
}

test('check 12: 600 kg cannot be ticked and shows a range error', async ({ page }) => {
  await newUser(page);
  await start(page);
  await expectRefused(page, weightField(page, 1), '600', 'Weight must be between 0 and 500 kg.');
  await page.reload();
  await expect(tickBox(page, 1)).not.toBeChecked();
  await tick(page, 1, { weight: 60 });
});

test('commas and dots both work, and anything else is refused with its cause', async ({ page }) => {
  await newUser(page);
  await start(page);
  for (const [text, cause] of Object.entries({
    '1,2,3': /one decimal mark/,
    '1,000': /1 or 1000/,
    '0.001': /two decimals/,
    '-5': /negative/,
    '1e2': /digits/,
    abc: /digits/,
    '': /Enter the weight/,
  })) {
    await expectRefused(page, weightField(page, 1), text, cause);
  }
  await weightField(page, 1).fill('10');
  await expectRefused(page, repsField(page, 1), '8.5', /whole number/);
  await expectRefused(page, repsField(page, 1), '101', /between 0 and 100/);

  for (const [index, weight] of ['65,5', '65.5', ' 65.5 '].entries())
    await tick(page, index + 1, { weight, reps: 8 });
  await expect.poll(() => weights(page)).toEqual(['65.5', '65.5', '65.5']);
});

test('in pounds the limit is 1102, and 600 after 60 is accepted with a hint', async ({ page }) => {
  await newUser(page, { units: 'lb' });
  await start(page);
  await expectRefused(page, weightField(page, 1), '1103', 'Weight must be between 0 and 1102 lb.');
  await tick(page, 1, { weight: 60 });
  await button(page, 'Finish').click();
  await rate(page);
  await leaveSummary(page);
  await start(page);
  await expect(shown(page, 'Last time: 60 lb × 8')).toBeVisible();
  await tick(page, 1, { weight: 600 });
  await expect(shown(page, /10 times last time/)).toBeVisible();
});

test('check 7: a 90 s rest counts down and vibrates at zero', async ({ page }) => {
  await page.addInitScript(() => {
    window.vibrations = [];
    navigator.vibrate = (pattern) => window.vibrations.push(pattern) > 0;
  });
  const buzzes = () =>
    page.evaluate(() => window.vibrations.filter((pattern) => pattern.includes?.(400)).length);
  await page.clock.install();
  await newUser(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Default rest/ }).click();
  await page.getByRole('radio', { name: /^(90 s|1:30)/ }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await start(page);
  await page.clock.pauseAt(Date.now() + 60_000);
  await tick(page, 1);
  // Frames follow the clock too.
  await page.clock.runFor(50);

  const timer = page.getByRole('timer');
  await expect(timer).toHaveText('1:30');
  await page.clock.runFor(29_950);
  await expect(timer).toHaveText('1:00');
  await button(page, '15 seconds less').click();
  await expect(timer).toHaveText('0:45');
  await button(page, '15 seconds more').click();
  await expect(timer).toHaveText('1:00');
  await page.clock.runFor(59_000);
  expect(await buzzes()).toBe(0);
  await page.clock.runFor(1000);
  await expect(shown(page, 'Rest is over')).toBeVisible();
  expect(await buzzes()).toBe(1);
});

test('check 8: with dumbbells only, Swap on the bench press lists dumbbell and bodyweight pushes', async ({
  page,
}) => {
  await newUser(page);
  await start(page);
  await goToLift(page, 'Dumbbell floor press');
  await tick(page, 1);
  await button(page, 'Swap').click();
  await page.getByRole('button', { name: /^Show all/ }).click();
  await expect(dialog(page)).toBeVisible();
  const rows = await dialog(page).getByRole('button', { name: /×/ }).allInnerTexts();
  expect(rows.length).toBeGreaterThan(5);
  for (const [name, target, ...tags] of rows.map((row) =>
    row.split('\n').filter((line) => /\w/.test(line)),
  )) {
    expect(catalogue.exercises.find((exercise) => exercise.name === name).pattern).toBe('push_h');
    expect(target).toMatch(/^2 × 8–12 · (\d+ kg( each)?|bodyweight)$/);
    expect([['Dumbbells'], ['Bodyweight']]).toContainEqual(tags);
  }

  await page.getByRole('checkbox', { name: /^Keep in plan/ }).click();
  const pushUp = dialog(page).getByRole('button', { name: /^Push-up/ });
  await expect(pushUp).toContainText('Changes Session A, Session B, Session C');
  await pushUp.click();
  await expect(heading(page, 'Push-up')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Dumbbell floor press set 1 done' })).toBeChecked();
  await button(page, 'Finish').click();
  await rate(page);
  await leaveSummary(page);
  expect((await plannedLifts(page))[1].name).toBe('Push-up');
});

test('a barbell lift has steppers, plates, a warm-up, a ceiling meter and a note that comes back', async ({
  page,
}) => {
  await newUser(page, { location: 'Gym' });
  await start(page);
  await weightField(page, 1).fill('100');
  await button(page, 'More weight').click();
  expect(await weights(page)).toEqual(['102.5', '102.5', '102.5']);
  await expect(shown(page, '20 + 20 + 1.25 kg, on the 20 kg bar')).toBeInViewport();
  await expect(shown(page, /^20 kg × 10, /)).toBeVisible();
  for (let step = 0; step < 4; step++) await button(page, 'One rep more').click();
  await tick(page, 1);
  await expect(page.getByRole('img', { name: '1 of 3 sets at the top' })).toBeVisible();
  await button(page, 'Less weight').click();
  expect(await weights(page)).toEqual(['102.5', '100', '100']);
  for (const set of [2, 3]) await tick(page, set, { reps: 12 });
  await expect(shown(page, 'Top of the range')).toBeVisible();

  await page.getByRole('button', { name: /^Add a note/ }).click();
  await page.getByLabel('Note', { exact: true }).fill('Pins on <b>7</b>');
  await button(page, 'Close').click();
  await button(page, 'Finish').click();
  await rate(page);
  await leaveSummary(page);
  await start(page);
  await expect(shown(page, 'Pins on <b>7</b>')).toBeVisible();
  await expect(shown(page, 'Stepped up')).toBeVisible();
  await expect(shown(page, 'Last time: 102.5 kg × 12 · 100 kg × 12, 12')).toBeVisible();
});

test('sets can be added and removed, and a skipped exercise taken back', async ({ page }) => {
  await newUser(page);
  await start(page);
  await button(page, 'Add a set').click();
  await expect(tickBox(page, 4)).toBeVisible();
  await repsField(page, 4).fill('5');
  await button(page, 'More').click();
  await page.getByRole('button', { name: /^Remove a set/ }).click();
  await expect(tickBox(page, 4)).toBeHidden();
  await button(page, 'Add a set').click();
  await expect(repsField(page, 4)).toHaveValue('8');

  await button(page, 'Skip exercise').click();
  await expect(heading(page, 'Dumbbell floor press')).toBeVisible();
  await goToLift(page, 'Goblet squat');
  await button(page, 'Do it after all').click();
  await expect(button(page, 'Tick set 1')).toBeVisible();
  await tickAll(page);
  await expect(button(page, 'Next exercise')).toBeVisible();
});

test('Finish saves a change to a ticked set, and goes back to one that it cannot read', async ({ page }) => {
  await newUser(page);
  await start(page);
  for (const set of [1, 2]) await tick(page, set, { reps: 12 });
  await repsField(page, 1).fill('9');
  await repsField(page, 2).fill('900');
  await goToLift(page, 'Dumbbell floor press');
  await button(page, 'Finish').click();
  await expect(page.getByRole('alert')).toHaveText(/between 0 and 100/);
  await expect(page.getByRole('alert')).toBeInViewport();
  await repsField(page, 2).fill('10');
  await button(page, 'Finish').click();
  await button(page, 'Too easy').click();
  await expect(shown(page, /× 9, 10/)).toBeVisible();
});
