import { signUp } from '../support/native/account';
import { act, fireEvent, launchApp, phone, screen, waitFor } from '../support/native/app';

const choose = async (label) =>
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(`^${label}`) }));
const box = (name) => screen.getByRole('checkbox', { name });

test('five steps make a plan, with a step back and a failed save on the way', async () => {
  await launchApp();
  await signUp();
  const listen = jest.spyOn(require('react-native').BackHandler, 'addEventListener');

  await choose('Build muscle');
  await screen.findByText('2 of 5');
  act(() => void listen.mock.calls.at(-1)[1]());
  expect(screen.getByRole('radio', { name: /^Build muscle/ })).toBeChecked();

  for (const answer of ['Build muscle', 'Some experience', '3 days', '45 min', 'Gym']) await choose(answer);
  expect(box('Barbell')).toBeChecked();
  fireEvent.press(box('Bodyweight only'));
  expect(box('Barbell')).not.toBeChecked();
  fireEvent.press(box('Dumbbells'));
  expect(box('Bodyweight only')).not.toBeChecked();

  phone.storage.full = true;
  fireEvent.press(screen.getByRole('button', { name: 'Finish' }));
  await screen.findByText('That was not saved');
  expect(box('Dumbbells')).toBeChecked();

  phone.storage.full = false;
  fireEvent.press(screen.getByRole('button', { name: 'Finish' }));
  await waitFor(() => expect(screen.queryByText('5 of 5')).toBeNull());
  expect(await screen.findByText('Dumbbell floor press')).toBeOnTheScreen();
});
