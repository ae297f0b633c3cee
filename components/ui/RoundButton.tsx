import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface RoundButtonProps {
  readonly icon: IconName;
  readonly name: string;
  readonly onPress: () => void;
  readonly disabled?: boolean;
  /** Every tap counts, as on a stepper. */
  readonly repeats?: boolean;
}

export function RoundButton({ icon, name, onPress, disabled, repeats }: RoundButtonProps): ReactElement {
  return (
    <Tap repeats={repeats} aria-label={name} onPress={onPress} disabled={disabled} style={styles.round}>
      <Icon name={icon} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
