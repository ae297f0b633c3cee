import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, space, tones } from '@/constants/theme';
import { feelChoice } from '@/utils/haptics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface TogglePillProps {
  readonly label: string;
  readonly checked: boolean;
  readonly onPress: () => void;
  /** Shown while it is off. A tick takes its place when it is on. */
  readonly icon?: IconName;
  readonly style?: StyleProp<ViewStyle>;
}

export function TogglePill({ label, checked, onPress, icon, style }: TogglePillProps): ReactElement {
  const tone = checked ? 'accent' : 'plain';
  const mark = checked ? 'check' : icon;

  function toggle(): void {
    feelChoice();
    onPress();
  }

  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      onPress={toggle}
      style={[styles.pill, checked && styles.on, style]}
    >
      {mark && <Icon name={mark} size={16} tone={tone} />}
      <AppText as="tag" tone={tone}>
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.accent, backgroundColor: tones.accent.fill },
});
