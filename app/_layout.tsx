import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';

import { OtherTabNotice } from '@/components/account/OtherTabNotice';
import { Breakdown } from '@/components/shell/Breakdown';
import { useAppFonts } from '@/components/shell/useAppFonts';
import { TapShield } from '@/components/ui/TapShield';
import { colors } from '@/constants/theme';
import { AccountProvider, retryLaunch, usePresence } from '@/contexts/AccountContext';
import { AccountQueries } from '@/hooks/accountQueries';
import { useStage, type Stage } from '@/hooks/stage';

export { Breakdown as ErrorBoundary };
export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page, card: colors.page } };
const TRAINING_SCREENS = [
  '(tabs)',
  'session',
  'rate',
  'summary',
  'rotation',
  'edit-plan',
  'my-weights',
  'detail/[id]',
  'paywall',
];

/** When a guard closes the screen in view, the first one that is open takes its place. */
function Screens({ stage }: { readonly stage: Stage }): ReactElement {
  const signedIn = stage !== 'signedOut' && stage !== 'opening';
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'training'}>
        {TRAINING_SCREENS.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={stage === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'fetching'}>
        <Stack.Screen name="fetching" />
      </Stack.Protected>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="set-password" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Screen name="link" />
    </Stack>
  );
}

function Launch(): ReactElement {
  const fontsReady = useAppFonts();
  const { launched, launchFailure, inOtherTab } = usePresence();
  const stage = useStage();
  // The screens wait for the first read, so that a deep link is judged by the right guard. Then they stay.
  const [shown, setShown] = useState(false);
  if (!shown && fontsReady && launched && stage !== 'opening') setShown(true);

  useEffect(() => {
    if (shown || launchFailure) hide();
  }, [shown, launchFailure]);

  if (launchFailure) return <Breakdown error={launchFailure} retry={retryLaunch} />;
  return (
    <>
      {shown && <Screens stage={stage} />}
      {inOtherTab && <OtherTabNotice />}
    </>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <AccountProvider>
        <AccountQueries>
          <Launch />
        </AccountQueries>
      </AccountProvider>
      <TapShield />
    </ThemeProvider>
  );
}
