// What the audit cannot know: what clients were told, and which ticks were published.

import { isMetBy, isUnfilled } from '../../../rules/orders/conditions.js';
import { Alert } from '../../models/Alert.js';
import { CashRecord } from '../../models/CashRecord.js';
import { CopyTotals } from '../../models/CopyTotals.js';
import { Order, UNFILLED_ORDERS } from '../../models/Order.js';
import { Task } from '../../models/Task.js';
import { Trade } from '../../models/Trade.js';
import { audit } from '../../services/audit/audit.js';
import { groupBy } from '../../services/groupBy.js';

/** A drill ends with this many ticks in which nobody places anything. */
export const QUIET_TICKS = 3;

const all = (Model, filter) => Model.collection.find(filter).toArray();

/** Throws, saying what is left, until every market order has finished and nothing is owed. */
export async function requireSettled() {
  // Twice, since work moves from orders to tasks and back between the reads.
  for (let pass = 0; pass < 2; pass += 1) {
    const orders = await Order.countDocuments({ ...UNFILLED_ORDERS, type: 'market' });
    const tasks = await Task.aggregate().sortByCount('queue');
    if (orders + tasks.length > 0) {
      throw new Error(`Left over: ${orders} orders, and tasks ${JSON.stringify(tasks)}`);
    }
  }
  return true;
}

function* brokenPromises({ promised, crowd }, orders) {
  const stored = new Map(orders.map((order) => [order._id, order]));
  for (const id of promised.orders) if (!stored.has(id)) yield `Order ${id} was lost`;
  for (const id of promised.cancels) {
    if (stored.get(id)?.status !== 'cancelled') yield `The cancel of order ${id} was lost`;
  }
  const automatic = new Set(crowd.autoFollowers.map(({ id }) => id));
  for (const { _id, portfolioId, parentId } of orders) {
    if (automatic.has(portfolioId) || promised.orders.has(parentId ?? _id)) continue;
    yield `Order ${_id} exists, but its owner was never told so`;
  }
}

function* wrongTicks(states, trades) {
  const inOrder = states.toSorted((a, b) => a.version - b.version);
  for (const [index, state] of inOrder.slice(1).entries()) {
    const before = inOrder[index];
    const follows = state.version === before.version + 1 && [0, 1].includes(state.seq - before.seq);
    if (!follows || state.at < before.at) {
      yield `Market state ${state.version} does not follow from ${before.version}`;
    }
  }
  const bySeq = groupBy(inOrder, ({ seq }) => seq);
  for (const { _id, tickSeq, symbol, price } of trades) {
    // The crowd's starting holdings can fill before the log begins.
    if (tickSeq < inOrder[0].seq) continue;
    const published = bySeq.get(tickSeq)?.[0].prices[symbol];
    if (price !== published) yield `Trade ${_id} is at ${price}, but its tick at ${published}`;
  }
}

function* missedTriggers(states, orders) {
  for (const order of orders.filter(isUnfilled)) {
    const { _id, symbol } = order;
    const meets = ({ prices, marks }) =>
      isMetBy(order, { last: prices[symbol], volume: 1, marks: marks[symbol] });
    if (states.slice(-QUIET_TICKS).every(meets)) yield `Order ${_id} is met, but still waits`;
  }
}

async function* wrongCopies({ crowd }, orders, trades) {
  const copies = orders.filter(({ source }) => source === 'copy');
  const copied = new Set(copies.map((order) => `${order.portfolioId} ${order.sourceRef}`));
  const automatic = new Set(crowd.autoFollowers.map(({ id }) => id));
  const followers = automatic.size + crowd.handFollowers.length;

  for (const { id: masterId } of crowd.masters) {
    const alerts = await all(Alert, { masterId });
    const fills = trades.filter((trade) => trade.portfolioId === masterId).length;
    if (alerts.length !== fills * followers) {
      yield `${fills} fills of ${masterId} made ${alerts.length} alerts for ${followers} Followers`;
    }
    for (const { _id, followerId, masterOrderId, note } of alerts) {
      const handled = note || copied.has(`${followerId} ${masterOrderId}`);
      if (automatic.has(followerId) && !handled) yield `Alert ${_id} has no copy and no reason`;
    }
    const owed = copies.filter(
      ({ status, copy }) => status === 'filled' && copy.masterId === masterId,
    ).length;
    const paid = (await CopyTotals.collection.findOne({ _id: masterId }))?.copies ?? 0;
    if (paid !== owed) yield `${masterId} was paid for ${paid} of ${owed} copies`;
  }
}

/** `problems` is empty if nothing was lost and nothing happened twice. */
export async function verdictOn(drill) {
  const orders = await all(Order, { createdAt: { $gte: drill.crowd.since } });
  // Resting orders go on filling after the last tick that was collected.
  const collected = { $lte: drill.states.at(-1).seq };
  const trades = await all(Trade, { at: { $gte: drill.crowd.since }, tickSeq: collected });
  const problems = [
    ...brokenPromises(drill, orders),
    ...wrongTicks(drill.states, trades),
    ...missedTriggers(drill.states, orders),
    ...(await audit()),
  ];
  for await (const problem of wrongCopies(drill, orders, trades)) problems.push(problem);

  return {
    problems,
    counts: {
      ticks: new Set(drill.states.map(({ seq }) => seq)).size,
      acknowledgedOrders: drill.promised.orders.size,
      acknowledgedCancels: drill.promised.cancels.size,
      fills: trades.length,
      copies: trades.filter(({ source }) => source === 'copy').length,
      ...Object.fromEntries(
        [
          ...groupBy(
            orders.filter(({ status }) => status === 'filled'),
            ({ kind }) => kind,
          ),
        ].map(([kind, { length }]) => [`${kind}Fills`, length]),
      ),
      dividends: await CashRecord.countDocuments({ kind: 'dividend' }),
      alerts: await Alert.countDocuments(),
    },
  };
}
