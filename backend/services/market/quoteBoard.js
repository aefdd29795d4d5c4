import { filterQuotes } from '../../../rules/market/filters.js';
import { indexView, marketView, quoteDetailView, quoteView } from '../../../rules/views/market.js';

const LATE_TICK_MS = 2000;

/** The answers to `GET /quotes`, from memory. The whole list is serialised once a tick. */
export function createQuoteBoard({ market }) {
  let kept = {};

  // Also made anew each second without a tick, since that is how prices go stale.
  function current() {
    const { state, calendar } = market;
    const now = market.now();
    const second = Math.floor(now / 1000);
    if (kept.state !== state || (second !== kept.second && now - state.at > LATE_TICK_MS)) {
      const list = {
        items: state.quotes.map(quoteView),
        index: indexView(state.index),
        market: marketView({ calendar, at: state.at, now }),
      };
      kept = { state, second, list, json: Buffer.from(JSON.stringify(list)) };
    }
    return kept;
  }

  return {
    list(filters) {
      const { list, json } = current();
      const filtered = Object.values(filters).some((value) => value !== undefined);
      return filtered ? { ...list, items: filterQuotes(list.items, filters) } : json;
    },
    detail: (symbol) => ({
      ...quoteDetailView(market.quote(symbol)),
      market: current().list.market,
    }),
  };
}
