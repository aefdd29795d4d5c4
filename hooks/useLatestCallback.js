import { useCallback, useLayoutEffect, useRef } from 'react';

/** Like useEffectEvent, which React 19.2 never renews inside a memo() or forwardRef component. */
export default function useLatestCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
