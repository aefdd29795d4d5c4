import { STYLES } from '../../../../rules/masters/bots/styles.js';
import { displayNameIn } from '../../../../rules/masters/voice.js';
import { Refusal } from '../../../../rules/refusal.js';
import { FollowerCount } from '../../../models/FollowerCount.js';
import { Profile } from '../../../models/Profile.js';
import { SimulatedMaster } from '../../../models/SimulatedMaster.js';
import { recordAction } from '../../admin/actionLog.js';
import { changeOptIn } from '../membership.js';

export const findBots = () =>
  SimulatedMaster.collection.find({ style: { $in: Object.keys(STYLES) } }).toArray();

export async function listBots(locale) {
  const bots = await findBots();
  const filter = { _id: { $in: bots.map(({ _id }) => _id) } };
  const [profiles, counts] = await Promise.all(
    [Profile, FollowerCount].map((Model) => Model.collection.find(filter).toArray()),
  );
  const items = bots.map(({ _id: id, style, retired }) => ({
    id,
    displayName: displayNameIn(
      profiles.find(({ _id }) => _id === id),
      locale,
    ),
    style,
    retired,
    followers: counts.find(({ _id }) => _id === id)?.count ?? 0,
  }));
  return { items, next: null };
}

/** For good: the bot stops trading and leaves the ranking, and its Followers are told. */
export function retireBot(ctx, admin, id) {
  return ctx.ledger.change(id, async (desk) => {
    const { session } = desk.storage;
    const $set = { retired: true };
    const bot = await SimulatedMaster.collection.findOneAndUpdate(
      { _id: id },
      { $set },
      { session },
    );
    if (!bot) throw new Refusal('simulatedMasterNotFound', { status: 404 });
    if (bot.retired) return;

    changeOptIn(desk, id, false);
    const details = { name: STYLES[bot.style].names.en };
    await recordAction(ctx, admin, 'masterRetired', { userId: id, details }, session);
    desk.storage.publish('botChanged');
  });
}
