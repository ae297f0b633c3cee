import { logOf } from '../support/history';
import { expectSynced, signIn } from './support/account';
import { chart, openTab, sessionRows, startTrial, tile, trialOffer, userWith } from './support/history';
import {
  button,
  heading,
  leaveSummary,
  newUser,
  rate,
  shown,
  start,
  tick,
  tickBox,
  train,
} from './support/journey';
import { expect, test } from './support/test';

const DAY_MS = 86_400_000;
const daysAgo = (days) => Date.now() - days * DAY_MS;

async function liftOnce(page, weight, reps) {
  await start(page);
  await tick(page, 1, { weight, reps });
  await button(page, 'Finish').click();
  await rate(page);
}

test('check 11: the 1,000 kg milestone shows on the summary and in Progress', async ({ page }) => {
  await newUser(page);
  await liftOnce(page, 60, 10);
  await expect(shown(page, '1,000 kg lifted')).toBeHidden();
  await leaveSummary(page);
  await openTab(page, 'Progress');
  await expect(shown(page, '600 kg so far')).toBeVisible();

  await openTab(page, 'Home');
  await liftOnce(page, 40, 10);
  await expect(shown(page, '1,000 kg lifted')).toBeVisible();
  await leaveSummary(page);
  await openTab(page, 'Progress');
  await expect(shown(page, '1,000 kg lifted').locator('..')).toContainText(/Reached \d+ \w+ \d{4}/);
});

test('an empty History says so, and the latest session can be reopened from it', async ({ page }) => {
  await newUser(page);
  await openTab(page, 'History');
  await expect(heading(page, 'No sessions yet – start your first one')).toBeVisible();
  await button(page, 'Go to your next session').click();
  await train(page, { valuesFor: () => ({ weight: 10, reps: 10 }) });

  await openTab(page, 'History');
  await expect(sessionRows(page)).toHaveAccessibleName(/^Session A, .*, 1,500 kg, Just right$/);
  await sessionRows(page).click();
  await expect(shown(page, '3 sets · 30 reps')).toHaveCount(5);
  await expect(trialOffer(page, 'Every set of a session')).toBeVisible();
  await expect(shown(page, '10 reps × 10 kg')).toHaveCount(0);
  await page.getByRole('button', { name: /^Reopen/ }).click();
  await expect(tickBox(page, 1)).toBeChecked();
  await page.goto('/history');
  await expect(heading(page, 'No sessions yet – start your first one')).toBeVisible();
});

test('deleting asks first, then volume and milestones drop on both phones', async ({
  page,
  server,
  newPhone,
}) => {
  const stopped = { status: 'abandoned', rating: null };
  await userWith(page, server, [
    logOf(daysAgo(3), { back_squat: [[60, 10]] }),
    logOf(daysAgo(2), { back_squat: [[50, 10]] }, stopped),
  ]);
  const second = await newPhone();
  await signIn(second);
  await openTab(second, 'Progress');
  await expect(shown(second, '1,000 kg lifted')).toBeVisible();

  await openTab(page, 'History');
  await expect(tile(page, 'Volume (kg)')).toHaveText('1,100');
  await page.getByRole('button', { name: /500 kg, Stopped$/ }).click();
  await button(page, 'Delete session').click();
  await button(page, 'Keep it').click();
  await button(page, 'Delete session').click();
  const address = page.url();
  await button(page, 'Delete').dblclick();
  await expect(sessionRows(page)).toHaveCount(1);
  await expect(tile(page, 'Volume (kg)')).toHaveText('600');
  await openTab(page, 'Home');
  await expectSynced(page);

  await second.reload();
  await expect(shown(second, '600 kg so far')).toBeVisible();
  await second.goto(address);
  await button(second, 'Go to History').click();
  await expect(sessionRows(second)).toHaveCount(1);
});

