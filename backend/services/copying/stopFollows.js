import { endFollow, tellMasterGone } from '../../../rules/copying/follows.js';
import { Alert } from '../../models/Alert.js';
import { Follow } from '../../models/Follow.js';
import { Notice } from '../../models/Notice.js';
import { changeInBatches } from '../ledger/batches.js';
import { countFollowers, forgetFollowerCounts } from './followerCounts.js';
import { storeFollow } from './followStore.js';

/**
 * Stops every follow on a Master, once this desk has committed: there may be tens of thousands.
 * `reason` is 'reset', 'optedOut', 'suspended' or 'deleted'. The task shares the queue of the
 * Master's fills, so no alert comes after it.
 */
export function stopFollowsOn(desk, masterId, reason) {
  desk.storage.owe('stopFollows', `master:${masterId}`, { masterId, reason });
}

/** Stops a suspended user's follows, or with `remove` erases them and the user's feed. */
export async function stopFollowsBy(desk, followerId, { remove = false } = {}) {
  const { session } = desk.storage;
  for (const follow of await Follow.collection.find({ followerId }, { session }).toArray()) {
    if (remove) {
      desk.releaseOrigin(followerId, follow._id);
      await storeFollow(desk, follow, null);
    } else if (follow.active) {
      await storeFollow(desk, follow, {
        ...follow,
        active: false,
        stopReason: 'followerSuspended',
      });
    }
  }
  if (remove) {
    await Alert.collection.deleteMany({ followerId }, { session });
    await Notice.collection.deleteMany({ profileId: followerId }, { session });
  }
}

async function stopBatch(desk, filter, { masterId, reason }) {
  const { session } = desk.storage;
  // Read again, which also makes a second run after a crash tell nobody twice.
  const follows = await Follow.collection.find(filter, { session }).toArray();
  const active = follows.filter((follow) => follow.active);
  const followerIds = follows.map((follow) => follow.followerId);

  for (const follow of active) tellMasterGone(desk, follow, reason);
  if (reason === 'deleted') {
    await desk.storage.loadUnfilled(followerIds);
    for (const follow of follows) endFollow(desk, follow, { sell: false });
    await Follow.collection.deleteMany(filter, { session });
  } else {
    const $set = { active: false, stopReason: reason };
    await Follow.collection.updateMany(filter, { $set }, { session });
    await countFollowers(desk, masterId, -active.length);
  }
  desk.storage.publish('followChanged', { ids: followerIds });
}

/** The task that `stopFollowsOn` owes. */
export async function stopMasterFollows(ctx, { payload }) {
  const { masterId, reason } = payload;
  const affected = { masterId, active: { $in: reason === 'deleted' ? [true, false] : [true] } };
  const projection = { followerId: 1 };
  const follows = await Follow.collection.find(affected, { projection }).toArray();

  await changeInBatches(
    ctx.ledger,
    follows,
    (follow) => follow.followerId,
    (desk, batch) =>
      stopBatch(desk, { _id: { $in: batch.map(({ _id }) => _id) }, ...affected }, payload),
  );
  if (reason === 'deleted') {
    await ctx.engine.transaction((session) => forgetFollowerCounts(masterId, session));
  }
}
