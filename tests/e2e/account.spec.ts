import type { Page } from '@playwright/test';

import { button, EMAIL, fillCredentials, PASSWORD, signIn, signUp } from './support/account';
import { onboard } from './support/onboarding';
import { expect, test } from './support/test';

const onboarding = (page: Page) => page.getByRole('progressbar', { name: 'Setup progress' });
const settingsTab = (page: Page) => page.getByRole('tab', { name: 'Settings' });

async function linkPrintedBy(server) {
  await expect.poll(server.output).toContain('#token=');
  return server
    .output()
    .match(/http\S+#token=[\w-]+/g)
    .at(-1);
}

async function deleteAccount(page: Page) {
  await settingsTab(page).click();
  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
}

/** Whether any file that the page has stored holds this text. */
const storedOnDevice = (page: Page, text: string) =>
  page.evaluate(async (wanted) => {
    const holds = async (entry) => {
      if (entry.kind === 'file') return (await (await entry.getFile()).text()).includes(wanted);
      for await (const child of entry.values()) if (await holds(child)) return true;
      return false;
    };
    return holds(await navigator.storage.getDirectory());
  }, text);

test('mistakes on Welcome are named beside their field, and the text stays', async ({
  page,
  request,
  server,
}) => {
  await request.post('/auth/register', { data: { email: EMAIL, password: PASSWORD } });
  await page.goto('/history');
  await fillCredentials(page, 'nurse@', 'short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter an address like name@example.com.',
    'Use at least 8 characters.',
  ]);

  await fillCredentials(page, ' Nurse@Example.com ', 'not my password');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('already has an account');
  await button(page, 'I already have an account').click();
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('do not match');
  await button(page, 'Show password').click();
  await expect(page.getByLabel('Password', { exact: true })).toHaveJSProperty('type', 'text');

  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await server.stop();
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await server.start();
  await page.getByLabel('Password', { exact: true }).press('Enter');
  await expect(onboarding(page)).toBeVisible();
});

test('a link signs in once, only on a press, and lets a new password be set', async ({
  page,
  server,
  newPhone,
}) => {
  await page.goto('/');
  await page.getByLabel('E-mail', { exact: true }).fill(EMAIL);
  await button(page, 'Send me a link instead').click();
  await expect(page.getByText('Look in the server’s terminal')).toBeVisible();
  const link = await linkPrintedBy(server);

  const scanner = await newPhone();
  await scanner.goto(link);
  await expect(button(scanner, 'Sign in here')).toBeVisible();

  // A link opens in a new tab, beside the one that asked for it.
  const tab = await page.context().newPage();
  await tab.goto(link);
  await button(tab, 'Sign in here').click();
  await button(tab, 'Set a password').click();
  await tab.getByLabel('New password').fill(PASSWORD);
  await button(tab, 'Save password').click();
  await button(tab, 'Continue').click();
  await expect(onboarding(tab)).toBeVisible();

  await button(scanner, 'Sign in here').click();
  await expect(scanner.getByRole('alert')).toContainText('expired or was already used');
  await button(scanner, 'Back to sign-in').click();
  await signIn(scanner);
  await expect(onboarding(scanner)).toBeVisible();
});

test('a link for another account takes the place of the one that is signed in', async ({
  page,
  server,
  request,
}) => {
  await signUp(page);
  await onboard(page);
  await request.post('/auth/magic-link', { data: { email: 'porter@example.com' } });
  await page.goto(await linkPrintedBy(server));
  await expect(page.getByText(`${EMAIL} is signed in here`)).toBeVisible();
  await button(page, 'Sign in here').click();
  await button(page, 'Continue').click();
  await expect(onboarding(page)).toBeVisible();
});

test('the browser keeps the sign-in only encrypted, under a key that cannot be read', async ({ page }) => {
  await signUp(page);
  const stored = await page.evaluate(async () => {
    const done = (request) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('signIn'));
    const [{ key, data }] = await done(database.transaction('signIn').objectStore('signIn').getAll());
    return {
      extractable: key.extractable,
      text: new TextDecoder().decode(data) + JSON.stringify(localStorage),
    };
  });
  expect(stored.extractable).toBe(false);
  expect(stored.text).not.toMatch(/nurse|token/);
  await page.reload();
  await expect(onboarding(page)).toBeVisible();
});

test('a second tab waits, and carries on when the first is closed', async ({ page }) => {
  await signUp(page);
  const tab = await page.context().newPage();
  await tab.goto('/');
  await expect(tab.getByText('The app is open in another tab')).toBeVisible();
  await page.close();
  await expect(onboarding(tab)).toBeVisible();
});

test('an unknown address leads back into the app', async ({ page }) => {
  await page.goto('/no-such-page');
  await button(page, 'Open the app').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await expect(page).toHaveTitle('Shift Workout Planner');
});

test('deleting the account needs the server, and then leaves nothing on either side', async ({
  page,
  server,
}) => {
  await signUp(page);
  await onboard(page);
  await server.stop();
  await deleteAccount(page);
  await expect(page.getByRole('alert')).toContainText(/not deleted.*could not be reached/);
  expect(await storedOnDevice(page, 'daysPerWeek')).toBe(true);

  await server.start();
  await button(page, 'Delete').click();
  await expect(page.getByText('Your account and its data have been deleted.')).toBeVisible();
  await expect.poll(() => storedOnDevice(page, 'daysPerWeek')).toBe(false);
  await signUp(page);
  await expect(onboarding(page)).toBeVisible();
});

test('an account deleted elsewhere and made again starts empty on this phone too', async ({
  page,
  newPhone,
}) => {
  await signUp(page);
  await onboard(page);
  const other = await newPhone();
  await signIn(other);
  await deleteAccount(other);
  await expect(button(other, 'Create account')).toBeVisible();

  await page.reload();
  await expect(page.getByText('You were signed out')).toBeVisible();
  await signUp(page);
  await expect(onboarding(page)).toBeVisible();
});

test('many people can sign in and out in one browser', async ({ page }) => {
  for (let person = 1; person <= 8; person++) {
    await signUp(page, `nurse${person}@example.com`);
    await onboard(page);
    await settingsTab(page).click();
    await page.getByRole('button', { name: /^Sign out/ }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(button(page, 'Sign in')).toBeVisible();
    if (person % 4 === 0) await page.reload();
  }
  await signIn(page, 'nurse1@example.com');
  await expect(settingsTab(page)).toBeVisible();
});
