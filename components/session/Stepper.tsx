import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { colors, radius } from '@/constants/theme';
import { feelChoice } from '@/utils/haptics';

interface StepperProps<Step> {
  readonly label: string;
  /** The names of the minus and plus buttons. */
  readonly names: readonly [string, string];
  /** What one step would give. Undefined disables that button. */
  readonly step: (by: 1 | -1) => Step | undefined;
  readonly onStep: (step: Step) => void;
}

export function Stepper<Step>({ label, names, step, onStep }: StepperProps<Step>): ReactElement {
  function button(by: 1 | -1): ReactElement {
    const result = step(by);
    return (
      <Tap
        aria-label={names[by > 0 ? 1 : 0]}
        disabled={result === undefined}
        onPress={() => {
          feelChoice();
          if (result !== undefined) onStep(result);
        }}
        style={styles.button}
      >
        <Icon name={by > 0 ? 'plus' : 'minus'} />
      </Tap>
    );
  }

  return (
    <View style={styles.stepper}>
      {button(-1)}
      <AppText as="tag" tone="muted" center>
        {label}
      </AppText>
      {button(1)}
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
