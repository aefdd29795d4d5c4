import { followAt } from '../rules/views/followAtPrices';
import { api, paged } from './api';
import { followPrices } from './live';

// A follow's results are part of its Follower's portfolio.
const providesTags = ['Follows', 'Portfolio'];
const DRIFTING = [...providesTags, 'Drifting'];
// A refusal changes nothing.
const invalidatesTags = (_follow, error) =>
  error ? [] : ['Follows', 'Alerts', 'Masters', 'Portfolio', 'Orders'];

export const {
  useGetFollowsQuery,
  useGetPastFollowsInfiniteQuery,
  useGetFollowQuery,
  useGetFollowComparisonQuery,
  useGetFollowHoldingsQuery,
  useGetFollowAlertsInfiniteQuery,
  useGetFollowersQuery,
  useFollowMutation,
  useUpdateFollowMutation,
  useMoveFundsMutation,
  useUnfollowMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getFollows: build.query({ query: () => '/follows', providesTags }),
    getPastFollows: build.infiniteQuery(
      paged(() => ({ url: '/follows', params: { status: 'past' } }), { providesTags }),
    ),
    getFollow: build.query({
      query: (id) => ({ url: `/follows/${id}`, params: { status: 'any' } }),
      providesTags,
    }),
    getFollowComparison: build.query({
      query: (id) => `/follows/${id}/comparison`,
      providesTags: DRIFTING,
    }),
    getFollowHoldings: build.query({
      query: (id) => `/follows/${id}/holdings`,
      providesTags: DRIFTING,
    }),
    getFollowAlerts: build.infiniteQuery(
      paged((id) => `/follows/${id}/alerts`, { providesTags: ['Alerts'] }),
    ),
    getFollowers: build.query({
      query: () => '/followers',
      providesTags: ['Followers', 'Drifting'],
    }),

    follow: build.mutation({
      query: (data) => ({ url: '/follows', method: 'post', data }),
      invalidatesTags,
    }),
    updateFollow: build.mutation({
      query: ({ id, ...data }) => ({ url: `/follows/${id}`, method: 'patch', data }),
      invalidatesTags,
    }),
    moveFunds: build.mutation({
      query: ({ id, ...data }) => ({ url: `/follows/${id}/funds`, method: 'post', data }),
      invalidatesTags,
    }),
    unfollow: build.mutation({
      query: ({ id, shares }) => ({ url: `/follows/${id}`, method: 'delete', params: { shares } }),
      invalidatesTags,
    }),
  }),
});

const repriced = (follow, { prices }) =>
  follow.holdings.length > 0 ? followAt(follow, prices) : follow;

followPrices({
  getFollow: repriced,
  getFollows: (list, board) =>
    list.items.some(({ holdings }) => holdings.length > 0)
      ? { ...list, items: list.items.map((follow) => repriced(follow, board)) }
      : list,
});
