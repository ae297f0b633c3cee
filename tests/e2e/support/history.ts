import { expect } from '@playwright/test';

import { uploadAccount } from '@/tools/demo/seed';

import { phoneWith } from '../../support/history';
import { button, EMAIL, PASSWORD, signIn } from './account';

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
export const sessionRows = (page) => page.getByRole('button', { name: /^Session \w, / });
export const chart = (page, title) => page.getByRole('img', { name: new RegExp(`^${title} chart`) });
export const trialOffer = (page, feature = 'Charts for each exercise') =>
  button(page, `Try free for 14 days: ${feature}`);

/** The figure on the visible tile with this label. */
export const tile = (page, label) =>
  page.getByRole('main').getByText(label, { exact: true }).locator('xpath=preceding-sibling::*[1]');

/** Signs in to a new account that already holds these sessions. */
export async function userWith(page, server, logs, answers = {}) {
  await uploadAccount(server.url, { email: EMAIL, password: PASSWORD }, await phoneWith(logs, answers));
  await signIn(page);
  await expect(button(page, 'Start')).toBeVisible();
}

/** Ends on Progress. */
export async function startTrial(page) {
  await openTab(page, 'Progress');
  await trialOffer(page).click();
  await button(page, 'Start free trial').click();
  await expect(page.getByRole('heading', { name: 'By exercise' })).toBeVisible();
}
