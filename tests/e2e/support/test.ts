import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { launchServer, type TestServer } from './server';

interface Fixtures {
  /** Extra environment for the server: `test.use({ serverSettings: { … } })`. */
  serverSettings: Record<string, string>;
  server: TestServer;
  /** A page with its own storage, as on a second phone. */
  newPhone: () => Promise<Page>;
  watchForErrors: (context: BrowserContext) => void;
}

/** Playwright's `test`, with a server of its own for each test. An uncaught page error fails it. */
export const test = base.extend<Fixtures>({
  serverSettings: [{}, { option: true }],

  server: async ({ serverSettings }, provide) => {
    const server = await launchServer(serverSettings);
    await provide(server);
    await server.dispose();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  watchForErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide((context) =>
      context.on('weberror', (event) => errors.push(event.error().stack || event.error().message)),
    );
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  context: ({ context, watchForErrors }, provide) => {
    watchForErrors(context);
    return provide(context);
  },

  newPhone: async ({ browser, watchForErrors }, provide) => {
    const phones: BrowserContext[] = [];
    await provide(async () => {
      const phone = await browser.newContext();
      phones.push(phone);
      watchForErrors(phone);
      return phone.newPage();
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});

export { expect };
