import {
  compareFollow,
  isTradeOf,
  spanOf,
  TRADES_COMPARED,
} from '../../rules/copying/comparison.js';
import { endFollow } from '../../rules/copying/ending.js';
import { requireOtherPerson, reviseFollow, startFollow } from '../../rules/copying/follows.js';
import { moveFunds } from '../../rules/copying/funds.js';
import { buyTheSame } from '../../rules/copying/handCopy.js';
import { marketFor } from '../../rules/copying/marks.js';
import {
  comparisonView,
  followersView,
  followView,
  masterHoldingsView,
  pastProfitOf,
} from '../../rules/views/follows.js';
import { orderView } from '../../rules/views/orders.js';
import { dailyCloses } from '../navs.js';
import { change, findOne, newestFirst, requireOne, where } from '../world.js';
import { listAlerts } from './alerts.js';
import { requireMaster } from './masters.js';

function ownFollow(world, { user, params }, { orPast } = {}) {
  const follows = orPast ? [...world.follows, ...world.pastFollows] : world.follows;
  return requireOne(follows, { _id: params.id, followerId: user.id }, 'followNotFound');
}

const anyFollow = (world, call) => ownFollow(world, call, { orPast: true });

const followerOf = (world, { user, locale, translate }) => ({
  portfolio: world.portfolios.get(user.id),
  orders: where(world.orders, { portfolioId: user.id, source: 'copy' }),
  prices: world.market.prices(),
  locale,
  translate,
});

const present = (world, follow, call) =>
  followView(follow, { ...followerOf(world, call), master: world.profiles.get(follow.masterId) });

/** Runs `work(desk, follow, {master, market})` on the follow that the call names. */
function changeFollow(world, call, work) {
  const follow = ownFollow(world, call);
  const facts = { master: world.portfolios.get(follow.masterId), market: marketFor(world.market) };
  return change(world, (desk) => work(desk, follow, facts));
}

function comparisonOf(world, follow) {
  const { followerId, masterId } = follow;
  const [follower, master] = [followerId, masterId].map((id) => world.portfolios.get(id));
  const { start, end } = spanOf(follow, { follower, master, market: world.market });
  const tradesOf = (portfolioId, from, to, counts = Boolean) =>
    where(world.trades, { portfolioId })
      .filter((trade) => trade.seq > from?.seq && trade.seq <= to?.seq && counts(trade))
      .slice(-TRADES_COMPARED);
  return compareFollow(follow, {
    ...{ start, end, follower, closes: dailyCloses(world) },
    ownSnapshots: where(world.snapshots, { portfolioId: followerId }),
    masterSnapshots: where(world.snapshots, { portfolioId: masterId }),
    ownTrades: tradesOf(followerId, start, end, (trade) => isTradeOf(follow, trade)),
    masterTrades: tradesOf(masterId, start.master, end.master),
  });
}

export default {
  'post /follows'(world, call) {
    const { masterId, settings, mirror } = call.body;
    const followerId = call.user.id;
    requireOtherPerson(followerId, masterId);
    const master = requireMaster(world, masterId);
    const earlier = findOne(world.follows, { followerId, masterId });
    const market = marketFor(world.market);
    const follow = change(world, (desk) =>
      startFollow(desk, { followerId, master, settings, mirror, earlier, market }),
    );
    return present(world, follow, call);
  },

  'get /follows'(world, call) {
    const { user, query } = call;
    const past = query.status === 'past';
    const follows = where(past ? world.pastFollows : world.follows, { followerId: user.id });
    const page = newestFirst(follows, query, (follow) => present(world, follow, call));
    if (!past) return page;
    return { ...page, profit: pastProfitOf(world.portfolios.get(user.id), world.market.prices()) };
  },

  'get /follows/:id': (world, call) =>
    present(world, ownFollow(world, call, { orPast: call.query.status === 'any' }), call),

  'get /follows/:id/comparison': (world, call) =>
    comparisonView(comparisonOf(world, anyFollow(world, call))),

  'get /follows/:id/holdings'(world, call) {
    const follow = anyFollow(world, call);
    const master = world.portfolios.get(follow.masterId);
    return masterHoldingsView(follow, { ...followerOf(world, call), master });
  },

  'post /follows/:id/buys'(world, call) {
    const order = changeFollow(world, call, (desk, follow, { master, market }) =>
      buyTheSame(desk, { follow, master, edits: call.body, prices: market.prices }),
    );
    return orderView(order, world.market, call.translate);
  },

  'post /follows/:id/funds'(world, call) {
    const funded = changeFollow(world, call, (desk, follow, facts) =>
      moveFunds(desk, follow, call.body.amountThb, facts),
    );
    return present(world, funded, call);
  },

  'get /follows/:id/alerts': (world, call) =>
    listAlerts(world, call, { followId: anyFollow(world, call)._id }),

  'patch /follows/:id'(world, call) {
    const revised = changeFollow(world, call, (desk, follow, facts) => {
      if (call.body.active && !follow.active) requireMaster(world, follow.masterId);
      return reviseFollow(desk, follow, call.body, facts);
    });
    return present(world, revised, call);
  },

  'delete /follows/:id'(world, call) {
    const sell = call.query.shares === 'sell';
    const sells = changeFollow(world, call, (desk, follow) => endFollow(desk, follow, { sell }));
    return { ok: true, orderIds: sells.map((order) => order._id) };
  },

  'get /followers': (world, { user }) =>
    followersView({
      changes: where(world.followerDays, { masterId: user.id }),
      totals: world.copyTotals.get(user.id),
      prices: world.market.prices(),
      now: world.market.now(),
    }),
};
