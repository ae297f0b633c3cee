import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';

import { KeyboardEvents } from './keyboard';

import { announceScroll } from '@/components/figure/scrolls';

/** Room kept above the field being edited, for its label. */
const HEADROOM = 72;

/** Scrolls the field being edited into view when the keyboard opens, and lets one tap reach a button. */
export function KeyboardScroll({ children, contentContainerStyle, ...rest }: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const shown = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top) => scroll.current?.scrollTo({ y: Math.max(0, top - HEADROOM) }),
        // The field is in another scroll view, such as a sheet's.
        () => undefined,
      );
    });
    return () => shown.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      onScroll={announceScroll}
      scrollEventThrottle={100}
      contentContainerStyle={{ flexGrow: 1 }}
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
