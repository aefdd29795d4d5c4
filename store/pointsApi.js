import { api, paged } from './api';

export const { useGetPointsInfiniteQuery, useGetPointsTodayQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getPointsToday: build.query({ query: () => '/points?limit=1', providesTags: ['Points'] }),
    getPoints: build.infiniteQuery(paged(() => ({ url: '/points' }), { providesTags: ['Points'] })),
  }),
});
