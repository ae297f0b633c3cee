import { Children, memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type, type Tone, type TypeRole } from '@/constants/theme';

import { Announcement } from './Announcement';
import { inks } from './toneStyles';

interface AppTextProps extends TextProps {
  readonly as?: TypeRole;
  readonly tone?: Tone;
  readonly center?: boolean;
  /** Marks the text as a heading of this level for screen readers. */
  readonly heading?: 1 | 2;
}

export const AppText = memo(function AppText({
  as = 'body',
  tone = 'plain',
  center,
  heading,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const text = (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={2}
      style={[faces[as], inks[tone], styles.text, center && styles.center, style]}
      {...rest}
    />
  );
  if (rest.role !== 'alert') return text;
  return (
    <>
      {text}
      <Announcement text={Children.toArray(rest.children).join('')} />
    </>
  );
});

const faces = StyleSheet.create(type);
const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  center: { textAlign: 'center' },
});
