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
  /** Left out at the end of the range, which disables the button. */
  readonly onLess?: () => void;
  readonly onMore?: () => void;
}

function stepButton(icon: 'minus' | 'plus', name: string, step: (() => void) | undefined): ReactElement {
  function press(): void {
    feelChoice();
    step?.();
  }

  return (
    <Tap repeats aria-label={name} disabled={!step} onPress={press} style={styles.button}>
      <Icon name={icon} />
    </Tap>
  );
}

export function Stepper({ label, lessName, moreName, onLess, onMore }: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      {stepButton('minus', lessName, onLess)}
      <AppText as="tag" center>
        {label}
      </AppText>
      {stepButton('plus', moreName, onMore)}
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
