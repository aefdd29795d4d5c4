// What the browser tests of orders share.

import { bodyOf } from '../../backend/tests/support/index.js';
import { expect } from './index.js';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const sentence = (page) => page.getByTestId('ticket-sentence');
export const rows = (page) => page.getByTestId('order-row').filter({ visible: true });
export const ordersOf = async (user, query = '') => bodyOf(await user.get(`/orders${query}`)).items;

export const quote = (api, symbol, last, more) => api.step({ quotes: [{ symbol, last, ...more }] });

export async function traderAt(api, symbol, last, options) {
  await quote(api, symbol, last, { prevClose: last });
  return api.newUser(options);
}

export async function place(page, side, order) {
  await button(page, `Place ${side} order`).click();
  await expect(page.getByTestId('toast')).toContainText(`Order placed: ${order}`);
}

export const toast = (page) => page.getByTestId('toast');

/** A user who holds `qty` of a share, bought at `last`. */
export async function holderAt(api, symbol, last, qty, terms) {
  const user = await traderAt(api, symbol, last);
  await user.post('/orders', { symbol, side: 'buy', type: 'market', qty, ...terms });
  await api.step();
  return user;
}
