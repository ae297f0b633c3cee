import { startTransition, useEffect, useState } from 'react';

import { afterPaint } from './afterPaint';

/**
 * Follows `value` one frame behind, from `first`. Unlike `useDeferredValue`, whose render begins at once, it leaves
 * the thread free until the urgent part has been painted.
 */
export function useAfterPaint<T>(value: T, first: T = value): T {
  const [shown, setShown] = useState(first);
  useEffect(
    () => (value === shown ? undefined : afterPaint(() => startTransition(() => setShown(value)))),
    [value, shown],
  );
  return shown;
}
