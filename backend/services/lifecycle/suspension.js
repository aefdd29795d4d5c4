import { Refusal } from '../../../rules/refusal.js';
import { adminUserView } from '../../../rules/views/admin.js';
import { Profile } from '../../models/Profile.js';
import { recordAction } from '../admin/actionLog.js';
import { stopFollowsBy, stopFollowsOn } from '../copying/stopFollows.js';
import { disableStrategiesOf } from '../strategies/strategies.js';
import { activeTournamentsOf, rankSmallTournaments } from '../tournaments/standings.js';
import { requireAnotherAdmin } from './lastAdmin.js';

async function stopActivity(desk, id) {
  await desk.storage.loadUnfilled(id);
  desk.cancelAll(id, 'suspended');
  await disableStrategiesOf(desk, id);
  await stopFollowsBy(desk, id);
  stopFollowsOn(desk, id, 'suspended');
}

/** Suspends or restores a user. Asking for the state they are already in changes nothing. */
export async function setSuspension(ctx, admin, id, suspended) {
  const { profile, tournamentIds } = await ctx.ledger.change(id, async (desk) => {
    const { session } = desk.storage;
    const before = await Profile.collection.findOne({ _id: id }, { session });
    if (!before) throw new Refusal('userNotFound', { status: 404 });
    if (before.suspended === suspended) return { profile: before, tournamentIds: [] };

    if (suspended) {
      await requireAnotherAdmin(before, session);
      await stopActivity(desk, id);
    }
    desk.touch(id).suspended = suspended;
    await Profile.collection.updateOne({ _id: id }, { $set: { suspended } }, { session });
    await recordAction(
      ctx,
      admin,
      suspended ? 'userSuspended' : 'userRestored',
      { userId: id },
      session,
    );
    desk.notify(id, suspended ? 'accountSuspended' : 'accountRestored');
    desk.storage.publish('suspensionChanged', { ids: [id] });
    return {
      profile: { ...before, suspended },
      tournamentIds: activeTournamentsOf(desk.portfolio(id)),
    };
  });
  await rankSmallTournaments(ctx, tournamentIds);
  return adminUserView(profile);
}
