import { DEFAULT_POINT_RULES } from '../../../rules/pointRules.js';
import { PointRules, POINT_RULES_ID } from '../../models/PointRules.js';
import { Tournament } from '../../models/Tournament.js';
import { recordAction } from './actionLog.js';

export const setPointRules = (ctx, admin, changes) =>
  ctx.bus.transaction(async (session, publish) => {
    const stored = await PointRules.collection.findOne(
      { _id: POINT_RULES_ID },
      { session, projection: { _id: 0 } },
    );
    const before = { ...DEFAULT_POINT_RULES, ...stored };
    const rules = { ...before, ...changes };
    // A running tournament keeps the prizes that its entrants are playing for.
    await Tournament.collection.updateMany(
      { status: 'active', prizes: { $exists: false } },
      { $set: { prizes: before.ranks } },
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
