import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { feelChoice } from '@/utils/haptics';

import { AppText } from './AppText';
import { Tap } from './Tap';

interface SegmentsProps<Value> {
  /** Names the group for screen readers. */
  readonly name: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** One choice out of a few, side by side. */
export function Segments<Value>({ name, options, value, onChange }: SegmentsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={name} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={checked}
            onPress={() => {
              feelChoice();
              if (!checked) onChange(option.value);
            }}
            style={[styles.segment, checked && styles.on]}
          >
            <AppText as="row" tone={checked ? 'inverse' : 'muted'} center>
              {option.label}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.xl, backgroundColor: colors.inset },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.md, borderRadius: radius.xl },
  on: { backgroundColor: colors.accent },
});
