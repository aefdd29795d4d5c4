import DataLoader from 'dataloader';

/**
 * Turns `readMany(keys)` into `read(key)`. A key waits for the read that is under way, and shares
 * the next with all that came meanwhile: when every app reconnects at once, the batches grow.
 */
export function batchedReads(readMany, maxBatchSize) {
  let underWay = Promise.resolve();
  const loader = new DataLoader(
    (keys) => {
      const values = readMany(keys);
      underWay = Promise.allSettled([values]);
      return values;
    },
    {
      cache: false,
      maxBatchSize,
      batchScheduleFn: (read) => underWay.then(() => setImmediate(read)),
    },
  );
  return (key) => loader.load(key);
}
