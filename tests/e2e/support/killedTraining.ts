import { expect } from '@playwright/test';

import { button, shown } from './journey';

const SETS_PER_SESSION = 6;

/** Runs in the page: trains as fast as the screens allow, is called away after every other set, and reports what it sees. */
function trainFlatOut() {
  const PAUSE_MS = 150;
  const visible = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.offsetParent && !node.closest('[aria-hidden=true]'),
    );
  const named = (name) =>
    visible('button').find((node) =>
      name.test(node.getAttribute('aria-label') ?? node.innerText.replace(/[^\w ]/g, '')),
    );
  const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
  let last, pausedAfter;

  async function step() {
    const sets = visible('[aria-label="Sets done"]')[0]?.getAttribute('aria-valuenow');
    const title = visible('h1')[0]?.textContent;
    if (sets) window.report('sets', Number(sets));
    const leaves = sets % 2 === 1 && sets !== pausedAfter;
    const next = named(
      leaves ? /^Called away$/ : /^(Start|Tick set \d|Next exercise|Finish and rate|Just right|Done|Resume)$/,
    );
    const state = `${sets} ${title} ${next?.innerText}`;
    if (!next || state === last) return;
    last = state;
    if (leaves) pausedAfter = sets;
    if (/ done$/.test(title)) window.report('finished');
    if (named(/^Finish with what I did$/)) {
      await window.report('paused', true);
      await wait(PAUSE_MS);
      await window.report('paused', false);
    }
    next.click();
  }
  void (async () => {
    for (;;) await step().then(() => wait(4));
  })();
}

export const tile = async (page, label) =>
  Number((await shown(page, label).locator('..').innerText()).replaceAll(',', '').match(/\d+/)[0]);

/** Reads the screens after a launch: the sessions in History, and the sets in the open session. */
async function stored(page) {
  await page.goto('/history');
  const [sessions, sets] = [await tile(page, /^Sessions?$/), await tile(page, /^Sets?$/)];
  await page.goto('/');
  const track = page.getByRole('progressbar', { name: 'Sets done' });
  const rating = page.getByText(/^\d+ sets? done\./);
  const paused = button(page, 'Finish with what I did');
  await expect(track.or(rating).or(paused).or(button(page, 'Start'))).toBeVisible();
  if (await paused.isVisible())
    return { sessions, sets, open: await tile(page, /^Sets? done$/), paused: true };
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

/** Logging, pausing and finishing, for the browser to be killed in. */
export function killedTraining() {
  const seen = { sessions: 0, sets: 0, paused: false, pauses: 0 };
  return {
    seen,
    async check(page) {
      const { sessions, sets, open, paused = false } = await stored(page);
      expect(sets, 'every finished session is whole').toBe(sessions * SETS_PER_SESSION);
      expect(sessions, 'a finish that was shown is kept').toBeGreaterThanOrEqual(seen.sessions);
      expect(sets + open, 'a set that showed as ticked is kept').toBeGreaterThanOrEqual(seen.sets);
      expect(paused || !seen.paused, 'a pause that was shown is kept').toBe(true);
      seen.sessions = sessions;
    },
    async begin(page) {
      await page.exposeFunction('report', (what, value) => {
        if (what === 'finished') seen.sessions++;
        if (what === 'sets') seen.sets = Math.max(seen.sets, seen.sessions * SETS_PER_SESSION + value);
        if (what === 'paused') Object.assign(seen, { paused: value, pauses: seen.pauses + Number(value) });
      });
      await page.evaluate(trainFlatOut);
    },
  };
}
