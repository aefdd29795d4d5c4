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
import { welcomeFollower } from '../masters/bots/welcome.js';
import { requireMaster } from '../masters/membership.js';
import { requireFollow, storeFollow } from './followStore.js';
import { stopFollowsOn } from './stopFollows.js';

/** A ledger change on one Follower's portfolio, with their unfilled orders on the desk. */
export const changeFollower = (ledger, followerId, work) =>
  ledger.change(followerId, async (unit) => {
    const portfolio = stillThere(unit.portfolio(followerId));
    if (portfolio.unfilled > 0) await unit.loadUnfilled(followerId);
    return work(unit);
  });

/** Runs `begin(master)`, which starts a follow, with the Master's fills being passed on. */
async function withMaster(ctx, masterId, begin) {
  const master = await requireMaster(ctx, masterId);
  if (!master.followed) {
    await ctx.ledger.change(masterId, (unit) => {
      if (unit.portfolio(masterId)) unit.touch(masterId).followed = true;
    });
  }
  const follow = await begin(master);

  // A Master who stepped down in the meantime could not stop a follow that was not yet stored.
  const latest = await Portfolio.collection.findOne({ _id: masterId });
  if (!latest || !isMaster(latest, ctx.market.now())) {
    const reason = latest ? 'optedOut' : 'deleted';
    await ctx.ledger.change(masterId, (unit) => stopFollowsOn(unit, masterId, reason));
  }
  return follow;
}

export async function createFollow(ctx, followerId, { masterId, settings, mirror }) {
  requireOtherPerson(followerId, masterId);
  const created = await withMaster(ctx, masterId, (master) =>
    changeFollower(ctx.ledger, followerId, async (unit) => {
      const prices = ctx.market.prices();
      const { session } = unit;
      const earlier = await Follow.collection.findOne({ followerId, masterId }, { session });
      const follow = startFollow(unit, { followerId, masterId, settings, earlier, prices });
      if (mirror) follow.mirrored = mirrorHoldings(unit, follow, master, prices);
      await storeFollow(unit, earlier, follow);
      return follow;
    }),
  );
  await welcomeFollower(ctx, masterId);
  return created;
}

export async function updateFollow(ctx, followerId, id, changes) {
  const stored = await requireFollow(followerId, id);
  const restarts = changes.active && !stored.active;
  const revise = () =>
    changeFollower(ctx.ledger, followerId, async (unit) => {
      const follow = await requireFollow(followerId, id, unit.session);
      // Only a restart has checked that the Master is still one.
      const active = changes.active && !restarts ? undefined : changes.active;
      const revised = reviseFollow(unit, follow, { ...changes, active }, ctx.market.prices());
      await storeFollow(unit, follow, revised);
      return revised;
    });
  return restarts ? withMaster(ctx, stored.masterId, revise) : revise();
}

/** Returns the orders that sell the copied shares, if that was asked for. */
export const removeFollow = (ctx, followerId, id, { sell }) =>
  changeFollower(ctx.ledger, followerId, async (unit) => {
    const follow = await requireFollow(followerId, id, unit.session);
    const sells = endFollow(unit, follow, { sell });
    await storeFollow(unit, follow, null);
    return sells;
  });
