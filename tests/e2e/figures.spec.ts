import { startWithoutAccount } from './support/account';
import { audit } from './support/audit';
import { button, heading, leaveSummary, start, tick, tickBox } from './support/journey';
import { onboard } from './support/onboarding';
import { expect, test } from './support/test';

const SMALL_PHONE = { width: 360, height: 740 };
const howToButtons = (within) =>
  within.getByRole('button', { name: /^How to do / }).filter({ visible: true });

async function beginner(page) {
  await startWithoutAccount(page);
  await onboard(page, { experience: 'New' });
}

/** How often a figure is redrawn over a stretch that is longer than its pauses. */
function redraws(figure) {
  return figure.evaluate(
    (node) =>
      new Promise((resolve) => {
        let count = 0;
        new MutationObserver(() => count++).observe(node, {
          subtree: true,
          attributes: true,
          childList: true,
        });
        setTimeout(() => resolve(count), 900);
      }),
  );
}

function setVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

const expectMoving = (figure) => expect.poll(() => redraws(figure)).toBeGreaterThan(2);
async function expectStopped(figure) {
  await expect.poll(() => redraws(figure)).toBe(0);
  expect(await redraws(figure)).toBe(0);
}

test('a first outing shows how, and the figure moves only while it can be seen', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await beginner(page);
  await expect(page.getByTestId('planned-lifts').locator('svg')).toHaveCount(5);
  await start(page);
  const howTo = page.getByTestId('how-to');
  const figure = howTo.getByTestId('moving-figure');
  await expectMoving(figure);
  await expect(howTo.getByRole('listitem').last()).toBeInViewport({ ratio: 1 });
  await expect(tickBox(page, 1)).toBeInViewport({ ratio: 1 });
  await audit(page, 'first-outing', howTo);

  await page.setViewportSize({ ...SMALL_PHONE, height: 480 });
  await button(page, 'Swap').evaluate((node) => node.scrollIntoView());
  await expect(figure).not.toBeInViewport();
  await expectStopped(figure);
  await howTo.scrollIntoViewIfNeeded();
  await expectMoving(figure);

  await page.setViewportSize(SMALL_PHONE);
  await howTo.click();
  const large = page.getByRole('dialog').getByTestId('moving-figure');
  await expectMoving(large);
  await expectStopped(figure);
  await audit(page, 'moving-sheet', large);
  await setVisibility(page, 'hidden');
  await expectStopped(large);
  await setVisibility(page, 'visible');
  await expectMoving(large);
  await button(page, 'Pause the figure').click();
  await expectStopped(large);

  await button(page, 'Close').click();
  await tick(page, 1);
  await expect(howTo).toBeHidden();
  await expect(button(page, 'How to do Goblet squat')).toBeVisible();
});

test('the sheet leads through the variations, and shows start and end under reduced motion', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await beginner(page);
  await page.context().setOffline(true);
  await howToButtons(page).first().click();
  const sheet = page.getByRole('dialog');
  await expect(heading(page, 'Goblet squat')).toBeVisible();
  await expect(sheet.getByTestId('start-and-end').locator('svg')).toHaveCount(2);
  for (const text of ['Quads', 'One dumbbell', 'Common mistake'])
    await expect(sheet.getByText(text, { exact: true })).toBeVisible();
  await audit(page, 'exercise-sheet', sheet.getByTestId('start-and-end'));

  await button(page, 'Harder: Dumbbell front squat').click();
  await expect(sheet.getByRole('img', { name: 'A figure doing Dumbbell front squat' })).toBeInViewport();
  await button(page, 'Back to Goblet squat').click();

  await page.setViewportSize({ width: 320, height: 640 });
  await page.context().setOffline(false);
  await page.addInitScript(() => {
    const rules = new CSSStyleSheet();
    rules.replaceSync('html { font-size: 200% }');
    document.adoptedStyleSheets = [rules];
  });
  await page.reload();
  await howToButtons(page).first().click();
  await audit(page, 'exercise-sheet', heading(page, 'Goblet squat'));
});

test('every list of exercises has stills that open the sheet', async ({ page }) => {
  async function opensFrom(within) {
    const still = howToButtons(within).first();
    await expect(still.locator('svg')).toBeVisible();
    const name = (await still.getAttribute('aria-label')).replace('How to do ', '');
    await still.click();
    const figure = page.getByRole('img', { name: `A figure doing ${name}`, exact: true });
    await expect(figure.locator('svg')).toBeVisible();
    await page.locator('[aria-modal]').filter({ has: figure }).getByRole('button', { name: 'Close' }).click();
    await expect(figure).toBeHidden();
  }
  const sheetOnTop = page.getByRole('dialog');

  await startWithoutAccount(page);
  await onboard(page, { experience: 'New', days: 1 });
  await opensFrom(page);
  await start(page);
  await button(page, 'Swap').click();
  await opensFrom(sheetOnTop);
  await button(page, 'Close').click();
  await button(page, 'All exercises').click();
  await button(page, 'Add an exercise').click();
  await expect(heading(page, 'Add an exercise')).toBeVisible();
  await opensFrom(sheetOnTop);
  await button(page, 'Close').click();

  await tick(page, 1);
  await button(page, 'Finish').click();
  await button(page, 'Too hard').click();
  await opensFrom(page);
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: / done$/ })).toBeVisible();
  await opensFrom(page);
  await leaveSummary(page);
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: /^Session \w, / }).click();
  const logged = page.getByRole('button', { name: /^Goblet squat 1 set/ });
  await expect(logged.locator('svg')).toBeVisible();
  await logged.click();
  await expect(page.getByRole('img', { name: 'A figure doing Goblet squat' })).toBeVisible();
});
