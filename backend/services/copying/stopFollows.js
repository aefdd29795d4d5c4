import { endFollow, tellMasterGone } from '../../../rules/copying/follows.js';
import { Alert } from '../../models/Alert.js';
import { Follow } from '../../models/Follow.js';
import { Notice } from '../../models/Notice.js';
import { changeInBatches } from '../ledger/batches.js';
import { countFollowers, forgetFollowerCounts } from './followerCounts.js';
import { storeFollow } from './followStore.js';

/**
 * Stops every follow on a Master, once this unit has committed: there may be tens of thousands.
 * `reason` is 'reset', 'optedOut', 'suspended' or 'deleted'. The task shares the queue of the
 * Master's fills, so no alert comes after it.
 */
export function stopFollowsOn(unit, masterId, reason) {
  unit.owe('stopFollows', `master:${masterId}`, { masterId, reason });
}

/** Stops a suspended user's follows, or with `remove` erases them and the user's feed. */
export async function stopFollowsBy(unit, followerId, { remove = false } = {}) {
  const { session } = unit;
  for (const follow of await Follow.collection.find({ followerId }, { session }).toArray()) {
    if (remove) {
      unit.releaseCopies(followerId, follow._id);
      await storeFollow(unit, follow, null);
    } else if (follow.active) {
      await storeFollow(unit, follow, {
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

async function stopBatch(unit, filter, { masterId, reason }) {
  const { session } = unit;
  // Read again, which also makes a second run after a crash tell nobody twice.
  const follows = await Follow.collection.find(filter, { session }).toArray();
  const active = follows.filter((follow) => follow.active);
  const followerIds = follows.map((follow) => follow.followerId);

  for (const follow of active) tellMasterGone(unit, follow, reason);
  if (reason === 'deleted') {
    await unit.loadUnfilled(followerIds);
    for (const follow of follows) endFollow(unit, follow, { sell: false });
    await Follow.collection.deleteMany(filter, { session });
  } else {
    const $set = { active: false, stopReason: reason };
    await Follow.collection.updateMany(filter, { $set }, { session });
    await countFollowers(unit, masterId, -active.length);
  }
  unit.publish('follows', { ids: followerIds });
}

/** The task that `stopFollowsOn` owes. */
export async function stopMasterFollows(engine, { payload }) {
  const { masterId, reason } = payload;
  const affected = { masterId, active: { $in: reason === 'deleted' ? [true, false] : [true] } };
  const projection = { followerId: 1 };
  const follows = await Follow.collection.find(affected, { projection }).toArray();

  await changeInBatches(
    engine.ledger,
    follows,
    (follow) => follow.followerId,
    (unit, batch) =>
      stopBatch(unit, { _id: { $in: batch.map(({ _id }) => _id) }, ...affected }, payload),
  );
  if (reason === 'deleted') {
    await engine.transaction((session) => forgetFollowerCounts(masterId, session));
  }
}
