import { PointRules, POINT_RULES_ID } from '../../models/PointRules.js';
import { Tournament } from '../../models/Tournament.js';
import { recordAction } from './actionLog.js';

export const setPointRules = (ctx, admin, rules) =>
  ctx.bus.transaction(async (session, publish) => {
    // A running tournament keeps the prizes that its entrants are playing for.
    await Tournament.collection.updateMany(
      { status: 'active', prizes: { $exists: false } },
      { $set: { prizes: ctx.ledger.pointRules().ranks } },
      { session },
    );
    await PointRules.collection.replaceOne({ _id: POINT_RULES_ID }, rules, {
      session,
      upsert: true,
    });
    await recordAction(ctx, admin, 'pointRulesSet', { details: rules }, session);
    publish('pointRulesChanged', rules);
    return rules;
  });
