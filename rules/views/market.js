import { depthOf } from '../market/depth.js';
import { toBaht } from '../money.js';
import { priceBand } from '../tickTable.js';

/** To two decimals, the same distance from zero either way. */
function changePctOf({ last, prevClose }) {
  const hundredths = Math.round((Math.abs(last - prevClose) * 100_00) / prevClose);
  return (last < prevClose ? 0 - hundredths : hundredths) / 100;
}

export const indexView = (index) => ({
  symbol: index.symbol,
  last: toBaht(index.last),
  prevClose: toBaht(index.prevClose),
  changePct: changePctOf(index),
  volume: index.volume,
});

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
  return {
    ...quoteView(quote),
    open: toBaht(quote.open),
    high: toBaht(quote.high),
    low: toBaht(quote.low),
    floor: toBaht(floor),
    ceiling: toBaht(ceiling),
    depth: { bids: bids.map(levelView), offers: offers.map(levelView) },
  };
}

/** `at` is the time of the newest quote, and `now` the market's clock. */
export const marketView = ({ calendar, at, now }) => ({
  open: calendar.isOpen(now),
  stale: calendar.isStale(at, now),
  at,
  now,
  hours: calendar.hours,
  nextChange: calendar.nextChange(now),
});

export const candleView = ({ at, open, high, low, close, volume }) => ({
  at,
  open: toBaht(open),
  high: toBaht(high),
  low: toBaht(low),
  close: toBaht(close),
  volume,
});
