import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';

import { KeyboardEvents } from './keyboard';

import { announceScroll, ScrollFrame } from '@/components/figure/scrolls';

/** Room kept above the field being edited, for its label. */
const HEADROOM = 72;

interface KeyboardScrollProps extends ScrollViewProps {
  /** For a screen that also scrolls it. */
  readonly scrollRef?: RefObject<ScrollView | null>;
}

/** Scrolls the field being edited into view when the keyboard opens, and lets one tap reach a button. */
export function KeyboardScroll({
  children,
  contentContainerStyle,
  scrollRef,
  onScroll,
  ...rest
}: KeyboardScrollProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scroll = scrollRef ?? ownRef;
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
  }, [scroll]);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      onScroll={(event) => {
        announceScroll();
        onScroll?.(event);
      }}
      scrollEventThrottle={100}
      contentContainerStyle={{ flexGrow: 1 }}
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <ScrollFrame value={scroll}>{children}</ScrollFrame>
      </View>
    </ScrollView>
  );
}
