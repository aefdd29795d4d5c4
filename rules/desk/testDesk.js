import { calendarFor, fromBangkok } from '../calendar.js';
import { createDesk } from './desk.js';
import { availableCash, availableQty, openPortfolio, positionOf } from './portfolio.js';

/** For tests: one portfolio on a desk, where every share is quoted alike. */
export function setUp(startCash) {
  const now = fromBangkok('2027-01-11 10:00');
  const portfolio = openPortfolio('ann', now, startCash);
  const quote = { last: 40_00, prevClose: 40_00, volume: 0 };
  let ids = 0;
  const desk = createDesk({
    portfolios: [portfolio],
    now,
    quoteOf: () => quote,
    calendar: calendarFor('always'),
    newId: () => String((ids += 1)),
  });
  const place = (side, qty, more) =>
    desk.place('ann', { symbol: 'PTT', type: 'market', side, qty, ...more });

  function tick(last) {
    quote.last = last;
    desk.tickSeq += 1;
    desk.fillAll(desk.unfilledOf('ann'));
  }
  function trade(side, qty, price = quote.last, more) {
    const order = place(side, qty, more);
    tick(price);
    return order;
  }
  const lots = () =>
    Object.fromEntries(
      (positionOf(portfolio, 'PTT')?.lots ?? []).map(({ origin, qty }) => [origin, qty]),
    );
  return { desk, portfolio, place, tick, trade, lots };
}

export const meansOf = (portfolio, symbol) => ({
  cash: availableCash(portfolio),
  shares: availableQty(portfolio, symbol),
  owned: positionOf(portfolio, symbol)?.qty ?? 0,
});

export const copied = (followId) => ({
  source: 'copy',
  copy: { followId, masterId: `master ${followId}`, masterPrice: 40_00 },
});

export const byStrategy = (id) => ({ source: 'strategy', sourceRef: id, sourceName: `Plan ${id}` });
