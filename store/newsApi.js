import { api, paged } from './api';

// Headlines and descriptions come in the reader's `language`, so it is part of what is cached.
const newsRequest = ({ language, ...params }) => ({ url: '/news', params });

const providesTags = ['News'];

export const {
  useGetNewsQuery,
  useGetNewsPagesInfiniteQuery,
  useGetCalendarQuery,
  useGetCompanyQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getNews: build.query({ query: newsRequest, providesTags }),
    getNewsPages: build.infiniteQuery(paged(newsRequest, { providesTags })),
    getCalendar: build.query({ query: (params) => ({ url: '/calendar', params }), providesTags }),
    getCompany: build.query({
      query: ({ symbol }) => `/quotes/${symbol}`,
      providesTags,
      transformResponse: ({ usualVolume, company }) => ({ usualVolume, company }),
    }),
  }),
});
