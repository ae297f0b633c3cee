import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { colors, radius, space, TOUCH, type } from '@/constants/theme';
import { faultsIn, type DraftSet, type FieldReading, type SetReading } from '@/core/past/draftSet';

/** Shared with the headings above the rows, so that the columns line up. */
export const draftColumns = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  mark: { minWidth: 30 },
  weight: { flex: 3, minWidth: 0 },
  count: { flex: 2, minWidth: 0 },
  remove: { width: TOUCH },
});

interface DraftSetRowProps {
  /** "2", or "W" for a warm-up. */
  readonly mark: string;
  /** "Back squat, set 2". */
  readonly name: string;
  readonly headings: readonly [weight: string, count: string];
  readonly reading: SetReading;
  readonly hint?: string;
  readonly onType: (typed: Pick<DraftSet, 'typedWeight' | 'typedCount'>) => void;
  readonly onRemove: () => void;
}

export function DraftSetRow({
  mark,
  name,
  headings,
  reading,
  hint,
  onType,
  onRemove,
}: DraftSetRowProps): ReactElement {
  const [typing, setTyping] = useState(false);
  // A field is empty or 0 on the way to most numbers, so that is a fault only once the user has left it.
  const halfway =
    typing &&
    [reading.weight, reading.count].some(({ text, parsed }) => !parsed.ok && /^0?[.,]?$/.test(text));
  const [fault] = halfway ? [] : faultsIn(reading);

  function field({ text, parsed, changed }: FieldReading, key: 'typedWeight' | 'typedCount'): ReactElement {
    const isWeight = key === 'typedWeight';
    return (
      <TextInput
        aria-label={`${name}, ${headings[isWeight ? 0 : 1]}`}
        aria-invalid={!parsed.ok}
        inputMode={isWeight ? 'decimal' : 'numeric'}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        maxLength={12}
        selectTextOnFocus
        value={text}
        onChangeText={(typed) => onType({ [key]: typed })}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        style={[
          styles.input,
          draftColumns[isWeight ? 'weight' : 'count'],
          changed && styles.changed,
          !halfway && !parsed.ok && styles.invalid,
        ]}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View style={draftColumns.line}>
        <AppText as="row" tone="muted" center style={draftColumns.mark}>
          {mark}
        </AppText>
        {field(reading.weight, 'typedWeight')}
        {field(reading.count, 'typedCount')}
        <RoundButton icon="x" name={`Remove ${name}`} onPress={onRemove} />
      </View>
      {(fault ?? hint) !== undefined && (
        <AppText as="caption" tone={fault ? 'danger' : 'notice'} role="alert">
          {fault ?? hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  input: {
    ...type.button,
    minHeight: TOUCH,
    padding: 0,
    textAlign: 'center',
    color: colors.white,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  changed: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
