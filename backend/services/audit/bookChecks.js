// Works every balance out again from the trades, orders and point entries. The sums are its own,
// not the desk's, so that a fault in the desk cannot hide itself.

import { sharesHeldBy } from '../../../rules/desk/holds.js';
import { orderTotals } from '../../../rules/fees.js';
import { sumOf } from '../../../rules/lists.js';
import { mulDivRound } from '../../../rules/money.js';
import { isUnfilled } from '../../../rules/orders/conditions.js';

function replay(portfolio, trades, compare) {
  let cash = portfolio.startCash;
  const holdings = new Map();
  for (const trade of trades) {
    const { fee, net } = orderTotals(trade.side, trade.qty, trade.price);
    const { qty, cost } = holdings.get(trade.symbol) ?? { qty: 0, cost: 0 };
    compare(`fee of trade ${trade._id}`, trade.fee, fee);
    if (trade.side === 'buy') {
      cash -= net;
      holdings.set(trade.symbol, { qty: qty + trade.qty, cost: cost + net });
    } else {
      const costSold = qty ? mulDivRound(cost, trade.qty, qty) : 0;
      cash += net;
      holdings.set(trade.symbol, { qty: qty - trade.qty, cost: cost - costSold });
      compare(`profit of trade ${trade._id}`, trade.realizedPnl, net - costSold);
    }
    const overdrawn = cash < 0 || holdings.get(trade.symbol).qty < 0;
    compare(`overdrawn by trade ${trade._id}`, overdrawn, false);
  }
  return { cash, holdings };
}

function checkPositions(portfolio, holdings, unfilled, compare) {
  const stored = new Map(portfolio.positions.map((position) => [position.symbol, position]));
  for (const symbol of new Set([...stored.keys(), ...holdings.keys()])) {
    const { qty = 0, cost = 0, heldQty = 0, lots = [] } = stored.get(symbol) ?? {};
    const sells = unfilled.filter((order) => order.symbol === symbol);
    compare(`${symbol} shares`, qty, holdings.get(symbol)?.qty ?? 0);
    compare(`${symbol} cost`, cost, holdings.get(symbol)?.cost ?? 0);
    compare(`${symbol} held shares`, heldQty, sumOf(sells, sharesHeldBy));
    const overcounted =
      Math.max(
        heldQty,
        sumOf(lots, (lot) => lot.qty),
      ) > qty;
    compare(`${symbol} held or copied beyond the position`, overcounted, false);
  }
}

function checkOneTradePerFill(orders, trades, compare) {
  const termsOf = (id, qty, price) => `${id} ${qty} at ${price}`;
  const fills = new Set(
    orders
      .filter((order) => order.status === 'filled')
      .map((order) => termsOf(order._id, order.qty, order.fillPrice)),
  );
  for (const trade of trades) {
    const isFirstOfFill = fills.delete(termsOf(trade.orderId, trade.qty, trade.price));
    compare(`trade ${trade._id} is the one trade of a filled order`, isFirstOfFill, true);
  }
  compare('filled orders without a trade', fills.size, 0);
}

/** What is wrong with one portfolio, in words. `trades` are oldest first. */
export function problemsIn({ portfolio, orders, trades, pointEntries }) {
  const problems = [];
  function compare(what, stored, expected) {
    if (stored === expected) return;
    problems.push(`Portfolio ${portfolio._id}: ${what} is ${stored}, should be ${expected}`);
  }

  const current = trades.filter((trade) => trade.epoch === portfolio.epoch);
  const unfilled = orders.filter(isUnfilled);
  const { cash, holdings } = replay(portfolio, current, compare);
  const closing = current.filter((trade) => trade.side === 'sell');

  compare('cash', portfolio.cash, cash);
  compare(
    'held cash',
    portfolio.heldCash,
    sumOf(unfilled, (order) => order.heldCash),
  );
  compare('held beyond the cash', portfolio.heldCash > portfolio.cash, false);
  compare('unfilled orders', portfolio.unfilled, unfilled.length);
  compare(
    'points',
    portfolio.points,
    sumOf(pointEntries, (entry) => entry.amount),
  );
  compare('closing trades', portfolio.stats.closingTrades, closing.length);
  compare('wins', portfolio.stats.wins, closing.filter((trade) => trade.realizedPnl > 0).length);
  checkPositions(portfolio, holdings, unfilled, compare);
  checkOneTradePerFill(orders, trades, compare);
  return problems;
}
