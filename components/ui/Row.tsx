import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/constants/theme';
import { useCramped } from '@/utils/cramped';

import { AppText } from './AppText';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Toggle } from './Toggle';

interface RowProps {
  readonly label: string;
  readonly helper?: string;
  readonly value?: string;
  /** A chip at the end, in place of a value. */
  readonly badge?: ReactNode;
  readonly icon?: IconName;
  /** A picture at the start, in place of an icon. */
  readonly lead?: ReactNode;
  /** Colours the icon disc. `danger` colours the label too. */
  readonly tone?: Tone;
  /** Makes the row a switch, which `onPress` turns on or off. */
  readonly checked?: boolean;
  readonly onPress?: () => void;
  /** Chips and the like, under the helper line. */
  readonly children?: ReactNode;
}

export function Row({
  label,
  helper,
  value,
  badge,
  icon,
  lead,
  tone,
  checked,
  onPress,
  children,
}: RowProps): ReactElement {
  const cramped = useCramped();
  const Shell = onPress ? Tap : View;
  const end =
    value === undefined ? (
      badge && <View>{badge}</View>
    ) : (
      <AppText as="row" tone="muted" style={!cramped && styles.value}>
        {value}
      </AppText>
    );
  return (
    <Shell
      {...(onPress && { onPress })}
      {...(checked !== undefined && { role: 'switch', 'aria-checked': checked })}
      style={styles.row}
    >
      {!cramped && (lead ?? (icon && <Disc icon={icon} tone={tone} size={36} />))}
      <View style={styles.words}>
        <AppText as="row" tone={tone === 'danger' ? 'danger' : 'plain'}>
          {label}
        </AppText>
        {helper !== undefined && (
          <AppText as="caption" tone="muted">
            {helper}
          </AppText>
        )}
        {cramped && end}
        {children}
      </View>
      {!cramped && end}
      {checked !== undefined && <Toggle on={checked} />}
      {onPress && checked === undefined && <Icon name="chevron-right" size={18} tone="muted" />}
    </Shell>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '42%', textAlign: 'right' },
});
