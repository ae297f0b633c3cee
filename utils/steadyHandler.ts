import { useLayoutEffect, useRef } from 'react';

/** A handler that stays the same function and runs the latest `handler`, so that its control is not drawn again. */
export function useSteadyHandler<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return (...args) => latest.current(...args);
}
