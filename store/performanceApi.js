import { api, paged } from './api';

const EXPORT_TIMEOUT_MS = 120_000;
const providesTags = ['Portfolio'];

const performanceApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPerformance: build.query({
      query: () => '/portfolio/performance',
      providesTags: [...providesTags, 'Drifting'],
    }),
    getSales: build.infiniteQuery(
      paged(() => ({ url: '/trades', params: { side: 'sell' } }), { providesTags }),
    ),
    getDividends: build.infiniteQuery(paged(() => '/dividends', { providesTags })),
    getTradesCsv: build.query({
      query: () => ({
        url: '/trades.csv',
        responseType: 'text',
        timeout: EXPORT_TIMEOUT_MS,
        cache: false,
      }),
      // Decoding drops the byte order mark, without which Excel garbles Thai.
      transformResponse: (text) => text.replace(/^\uFEFF?/, '\uFEFF'),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useGetPerformanceQuery,
  useGetSalesInfiniteQuery,
  useGetDividendsInfiniteQuery,
  useLazyGetTradesCsvQuery,
} = performanceApi;
