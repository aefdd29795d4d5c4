import { api, paged } from './api';

export const ORDER_POLL_MS = 2000;

const listOrders = (params) => ({ url: '/orders', params });
const providesTags = ['Orders'];
const invalidatesTags = ['Orders', 'Portfolio'];

const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOrders: build.query({ query: listOrders, providesTags }),
    getOrderPages: build.infiniteQuery(paged(listOrders, { providesTags })),
    getOrder: build.query({ query: (id) => `/orders/${id}`, providesTags }),

    placeOrder: build.mutation({
      query: ({ terms, key, alertId }) => ({
        url: alertId ? `/alerts/${alertId}/copy` : '/orders',
        method: 'post',
        data: terms,
        headers: { 'Idempotency-Key': key },
      }),
      invalidatesTags: [...invalidatesTags, 'Alerts'],
    }),
    editOrder: build.mutation({
      query: ({ id, changes }) => ({ url: `/orders/${id}`, method: 'patch', data: changes }),
      invalidatesTags,
    }),
    cancelOrder: build.mutation({
      query: (id) => ({ url: `/orders/${id}`, method: 'delete' }),
      invalidatesTags,
    }),
  }),
});

export const {
  useGetOrdersQuery,
  useGetOrderPagesInfiniteQuery,
  useGetOrderQuery,
  usePlaceOrderMutation,
  useEditOrderMutation,
  useCancelOrderMutation,
} = ordersApi;
