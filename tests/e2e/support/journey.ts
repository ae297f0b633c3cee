import { expect } from '@playwright/test';

import { button, signUp } from './account';
import { onboard } from './onboarding';

export { button };
export const tickBox = (page, set) => page.getByRole('checkbox', { name: `Set ${set} done`, exact: true });
export const weightField = (page, set) => page.getByLabel(new RegExp(`^Set ${set} weight`));
export const repsField = (page, set) => page.getByLabel(`Set ${set} reps`, { exact: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
/** Text on the screen in view. The screens under it stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

/** Signs up, onboards and ends on Home. */
export async function newUser(page, answers = {}) {
  await signUp(page);
  await onboard(page, answers);
  await expect(button(page, 'Start')).toBeVisible();
}

/** Home's exercise rows, as `{ name, target, marker }`. A target reads "3 × 8–12 · 10 kg each". */
export async function plannedLifts(page) {
  const rows = page.getByTestId('planned-lifts').locator('> div');
  await expect(rows.first()).toBeVisible();
  return (await rows.allInnerTexts()).map((text) => {
    const [name, target, marker] = text.split('\n').filter((line) => /\w/.test(line));
    return { name, target, marker };
  });
}

export async function start(page) {
  await button(page, 'Start').click();
  await expect(tickBox(page, 1)).toBeVisible();
}

/** Ticks one row, after typing whichever of `weight` and `reps` is given. */
export async function tick(page, set, { weight, reps } = {}) {
  if (weight !== undefined) await weightField(page, set).fill(String(weight));
  if (reps !== undefined) await repsField(page, set).fill(String(reps));
  await tickBox(page, set).click();
  await expect(tickBox(page, set)).toBeChecked();
}

/** Ticks every row of the exercise on the screen. */
export async function tickAll(page, values = {}) {
  const sets = await page.getByRole('checkbox', { name: /^Set \d+ done$/ }).count();
  for (let set = 1; set <= sets; set++) await tick(page, set, values);
}

export async function goToLift(page, name) {
  await button(page, 'All exercises').click();
  await page
    .getByRole('dialog')
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(heading(page, name)).toBeVisible();
}

/** From the first exercise to Rate Session. `valuesFor(name, index)` may give `{ weight, reps }` for all its sets. */
export async function logSession(page, valuesFor = () => ({})) {
  const position = shown(page, /^Exercise \d+ of \d+$/);
  const count = Number((await position.textContent()).split(' ').at(-1));
  for (let index = 0; index < count; index++) {
    await expect(position).toHaveText(`Exercise ${index + 1} of ${count}`);
    await tickAll(page, valuesFor(await page.getByRole('heading', { level: 1 }).innerText(), index));
    await button(page, index + 1 < count ? 'Next exercise' : 'Finish and rate').click();
  }
  await expect(heading(page, 'How was it?')).toBeVisible();
}

/** From Rate Session to the summary, accepting the suggested ticks. */
export async function rate(page, label = 'Just right') {
  await button(page, label).click();
  if (label !== 'Just right') await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: /^Session \w done$/ })).toBeVisible();
}

export async function leaveSummary(page) {
  await button(page, 'Done').click();
  await expect(button(page, 'Start')).toBeVisible();
}

/** A whole session from Home back to Home. */
export async function train(page, { rating = 'Just right', valuesFor } = {}) {
  await start(page);
  await logSession(page, valuesFor);
  await rate(page, rating);
  await leaveSummary(page);
}
