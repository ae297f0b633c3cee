import { defineConfig } from '@playwright/test';
import { lightestChromiumPath } from './scripts/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results/browser',
  fullyParallel: true,
  // A test spends much of its time waiting for the double-tap shield to lift, so there are more tests than cores.
  workers: '150%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 150_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Keeping the build compiles all of it again. The files that open the app offline allow that.
    serviceWorkers: 'block',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: lightestChromiumPath() },
  },
});
