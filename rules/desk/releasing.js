// The end of a follow or a strategy. Shares that it keeps become the owner's own at last, and those
// that it sells count at their fill, so an origin is `closing` until its sales have ended.

import { withdraw } from './closing.js';
import { isSaleUnderWay, promiseSales, reviewExits } from './exits.js';
import { amendOrder } from './journal.js';
import { addToLot, takeFromLot } from './lots.js';
import { freeCash, holdingsOf, lotOf, openOrigin, OWN, OWN_ORIGIN } from './origins.js';
import { originOf, positionOf } from './portfolio.js';

const NAMED_PAST_ORIGINS = 100;

/** Results are kept by Master or strategy. Past a limit the oldest lose their name, not their sum. */
function keepResult(portfolio, result) {
  const { pastOrigins } = portfolio;
  const same = pastOrigins.find(
    ({ source, ref }) => source === result.source && ref === result.ref,
  );
  if (same) same.profit += result.profit;
  else pastOrigins.push(result);

  const named = pastOrigins.filter(({ ref }) => ref);
  if (named.length <= NAMED_PAST_ORIGINS) return;
  pastOrigins.splice(pastOrigins.indexOf(named[0]), 1);
  keepResult(portfolio, { ...named[0], ref: null, name: null });
}

function closeIfEmpty(desk, portfolio, origin) {
  if (holdingsOf(portfolio, origin.id).length > 0) return;
  const { id, source, masterId, name = null } = origin;
  const profit = origin.realizedPnl + origin.dividends;
  portfolio.origins.splice(portfolio.origins.indexOf(origin), 1);
  if (origin.fees > 0) keepResult(portfolio, { source, ref: masterId ?? id, name, profit });
  desk.journal.released.push({ portfolioId: portfolio._id, ...origin, profit });
}

/** Makes an origin's shares in one symbol, and its orders on them, the owner's own. */
function handOver(desk, portfolio, id, symbol) {
  const orders = desk
    .unfilledOf(portfolio._id)
    .filter((order) => order.origin === id && order.symbol === symbol);
  const qty = lotOf(positionOf(portfolio, symbol), id)?.qty;
  if (qty && orders.some(isSaleUnderWay)) return;

  openOrigin(desk, portfolio._id, OWN_ORIGIN);
  for (const order of orders) {
    // With no shares to inherit, it would turn on shares that it was never meant to sell.
    if (qty || order.reach) amendOrder(desk, order, { origin: OWN });
    else withdraw(desk, order, 'positionClosed');
  }
  if (!qty) return;
  const value = qty * desk.quoteOf(symbol).last;
  takeFromLot(desk, portfolio, { symbol, qty, fee: 0, origin: id }, value);
  addToLot(desk, portfolio, { symbol, qty, fee: 0, origin: OWN }, value);
  reviewExits(desk, portfolio, symbol);
}

/** Once a sale of a closing origin has ended, in whatever way, that origin may be done. */
export function afterSaleEnded(desk, order) {
  const portfolio = desk.portfolio(order.portfolioId);
  const origin = originOf(portfolio, order.origin);
  if (!origin?.closing) return;
  handOver(desk, portfolio, origin.id, order.symbol);
  closeIfEmpty(desk, portfolio, origin);
}

/**
 * Ends an origin, on a desk that holds all the portfolio's unfilled orders. Returns its sales under
 * way if asked to `sell`. Its final results go into `journal.released`, now or when those end.
 */
export function releaseOrigin(desk, portfolioId, id, { sell, reason = 'followEnded' } = {}) {
  const portfolio = desk.touch(portfolioId);
  const origin = originOf(portfolio, id);
  if (!origin) return [];
  const orders = desk.unfilledOf(portfolioId).filter((order) => order.origin === id);
  for (const order of orders) if (order.side === 'buy') withdraw(desk, order, reason);
  freeCash(desk, portfolioId, id);
  origin.closing = true;

  const sales = sell ? promiseSales(desk, portfolioId, id) : [];
  const symbols = [...holdingsOf(portfolio, id), ...orders].map(({ symbol }) => symbol);
  for (const symbol of new Set(symbols)) handOver(desk, portfolio, id, symbol);
  closeIfEmpty(desk, portfolio, origin);
  return sales;
}
