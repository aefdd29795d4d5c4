import {
  dividendsOfTomorrow,
  noticeOfNews,
  readersOf,
  warningOfDividend,
} from '../../../rules/market/notices.js';
import { newId } from '../../models/ids.js';
import { Notice } from '../../models/Notice.js';
import { Order } from '../../models/Order.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Task } from '../../models/Task.js';
import { Watchlist } from '../../models/Watchlist.js';

const BATCH = 500;

const idsOf = (Model, filter) =>
  Model.collection
    .find(filter, { projection: { _id: 1 }, batchSize: 10 * BATCH })
    .map(({ _id }) => _id)
    .toArray();

const holdersOf = (symbol) => idsOf(Portfolio, { 'positions.symbol': symbol });

/** The task keeps how far it has got with each batch, so after a crash nobody is told twice. */
async function tellInBatches(ctx, task, profileIds, noticesFor) {
  const untold = profileIds.filter((id) => id > (task.payload.toldUpTo ?? '')).sort();
  for (let start = 0; start < untold.length; start += BATCH) {
    const batch = untold.slice(start, start + BATCH);
    const createdAt = ctx.market.now();
    const notices = (await noticesFor(batch)).map((each) => ({ _id: newId(), ...each, createdAt }));
    if (notices.length === 0) continue;
    await ctx.engine.transaction(async (session, publish) => {
      await Notice.collection.insertMany(notices, { session });
      const progress = { $set: { 'payload.toldUpTo': batch.at(-1) } };
      await Task.collection.updateOne({ _id: task._id }, progress, { session });
      publish('noticeGiven', { ids: notices.map(({ profileId }) => profileId) });
    });
  }
}

export async function tellNews(ctx, task) {
  const { item } = task.payload;
  const holders = await holdersOf(item.symbol);
  const watchers = await idsOf(Watchlist, { symbols: item.symbol });
  const notice = noticeOfNews(item);
  await tellInBatches(ctx, task, readersOf(item, { holders, watchers }), (ids) =>
    ids.map((profileId) => ({ profileId, ...notice })),
  );
}

export async function warnStops(ctx, task) {
  // A scripted market pays only what its steps give, so its calendar warns of nothing.
  if (ctx.config.marketMode !== 'live') return;
  const dividends = dividendsOfTomorrow(ctx.market, task.payload.openedAt);
  const symbol = { $in: dividends.map((dividend) => dividend.symbol) };
  await tellInBatches(ctx, task, await holdersOf(symbol), async (ids) => {
    const waiting = await Order.collection
      .find({ portfolioId: { $in: ids }, symbol, status: 'waiting' })
      .toArray();
    return waiting.flatMap((order) => {
      const warning = warningOfDividend(order, ctx.market, dividends);
      return warning ? [{ profileId: order.portfolioId, ...warning }] : [];
    });
  });
}
