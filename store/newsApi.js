import { api, paged } from './api';

// Headlines and descriptions come in the reader's `language`, so it is part of what is cached.
const newsRequest = ({ language, ...params }) => ({ url: '/news', params });

export const {
  useGetNewsQuery,
  useGetNewsPagesInfiniteQuery,
  useGetCalendarQuery,
  useGetCompanyQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getNews: build.query({ query: newsRequest }),
    getNewsPages: build.infiniteQuery(paged(newsRequest)),
    getCalendar: build.query({ query: (params) => ({ url: '/calendar', params }) }),
    getCompany: build.query({
      query: ({ symbol }) => `/quotes/${symbol}`,
      transformResponse: ({ usualVolume, company }) => ({ usualVolume, company }),
    }),
  }),
});
