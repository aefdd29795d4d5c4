import { endFollow, isLeftBy, loseMaster, suspendFollow } from '../../../rules/copying/ending.js';
import { Alert } from '../../models/Alert.js';
import { Follow } from '../../models/Follow.js';
import { Notice } from '../../models/Notice.js';
import { PastFollow } from '../../models/PastFollow.js';
import { changeInBatches } from '../ledger/batches.js';
import { countFollowers, forgetFollowerCounts } from './followerCounts.js';
import { clearMasterNotes } from './masterNotes.js';

/**
 * Stops every follow on a Master, once this desk has committed: there may be tens of thousands.
 * `reason` is 'reset', 'optedOut', 'suspended' or 'deleted'. The task shares the queue of the
 * Master's fills, so no alert comes after it.
 */
export function stopFollowsOn(desk, masterId, reason) {
  desk.storage.owe('stopFollows', `master:${masterId}`, { masterId, reason });
  if (reason === 'deleted' && desk.portfolio(masterId)?.followed) clearMasterNotes(desk, masterId);
}

/** Stops a suspended user's follows, or with `remove` erases them and the user's feed. */
export async function stopFollowsBy(desk, followerId, { remove = false } = {}) {
  const { session } = desk.storage;
  for (const follow of await Follow.collection.find({ followerId }, { session }).toArray()) {
    (remove ? endFollow : suspendFollow)(desk, follow);
  }
  if (!remove) return;
  // Taken out of the journal, so that they are not stored as past follows.
  await countFollowers(desk, desk.journal.follows.splice(0));
  for (const model of [Follow, PastFollow, Alert]) {
    await model.collection.deleteMany({ followerId }, { session });
  }
  await Notice.collection.deleteMany({ profileId: followerId }, { session });
}

/** Runs `work(desk, follow)` for many users' follows, each read again in its batch's transaction. */
export const changeFollows = (ledger, follows, work) =>
  changeInBatches(
    ledger,
    follows,
    (follow) => follow.followerId,
    async (desk, batch) => {
      const filter = { _id: { $in: batch.map(({ _id }) => _id) } };
      const { session } = desk.storage;
      const stored = await Follow.collection.find(filter, { session }).toArray();
      await desk.storage.loadUnfilled(stored.map((follow) => follow.followerId));
      for (const follow of stored) work(desk, follow);
    },
  );

/** The task that `stopFollowsOn` owes. */
export async function stopMasterFollows(ctx, { payload: { masterId, reason } }) {
  const projection = { followerId: 1, stopReason: 1 };
  const follows = await Follow.collection.find({ masterId }, { projection }).toArray();
  await changeFollows(
    ctx.ledger,
    follows.filter((follow) => isLeftBy(follow, reason)),
    (desk, follow) => loseMaster(desk, follow, reason),
  );
  if (reason === 'deleted') {
    await ctx.engine.transaction((session) => forgetFollowerCounts(masterId, session));
  }
}
