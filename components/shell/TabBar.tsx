import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { colors, MAX_WIDTH, radius, tones } from '@/constants/theme';
import { useCramped } from '@/utils/cramped';

export const TAB_BAR_HEIGHT = 68;

export const TABS = [
  { route: 'index', label: 'Home', icon: 'home' },
  { route: 'history', label: 'History', icon: 'list' },
  { route: 'progress', label: 'Progress', icon: 'trending-up' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
] as const satisfies readonly { route: string; label: string; icon: IconName }[];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  // Four labels cannot share a narrow screen at large text, so the icons grow in their place.
  const cramped = useCramped();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Tap
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.capsule, selected && styles.selected]}>
                <Icon name={icon} size={cramped ? 30 : 22} tone={tone} />
              </View>
              {!cramped && (
                <AppText as="tag" tone={tone}>
                  {label}
                </AppText>
              )}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  tint: { backgroundColor: colors.bar },
  tabs: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  capsule: { minWidth: 56, paddingVertical: 4, alignItems: 'center', borderRadius: radius.md },
  selected: { backgroundColor: tones.accent.fill },
});
