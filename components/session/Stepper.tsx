import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { colors, radius } from '@/constants/theme';
import { feelChoice } from '@/utils/haptics';

interface StepperProps {
  readonly label: string;
  readonly lessName: string;
  readonly moreName: string;
  /** At either end of the range, that button is disabled. */
  readonly atLeast: boolean;
  readonly atMost: boolean;
  readonly onStep: (by: 1 | -1) => void;
}

export function Stepper({ label, lessName, moreName, atLeast, atMost, onStep }: StepperProps): ReactElement {
  function step(by: 1 | -1): void {
    feelChoice();
    onStep(by);
  }

  return (
    <View style={styles.stepper}>
      <Tap repeats aria-label={lessName} disabled={atLeast} onPress={() => step(-1)} style={styles.button}>
        <Icon name="minus" />
      </Tap>
      <AppText as="tag" center>
        {label}
      </AppText>
      <Tap repeats aria-label={moreName} disabled={atMost} onPress={() => step(1)} style={styles.button}>
        <Icon name="plus" />
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.xl,
    backgroundColor: colors.inset,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.row,
  },
});
