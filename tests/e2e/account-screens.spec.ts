import {
  button,
  EMAIL,
  fillCredentials,
  linkPrintedBy,
  PASSWORD,
  startWithoutAccount,
} from './support/account';
import { audit } from './support/audit';
import { openTab } from './support/history';
import { heading } from './support/journey';
import { onboard } from './support/onboarding';
import { CRAMPED, runAt, USUAL } from './support/sizes';
import { test } from './support/test';
import { uploadAccount } from '@/tools/demo/seed';
import { phoneWith } from '../support/history';

const row = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}`) });

for (const size of [USUAL, CRAMPED]) {
  test.describe(`at ${size.width} wide with ${size.text} text`, () => {
    runAt(size);
    test.use({ userAgent: 'Mozilla/5.0 (Linux; Android 15) Chrome/140 Mobile' });

    test('axe finds nothing on the way from no account, through a first link, to a chosen plan', async ({
      page,
      server,
    }) => {
      test.slow();
      await uploadAccount(server.url, { email: EMAIL, password: PASSWORD }, await phoneWith([]));
      await page.goto('/');
      await audit(page, 'welcome-start', button(page, 'Start without an account'));
      await startWithoutAccount(page);
      await onboard(page, { days: 4 });
      await openTab(page, 'Settings');
      await button(page, 'Privacy and terms').scrollIntoViewIfNeeded();
      await audit(page, 'settings-no-account', row(page, 'Make an account'));
      await row(page, 'Sign in').click();
      await fillCredentials(page, EMAIL, '');
      await row(page, 'Forgot password').click();
      await audit(page, 'sign-in', page.getByText('Look in the server’s terminal'));
      await page.goto(await linkPrintedBy(server));
      await audit(page, 'link-on-phone', button(page, 'Open in the app'));
      await button(page, 'Sign in here').click();
      await audit(page, 'first-link', heading(page, 'Is this your account?'));
      await page.getByRole('radio', { name: /^Reset the password/ }).click();
      await button(page, 'Reset and sign in').click();
      await button(page, 'Continue').click();
      await audit(page, 'which-plan', heading(page, 'Which plan do you want?'));
      await row(page, 'My account’s plan').click();
      await openTab(page, 'Settings');
      await row(page, 'Change password').click();
      await audit(page, 'change-password', button(page, 'Save password'));
    });
  });
}
