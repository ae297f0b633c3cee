import { readdirSync } from 'node:fs';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';

import { redirectSystemPath } from '@/app/+native-intent';

import { EMAIL, PASSWORD, signUp } from '../support/native/account';
import { act, fireEvent, launchApp, phone, screen, server, waitFor } from '../support/native/app';
import { nativeSqlite } from '../support/native/sqlite';

const press = async (name: string | RegExp) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const keychain = () => [...phone.keychain.values()].map((text) => JSON.parse(text));
const onOnboarding = () => screen.findByText('Build muscle');

async function onboard() {
  for (const name of [/^Build muscle/, /^Some experience/, /^3 days/, /^45 min/, /^Gym/]) {
    fireEvent.press(await screen.findByRole('radio', { name }));
  }
  await press('Finish');
}

test('the keychain holds the address and a token, never the password, and launch needs no server', async () => {
  await launchApp();
  await signUp();
  expect(keychain()).toEqual([{ email: EMAIL, userId: expect.any(String), token: expect.any(String) }]);
  expect(JSON.stringify([...phone.keychain])).not.toContain(PASSWORD);

  await server.stop();
  await launchApp();
  expect(await onOnboarding()).toBeTruthy();
});

test('writes wait offline and go on reconnecting; after a reinstall the token restores the plan', async () => {
  await launchApp();
  await signUp();
  act(() => phone.setOnline(false));
  await onboard();
  await screen.findByText('Offline');
  await screen.findByText(/\d+ to sync/);
  act(() => phone.setOnline(true));
  await screen.findByText('Synced');

  phone.storage.wipe();
  await launchApp();
  expect(await screen.findByText('Synced')).toBeTruthy();
});

test('signing out drops the token and keeps the database, and deleting the account drops both', async () => {
  await launchApp();
  await signUp();
  await onboard();
  await screen.findByText('Synced');
  await launchApp('/settings');
  await press(/^Sign out/);
  await press('Sign out');
  fireEvent.changeText(await screen.findByLabelText('Password'), PASSWORD);
  expect(keychain()).toEqual([{ email: EMAIL }]);
  expect(readdirSync(phone.storage.directory)).not.toEqual([]);

  await press('Sign in');
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await press('Delete account');
  await press('Delete');
  await screen.findByText('Your account and its data have been deleted.');
  expect(keychain()).toEqual([]);
  await waitFor(() => expect(readdirSync(phone.storage.directory)).toEqual([]));
});

test('the link for the app opens it and signs in', async () => {
  await launchApp();
  fireEvent.changeText(await screen.findByLabelText('E-mail'), EMAIL);
  await press('Send me a link instead');
  await waitFor(() => expect(server.output()).toContain('#token='));

  // The test renderer takes only paths, so the link goes by hand through the two steps that a phone puts it through.
  const path = redirectSystemPath({ path: `shiftworkout://${/link#token=[\w-]+/.exec(server.output())[0]}` });
  await launchApp(`/${extractExpoPathFromURL([], path)}`);
  await press('Sign in here');
  await screen.findByText('You are signed in');
  // The first pull moves the guards on. A press in that very render is dropped, and the user presses again.
  await waitFor(() => {
    const again = screen.queryByRole('button', { name: 'Continue' });
    if (again) fireEvent.press(again);
    expect(screen.getByText('Build muscle')).toBeTruthy();
  });
});

test('a database that will not open is reported, and opens on a retry', async () => {
  await launchApp();
  await signUp();
  phone.storage.wipe();
  jest
    .spyOn(nativeSqlite, 'ensureDatabasePathExistsAsync')
    .mockRejectedValueOnce(new Error('disk I/O error'));

  await launchApp();
  await screen.findByText('disk I/O error');
  await press('Try again');
  expect(await onOnboarding()).toBeTruthy();
});
