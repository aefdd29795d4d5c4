// A sampled market as a user could have followed it, and what its big moves had to do with news.
import { feeOf } from '../../rules/fees.js';
import { INDEX_SYMBOL } from '../../rules/market/marketIndex.js';
import { CONFIRMED, PROFILES } from '../../rules/market/parameters.js';
import { sampleMarket } from '../../rules/market/sample.js';
import { SYMBOLS, tickerOf } from '../../rules/tickers.js';

const LARGE_ORDER = 1_000_000_00;
/** Of one order that is large enough to escape the minimum. */
export const FEE = feeOf(LARGE_ORDER) / LARGE_ORDER;

/**
 * Each share has, for each day, its candle, its `close`, its own `recent` news, and the `worth` of
 * one baht with the dividends put back.
 */
export function recordOf(days, options) {
  const market = sampleMarket(days, { ...options, symbols: [INDEX_SYMBOL, ...SYMBOLS] });
  const shares = PROFILES.map((profile) => {
    const candles = market.candles[profile.symbol];
    const close = candles.map((candle) => candle.close);
    const news = market.news.filter(({ symbol }) => symbol === profile.symbol);
    const paid = new Map(
      news.filter((item) => item.perShare).map((item) => [item.day, item.perShare]),
    );
    const recent = candles.map(() => []);
    for (const item of news) {
      for (const items of recent.slice(item.day, item.day + CONFIRMED.days)) items.push(item);
    }
    const worth = [1];
    for (let day = 1; day < days; day += 1) {
      worth.push((worth[day - 1] * (close[day] + (paid.get(day) ?? 0))) / close[day - 1]);
    }
    return { ...profile, candles, close, recent, worth, company: market.companies[profile.symbol] };
  });
  const index = market.candles[INDEX_SYMBOL].map(({ close }) => close);
  return { days, shares, index, news: market.news };
}

const daysOfMoves = ({ close }, passes) =>
  [...close.keys()].filter((day) => day > 0 && passes(close[day] / close[day - 1] - 1));

/** For each daily move over 4%, whether news of the share, its sector or the economy went its way. */
export function explainedMoves({ shares, news }) {
  const told = new Set(
    news.map(({ day, symbol, sector, tone }) => `${day} ${symbol ?? sector} ${tone ?? 'bad'}`),
  );
  return shares.flatMap((share) =>
    daysOfMoves(share, (move) => Math.abs(move) > 0.04).map((day) => {
      const tone = share.close[day] > share.close[day - 1] ? 'good' : 'bad';
      const subjects = [share.symbol, tickerOf(share.symbol).sectorEn, null];
      return Number(subjects.some((subject) => told.has(`${day} ${subject} ${tone}`)));
    }),
  );
}

/** The lead over the index in the 20 days after each +3% day, on twice the usual volume or less. */
export function afterBreakouts({ shares, index, days }, { heavy }) {
  return shares.flatMap((share) =>
    daysOfMoves(share, (move) => move > 0.03)
      .filter((day) => day + 20 < days && share.candles[day].volume >= 2 * share.volume === heavy)
      .map((day) => share.worth[day + 20] / share.worth[day] - index[day + 20] / index[day]),
  );
}
