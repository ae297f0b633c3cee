import { chromium } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { chromiumPath } from '@/scripts/chromium';

import { newUser, train } from './journey';
import { killedMending } from './killedMending';
import { killedTraining } from './killedTraining';

async function openPhone(profile, url) {
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: chromiumPath(),
    viewport: { width: 390, height: 844 },
    baseURL: url,
  });
  // With sync cut off, only the device can keep a set.
  await context.route('**/sync/push', (route) => route.abort());
  const page = await context.newPage();
  const browser = await context.browser().newBrowserCDPSession();
  const { processInfo } = await browser.send('SystemInfo.getProcessInfo');
  // Playwright starts the browser as the leader of a process group of its own.
  const kill = () => process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
  return { context, page, kill };
}

/** Sends SIGKILL to its own browser at seeded moments, and checks each relaunch. Every third kill is in an edit of the past. */
export async function killRounds(url, rounds, seed) {
  const profile = mkdtempSync(path.join(tmpdir(), 'planner-kills-'));
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const [training, mending] = [killedTraining(), killedMending()];
  let phone = await openPhone(profile, url);
  try {
    await newUser(phone.page, { experience: 'New', minutes: 20, location: 'Gym' });
    await train(phone.page);
    for (let kills = 0; kills < rounds; kills++) {
      const activity = kills % 3 === 1 ? mending : training;
      await activity.check(phone.page);
      await activity.begin(phone.page);
      await sleep(200 + random() * 1500);
      const closed = phone.context.waitForEvent('close');
      phone.kill();
      await closed;
      phone = await openPhone(profile, url);
    }
    for (const activity of [training, mending]) await activity.check(phone.page);
    return { ...training.seen, edits: mending.seen.edits };
  } finally {
    await phone.context.close();
    rmSync(profile, { recursive: true, force: true, maxRetries: 5 });
  }
}
