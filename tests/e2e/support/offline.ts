import type { Page } from '@playwright/test';

/** Waits until the browser has kept the whole build, after which the page reloads with no network. */
export async function buildIsKept(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
