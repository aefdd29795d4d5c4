import { api } from './api';

const marketApi = api.injectEndpoints({
  endpoints: (build) => ({
    getQuotes: build.query({ query: () => '/quotes' }),
    getQuote: build.query({ query: (symbol) => `/quotes/${symbol}` }),
    getCandles: build.query({
      query: ({ symbol, range }) => ({ url: `/quotes/${symbol}/candles`, params: { range } }),
      providesTags: ['Drifting'],
    }),
    getSparklines: build.query({ query: () => '/sparklines', providesTags: ['Drifting'] }),
    getFills: build.query({
      query: (symbol) => ({ url: '/trades', params: { symbol } }),
      providesTags: ['Fills'],
    }),
    getWatchlist: build.query({ query: () => '/watchlist', providesTags: ['Watchlist'] }),
    setWatched: build.mutation({
      query: ({ symbol, watched }) => ({
        url: `/watchlist/${symbol}`,
        method: watched ? 'put' : 'delete',
      }),
      invalidatesTags: ['Watchlist'],
    }),
  }),
});

export const {
  useGetQuotesQuery,
  useGetQuoteQuery,
  useGetCandlesQuery,
  useGetSparklinesQuery,
  useGetFillsQuery,
  useGetWatchlistQuery,
  useSetWatchedMutation,
} = marketApi;
