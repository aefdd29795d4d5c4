import { lazy } from 'react';

/**
 * A lazy component with a `preload()`. Plain `lazy` shows its fallback for 300 ms even when the
 * code has already arrived; this one then renders at once.
 */
export default function onDemand(load) {
  let loaded;
  const preload = async () => (loaded = await load());
  const Component = lazy(() => (loaded ? { then: (resolve) => resolve(loaded) } : preload()));
  return { Component, preload };
}
