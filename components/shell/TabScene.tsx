import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface TabSceneProps {
  readonly children: ReactNode;
}

/** A browser keeps the other tabs in the page, underneath. `inert` keeps the keyboard out of them. */
export function TabScene({ children }: TabSceneProps): ReactElement {
  return (
    <View {...{ inert: !useIsFocused() }} style={styles.scene}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});
