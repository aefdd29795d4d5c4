import { api, paged } from './api';

export const {
  useGetMastersInfiniteQuery,
  useGetMyStandingQuery,
  useGetMasterQuery,
  useGetCopyPreviewQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getMasters: build.infiniteQuery(
      paged((params) => ({ url: '/masters', params, cache: !params.q }), {
        providesTags: ['Masters'],
      }),
    ),
    getMyStanding: build.query({
      query: (sort) => ({ url: '/masters/me', params: { sort } }),
      providesTags: ['Masters', 'Profile', 'Portfolio'],
    }),
    getMaster: build.query({
      query: (id) => `/masters/${id}`,
      providesTags: ['Masters'],
    }),
    getCopyPreview: build.query({
      query: ({ masterId, ...params }) => ({
        url: `/masters/${masterId}/preview`,
        params,
        cache: false,
      }),
    }),
  }),
});
