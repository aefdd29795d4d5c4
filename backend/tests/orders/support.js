import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { audit } from '../../services/audit/audit.js';
import { bodyOf, startTestBackend } from '../support/index.js';

const SYMBOL = 'PTT';

/** One backend for a test file, whose books must balance at the end, and ways to trade one share. */
export function useMarket(options) {
  const market = {
    quote: (last, more) => market.api.step({ quotes: [{ symbol: SYMBOL, last, ...more }] }),

    /** Moves the clock just past the next 16:30, to a day with no volume yet. */
    nextDay: () => market.api.step({ at: new Date(+market.api.ctx.market.state.dayEndsAt + 1000) }),

    /** A new user, with the share at `last` and, if asked, `holding` of it bought at that price. */
    async trader({ last = 40, holding, startCash } = {}) {
      const user = await market.api.newUser({ startCash });
      const send = (side, qty, terms, headers) =>
        user.post('/orders', { symbol: SYMBOL, side, qty, type: 'market', ...terms }, headers);
      const place = async (...order) => bodyOf(await send(...order));
      await market.quote(last, { prevClose: last });
      if (holding) {
        await place('buy', holding);
        await market.quote(last);
      }
      return {
        ...user,
        send,
        place,
        read: async (order) => bodyOf(await user.get(`/orders/${order.id}`)),
        portfolio: async () => bodyOf(await user.get('/portfolio')),
        notices: async () =>
          bodyOf(await user.get('/alerts')).notices.map(({ message }) => message),
      };
    },
  };

  before(async () => {
    market.api = await startTestBackend(options);
  });
  after(async () => {
    const problems = await audit().finally(market.api.stop);
    assert.deepEqual(problems, []);
  });
  return market;
}

export const limit = (limitPrice) => ({ type: 'limit', limitPrice });
export const when = (terms) => ({ type: 'conditional', ...terms });
export const whenPrice = (condPriceOp, condPrice) => when({ condPriceOp, condPrice });

/** Asserts the fields that `expected` names, and no others. */
export function assertHas(actual, expected) {
  const named = Object.fromEntries(Object.keys(expected).map((field) => [field, actual[field]]));
  assert.deepEqual(named, expected);
}

export function assertRefused({ status, body }, expected) {
  assertHas({ status, ...body }, { status: 400, ...expected });
}
