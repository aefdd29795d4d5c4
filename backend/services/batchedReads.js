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

const IDS_PER_READ = 500;

/** A model's `findById`, batched. Callers in one batch share a document, so none may change it. */
export const batchedFindById = (Model) =>
  batchedReads(async (ids) => {
    const found = await Model.collection
      .find({ _id: { $in: ids } }, { batchSize: ids.length + 1 })
      .toArray();
    const byId = new Map(found.map((document) => [document._id, document]));
    return ids.map((id) => byId.get(id));
  }, IDS_PER_READ);
