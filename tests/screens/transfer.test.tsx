import { EXPORTS } from '../core/import/exports';
import { startWithoutAccount } from '../support/native/account';
import { fireEvent, launchApp, phone, screen, waitFor } from '../support/native/app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const choose = async (label) =>
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(`^${label}`) }));

test('the picker brings a file in, a failed save loses nothing, and the share sheet takes the sets out', async () => {
  await launchApp();
  await startWithoutAccount();
  await press('Import a history or backup');
  phone.fileToPick = { name: 'workouts.csv', content: EXPORTS.HEVY_US };
  await press(/^Import a CSV file/);
  await screen.findByText('Check the import');
  phone.storage.full = true;
  await press('Import');
  await screen.findByText('That did not work');
  phone.storage.full = false;
  await press('Import');
  await press('Done');

  for (const answer of ['Build muscle', 'Some experience', '3 days', '45 min', 'Gym']) await choose(answer);
  await press('Finish');
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await press(/^Import and export/);
  await press(/^Export sets/);
  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(phone.sharedFiles[0]).toMatchObject({
    mimeType: 'text/csv',
    text: expect.stringContaining('Chin-up'),
  });
});
