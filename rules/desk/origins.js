// Every share has an origin: its owner's own hand, a follow or a strategy. A position's `lots` say
// how many shares each origin has and what they cost it, and `portfolio.origins` keep the results.

import { sumOf } from '../lists.js';
import { bahtText } from '../money.js';
import { Refusal } from '../refusal.js';
import { availableCash, originOf } from './portfolio.js';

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
 * has leaves its cash below zero, which its next proceeds pay back. Returns that shortfall.
 */
export function setAside(desk, portfolioId, copy, amount) {
  const cash = availableCash(desk.portfolio(portfolioId));
  if (amount > cash) {
    throw new Refusal('insufficientCash', { field: 'amountThb', params: { cash: bahtText(cash) } });
  }
  const origin = openOrigin(desk, portfolioId, originOfDraft({ copy }));
  if (origin.cash == null) {
    // Whatever the follow has spent so far was put into it too.
    const cost = sumOf(holdingsOf(desk.portfolio(portfolioId), origin.id), (held) => held.cost);
    Object.assign(origin, { cash: 0, funded: cost - origin.realizedPnl - origin.dividends });
  }
  origin.cash += amount;
  origin.funded += amount;
  return Math.max(0, -origin.cash);
}

/** Ends a follow's set-aside, so that anything may spend that cash again. */
export function freeCash(desk, portfolioId, id) {
  delete originOf(desk.touch(portfolioId), id)?.cash;
}

/** Cash that an origin's shares brought in, or if negative cost, stays in what it has set aside. */
export function keepInOrigin(origin, cash) {
  if (origin.cash != null) origin.cash += cash;
}
