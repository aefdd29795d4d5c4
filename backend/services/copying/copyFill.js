import { copyKeysOf, isFollowing } from '../../../rules/copying/alerts.js';
import { autoCopy } from '../../../rules/copying/placeCopy.js';
import { Alert } from '../../models/Alert.js';
import { Follow } from '../../models/Follow.js';
import { groupBy } from '../groupBy.js';

async function writeNotes({ session, publish }, { tradeId }, skips) {
  if (skips.length === 0) return;
  const ownersOf = (group) => group.map((skip) => skip.followerId);
  const updates = [...groupBy(skips, (skip) => skip.note)].map(([note, group]) => ({
    updateMany: {
      filter: { followerId: { $in: ownersOf(group) }, tradeId },
      update: { $set: { note } },
    },
  }));
  await Alert.collection.bulkWrite(updates, { session });
  publish('alertChanged', { ids: ownersOf(skips) });
}

/** Returns the Followers whose sell has to wait for an earlier buy. */
const copyFor = (ctx, signal, followerIds) =>
  ctx.ledger.change(followerIds, async (desk) => {
    // Read now, and not when the alert was written, so that a pause or an unfollow since counts.
    const follows = await Follow.collection
      .find(
        { followerId: { $in: followerIds }, masterId: signal.masterId },
        { session: desk.storage.session },
      )
      .project({ mirrored: 0, createdAt: 0, stopReason: 0, sellOnLossLimit: 0 })
      .hint({ followerId: 1, masterId: 1 })
      .batchSize(followerIds.length + 1)
      .toArray();
    const keyed = groupBy(
      await desk.storage.findByKeys(followerIds, copyKeysOf(signal)),
      (order) => order.portfolioId,
    );
    const withOrders = followerIds.filter((id) => desk.portfolio(id)?.unfilled > 0);
    if (withOrders.length > 0) await desk.storage.loadUnfilled(withOrders);

    const prices = ctx.market.prices();
    const outcomes = follows
      .filter((follow) => isFollowing(follow, signal) && follow.mode === 'auto')
      .map((follow) => {
        const { followerId } = follow;
        const keyedOrders = keyed.get(followerId) ?? [];
        return { followerId, ...autoCopy(desk, { follow, signal, keyedOrders, prices }) };
      });

    await writeNotes(
      desk.storage,
      signal,
      outcomes.filter(({ note }) => note),
    );
    return outcomes.filter(({ waits }) => waits).map(({ followerId }) => followerId);
  });

/** The task that places one fill's automatic copies for a batch of one lane's Followers. */
export async function copyFill(ctx, { payload: { signal, followerIds } }) {
  const waiting = await copyFor(ctx, signal, followerIds);
  if (waiting.length === 0) return undefined;

  // Their buys may be settling on this very tick, which saves them waiting for the next.
  await ctx.engine.settled();
  return (await copyFor(ctx, signal, waiting)).length > 0 ? 'wait' : undefined;
}
