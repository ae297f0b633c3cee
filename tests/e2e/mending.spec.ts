import { logOf } from '../support/history';
import { audit } from './support/audit';
import { chart, openTab, sessionRows, startTrial, tile, userWith } from './support/history';
import { button, heading, leaveSummary, plannedLifts, rate, shown, start, tick } from './support/journey';
import { CRAMPED, runAt } from './support/sizes';
import { expect, test } from './support/test';

const NOW = '2026-03-11T12:00Z';
const atGym = { location: 'gym' };
const squats = (day, kg, more = {}) =>
  logOf(`2026-03-${day}T10:00Z`, { back_squat: Array(3).fill([kg, 9]), ...more }, { place: 'gym' });
const field = (page, name) => page.getByLabel(name, { exact: true });
const dialog = (page) => page.getByRole('dialog');

async function squatTarget(page) {
  await openTab(page, 'Home');
  return (await plannedLifts(page)).find(({ name }) => name === 'Back squat').target;
}

runAt(CRAMPED);
test.beforeEach(({ page }) => page.clock.setFixedTime(NOW));

test('a free user mends sets, date and duration, and totals and the target follow', async ({
  page,
  server,
}) => {
  await userWith(page, server, [squats('02', 60), squats('10', 70, { plank: [[0, 30]] })], atGym);
  await openTab(page, 'History');
  await sessionRows(page).first().click();
  await button(page, 'Edit session').click();

  await field(page, 'Back squat, set 1, kg').fill('600');
  await button(page, 'Save').click();
  await expect(shown(page, /^Back squat, Set 1: Weight must be between/)).toBeInViewport();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  for (const set of [1, 2]) await field(page, `Back squat, set ${set}, kg`).fill('62,5');
  await button(page, 'Remove Back squat, set 3').click();
  await button(page, 'Add a set to Plank').click();
  await field(page, 'Plank, set 2, sec').fill('45');
  await field(page, 'Duration in minutes').fill('50');
  await audit(page, 'mend', button(page, 'Save'));
  await page.getByRole('button', { name: /Change the date or time/ }).click();
  await button(page, 'Day earlier').dblclick();
  await audit(page, 'mend-date', button(page, 'Day earlier'));
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText(/Back squat: now 62.5 kg, \d+ reps \(was 70 kg/);
  await audit(page, 'mend-saved', dialog(page));
  await button(page, 'OK').click();

  await expect(shown(page, 'Sun 8 Mar 2026, 10:00')).toBeVisible();
  await expect(tile(page, 'Duration')).toHaveText('50 min');
  await expect(tile(page, 'Volume (kg)')).toHaveText('1,125');
  await expect(shown(page, '9 reps × 62.5 kg')).toHaveCount(0);
  await audit(page, 'detail', button(page, 'Edit session'));
  await page.getByRole('button', { name: /^Plank 2 sets · 1 min 15 s held/ }).click();
  await expect(dialog(page).getByRole('heading', { name: 'Plank', exact: true })).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect(tile(page, 'Volume (kg)')).toHaveText('2,745');
  await expect(heading(page, 'This week')).toBeHidden();
  expect(await squatTarget(page)).toContain('62.5 kg');
});

test('deleting a mistyped session takes its target along, and can be undone after a restart', async ({
  page,
  server,
}) => {
  await userWith(page, server, [squats('02', 60), squats('10', 400)], atGym);
  await openTab(page, 'History');
  await sessionRows(page).first().click();
  await button(page, 'Delete session').click();
  await button(page, 'Delete').click();
  await expect(shown(page, /Back squat: now 60 kg/).first()).toBeVisible();
  await expect(tile(page, 'Session')).toHaveText('1');
  await audit(page, 'deleted', button(page, 'Undo'));
  expect(await squatTarget(page)).toContain('60 kg');

  await page.goto('/history');
  await button(page, 'Undo').click();
  await expect(tile(page, 'Sessions')).toHaveText('2');
  await expect(button(page, 'Undo')).toBeHidden();
  expect(await squatTarget(page)).toContain('400 kg');
});

test('yesterday’s session is logged today, and bodyweight work, holds and help are counted', async ({
  page,
  server,
}) => {
  await userWith(
    page,
    server,
    [logOf('2026-03-03T10:00Z', { assisted_pull_up: [[30, 6]], plank: [[0, 30]] })],
    atGym,
  );
  await openTab(page, 'History');
  await expect(sessionRows(page)).toHaveAccessibleName(/Home, 2 sets, Bodyweight: 6 reps · 30 s held/);
  await button(page, 'Log a past session').click();
  await audit(page, 'log-which', heading(page, 'What did you do?'));
  await page.getByRole('button', { name: /^Session A Full body · Next/ }).click();
  await button(page, 'Add an exercise').click();
  await dialog(page).getByRole('textbox').or(dialog(page).getByRole('searchbox')).fill('assisted pull');
  await dialog(page)
    .getByRole('button', { name: /^Assisted pull-up/ })
    .click();
  await field(page, 'Assisted pull-up, set 1, kg of help').fill('25');
  await audit(page, 'log', button(page, 'Save'));
  await button(page, 'Save').click();
  await button(page, 'OK').click();
  await expect(sessionRows(page).first()).toHaveAccessibleName(
    /^Session A, Tue 10 Mar, Gym, .*Logged later$/,
  );
  await audit(page, 'history', sessionRows(page));
  await sessionRows(page).first().click();
  await expect(shown(page, 'Logged later').last()).toBeVisible();
  await expect(tile(page, 'Duration')).toBeHidden();
  await button(page, 'Back').click();

  await startTrial(page);
  await expect(shown(page, 'Against Mon to Tue of last week')).toBeVisible();
  await expect(chart(page, 'Time held per session')).toBeVisible();
  await audit(page, 'progress', heading(page, 'Progress'));
  await page.getByRole('button', { name: /Choose an exercise/ }).click();
  await page.getByRole('radio', { name: /^Assisted pull-up/ }).click();
  await expect(chart(page, 'Least help')).toHaveAccessibleName(/Lowest: 25 kg of help, Tue 10 Mar 2026, Gym/);
  await openTab(page, 'Home');
  await expect(shown(page, 'Session B').first()).toBeVisible();
});

test('a session from a wrong clock stays out of the charts until it is mended, and a best is named', async ({
  page,
  server,
}) => {
  await userWith(page, server, [squats('02', 60), logOf('2036-01-01T18:00Z', { push_up: [[0, 9]] })], atGym);
  await start(page);
  await tick(page, 1, { weight: 65, reps: 8 });
  await button(page, 'Finish').click();
  await rate(page);
  await expect(shown(page, 'Personal best: Back squat').locator('..')).toContainText('Best weight: 65 kg');
  await audit(page, 'summary-best', button(page, 'Done'));
  await leaveSummary(page);
  await openTab(page, 'Progress');
  await expect(chart(page, 'Total volume per session')).toBeVisible();
  await expect(chart(page, 'Bodyweight reps per session')).toBeHidden();

  await openTab(page, 'History');
  await expect(heading(page, 'Dated in the future')).toBeVisible();
  await sessionRows(page).first().click();
  await button(page, 'Edit session').click();
  await page.getByRole('button', { name: /Change the date or time/ }).click();
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await button(page, 'Edit session').waitFor();
  await button(page, 'Back').click();
  await openTab(page, 'Progress');
  await expect(chart(page, 'Bodyweight reps per session')).toHaveAccessibleName(/9 reps, Tue 10 Mar 2026/);
  await expect(tile(page, 'Sessions')).toHaveText('2');
});
