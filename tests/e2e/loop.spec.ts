import { signUp } from './support/account';
import {
  button,
  heading,
  leaveSummary,
  logSession,
  newUser,
  plannedLifts,
  rate,
  repsField,
  shown,
  start,
  tick,
  tickAll,
  tickBox,
  train,
  weightField,
} from './support/journey';
import { onboard } from './support/onboarding';
import { expect, test } from './support/test';

const DAY_MS = 86_400_000;

async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('click', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

test('a new user logs a set in 10 taps, rates the session too easy, and Home shows what got harder', async ({
  page,
  server,
}) => {
  const hosts = new Set();
  page.context().on('request', (request) => hosts.add(new URL(request.url()).origin));
  await signUp(page);
  const taps = await countTaps(page);
  await onboard(page);
  const before = await plannedLifts(page);
  await start(page);
  await tick(page, 1);
  expect(await taps()).toBeLessThanOrEqual(10);

  await tickBox(page, 1).click();
  await expect(tickBox(page, 1)).not.toBeChecked();
  await logSession(page);
  await rate(page, 'Too easy');
  await leaveSummary(page);
  await expect(heading(page, 'Session B')).toBeVisible();
  await expect(shown(page, 'You rated it too easy')).toBeVisible();
  for (const [index, lift] of (await plannedLifts(page)).slice(0, 4).entries()) {
    expect(lift.marker).toBe('Harder');
    expect([lift.name, lift.target]).not.toEqual([before[index].name, before[index].target]);
  }

  for (const name of ['History', 'Progress', 'Settings']) await page.getByRole('tab', { name }).click();
  expect([...hosts], 'the app contacts no host but its own server').toEqual([server.url]);
});

test('a session as prescribed takes one tap a set, one an exercise and 3 more', async ({ page }) => {
  await newUser(page);
  const taps = await countTaps(page);
  await train(page);
  expect(await taps()).toBe(15 + 5 + 3);
});

test('check 2: 30 days after Session A, Session B is next, with only a welcome note', async ({ page }) => {
  await newUser(page);
  await train(page);
  const lifts = await plannedLifts(page);
  const finishedAt = Date.now();

  await page.clock.setFixedTime(finishedAt + 21 * DAY_MS - 1000);
  await page.reload();
  await expect(shown(page, /^Last session 2[01] days ago$/)).toBeVisible();
  await expect(shown(page, 'Welcome back')).toBeHidden();

  await page.clock.setFixedTime(finishedAt + 30 * DAY_MS);
  await page.reload();
  await expect(heading(page, 'Session B')).toBeVisible();
  await expect(shown(page, 'Welcome back')).toBeVisible();
  await expect(shown(page, /^Last session (29|30|31) days ago$/)).toBeVisible();
  expect(await plannedLifts(page)).toEqual(lifts);
  expect(await page.locator('body').innerText()).not.toMatch(/reset|restart|streak|missed/i);
});

test('Start, a tick and Done tapped twice give one session, one set and one adjustment', async ({ page }) => {
  await newUser(page);
  await button(page, 'Start').dblclick({ delay: 40 });
  await tickBox(page, 1).dblclick({ delay: 40 });
  await button(page, 'Tick set 2').dblclick({ delay: 40 });
  await expect(tickBox(page, 2)).toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  const weight = Number(await weightField(page, 1).inputValue());

  await button(page, 'Finish').click();
  await button(page, 'Too easy').click();
  await button(page, 'Goblet squat: Other options').click();
  await button(page, `Goblet squat: Use ${weight + 1} kg, 8 reps`).click();
  await button(page, 'Done').dblclick({ delay: 40 });
  await expect(heading(page, 'Session A done')).toBeVisible();
  await leaveSummary(page);
  await expect(heading(page, 'Session B')).toBeVisible();
  expect((await plannedLifts(page))[0].target).toContain(`${weight + 1} kg`);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /Session A/ })).toHaveCount(1);
});

test('reopening the latest session takes its rating back, so that a set and the rating can be fixed', async ({
  page,
}) => {
  await newUser(page);
  const [before] = await plannedLifts(page);
  await start(page);
  await tickAll(page, { reps: 12 });
  await button(page, 'Finish').click();
  await rate(page, 'Too easy');
  await page.getByRole('button', { name: /^Reopen/ }).click();

  await repsField(page, 3).fill('10');
  await expect(shown(page, 'Changed. Tick it to save the change.')).toBeVisible();
  await button(page, 'Save set 3').click();
  await expect(tickBox(page, 3)).toBeChecked();
  await button(page, 'Finish').click();
  await rate(page);
  await expect(shown(page, 'The same lifts and weights')).toBeVisible();
  await leaveSummary(page);
  await expect(heading(page, 'Session B')).toBeVisible();
  expect((await plannedLifts(page))[0]).toEqual(before);
  await start(page);
  await expect(repsField(page, 1)).toHaveValue('11');
});

test('Finish with nothing ticked discards, and Stop keeps the sets without advancing', async ({ page }) => {
  await newUser(page);
  await start(page);
  await button(page, 'Finish').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Your plan is ready')).toBeVisible();

  await start(page);
  await tick(page, 1);
  await button(page, 'All exercises').click();
  await button(page, 'Stop session').click();
  await button(page, 'Stop').click();
  await expect(shown(page, 'Last session today')).toBeVisible();
  await expect(heading(page, 'Session A')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(shown(page, 'Stopped')).toHaveCount(1);
});

test('lifting another weight than the suggested one offers My weights, until that is declined', async ({
  page,
}) => {
  await newUser(page);
  for (const [weight, offers] of [
    [6, 1],
    [7, 0],
  ]) {
    await start(page);
    await tick(page, 1, { weight });
    await button(page, 'Finish').click();
    await rate(page);
    await expect(
      shown(page, offers ? 'From what your sets showed' : 'It follows the weight you lifted'),
    ).toBeVisible();
    await expect(button(page, 'List my weights')).toHaveCount(offers);
    if (offers) await button(page, 'No thanks').click();
    await leaveSummary(page);
  }
});
