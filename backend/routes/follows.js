import { followBody, followChangesBody, unfollowQuery } from '../../rules/requests/copying.js';
import { idParams, page } from '../../rules/requests/fields.js';
import { readFollowers } from '../services/copying/followerCounts.js';
import { createFollow, removeFollow, updateFollow } from '../services/copying/follows.js';
import { requireFollow } from '../services/copying/followStore.js';
import { listFollows, presentFollow } from '../services/copying/readFollows.js';
import { listAlerts } from '../services/feed/alerts.js';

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
    summary: 'Your follows, each with what it holds and has earned',
    query: page,
    handle: (ctx, { user, query, locale }) => listFollows(ctx, user.id, query, locale),
  },
  {
    method: 'get',
    path: '/follows/:id',
    access: 'user',
    summary: 'One follow',
    params: idParams,
    handle: async (ctx, { user, params, locale }) =>
      presentFollow(ctx, await requireFollow(user.id, params.id), locale),
  },
  {
    method: 'get',
    path: '/follows/:id/alerts',
    access: 'user',
    summary: "Each of the Master's fills since you followed, with its copy or why there was none",
    params: idParams,
    query: page,
    async handle(ctx, { user, params, query, locale }) {
      const follow = await requireFollow(user.id, params.id);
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
