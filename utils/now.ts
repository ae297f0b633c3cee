import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, read afresh each time a whole second has passed since `from`, and when the app wakes. */
export function useNow(from: number): number {
  // React Compiler would keep the first reading of the clock for ever.
  'use no memo';
  const [, setBeat] = useState(0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function wait(): void {
      clearTimeout(timer);
      timer = setTimeout(beat, 1000 - ((((Date.now() - from) % 1000) + 1000) % 1000));
    }
    function beat(): void {
      setBeat((count) => count + 1);
      wait();
    }
    wait();
    const waking = AppState.addEventListener('change', beat);
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [from]);
  // eslint-disable-next-line react-hooks/purity -- a clock: the beat above renders it again
  return Date.now();
}
