import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/theme';

interface CueListProps {
  readonly cues: readonly string[];
  readonly small?: boolean;
  readonly firstNumber?: number;
}

export function CueList({ cues, small, firstNumber = 1 }: CueListProps): ReactElement {
  const face = small ? 'caption' : 'body';
  return (
    <View role="list" style={{ gap: small ? space.xs : space.sm }}>
      {cues.map((cue, index) => (
        <View key={cue} role="listitem" style={styles.cue}>
          <AppText as={face} tone="accent" style={styles.number}>
            {firstNumber + index}
          </AppText>
          <AppText as={face} style={styles.words}>
            {cue}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cue: { flexDirection: 'row', gap: space.sm },
  number: { flexShrink: 0 },
  words: { flex: 1 },
});
