import { killRounds } from './support/kills';
import {
  button,
  goToLift,
  heading,
  leaveSummary,
  newUser,
  plannedLifts,
  repsField,
  shown,
  start,
  tick,
  tickAll,
  tickBox,
  weightField,
} from './support/journey';
import { expect, test } from './support/test';

test('3 sets, a swap and a half-typed row are all there 14 hours after a kill', async ({ page }) => {
  await newUser(page);
  await start(page);
  await tickAll(page, { reps: 9 });
  await button(page, 'Next exercise').click();
  await button(page, 'Swap').click();
  await page.getByRole('button', { name: /^Show all/ }).click();
  await page.getByRole('button', { name: /^Push-up/ }).click();
  await expect(heading(page, 'Push-up')).toBeVisible();
  await weightField(page, 1).fill('2,');
  await repsField(page, 1).fill('1');
  // Writes run in order, so the typing is on disk once this one shows.
  await button(page, 'Skip rest').click();
  await expect(page.getByRole('timer')).toBeHidden();

  await page.clock.setFixedTime(Date.now() + 14 * 3_600_000);
  await page.goto('/');
  await expect(heading(page, 'This session is still open')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Push-up')).toBeVisible();
  await expect(weightField(page, 1)).toHaveValue('2,');
  await expect(repsField(page, 1)).toHaveValue('1');
  await goToLift(page, 'Goblet squat');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('a session left open and then finished ends at its last set', async ({ page }) => {
  await newUser(page);
  await start(page);
  await page.clock.setFixedTime(Date.now() + 20 * 60_000);
  await tick(page, 1);
  await page.clock.setFixedTime(Date.now() + 14 * 3_600_000);
  await page.goto('/');
  await page.getByRole('dialog').getByRole('button', { name: 'Finish and rate' }).click();
  await button(page, 'Just right').click();
  await expect(shown(page, '20 min')).toBeVisible();
});

test('going back after 2 sets leaves Resume on Home, and the timer survives a relaunch', async ({ page }) => {
  await newUser(page);
  await start(page);
  for (const set of [1, 2]) await tick(page, set);
  await page.goBack();
  await button(page, 'Resume').click();
  await expect(tickBox(page, 2)).toBeChecked();

  await page.reload();
  await expect(page.getByRole('timer')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Resume')).toBeVisible();
});

test('a kill on the rating screen opens there, and the rating applies once', async ({ page }) => {
  await newUser(page, { location: 'Gym' });
  await start(page);
  await tickAll(page, { weight: 100, reps: 12 });
  await button(page, 'Finish').click();
  await expect(heading(page, 'How was it?')).toBeVisible();
  await page.goto('/');
  await button(page, 'Too easy').click();
  await button(page, 'Done').click();
  await expect(heading(page, 'Session A done')).toBeVisible();
  await page.reload();
  await leaveSummary(page);
  await expect(heading(page, 'Session B')).toBeVisible();
  expect((await plannedLifts(page))[0].target).toBe('3 × 8–12 · 105 kg');
});

test('killing the browser at random moments loses no set, pause or edit of the past that was shown', async ({
  server,
}) => {
  const rounds = Number(process.env.KILLS ?? 5);
  test.setTimeout(rounds * 60_000);
  const { sets, sessions, pauses, edits } = await killRounds(server.url, rounds, 2027);
  expect(Math.min(sets, pauses, edits)).toBeGreaterThan(0);
  console.log(
    `${rounds} kills over ${sessions} sessions: all ${sets} sets, ${pauses} pauses and ${edits} edits that were shown were kept`,
  );
});
