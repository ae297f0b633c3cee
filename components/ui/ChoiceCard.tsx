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
  /** At the start of the card, beside the part that is tapped. */
  readonly lead?: ReactNode;
  /** More lines in the part that is tapped. */
  readonly detail?: ReactNode;
  /** More of the card, under the part that is tapped. */
  readonly children?: ReactNode;
}

export function ChoiceCard({
  label,
  helper,
  role,
  checked,
  onPress,
  lead,
  detail,
  children,
}: ChoiceCardProps): ReactElement {
  function choose(): void {
    feelChoice();
    onPress();
  }

  return (
    <View style={[styles.card, checked && styles.cardOn]}>
      <View style={styles.across}>
        {lead}
        <Tap role={role} aria-checked={checked} onPress={choose} style={[styles.head, !!lead && styles.led]}>
          <View style={styles.words}>
            <AppText as="button" tone={checked ? 'accent' : 'plain'}>
              {label}
            </AppText>
            {helper !== undefined && (
              <AppText as="caption" tone="muted">
                {helper}
              </AppText>
            )}
            {detail}
          </View>
          <View style={[styles.mark, styles[role], checked && styles.markOn]}>
            {checked && <Icon name="check" size={16} tone="inverse" />}
          </View>
        </Tap>
      </View>
      {children}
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
  across: { flexDirection: 'row', alignItems: 'center' },
  head: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: 14,
  },
  led: { paddingLeft: space.md },
  words: { flex: 1, gap: 2 },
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
