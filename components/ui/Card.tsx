import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, tones, type Tone } from '@/constants/theme';

interface CardProps extends ViewProps {
  readonly tone?: Tone;
}

export function Card({ tone = 'plain', style, ...rest }: CardProps): ReactElement {
  const { fill, border } = tones[tone];
  return <View style={[styles.card, { backgroundColor: fill, borderColor: border }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, borderWidth: 1, padding: space.gutter, gap: space.md },
});
