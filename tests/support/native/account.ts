import { fireEvent, screen } from './app';

export const EMAIL = 'nurse@example.com';
export const PASSWORD = 'night shift 42';

/** From Welcome on a new phone to the first step of onboarding. */
export async function signUp() {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), EMAIL);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
  await screen.findByText('Build muscle');
}

/** The same, with no server. */
export async function startWithoutAccount() {
  fireEvent.press(await screen.findByRole('button', { name: 'Start without an account' }));
  await screen.findByText('Build muscle');
}
