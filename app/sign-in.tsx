import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SignInForm } from '@/components/account/SignInForm';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useGoBack } from '@/hooks/stage';

/** Welcome's form, for someone who started without an account. */
export default function LaterSignIn(): ReactElement {
  const { to } = useLocalSearchParams<{ to?: 'create' }>();
  const [creating, setCreating] = useState(to === 'create');
  const goBack = useGoBack();
  return (
    <Screen header={<TopBar title={creating ? 'Make an account' : 'Sign in'} onBack={goBack} />}>
      <AppText tone="muted">Everything on this phone comes along, and syncs from then on.</AppText>
      <SignInForm creating={creating} onSwitch={() => setCreating(!creating)} />
    </Screen>
  );
}
