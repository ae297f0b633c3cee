import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Film } from '@/core/figure/picture';

import { Drawing } from './Drawing';
import { isTapUnderWay } from './taps';
import { useInView } from './useInView';

interface PlayingProps {
  readonly film: Film;
  /** After so many it comes to rest. */
  readonly loops: number;
  readonly paused: boolean;
}

/** Only this component renders as the figure moves, and its clock runs only while it can be seen. */
export function Playing({ film, loops, paused }: PlayingProps): ReactElement {
  const view = useRef<View>(null);
  const playedMs = useRef(0);
  const [picture, setPicture] = useState(film.start);
  const running = useInView(view) && !paused;

  useEffect(() => {
    if (!running) return;
    const frameMs = 1000 / film.framesPerSec;
    let before = performance.now();
    const clock = setInterval(() => {
      const passedMs = performance.now() - before;
      before += passedMs;
      if (isTapUnderWay()) return;
      playedMs.current += passedMs;
      const index = Math.round(playedMs.current / frameMs);
      const over = index >= loops * film.frameCount;
      setPicture(over ? film.start : film.frame(index));
      if (over) clearInterval(clock);
    }, frameMs);
    return () => clearInterval(clock);
  }, [film, loops, running]);

  return (
    <View ref={view} collapsable={false} testID="moving-figure" style={styles.fill}>
      <Drawing picture={picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
