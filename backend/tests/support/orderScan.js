import fc from 'fast-check';

/** The plain way to find what a quote triggers, against which the order book is held. */
export function scanFor(orders, { symbol, last, volume }) {
  return orders.filter((order) => {
    if (order.symbol !== symbol) return false;
    if (order.type === 'market') return true;
    if (order.type === 'limit' || order.status === 'open')
      return order.side === 'buy' ? last <= order.limitPrice : last >= order.limitPrice;
    if (order.trailPct)
      return last * 100 <= (order.peak = Math.max(order.peak, last)) * (100 - order.trailPct);
    if (!order.condPrice && !order.condVolumeMin)
      return last <= order.stopLoss || last >= order.takeProfit;
    const price = order.condPriceOp === 'lte' ? last <= order.condPrice : last >= order.condPrice;
    const traded = volume >= order.condVolumeMin;
    return order.condJoin === 'and' ? price && traded : price || traded;
  });
}

const between = (min, max, unit) => fc.integer({ min, max }).map((count) => count * unit);
const shape = (fields) => fc.record(fields, { noNullPrototype: true });
const is = fc.constant;

// Few distinct values, so that orders share levels and quotes land exactly on them.
export const anyPrice = between(72, 88, 50);
export const anyQty = between(1, 12, 100);
export const anyVolume = between(1, 8, 1000);
export const anyTrail = between(1, 16, 0.5);

const side = fc.constantFrom('buy', 'buy', 'sell');
const conditional = { type: is('conditional'), side };
const price = { condPriceOp: fc.constantFrom('gte', 'lte'), condPrice: anyPrice };
const pair = { stopLoss: between(72, 79, 50), takeProfit: between(80, 88, 50) };

/** Every kind of order's terms, in satang, around a price of 40 baht. */
export const anyTerms = fc.oneof(
  { weight: 3, arbitrary: shape({ type: is('market'), side }) },
  shape({ type: is('market'), side: is('buy'), ...pair }),
  shape({ type: is('market'), side: is('buy'), trailPct: anyTrail }),
  { weight: 2, arbitrary: shape({ ...conditional, ...price, limitPrice: anyPrice }) },
  shape({ ...conditional, side: is('sell'), ...pair, untilSold: is(true) }),
  shape({ type: is('limit'), side, limitPrice: anyPrice }),
  shape({ ...conditional, ...price }),
  shape({ ...conditional, condVolumeMin: anyVolume }),
  {
    weight: 2,
    arbitrary: shape({
      ...conditional,
      ...price,
      condVolumeMin: anyVolume,
      condJoin: fc.constantFrom('and', 'or'),
    }),
  },
  shape({ ...conditional, side: is('sell'), ...pair }),
  { weight: 2, arbitrary: shape({ ...conditional, side: is('sell'), trailPct: anyTrail }) },
);
