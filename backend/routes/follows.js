import {
  buySameBody,
  followBody,
  followChangesBody,
  followQuery,
  followsQuery,
  fundsBody,
  unfollowQuery,
} from '../../rules/requests/copying.js';
import { idParams, page } from '../../rules/requests/fields.js';
import { readComparison } from '../services/copying/comparison.js';
import { readFollowers } from '../services/copying/followerCounts.js';
import {
  buyMastersHolding,
  changeFunds,
  createFollow,
  removeFollow,
  updateFollow,
} from '../services/copying/follows.js';
import { requireFollow } from '../services/copying/followStore.js';
import {
  listFollows,
  listMastersHoldings,
  presentFollow,
} from '../services/copying/readFollows.js';
import { listAlerts } from '../services/feed/alerts.js';
import { presentOrder } from '../services/orders/orders.js';

const anyFollow = ({ user, params }) => requireFollow(user.id, params.id, { orPast: true });

export default [
  {
    method: 'post',
    path: '/follows',
    access: 'trader',
    summary: 'Follow a Master',
    body: followBody,
    handle: async (ctx, { user, body, locale }) =>
      presentFollow(ctx, await createFollow(ctx, user.id, body), locale),
  },
  {
    method: 'get',
    path: '/follows',
    access: 'user',
    summary: 'Your follows or past follows, each with what it holds and has earned',
    query: followsQuery,
    handle: (ctx, { user, query, locale }) => listFollows(ctx, user.id, query, locale),
  },
  {
    method: 'get',
    path: '/follows/:id',
    access: 'user',
    summary: 'One follow',
    params: idParams,
    query: followQuery,
    async handle(ctx, { user, params, query, locale }) {
      const orPast = query.status === 'any';
      return presentFollow(ctx, await requireFollow(user.id, params.id, { orPast }), locale);
    },
  },
  {
    method: 'get',
    path: '/follows/:id/comparison',
    access: 'user',
    summary: "A follow's return beside the Master's and the index's, and why they differ",
    params: idParams,
    limits: ['heavy'],
    handle: async (ctx, call) => readComparison(ctx, await anyFollow(call)),
  },
  {
    method: 'get',
    path: '/follows/:id/holdings',
    access: 'user',
    summary: 'What the Master holds, each with a quantity for you',
    params: idParams,
    handle: async (ctx, call) => listMastersHoldings(ctx, await anyFollow(call), call.locale),
  },
  {
    method: 'post',
    path: '/follows/:id/buys',
    access: 'trader',
    summary: "Buy one of the Master's holdings for this follow, as suggested or with order fields",
    params: idParams,
    body: buySameBody,
    handle: async (ctx, { user, params, body, locale }) =>
      presentOrder(ctx, await buyMastersHolding(ctx, user.id, params.id, body), locale),
  },
  {
    method: 'post',
    path: '/follows/:id/funds',
    access: 'trader',
    summary: "Add to a follow's amount, or take out with a negative one",
    params: idParams,
    body: fundsBody,
    status: 200,
    handle: async (ctx, { user, params, body, locale }) =>
      presentFollow(ctx, await changeFunds(ctx, user.id, params.id, body.amountThb), locale),
  },
  {
    method: 'get',
    path: '/follows/:id/alerts',
    access: 'user',
    summary: "Each of the Master's fills since you followed, with its copy or why there was none",
    params: idParams,
    query: page,
    async handle(ctx, { user, params, query, locale }) {
      const follow = await anyFollow({ user, params });
      return listAlerts(ctx, user.id, { followId: follow._id, page: query, locale });
    },
  },
  {
    method: 'patch',
    path: '/follows/:id',
    access: 'trader',
    summary: 'Change, pause, stop or resume a follow. Null switches a protection off',
    params: idParams,
    body: followChangesBody,
    handle: async (ctx, { user, params, body, locale }) =>
      presentFollow(ctx, await updateFollow(ctx, user.id, params.id, body), locale),
  },
  {
    method: 'delete',
    path: '/follows/:id',
    access: 'user',
    summary: 'Unfollow, and keep or sell the copied shares',
    params: idParams,
    query: unfollowQuery,
    async handle(ctx, { user, params, query }) {
      const sells = await removeFollow(ctx, user.id, params.id, { sell: query.shares === 'sell' });
      return { ok: true, orderIds: sells.map((order) => order._id) };
    },
  },
  {
    method: 'get',
    path: '/followers',
    access: 'user',
    summary: 'Your own Followers over time, their copies and the points these brought you',
    handle: (ctx, { user }) => readFollowers(ctx, user.id),
  },
];
