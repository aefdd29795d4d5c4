import { countAutomaticCopies } from '../../rules/copying/digest.js';
import { payMaster } from '../../rules/copying/masterPay.js';
import { copyFills, giveDailyNotices, guardLossLimits, storeFollows } from '../copying.js';
import alerts from '../handlers/alerts.js';
import follows from '../handlers/follows.js';

export default {
  open: () => ({
    follows: [],
    pastFollows: [],
    untoldFollows: new Set(),
    followerDays: [],
    alerts: [],
    copiesOwed: [],
    /** An owner's id and an order's key → the copy. */
    keyedCopies: new Map(),
    copyTotals: new Map(),
  }),
  handlers: { ...alerts, ...follows },

  afterChange(world, desk) {
    const { newOrders, copyCredits } = desk.journal;
    for (const order of newOrders) {
      if (order.copy && order.key) world.keyedCopies.set(order.portfolioId + order.key, order);
    }
    for (const [id, credit] of copyCredits) {
      if (!desk.portfolio(id)) continue;
      world.copyTotals.set(id, payMaster(desk, id, credit, world.copyTotals.get(id)));
    }
    countAutomaticCopies(desk);
    storeFollows(world, desk);
  },

  dayEnd: giveDailyNotices,

  afterTick(world, { fills }) {
    guardLossLimits(world);
    copyFills(world, fills);
  },
};
