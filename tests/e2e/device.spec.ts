import { newUser, start, tick } from './support/journey';
import { expect, test } from './support/test';

/** Runs in the page: notes what the app asks of the device. */
function watchDevice() {
  window.device = { vibration: undefined, chimes: [], wakeLocks: 0 };
  navigator.vibrate = (pattern) => Boolean((window.device.vibration = pattern));
  navigator.wakeLock.request = async () => ({ id: window.device.wakeLocks++ });
  const play = AudioBufferSourceNode.prototype.start;
  AudioBufferSourceNode.prototype.start = function () {
    window.device.chimes.push(Number(this.buffer.duration.toFixed(1)));
    play.call(this);
  };
  // Safari has none in a tab on an iPhone.
  delete window.Notification;
}

test('a rest ends in a whole vibration and a chime that can be turned off, and the screen stays awake', async ({
  page,
}) => {
  await page.addInitScript(watchDevice);
  await page.clock.install();
  const device = () => page.evaluate(() => window.device);
  async function rest(set) {
    await tick(page, set);
    await expect(page.getByRole('timer')).toBeVisible();
    await page.clock.runFor(300_000);
    await expect(page.getByRole('alert')).toHaveText('Rest is over');
    expect((await device()).vibration).toEqual([400, 200, 400]);
  }
  await newUser(page);
  await start(page);
  await rest(1);
  await expect.poll(device).toMatchObject({ chimes: [0.8], wakeLocks: 1 });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  expect((await device()).wakeLocks).toBe(2);

  await page.goto('/settings');
  await expect(page.getByText('Keep the app on screen during a rest')).toBeVisible();
  const sound = page.getByRole('switch', { name: /Timer sound/ });
  await sound.click();
  await expect(sound).not.toBeChecked();
  await page.goto('/session');
  await rest(2);
  expect((await device()).chimes).toEqual([]);
});

test('the web app can be installed', async ({ page, request }) => {
  await page.goto('/');
  const browser = await page.context().newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display]).toEqual([[], 'standalone']);
  const touchIcon = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const url of [touchIcon, ...icons.map(({ src }) => src)])
    expect((await request.get(url)).headers()['content-type']).toBe('image/png');
});
