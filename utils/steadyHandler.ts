import { useLayoutEffect, useRef } from 'react';

/** A handler that stays the same function and runs the latest `handler`, so that its control is not drawn again. */
export function useSteadyHandler<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return (...args) => latest.current(...args);
}
