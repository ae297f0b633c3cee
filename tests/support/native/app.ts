import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type * as Library from 'expo-router/testing-library';
import { launchServer, type TestServer } from '../../e2e/support/server';
import { phone } from './phone';

// Each launch loads every module afresh, so these follow the running app. Use them in place of the library's.
export let screen: typeof Library.screen;
export let fireEvent: typeof Library.fireEvent;
export let act: typeof Library.act;
export let waitFor: typeof Library.waitFor;
export let server: TestServer;
export { phone };

process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
let unmount: (() => void) | undefined;

// Killed first, so that unmounting saves nothing, and again for the timers that unmounting starts.
function forceQuit() {
  phone.killApp();
  unmount?.();
  unmount = undefined;
  phone.killApp();
}

// With an empty cache, compiling the app takes longer than any test should, so it has a time limit of its own.
beforeAll(() => {
  jest.isolateModules(() => {
    jest.requireActual('expo-router/testing-library');
    const routes = join(__dirname, '../../../app');
    for (const file of readdirSync(routes, { recursive: true, encoding: 'utf8' })) {
      if (file.endsWith('.tsx')) jest.requireActual(join(routes, file));
    }
  });
  phone.killApp();
}, 600_000);

beforeEach(async () => {
  server = await launchServer();
  process.env.EXPO_PUBLIC_API_URL = server.url;
});

afterEach(async () => {
  forceQuit();
  await server.dispose();
});

/** Opens the real app. A second call is a force-quit and reopen: only what the phone stored is left. */
export async function launchApp(initialUrl = '/', routes: Library.MockContextConfig = './app') {
  forceQuit();
  jest.resetModules();
  const library = jest.requireActual('expo-router/testing-library');
  library.configure({ asyncUtilTimeout: 15_000 });
  unmount = library.renderRouter(routes, { initialUrl }).unmount;
  ({ screen, fireEvent, act, waitFor } = library);
  // renderRouter turns fake timers on, and the server answers in real time.
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  await act(async () => {});
}
