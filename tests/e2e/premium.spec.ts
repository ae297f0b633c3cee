import { logOf } from '../support/history';
import { expectSynced, signIn } from './support/account';
import { chart, openTab, sessionRows, startTrial, trialOffer, userWith } from './support/history';
import { button, heading, newUser, shown, train } from './support/journey';
import { buildIsKept } from './support/offline';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const DAY_MS = 86_400_000;
const RETRY = 'The store did not answer. Check your connection and try again.';
const pressed = () => [
  logOf(Date.now() - 7 * DAY_MS, {
    dumbbell_bench_press: [
      [20, 10],
      [22, 6],
    ],
  }),
];

async function reopenAfter(page, days) {
  await page.clock.setSystemTime(Date.now() + days * DAY_MS);
  await page.goto('/progress');
}

test('check 9: a free user gets a lock card with the trial offer, and the chart once the trial starts', async ({
  page,
}) => {
  await newUser(page);
  await train(page, { valuesFor: () => ({ weight: 12, reps: 10 }) });
  await openTab(page, 'Progress');
  await expect(chart(page, 'Total volume per session')).toBeVisible();
  await expect(trialOffer(page)).toBeVisible();
  await expect(chart(page, 'Best weight')).toBeHidden();

  await trialOffer(page).click();
  await expect(page.getByRole('radio', { name: /Monthly.*\$4\.99/ })).toBeChecked();
  await page.getByRole('radio', { name: /Yearly.*\$39\.99/ }).click();
  await expect(shown(page, /14-day free trial.*takes no money/)).toBeVisible();
  await button(page, 'Start free trial').click();

  await expect(chart(page, 'Best weight')).toHaveAccessibleName(/12 kg/);
  await expect(chart(page, 'Estimated 1RM')).toHaveAccessibleName(/16 kg/);
  await expect(trialOffer(page)).toBeHidden();
});

test('check 10: Premium stays unlocked after 2 days offline', async ({ page, context, server }) => {
  await userWith(page, server, pressed());
  await startTrial(page);
  await buildIsKept(page);
  await context.setOffline(true);
  await reopenAfter(page, 2);

  await expect(chart(page, 'Best weight')).toBeVisible();
  // Whether there is a trend yet depends on the weekday. Either way it is not locked.
  await expect(shown(page, /^Against Mon|^Weekly trends show when/)).toBeVisible();
  await openTab(page, 'History');
  await sessionRows(page).click();
  await expect(shown(page, '6 reps × 22 kg each')).toBeVisible();
});

test('Premium lapses after 3 days of grace, stays so with the clock set back, and deletes nothing', async ({
  page,
  context,
  server,
}) => {
  await userWith(page, server, pressed());
  await startTrial(page);
  await buildIsKept(page);
  await context.setOffline(true);
  const lockCard = button(page, 'See Premium: Charts for each exercise');

  await reopenAfter(page, 16.9);
  await expect(chart(page, 'Best weight')).toBeVisible();
  await reopenAfter(page, 17.1);
  await expect(lockCard).toBeVisible();
  await expect(chart(page, 'Total volume per session')).toBeVisible();
  await reopenAfter(page, 0);
  await expect(lockCard).toBeVisible();

  // By the server's clock the trial has only begun, so those were wrong jumps, which its answer undoes.
  await context.setOffline(false);
  await expect(chart(page, 'Best weight')).toHaveAccessibleName(/22 kg each/);
});

test('Restore brings Premium to a second phone', async ({ page, server, newPhone }) => {
  await userWith(page, server, pressed());
  const second = await newPhone();
  await signIn(second);
  await openTab(second, 'Settings');
  const restore = second.getByRole('button', { name: /^Restore purchases/ });
  await restore.click();
  await expect(shown(second, 'This account has no active subscription to restore.')).toBeVisible();

  await startTrial(page);
  await openTab(page, 'Home');
  await expectSynced(page);
  await restore.click();
  await expect(shown(second, 'Premium trial')).toBeVisible();
  await expect(second.getByRole('button', { name: /^Subscribe/ })).toBeHidden();
});

test('a store that refuses or hangs gives a retry message, and Premium never waits for it', async ({
  page,
  context,
  server,
}) => {
  await userWith(page, server, pressed());
  await openTab(page, 'Progress');
  await trialOffer(page).click();
  await context.route('**/sync/**', (route) => route.fulfill({ status: 500 }));
  await button(page, 'Start free trial').click();
  await expect(shown(page, RETRY)).toBeVisible();
  await context.unroute('**/sync/**');
  await button(page, 'Start free trial').click();
  await expect(heading(page, 'By exercise')).toBeVisible();

  await context.route(/\/(sync|health|catalogue)/, () => undefined);
  await page.goto('/paywall');
  await expect(shown(page, 'Premium trial')).toBeVisible();
});

test('the store’s last answer goes once it is no longer true', async ({ page, context, server }) => {
  await userWith(page, server, pressed());
  await openTab(page, 'Settings');
  const nothing = shown(page, 'This account has no active subscription to restore.');
  await page.getByRole('button', { name: /^Restore purchases/ }).click();
  await expect(nothing).toBeVisible();
  await page.getByRole('button', { name: /^Subscribe/ }).click();

  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await context.route('**/health', (route) => answered.then(() => route.continue()));
  await button(page, 'Start free trial').click();
  await expect(shown(page, RETRY)).toBeVisible({ timeout: 15_000 });
  answer();
  await expect(shown(page, 'Premium trial')).toBeVisible();
  await expect(shown(page, RETRY)).toBeHidden();
  await button(page, 'Back').click();
  await expect(shown(page, 'Premium trial')).toBeVisible();
  await expect(nothing).toBeHidden();
});
