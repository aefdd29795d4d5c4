// Strategies are checked and kept, but never run: fixed quotes would give them no signal.

import { endStrategy, openStrategy, reviseStrategy } from '../../rules/strategies/lifecycle.js';
import { MODEL_VERSIONS } from '../../rules/strategies/terms.js';
import { modelView, strategyView } from '../../rules/views/strategies.js';
import { change, newestFirst, removeWhere, requireOne, where } from '../world.js';

const present = (strategy, translate) =>
  strategyView(strategy, (code) => translate(`errors.${code}`));

const ownStrategy = (world, ownerId, _id) =>
  requireOne(world.strategies, { _id, ownerId }, 'strategyNotFound');

export default {
  'get /strategies': (world, { user, query, translate }) =>
    newestFirst(where(world.strategies, { ownerId: user.id }), query, (strategy) =>
      present(strategy, translate),
    ),

  'put /strategies'(world, { user: { id: ownerId }, body: { id, ...request }, translate }) {
    const now = world.market.now();
    const owned = where(world.strategies, { ownerId }).length;
    const strategy = id
      ? ownStrategy(world, ownerId, id)
      : openStrategy({ id: world.newId(), ownerId, owned, now });
    Object.assign(
      strategy,
      change(world, (desk) => reviseStrategy(desk, strategy, request)),
    );
    if (!id) world.strategies.push(strategy);
    return present(strategy, translate);
  },

  'delete /strategies/:id'(world, { user, params }) {
    change(world, (desk) => endStrategy(desk, ownStrategy(world, user.id, params.id)));
    removeWhere(world.strategies, { _id: params.id });
  },

  'get /strategies/models': () => ({
    items: MODEL_VERSIONS.map((version) => modelView(version, {})),
    next: null,
  }),
};
