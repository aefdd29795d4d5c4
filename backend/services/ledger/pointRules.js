import { DEFAULT_POINT_RULES } from '../../../rules/pointRules.js';
import { PointRules, POINT_RULES_ID } from '../../models/PointRules.js';

/** Returns a function that gives the rules in force, from memory. */
export async function keepPointRules({ bus, log }) {
  let rules;

  async function load() {
    const filter = { _id: POINT_RULES_ID };
    const stored = await PointRules.collection.findOne(filter, { projection: { _id: 0 } });
    rules = { ...DEFAULT_POINT_RULES, ...stored };
  }

  bus.on('pointRulesChanged', (changed) => {
    rules = { ...rules, ...changed };
  });
  bus.on('factsMissed', () =>
    load().catch((err) => log.warn({ err }, 'Point rules did not reload')),
  );
  await load();
  return () => rules;
}
