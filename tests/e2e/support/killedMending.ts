import { expect } from '@playwright/test';

import { button } from './journey';
import { tile } from './killedTraining';

const field = (page, heading) => page.getByLabel(new RegExp(`, set 1, ${heading}`, 'i')).first();

/** Opens the oldest session's form, and reads its first set and the volume that History gives it. */
async function openOldest(page) {
  await page.goto('/history');
  const rows = page.getByRole('button', { name: /^Session [A-Z], / });
  // The list draws its first eight rows before the rest, and the last row is the oldest only once all are there.
  await expect(rows).toHaveCount(await tile(page, /^Sessions?$/));
  const row = rows.last();
  const [, volume] = /([\d,]+) kg/.exec((await row.getAttribute('aria-label')).replaceAll(', ', '; '));
  await row.click();
  await button(page, 'Edit session').click();
  const [kg, reps] = [await field(page, 'kg').inputValue(), await field(page, 'reps').inputValue()].map(
    Number,
  );
  return { reps, otherSetsKg: Number(volume.replace(',', '')) - kg * reps };
}

/** Editing a past set over and over, for the browser to be killed in. Each edit adds a rep. */
export function killedMending() {
  const seen = { reps: 0, otherSetsKg: undefined, edits: 0 };

  async function mend(page) {
    await field(page, 'reps').fill(String(seen.reps + 1));
    await button(page, 'Save').dispatchEvent('click');
    await expect(button(page, 'OK').or(button(page, 'Edit session'))).toBeVisible();
    seen.reps++;
    seen.edits++;
    if (await button(page, 'OK').isVisible()) await button(page, 'OK').dispatchEvent('click');
    await button(page, 'Edit session').dispatchEvent('click');
  }

  return {
    seen,
    async check(page) {
      const { reps, otherSetsKg } = await openOldest(page);
      expect(reps, 'an edit that was shown as saved is kept').toBeGreaterThanOrEqual(seen.reps);
      expect(otherSetsKg, 'the total moves with the set').toBe(seen.otherSetsKg ?? otherSetsKg);
      Object.assign(seen, { reps, otherSetsKg });
    },
    async begin(page) {
      await mend(page);
      // The kill ends this loop, with an error that says only that the page has gone.
      void (async () => {
        while (seen.reps < 100) await mend(page);
      })().catch(() => undefined);
    },
  };
}
