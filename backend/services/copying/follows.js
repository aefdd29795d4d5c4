import { endFollow } from '../../../rules/copying/ending.js';
import { requireOtherPerson, reviseFollow, startFollow } from '../../../rules/copying/follows.js';
import { moveFunds } from '../../../rules/copying/funds.js';
import { buyTheSame } from '../../../rules/copying/handCopy.js';
import { marketFor } from '../../../rules/copying/marks.js';
import { isMaster } from '../../../rules/masters/eligibility.js';
import { Follow } from '../../models/Follow.js';
import { stillThere } from '../ledger/portfolios.js';
import { requireMaster } from '../masters/membership.js';
import { readPortfolio, requireFollow } from './followStore.js';
import { stopFollowsOn } from './stopFollows.js';

/** A ledger change on one Follower's portfolio, with their unfilled orders on the desk. */
export const changeFollower = (ledger, followerId, work) =>
  ledger.change(followerId, async (desk) => {
    const portfolio = stillThere(desk.portfolio(followerId));
    if (portfolio.unfilled > 0) await desk.storage.loadUnfilled(followerId);
    return work(desk);
  });

/** Runs `work(desk, follow, {master, market})` on one of a user's follows. */
const changeFollow = (ctx, followerId, id, work) =>
  changeFollower(ctx.ledger, followerId, async (desk) => {
    const follow = await requireFollow(followerId, id, desk.storage);
    const master = await readPortfolio(ctx, follow.masterId);
    return work(desk, follow, { master, market: marketFor(ctx.market) });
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
  const latest = await readPortfolio(ctx, masterId);
  if (!latest || !isMaster(latest, ctx.market.now())) {
    const reason = latest ? 'optedOut' : 'deleted';
    await ctx.ledger.change(masterId, (desk) => stopFollowsOn(desk, masterId, reason));
  }
  return follow;
}

export function createFollow(ctx, followerId, { masterId, settings, mirror }) {
  requireOtherPerson(followerId, masterId);
  return withMaster(ctx, masterId, (checked) =>
    changeFollower(ctx.ledger, followerId, async (desk) => {
      const { session } = desk.storage;
      const earlier = await Follow.collection.findOne({ followerId, masterId }, { session });
      // Read again after the wait for the lane, so that no fill falls between holdings and alerts.
      const master = (await readPortfolio(ctx, masterId)) ?? checked;
      const market = marketFor(ctx.market);
      return startFollow(desk, { followerId, master, settings, mirror, earlier, market });
    }),
  );
}

export async function updateFollow(ctx, followerId, id, changes) {
  const stored = await requireFollow(followerId, id);
  const revise = (checked) =>
    changeFollow(ctx, followerId, id, (desk, follow, { market }) => {
      // Only a restart has checked that the Master is still one.
      const active = changes.active && !checked ? undefined : changes.active;
      return reviseFollow(desk, follow, { ...changes, active }, { master: checked, market });
    });
  return changes.active && !stored.active ? withMaster(ctx, stored.masterId, revise) : revise();
}

export const changeFunds = (ctx, followerId, id, amount) =>
  changeFollow(ctx, followerId, id, (desk, follow, facts) =>
    moveFunds(desk, follow, amount, facts),
  );

/** Returns the order. */
export const buyMastersHolding = (ctx, followerId, id, edits) =>
  changeFollow(ctx, followerId, id, (desk, follow, { master, market }) =>
    buyTheSame(desk, { follow, master, edits, prices: market.prices }),
  );

/** Returns the orders that sell the copied shares, if that was asked for. */
export const removeFollow = (ctx, followerId, id, { sell }) =>
  changeFollower(ctx.ledger, followerId, async (desk) =>
    endFollow(desk, await requireFollow(followerId, id, desk.storage), { sell }),
  );
