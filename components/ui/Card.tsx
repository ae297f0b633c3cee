import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, type Tone } from '@/constants/theme';

import { grounds } from './toneStyles';

interface CardProps extends ViewProps {
  readonly tone?: Tone;
}

export function Card({ tone = 'plain', style, ...rest }: CardProps): ReactElement {
  return <View style={[styles.card, grounds[tone], style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, borderWidth: 1, padding: space.gutter, gap: space.md },
});
