import { MAX_PRICE_ALERTS } from '../rules/orders/validation';
import { api } from './api';

const tags = ['PriceAlerts'];

export const { useGetPriceAlertsQuery, useSetPriceAlertMutation, useRemovePriceAlertMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getPriceAlerts: build.query({
        query: () => ({ url: '/price-alerts', params: { limit: MAX_PRICE_ALERTS } }),
        providesTags: tags,
      }),
      setPriceAlert: build.mutation({
        query: (terms) => ({ url: '/price-alerts', method: 'post', data: terms }),
        invalidatesTags: tags,
      }),
      removePriceAlert: build.mutation({
        query: (id) => ({ url: `/price-alerts/${id}`, method: 'delete' }),
        invalidatesTags: tags,
      }),
    }),
  });
