import { TRADES_REPLAYED, previewOf } from '../../../rules/masters/preview.js';
import { requirePortfolio } from '../ledger/portfolios.js';
import { requireMaster } from './membership.js';
import { latestTrades } from './profiles.js';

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
