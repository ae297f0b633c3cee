import { chromium, expect } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { chromiumPath } from '@/scripts/chromium';

import { button, newUser } from './journey';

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

/** Runs in the page: trains as fast as the screens allow, and reports each tick and finish that it sees. */
function trainWithoutPause() {
  const visible = (selector) => [...document.querySelectorAll(selector)].filter((node) => node.offsetParent);
  const step = /^(Start|Tick set \d|Next exercise|Finish and rate|Just right|Done)$/;
  let last;
  setInterval(() => {
    const [track] = visible('[aria-label="Sets done"]');
    const [done] = visible('h1').filter((node) => / done$/.test(node.textContent));
    if (track) window.report('sets', Number(track.getAttribute('aria-valuenow')));
    const next = visible('button').find((node) =>
      step.test(node.getAttribute('aria-label') ?? node.innerText.replace(/[^\w ]/g, '')),
    );
    const state = `${track?.getAttribute('aria-valuenow')} ${visible('h1')[0]?.textContent} ${next?.innerText}`;
    if (!next || state === last) return;
    last = state;
    if (done) window.report('finished');
    next.click();
  }, 4);
}

/** Reads the screens after a launch: the sessions in History, and the sets in the open session. */
async function stored(page) {
  await page.goto('/history');
  const tile = async (label) =>
    Number((await page.getByText(label, { exact: true }).locator('..').innerText()).match(/\d+/)[0]);
  await expect(page.getByText(/^(Sessions?|No sessions yet.*)$/).first()).toBeVisible();
  const empty = await page.getByText('No sessions yet').isVisible();
  const [sessions, sets] = empty ? [0, 0] : [await tile(/^Sessions?$/), await tile(/^Sets?$/)];
  await page.goto('/');
  const track = page.getByRole('progressbar', { name: 'Sets done' });
  const rating = page.getByText(/^\d+ sets? done\./);
  await expect(track.or(rating).or(button(page, 'Start'))).toBeVisible();
  if (await button(page, 'Start').isVisible()) {
    await expect(
      page.getByRole('heading', { name: `Session ${'ABC'[sessions % 3]}` }),
      'one step for each session',
    ).toBeVisible();
    return { sessions, sets, open: 0 };
  }
  const open = (await track.isVisible())
    ? await track.getAttribute('aria-valuenow')
    : await rating.innerText();
  return { sessions, sets, open: parseInt(open) };
}

/** Sends SIGKILL to its own browser at seeded moments of logging and finishing, and checks each relaunch. */
export async function killRounds(url, rounds, seed) {
  const SETS_PER_SESSION = 6;
  const profile = mkdtempSync(path.join(tmpdir(), 'planner-kills-'));
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const seen = { sessions: 0, sets: 0 };
  let phone = await openPhone(profile, url);
  try {
    await newUser(phone.page, { experience: 'New', minutes: 20, location: 'Gym' });
    for (let kills = 0; ; kills++) {
      const { sessions, sets, open } = await stored(phone.page);
      expect(sets, 'every finished session is whole').toBe(sessions * SETS_PER_SESSION);
      expect(sessions, 'a finish that was shown is kept').toBeGreaterThanOrEqual(seen.sessions);
      expect(sets + open, 'a set that showed as ticked is kept').toBeGreaterThanOrEqual(seen.sets);
      if (kills === rounds) return { ticksSeen: seen.sets, sessions };

      seen.sessions = sessions;
      await phone.page.exposeFunction('report', (what, count) => {
        if (what === 'finished') seen.sessions++;
        else seen.sets = Math.max(seen.sets, seen.sessions * SETS_PER_SESSION + count);
      });
      await phone.page.evaluate(trainWithoutPause);
      await sleep(200 + random() * 1500);
      const closed = phone.context.waitForEvent('close');
      phone.kill();
      await closed;
      phone = await openPhone(profile, url);
    }
  } finally {
    await phone.context.close();
    rmSync(profile, { recursive: true, force: true, maxRetries: 5 });
  }
}
