import { DarkTheme, Stack, ThemeProvider, useFocusEffect } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';

import { LaunchFailure } from '@/components/account/LaunchFailure';
import { OtherTabNotice } from '@/components/account/OtherTabNotice';
import { Breakdown } from '@/components/shell/Breakdown';
import { useAppFonts } from '@/components/shell/useAppFonts';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { TapShield } from '@/components/ui/TapShield';
import { colors } from '@/constants/theme';
import { AccountProvider, usePresence } from '@/contexts/AccountContext';
import { AccountQueries } from '@/hooks/accountQueries';
import { useHomeAhead, useSyncWaking } from '@/hooks/launch';
import { StageContext, useGoOn, useStageWatch, type Stage } from '@/hooks/stage';

export { Breakdown as ErrorBoundary };
export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page, card: colors.page } };

/**
 * The stages in which each screen is open. When a guard closes the screen in view, the first one here that is open
 * takes its place. A screen that is not listed is open only in training.
 */
const SCREENS: Record<string, readonly Stage[]> = {
  '(tabs)': ['training'],
  onboarding: ['onboarding'],
  fetching: ['fetching'],
  welcome: ['signedOut', 'opening'],
  join: ['joining', 'opening'],
  'sign-in': ['onboarding', 'training', 'opening'],
  'set-password': ['joining', 'fetching', 'onboarding', 'training'],
  transfer: ['onboarding', 'training'],
};
const ALWAYS_OPEN = ['link', '+not-found'];

/** Stands in for an unlisted screen outside training. */
function Closed(): null {
  const goOn = useGoOn();
  useFocusEffect(goOn);
  return null;
}

function Screens({ stage }: { readonly stage: Stage }): ReactElement {
  useSyncWaking();
  const ruledOut = usePresence().account?.email ? 'sign-in' : 'set-password';
  const isOpen = (name: string): boolean =>
    stage === 'training' || name in SCREENS || ALWAYS_OPEN.includes(name);
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (isOpen(route.name) ? children : <Closed />)}
    >
      {Object.entries(SCREENS).map(([name, stages]) => (
        <Stack.Protected key={name} guard={stages.includes(stage) && name !== ruledOut}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}

function Launch(): ReactElement {
  const fontsReady = useAppFonts();
  const { launched, launchFailure, inOtherTab } = usePresence();
  useHomeAhead();
  const stage = useStageWatch();
  // The screens wait for the first read, so that a deep link is judged by the right guard. Then they stay.
  const [shown, setShown] = useState(false);
  if (!shown && fontsReady && launched && stage !== 'opening') setShown(true);

  useEffect(() => {
    if (shown || launchFailure) hide();
  }, [shown, launchFailure]);

  if (launchFailure) return <LaunchFailure error={launchFailure} />;
  return (
    <StageContext value={stage}>
      {shown && <Screens stage={stage} />}
      {inOtherTab && <OtherTabNotice />}
    </StageContext>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <KeyboardProvider preload={false}>
        <AccountProvider>
          <AccountQueries>
            <Launch />
          </AccountQueries>
        </AccountProvider>
      </KeyboardProvider>
      <TapShield />
    </ThemeProvider>
  );
}
