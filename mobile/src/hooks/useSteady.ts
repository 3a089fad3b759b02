import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and always calls the latest `handler`, so that `memo` can skip its taker. */
export function useSteady<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
