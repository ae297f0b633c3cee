import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useCramped } from '@/utils/cramped';

interface ButtonRowProps {
  readonly children: ReactNode;
}

/** Equal columns, stacked when the text is large. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  const cramped = useCramped();
  return (
    <View style={[styles.group, !cramped && styles.across]}>
      {Children.map(children, (child) => child && <View style={!cramped && styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  across: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
});
