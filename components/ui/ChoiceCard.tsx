import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, tones } from '@/constants/theme';
import { feelChoice } from '@/utils/haptics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap } from './Tap';

interface ChoiceCardProps {
  readonly label: string;
  readonly helper?: string;
  /** A radio has a round mark and a checkbox a square one. */
  readonly role: 'radio' | 'checkbox';
  readonly checked: boolean;
  readonly onPress: () => void;
  /** More of the card, under the part that is tapped. */
  readonly children?: ReactNode;
}

export function ChoiceCard({
  label,
  helper,
  role,
  checked,
  onPress,
  children,
}: ChoiceCardProps): ReactElement {
  function choose(): void {
    feelChoice();
    onPress();
  }

  return (
    <View style={[styles.card, checked && styles.cardOn]}>
      <Tap role={role} aria-checked={checked} onPress={choose} style={styles.head}>
        <View style={styles.words}>
          <AppText as="button" tone={checked ? 'accent' : 'plain'}>
            {label}
          </AppText>
          {helper !== undefined && (
            <AppText as="caption" tone="muted">
              {helper}
            </AppText>
          )}
        </View>
        <View style={[styles.mark, styles[role], checked && styles.markOn]}>
          {checked && <Icon name="check" size={16} tone="inverse" />}
        </View>
      </Tap>
      {children ? <View style={styles.more}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  cardOn: { borderColor: colors.accent, backgroundColor: tones.accent.fill },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: 14,
  },
  words: { flex: 1, gap: 2 },
  more: { paddingHorizontal: space.gutter, paddingBottom: 14, gap: space.sm },
  mark: {
    width: 26,
    height: 26,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  radio: { borderRadius: radius.pill },
  checkbox: { borderRadius: space.sm },
  markOn: { backgroundColor: colors.accent, borderColor: colors.accent },
});
