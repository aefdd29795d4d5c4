import { Refusal } from '../../../rules/refusal.js';
import { Follow } from '../../models/Follow.js';
import { countFollowers } from './followerCounts.js';

/** Another user's follow is not found either. */
export async function requireFollow(followerId, id, session) {
  const follow = await Follow.collection.findOne({ _id: id, followerId }, { session });
  if (!follow) throw new Refusal('followNotFound', { status: 404 });
  return follow;
}

/** Stores one follow's change in a ledger unit. `before` is null for a new one, `after` for none. */
export async function storeFollow(unit, before, after) {
  const { _id, followerId, masterId } = after ?? before;
  const { session } = unit;
  if (after) await Follow.collection.replaceOne({ _id }, after, { session, upsert: true });
  else await Follow.collection.deleteOne({ _id }, { session });

  await countFollowers(unit, masterId, (after?.active ? 1 : 0) - (before?.active ? 1 : 0));
  // A copy that another process is placing writes this portfolio too, so it starts over and
  // reads the new settings.
  unit.touch(followerId).seq += 1;
  unit.publish('follows', { ids: [followerId] });
}
