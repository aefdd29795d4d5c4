// What the Master earned on shares that the Follower did not hold with them, because a trade or a
// starting holding was not copied. It is counted in the Master's own shares and baht.

import { sumOf } from '../lists.js';

/** The change that one of the Follower's trades made to this follow's shares. */
function sharesGained(followId, { side, qty, origin, lots = [] }) {
  if (side === 'buy') return origin === followId ? qty : 0;
  return -sumOf(lots, (lot) => (lot.origin === followId ? lot.qty : 0));
}

/**
 *   startHoldings  [{symbol, qty, price}]: the Master's when the comparison began
 *   masterTrades, ownTrades  since then, each oldest first; an own trade has its order's `sourceRef`
 *   heldAtEnd      [{symbol, qty}]: the follow's shares after the last of them
 */
export function missedProfit(
  follow,
  { startHoldings, masterTrades, ownTrades, heldAtEnd, prices },
) {
  const gained = (trade) => sharesGained(follow._id, trade);
  const copied = new Set(ownTrades.map((trade) => trade.sourceRef));
  const startingOrders = new Set(follow.mirrored?.map(({ orderId }) => orderId));
  const startPrices = Object.fromEntries(startHoldings.map(({ symbol, price }) => [symbol, price]));

  const held = Object.fromEntries(heldAtEnd.map(({ symbol, qty }) => [symbol, qty]));
  const hold = (symbol, qty) => (held[symbol] = (held[symbol] ?? 0) + qty);
  for (const trade of ownTrades) hold(trade.symbol, -gained(trade));

  // Negative where the Follower still holds what the Master has sold.
  const missed = {};
  let cash = 0;
  function miss(symbol, qty, price) {
    missed[symbol] = (missed[symbol] ?? 0) + qty;
    cash -= qty * price;
  }
  const close = (symbol, price, part = 1) => miss(symbol, -part * (missed[symbol] ?? 0), price);

  function onMasterTrade({ orderId, symbol, side, qty, price, positionBefore }) {
    const skipped = !copied.has(orderId);
    if (side === 'buy') {
      if (skipped) miss(symbol, qty, price);
    } else if (skipped && held[symbol] > 0) miss(symbol, -qty, price);
    else close(symbol, price, qty / positionBefore);
  }

  function onOwnTrade(trade) {
    const { orderId, symbol, side, price, sourceRef } = trade;
    const soldOut = hold(symbol, gained(trade)) === 0;
    const boughtToWeight = side === 'buy' && (!sourceRef || follow.amount);
    if (startingOrders.has(orderId)) close(symbol, startPrices[symbol] ?? price);
    else if (boughtToWeight || (soldOut && missed[symbol] < 0)) close(symbol, price);
  }

  for (const { symbol, qty, price } of startHoldings) miss(symbol, qty, price);
  // The sort is stable, so on one tick the Follower's copies of earlier trades come first.
  for (const trade of [...ownTrades, ...masterTrades].sort((a, b) => a.tickSeq - b.tickSeq)) {
    (trade.portfolioId === follow.masterId ? onMasterTrade : onOwnTrade)(trade);
  }
  return cash + sumOf(Object.entries(missed), ([symbol, qty]) => qty * prices[symbol]);
}
