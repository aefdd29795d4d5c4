import { translatorFor } from '../../backend/services/translate.js';
import { requireOtherPerson, reviseFollow, startFollow } from '../../rules/copying/follows.js';
import { mirrorHoldings } from '../../rules/copying/mirror.js';
import { followersView, followView } from '../../rules/views/follows.js';
import { storeFollow, unfollow } from '../copying.js';
import { change, findOne, newestFirst, requireOne, where } from '../world.js';
import { listAlerts } from './alerts.js';
import { requireMaster } from './masters.js';

const ownFollow = (world, { user, params }) =>
  requireOne(world.follows, { _id: params.id, followerId: user.id }, 'followNotFound');

const present = (world, follow, { locale }) =>
  followView(follow, {
    master: world.profiles.get(follow.masterId),
    portfolio: world.portfolios.get(follow.followerId),
    prices: world.market.prices(),
    translate: translatorFor(locale),
  });

export default {
  'post /follows'(world, call) {
    const { masterId, settings, mirror } = call.body;
    const pair = { followerId: call.user.id, masterId };
    requireOtherPerson(pair.followerId, masterId);
    const master = requireMaster(world, masterId);
    const prices = world.market.prices();
    const earlier = findOne(world.follows, pair);

    const follow = change(world, (desk) => {
      const started = startFollow(desk, { ...pair, settings, earlier, prices });
      return { ...started, mirrored: mirror ? mirrorHoldings(desk, started, master, prices) : [] };
    });
    return present(world, storeFollow(world, follow), call);
  },

  'get /follows': (world, call) =>
    newestFirst(where(world.follows, { followerId: call.user.id }), call.query, (follow) =>
      present(world, follow, call),
    ),

  'get /follows/:id': (world, call) => present(world, ownFollow(world, call), call),

  'get /follows/:id/alerts': (world, call) =>
    listAlerts(world, call, { followId: ownFollow(world, call)._id }),

  'patch /follows/:id'(world, call) {
    const follow = ownFollow(world, call);
    if (call.body.active && !follow.active) requireMaster(world, follow.masterId);
    const prices = world.market.prices();
    const revised = change(world, (desk) => reviseFollow(desk, follow, call.body, prices));
    return present(world, storeFollow(world, revised), call);
  },

  'delete /follows/:id'(world, call) {
    const sell = call.query.shares === 'sell';
    const sells = change(world, (desk) => unfollow(world, desk, ownFollow(world, call), { sell }));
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
