import { cancelAll } from './closing.js';
import { releaseCopies } from './copiedLots.js';
import { freshEpoch, navOf } from './portfolio.js';

/** Starts a new epoch with the starting cash. Points and history stay. */
export function reset(desk, portfolioId) {
  const portfolio = desk.touch(portfolioId);
  const prices = Object.fromEntries(
    portfolio.positions.map(({ symbol }) => [symbol, desk.quoteOf(symbol).last]),
  );
  desk.journal.resets.push({ portfolioId, navBefore: navOf(portfolio, prices) });

  cancelAll(desk, portfolioId, 'reset');
  for (const { followId } of [...portfolio.copyBooks]) releaseCopies(desk, portfolioId, followId);
  Object.assign(portfolio, freshEpoch(portfolio.startCash, desk.now));
  portfolio.epoch += 1;
}
