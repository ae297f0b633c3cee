import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GLOW, radius, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { grounds } from './toneStyles';

interface DiscProps {
  readonly icon: IconName;
  /** `inverse` is solid teal with a glow. */
  readonly tone?: Tone;
  readonly size?: number;
}

export const Disc = memo(function Disc({ icon, tone = 'accent', size = 40 }: DiscProps): ReactElement {
  return (
    <View
      style={[styles.disc, grounds[tone], { width: size, height: size }, tone === 'inverse' && styles.glow]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} tone={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  glow: { boxShadow: GLOW },
});
