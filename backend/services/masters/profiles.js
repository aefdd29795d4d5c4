import { DAY } from '../../../rules/calendar.js';
import { navOf } from '../../../rules/desk/portfolio.js';
import { masterProgress } from '../../../rules/masters/eligibility.js';
import { previewCopying } from '../../../rules/masters/preview.js';
import { WINDOW_DAYS } from '../../../rules/masters/record.js';
import { masterDetailView, masterView, previewView } from '../../../rules/views/masters.js';
import { SimulatedMaster } from '../../models/SimulatedMaster.js';
import { Trade } from '../../models/Trade.js';
import { requirePortfolio } from '../ledger/portfolios.js';
import { readNavSeries } from '../nav/history.js';
import { masterNotFound, requireMaster } from './membership.js';

export const TRADES_SHOWN = 20;
const TRADES_REPLAYED = 2000;

/** Newest first. Older epochs are dropped here: in the query, that would read every one of them. */
async function latestTrades({ _id, epoch }, limit) {
  const options = { sort: { seq: -1 }, limit, batchSize: limit };
  const trades = await Trade.collection.find({ portfolioId: _id }, options).toArray();
  return trades.filter((trade) => trade.epoch === epoch);
}

export async function readMaster(ctx, id) {
  const { market } = ctx;
  const { standing, rank } = await ctx.ranking.placeOf(id);
  if (!standing) throw masterNotFound();
  const { portfolio, profile } = standing.master;

  const [series, closes, trades, bot] = await Promise.all([
    readNavSeries(ctx, portfolio, 365),
    ctx.dailyCloses(),
    latestTrades(portfolio, TRADES_SHOWN),
    profile.simulated && SimulatedMaster.collection.findOne({ _id: id }),
  ]);
  const indexCloses = [...closes, { date: series.at(-1).date, level: market.state.index.last }];
  const style = bot?.style ?? null;
  return masterDetailView(standing, rank, { series, indexCloses, trades, style, market });
}

/** The user's own card: their progress, and their row once they are ranked. */
export async function ownStandingOf(ctx, portfolio, sort) {
  const { standing, rank, total } = await ctx.ranking.placeOf(portfolio._id, sort);
  return {
    ...masterProgress({ portfolio, now: ctx.market.now() }),
    total,
    master: standing ? masterView(standing, rank) : null,
  };
}

export const readOwnStanding = async (ctx, id, sort) =>
  ownStandingOf(ctx, await requirePortfolio(id), sort);

export async function previewFollow(ctx, viewerId, masterId, settings) {
  const [master, viewer] = await Promise.all([
    requireMaster(ctx, masterId),
    requirePortfolio(viewerId),
  ]);
  const [trades, closes] = await Promise.all([
    latestTrades(master, TRADES_REPLAYED),
    ctx.dailyCloses(),
  ]);
  return previewOf(ctx.market, { master, viewer, trades, closes, settings });
}

/** Replays the Master's last 90 days for a Follower who began with the viewer's NAV in cash. */
export function previewOf(market, { master, viewer, trades, closes, settings }) {
  const now = market.now();
  const recordStart = trades.length === TRADES_REPLAYED ? trades.at(-1).at : master.resetAt;
  const startAt = new Date(Math.max(now - WINDOW_DAYS * DAY, recordStart));

  const result = previewCopying({
    settings,
    startAt,
    startCash: navOf(viewer, market.prices()),
    trades: trades.filter(({ at }) => at >= startAt).reverse(),
    days: [...closes.filter(({ at }) => at > startAt), { at: now, prices: market.prices() }],
    calendar: market.calendar,
  });
  return previewView(result, Math.max(1, Math.floor((now - startAt) / DAY)));
}
