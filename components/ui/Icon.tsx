import Feather from '@expo/vector-icons/Feather';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Tone } from '@/constants/theme';

import { inks } from './toneStyles';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
}

/** Decoration only: whatever holds it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'plain' }: IconProps): ReactElement {
  // The font is loaded before any screen shows. The library's component would check that again for every icon.
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, inks[tone], { fontSize: size }]}>
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Feather.getFontFamily(), userSelect: 'none' },
});
