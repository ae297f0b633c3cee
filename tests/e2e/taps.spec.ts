import { signUp } from './support/account';
import { button, heading, newUser, rate, start, tick } from './support/journey';
import { expect, test } from './support/test';

/** Taps one spot with a finger, whatever comes to be there. The clock is the test's, so the gap is exact. */
async function tapSpot(page, target, { times = 2, gapMs = 400, between = async () => {} } = {}) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  for (let tap = 0; tap < times; tap++) {
    if (tap > 0) {
      await page.clock.runFor(gapMs);
      await between();
    }
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  }
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('the second half of a double tap lands on no sheet, dialog, screen or tab that the first one opened', async ({
  page,
}) => {
  await newUser(page);
  await start(page);
  const lift = await page.getByRole('heading', { level: 1 }).innerText();
  const sheet = page.getByRole('dialog');
  const between = () => expect(sheet).toBeVisible();

  for (const opener of ['Swap', 'All exercises']) {
    await tapSpot(page, button(page, opener), { between });
    await button(page, 'Close').click();
    await expect(sheet).toBeHidden();
    await expect(heading(page, lift)).toBeVisible();
  }

  await tick(page, 1);
  await button(page, 'Finish').click();
  await rate(page);
  await tapSpot(page, button(page, 'Done'), { between: () => expect(button(page, 'Start')).toBeVisible() });
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('two taps on Back in setup go back one step, and four quick taps on a plate give four pairs', async ({
  page,
}) => {
  await signUp(page);
  const answer = (name) => page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
  for (const name of ['Build muscle', 'Some experience']) await answer(name);
  await expect(page.getByText('3 of 5')).toBeVisible();
  await tapSpot(page, button(page, 'Back'));
  await expect(page.getByText('2 of 5')).toBeVisible();
  await tapSpot(page, button(page, 'Back'));
  await expect(page.getByText('1 of 5')).toBeVisible();

  for (const name of ['Build muscle', 'Some experience', '3 day', '45 min', 'Gym']) await answer(name);
  await page.getByRole('button', { name: /^My weights/ }).click();
  await tapSpot(page, button(page, 'Add a pair of 20 kg'), { times: 4, gapMs: 80 });
  await expect(page.getByText('4 pairs')).toBeVisible();
});
