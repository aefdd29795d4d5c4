// Works a portfolio's cash and shares out again from its trades and cash records, one at a time.
// The sums are its own, not the desk's, so that a fault in the desk cannot hide itself.

import { orderTotals } from '../../../rules/fees.js';
import { sumOf } from '../../../rules/lists.js';
import { mulDivRound } from '../../../rules/money.js';

const noTotals = () => ({ fills: 0, fees: 0, dividends: 0, closingTrades: 0, wins: 0 });

/** `dividendTicks` is symbol → the ticks on which it has gone XD. */
export function replayBooks({ startCash }, dividendTicks, compare) {
  const books = { cash: startCash, epoch: 0, holdings: new Map(), totals: noTotals() };
  const holdingOf = (symbol) => books.holdings.get(symbol) ?? { qty: 0, cost: 0 };

  function checkPaidUpTo(symbol, tickSeq) {
    const { qty, paidThrough } = holdingOf(symbol);
    const missed = dividendTicks.get(symbol)?.find((tick) => tick > paidThrough && tick <= tickSeq);
    // A simulated Master's past has negative ticks, and may have been made after any real one.
    if (qty > 0 && paidThrough >= 0 && missed)
      compare(`${symbol} dividend of tick ${missed}`, 'unpaid', 'paid');
  }

  function addTrade(trade) {
    const { _id, symbol, side, tickSeq, lots } = trade;
    const { fee, net } = orderTotals(side, trade.qty, trade.price);
    const { qty, cost } = holdingOf(symbol);
    const sign = side === 'buy' ? 1 : -1;
    const costMoved = side === 'buy' ? net : qty && mulDivRound(cost, trade.qty, qty);
    checkPaidUpTo(symbol, tickSeq);
    compare(`fee of trade ${_id}`, trade.fee, fee);

    books.cash -= sign * net;
    const held = { qty: qty + sign * trade.qty, cost: cost + sign * costMoved };
    books.holdings.set(symbol, { ...held, paidThrough: tickSeq });
    books.totals.fills += 1;
    books.totals.fees += fee;
    compare(`overdrawn by trade ${_id}`, books.cash < 0 || held.qty < 0, false);
    if (side === 'buy') return;

    books.totals.closingTrades += 1;
    books.totals.wins += Number(net > costMoved);
    compare(`profit of trade ${_id}`, trade.realizedPnl, net - costMoved);
    // Sales from before shares had origins name no lots.
    if (lots)
      compare(
        `lots of trade ${_id}`,
        sumOf(lots, (lot) => lot.qty),
        trade.qty,
      );
  }

  function addDividend({ _id, symbol, perShare, amount, tickSeq }) {
    const holding = holdingOf(symbol);
    checkPaidUpTo(symbol, tickSeq - 1);
    compare(`dividend ${_id}`, amount, holding.qty * perShare);
    compare(`dividend ${_id} paid twice or late`, tickSeq <= holding.paidThrough, false);
    holding.paidThrough = tickSeq;
    books.cash += amount;
    books.totals.dividends += amount;
  }

  function addReset({ _id, amount }) {
    compare(`cash after reset ${_id}`, books.cash + amount, startCash);
    Object.assign(books, { cash: startCash, holdings: new Map(), totals: noTotals() });
    books.epoch += 1;
  }

  const adders = { trade: addTrade, dividend: addDividend, reset: addReset };
  return Object.assign(books, {
    holdingOf,
    checkPaidUpTo,

    /** The next trade or cash record. */
    add(record) {
      compare(`epoch of ${record._id}`, record.epoch, books.epoch);
      adders[record.kind ?? 'trade'](record);
    },
  });
}
