import { api, TAGS } from './api';

export const portfolioApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPortfolio: build.query({ query: () => '/portfolio', providesTags: ['Portfolio'] }),
    getPortfolioHistory: build.query({
      query: (range) => ({ url: '/portfolio/history', params: { range } }),
      providesTags: ['Closes'],
    }),
    resetPortfolio: build.mutation({
      query: () => ({ url: '/portfolio/reset', method: 'post' }),
      invalidatesTags: TAGS,
    }),
  }),
});

export const { useGetPortfolioQuery, useGetPortfolioHistoryQuery, useResetPortfolioMutation } =
  portfolioApi;
