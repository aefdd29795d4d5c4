import { nextRunAfter } from '../../rules/strategies/lifecycle.js';
import { runDueStrategies } from '../services/strategies/runDue.js';

const nextRounds = new WeakMap();

export default {
  name: 'Strategies',

  async afterTick(ctx, { at }) {
    if (at < nextRounds.get(ctx) || !ctx.market.isOpen()) return;
    await runDueStrategies(ctx, at);
    nextRounds.set(ctx, nextRunAfter(at));
  },
};
