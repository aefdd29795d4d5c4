import { depthOf } from '../market/depth.js';
import { toBaht } from '../money.js';
import { priceBand } from '../tickTable.js';

/** To two decimals, the same distance from zero either way. */
function changePctOf({ last, prevClose }) {
  const hundredths = Math.round((Math.abs(last - prevClose) * 100_00) / prevClose);
  return (last < prevClose ? 0 - hundredths : hundredths) / 100;
}

/** Between the close and the next opening, people are shown the session that has ended. */
export const shownQuote = (quote) =>
  quote.lastSession ? { ...quote, ...quote.lastSession } : quote;

/** A quote from the API, as an order placed now is judged: on the day in which it can fill. */
export const quoteForOrders = (view) =>
  view?.sessionOver ? { ...view, prevClose: view.last, changePct: 0, volume: 0 } : view;

export function indexView(index) {
  const shown = shownQuote(index);
  return {
    symbol: shown.symbol,
    last: toBaht(shown.last),
    prevClose: toBaht(shown.prevClose),
    changePct: changePctOf(shown),
    volume: shown.volume,
    ...(index.lastSession && { sessionOver: true }),
  };
}

export const quoteView = (quote) => ({
  ...indexView(quote),
  bidVol: quote.bidVol,
  offerVol: quote.offerVol,
  at: quote.at,
});

const levelView = ({ price, volume }) => ({ price: toBaht(price), volume });

export function quoteDetailView(quote) {
  const { floor, ceiling } = priceBand(quote.prevClose);
  const { bids, offers } = depthOf(quote);
  const { open, high, low } = shownQuote(quote);
  return {
    ...quoteView(quote),
    open: toBaht(open),
    high: toBaht(high),
    low: toBaht(low),
    floor: toBaht(floor),
    ceiling: toBaht(ceiling),
    depth: { bids: bids.map(levelView), offers: offers.map(levelView) },
  };
}

/** `at` is the time of the newest quote, and `now` the market's clock. */
export const marketView = ({ calendar, at, now, newsCount }) => ({
  open: calendar.isOpen(now),
  stale: calendar.isStale(at, now),
  at,
  now,
  hours: calendar.hours,
  nextChange: calendar.nextChange(now),
  newsCount,
});

export const candleView = ({ at, open, high, low, close, volume }) => ({
  at,
  open: toBaht(open),
  high: toBaht(high),
  low: toBaht(low),
  close: toBaht(close),
  volume,
});
