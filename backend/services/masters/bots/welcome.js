import { WELCOME_DELAY, WELCOME_EVERY } from '../../../../rules/masters/bots/schedule.js';
import { SimulatedMaster } from '../../../models/SimulatedMaster.js';

/** Brings a bot's next buy forward, so that a new Follower soon sees a copy. People are left be. */
export async function welcomeFollower({ market, bus }, masterId) {
  const now = market.now();
  const { modifiedCount } = await SimulatedMaster.collection.updateOne(
    { _id: masterId, retired: false, welcomedAt: { $not: { $gt: new Date(now - WELCOME_EVERY) } } },
    { $set: { welcomedAt: now, welcomeAt: new Date(+now + WELCOME_DELAY) } },
  );
  if (modifiedCount > 0) await bus.publish('botChanged');
}
