import {
  endFollow,
  requireOtherPerson,
  reviseFollow,
  startFollow,
} from '../../../rules/copying/follows.js';
import { mirrorHoldings } from '../../../rules/copying/mirror.js';
import { isMaster } from '../../../rules/masters/eligibility.js';
import { Follow } from '../../models/Follow.js';
import { Portfolio } from '../../models/Portfolio.js';
import { stillThere } from '../ledger/portfolios.js';
import { requireMaster } from '../masters/membership.js';
import { requireFollow, storeFollow } from './followStore.js';
import { stopFollowsOn } from './stopFollows.js';

/** A ledger change on one Follower's portfolio, with their unfilled orders on the desk. */
export const changeFollower = (ledger, followerId, work) =>
  ledger.change(followerId, async (desk) => {
    const portfolio = stillThere(desk.portfolio(followerId));
    if (portfolio.unfilled > 0) await desk.storage.loadUnfilled(followerId);
    return work(desk);
  });

/** Runs `begin(master)`, which starts a follow, with the Master's fills being passed on. */
async function withMaster(ctx, masterId, begin) {
  const master = await requireMaster(ctx, masterId);
  if (!master.followed) {
    await ctx.ledger.change(masterId, (desk) => {
      if (desk.portfolio(masterId)) desk.touch(masterId).followed = true;
    });
  }
  const follow = await begin(master);

  // A Master who stepped down in the meantime could not stop a follow that was not yet stored.
  const latest = await Portfolio.collection.findOne({ _id: masterId });
  if (!latest || !isMaster(latest, ctx.market.now())) {
    const reason = latest ? 'optedOut' : 'deleted';
    await ctx.ledger.change(masterId, (desk) => stopFollowsOn(desk, masterId, reason));
  }
  return follow;
}

export function createFollow(ctx, followerId, { masterId, settings, mirror }) {
  requireOtherPerson(followerId, masterId);
  return withMaster(ctx, masterId, (master) =>
    changeFollower(ctx.ledger, followerId, async (desk) => {
      const prices = ctx.market.prices();
      const { session } = desk.storage;
      const earlier = await Follow.collection.findOne({ followerId, masterId }, { session });
      const follow = startFollow(desk, { followerId, masterId, settings, earlier, prices });
      if (mirror) follow.mirrored = mirrorHoldings(desk, follow, master, prices);
      await storeFollow(desk, earlier, follow);
      return follow;
    }),
  );
}

export async function updateFollow(ctx, followerId, id, changes) {
  const stored = await requireFollow(followerId, id);
  const restarts = changes.active && !stored.active;
  const revise = () =>
    changeFollower(ctx.ledger, followerId, async (desk) => {
      const follow = await requireFollow(followerId, id, desk.storage.session);
      // Only a restart has checked that the Master is still one.
      const active = changes.active && !restarts ? undefined : changes.active;
      const revised = reviseFollow(desk, follow, { ...changes, active }, ctx.market.prices());
      await storeFollow(desk, follow, revised);
      return revised;
    });
  return restarts ? withMaster(ctx, stored.masterId, revise) : revise();
}

/** Returns the orders that sell the copied shares, if that was asked for. */
export const removeFollow = (ctx, followerId, id, { sell }) =>
  changeFollower(ctx.ledger, followerId, async (desk) => {
    const follow = await requireFollow(followerId, id, desk.storage.session);
    const sells = endFollow(desk, follow, { sell });
    await storeFollow(desk, follow, null);
    return sells;
  });
