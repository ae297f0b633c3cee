import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, GLOW, radius, space, tones, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringTap } from './SpringTap';
import type { TapProps } from './Tap';

const KINDS = {
  main: 'inverse',
  white: 'inverse',
  quiet: 'plain',
  tinted: 'accent',
  danger: 'danger',
  link: 'accent',
} as const satisfies Record<string, Tone>;

interface ButtonProps extends Pick<TapProps, 'saves'> {
  readonly label: string;
  readonly onPress: () => unknown;
  readonly kind?: keyof typeof KINDS;
  readonly icon?: IconName;
  /** 48 high, for actions beside the main one. */
  readonly small?: boolean;
  readonly busy?: boolean;
  readonly disabled?: boolean;
  /** For screen readers, where the label alone would be ambiguous. It should contain the label. */
  readonly name?: string;
}

export function Button({
  label,
  onPress,
  saves,
  kind = 'main',
  icon,
  small,
  busy,
  disabled,
  name,
}: ButtonProps): ReactElement {
  const tone = KINDS[kind];
  const compact = small || kind === 'link';

  return (
    <SpringTap
      aria-label={name ?? label}
      aria-busy={busy}
      disabled={disabled}
      saves={saves}
      onPress={() => busy || onPress()}
      style={[styles.pill, !compact && styles.tall, styles[kind]]}
    >
      {busy && <ActivityIndicator aria-hidden color={tones[tone].text} />}
      {!busy && icon && <Icon name={icon} size={compact ? 18 : 20} tone={tone} />}
      <AppText as={compact ? 'row' : 'button'} tone={tone} center>
        {label}
      </AppText>
    </SpringTap>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.hero,
  },
  tall: { minHeight: 56 },
  main: { backgroundColor: colors.accent, boxShadow: GLOW },
  white: { backgroundColor: colors.white },
  quiet: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  tinted: { backgroundColor: tones.accent.fill, borderWidth: 1, borderColor: tones.accent.border },
  danger: { backgroundColor: tones.danger.fill, borderWidth: 1, borderColor: tones.danger.border },
  link: { paddingHorizontal: space.sm },
});
