import { PointRules, POINT_RULES_ID } from '../../models/PointRules.js';
import { recordAction } from './actionLog.js';

export const setPointRules = (ctx, admin, rules) =>
  ctx.bus.transaction(async (session, publish) => {
    await PointRules.collection.replaceOne({ _id: POINT_RULES_ID }, rules, {
      session,
      upsert: true,
    });
    await recordAction(ctx, admin, 'pointRulesSet', { details: rules }, session);
    publish('pointRulesChanged', rules);
    return rules;
  });
