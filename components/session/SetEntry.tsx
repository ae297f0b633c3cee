import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { colors, radius, space, tones, TOUCH, type } from '@/constants/theme';
import type { Units } from '@/core/model/vocabulary';
import { faultsOf, type Entry, type Typing } from '@/core/session/entries';

/** Shared with the table's headings, so that the columns line up. */
export const columns = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 6 },
  number: { minWidth: 30 },
  weight: { flex: 3, minWidth: 0 },
  reps: { flex: 2, minWidth: 0 },
  tick: { width: TOUCH },
});

interface SetEntryProps {
  readonly entry: Entry;
  /** "Set 2", with the exercise before it when the screen shows more than one. */
  readonly name: string;
  readonly units: Units;
  /** The row that the steppers and the main button act on. */
  readonly current: boolean;
  readonly hint?: string;
  readonly onFocus: () => void;
  readonly onType: (typing: Typing) => void;
  readonly onToggle: () => void;
}

const INPUT: TextInputProps = {
  selectTextOnFocus: true,
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: 2,
  maxLength: 12,
};

export function SetEntry({
  entry,
  name,
  units,
  current,
  hint,
  onFocus,
  onType,
  onToggle,
}: SetEntryProps): ReactElement {
  const [typing, setTyping] = useState(false);
  const done = entry.status === 'done';
  // A field is empty or 0 on the way to most numbers, so that is a fault only once the user has left it.
  const halfway = typing && [entry.weightText, entry.repsText].some((text) => /^0?[.,]?$/.test(text));
  const faults = halfway ? [] : faultsOf(entry);
  const remark = entry.status === 'edited' ? (hint ?? 'Changed. Tick it to save the change.') : hint;
  const editing: TextInputProps = {
    ...INPUT,
    onFocus: () => {
      setTyping(true);
      onFocus();
    },
    onBlur: () => setTyping(false),
  };

  function toggle(): void {
    Keyboard.dismiss();
    setTyping(false);
    onToggle();
  }

  return (
    <View style={[styles.row, done && styles.done, current && styles.current]}>
      <View style={columns.line}>
        <AppText as="row" tone={done || current ? 'accent' : 'muted'} center style={columns.number}>
          {entry.number}
        </AppText>
        <TextInput
          {...editing}
          aria-label={`${name} weight in ${units}`}
          aria-invalid={!entry.weight.ok}
          inputMode="decimal"
          value={entry.weightText}
          onChangeText={(text) => onType({ weight: { text, units } })}
          style={[
            styles.input,
            columns.weight,
            done && styles.settled,
            faults.length > 0 && !entry.weight.ok && styles.invalid,
          ]}
        />
        <TextInput
          {...editing}
          aria-label={`${name} reps`}
          aria-invalid={!entry.reps.ok}
          inputMode="numeric"
          value={entry.repsText}
          onChangeText={(reps) => onType({ reps })}
          style={[
            styles.input,
            columns.reps,
            done && styles.settled,
            faults.length > 0 && !entry.reps.ok && styles.invalid,
          ]}
        />
        <Tap
          role="checkbox"
          aria-label={`${name} done`}
          aria-checked={done}
          onPress={toggle}
          style={[styles.tick, done && styles.ticked]}
        >
          {done && <Icon name="check" size={24} tone="inverse" />}
        </Tap>
      </View>
      {faults.map((fault) => (
        <AppText key={fault} as="caption" tone="danger" role="alert" style={styles.remark}>
          {fault}
        </AppText>
      ))}
      {faults.length === 0 && remark !== undefined && (
        <AppText as="caption" tone="notice" style={styles.remark}>
          {remark}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 5,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  done: { backgroundColor: tones.accent.fill },
  current: { borderColor: colors.accent },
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
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
  remark: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
