import { Refusal } from '../../../rules/refusal.js';
import { laneOf, PORTFOLIO_LANES } from '../ledger/lanes.js';
import { stillThere } from '../ledger/portfolios.js';

const ORDERS_PER_BATCH = 200;

/** Returns the order that already has the draft's key, the new order, or the Refusal. */
function placeOnce(desk, placed, { ownerId, draft }) {
  const key = `${ownerId} ${draft.key}`;
  if (draft.key && placed.has(key)) return placed.get(key);
  try {
    stillThere(desk.portfolio(ownerId));
    const order = desk.place(ownerId, draft);
    placed.set(key, order);
    return order;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

async function placeAll(desk, requests) {
  const keyed = requests.filter(({ draft }) => draft.key);
  const earlier = keyed.length
    ? await desk.storage.findByKeys(
        keyed.map(({ ownerId }) => ownerId),
        keyed.map(({ draft }) => draft.key),
      )
    : [];
  const placed = new Map(earlier.map((order) => [`${order.portfolioId} ${order.key}`, order]));
  return requests.map((request) => placeOnce(desk, placed, request));
}

/**
 * Returns `placeOrder(ownerId, draft)`. Orders that arrive while their lane is committing share
 * its next transaction, so the busier the server, the less each order costs.
 */
export function createOrderIntake({ ledger }) {
  const lanes = PORTFOLIO_LANES.map(() => ({ waiting: [], busy: false }));

  async function workOff(lane) {
    lane.busy = true;
    while (lane.waiting.length > 0) {
      const batch = lane.waiting.splice(0, ORDERS_PER_BATCH);
      const owners = batch.map(({ ownerId }) => ownerId);
      const outcomes = await ledger
        .change(owners, (desk) => placeAll(desk, batch))
        .catch((error) => batch.map(() => error));
      batch.forEach(({ resolve, reject }, index) => {
        const outcome = outcomes[index];
        (outcome instanceof Error ? reject : resolve)(outcome);
      });
    }
    lane.busy = false;
  }

  return (ownerId, draft) =>
    new Promise((resolve, reject) => {
      const lane = lanes[laneOf(ownerId)];
      lane.waiting.push({ ownerId, draft, resolve, reject });
      if (!lane.busy) workOff(lane);
    });
}
