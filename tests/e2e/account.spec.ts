import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';

import { createApi } from '@/services/api/client';

import { note } from '../server/support/records';
import {
  button,
  EMAIL,
  expectSynced,
  fillCredentials,
  linkPrintedBy,
  PASSWORD,
  signIn,
  signUp,
} from './support/account';
import { buildIsKept } from './support/offline';
import { onboard } from './support/onboarding';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const NOTE = 'Seat at pin 7';
const onboarding = (page: Page) => page.getByRole('progressbar', { name: 'Setup progress' });
const settingsTab = (page: Page) => page.getByRole('tab', { name: 'Settings' });

async function deleteAccount(page: Page) {
  await settingsTab(page).click();
  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
}

/** All that the page has stored, as text: its files, its web storage, and the vault decrypted. */
const storedOnDevice = (page: Page) =>
  page.evaluate(async () => {
    const textOf = async (entry) => {
      if (entry.kind === 'file') return (await entry.getFile()).text();
      let text = '';
      for await (const child of entry.values()) text += await textOf(child);
      return text;
    };
    const done = (request) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const vault = await done(indexedDB.open('signIn'));
    const [sealed] = await done(vault.transaction('signIn').objectStore('signIn').getAll());
    const opened =
      sealed && (await crypto.subtle.decrypt({ name: 'AES-GCM', iv: sealed.iv }, sealed.key, sealed.data));
    const files = await textOf(await navigator.storage.getDirectory());
    return files + JSON.stringify([localStorage, sessionStorage]) + new TextDecoder().decode(opened);
  });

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
  await expect(tab.getByText(`${EMAIL} has no account yet.`)).toBeVisible();
  await button(tab, 'Create account').click();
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
  await button(page, 'Create account').click();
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

test('an unknown or closed address leads to Welcome, which links to the privacy page', async ({ page }) => {
  await page.goto('/no-such-page');
  await button(page, 'Open the app').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await expect(page).toHaveTitle('Shift Workout Planner');

  await page.goto('/paywall');
  await expect(button(page, 'Create account')).toBeVisible();
  await buildIsKept(page);
  const opening = page.context().waitForEvent('page');
  await button(page, 'Privacy and terms').click();
  await expect((await opening).getByRole('heading', { level: 1 })).toHaveText('Privacy and terms');
});

test('a deletion whose reply is lost is found out, and leaves nothing on either phone or the server', async ({
  page,
  server,
  newPhone,
}) => {
  const traces = [EMAIL, NOTE, 'daysPerWeek'];
  const onServer = () =>
    readdirSync(server.dataDir)
      .map((name) => readFileSync(join(server.dataDir, name), 'latin1'))
      .join();
  await signUp(page);
  await onboard(page);
  const { token } = await (
    await page.request.post('/auth/login', { data: { email: EMAIL, password: PASSWORD } })
  ).json();
  await createApi({ baseURL: server.url }, token).push({ changes: [note('squat', NOTE)] });
  await page.reload();
  await expectSynced(page);
  const other = await newPhone();
  await signIn(other);
  await expectSynced(other);
  for (const phone of [page, other]) expect(await storedOnDevice(phone)).toContain(NOTE);
  expect(await storedOnDevice(other)).toContain(EMAIL);
  await other.goto('about:blank');

  await page.route('**/account', (route) => route.abort());
  await deleteAccount(page);
  await expect(page.getByText('Your account was not deleted')).toBeVisible();

  await page.route('**/account', (route) => route.fetch().then(() => route.abort()));
  await page.route('**/auth/was-deleted', (route) => route.abort());
  await button(page, 'Delete').click();
  await expect(page.getByText('Could not confirm the deletion')).toBeVisible();
  await page.unroute('**/auth/was-deleted');
  await expect(page.getByText('Your account and its data have been deleted.')).toBeVisible();

  await other.goto('/');
  await expect(other.getByText('This account was deleted')).toBeVisible();
  for (const trace of traces) {
    expect(onServer()).not.toContain(trace);
    for (const phone of [page, other]) await expect.poll(() => storedOnDevice(phone)).not.toContain(trace);
  }
  await signUp(other);
  await expect(onboarding(other)).toBeVisible();
});

test('many people can sign in and out in one browser', async ({ page }) => {
  for (let person = 1; person <= 7; person++) {
    await signUp(page, `nurse${person}@example.com`);
    await button(page, 'Use another account').click();
    await expect(button(page, 'Sign in')).toBeVisible();
  }
  await signIn(page, 'nurse1@example.com');
  await expect(onboarding(page)).toBeVisible();
});

test('a browser that cannot store files says so before an account is made', async ({ page, context }) => {
  await context.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'UnknownError'));
  });
  await page.goto('/');
  await fillCredentials(page, EMAIL, PASSWORD);
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('private tab');
  const login = await page.request.post('/auth/login', { data: { email: EMAIL, password: PASSWORD } });
  expect(login.status()).toBe(401);
});