test('pounds and a fixed rest, once chosen in Settings, hold everywhere', async ({ page, server }) => {
  await userWith(page, server, [logOf(daysAgo(8), { back_squat: [[135 * 0.45359237, 20]] })]);
  await startTrial(page);
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: /^Edit plan/ })).toContainText(
    'Build muscle · Some experience 3 days · 45 min · Home',
  );
  await page.getByRole('radio', { name: 'lb' }).click();
  await page.getByRole('button', { name: /^Default rest/ }).click();
  await page.getByRole('radio', { name: '45 s' }).click();
  await expect(page.getByRole('button', { name: /^Default rest/ })).toContainText('45 s');

  const expectPounds = async (text) => {
    await expect(page.getByRole('main')).toContainText(text);
    // Only a milestone keeps its kilograms, with the pounds beside them.
    await expect(page.getByRole('main')).not.toContainText(/[ (]kg(?! \([\d,]+ lb\))/);
  };
  await openTab(page, 'Progress');
  await expectPounds('1,000 kg (2,205 lb) lifted');
  await expect(chart(page, 'Estimated 1RM')).toHaveAccessibleName(/189 lb/);
  await openTab(page, 'History');
  await expectPounds('2,700 lb');
  await sessionRows(page).click();
  await expectPounds('20 reps × 135 lb');
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expectPounds(/lb each/);
  await start(page);
  await tick(page, 1);
  await expect(shown(page, /^0:4\d$/)).toBeVisible();
});

test('a chart has no point for a skipped exercise, and reads out the point that is touched', async ({
  page,
  server,
}) => {
  await page.clock.setFixedTime('2026-03-31T12:00Z');
  const days = { '01-01': [[50, 8]], '01-11': [[60, 8]], '02-15': [], '03-30': [[70, 8]] };
  await userWith(
    page,
    server,
    Object.entries(days).map(([day, back_squat]) =>
      logOf(`2026-${day}T12:00Z`, { back_squat, push_up: [[0, 9]] }),
    ),
  );
  await startTrial(page);
  const best = chart(page, 'Best weight');
  const { width } = await best.boundingBox();
  // The skipped day is in the middle, and the nearest point to just left of it is 11 January.
  await best.tap({ position: { x: width / 2, y: 60 } });
  await expect(best.locator('..')).toContainText('60 kgSun 11 Jan 2026');

  await page
    .getByRole('radiogroup', { name: 'Exercise range' })
    .getByRole('radio', { name: '4 weeks' })
    .click();
  await expect(best).toHaveAccessibleName('Best weight chart. 70 kg, Mon 30 Mar 2026, Home.');
  await page.getByRole('button', { name: /Choose an exercise/ }).click();
  await page.getByRole('radio', { name: /^Push-up/ }).click();
  await expect(chart(page, 'Most reps in a set')).toHaveAccessibleName(/9 reps/);
  await expect(best).toBeHidden();
});

test('a long History loads as it is scrolled, keeps few rows mounted, and keeps its place', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await userWith(
    page,
    server,
    Array.from({ length: 200 }, (_, index) => logOf(daysAgo(index + 1), { back_squat: [[index + 1, 1]] })),
  );
  await openTab(page, 'History');
  await expect(tile(page, 'Sessions')).toHaveText('200');
  await expect(sessionRows(page).first()).toHaveAccessibleName(/, 1 kg,/);
  expect(await sessionRows(page).count()).toBeLessThanOrEqual(60);
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', { name: /, 200 kg,/ })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 45_000 });
  expect(await sessionRows(page).count()).toBeLessThan(100);

  const row = (kg) => page.getByRole('button', { name: new RegExp(`, ${kg} kg,`) });
  await row(197).click({ trial: true });
  const place = await row(197).boundingBox();
  await row(197).click();
  await expect(button(page, 'Delete session')).toBeVisible();
  await page.clock.fastForward('06:00');
  await button(page, 'Back').click();
  // The list measures its rows again over the next few frames.
  await page.waitForTimeout(500);
  expect(await row(197).boundingBox()).toEqual(place);
  await row(197).click();
  await button(page, 'Delete session').click();
  await button(page, 'Delete').click();
  await expect(row(196)).toBeInViewport();
  await expect(row(197)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(row(197)).toBeInViewport();
});
