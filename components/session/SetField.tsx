import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, radius, TOUCH, type } from '@/constants/theme';

interface SetFieldProps extends Pick<
  TextInputProps,
  'value' | 'inputMode' | 'style' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  readonly name: string;
  readonly settled: boolean;
  readonly invalid: boolean;
}

// On Android a centred one-line field takes a drag for itself, and the screen does not scroll.
const SCROLLS: TextInputProps =
  Platform.OS === 'android'
    ? { multiline: true, numberOfLines: 1, submitBehavior: 'blurAndSubmit', textAlignVertical: 'center' }
    : {};

export function SetField({ name, settled, invalid, style, ...input }: SetFieldProps): ReactElement {
  return (
    <TextInput
      {...SCROLLS}
      {...input}
      aria-label={name}
      aria-invalid={invalid}
      selectTextOnFocus
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      maxLength={12}
      style={[styles.input, style, settled && styles.settled, invalid && styles.invalid]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...type.button,
    minHeight: TOUCH,
    padding: 0,
    textAlign: 'center',
    color: colors.white,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.inset,
  },
  settled: { backgroundColor: 'transparent' },
  invalid: { borderColor: colors.danger },
});
