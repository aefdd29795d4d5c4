// Every share has an origin: its owner's own hand, a follow or a strategy. A position's `lots` say
// how many shares each origin has and what they cost it, and `portfolio.origins` keep the results.

import { sumOf } from '../lists.js';
import { bahtText } from '../money.js';
import { Refusal } from '../refusal.js';
import { availableCash, originOf, unspent } from './portfolio.js';

export { originOf };

export const OWN = 'own';
export const OWN_ORIGIN = { id: OWN, source: 'manual' };

/** `gapBps` and `priceGap` sum how much worse than the Master's the prices of `copies` were. */
export const EMPTY_RESULTS = {
  fees: 0,
  realizedPnl: 0,
  dividends: 0,
  copies: 0,
  gapBps: 0,
  priceGap: 0,
};

export const lotOf = (position, id) => position?.lots.find((lot) => lot.origin === id);

/** [{symbol, qty, cost}] */
export const holdingsOf = (portfolio, id) =>
  portfolio.positions.flatMap((position) => {
    const lot = lotOf(position, id);
    return lot ? { symbol: position.symbol, qty: lot.qty, cost: lot.cost } : [];
  });

/** Realised and open profit and dividends together, after fees. */
export function profitOf(portfolio, id, prices) {
  const { realizedPnl, dividends } = originOf(portfolio, id) ?? EMPTY_RESULTS;
  const open = sumOf(
    holdingsOf(portfolio, id),
    (held) => held.qty * prices[held.symbol] - held.cost,
  );
  return realizedPnl + dividends + open;
}

/** What an origin's trades and dividends have added to the portfolio's cash, or if negative taken. */
export const cashFlowOf = (portfolio, { id, realizedPnl, dividends }) =>
  realizedPnl + dividends - sumOf(holdingsOf(portfolio, id), (held) => held.cost);

/** Whose order a draft is. A sell by hand has no origin: it may take any share. */
export function originOfDraft({ side, source, sourceRef, sourceName, copy }) {
  if (copy) return { id: copy.followId, source: 'copy', masterId: copy.masterId };
  if (source === 'strategy') return { id: sourceRef, source, name: sourceName ?? null };
  return side === 'buy' ? OWN_ORIGIN : undefined;
}

/** Returns the origin with this id, which it opens if the portfolio has none. */
export function openOrigin(desk, portfolioId, identity) {
  const portfolio = desk.touch(portfolioId);
  if (!originOf(portfolio, identity.id)) {
    portfolio.origins.push({ ...identity, ...EMPTY_RESULTS, heldCash: 0 });
  }
  return Object.assign(originOf(portfolio, identity.id), identity);
}

/**
 * Sets cash aside for a follow, or with a negative amount takes some out. Taking out more than it
 * has leaves its cash below zero, which its next proceeds pay back. With `afresh` the amount takes
 * the place of what it had.
 */
export function setAside(desk, portfolioId, copy, amount, { afresh = false } = {}) {
  const portfolio = desk.portfolio(portfolioId);
  const returned = afresh ? unspent(originOf(portfolio, copy.followId) ?? {}) : 0;
  const cash = availableCash(portfolio) + returned;
  if (amount > cash) {
    throw new Refusal('insufficientCash', { field: 'amountThb', params: { cash: bahtText(cash) } });
  }
  const origin = openOrigin(desk, portfolioId, originOfDraft({ copy }));
  if (afresh || origin.cash == null) {
    Object.assign(origin, { cash: 0, funded: 0, flowBefore: cashFlowOf(portfolio, origin) });
  }
  origin.cash += amount;
  origin.funded += amount;
}

/** What was taken out of a follow and never raised counts as left in it. */
export function dropShortfall(desk, portfolioId, id) {
  const origin = originOf(desk.touch(portfolioId), id);
  if (origin.cash < 0) Object.assign(origin, { cash: 0, funded: origin.funded - origin.cash });
}

/** Ends a follow's set-aside, so that anything may spend that cash again. */
export function freeCash(desk, portfolioId, id) {
  delete originOf(desk.touch(portfolioId), id)?.cash;
}

/** Cash that an origin's shares brought in, or if negative cost, stays in what it has set aside. */
export function keepInOrigin(origin, cash) {
  if (origin.cash != null) origin.cash += cash;
}
