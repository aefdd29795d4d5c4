import { addListener } from '@reduxjs/toolkit';
import { isUnfilled } from '../rules/orders/conditions';
import { ordersApi } from './ordersApi';
import { portfolioApi } from './portfolioApi';

const { getOrder } = ordersApi.endpoints;
const { getPortfolio } = portfolioApi.endpoints;

/** Calls `onFilled(order)` at most once. It asks only after the portfolio has counted a new fill. */
export const whenFilled = (id, fillsBefore, onFilled) =>
  addListener({
    predicate: (action) =>
      getPortfolio.matchFulfilled(action) && action.payload.fills > fillsBefore,
    async effect(_action, { dispatch, subscribe, unsubscribe }) {
      unsubscribe();
      const once = { subscribe: false, forceRefetch: true };
      const { data: order } = await dispatch(getOrder.initiate(id, once));
      if (order?.status === 'filled') onFilled(order);
      else if (order && isUnfilled(order)) subscribe();
    },
  });
