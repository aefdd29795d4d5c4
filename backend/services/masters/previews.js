import { serialize } from 'node:v8';
import { LRUCache } from 'lru-cache';
import { navOf } from '../../../rules/desk/portfolio.js';
import { TRADES_REPLAYED } from '../../../rules/masters/preview.js';
import { WINDOW_DAYS, lastDays } from '../../../rules/masters/periods.js';
import { CashRecord } from '../../models/CashRecord.js';
import { runHeavy } from '../heavyWork.js';
import { requirePortfolio } from '../ledger/portfolios.js';
import { requireMaster } from './membership.js';
import { latestTrades } from './profiles.js';

const WORKER = new URL('./previewWorker.js', import.meta.url);
const REPLAYED_FIELDS = 'seq epoch at symbol side qty price fee positionBefore'.split(' ');
const projection = { _id: 0, ...Object.fromEntries(REPLAYED_FIELDS.map((field) => [field, 1])) };
// A quarter brings about 25.
const DIVIDENDS_READ = 200;

async function packPast(ctx, master) {
  const [trades, dividends, year] = await Promise.all([
    latestTrades(master, TRADES_REPLAYED, projection),
    CashRecord.collection
      .find({ portfolioId: master._id, kind: 'dividend' })
      .sort({ seq: -1 })
      .limit(DIVIDENDS_READ)
      .toArray(),
    ctx.dailyCloses(),
  ]);
  const closes = lastDays(year, ctx.market.now(), WINDOW_DAYS).map(({ at, prices }) => ({
    at,
    prices,
  }));
  return serialize({ master, trades, dividends, closes });
}

// A Master's past is read once for each trade of theirs, and kept as bytes, which cost this thread
// next to nothing to hand to another.
const packedPasts = new LRUCache({
  maxSize: 16 * 2 ** 20,
  sizeCalculation: (bytes) => bytes.length,
  ignoreFetchAbort: true,
  fetchMethod: (key, stale, { context }) => packPast(...context),
});

export async function previewFollow(ctx, viewerId, masterId, terms) {
  const { market } = ctx;
  const [master, viewer] = await Promise.all([
    requireMaster(ctx, masterId),
    requirePortfolio(viewerId),
  ]);
  const key = [masterId, master.epoch, master.stats.fills, master.cash, +market.state.dayEndsAt];
  return runHeavy(WORKER, {
    packedPast: await packedPasts.fetch(key.join(), { context: [ctx, master] }),
    market: { now: market.now(), prices: market.prices(), hours: market.calendar.hours },
    viewerNav: navOf(viewer, market.prices()),
    terms,
  });
}
