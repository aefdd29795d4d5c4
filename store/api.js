import { createApi } from '@reduxjs/toolkit/query/react';
import { TOPICS } from '../rules/live/topics';
import { baseQuery } from './baseQuery';

export const TAGS = [...TOPICS, 'Alerts'];

/** Each feature adds its endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The definition of an infinite query over a route that answers {items, next}. */
export const paged = (requestFor, options) => ({
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: (page) => page.next ?? undefined,
  },
  query({ queryArg, pageParam }) {
    const request = requestFor(queryArg);
    const { params, ...rest } = typeof request === 'string' ? { url: request } : request;
    return { ...rest, params: { ...params, cursor: pageParam ?? undefined } };
  },
  ...options,
});
