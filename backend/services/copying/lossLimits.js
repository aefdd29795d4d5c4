import { haltAtLossLimit } from '../../../rules/copying/follows.js';
import { exposureOf } from '../../../rules/copying/holdings.js';
import { losesTooMuch, reachedLossLimit } from '../../../rules/copying/protections/lossLimit.js';
import { Follow } from '../../models/Follow.js';
import { Portfolio } from '../../models/Portfolio.js';
import { groupBy } from '../groupBy.js';
import { changeInBatches } from '../ledger/batches.js';

const GUARDED = { lossLimit: { $gt: 0 }, active: true, pausedBy: { $ne: 'lossLimit' } };

async function haltBatch(desk, followIds, prices) {
  const { session } = desk.storage;
  const guarded = await Follow.collection
    .find({ _id: { $in: followIds }, ...GUARDED }, { session })
    .toArray();
  const follows = guarded.filter((follow) =>
    reachedLossLimit(follow, desk.portfolio(follow.followerId), prices),
  );
  const ids = follows.map((follow) => follow.followerId);
  await desk.storage.loadUnfilled(ids);
  for (const follow of follows) haltAtLossLimit(desk, follow);
  await Follow.collection.updateMany(
    { _id: { $in: follows.map((follow) => follow._id) } },
    { $set: { pausedBy: 'lossLimit' } },
    { session },
  );
  desk.storage.publish('followChanged', { ids });
}

/**
 * Checks every loss limit on every tick. What each follow holds is kept in memory and read again
 * only when its Follower's portfolio or follows change, so a quiet tick asks the database nothing.
 */
export function watchLossLimits(ctx) {
  const { bus, market } = ctx;
  const watched = new Map();
  // The Followers to read again, or null for everyone.
  let changed = null;

  const stops = [
    bus.on('followChanged', ({ ids }) => ids.forEach((id) => changed?.add(id))),
    bus.on(['orderFilled', 'portfolioReset'], ({ ids }) =>
      ids.forEach((id) => watched.has(id) && changed?.add(id)),
    ),
    bus.on('factsMissed', () => (changed = null)),
  ];

  async function load(followerIds) {
    const filter = followerIds ? { ...GUARDED, followerId: { $in: followerIds } } : GUARDED;
    const follows = groupBy(await Follow.collection.find(filter).toArray(), (f) => f.followerId);
    for (const id of followerIds ?? [...watched.keys()]) watched.delete(id);
    // Watched before the portfolio is read, so that a change from now on is not missed.
    for (const id of follows.keys()) watched.set(id, []);

    const portfolios = Portfolio.collection
      .find({ _id: { $in: [...follows.keys()] } })
      .project({ positions: 1, origins: 1 });
    for await (const portfolio of portfolios) {
      const withExposure = ({ _id, followerId, lossLimit }) => ({
        _id,
        followerId,
        lossLimit,
        exposure: exposureOf(portfolio, _id),
      });
      watched.set(portfolio._id, follows.get(portfolio._id).map(withExposure));
    }
  }

  async function refresh() {
    if (changed?.size === 0) return;
    const followerIds = changed && [...changed];
    changed = new Set();
    await load(followerIds).catch((error) => {
      changed = null;
      throw error;
    });
  }

  return {
    async check() {
      await refresh();
      const prices = market.prices();
      const reached = [...watched.values()]
        .flat()
        .filter(({ lossLimit, exposure }) => losesTooMuch(lossLimit, exposure, prices));
      await changeInBatches(
        ctx.ledger,
        reached,
        (follow) => follow.followerId,
        (desk, batch) =>
          haltBatch(
            desk,
            batch.map((follow) => follow._id),
            prices,
          ),
      );
    },
    stop: () => stops.forEach((stop) => stop()),
  };
}
