import { button, startWithoutAccount } from './support/account';
import { audit } from './support/audit';
import { heading, leaveSummary, rate, shown, start, tick, weightField } from './support/journey';
import { answerQuestions, onboard } from './support/onboarding';
import { expect, test } from './support/test';

const lifts = (page) => page.getByTestId('planned-lifts');
const targets = (page) => lifts(page).getByText(/^\d × /);
const radio = (page, name) => page.getByRole('radio', { name });
const box = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
const row = (scope, label) => scope.getByRole('button', { name: new RegExp(`^${label}`) });

async function finishJustRight(page) {
  await button(page, 'Finish').click();
  await rate(page);
  await leaveSummary(page);
}

/** One set of the first exercise, rated "just right". */
async function trainOneSet(page, weight) {
  await start(page);
  await tick(page, 1, { weight });
  await finishJustRight(page);
}

async function openSetting(page, label) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await row(page, label).click();
}

async function saveAndGoHome(page) {
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: 'Home' }).click();
}

test.beforeEach(({ page }) => startWithoutAccount(page));

test('check 1: 3 days, 45 min, home and dumbbells give Session A with 5 exercises and no barbell', async ({
  page,
}) => {
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await onboard(page);
  await expect(heading(page, 'Session A')).toBeVisible();
  await expect(lifts(page).getByText(/^[A-Z]/)).toHaveText([
    'Goblet squat',
    'Dumbbell floor press',
    'One-arm dumbbell row',
    'Dumbbell Romanian deadlift',
    'Dumbbell shoulder press',
  ]);
  await start(page);
  await tick(page, 1);
  expect(await page.evaluate(() => window.taps)).toBe(9);
});

test('a gym day, a home day, then a gym day with its targets intact', async ({ page }) => {
  await answerQuestions(page, { location: 'Both' });
  const gym = page.getByRole('group', { name: 'Gym equipment' });
  await box(gym, 'Bodyweight only').click();
  await box(gym, 'Dumbbells').click();
  await button(page, 'Finish').click();

  await trainOneSet(page, '24');
  await radio(page, 'Home').click();
  await expect(radio(page, 'Home')).toBeChecked();
  await expect(heading(page, 'Session B')).toBeVisible();
  await trainOneSet(page, '8');

  await expect(radio(page, 'Home')).toBeChecked();
  await expect(targets(page).first()).toHaveText('3 × 8–12 · 8 kg');
  await radio(page, 'Gym').click();
  await expect(heading(page, 'Session C')).toBeVisible();
  await expect(targets(page).first()).toHaveText('3 × 8–12 · 24 kg');
});

test('a change of place mid-session moves the sets that remain and keeps the one done', async ({ page }) => {
  await onboard(page, { location: 'Both' });
  await start(page);
  await tick(page, 1, { weight: 50 });
  await button(page, 'All exercises').click();
  const sheet = page.getByRole('dialog');
  await radio(sheet, 'Home').click();
  await expect(sheet.getByText('Dumbbell floor press')).toBeVisible();
  await button(sheet, 'Close').click();
  await expect(heading(page, 'Goblet squat')).toBeVisible();
  await expect(page.getByLabel('Back squat set 1 done')).toBeChecked();

  await finishJustRight(page);
  await expect(radio(page, 'Home')).toBeChecked();
  await radio(page, 'Gym').click();
  await expect(lifts(page)).toContainText('Back squat3 × 8–12 · 50 kg');
});

test('an edit from 4 days to 2 keeps the position and the weights', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await onboard(page, { days: 4 });
  await trainOneSet(page, '16');
  await expect(page.getByText('Lower body', { exact: true })).toBeVisible();
  await openSetting(page, 'Edit plan');
  await audit(page, 'edit-plan', row(page, 'Experience'));
  await box(page, 'Bodyweight only').click();
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await row(page, 'Edit plan').click();
  await row(page, 'Days a week').click();
  await radio(page, /^2 days/).click();
  await expect(page.getByText('Next up: Session B · Full body')).toBeVisible();
  await saveAndGoHome(page);
  await expect(heading(page, 'Session B')).toBeVisible();
  await expect(lifts(page)).toContainText('Dumbbell floor press3 × 8–12 · 16 kg each');
  await button(page, 'Whole rotation').click();
  await expect(page.getByRole('group', { name: /^Session / })).toHaveCount(2);
});

