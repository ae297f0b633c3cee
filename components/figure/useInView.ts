import { useIsFocused } from 'expo-router';
import { use, useEffect, useState, useSyncExternalStore, type RefObject } from 'react';
import { AppState, type View } from 'react-native';

import { useCovered } from './Covering';
import { ScrollFrame, watchScrolls } from './scrolls';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while the view is scrolled away or under a sheet or another screen, and while the app is in the background. */
export function useInView(view: RefObject<View | null>): boolean {
  const focused = useIsFocused();
  const covered = useCovered();
  const awake = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const frame = use(ScrollFrame);
  const [inFrame, setInFrame] = useState(true);

  useEffect(() => {
    const measure = (): void =>
      frame?.current
        ?.getNativeScrollRef()
        ?.measureInWindow((_x, frameTop, _width, frameHeight) =>
          view.current?.measureInWindow((_left, top, _ownWidth, height) =>
            setInFrame(top + height >= frameTop && top <= frameTop + frameHeight),
          ),
        );
    measure();
    return watchScrolls(measure);
  }, [frame, view]);

  return focused && !covered && awake && inFrame;
}
