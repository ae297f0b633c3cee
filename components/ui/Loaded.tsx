import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, space } from '@/constants/theme';

import { Button } from './Button';
import { Notice } from './Notice';

interface LoadedProps<T> {
  readonly query: {
    readonly data: T | undefined;
    readonly error: Error | null;
    readonly refetch: () => unknown;
  };
  readonly children: (data: T) => ReactNode;
}

/** Shows a query's data, its wait or its failure. A failed read never looks like an empty list. */
export function Loaded<T>({ query, children }: LoadedProps<T>): ReactElement {
  if (query.error) {
    return (
      <Notice
        tone="danger"
        title="This could not be read"
        text={`Your data is still on the phone. (${query.error.message})`}
      >
        <Button small kind="quiet" label="Try again" onPress={() => query.refetch()} />
      </Notice>
    );
  }
  if (query.data === undefined)
    return <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.wait} />;
  return <>{children(query.data)}</>;
}

const styles = StyleSheet.create({
  wait: { padding: space.xxl },
});
