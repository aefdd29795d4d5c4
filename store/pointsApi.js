import { api, paged } from './api';

export const { useGetPointsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getPoints: build.infiniteQuery(paged(() => ({ url: '/points' }), { providesTags: ['Points'] })),
  }),
});
