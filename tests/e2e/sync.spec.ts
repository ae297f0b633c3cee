import type { Page } from '@playwright/test';

import { FORMAT, FORMAT_HEADER } from '@/core/sync/protocol';
import { seedDemo } from '@/tools/demo/seed';

import { button, EMAIL, expectSynced, fillCredentials, PASSWORD, signIn, signUp } from './support/account';
import {
  heading,
  leaveSummary,
  newUser,
  plannedLifts,
  rate,
  repsField,
  shown,
  start,
  tick,
  tickBox,
  weightField,
} from './support/journey';
import { buildIsKept } from './support/offline';
import { onboard } from './support/onboarding';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const pending = (page: Page) => shown(page, /^\d+ to sync$/);
const listed = (page: Page) => page.getByRole('button', { name: /^Session \w,/ });
const labelsOf = (rows) => rows.evaluateAll((all) => all.map((row) => row.getAttribute('aria-label')));

/** The payloads that the server holds of one kind of record. */
async function onServer(request, entity: string, email = EMAIL) {
  const { token } = await (await request.post('/auth/login', { data: { email, password: PASSWORD } })).json();
  const { changes } = await (
    await request.get('/sync/pull', {
      headers: { authorization: `Bearer ${token}`, [FORMAT_HEADER]: `${FORMAT}` },
    })
  ).json();
  return changes.filter((change) => change.entity === entity).map((change) => change.payload);
}

async function trainOneSet(page: Page, values, rating?: string) {
  await start(page);
  await tick(page, 1, values);
  await button(page, 'Finish').click();
  await rate(page, rating);
  await leaveSummary(page);
}

async function reopen(page: Page) {
  const pulled = page.waitForResponse('**/sync/pull*');
  await page.goto('/');
  await pulled;
}

async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

test('check 3: sets logged in airplane mode survive a force-quit, and sync on going online', async ({
  page,
  context,
  request,
}) => {
  await newUser(page);
  await expectSynced(page);
  await buildIsKept(page);
  await context.setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await start(page);
  for (const set of [1, 2, 3]) await tick(page, set, { weight: 10 + set, reps: 7 + set });

  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/');
  for (const set of [1, 2, 3]) {
    await expect(tickBox(reopened, set)).toBeChecked();
    await expect(weightField(reopened, set)).toHaveValue(`${10 + set}`);
    await expect(repsField(reopened, set)).toHaveValue(`${7 + set}`);
  }
  await button(reopened, 'Back').click();
  // The session, its five exercises and the three sets.
  await expect(pending(reopened)).toHaveText('9 to sync');
  expect(await onServer(request, 'setLog')).toEqual([]);

  await context.setOffline(false);
  await expectSynced(reopened);
  await expect(pending(reopened)).toBeHidden();
  expect((await onServer(request, 'setLog')).map((set) => [set.weightKg, set.reps])).toEqual([
    [11, 8],
    [12, 9],
    [13, 10],
  ]);
});

test('when every request hangs, launch, Home, logging and premium wait for none', async ({
  page,
  context,
}) => {
  await newUser(page);
  await page.goto('/paywall');
  await button(page, 'Start free trial').click();
  await expect(button(page, 'Start free trial')).toBeHidden();
  let hung = 0;
  await context.route(/\/(sync|catalogue|health|auth)\b/, () => void hung++);

  // A call hangs for twice as long as any step here waits.
  await page.goto('/');
  await trainOneSet(page, { weight: 12, reps: 9 });
  await expect(pending(page)).toBeVisible();
  await openTab(page, 'History');
  await listed(page).click();
  await expect(shown(page, /^Set 1/)).toBeVisible();
  expect(hung).toBeGreaterThan(0);
});

test.describe('after a 401 with 12 queued writes', () => {
  test.beforeEach(async ({ page, context, request }) => {
    await newUser(page, { minutes: 75 });
    await expectSynced(page);
    await context.setOffline(true);
    await start(page);
    for (const set of [1, 2, 3]) await tick(page, set);
    await button(page, 'Back').click();
    await expect(pending(page)).toHaveText('12 to sync');

    await context.route(
      '**/sync/*',
      (route) => route.continue({ headers: { authorization: 'Bearer revoked' } }),
      { times: 1 },
    );
    await context.setOffline(false);
    await expect(page.getByText('You were signed out')).toBeVisible();
    await expect(page.getByLabel('E-mail', { exact: true })).toHaveValue(EMAIL);
    expect(await onServer(request, 'setLog')).toEqual([]);
  });

  test('the same user signs in and all 12 are sent', async ({ page, request }) => {
    await signIn(page);
    await expect.poll(() => onServer(request, 'setLog')).toHaveLength(3);
    expect(await onServer(request, 'sessionExercise')).toHaveLength(8);
    expect(await onServer(request, 'session')).toHaveLength(1);
  });

  test('another user signs in and none is sent or shown', async ({ page, request }) => {
    await signUp(page, 'porter@example.com');
    await onboard(page);
    await expectSynced(page);
    await expect(button(page, 'Start')).toBeVisible();
    for (const email of [EMAIL, 'porter@example.com'])
      expect(await onServer(request, 'session', email)).toEqual([]);
  });
});

