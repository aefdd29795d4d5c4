import { api, paged } from './api';

export const {
  useGetTournamentsInfiniteQuery,
  useGetTournamentQuery,
  useGetLeaderboardInfiniteQuery,
  useJoinTournamentMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getTournaments: build.infiniteQuery(
      paged((status) => ({ url: '/tournaments', params: { status } }), {
        providesTags: ['Tournaments', 'Drifting'],
      }),
    ),
    getTournament: build.query({
      query: (id) => ({ url: `/tournaments/${id}`, params: { limit: 1 } }),
      providesTags: ['Tournaments', 'Drifting'],
    }),
    getLeaderboard: build.infiniteQuery(
      paged((id) => ({ url: `/tournaments/${id}/leaderboard` }), {
        providesTags: ['Tournaments', 'Drifting'],
      }),
    ),
    joinTournament: build.mutation({
      query: (id) => ({ url: `/tournaments/${id}/join`, method: 'post' }),
      invalidatesTags: ['Tournaments'],
    }),
  }),
});
