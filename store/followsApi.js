import { api, paged } from './api';

export const FOLLOW_POLL_MS = 3000;

const providesTags = ['Follows'];
// A refusal changes nothing.
const afterChange = (_follow, error) =>
  error ? [] : ['Follows', 'Alerts', 'Masters', 'Portfolio', 'Orders'];

export const {
  useGetFollowsQuery,
  useGetFollowQuery,
  useGetFollowAlertsInfiniteQuery,
  useGetFollowersQuery,
  useFollowMutation,
  useUpdateFollowMutation,
  useUnfollowMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getFollows: build.query({ query: () => '/follows', providesTags }),
    getFollow: build.query({ query: (id) => `/follows/${id}`, providesTags }),
    getFollowAlerts: build.infiniteQuery(paged((id) => `/follows/${id}/alerts`, { providesTags })),
    getFollowers: build.query({ query: () => '/followers' }),

    follow: build.mutation({
      query: (data) => ({ url: '/follows', method: 'post', data }),
      invalidatesTags: afterChange,
    }),
    updateFollow: build.mutation({
      query: ({ id, ...data }) => ({ url: `/follows/${id}`, method: 'patch', data }),
      invalidatesTags: afterChange,
    }),
    unfollow: build.mutation({
      query: ({ id, shares }) => ({ url: `/follows/${id}`, method: 'delete', params: { shares } }),
      invalidatesTags: afterChange,
    }),
  }),
});
