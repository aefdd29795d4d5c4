import { LRUCache } from 'lru-cache';

/** `remembered(key, read)`, for reads whose key changes whenever their answer would. */
export function createReadCache(max) {
  const kept = new LRUCache({
    max,
    ignoreFetchAbort: true,
    fetchMethod: (key, stale, { context: read }) => read(),
  });
  return (key, read) => kept.fetch(JSON.stringify(key), { context: read });
}
