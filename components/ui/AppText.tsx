import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { tones, type, type Tone, type TypeRole } from '@/constants/theme';

interface AppTextProps extends TextProps {
  readonly as?: TypeRole;
  readonly tone?: Tone;
  readonly center?: boolean;
  /** Marks the text as a heading of this level for screen readers. */
  readonly heading?: 1 | 2;
}

export function AppText({
  as = 'body',
  tone = 'plain',
  center,
  heading,
  style,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={2}
      style={[faces[as], { color: tones[tone].text }, styles.text, center && styles.center, style]}
      {...rest}
    />
  );
}

const faces = StyleSheet.create(type);
const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  center: { textAlign: 'center' },
});
