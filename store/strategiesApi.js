import { api } from './api';

export const {
  useGetStrategiesQuery,
  useGetStrategyModelsQuery,
  useSaveStrategyMutation,
  useDeleteStrategyMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    // An owner's strategies always fit one page.
    getStrategies: build.query({ query: () => '/strategies', providesTags: ['Strategies'] }),
    getStrategyModels: build.query({ query: () => '/strategies/models' }),
    saveStrategy: build.mutation({
      query: (data) => ({ url: '/strategies', method: 'put', data }),
      invalidatesTags: ['Strategies', 'Orders', 'Portfolio'],
    }),
    deleteStrategy: build.mutation({
      query: (id) => ({ url: `/strategies/${id}`, method: 'delete' }),
      invalidatesTags: ['Strategies', 'Orders', 'Portfolio'],
    }),
  }),
});
