import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SetField } from '@/components/session/SetField';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { colors, space, TOUCH } from '@/constants/theme';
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
      <SetField
        name={`${name}, ${headings[isWeight ? 0 : 1]}`}
        settled={false}
        invalid={!halfway && !parsed.ok}
        inputMode={isWeight ? 'decimal' : 'numeric'}
        value={text}
        onChangeText={(typed) => onType({ [key]: typed })}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        style={[draftColumns[isWeight ? 'weight' : 'count'], changed && styles.changed]}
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
  changed: { borderColor: colors.accent },
});
