// Where a portfolio's profit since its last reset came from. Every figure is read from the running
// totals that fills keep, so none costs more for a long record. Each list adds up to the whole.

import { profitOf } from '../desk/origins.js';
import { sumOf } from '../lists.js';
import { tickerOf } from '../tickers.js';

const openProfitOf = ({ symbol, qty, cost }, prices) => qty * prices[symbol] - cost;

export const unrealizedPnlOf = ({ positions }, prices) =>
  sumOf(positions, (position) => openProfitOf(position, prices));

/** Sums the `amount` of the parts that share a key. Largest first. */
function totalsBy(keyOf, parts) {
  const totals = new Map();
  for (const part of parts) {
    const amount = (totals.get(keyOf(part))?.amount ?? 0) + part.amount;
    totals.set(keyOf(part), { ...part, amount });
  }
  return [...totals.values()].sort((a, b) => b.amount - a.amount);
}

/** [{symbol, amount}]: realised and open profit, and dividends. */
export const profitByShare = ({ stats, positions }, prices) =>
  totalsBy(
    ({ symbol }) => symbol,
    [
      ...Object.entries(stats.earned).map(([symbol, amount]) => ({ symbol, amount })),
      ...positions.map((held) => ({ symbol: held.symbol, amount: openProfitOf(held, prices) })),
    ],
  );

/** [{source, ref, name, ended, amount}]: the owner's own hand, each Master and each strategy. */
export function profitBySource(portfolio, prices) {
  const past = portfolio.pastOrigins.map((origin) => ({
    ...origin,
    amount: origin.profit,
    ended: true,
  }));
  const present = portfolio.origins.flatMap(({ id, source, masterId, name, fees }) => {
    const amount = profitOf(portfolio, id, prices);
    return fees > 0 || amount !== 0
      ? { source, ref: masterId ?? id, name, amount, ended: false }
      : [];
  });
  return totalsBy(({ source, ref }) => `${source} ${ref}`, [...past, ...present]);
}

/** [{sectorEn, sectorTh, amount}]: what the shares held are worth. */
export const valueBySector = ({ positions }, prices) =>
  totalsBy(
    ({ sectorEn }) => sectorEn,
    positions.map(({ symbol, qty }) => {
      const { sectorEn, sectorTh } = tickerOf(symbol);
      return { sectorEn, sectorTh, amount: qty * prices[symbol] };
    }),
  );
