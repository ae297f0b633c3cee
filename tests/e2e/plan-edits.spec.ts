import { startWithoutAccount } from './support/account';
import { audit } from './support/audit';
import { button, heading, leaveSummary, rate, shown, start, tick } from './support/journey';
import { onboard } from './support/onboarding';
import { CRAMPED, runAt } from './support/sizes';
import { expect, test } from './support/test';

const row = (scope, label) => scope.getByRole('button', { name: new RegExp(`^${label}`) });
const box = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
const sheet = (page) => page.getByRole('dialog').last();
const slots = (page) => page.getByTestId('plan-slots').filter({ visible: true });
const lifts = (page) => page.getByTestId('planned-lifts');
const tab = (page, name) => page.getByRole('tab', { name }).click();

runAt(CRAMPED);
test.slow();
test.beforeEach(({ page }) => startWithoutAccount(page));

test('a session is edited in every way, stays so after a reload, and goes back to the generated one', async ({
  page,
}) => {
  await onboard(page, { experience: 'New' });
  await button(page, 'Fill my time').scrollIntoViewIfNeeded();
  await audit(page, 'fill-offer', button(page, 'Fill my time'));
  await button(page, 'Fill my time').click();
  await expect(lifts(page)).toContainText('Goblet squat4 × 8–12');
  await button(page, 'Whole rotation').click();
  await audit(page, 'rotation', button(page, 'Edit Session A'));
  await button(page, 'Edit Session B').click();
  await audit(page, 'edit-session', button(page, 'Add an exercise'));

  await button(page, 'Rename').click();
  await page.getByLabel('Session name').fill('After nights');
  await button(page, 'Save').click();
  await expect(heading(page, 'After nights')).toBeVisible();

  await row(slots(page), 'Goblet squat').click();
  await audit(page, 'slot', button(page, 'This hurts'));
  await row(page, 'Sets, range and rest').click();
  await button(page, 'More sets').click({ clickCount: 3 });
  await button(page, 'Lower the top of the range').dblclick();
  await button(page, 'Longer rest').click();
  await audit(page, 'dose', button(page, 'More sets'));
  await button(page, 'Save').click();
  await row(slots(page), 'Goblet squat').click();
  await expect(sheet(page)).toContainText('7 × 8–10 · rest 1:45');
  await row(page, 'Replace').click();
  await audit(page, 'replace', heading(page, 'Replace Goblet squat'));
  await row(sheet(page), 'Dumbbell front squat').click();
  await row(slots(page), 'Dumbbell pullover').click();
  await row(page, 'Remove').click();

  await button(page, 'Add an exercise').click();
  await page.getByLabel('Search', { exact: true }).fill('plank');
  await audit(page, 'picker', heading(page, 'Add an exercise'));
  await row(sheet(page), 'Side plank(?! lift)').click();
  await button(page, 'Change the order').click();
  await button(page, 'Move Dumbbell floor press up').click();
  await audit(page, 'order', shown(page, '1. Dumbbell floor press'));
  await button(page, 'Done').click();
  await button(page, 'Do this one next').click();
  await expect(shown(page, /^Next up/)).toBeVisible();

  await page.goto('/');
  await expect(heading(page, 'After nights')).toBeVisible();
  await expect(lifts(page)).toContainText(
    /^Dumbbell floor press.*Dumbbell front squat7 × 8–10.*Side plank2 × 20–40 s/,
  );
  await expect(lifts(page)).not.toContainText('pullover');

  await button(page, 'Whole rotation').click();
  await row(page, 'Back to the generated plan').click();
  await audit(page, 'reset', button(page, 'Go back'));
  await button(page, 'Go back').click();
  await button(page, 'Back').click();
  await expect(heading(page, 'Session B')).toBeVisible();
  await expect(lifts(page)).toContainText(/^Goblet squat2 × 8–12.*Dumbbell pullover/);
});

