// What the market tells a user unasked. A notice is `{kind, params}`; its text is `notices.<kind>`.
import { bangkok } from '../calendar.js';
import { bahtText } from '../money.js';
import { highWaterOf, stopPriceOf } from '../orders/conditions.js';
import { SYMBOLS } from '../tickers.js';
import { markedQuote } from '../views/orders.js';
import { comingEvents } from './companies.js';
import { headlineOf } from './headlines.js';
import { PROFILES } from './parameters.js';

/** How many daily sigmas a share may fall by itself before its XD day opens. */
const DAY_OF_BAD_LUCK = 2;

export const isWorthTelling = ({ kind }) => ['results', 'company', 'dividend'].includes(kind);

/** Holders hear of a dividend when it is paid to them, so its news goes to watchers alone. */
export function readersOf({ kind }, { holders, watchers }) {
  if (kind !== 'dividend') return [...new Set([...holders, ...watchers])];
  const paid = new Set(holders);
  return watchers.filter((id) => !paid.has(id));
}

export const noticeOfNews = (item) => ({
  kind: 'news',
  params: {
    symbol: item.symbol,
    tone: item.tone,
    headline: { en: headlineOf(item, 'en'), th: headlineOf(item, 'th') },
  },
});

/** The dividends that go XD at the opening after `today`, as `{symbol, perShare, at}`. */
export function dividendsOfTomorrow({ state, calendar }, today) {
  const at = calendar.dayStart(calendar.dayEnd(today));
  return comingEvents(state.companies)
    .filter(({ kind, date }) => kind === 'dividend' && date <= calendar.tradingDate(at))
    .map(({ symbol, perShare }) => ({ symbol, perShare, at }));
}

/** A warning for a stop that one of those drops may reach, or null. */
export function warningOfDividend(order, market, dividends) {
  const { symbol, perShare, at } = dividends.find((each) => each.symbol === order.symbol) ?? {};
  const isStanding = order.status === 'waiting' && (order.expiresAt ?? Infinity) > at;
  if (!isStanding || order.side !== 'sell') return null;
  const quote = markedQuote(market, symbol);
  const stop = stopPriceOf(order, highWaterOf(order, quote));
  const { sigma } = PROFILES[SYMBOLS.indexOf(symbol)];
  if (!(stop >= quote.last * (1 - DAY_OF_BAD_LUCK * sigma) - perShare)) return null;
  const when = bangkok(at).format('D/M HH:mm');
  return {
    kind: 'stopNearDividend',
    params: {
      orderId: order._id,
      symbol,
      when,
      perShare: bahtText(perShare),
      stop: bahtText(stop),
    },
  };
}
