import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { grounds } from './toneStyles';

interface ChipProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
}

/** A fact in a pill. It cannot be tapped. */
export const Chip = memo(function Chip({ label, icon, tone = 'muted' }: ChipProps): ReactElement {
  return (
    <View style={[styles.chip, grounds[tone]]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText as="tag" tone={tone}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
