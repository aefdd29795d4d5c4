// Each lane has two queues of settlement: people's own orders, and behind them crowds of copies. A
// portfolio's orders never overtake each other. One that is locked or at fault gets its own queue.

import { positionOf } from '../../../rules/desk/portfolio.js';
import { isUnfilled } from '../../../rules/orders/conditions.js';
import { isOverdue } from '../../../rules/orders/validity.js';
import { BY_SYMBOL, Order, UNFILLED_ORDERS } from '../../models/Order.js';
import { groupBy } from '../groupBy.js';
import { batchesByLane, changeAllItCan } from '../ledger/batches.js';
import { laneOf } from '../ledger/lanes.js';
import { isPriceAlert, raisePriceAlerts } from '../priceAlerts.js';

export const SETTLEMENT = {
  all: 'settle:',
  own: 'settle:own:',
  crowds: 'settle:crowds:',
  alone: 'settle:alone:',
};

// Fewer copies of one Master than this, on one tick, go with people's own orders.
const SMALLEST_CROWD = 250;

const ownerOf = ({ owner }) => owner;

const tasksFor = (kind, queues, items, payloadOf) =>
  batchesByLane(items, ownerOf)
    .flat()
    .map((batch) => ({ kind, queue: queues + laneOf(batch[0].owner), payload: payloadOf(batch) }));

/** A task's payload for these entries. It carries the tick's prices, so that a crash keeps them. */
function triggeredBy({ at, quotes, marks = {} }, entries) {
  const symbols = new Set(entries.map(({ symbol }) => symbol));
  const prices = quotes
    .filter(({ symbol }) => symbols.has(symbol))
    .map(({ symbol, last, volume }) => [symbol, { last, volume, marks: marks[symbol] ?? [] }]);
  const due = entries.map(({ owner, id, revision }) => ({ owner, id, revision }));
  return { due, at, prices: Object.fromEntries(prices) };
}

/** The Masters whose crowds are still being settled, and the owners who are in those crowds. */
export const noCrowds = () => ({ masters: new Set(), owners: new Set() });

function noteCrowds(orders, { masters, owners }) {
  for (const [masterId, copies] of groupBy(orders, (order) => order.masterId)) {
    if (masterId && copies.length >= SMALLEST_CROWD) masters.add(masterId);
  }
  const inPerson = new Set(orders.filter(({ masterId }) => !masters.has(masterId)).map(ownerOf));
  for (const { owner } of orders) if (!inPerson.has(owner)) owners.add(owner);
}

/** The tasks that settle what a tick has triggered. `crowds` gains this tick's. */
export function settlementTasks(entries, tick, crowds = noCrowds()) {
  const orders = entries.filter((entry) => !isPriceAlert(entry));
  noteCrowds(orders, crowds);
  const own = orders.filter(({ owner }) => !crowds.owners.has(owner));
  const crowded = orders.filter(({ owner }) => crowds.owners.has(owner));
  const payloadOf = (batch) => triggeredBy(tick, batch);
  return [
    ...tasksFor('settle', SETTLEMENT.own, own, payloadOf),
    ...tasksFor('settle', SETTLEMENT.crowds, crowded, payloadOf),
    ...tasksFor('priceAlerts', 'priceAlerts:', entries.filter(isPriceAlert), payloadOf),
  ];
}

export async function expiryTasks(at) {
  const overdue = { ...UNFILLED_ORDERS, expiresAt: { $lte: at } };
  const projection = { _id: 0, id: '$_id', owner: '$portfolioId' };
  const orders = await Order.collection.find(overdue, { projection }).toArray();
  return tasksFor('expire', SETTLEMENT.own, orders, (due) => ({ due, at }));
}

/** The handler of a task that does `work(desk, orders, payload)` to the orders that it names. */
const onDueOrders =
  (work) =>
  async (ctx, { kind, queue, tickSeq, payload }) => {
    const urgent = !queue.startsWith(SETTLEMENT.crowds);
    const change = (owners, run, turn) => ctx.ledger.change(owners, run, { ...turn, urgent });

    async function workOn(desk, due) {
      Object.assign(desk, { now: payload.at, tickSeq });
      const orders = await desk.storage.loadOrders({ _id: { $in: due.map(({ id }) => id) } });
      await work(desk, orders, { ...payload, due });
    }

    if (queue.startsWith(SETTLEMENT.alone)) {
      return change(payload.due[0].owner, (desk) => workOn(desk, payload.due));
    }
    const left = await changeAllItCan({ change }, payload.due, ownerOf, workOn);
    return ctx.engine.owe(
      left.map((due) => ({
        kind,
        tickSeq,
        queue: SETTLEMENT.alone + due[0].owner,
        payload: { ...payload, due },
      })),
    );
  };

/** A change to a position bears on the other sells and exits on it. */
async function loadSellsBeside(desk, orders) {
  const onPositions = orders.filter(({ portfolioId, symbol }) => {
    const portfolio = desk.portfolio(portfolioId);
    return portfolio?.unfilled > 1 && positionOf(portfolio, symbol);
  });
  const $or = [...groupBy(onPositions, ({ symbol }) => symbol)].map(([symbol, group]) => ({
    portfolioId: { $in: group.map(({ portfolioId }) => portfolioId) },
    symbol,
    side: 'sell',
    ...UNFILLED_ORDERS,
  }));
  if ($or.length > 0) await desk.storage.loadOrders({ $or }, BY_SYMBOL);
}

export const settlementHandlers = {
  priceAlerts: raisePriceAlerts,

  settle: onDueOrders(async (desk, orders, { due, prices }) => {
    const { quoteOf: latest } = desk;
    // A copied buy checks its follow's loss limit, which values the follow's other shares too.
    desk.quoteOf = (symbol) => prices[symbol] ?? latest(symbol);
    await loadSellsBeside(desk, orders);
    desk.settle(due);
  }),

  // The owner may have cancelled or extended one in the meantime.
  expire: onDueOrders((desk, orders, { at }) => {
    for (const order of orders) if (isUnfilled(order) && isOverdue(order, at)) desk.expire(order);
  }),
};
