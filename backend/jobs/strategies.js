import { nextRunAfter } from '../../rules/strategies/lifecycle.js';
import { runDueStrategies } from '../services/strategies/runDue.js';

const nextRounds = new WeakMap();

export default {
  name: 'Strategies',

  async afterTick(engine, { at }) {
    if (at < nextRounds.get(engine) || !engine.market.isOpen()) return;
    await runDueStrategies(engine, at);
    nextRounds.set(engine, nextRunAfter(at));
  },
};
