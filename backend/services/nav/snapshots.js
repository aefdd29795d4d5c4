import { withDividends } from '../../../rules/desk/dividends.js';
import { closeOf } from '../../../rules/roll.js';
import { newId } from '../../models/ids.js';
import { NavSnapshot } from '../../models/NavSnapshot.js';
import { Portfolio } from '../../models/Portfolio.js';

const BATCH_SIZE = 2000;
const VALUED_BY = { cash: 1, epoch: 1, resetAt: 1, positions: 1, origins: 1, stats: 1 };

export const snapshotOf = (portfolio, close) => ({
  _id: newId(),
  portfolioId: portfolio._id,
  epoch: portfolio.epoch,
  ...close,
});

/** Returns the last id of a full batch, after which there may be more. */
async function snapshotBatch(session, afterId, day, payouts) {
  const options = { session, batchSize: BATCH_SIZE + 1 };
  const portfolios = await Portfolio.collection
    .find({ _id: { $gt: afterId } }, { ...options, projection: VALUED_BY })
    .sort({ _id: 1 })
    .limit(BATCH_SIZE)
    .toArray();
  const ids = portfolios.map(({ _id }) => _id);
  const filter = { portfolioId: { $in: ids }, date: day.date };
  const done = new Set(await NavSnapshot.collection.distinct('portfolioId', filter, { session }));

  const snapshots = portfolios.flatMap((portfolio) => {
    const close = !done.has(portfolio._id) && closeOf(withDividends(portfolio, payouts), day);
    return close ? snapshotOf(portfolio, close) : [];
  });
  if (snapshots.length > 0) await NavSnapshot.collection.insertMany(snapshots, { session });
  return ids.length === BATCH_SIZE ? ids.at(-1) : null;
}

/** Stores every portfolio's closing NAV. Run again after a crash, it adds only what is missing. */
export async function snapshotNavs(ctx, day) {
  const { payouts } = ctx.market.state;
  for (let afterId = ''; afterId !== null;) {
    afterId = await ctx.engine.transaction((session) =>
      snapshotBatch(session, afterId, day, payouts),
    );
  }
}
