import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { space } from '@/constants/theme';
import { useCramped } from '@/utils/cramped';

interface StepButtonsProps {
  readonly onBack: () => void;
  /** The main button, on the step that has one. */
  readonly children: ReactNode;
}

export function StepButtons({ onBack, children }: StepButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      {useCramped() ? (
        <RoundButton icon="chevron-left" name="Back" onPress={onBack} />
      ) : (
        <Button kind="link" icon="chevron-left" label="Back" onPress={onBack} />
      )}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  main: { flex: 1 },
});
