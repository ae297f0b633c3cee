import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSING_DISTANCE = 80;

export interface DragToCloseProps {
  readonly handle: ReactNode;
  readonly onClose: () => void;
  readonly style: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A panel that follows a downward drag on its handle, and closes when it is let go far enough. */
export function DragToClose({ handle, onClose, style, children }: DragToCloseProps): ReactElement {
  const drop = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate((event) => drop.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSING_DISTANCE) scheduleOnRN(onClose);
      else drop.set(withTiming(0, { duration: 150 }));
    });

  // A modal is a window of its own on Android, so it needs its own gesture root.
  return (
    <GestureHandlerRootView pointerEvents="box-none" style={styles.root}>
      <Animated.View style={[style, following]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>{handle}</View>
        </GestureDetector>
        {children}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, width: '100%', alignItems: 'center', justifyContent: 'flex-end' },
});
