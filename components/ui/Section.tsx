import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';

interface SectionProps {
  readonly title: string;
  readonly children: ReactNode;
}

/** A capital label over a group of cards. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText as="label" tone="muted" heading={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.sm },
});
