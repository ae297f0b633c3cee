import {
  button,
  EMAIL,
  expectSynced,
  fillCredentials,
  PASSWORD,
  signIn,
  signUp,
  startWithoutAccount,
} from './support/account';
import { openTab, sessionRows, startTrial } from './support/history';
import { shown, train } from './support/journey';
import { buildIsKept } from './support/offline';
import { onboard } from './support/onboarding';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const row = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}`) });

test('with no server, a set is ticked within 10 taps, and an account made later takes it all along', async ({
  page,
  server,
  newPhone,
}) => {
  await page.goto('/');
  await buildIsKept(page);
  await server.stop();
  await page.reload();
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => globalThis.taps++, true);
  });
  await startWithoutAccount(page);
  await onboard(page, { equipment: [] });
  await expect(row(page, 'Start')).toBeVisible();
  await expect(page.getByText(/Offline|sync/i)).toBeHidden();
  await row(page, 'Start').click();
  const ticks = page.getByRole('checkbox', { name: /^Set \d/ });
  await ticks.first().click();
  await expect(ticks.first()).toBeChecked();
  expect(await page.evaluate(() => globalThis.taps)).toBeLessThanOrEqual(10);

  await page.goBack();
  await startTrial(page);
  await openTab(page, 'Settings');
  await expect(shown(page, 'Your training is on this phone alone')).toBeVisible();
  await server.start();
  await row(page, 'Make an account').click();
  await fillCredentials(page, EMAIL, PASSWORD);
  await button(page, 'Create account').click();
  // The open session carries on where it was.
  await expect(ticks.first()).toBeChecked();
  await page.goBack();
  await expectSynced(page);

  const second = await newPhone();
  await signIn(second);
  await openTab(second, 'Settings');
  await expect(shown(second, 'Premium trial')).toBeVisible();
  await openTab(second, 'Home');
  await row(second, 'Resume').click();
  await expect(second.getByRole('checkbox', { name: /^Set 1/ })).toBeChecked();
});

test('signing in to an account with its own training keeps both histories, and asks which plan', async ({
  page,
  newPhone,
}) => {
  const first = await newPhone();
  await signUp(first);
  await onboard(first, { days: 2, minutes: 20 });
  await train(first);
  await expectSynced(first);

  await startWithoutAccount(page);
  await onboard(page, { days: 4, minutes: 20 });
  await train(page);
  await openTab(page, 'Settings');
  await row(page, 'Sign in').click();
  await fillCredentials(page, EMAIL, PASSWORD);
  await button(page, 'Sign in').last().click();
  await expect(row(page, 'My account’s plan')).toContainText('2 days');
  await page.reload();
  await row(page, 'This phone’s plan').click();
  await expectSynced(page);

  await first.reload();
  for (const phone of [page, first]) {
    await openTab(phone, 'History');
    await expect(sessionRows(phone)).toHaveCount(2);
    await openTab(phone, 'Settings');
    await expect(row(phone, 'Edit plan')).toContainText('4 days');
  }
});
