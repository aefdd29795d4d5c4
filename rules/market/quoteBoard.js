// The answers to `GET /quotes`. `market` is `{state, calendar, now(), quote(symbol)}`.
import { companyView } from '../views/news.js';
import { indexView, marketView, quoteDetailView, quoteView } from '../views/market.js';
import { filterQuotes } from './filters.js';

const statusOf = ({ state, calendar, now }) =>
  marketView({ calendar, at: state.at, now: now(), newsCount: state.newsCount });

export const quoteListOf = (market, filters = {}) => ({
  items: filterQuotes(market.state.quotes.map(quoteView), filters),
  index: indexView(market.state.index),
  market: statusOf(market),
});

export function quoteDetailOf(market, symbol, locale) {
  const [quote, company] = [market.quote(symbol), market.state.companies[symbol]];
  return {
    ...quoteDetailView(quote),
    usualVolume: company.usualVolume,
    company: companyView(company, quote, locale),
    market: statusOf(market),
  };
}
