import { idParams, page } from '../../rules/requests/fields.js';
import { tournamentsQuery } from '../../rules/requests/tournaments.js';
import { readPoints } from '../services/points.js';
import { joinTournament } from '../services/tournaments/entries.js';
import {
  listTournaments,
  readLeaderboard,
  readTournament,
} from '../services/tournaments/tournaments.js';

export default [
  {
    method: 'get',
    path: '/tournaments',
    access: 'user',
    summary: 'Tournaments, each with your own entry',
    query: tournamentsQuery,
    handle: (ctx, call) => listTournaments(ctx, call.query, call),
  },
  {
    method: 'get',
    path: '/tournaments/:id',
    access: 'user',
    summary: 'A tournament, your own entry and a page of its leaderboard',
    params: idParams,
    query: page,
    handle: (ctx, call) => readTournament(ctx, call.params.id, call.query, call),
  },
  {
    method: 'get',
    path: '/tournaments/:id/leaderboard',
    access: 'user',
    summary: 'A page of the leaderboard alone, best first',
    params: idParams,
    query: page,
    handle: (ctx, { params, query, locale }) => readLeaderboard(params.id, query, locale),
  },
  {
    method: 'post',
    path: '/tournaments/:id/join',
    access: 'trader',
    summary: 'Join an active or upcoming tournament',
    params: idParams,
    handle: (ctx, { user, params }) => joinTournament(ctx, user.id, params.id),
  },
  {
    method: 'get',
    path: '/points',
    access: 'user',
    summary: "Your points: the balance, today's, the rules and the history",
    query: page,
    handle: (ctx, { user, query }) => readPoints(ctx, user.id, query),
  },
];
