import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { Card } from './Card';

interface RowGroupProps {
  readonly testID?: string;
  readonly children: ReactNode;
}

/** A card of rows with hairlines between them. */
export function RowGroup({ testID, children }: RowGroupProps): ReactElement {
  return (
    <Card testID={testID} style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