test('My weights: listed at setup, corrected in Settings, and the only ones prescribed', async ({ page }) => {
  await answerQuestions(page);
  await row(page, 'My weights').click();
  await box(page, '4 kg').click();
  await page.getByLabel('Other dumbbells (kg)').fill('7,5; 20kg');
  await button(page, 'Done').click();
  await button(page, 'Finish').click();
  await expect(targets(page)).toContainText(['7.5 kg', '7.5 kg', '7.5 kg', '7.5 kg', '4 kg']);

  await openSetting(page, 'My weights');
  const field = page.getByLabel('Other dumbbells (kg)');
  await field.fill('10,12');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('can be read in two ways');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field).toHaveValue('10,12');
  await field.fill('10, 12');
  await saveAndGoHome(page);
  await expect(targets(page)).toContainText(['12 kg', '10 kg', '12 kg', '10 kg', '4 kg']);
});

test('the day’s choices say what they do, last one session, lapse, and leave Start in view', async ({
  page,
}) => {
  await page.clock.install();
  await page.setViewportSize({ width: 360, height: 740 });
  await onboard(page, { location: 'Both', minutes: 90, experience: 'Experienced' });
  await radio(page, 'Home').click();
  await trainOneSet(page, '20');

  await page.clock.fastForward(20 * 86_400_000);
  await box(page, 'Short on time').click();
  await page.clock.fastForward(12 * 3_600_000);
  await expect(box(page, 'Short on time')).not.toBeChecked();

  await page.clock.fastForward(20 * 86_400_000);
  await expect(shown(page, 'Welcome back')).toBeVisible();
  await expect(button(page, 'Find my weights again')).toBeHidden();
  await page.clock.fastForward(20 * 86_400_000);
  await button(page, 'Find my weights again').click();
  await expect(shown(page, /^Each lift will ask/)).toBeVisible();
  await button(page, 'Make today lighter').click();
  await expect(targets(page).first()).toContainText('18 kg');
  await box(page, 'Short on time').click();
  await radio(page, '20 min').click();
  await expect(targets(page)).toHaveCount(3);
  await expect(shown(page, /^Leaves out 5 exercises and 5 sets. A lighter load on 3 lifts/)).toBeVisible();
  await heading(page, 'Ready when you are').scrollIntoViewIfNeeded();
  await audit(page, 'home-day', button(page, 'Start'));
  const { y, height } = await button(page, 'Start').boundingBox();
  expect(y + height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);

  await start(page);
  await expect(weightField(page, 1)).toHaveValue('18');
  await tick(page, 1);
  await finishJustRight(page);
  await expect(targets(page)).toHaveCount(8);
  await expect(targets(page).first()).toContainText('20 kg');
});

test('My weights keeps each list at its place and in its unit', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await answerQuestions(page, { location: 'Both' });
  await row(page, 'My weights').click();
  await box(page, '12 kg').click();
  await button(page, 'Done').click();
  await radio(page, /^Home/).click();
  await row(page, 'My weights').click();
  await expect(box(page, '12 kg')).toBeChecked();
  await box(page, '12 kg').click();
  await button(page, 'Done').click();
  await expect(row(page, 'My weights')).toContainText('Optional');
  await radio(page, /^Both/).click();
  await button(page, 'Finish').click();
  await expect(button(page, 'Start')).toBeVisible();

  // Start comes before the place is on disk, and must still begin at home.
  await radio(page, 'Home').evaluate(async (home) => {
    home.click();
    await Promise.resolve();
    document.querySelector('[aria-label=Start]').click();
  });
  await expect(heading(page, 'Goblet squat')).toBeVisible();
  await tick(page, 1, { weight: '24' });
  await finishJustRight(page);
  await openSetting(page, 'My weights');
  await expect(radio(page, 'Home')).toBeChecked();
  for (const weight of ['8 kg', '16 kg', '30 kg']) await box(page, weight).click();
  await radio(page, 'lb').click();
  await audit(page, 'marked-in', page.getByRole('dialog'));
  await button(page, 'Keep them in kg').click();
  await button(page, 'Save').click();
  await audit(page, 'add-lifted', heading(page, 'Add 24 kg?'));
  await button(page, 'Add').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(targets(page).first()).toContainText('24 kg');

  await radio(page, 'Gym').click();
  await openSetting(page, 'My weights');
  await expect(radio(page, 'Gym')).toBeChecked();
  await radio(page, 'lb').click();
  await button(page, 'Save').click();
  await row(page, 'My weights').click();
  await expect(radio(page, 'lb')).toBeChecked();
  await page.getByLabel('Other plates (lb)').fill('1.25');
  await page.keyboard.press('Enter');
  await button(page, 'Remove a pair of 1.25 lb').click();
  await expect(button(page, 'Remove a pair of 1.25 lb')).toBeDisabled();
  await expect(radio(page, 'Gym')).toBeInViewport();
  await audit(page, 'my-weights', radio(page, 'Gym'));
});
