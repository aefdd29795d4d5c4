import { copyFills, haltLosingFollows } from '../copying.js';
import alerts from '../handlers/alerts.js';
import follows from '../handlers/follows.js';

function payMasters(world, desk) {
  for (const [masterId, { copies, cash, shares }] of desk.journal.copyCredits) {
    const master = desk.portfolio(masterId);
    if (!master) continue;
    const totals = world.copyTotals.get(masterId) ?? { copies: 0, cash: 0, points: 0, shares: {} };
    const pointsBefore = master.points;
    desk.awardCopyPoints(masterId, copies);
    totals.copies += copies;
    totals.cash += cash;
    totals.points += master.points - pointsBefore;
    for (const [symbol, qty] of Object.entries(shares)) {
      totals.shares[symbol] = (totals.shares[symbol] ?? 0) + qty;
    }
    world.copyTotals.set(masterId, totals);
  }
}

export default {
  open: () => ({
    follows: [],
    followerDays: [],
    alerts: [],
    copiesOwed: [],
    copyTotals: new Map(),
  }),
  handlers: { ...alerts, ...follows },
  afterChange: payMasters,
  afterTick(world, { fills }) {
    copyFills(world, fills);
    haltLosingFollows(world);
  },
};
