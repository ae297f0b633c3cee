import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore, type RefObject } from 'react';
import { AppState, Dimensions, type View } from 'react-native';

import { watchScrolls } from './scrolls';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while the view is scrolled away, its screen is under another, or the app is in the background. */
export function useInView(view: RefObject<View | null>): boolean {
  const focused = useIsFocused();
  const awake = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const [inWindow, setInWindow] = useState(true);

  useEffect(() => {
    // Going by its middle allows for the header and the footer, which cover the window's edges.
    const measure = (): void =>
      view.current?.measureInWindow((_left, top, _width, height) => {
        const middle = top + height / 2;
        setInWindow(middle >= 0 && middle <= Dimensions.get('window').height);
      });
    measure();
    return watchScrolls(measure);
  }, [view]);

  return focused && awake && inWindow;
}
