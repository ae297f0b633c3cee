import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useAccount } from '@/contexts/AccountContext';
import { useSignOut } from '@/hooks/account';

import { CallProblem } from './CallProblem';

/** The way out of onboarding, for someone whose training is in another account. */
export function OtherAccountLink(): ReactElement {
  const { email } = useAccount();
  const signOut = useSignOut();
  if (!email) return <Button kind="link" label="Sign in instead" onPress={() => router.push('/sign-in')} />;
  return (
    <>
      <CallProblem error={signOut.error} />
      <Button kind="link" label="Use another account" onPress={() => signOut.mutate()} />
    </>
  );
}
