import jobs from './jobs/index.js';
import { createBus } from './services/bus.js';
import { storeFollows } from './services/copying/followStore.js';
import { startEngine } from './services/engine/engine.js';
import { createFeed } from './services/feed/feed.js';
import { createLanes } from './services/ledger/lanes.js';
import { createLedger } from './services/ledger/ledger.js';
import { createCharts } from './services/market/charts.js';
import { createQuoteBoard } from './services/market/quoteBoard.js';
import { createMarketView } from './services/marketView.js';
import { createDailyCloses } from './services/masters/dailyCloses.js';
import { createMasterNames } from './services/masters/names.js';
import { createRanking } from './services/masters/ranking.js';
import { createOrderIntake } from './services/orders/intake.js';
import { createModels } from './services/strategies/models.js';
import { keepTallies } from '../rules/tournaments/tallies.js';

/** The parts that one process keeps. Services take this as their first argument. */
export async function createContext(config, log) {
  const ctx = { config, log };
  ctx.bus = await createBus(ctx);
  ctx.market = await createMarketView(ctx);
  ctx.quoteBoard = createQuoteBoard(ctx);
  ctx.charts = createCharts(ctx);
  ctx.lanes = createLanes(ctx);
  ctx.ledger = await createLedger(ctx);
  ctx.ledger.onWrite(keepTallies);
  ctx.ledger.onWrite((desk) => storeFollows(ctx, desk));
  ctx.placeOrder = createOrderIntake(ctx);
  ctx.readMasters = createMasterNames(ctx);
  ctx.feed = createFeed(ctx);
  ctx.dailyCloses = createDailyCloses(ctx);
  ctx.ranking = createRanking(ctx);
  ctx.models = createModels(ctx);

  // Last, since its jobs use all of the above.
  const engine = config.role === 'api' ? null : await startEngine(ctx, jobs);

  ctx.close = async () => {
    ctx.feed.close();
    await engine?.stop();
    await ctx.models.close();
    await ctx.lanes.close();
    await ctx.bus.close();
  };
  return ctx;
}
