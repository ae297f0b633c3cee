import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { space } from '@/constants/theme';
import { useCramped } from '@/utils/cramped';

interface CounterProps {
  readonly label: string;
  readonly value: string;
  /** Colours a value that the user has set. */
  readonly isSet: boolean;
  readonly lessName: string;
  readonly moreName: string;
  /** Left out at the end of the range, which disables the button. */
  readonly onLess?: () => void;
  readonly onMore?: () => void;
}

/** A row with a minus and a plus, on which every tap counts. */
export function Counter({
  label,
  value,
  isSet,
  lessName,
  moreName,
  onLess,
  onMore,
}: CounterProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.words, useCramped() ? styles.ownLine : styles.beside]}>
        <AppText>{label}</AppText>
        <AppText as="row" tone={isSet ? 'accent' : 'plain'} aria-live="polite">
          {value}
        </AppText>
      </View>
      <RoundButton repeats icon="minus" name={lessName} disabled={!onLess} onPress={() => onLess?.()} />
      <RoundButton repeats icon="plus" name={moreName} disabled={!onMore} onPress={() => onMore?.()} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  beside: { flex: 1, marginRight: space.xs },
  ownLine: { width: '100%' },
});
