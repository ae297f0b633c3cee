import { uploadAccount } from '@/tools/demo/seed';

import { logOf, phoneWith } from '../support/history';
import { EMAIL, PASSWORD } from '../support/native/account';
import { act, fireEvent, launchApp, phone, screen, server } from '../support/native/app';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('a trial unlocks the charts and every set, holds offline, and a deleted session takes its milestone', async () => {
  const logs = [50, 60].map((kg, index) =>
    logOf(new Date(2026, 0, 5 + index, 12), { back_squat: [[kg, 10]] }),
  );
  await uploadAccount(server.url, { email: EMAIL, password: PASSWORD }, await phoneWith(logs));
  await launchApp();
  fireEvent.changeText(await screen.findByLabelText('E-mail'), EMAIL);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await press('I already have an account');
  await press('Sign in');

  await press('Progress', 'tab');
  await screen.findByText('1,000 kg lifted');
  await press('Try free for 14 days: Charts for each exercise');
  await press('Start free trial');
  const chart = await screen.findByLabelText(/^Best weight chart/);
  const [plot] = chart.findAll((node) => typeof node.type === 'string' && node.props.onResponderGrant);
  act(() => plot.props.onLayout({ nativeEvent: { layout: { width: 280 } } }));
  expect(plot.findAll((node) => node.type === 'RNSVGCircle').map((dot) => dot.props.cx)).toEqual([
    8, 272, 272,
  ]);
  act(() => plot.props.onResponderGrant({ nativeEvent: { locationX: 20 } }));
  expect(screen.getByText('50 kg')).toBeOnTheScreen();

  act(() => phone.setOnline(false));
  await launchApp('/history');
  await press('Session A, Tue 6 Jan, Home, 600 kg, Just right');
  await screen.findByText('10 reps × 60 kg');
  await press('Edit session');
  fireEvent.changeText(await screen.findByLabelText('Back squat, set 1, reps'), '11');
  await press('Save');
  await press('OK');
  await screen.findByText('11 reps × 60 kg');
  await press('Delete session');
  await press('Delete');
  await press('Progress', 'tab');
  expect(await screen.findByText('500 kg so far')).toBeOnTheScreen();
}, 120_000);
