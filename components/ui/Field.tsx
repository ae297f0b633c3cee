import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radius, space, tones, type } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FieldProps extends TextInputProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly error?: string;
  /** A control at the end of the box, such as "Show password". */
  readonly trailing?: ReactNode;
  readonly ref?: Ref<TextInput>;
}

export function Field({ label, icon, error, trailing, ...input }: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText as="tag" tone="muted">
        {label}
      </AppText>
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={tones.muted.text}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
          {...input}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <AppText as="caption" tone="danger" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    color: colors.white,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
