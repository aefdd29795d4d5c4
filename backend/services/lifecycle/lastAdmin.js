import { Refusal } from '../../../rules/refusal.js';
import { Profile } from '../../models/Profile.js';

/**
 * Refuses to take away the last admin who can act. It writes to the admin it relies on, so that two
 * admins who remove each other at once conflict, and the second is refused.
 */
export async function requireAnotherAdmin(profile, session) {
  if (profile?.role !== 'admin' || profile.suspended) return;
  const { matchedCount } = await Profile.collection.updateOne(
    { role: 'admin', suspended: false, _id: { $ne: profile._id } },
    { $inc: { reliedOn: 1 } },
    { session },
  );
  if (matchedCount === 0) throw new Refusal('lastAdmin', { status: 409 });
}
