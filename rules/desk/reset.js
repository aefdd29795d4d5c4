import { cancelAll } from './cancelling.js';
import { recordCash } from './journal.js';
import { OWN } from './origins.js';
import { freshEpoch, navOf } from './portfolio.js';
import { releaseOrigin } from './releasing.js';

/** Starts a new epoch with the starting cash. Points and history stay. `startLevel` is the index now. */
export function reset(desk, portfolioId, startLevel = null) {
  const portfolio = desk.touch(portfolioId);
  const { cash, startCash, positions, origins } = portfolio;
  const prices = Object.fromEntries(
    positions.map(({ symbol }) => [symbol, desk.quoteOf(symbol).last]),
  );
  desk.journal.resets.push({ portfolioId, navBefore: navOf(portfolio, prices) });

  cancelAll(desk, portfolioId, 'reset');
  for (const { id } of [...origins]) if (id !== OWN) releaseOrigin(desk, portfolioId, id);
  recordCash(desk, portfolio, { kind: 'reset', amount: startCash - cash, at: desk.now });
  Object.assign(portfolio, freshEpoch(startCash, desk.now), { startLevel });
  portfolio.epoch += 1;
}
