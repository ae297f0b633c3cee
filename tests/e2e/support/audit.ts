import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

/** Runs in the page: text that is cut off, that leaves the screen or that is broken inside a word. */
function layoutFaults() {
  const faults = [];
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const inView = (node) => node.offsetParent && !node.closest('[aria-hidden=true]');
  for (const input of [...root.querySelectorAll('input[inputmode=decimal], input[inputmode=numeric]')].filter(
    inView,
  )) {
    if (input.scrollWidth > input.clientWidth) faults.push(`clipped: ${input.value}`);
  }
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (!inView(text.parentElement)) continue;
    const box = text.parentElement.closest('div, h1, h2, button').getBoundingClientRect();
    for (const word of text.data.matchAll(/[A-Za-z]+|\d[\d,.:]*\d/g)) {
      const range = document.createRange();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const { left, right, bottom } = range.getBoundingClientRect();
      // An e-mail address can be longer than any line.
      if (range.getClientRects().length > 1 && !text.data.includes('@')) faults.push(`broken: ${word[0]}`);
      if (left < 0 || right > innerWidth || right > box.right + 1 || bottom > box.bottom + 6)
        faults.push(`cut off: ${word[0]}`);
    }
  }
  return faults;
}

/** Runs in the page. */
async function axeFaults() {
  // A sheet that another one covers has no role until it is on top again, and can't be reached.
  const exclude = ['body > div:has([aria-modal]:not([role]))'];
  const { violations } = await window.axe.run({ exclude }, { resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
}

/** Checks the screen once `landmark` shows. With SCREENSHOT_DIR set, it saves a picture too. */
export async function audit(page, name, landmark) {
  await expect(landmark.filter({ visible: true }).first()).toBeVisible();
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8'));
  expect
    .soft([...(await page.evaluate(axeFaults)), ...(await page.evaluate(layoutFaults))], name)
    .toEqual([]);
  const folder = process.env.SCREENSHOT_DIR;
  if (folder) await page.screenshot({ path: `${folder}/${page.viewportSize().width}-${name}.png` });
}
