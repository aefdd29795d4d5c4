import { positionOf } from '../../../rules/desk/portfolio.js';
import { Refusal } from '../../../rules/refusal.js';
import { changeAllItCan } from '../ledger/batches.js';
import { laneOf, PORTFOLIO_LANES } from '../ledger/lanes.js';
import { stillThere } from '../ledger/portfolios.js';

const ORDERS_PER_BATCH = 200;

const ownerOf = ({ ownerId }) => ownerId;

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

/** So that a refusal can name the open sell that holds the shares. */
async function loadSellsInTheWay(desk, requests) {
  const sells = requests.filter(({ ownerId, draft }) => {
    const portfolio = desk.portfolio(ownerId);
    return draft.side === 'sell' && portfolio && positionOf(portfolio, draft.symbol)?.heldQty > 0;
  });
  const symbols = sells.map(({ draft }) => draft.symbol);
  if (sells.length > 0) await desk.storage.loadUnfilled(sells.map(ownerOf), symbols);
}

/** Gives each request its `outcome`, which stands once the transaction has committed. */
async function placeAll(desk, requests) {
  const keyed = requests.filter(({ draft }) => draft.key);
  const earlier = keyed.length
    ? await desk.storage.findByKeys(
        keyed.map(ownerOf),
        keyed.map(({ draft }) => draft.key),
      )
    : [];
  const placed = new Map(earlier.map((order) => [`${order.portfolioId} ${order.key}`, order]));
  await loadSellsInTheWay(desk, requests);
  for (const request of requests) request.outcome = placeOnce(desk, placed, request);
}

function answer(requests, failure) {
  for (const { outcome, resolve, reject } of requests) {
    if (failure || outcome instanceof Refusal) reject(failure ?? outcome);
    else resolve(outcome);
  }
}

/**
 * Returns `placeOrder(ownerId, draft)`. Orders that arrive while their lane is committing share
 * its next transaction, so the busier the server, the less each order costs.
 */
export function createOrderIntake({ ledger }) {
  const lanes = PORTFOLIO_LANES.map(() => ({ waiting: [], busy: false }));

  async function placeBatch(batch) {
    const left = await changeAllItCan(ledger, batch, ownerOf, placeAll);
    answer(batch.filter((request) => !left.some((own) => own.includes(request))));
    // A portfolio that is locked waits by itself, while the lane's other orders go on.
    for (const own of left) {
      ledger
        .change(ownerOf(own[0]), (desk) => placeAll(desk, own))
        .then(
          () => answer(own),
          (error) => answer(own, error),
        );
    }
  }

  async function workOff(lane) {
    lane.busy = true;
    while (lane.waiting.length > 0) {
      const batch = lane.waiting.splice(0, ORDERS_PER_BATCH);
      await placeBatch(batch).catch((error) => answer(batch, error));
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
