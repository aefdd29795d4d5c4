import { calendarFor } from '../../rules/calendar.js';
import { MarketState, MARKET_ID } from '../models/MarketState.js';
import { createMarketClock } from './marketClock.js';

/** The newest published tick and the market's clock, as every process holds them in memory. */
export async function createMarketView({ config, bus, log }) {
  const calendar = calendarFor(config.marketHours);
  const clock = config.marketMode === 'live' ? createMarketClock(log) : null;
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

  function accept(state) {
    if (!state || state.version <= market.state?.version) return;
    quoteBySymbol = new Map(state.quotes.map((quote) => [quote.symbol, quote]));
    prices = Object.fromEntries(state.quotes.map(({ symbol, last }) => [symbol, last]));
    Object.assign(market, { state, seq: state.seq });
    clock?.follow(+state.now);
  }

  async function reload() {
    accept(await MarketState.collection.findOne({ _id: MARKET_ID }, { projection: { hidden: 0 } }));
  }

  bus.on('marketMoved', accept);
  bus.on('factsMissed', () =>
    reload().catch((err) => log.warn({ err }, 'The market did not reload')),
  );
  await reload();
  return market;
}
