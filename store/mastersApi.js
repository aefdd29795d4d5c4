import { api, paged } from './api';

export const {
  useGetMastersInfiniteQuery,
  useGetMyStandingQuery,
  useGetMasterQuery,
  useGetCopyPreviewQuery,
  useReportTextMutation,
  useGetReportsInfiniteQuery,
  useCloseReportMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getMasters: build.infiniteQuery(
      paged((params) => ({ url: '/masters', params, cache: !params.q }), {
        providesTags: ['Masters', 'Drifting'],
      }),
    ),
    getMyStanding: build.query({
      query: (params) => ({ url: '/masters/me', params }),
      providesTags: ['Masters', 'Profile', 'Portfolio', 'Drifting'],
    }),
    getMaster: build.query({
      query: (id) => `/masters/${id}`,
      providesTags: ['Masters', 'Profile', 'Drifting'],
    }),
    getCopyPreview: build.query({
      query: ({ masterId, ...params }) => ({
        url: `/masters/${masterId}/preview`,
        params,
        cache: false,
      }),
    }),
    reportText: build.mutation({
      query: (data) => ({ url: '/reports', method: 'post', data }),
    }),
    getReports: build.infiniteQuery(
      paged(() => ({ url: '/admin/reports', cache: false }), { providesTags: ['Masters'] }),
    ),
    closeReport: build.mutation({
      query: ({ id, clear }) => ({
        url: `/admin/reports/${id}`,
        method: 'delete',
        params: { clear },
      }),
      invalidatesTags: ['Masters'],
    }),
  }),
});
