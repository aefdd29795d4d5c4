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
const finders = new Map();

export const byId = (documents) =>
  new Map(documents.filter(Boolean).map((document) => [document._id, document]));

const finderOf = (Model) =>
  batchedReads(async (ids) => {
    const $in = [...new Set(ids)];
    const found = await Model.collection
      .find({ _id: { $in } }, { batchSize: $in.length + 1 })
      .toArray();
    const documents = byId(found);
    return ids.map((id) => documents.get(id) ?? null);
  }, IDS_PER_READ);

/**
 * A document or null, read after this call. Every request in the process shares the batches, as an
 * app's first screen asks for its portfolio several times over, so no caller may change what it gets.
 */
export function readById(Model, id) {
  if (!finders.has(Model)) finders.set(Model, finderOf(Model));
  return finders.get(Model)(id);
}

/** Id → document, for those of these that exist. */
export const readByIds = async (Model, ids) =>
  byId(await Promise.all(ids.filter(Boolean).map((id) => readById(Model, id))));
