// Strategies are checked and kept, but never run: fixed quotes would give them no signal.

import { newId } from '../../backend/models/ids.js';
import { translate } from '../../backend/services/translate.js';
import { openStrategy, reviseStrategy } from '../../rules/strategies/lifecycle.js';
import { MODEL_VERSIONS } from '../../rules/strategies/terms.js';
import { modelView, strategyView } from '../../rules/views/strategies.js';
import { newestFirst, removeWhere, requireOne, where } from '../world.js';

const present = (strategy, locale) =>
  strategyView(strategy, (code) => translate(locale, `errors.${code}`));

const ownStrategy = (world, ownerId, _id) =>
  requireOne(world.strategies, { _id, ownerId }, 'strategyNotFound');

export default {
  'get /strategies': (world, { user, query, locale }) =>
    newestFirst(where(world.strategies, { ownerId: user.id }), query, (strategy) =>
      present(strategy, locale),
    ),

  'put /strategies'(world, { user: { id: ownerId }, body: { id, ...request }, locale }) {
    const now = world.market.now();
    const owned = where(world.strategies, { ownerId }).length;
    const strategy = id
      ? ownStrategy(world, ownerId, id)
      : openStrategy({ id: newId(), ownerId, owned, now });
    Object.assign(strategy, reviseStrategy(strategy, request, now));
    if (!id) world.strategies.push(strategy);
    return present(strategy, locale);
  },

  'delete /strategies/:id'(world, { user, params }) {
    removeWhere(world.strategies, { _id: ownStrategy(world, user.id, params.id)._id });
  },

  'get /strategies/models': () => ({
    items: MODEL_VERSIONS.map((version) => modelView(version)),
    next: null,
  }),
};
