import { openPortfolio } from '../desk/portfolio.js';
import { createReplayDesk } from '../masters/replayDesk.js';
import { copyFill } from './autoCopy.js';
import { startFollow } from './follows.js';
import { guardLossLimit } from './protections/lossLimit.js';

/**
 * An automatic follow on a desk of its own, with every order filled at once. `master` is their
 * {cash, positions} at `startAt`. `prices` is {SYMBOL: last}; the caller changes it in place.
 */
export function openReplay({ settings, mirror, startCash, startAt, master, prices, calendar }) {
  const portfolio = openPortfolio('follower', startAt, startCash);
  let lastId = 0;
  const newId = () => String((lastId += 1));
  const desk = createReplayDesk({ portfolio, prices, calendar, newId });
  const settle = () => desk.fillAll(desk.unfilledOf(portfolio._id));

  let follow = startFollow(desk, {
    followerId: portfolio._id,
    master: { ...openPortfolio('master', startAt), ...master },
    settings: { ...settings, mode: 'auto', keepOwnShares: true },
    market: { prices, index: 0 },
    mirror,
  });
  settle();

  /** Checks the loss limit at the present prices. */
  function guard(at) {
    desk.now = at;
    follow = guardLossLimit(desk, follow, prices);
    settle();
  }

  return {
    desk,
    portfolio,
    guard,
    follow: () => follow,
    halted: () => follow.halted,

    /** Copies one of the Master's trades, given with `masterNav`, at their price: {qty} or {note}. */
    copy(trade) {
      prices[trade.symbol] = trade.price;
      guard(trade.at);
      const fill = { ...trade, masterId: follow.masterId, masterOrderId: newId() };
      const { order, note } = copyFill(desk, follow, fill, prices);
      settle();
      return order?.status === 'filled' ? { qty: order.qty } : { note: note ?? order?.reason };
    },
  };
}
