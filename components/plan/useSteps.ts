import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

/** Long enough to see the choice, and for the second half of a double tap to land on the same question. */
const ADVANCE_MS = 250;

interface Steps {
  readonly index: number;
  readonly advanceSoon: () => void;
  readonly back: () => void;
}

/** A position in a series of steps. Android's back button goes one step back, and leaves from the first. */
export function useSteps(): Steps {
  const [{ index, leaving }, setPosition] = useState({ index: 0, leaving: false });

  useEffect(() => {
    if (!leaving) return undefined;
    const timer = setTimeout(() => setPosition({ index: index + 1, leaving: false }), ADVANCE_MS);
    return () => clearTimeout(timer);
  }, [index, leaving]);

  useEffect(() => {
    if (index === 0) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setPosition({ index: index - 1, leaving: false });
      return true;
    });
    return () => listener.remove();
  }, [index]);

  return {
    index,
    advanceSoon: () => setPosition({ index, leaving: true }),
    back: () => setPosition({ index: index - 1, leaving: false }),
  };
}
