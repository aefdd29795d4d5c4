import { createAction, createSlice } from '@reduxjs/toolkit';
import { withPrices } from '../rules/live/board';
import { orderAt, ordersAt, portfolioOn, quoteAt, quotesAt } from '../rules/live/repricing';

export const liveSlice = createSlice({
  name: 'live',
  // No board while the socket is down: the server's own answers are then the newest prices.
  initialState: { board: null },
  reducers: {
    boardReceived: (_state, { payload }) => ({ board: withPrices(payload) }),
    updatesMissed: () => ({ board: null }),
    liveStopped: () => ({ board: null }),
  },
});

export const { boardReceived, updatesMissed, liveStopped } = liveSlice.actions;
export const topicsChanged = createAction('live/topicsChanged');

export const takeMessage =
  ({ missed, board, changed }) =>
  (dispatch) => {
    if (missed) dispatch(updatesMissed());
    if (board) dispatch(boardReceived(board));
    if (changed) dispatch(topicsChanged(changed));
  };

/** The same for each page of an infinite query. */
export const everyPage = (reprice) => (data, board) => {
  const pages = data.pages.map((page) => reprice(page, board));
  return pages.some((page, place) => page !== data.pages[place]) ? { ...data, pages } : data;
};

export const repricers = {
  getQuotes: quotesAt,
  getQuote: quoteAt,
  getPortfolio: portfolioOn,
  getOrder: orderAt,
  getOrders: ordersAt,
  getOrderPages: everyPage(ordersAt),
};

/** Says, by endpoint, how an answer follows prices: `(answer, board, arg) => newAnswer`. */
export const followPrices = (byEndpoint) => Object.assign(repricers, byEndpoint);
