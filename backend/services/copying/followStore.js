import { Refusal } from '../../../rules/refusal.js';
import { Follow } from '../../models/Follow.js';
import { countFollowers } from './followerCounts.js';

/** Another user's follow is not found either. */
export async function requireFollow(followerId, id, session) {
  const follow = await Follow.collection.findOne({ _id: id, followerId }, { session });
  if (!follow) throw new Refusal('followNotFound', { status: 404 });
  return follow;
}

/** Stores one follow's change in the desk's transaction. `before` is null for a new one, `after` for none. */
export async function storeFollow(desk, before, after) {
  const { _id, followerId, masterId } = after ?? before;
  const { session } = desk.storage;
  if (after) await Follow.collection.replaceOne({ _id }, after, { session, upsert: true });
  else await Follow.collection.deleteOne({ _id }, { session });

  await countFollowers(desk, masterId, (after?.active ? 1 : 0) - (before?.active ? 1 : 0));
  // A copy that another process is placing writes this portfolio too, so it starts over and
  // reads the new settings.
  desk.touch(followerId).seq += 1;
  desk.storage.publish('followChanged', { ids: [followerId] });
}
