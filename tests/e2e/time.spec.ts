import { logOf } from '../support/history';
import { chart, openTab, sessionRows, tile, userWith } from './support/history';
import { button, heading, leaveSummary, newUser, rate, shown, start, tick } from './support/journey';
import { expect, test } from './support/test';

async function trainBetween(page, from, to) {
  await page.clock.setFixedTime(from);
  await newUser(page);
  await start(page);
  for (const set of [1, 2, 3]) {
    await page.clock.setFixedTime(Date.parse(from) + ((Date.parse(to) - Date.parse(from)) * set) / 3);
    await tick(page, set, { weight: 20, reps: 10 });
  }
  await button(page, 'Finish').click();
  await rate(page);
  await leaveSummary(page);
}

test('Sunday 23:40 to Monday 00:25 is one session of 45 min, in the week it began', async ({ page }) => {
  await trainBetween(page, '2026-06-07T23:40+01:00', '2026-06-08T00:25+01:00');
  await openTab(page, 'Progress');
  await expect(heading(page, 'This week, 8 Jun – 14 Jun')).toBeVisible();
  await expect(tile(page, 'Sessions')).toHaveText('0');
  await openTab(page, 'History');
  await expect(heading(page, 'Last week')).toBeVisible();
  await expect(sessionRows(page)).toHaveAccessibleName(/Sun 7 Jun/);
  await sessionRows(page).click();
  await expect(tile(page, 'Duration')).toHaveText('45 min');
});

test('01:40 BST to 01:25 GMT, on the night the clocks go back in London, is 45 min', async ({ page }) => {
  await trainBetween(page, '2026-10-25T01:40+01:00', '2026-10-25T01:25Z');
  await openTab(page, 'History');
  await sessionRows(page).click();
  await expect(shown(page, 'Sun 25 Oct 2026, 01:40')).toBeVisible();
  await expect(tile(page, 'Duration')).toHaveText('45 min');
});

test('the week turns at midnight while Progress is open, also when it had 169 hours', async ({
  page,
  server,
}) => {
  await page.clock.install({ time: '2026-10-25T23:50Z' });
  await userWith(page, server, [logOf('2026-10-25T23:30Z', { back_squat: [[60, 10]] })]);
  await openTab(page, 'Progress');
  await expect(tile(page, 'Session')).toHaveText('1');
  await page.clock.fastForward('11:00');
  await expect(heading(page, 'This week, 26 Oct – 1 Nov')).toBeVisible();
  await expect(tile(page, 'Sessions')).toHaveText('0');
});

test.describe('in Copenhagen', () => {
  test.use({ timezoneId: 'Europe/Copenhagen' });

  test('Monday 00:30 is Monday in History, the chart and the week', async ({ page }) => {
    await trainBetween(page, '2026-06-08T00:30+02:00', '2026-06-08T01:15+02:00');
    await openTab(page, 'History');
    await expect(heading(page, 'This week')).toBeVisible();
    await expect(sessionRows(page)).toHaveAccessibleName(/Mon 8 Jun/);
    await openTab(page, 'Progress');
    await expect(chart(page, 'Total volume per session')).toHaveAccessibleName(/Mon 8 Jun 2026/);
    await expect(tile(page, 'Session')).toHaveText('1');
  });
});
