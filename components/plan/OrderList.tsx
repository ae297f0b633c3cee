import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { space } from '@/constants/theme';
import type { Catalogue } from '@/core/model/exercise';
import type { PlanSlot } from '@/core/model/plan';
import { useCramped } from '@/utils/cramped';

interface OrderListProps {
  readonly catalogue: Catalogue;
  readonly slots: readonly PlanSlot[];
  readonly onMove: (slot: PlanSlot, by: -1 | 1) => void;
}

/** Buttons and not a drag, which is hard with one hand and impossible with a screen reader. */
export function OrderList({ catalogue, slots, onMove }: OrderListProps): ReactElement {
  const words = useCramped() ? styles.ownLine : styles.words;
  return (
    <RowGroup testID="plan-slots">
      {slots.map((slot) => {
        const { name } = catalogue.get(slot.exerciseId);
        return (
          <View key={slot.key} style={styles.row}>
            <AppText as="row" style={words}>
              {slot.order + 1}. {name}
            </AppText>
            <RoundButton
              icon="arrow-up"
              name={`Move ${name} up`}
              disabled={slot.order === 0}
              onPress={() => onMove(slot, -1)}
            />
            <RoundButton
              icon="arrow-down"
              name={`Move ${name} down`}
              disabled={slot === slots.at(-1)}
              onPress={() => onMove(slot, 1)}
            />
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, padding: space.md },
  words: { flex: 1 },
  ownLine: { width: '100%' },
});
