import { guardLossLimit, lossLimitIsDue } from '../../../rules/copying/protections/lossLimit.js';
import { withDividends } from '../../../rules/desk/dividends.js';
import { Follow } from '../../models/Follow.js';
import { Portfolio } from '../../models/Portfolio.js';
import { groupBy } from '../groupBy.js';
import { changeFollows } from './stopFollows.js';

const GUARDED = { lossLimit: { $gt: 0 }, limitActedOn: false };

/**
 * Checks every loss limit on every tick. What each follow holds is kept in memory and read again
 * only when its Follower's portfolio or follows change, so a quiet tick asks the database nothing.
 */
export function watchLossLimits(ctx) {
  const { bus, market } = ctx;
  // A Follower's id → {follows, portfolio}.
  const watched = new Map();
  // The Followers to read again, or null for everyone.
  let changed = null;

  const stops = [
    bus.on('followChanged', ({ ids }) => ids.forEach((id) => changed?.add(id))),
    bus.on('portfolioChanged', ({ ids }) =>
      ids.forEach((id) => watched.has(id) && changed?.add(id)),
    ),
    bus.on('factsMissed', () => (changed = null)),
  ];

  async function load(followerIds) {
    const filter = followerIds ? { ...GUARDED, followerId: { $in: followerIds } } : GUARDED;
    const found = Follow.collection.find(filter).project({ followerId: 1, lossLimit: 1 });
    const followsOf = groupBy(await found.toArray(), (follow) => follow.followerId);
    for (const id of followerIds ?? [...watched.keys()]) watched.delete(id);
    // Watched before the portfolio is read, so that a change from now on is not missed.
    for (const id of followsOf.keys()) watched.set(id, { follows: [] });

    const portfolios = Portfolio.collection
      .find({ _id: { $in: [...followsOf.keys()] } })
      .project({ cash: 1, positions: 1, origins: 1, 'stats.dividends': 1, suspended: 1 });
    for await (const portfolio of portfolios) {
      watched.set(portfolio._id, { follows: followsOf.get(portfolio._id), portfolio });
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
      const due = [...watched.values()].flatMap(({ follows, portfolio }) => {
        const paid = withDividends(portfolio, market.state.payouts);
        return follows.filter((follow) => lossLimitIsDue(follow, paid, prices));
      });
      await changeFollows(ctx.ledger, due, (desk, follow) => guardLossLimit(desk, follow, prices));
    },
    stop: () => stops.forEach((stop) => stop()),
  };
}
