import { api, paged } from './api';

const listOrders = (params) => ({ url: '/orders', params });
const providesTags = ['Orders'];
const invalidatesTags = ['Orders', 'Portfolio'];

/** A copy made by hand goes through its alert or follow, whose shares it then buys or sells. */
function placeAt({ alertId, followId }) {
  if (alertId) return `/alerts/${alertId}/copy`;
  return followId ? `/follows/${followId}/buys` : '/orders';
}

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOrders: build.query({ query: listOrders, providesTags }),
    getOrderPages: build.infiniteQuery(paged(listOrders, { providesTags })),
    getOrder: build.query({ query: (id) => `/orders/${id}`, providesTags }),

    placeOrder: build.mutation({
      query: ({ terms, ...copied }) => ({ url: placeAt(copied), method: 'post', data: terms }),
      invalidatesTags: [...invalidatesTags, 'Alerts', 'Follows'],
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
