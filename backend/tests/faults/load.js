import { setTimeout as sleep } from 'node:timers/promises';
import { randomFor } from '../../../rules/market/random.js';
import { bodyOf } from '../support/index.js';
import { createCaller } from './caller.js';
import { SYMBOLS } from './crowd.js';

const FILL_WITHIN_MS = 90_000;

const near = (last, percent) => Math.round(last * (100 + percent)) / 100;

// Close enough to the price that a few ticks may reach them.
const RESTING_BUYS = [
  (last) => ({ type: 'limit', limitPrice: near(last, -0.03) }),
  (last) => ({
    type: 'conditional',
    condPriceOp: 'lte',
    condPrice: last,
    limitPrice: near(last, -0.03),
  }),
  (last) => ({ takeProfit: near(last, 0.2), stopLoss: near(last, -0.2) }),
  () => ({ trailPct: 0.1 }),
];

/**
 * Steady orders, cancels and copies. `promised` keeps
 * everything that a server has acknowledged, for checking against the database afterwards.
 */
export function startLoad({ crowd, urls, seed }) {
  const { call, stats, close } = createCaller(urls);
  const promised = { orders: new Set(), cancels: new Set() };
  const failures = [];
  let keys = 0;
  let running = true;

  /** The new order, or null if it was refused. Retries carry the same key. */
  async function place(user, body, path = '/orders') {
    const answer = await call(user, 'post', path, body, { 'idempotency-key': `${(keys += 1)}` });
    if (answer.status !== 201) return null;
    promised.orders.add(answer.body.id);
    return answer.body;
  }

  const anyOrder = (draw) => ({
    symbol: SYMBOLS[Math.floor(draw() * SYMBOLS.length)],
    side: draw() < 0.55 ? 'buy' : 'sell',
    type: 'market',
    qty: 1000,
  });

  const tradeAtMarket = (user, draw) => place(user, anyOrder(draw));

  /** Half of these are conditional orders that the next tick triggers, racing their cancel. */
  async function tradeAndCancel(user, draw) {
    if (draw() < 0.5) return tradeAtMarket(user, draw);
    const order = await place(user, { ...anyOrder(draw), type: 'conditional', condVolumeMin: 1 });
    if (!order) return null;
    await sleep(draw() * 500);
    const { status } = await call(user, 'delete', `/orders/${order.id}`);
    return status === 200 && promised.cancels.add(order.id);
  }

  async function leaveOrders(user, draw) {
    const order = { ...anyOrder(draw), side: 'buy', qty: 100 };
    const { last } = bodyOf(await call(user, 'get', `/quotes/${order.symbol}`));
    await place(user, {
      ...order,
      ...RESTING_BUYS[Math.floor(draw() * RESTING_BUYS.length)](last),
    });
  }

  async function copyByHand(user) {
    const { items } = bodyOf(await call(user, 'get', '/alerts'));
    const alert = items.find(({ status, suggestedQty }) => status === 'new' && suggestedQty > 0);
    if (alert) await place(user, {}, `/alerts/${alert.id}/copy`);
  }

  const keepBusy = (users, action, pauseMs) =>
    users.map(async (user, index) => {
      const draw = randomFor(seed, `${action.name} ${index}`).uniform;
      try {
        while (running) {
          await action(user, draw);
          await sleep(draw() * 2 * pauseMs);
        }
      } catch (error) {
        failures.push(error.message);
      }
    });

  const busy = [
    ...keepBusy(crowd.masters, tradeAtMarket, 2000),
    ...keepBusy(crowd.traders, tradeAndCancel, 300),
    ...keepBusy(crowd.traders, leaveOrders, 1500),
    ...keepBusy(crowd.handFollowers, copyByHand, 1000),
  ];

  async function finish() {
    running = false;
    await Promise.all(busy);
  }

  return {
    stats,
    promised,
    failures,
    place,
    finish,

    /** Places an order now, and resolves once it has filled: proof that the market trades. */
    async probe() {
      const { prober } = crowd;
      const deadline = Date.now() + FILL_WITHIN_MS;
      let order;
      while (order?.status !== 'filled') {
        if (Date.now() > deadline) throw new Error('Trading did not resume');
        if (order?.status !== 'open') {
          order = await place(prober, { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 });
        }
        await sleep(100);
        if (order) order = bodyOf(await call(prober, 'get', `/orders/${order.id}`));
      }
    },

    abandon() {
      close();
      return finish();
    },
  };
}
