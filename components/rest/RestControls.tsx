import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tap } from '@/components/ui/Tap';
import { colors, radius, space } from '@/constants/theme';

const STEP_SEC = 15;
const FOR_REST = [
  { label: `−${STEP_SEC} s`, name: `${STEP_SEC} seconds less`, bySec: -STEP_SEC },
  { label: 'Skip', name: 'Skip rest' },
  { label: `+${STEP_SEC} s`, name: `${STEP_SEC} seconds more`, bySec: STEP_SEC },
];
const FOR_HOLD: typeof FOR_REST = [{ label: 'Cancel', name: 'Cancel the countdown' }];

interface RestControlsProps {
  readonly isHold: boolean;
  readonly large: boolean;
  /** With undefined the countdown ends. */
  readonly onAdjust: (bySec: number | undefined) => void;
}

export function RestControls({ isHold, large, onAdjust }: RestControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      {(isHold ? FOR_HOLD : FOR_REST).map(({ label, name, bySec }) => (
        <Tap
          key={label}
          aria-label={name}
          repeats={bySec !== undefined}
          onPress={() => onAdjust(bySec)}
          style={styles.control}
        >
          <AppText as={large ? 'tag' : 'row'}>{label}</AppText>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: space.sm },
  control: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    backgroundColor: colors.row,
  },
});
