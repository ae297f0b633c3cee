import { seedDemo } from '@/tools/demo/seed';

import { fillCredentials, signUp } from './support/account';
import { audit } from './support/audit';
import { openTab, sessionRows, trialOffer } from './support/history';
import {
  button,
  heading,
  newUser,
  repsField,
  shown,
  start,
  tick,
  tickBox,
  weightField,
} from './support/journey';
import { CRAMPED, runAt, USUAL } from './support/sizes';
import { expect, test } from './support/test';

const row = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}`) });
const radio = (page, label) => page.getByRole('radio', { name: new RegExp(`^${label}`) });

/** Opens a sheet or a dialog, checks it and closes it. */
async function overlay(page, name, opener) {
  await opener.click();
  await audit(page, name, page.getByRole('dialog'));
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** It needs no scroll, and the tab bar does not cover it. */
async function expectAboveTabs(page, name) {
  const [{ y, height }, tabs] = [
    await button(page, name).boundingBox(),
    await page.getByRole('tablist').boundingBox(),
  ];
  expect(y + height, name).toBeLessThan(tabs.y);
}

// Plan edits, mending the past, import, figures and joining an account are audited in their own specs.
for (const size of [USUAL, CRAMPED]) {
  test.describe(`at ${size.width} wide with ${size.text} text, axe finds nothing and nothing is cut off`, () => {
    runAt(size);
    test.slow();

    test('signing in, setting up and the empty tabs', async ({ page }) => {
      await page.goto('/nowhere');
      await audit(page, 'not-found', button(page, 'Open the app'));
      await page.goto('/link#token=unknown');
      await button(page, 'Sign in here').click();
      await audit(page, 'link', page.getByRole('alert'));
      await button(page, 'Back to sign-in').click();
      await button(page, 'Create account').click();
      await audit(page, 'welcome-errors', page.getByRole('alert'));
      await signUp(page);
      for (const [step, answer] of ['Build muscle', 'Experienced', '4 days', '60 min'].entries()) {
        // The four steps share one layout, and only the first has more links.
        if (step < 2) await audit(page, `onboarding-${step + 1}`, radio(page, answer));
        await radio(page, answer).click();
      }
      await radio(page, 'Both').click();
      await audit(page, 'onboarding-5', button(page, 'Finish'));
      await overlay(page, 'listed-weights', row(page, 'My weights'));
      await row(page, 'I know my weights').click();
      await audit(page, 'known-weights', heading(page, 'I know my weights'));
      await row(page, 'Back squat').click();
      await audit(page, 'known-weight', button(page, 'Save'));
      await button(page, 'Save').click();
      await button(page, 'Done').click();
      await button(page, 'Finish').click();
      await page.getByRole('checkbox', { name: 'Short on time' }).click();
      await page.getByRole('checkbox', { name: 'Lighter today' }).click();
      await page.context().setOffline(true);
      await audit(page, 'home-choices', shown(page, 'Offline'));
      await overlay(page, 'lift-weight', row(page, 'Barbell row'));
      await button(page, 'Whole rotation').click();
      await audit(page, 'rotation', page.getByRole('group', { name: 'Session A' }));
      await button(page, 'Edit Session A').click();
      await button(page, 'Rename').click();
      await page.getByRole('dialog').getByRole('textbox').fill('After nights');
      await audit(page, 'rename', page.getByRole('dialog'));
      await button(page, 'Close').click();
      await audit(page, 'leave', heading(page, 'Leave without saving?'));
      await button(page, 'Leave').click();
      await button(page, 'Back').click();
      await button(page, 'Back').click();
      await openTab(page, 'History');
      await audit(page, 'history-empty', shown(page, 'No sessions yet'));
      await openTab(page, 'Progress');
      await audit(page, 'progress-empty', heading(page, 'Milestones'));
    });

    test('a session, its rating and its summary', async ({ page }) => {
      await newUser(page, { location: 'Both' });
      await audit(page, 'home-first', button(page, 'Start'));
      await expectAboveTabs(page, 'Start');
      await start(page);
      await overlay(page, 'discard', button(page, 'Finish'));
      await row(page, 'Log a warm-up').click();
      await expect(page.getByRole('checkbox', { name: 'Warm-up 1 done' })).toBeInViewport();
      await weightField(page, 1).fill('600');
      await audit(page, 'session-error', page.getByRole('alert'));
      await tick(page, 1, { weight: 102.5, reps: 12 });
      await repsField(page, 2).fill('12');
      await audit(page, 'session', page.getByRole('timer'));
      for (const part of [weightField(page, 2), repsField(page, 2), tickBox(page, 2)]) {
        await part.scrollIntoViewIfNeeded();
        await expect(part).toBeInViewport({ ratio: 0.98 });
      }
      await overlay(page, 'swap', button(page, 'Swap'));
      await overlay(page, 'exercises', button(page, 'All exercises'));
      await overlay(page, 'more', button(page, 'More'));
      await overlay(page, 'note', row(page, 'Add a note'));
      for (const set of [2, 3]) await tick(page, set, { reps: 12 });
      await audit(page, 'session-ceiling', shown(page, 'Top of the range'));
      await button(page, 'More').click();
      await row(page, 'Add an exercise').click();
      await page.getByLabel('Search', { exact: true }).fill('plank');
      await audit(page, 'add-exercise', row(page, 'Plank Abs'));
      await row(page, 'Plank Abs').click();
      await button(page, 'Time it').click();
      await audit(page, 'hold', button(page, 'Cancel the countdown'));
      await expect(button(page, 'Time it')).toBeHidden();
      await button(page, 'Called away').click();
      await audit(page, 'home-paused', button(page, 'Finish with what I did'));
      await expectAboveTabs(page, 'Resume');
      await button(page, 'Resume').click();
      await button(page, 'Back').click();
      await audit(page, 'home-resume', button(page, 'Resume'));

      await page.clock.setFixedTime(Date.now() + 30 * 86_400_000);
      await page.reload();
      await audit(page, 'left-open', heading(page, 'This session is still open'));
      await button(page, 'Finish and rate').last().click();
      await audit(page, 'rate', button(page, 'Too hard'));
      await button(page, 'Too hard').click();
      await page
        .getByRole('button', { name: /Other options$/ })
        .first()
        .click();
      await audit(page, 'rate-hard', heading(page, 'Make these easier'));
      await button(page, 'Too easy').click();
      await button(page, 'Done').click();
      await audit(page, 'summary', heading(page, 'Highlights'));
      await button(page, 'Done').click();
      await audit(page, 'home-back', shown(page, 'Welcome back'));
      await expectAboveTabs(page, 'Start');
    });

    test('a year of history, Premium and Settings', async ({ page, server }) => {
      const { email, password } = await seedDemo(server.url, 150);
      await page.goto('/');
      await button(page, 'I already have an account').click();
      await fillCredentials(page, email, password);
      const firstFetch = /\/sync\/earlier/;
      await page.context().route(firstFetch, (route) => route.abort());
      await button(page, 'Sign in').click();
      await audit(page, 'fetching', button(page, 'Try again'));
      await page.context().unroute(firstFetch);
      await page.reload();
      await audit(page, 'home', button(page, 'Start'));
      await openTab(page, 'History');
      await audit(page, 'history', sessionRows(page));
      await sessionRows(page).first().click();
      await audit(page, 'detail-free', button(page, 'Delete session'));
      await overlay(page, 'delete-session', button(page, 'Delete session'));
      await button(page, 'Back').click();
      await openTab(page, 'Progress');
      await audit(page, 'progress', trialOffer(page));
      await trialOffer(page).click();
      await audit(page, 'paywall', button(page, 'Start free trial'));
      await button(page, 'Start free trial').click();
      await overlay(page, 'choose-exercise', page.getByRole('button', { name: /Choose an exercise/ }));
      await audit(page, 'progress-premium', heading(page, 'By exercise'));
      await openTab(page, 'History');
      await sessionRows(page).first().click();
      await audit(page, 'detail-premium', button(page, 'Delete session'));
      await button(page, 'Back').click();

      await openTab(page, 'Settings');
      await audit(page, 'settings', heading(page, 'Settings'));
      await overlay(page, 'default-rest', row(page, 'Default rest'));
      await overlay(page, 'sign-out', row(page, 'Sign out'));
      await overlay(page, 'delete-account', row(page, 'Delete account'));
      await row(page, 'Edit plan').click();
      await audit(page, 'edit-plan', heading(page, 'Edit plan'));
      await overlay(page, 'edit-goal', row(page, 'Goal'));
      await button(page, 'Back').click();
      await row(page, 'My weights').click();
      await audit(page, 'my-weights', heading(page, 'My weights'));
      const otherTab = await page.context().newPage();
      await otherTab.goto('/');
      await audit(otherTab, 'other-tab', otherTab.getByRole('dialog'));
    });
  });
}

test('the Tab key stays in the tab that is in view', async ({ page }) => {
  await newUser(page);
  await openTab(page, 'History');
  await expect(shown(page, 'No sessions yet')).toBeVisible();
  const reached = [];
  for (let step = 0; step < 12; step++) {
    await page.keyboard.press('Tab');
    reached.push(await page.evaluate(() => document.activeElement.getAttribute('aria-label')));
  }
  expect(reached).toContain('Go to your next session');
  expect(reached).not.toContain('Start');
});
