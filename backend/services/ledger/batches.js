import { byLane } from './lanes.js';

// Large enough to spread a commit's cost, small enough that a user's order never waits long.
const PORTFOLIOS_PER_BATCH = 500;

/** One list of batches for each lane. A portfolio's items always stay together. */
export function batchesByLane(items, ownerOf) {
  return byLane(items, ownerOf).map((laneItems) => {
    const batches = [];
    const batchOf = new Map();
    for (const item of laneItems) {
      const owner = ownerOf(item);
      if (!batchOf.has(owner)) {
        if (batchOf.size % PORTFOLIOS_PER_BATCH === 0) batches.push([]);
        batchOf.set(owner, batches.at(-1));
      }
      batchOf.get(owner).push(item);
    }
    return batches;
  });
}

/** Runs `work(desk, batch)` over many portfolios: lanes in parallel, one batch at a time in each. */
export function changeInBatches(ledger, items, ownerOf, work) {
  return Promise.all(
    batchesByLane(items, ownerOf).map(async (batches) => {
      for (const batch of batches)
        await ledger.change(batch.map(ownerOf), (desk) => work(desk, batch));
    }),
  );
}
