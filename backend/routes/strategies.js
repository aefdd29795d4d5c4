import { idParams, page } from '../../rules/requests/fields.js';
import { strategyBody } from '../../rules/requests/strategies.js';
import { MODEL_VERSIONS } from '../../rules/strategies/terms.js';
import { modelView, strategyView } from '../../rules/views/strategies.js';
import { Strategy } from '../models/Strategy.js';
import { findPage } from '../services/paging.js';
import { deleteStrategy, saveStrategy } from '../services/strategies/strategies.js';
import { translate } from '../services/translate.js';

const viewIn = (locale) => (strategy) =>
  strategyView(strategy, (code) => translate(locale, `errors.${code}`));

export default [
  {
    method: 'get',
    path: '/strategies',
    access: 'user',
    summary: 'Your strategies, each with its last run',
    query: page,
    handle: (ctx, { user, query, locale }) =>
      findPage(Strategy, { ownerId: user.id }, query, { view: viewIn(locale) }),
  },
  {
    method: 'put',
    path: '/strategies',
    access: 'trader',
    summary: 'Creates a strategy, or updates the one whose `id` it carries',
    body: strategyBody,
    handle: async (ctx, { user, body, locale }) =>
      viewIn(locale)(await saveStrategy(ctx, user.id, body)),
  },
  {
    method: 'delete',
    path: '/strategies/:id',
    access: 'user',
    summary: 'Deletes a strategy and cancels its unfilled buys',
    params: idParams,
    handle: (ctx, { user, params }) => deleteStrategy(ctx, user.id, params.id),
  },
  {
    method: 'get',
    path: '/strategies/models',
    access: 'user',
    summary: 'The AI models and their held-out results. Starts the training of any that needs it',
    handle: async (ctx) => ({
      items: await Promise.all(
        MODEL_VERSIONS.map(async (version) =>
          modelView(version, await ctx.models.prepare(version)),
        ),
      ),
      next: null,
    }),
  },
];
