import { readFileSync } from 'node:fs';

import { strongFile } from '../core/import/exports';
import { startWithoutAccount } from './support/account';
import { audit } from './support/audit';
import { openTab } from './support/history';
import { button, heading, shown } from './support/journey';
import { onboard } from './support/onboarding';
import { CRAMPED, runAt } from './support/sizes';
import { expect, test } from './support/test';
import { pickFile, row } from './support/transfer';

const daysAgo = (days) => `${new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10)} 07:30:00`;
const HISTORY = strongFile([
  [daysAgo(9), 'Cup Squat', 26, 8],
  [daysAgo(9), 'Tyre Flip', 80, 4],
  [daysAgo(9), 'Push Up', 0, 7777],
  [daysAgo(4), 'Cup Squat', 27, 8],
]);

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), row(page, label).click()]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

async function importHistory(page) {
  await startWithoutAccount(page);
  await audit(page, 'import-link', button(page, 'Import a history or backup'));
  await button(page, 'Import a history or backup').click();
  await pickFile(page, 'Import a CSV file', { name: 'workouts.xlsx', text: 'PK' });
  await audit(page, 'import-refused', page.getByRole('alert').filter({ hasText: 'CSV UTF-8' }));

  await pickFile(page, 'Import a CSV file', { name: 'strong.csv', text: HISTORY });
  await expect(button(page, 'Choose the unit first')).toBeDisabled();
  await expect(shown(page, '7777 reps is over the limit of 100.')).toBeVisible();
  await audit(page, 'import-preview', shown(page, 'Line 4'));
  await page.getByRole('radio', { name: 'kg' }).click();
  await row(page, 'Cup Squat').click();
  await page.getByLabel('Search exercises').fill('goblet');
  await audit(page, 'import-match', button(page, 'Goblet squat'));
  await button(page, 'Goblet squat').click();
  await audit(page, 'import-matched', shown(page, 'counts as Goblet squat'));
  await button(page, 'Import').click();
  await audit(page, 'import-done', shown(page, 'Added 3 sets from 2 sessions'));
  await button(page, 'Done').click();
  await onboard(page);
}

async function openTransfer(page) {
  await openTab(page, 'Settings');
  await row(page, 'Import and export').click();
  await audit(page, 'transfer', row(page, '2 sessions'));
}

test('an import sets the first weights, goes out as CSV and as a backup, and can be undone', async ({
  page,
  newPhone,
}) => {
  await importHistory(page);
  await expect(shown(page, /27\skg/).first()).toBeVisible();
  await openTransfer(page);
  const [csv, backup] = [await download(page, 'Export sets'), await download(page, 'Save a backup')];
  await pickFile(page, 'Import a CSV file', csv);
  await audit(page, 'import-nothing-new', shown(page, 'History already has 3 sets'));
  await button(page, 'Done').click();

  await row(page, '2 sessions').click();
  await audit(page, 'undo-import', heading(page, 'Undo this import?'));
  await button(page, 'Undo').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();
  await openTab(page, 'History');
  await expect(shown(page, 'No sessions yet')).toBeVisible();

  const second = await newPhone();
  await startWithoutAccount(second);
  await button(second, 'Import a history or backup').click();
  await pickFile(second, 'Restore a backup', backup);
  await audit(second, 'restore', shown(second, 'holds 2 sessions'));
  await button(second, 'Restore').click();
  await expect(heading(second, 'Restored')).toBeVisible();
  await button(second, 'Done').click();
  await expect(shown(second, /27\skg/).first()).toBeVisible();
  await openTab(second, 'History');
  await expect(row(second, 'Day, ')).toHaveCount(2);
});

test.describe('at 320 wide with 200% text', () => {
  runAt(CRAMPED);

  test('nothing of an import is cut off', async ({ page }) => {
    await importHistory(page);
    await openTransfer(page);
  });
});
