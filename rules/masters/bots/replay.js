import { DAY, HOUR, bangkokDate } from '../../calendar.js';
import { navOf, openPortfolio } from '../../desk/portfolio.js';
import { SYMBOLS } from '../../tickers.js';
import { createReplayDesk } from '../replayDesk.js';
import { decideTurn } from './decide.js';
import { LOOKBACK_DAYS } from './styles.js';

export const RECORD_DAYS = 150;

const SECOND = 1000;
const DAY_LENGTH = { always: DAY, set: 6.5 * HOUR };

const bySymbol = (valueOf) =>
  Object.fromEntries(SYMBOLS.map((symbol) => [symbol, valueOf(symbol)]));

/**
 * Daily candles as the days that a bot lives through, from `from` on. Each has its opening and
 * closing prices, and the closes of the days before it.
 */
export function replayDays(candles, from, calendar) {
  return candles[SYMBOLS[0]].flatMap(({ at }, index) => {
    if (at < from || index === 0) return [];
    const earlier = (symbol) => candles[symbol].slice(Math.max(0, index - LOOKBACK_DAYS), index);
    return {
      openAt: new Date(at - DAY_LENGTH[calendar.hours]),
      closeAt: at,
      open: bySymbol((symbol) => candles[symbol][index].open),
      close: bySymbol((symbol) => candles[symbol][index].close),
      closes: bySymbol((symbol) => earlier(symbol).map(({ close }) => close)),
    };
  });
}

/**
 * Lets a style trade through past days on the real desk, and gives `{portfolio, journal, snapshots}`.
 * A bot decides on one price and is filled on the next: the close, then the open, then the close.
 */
export function replayBot({ id, style, days, calendar, newId }) {
  const portfolio = openPortfolio(id, days[0].openAt);
  const prices = bySymbol((symbol) => days[0].closes[symbol].at(-1));
  const desk = createReplayDesk({ portfolio, prices, calendar, newId });

  function takeTurn(at, closes, nextPrices) {
    desk.now = new Date(at);
    const drafts = decideTurn({ style, portfolio, now: desk.now, prices, closes });
    const orders = drafts.map((draft) => desk.place(id, draft));
    Object.assign(prices, nextPrices);
    desk.now = new Date(at + SECOND);
    desk.fillAll(orders);
  }

  const snapshots = days.map(({ openAt, closeAt, open, close, closes }) => {
    takeTurn(+openAt + SECOND, closes, open);
    takeTurn(closeAt - 2 * SECOND, closes, close);
    return { date: bangkokDate(closeAt), nav: navOf(portfolio, prices) };
  });
  return { portfolio, journal: desk.journal, snapshots };
}
