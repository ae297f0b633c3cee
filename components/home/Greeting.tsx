import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Wrap } from '@/components/ui/Wrap';

function lastSessionText(days: number | undefined): string {
  if (days === undefined) return 'Your plan is ready';
  return `Last session ${days === 0 ? 'today' : days === 1 ? 'yesterday' : `${days} days ago`}`;
}

interface GreetingProps {
  /** Undefined before the first session. */
  readonly daysSinceLast: number | undefined;
  /** The status chips. */
  readonly children: ReactNode;
}

export function Greeting({ daysSinceLast, children }: GreetingProps): ReactElement {
  return (
    <Wrap style={styles.row}>
      <View style={styles.words}>
        <AppText as="section" heading={1}>
          Ready when you are
        </AppText>
        <AppText as="caption" tone="muted">
          {lastSessionText(daysSinceLast)}
        </AppText>
      </View>
      {children}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', minHeight: 48 },
  words: { maxWidth: '100%' },
});