test('an own exercise is made, planned, trained and hidden', async ({ page }) => {
  await onboard(page);
  await button(page, 'Edit this session').click();
  await row(slots(page), 'Goblet squat').click();
  await row(page, 'Replace').click();
  await button(page, 'Search the library').click();
  await page.getByLabel('Search', { exact: true }).fill('Sandbag squat');
  await audit(page, 'nothing-found', shown(page, 'Nothing found'));
  await button(page, 'Make your own').click();
  await button(page, 'Save exercise').click();
  await expect(page.getByRole('alert')).toContainText('Pick the closest movement');
  await box(page, 'Squat').click();
  await box(page, 'Dumbbell').click();
  await audit(page, 'own-exercise', page.getByLabel('Name', { exact: true }));
  await button(page, 'Save exercise').click();
  await expect(slots(page)).toContainText('Sandbag squat');
  await button(page, 'Back').click();
  await start(page);
  await tick(page, 1, { weight: 20 });
  await button(page, 'Finish').click();
  await rate(page);
  await leaveSummary(page);
  await expect(lifts(page)).toContainText('Sandbag squat3 × 8–12 · 20 kg');

  await tab(page, 'Settings');
  await row(page, 'Exercise library').click();
  await page.getByLabel('Search', { exact: true }).fill('quads');
  await button(page, 'Filter by kit').click();
  await audit(page, 'library', box(page, 'Made by me'));
  await box(page, 'Made by me').click();
  await row(page.getByTestId('library-results'), 'Sandbag squat').click();
  await audit(page, 'own-sheet', button(page, 'Hide'));
  await button(page, 'Hide').click();
  await button(page, '1 hidden').click();
  await audit(page, 'hidden', heading(page, 'Hidden exercises'));
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await tab(page, 'Home');
  await expect(lifts(page)).toContainText('Goblet squat');
  await tab(page, 'History');
  await row(page, 'Session A').click();
  await expect(shown(page, 'Sandbag squat')).toBeVisible();
});

test('what hurts or is not wanted is left out, also somewhere else, until it is taken back', async ({
  page,
}) => {
  await onboard(page);
  await button(page, 'Edit this session').click();
  await row(slots(page), 'Goblet squat').click();
  await button(page, 'This hurts').click();
  await audit(page, 'where', button(page, 'Knee'));
  await button(page, 'Knee').click();
  await row(slots(page), 'One-arm dumbbell row').click();
  await button(page, 'Not for me').click();
  await audit(page, 'not-for-me', button(page, 'Leave it out'));
  await button(page, 'Leave it out').click();
  await expect(slots(page)).toContainText(/^Dumbbell box squat.*Bent-over dumbbell row/);
  await button(page, 'Back').click();

  await button(page, 'Somewhere else today').click();
  await box(page, 'Bands').click();
  await audit(page, 'elsewhere', button(page, 'Use this kit'));
  await button(page, 'Use this kit').click();
  await expect(lifts(page)).toContainText(/Band chest press.*band row/);
  await expect(lifts(page)).not.toContainText(/Band squat|umbbell/);
  await audit(page, 'home-elsewhere', button(page, 'Usual place'));
  await start(page);
  await tick(page, 1);
  await button(page, 'Finish').click();
  await rate(page);
  await leaveSummary(page);
  await expect(heading(page, 'Session B')).toBeVisible();
  await expect(lifts(page)).toContainText('Dumbbell box squat');

  await tab(page, 'Settings');
  await expect(row(page, 'What to avoid')).toContainText('Knee, 1 exercise');
  await row(page, 'What to avoid').click();
  await audit(page, 'avoid', heading(page, 'What to avoid'));
  await page.getByRole('switch', { name: 'Knee' }).click();
  await button(page, 'Allow One-arm dumbbell row').click();
  await button(page, 'Back').click();
  await tab(page, 'Home');
  await expect(lifts(page)).toContainText(/^Goblet squat.*One-arm dumbbell row/);
});
