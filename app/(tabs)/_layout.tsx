import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT, TabBar, TABS } from '@/components/shell/TabBar';
import { TabScene } from '@/components/shell/TabScene';
import { TabBarHeight } from '@/components/ui/Screen';
import { colors } from '@/constants/theme';
import { usePremiumWatch } from '@/hooks/premium';

export default function TabsLayout(): ReactElement {
  usePremiumWatch();
  const { bottom } = useSafeAreaInsets();
  return (
    <TabBarHeight value={TAB_BAR_HEIGHT + bottom}>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
      >
        {TABS.map(({ route, label }) => (
          <Tabs.Screen key={route} name={route} options={{ title: label }} />
        ))}
      </Tabs>
    </TabBarHeight>
  );
}
