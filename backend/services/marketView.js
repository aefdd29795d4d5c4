import { calendarFor } from '../../rules/calendar.js';
import { MarketState, MARKET_ID } from '../models/MarketState.js';
import { unpackMarket, WITHOUT_HIDDEN } from './market/packedMarket.js';
import { createMarketClock } from './marketClock.js';

export const pricesOf = (quotes) =>
  Object.fromEntries(quotes.map(({ symbol, last }) => [symbol, last]));

/** The newest published tick and the market's clock, as every process holds them in memory. */
export async function createMarketView({ config, bus, log }) {
  const calendar = calendarFor(config.marketHours);
  const clock = config.marketMode === 'live' ? createMarketClock(log) : null;
  let stored;
  let quoteBySymbol = new Map();
  let prices = {};

  const market = {
    calendar,
    state: null,
    seq: 0,
    now: () => clock?.now() ?? market.state.now,
    quote: (symbol) => quoteBySymbol.get(symbol),
    quotes: () => market.state.quotes,
    prices: () => prices,
    isReady: () => market.state?.ready === true,
    isOpen: () => calendar.isOpen(market.now()),
    isStale: () => calendar.isStale(market.state.at, market.now()),
    reload,
  };

  function accept(document) {
    if (!document || document.version <= stored?.version) return;
    stored = document;
    for (const name in WITHOUT_HIDDEN) delete stored[name];
    const state = unpackMarket(stored);
    quoteBySymbol = new Map(state.quotes.map((quote) => [quote.symbol, quote]));
    prices = pricesOf(state.quotes);
    Object.assign(market, { state, seq: state.seq });
    clock?.follow(+state.now);
    bus.tellHere('marketMoved', state);
  }

  async function reload() {
    accept(await MarketState.collection.findOne({ _id: MARKET_ID }));
  }

  const catchUp = () => reload().catch((err) => log.warn({ err }, 'The market did not reload'));

  bus.on('marketStored', (fields) => {
    if (fields.version > (stored?.version ?? 0) + 1) catchUp();
    else accept({ ...stored, ...fields });
  });
  bus.on('factsMissed', catchUp);
  await reload();
  return market;
}
