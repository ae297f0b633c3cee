import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { space } from '@/constants/theme';
import { counted } from '@/utils/format';

interface PairCounterProps {
  readonly plate: string;
  readonly pairs: number;
  readonly onAdd: () => void;
  readonly onRemove: () => void;
}

export function PairCounter({ plate, pairs, onAdd, onRemove }: PairCounterProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText as="row">{plate}</AppText>
        <AppText as="caption" tone={pairs > 0 ? 'accent' : 'muted'} aria-live="polite">
          {pairs > 0 ? counted(pairs, 'pair') : 'None'}
        </AppText>
      </View>
      <RoundButton
        repeats
        icon="minus"
        name={`Remove a pair of ${plate}`}
        disabled={pairs === 0}
        onPress={onRemove}
      />
      <RoundButton repeats icon="plus" name={`Add a pair of ${plate}`} onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
