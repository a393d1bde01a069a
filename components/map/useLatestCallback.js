import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function with a stable identity that calls the latest `callback`. Unlike an effect
 * event, it may be passed to a gesture.
 */
export function useLatestCallback(callback) {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args) => latestCallback.current(...args), []);
}
