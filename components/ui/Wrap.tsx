import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

/** A row of chips or pills that runs on to more lines. */
export function Wrap({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
