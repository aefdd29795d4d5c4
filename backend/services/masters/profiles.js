import { masterNotFound } from '../../../rules/masters/eligibility.js';
import { YEAR_DAYS } from '../../../rules/masters/periods.js';
import { TRADES_SHOWN, masterDetailView, ownStandingView } from '../../../rules/views/masters.js';
import { Trade } from '../../models/Trade.js';
import { requirePortfolio } from '../ledger/portfolios.js';
import { readNavSeries } from '../nav/history.js';
import { translatorFor } from '../translate.js';

/** Newest first. Older epochs are dropped here: in the query, that would read every one of them. */
export async function latestTrades({ _id, epoch }, limit, projection) {
  const options = { sort: { seq: -1 }, limit, batchSize: 500, projection };
  const trades = await Trade.collection.find({ portfolioId: _id }, options).toArray();
  return trades.filter((trade) => trade.epoch === epoch);
}

export async function readMaster(ctx, id, locale) {
  const place = await ctx.ranking.placeOf(id);
  if (!place.standing) throw masterNotFound();
  const { portfolio } = place.standing.master;

  const [series, closes, trades] = await Promise.all([
    readNavSeries(ctx, portfolio, YEAR_DAYS),
    ctx.dailyCloses(),
    latestTrades(portfolio, TRADES_SHOWN),
  ]);
  const t = translatorFor(locale);
  return masterDetailView(place, { series, closes, trades, market: ctx.market, locale, t });
}

export async function readOwnStanding(ctx, id, query, locale) {
  const [place, portfolio] = await Promise.all([
    ctx.ranking.placeOf(id, query),
    requirePortfolio(id),
  ]);
  return ownStandingView(place, { portfolio, now: ctx.market.now(), locale });
}
