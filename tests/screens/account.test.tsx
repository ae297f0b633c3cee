import { readdirSync } from 'node:fs';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';

import { redirectSystemPath } from '@/app/+native-intent';
import { createApi } from '@/services/api/client';

import { EMAIL, PASSWORD, signUp, startWithoutAccount } from '../support/native/account';
import { act, fireEvent, launchApp, phone, screen, server, waitFor } from '../support/native/app';
import { nativeSqlite } from '../support/native/sqlite';

const press = async (name: string | RegExp) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const keychain = () => [...phone.keychain.values()].map((text) => JSON.parse(text));
const apiWith = (token?: string) => createApi({ baseURL: server.url }, token);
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
  expect(keychain()).toEqual([
    { email: EMAIL, userId: expect.any(String), accountId: expect.any(String), token: expect.any(String) },
  ]);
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
  expect(keychain()[0].token).toBeUndefined();
  expect(readdirSync(phone.storage.directory)).not.toEqual([]);

  await press('Sign in');
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await press('Delete account');
  await press('Delete');
  await screen.findByText('Your account and its data have been deleted.');
  await waitFor(() => expect(keychain()).toEqual([]));
  expect(readdirSync(phone.storage.directory)).toEqual([]);
});

test('the link for the app opens it, and a first link asks before it changes anything', async () => {
  await launchApp();
  await apiWith().register({ email: EMAIL, password: PASSWORD });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), EMAIL);
  await press('Send me a link instead');
  await waitFor(() => expect(server.output()).toContain('#token='));

  // The test renderer takes only paths, so the link goes by hand through the two steps that a phone puts it through.
  const path = redirectSystemPath({ path: `shiftworkout://${/link#token=[\w-]+/.exec(server.output())[0]}` });
  await launchApp(`/${extractExpoPathFromURL([], path)}`);
  await press('Sign in here');
  await screen.findByText('Is this your account?');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a wrong guess');
  await press('Keep my account');
  await screen.findByText('That is not this account’s password.');
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await press('Keep my account');
  await press('Continue');
  expect(await onOnboarding()).toBeTruthy();
});

test('a sign-out made offline ends its token on reconnecting, after a relaunch too', async () => {
  await launchApp();
  await signUp();
  const [{ token }] = keychain();
  await server.stop();
  act(() => phone.setOnline(false));
  await press('Use another account');
  await screen.findByText('Good to see you');
  await launchApp();
  await server.start();
  await screen.findByText('Good to see you');
  expect(keychain()[0].endedTokens).toEqual([token]);

  act(() => phone.setOnline(true));
  await waitFor(() => expect(JSON.stringify(keychain())).not.toContain(token));
  await expect(apiWith(token).pull({})).rejects.toMatchObject({ reason: 'signed_out' });

  // The training that a sign-out leaves here still goes when the account does.
  await apiWith((await apiWith().login({ email: EMAIL, password: PASSWORD })).token).deleteAccount();
  await launchApp();
  await screen.findByText(/^This account was deleted/);
  await waitFor(() => expect(readdirSync(phone.storage.directory)).toEqual([]));
});

test('coming to the foreground finds out about a deletion, and removes the database file', async () => {
  await launchApp();
  await signUp();
  await onboard();
  await screen.findByText('Synced');
  act(() => phone.setAppState('background'));
  await apiWith(keychain()[0].token).deleteAccount();
  act(() => phone.setAppState('active'));
  await screen.findByText(/^This account was deleted/);
  await waitFor(() => expect(keychain()).toEqual([]));
  expect(readdirSync(phone.storage.directory)).toEqual([]);
});

test('the current password changes it, and a 401 that stops a deletion is named', async () => {
  await launchApp();
  await signUp();
  await onboard();
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await press('Change password');
  fireEvent.changeText(await screen.findByLabelText('Current password'), PASSWORD);
  fireEvent.changeText(screen.getByLabelText('New password'), 'a new password');
  await press('Save password');
  await press('Continue');
  await press('Delete account');
  // The sync would otherwise meet the 401 first.
  await require('@/services/account/presence').presence.getState().account.sync.stop();
  await apiWith(keychain()[0].token).logout();
  await press('Delete');
  await screen.findByText(/^Your account was not deleted, because/);
  await expect(apiWith().login({ email: EMAIL, password: 'a new password' })).resolves.toBeTruthy();
});

test('a sign-in that cannot be decrypted offers signing in again, and the training is still there', async () => {
  await launchApp();
  await startWithoutAccount();
  await onboard();
  await screen.findByRole('tab', { name: 'Settings' });
  jest.spyOn(phone.keychain, 'get').mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value for key');
  });
  await launchApp();
  await press('Sign in again');
  await press('Start without an account');
  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeTruthy();
});

test('a database that will not open is reported, and opens on a retry', async () => {
  await launchApp();
  await signUp();
  phone.storage.wipe();
  jest
    .spyOn(nativeSqlite, 'ensureDatabasePathExistsAsync')
    .mockRejectedValueOnce(new Error('disk I/O error'));

  await launchApp();
  await screen.findByText(/could not use this phone’s storage/);
  expect(screen.queryByText(/disk I\/O/)).toBeNull();
  await press('Try again');
  expect(await onOnboarding()).toBeTruthy();
});
