import { groupBy } from '../groupBy.js';
import { byLane, isOutage } from './lanes.js';

// Large enough to spread a commit's cost, small enough that a user's order never waits long.
const ITEMS_PER_BATCH = 500;

/** One list of batches for each lane. A portfolio's items always stay together. */
export const batchesByLane = (items, ownerOf) =>
  byLane(items, ownerOf).map((laneItems) => {
    const batches = [];
    for (const owned of groupBy(laneItems, ownerOf).values()) {
      if (batches.at(-1)?.length + owned.length <= ITEMS_PER_BATCH) batches.at(-1).push(...owned);
      else batches.push(owned);
    }
    return batches;
  });

/**
 * Runs `work(desk, items)` on one lane's batch. If that fails, it is halved until it fits, or the
 * portfolios that are locked or at fault stand alone. Returns their items, one list each.
 */
export async function changeAllItCan(ledger, batch, ownerOf, work) {
  async function attempt(groups) {
    const items = groups.flat();
    try {
      await ledger.change(items.map(ownerOf), (desk) => work(desk, items), { impatient: true });
      return [];
    } catch (error) {
      if (isOutage(error)) throw error;
      if (groups.length === 1) return groups;
      const half = Math.ceil(groups.length / 2);
      return [...(await attempt(groups.slice(0, half))), ...(await attempt(groups.slice(half)))];
    }
  }
  return attempt([...groupBy(batch, ownerOf).values()]);
}

/**
 * Runs `work(desk, items)` over many portfolios: lanes in parallel, one batch at a time in each.
 * It waits for a locked portfolio, and fails for a faulty one, only once all the others are done.
 */
export async function changeInBatches(ledger, items, ownerOf, work) {
  const left = [];
  await Promise.all(
    batchesByLane(items, ownerOf).map(async (batches) => {
      for (const batch of batches)
        left.push(...(await changeAllItCan(ledger, batch, ownerOf, work)));
    }),
  );
  await Promise.all(
    left.map((owned) => ledger.change(ownerOf(owned[0]), (desk) => work(desk, owned))),
  );
}
