import { expect, type Page } from '@playwright/test';

import type { TestServer } from './server';

export const EMAIL = 'nurse@example.com';
export const PASSWORD = 'night shift 42';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export async function fillCredentials(page: Page, email: string, password: string) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

async function enter(page: Page, email: string, action: string, switchToIt: string) {
  if (page.url() === 'about:blank') await page.goto('/');
  await fillCredentials(page, email, PASSWORD);
  if (await button(page, switchToIt).isVisible()) await button(page, switchToIt).click();
  await button(page, action).click();
  await expect(page.getByLabel('E-mail', { exact: true })).toBeHidden();
}

/** Opens the app if the page is blank. Ends on the first step of onboarding. */
export const signUp = (page: Page, email = EMAIL) => enter(page, email, 'Create account', 'I’m new here');

export const signIn = (page: Page, email = EMAIL) =>
  enter(page, email, 'Sign in', 'I already have an account');

/** On Home. */
export const expectSynced = (page: Page) => expect(page.getByText('Synced', { exact: true })).toBeVisible();

/** Needs no server. Ends on the first step of onboarding. */
export async function startWithoutAccount(page: Page) {
  if (page.url() === 'about:blank') await page.goto('/');
  await button(page, 'Start without an account').click();
  await expect(page.getByRole('progressbar', { name: 'Setup progress' })).toBeVisible();
}

export async function linkPrintedBy(server: TestServer) {
  await expect.poll(server.output).toContain('#token=');
  return server
    .output()
    .match(/http\S+#token=[\w-]+/g)!
    .at(-1)!;
}
