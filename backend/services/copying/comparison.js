import { compareFollow, spanOf, TRADES_COMPARED } from '../../../rules/copying/comparison.js';
import { comparisonView } from '../../../rules/views/follows.js';
import { NavSnapshot } from '../../models/NavSnapshot.js';
import { Trade } from '../../models/Trade.js';
import { stillThere } from '../ledger/portfolios.js';
import { readPortfolio } from './followStore.js';

const TRADE_FIELDS =
  'portfolioId orderId tickSeq symbol side qty price positionBefore sourceRef origin lots';

async function newestTrades(portfolioId, from, to, filter) {
  if (!from || !to) return [];
  const trades = await Trade.find({ portfolioId, seq: { $gt: from.seq, $lte: to.seq }, ...filter })
    .select(`-_id ${TRADE_FIELDS}`)
    .sort({ seq: -1 })
    .limit(TRADES_COMPARED)
    // In parts, so that other requests get their turn between them.
    .batchSize(250)
    .lean();
  return trades.reverse();
}

export async function readComparison(ctx, follow) {
  const { _id, followerId, masterId } = follow;
  const [follower, master, closes] = await Promise.all([
    readPortfolio(ctx, followerId).then(stillThere),
    readPortfolio(ctx, masterId),
    ctx.dailyCloses(),
  ]);
  const span = spanOf(follow, { follower, master, market: ctx.market });
  const { start, end } = span;

  const date = { $gte: [start.date, closes[0]?.date ?? ''].sort().at(-1), $lt: end.date };
  const snapshotsOf = (portfolioId) => NavSnapshot.collection.find({ portfolioId, date }).toArray();
  const [ownSnapshots, masterSnapshots, ownTrades, masterTrades] = await Promise.all([
    snapshotsOf(followerId),
    snapshotsOf(masterId),
    newestTrades(followerId, start, end, { $or: [{ origin: _id }, { 'lots.origin': _id }] }),
    newestTrades(masterId, start.master, end.master),
  ]);
  const facts = { follower, closes, ownSnapshots, masterSnapshots, ownTrades, masterTrades };
  return comparisonView(compareFollow(follow, { ...span, ...facts }));
}
