// Why a share moved today, from quotes and news as the API gives them.
import { calendarFor, DAY } from '../calendar.js';
import { mean, sumOf } from '../lists.js';
import { SYMBOLS, tickerOf } from '../tickers.js';
import { PROFILES } from './parameters.js';

const AVERAGE_BETA = mean(PROFILES.map(({ beta }) => beta));
// A share's own moves have about eight times its sector's variance, so one peer tells little of the
// sector and eight tell half.
const PEERS_FOR_HALF = 8;

const hundredths = (percent) => Math.round(percent * 100) / 100 + 0;

/** When the trading day that a quote shows began. */
export function shownDayStart({ sessionOver, market }) {
  const calendar = calendarFor(market.hours);
  const today = calendar.tradingDay(market.now);
  return calendar.dayStart((sessionOver ? calendar.previousTradingDay(today) : today) * DAY);
}

/**
 * The day's change in three parts that add up to it, each `{part, pct, news}`. `news` is the day's
 * that affects the share. The market's part is the index's change at the share's beta. The sector's
 * is its news, and some of what else its other shares have done.
 */
export function causesOf({ symbol, changePct }, { items, index }, news) {
  const fromMarket = (of) => (PROFILES[SYMBOLS.indexOf(of)].beta / AVERAGE_BETA) * index.changePct;
  const ofKind = (kind) => news.filter((item) => item.kind === kind);
  const announced = sumOf(ofKind('sector'), ({ movePct }) => movePct ?? 0);
  const peers = items.filter(
    (peer) =>
      peer.symbol !== symbol && tickerOf(peer.symbol).sectorEn === tickerOf(symbol).sectorEn,
  );
  const unexplained = sumOf(peers, (peer) => peer.changePct - fromMarket(peer.symbol) - announced);

  const market = hundredths(fromMarket(symbol));
  const sector = hundredths(announced + unexplained / (peers.length + PEERS_FOR_HALF));
  const own = hundredths(changePct - market - sector);
  return [
    { part: 'market', pct: market, news: ofKind('economy') },
    { part: 'sector', pct: sector, news: ofKind('sector') },
    { part: 'own', pct: own, news: news.filter((item) => item.symbol === symbol) },
  ];
}
