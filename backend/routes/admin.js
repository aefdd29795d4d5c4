import { pointRulesBody, userParams, usersQuery } from '../../rules/requests/admin.js';
import { idParams, page } from '../../rules/requests/fields.js';
import { tournamentBody, tournamentChangesBody } from '../../rules/requests/tournaments.js';
import { listActions } from '../services/admin/actionLog.js';
import { setPointRules } from '../services/admin/pointRules.js';
import { createTournament, editTournament } from '../services/admin/tournaments.js';
import { findUsers, grantResetCode } from '../services/admin/users.js';
import { setSuspension } from '../services/lifecycle/suspension.js';
import { presentTournaments } from '../services/tournaments/tournaments.js';

const answeringTournament = (work) => async (ctx, call) =>
  (await presentTournaments(ctx, [await work(ctx, call)], call))[0];

export default [
  {
    method: 'post',
    path: '/admin/tournaments',
    summary: 'Create a tournament',
    body: tournamentBody,
    handle: answeringTournament((ctx, { user, body }) => createTournament(ctx, user, body)),
  },
  {
    method: 'patch',
    path: '/admin/tournaments/:id',
    summary: 'Edit a tournament. Its metric and start are locked once it is active',
    params: idParams,
    body: tournamentChangesBody,
    handle: answeringTournament((ctx, { user, params, body }) =>
      editTournament(ctx, user, params.id, body),
    ),
  },
  {
    method: 'get',
    path: '/admin/point-rules',
    summary: 'The point amounts in force',
    handle: (ctx) => ctx.ledger.pointRules(),
  },
  {
    method: 'put',
    path: '/admin/point-rules',
    summary: 'Set point amounts, for the future only. Those left out are kept',
    body: pointRulesBody,
    handle: (ctx, { user, body }) => setPointRules(ctx, user, body),
  },
  {
    method: 'get',
    path: '/admin/users',
    summary: 'Find users by name, or list them newest first',
    query: usersQuery,
    handle: (ctx, { query }) => findUsers(query),
  },
  {
    method: 'post',
    path: '/admin/users/:profileId/suspension',
    summary: 'Suspend a user',
    params: userParams,
    handle: (ctx, { user, params }) => setSuspension(ctx, user, params.profileId, true),
  },
  {
    method: 'delete',
    path: '/admin/users/:profileId/suspension',
    summary: 'Restore a suspended user',
    params: userParams,
    handle: (ctx, { user, params }) => setSuspension(ctx, user, params.profileId, false),
  },
  {
    method: 'post',
    path: '/admin/users/:profileId/reset-code',
    secret: true,
    summary: "Issue a one-time code that sets a user's password",
    params: userParams,
    handle: (ctx, { user, params }) => grantResetCode(ctx, user, params.profileId),
  },
  {
    method: 'get',
    path: '/admin/actions',
    summary: 'What admins have done, newest first',
    query: page,
    handle: (ctx, { query }) => listActions(query),
  },
].map((route) => ({ ...route, access: 'admin' }));
