import { availableCash, navOf } from '../desk/portfolio.js';
import { mulDivFloor } from '../money.js';
import { placeOrNote, unsettledCopies } from './placeCopy.js';
import { sizeCopy } from './planCopy.js';

/**
 * Starts a follow with the Master's present holdings, largest first. Each takes the share of the
 * Follower's cash that it has of the Master's NAV, and no more than a copied buy would.
 * Returns [{symbol, qty} | {symbol, note}].
 */
export function mirrorHoldings(desk, follow, master, prices) {
  const { _id: followId, followerId, masterId } = follow;
  const portfolio = desk.portfolio(followerId);
  const [cash, nav] = [availableCash(portfolio), navOf(master, prices)];

  function mirror({ symbol, value }) {
    const price = prices[symbol];
    const perTradeCap = Math.min(follow.perTradeCap, mulDivFloor(cash, value, nav));
    const plan = sizeCopy({
      follow: { ...follow, perTradeCap },
      portfolio,
      fill: { symbol, side: 'buy', price },
      unsettled: unsettledCopies(desk, followerId),
    });
    if (plan.note) return { symbol, ...plan };
    const draft = { symbol, side: 'buy', type: 'market', qty: plan.qty, source: 'copy' };
    // With no original order it is not a copied trade, so following again earns the Master nothing.
    const copy = { followId, masterId, masterPrice: price };
    const { note } = placeOrNote(desk, followerId, { ...draft, copy });
    return note ? { symbol, note } : { symbol, ...plan };
  }

  return master.positions
    .map(({ symbol, qty }) => ({ symbol, value: qty * prices[symbol] }))
    .sort((a, b) => b.value - a.value)
    .map(mirror);
}