test('two offline phones each finish a session and both keep both; a deletion reaches both', async ({
  page,
  newPhone,
}) => {
  await newUser(page);
  await expectSynced(page);
  const phones = [page, await newPhone()];
  await signIn(phones[1]);
  await expectSynced(phones[1]);
  for (const [index, phone] of phones.entries()) {
    await phone.context().setOffline(true);
    await trainOneSet(phone, { weight: 10 * (index + 1), reps: 10 });
  }
  for (const phone of phones) {
    await phone.context().setOffline(false);
    await expectSynced(phone);
  }
  await reopen(page);
  for (const phone of phones) {
    await expect(heading(phone, 'Session B')).toBeVisible();
    await openTab(phone, 'History');
    await expect(listed(phone)).toHaveCount(2);
    await expect(shown(phone, /^300$/)).toBeVisible();
  }
  expect(await labelsOf(listed(phones[1]))).toEqual(await labelsOf(listed(page)));

  await page.getByRole('button', { name: /200 kg/ }).click();
  await button(page, 'Delete session').click();
  await expect(heading(page, 'Delete this session?')).toBeVisible();
  await button(page, 'Delete').click();
  await openTab(page, 'Home');
  await expectSynced(page);
  for (const phone of [phones[1], page]) {
    await reopen(phone);
    await openTab(phone, 'History');
    await expect(listed(phone)).toHaveCount(1);
    await expect(shown(phone, /^100$/)).toBeVisible();
  }
});

test('a second phone gets the adapted plan, and can resume the session left open on the first', async ({
  page,
  newPhone,
}) => {
  await newUser(page, { days: 1 });
  await trainOneSet(page, { reps: 12 }, 'Too easy');
  await expectSynced(page);
  const other = await newPhone();
  await signIn(other);
  expect(await plannedLifts(other)).toEqual(await plannedLifts(page));

  await start(page);
  await tick(page, 1, { weight: 14 });
  await button(page, 'Back').click();
  await expectSynced(page);
  // The other phone has stayed open. Showing Home is enough for it to look.
  await openTab(other, 'History');
  await openTab(other, 'Home');
  await button(other, 'Resume').click();
  await expect(tickBox(other, 1)).toBeChecked();
  await expect(weightField(other, 1)).toHaveValue('14');
});

test('a first fetch survives a break, opens Home before the older history and never offers onboarding', async ({
  page,
  context,
  server,
}) => {
  const { email, password } = await seedDemo(server.url, 45);
  await context.route(/\/sync\/earlier.*until=/, (route) => route.abort());
  await context.route(/\/sync\/earlier.*only=/, (route) => route.abort());
  await page.goto('/');
  await button(page, 'I already have an account').click();
  await fillCredentials(page, email, password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');

  await page.reload();
  await expect(heading(page, 'Fetching your training')).toBeVisible();
  const visited: string[] = [];
  page.on('framenavigated', (frame) => visited.push(frame.url()));
  await context.unroute(/\/sync\/earlier.*only=/);
  await expect(button(page, 'Start')).toBeVisible();
  await expect(shown(page, 'Synced')).toBeHidden();
  await openTab(page, 'History');
  await expect(shown(page, /^Fetching older sessions/)).toBeVisible();

  await context.unrouteAll();
  await page.reload();
  await expect(shown(page, /^45$/)).toBeVisible();
  await expect(shown(page, /^Fetching older sessions/)).toBeHidden();
  expect(visited.join()).not.toContain('onboarding');
});

test('after 8 failed attempts Home shows a sync issue, and Retry sends everything', async ({
  page,
  context,
  request,
}) => {
  await page.clock.install();
  let attempts = 0;
  await context.route('**/sync/push', (route) => route.abort().then(() => void attempts++));
  await newUser(page);
  await expect(async () => {
    await page.clock.fastForward(10_000);
    expect(await shown(page, 'Sync issue').count()).toBe(1);
  }).toPass({ intervals: [200] });
  expect(attempts).toBe(8);
  await expect(pending(page)).toBeVisible();

  await context.unrouteAll();
  await button(page, 'Retry sync').click();
  await expectSynced(page);
  expect(await onServer(request, 'planAnswer')).not.toEqual([]);
});

test('signing out offline says what is unsent, and the next sign-in sends it', async ({
  page,
  context,
  request,
}) => {
  await signUp(page);
  await context.setOffline(true);
  await onboard(page);
  const count = parseInt(await pending(page).innerText(), 10);
  await openTab(page, 'Settings');
  await expect(shown(page, `This phone keeps ${count} unsent changes`)).toBeVisible();
  await signOut(page);
  await expect(button(page, 'Sign in')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await signIn(page);
  await expectSynced(page);
  expect(await onServer(request, 'planAnswer')).not.toEqual([]);
});
