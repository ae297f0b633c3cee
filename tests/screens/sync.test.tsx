import { createApi } from '@/services/api/client';

import { signUp } from '../support/native/account';
import { act, fireEvent, launchApp, phone, screen, server, waitFor } from '../support/native/app';
import { note } from '../server/support/records';

test('the foreground, the network and Home each bring what another phone wrote, and Synced is never a guess', async () => {
  await launchApp();
  await signUp();
  for (const name of [/^Build muscle/, /^Some experience/, /^3 days/, /^45 min/, /^Gym/]) {
    fireEvent.press(await screen.findByRole('radio', { name }));
  }
  fireEvent.press(await screen.findByRole('button', { name: 'Finish' }));
  await screen.findByText('Synced');

  const { db } = require('@/services/account/presence').presence.getState().account;
  const token = [...phone.keychain.values()].map((text) => JSON.parse(text).token).find(Boolean);
  const otherPhone = createApi({ baseURL: server.url }, token);
  async function expectBroughtBy(id, event) {
    await otherPhone.push({ changes: [note(id, 'Pin 7')] });
    await event();
    await waitFor(async () =>
      expect(await db.read((sql) => sql.all('SELECT 1 FROM records WHERE id = ?', [id]))).toHaveLength(1),
    );
    await screen.findByText('Synced');
  }

  act(() => phone.setAppState('background'));
  await expectBroughtBy('foreground', () => act(() => phone.setAppState('active')));

  act(() => phone.setOnline(false));
  await screen.findByText('Offline');
  expect(screen.queryByText('Synced')).toBeNull();
  await expectBroughtBy('network', () => act(() => phone.setOnline(true)));

  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  await expectBroughtBy('home', () => fireEvent.press(screen.getByRole('tab', { name: 'Home' })));

  await server.stop();
  act(() => phone.setAppState('active'));
  await screen.findByText('Trying to sync');
  expect(screen.queryByText('Synced')).toBeNull();
  await server.start();
  await screen.findByText('Synced');
});
