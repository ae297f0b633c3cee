import { useState, type ReactElement } from 'react';

import { CallProblem } from '@/components/account/CallProblem';
import { Masthead } from '@/components/account/Masthead';
import { SignInForm } from '@/components/account/SignInForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { usePresence } from '@/contexts/AccountContext';
import { useStartWithoutAccount } from '@/hooks/account';
import type { Departure } from '@/services/account/presence';

const DEPARTURES: Record<Departure, string> = {
  expired: 'You were signed out. Your training is still on this phone, and syncs once you sign in again.',
  notDeleted: 'Your account was not deleted, because you had been signed out. Sign in again to delete it.',
  deleted: 'Your account and its data have been deleted.',
  deletedElsewhere: 'This account was deleted, so its training has been erased from this phone too.',
  unreadable: 'Your training is still on this phone. Sign in, or start without an account if you had none.',
};

export default function Welcome(): ReactElement {
  const { lastEmail, departure } = usePresence();
  const [creating, setCreating] = useState(lastEmail === undefined && departure !== 'unreadable');
  const start = useStartWithoutAccount();

  return (
    <Screen backdrop="fade">
      <Masthead
        title={creating ? 'Train around your shifts' : 'Good to see you'}
        text={creating ? 'A plan with no fixed days that never resets.' : 'Your plan is where you left it.'}
      />
      {departure && <Notice text={DEPARTURES[departure]} />}
      {/* A deletion that is learnt of here must take the address out of the form too. */}
      <SignInForm
        key={String(departure === 'deletedElsewhere')}
        creating={creating}
        onSwitch={() => setCreating(!creating)}
      >
        <CallProblem error={start.error} />
        <Button
          kind="quiet"
          label="Start without an account"
          busy={start.isPending}
          onPress={() => start.mutate()}
        />
      </SignInForm>
    </Screen>
  );
}
