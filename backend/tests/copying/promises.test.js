import { test } from 'node:test';
import { checkPromises } from './promiseScenarios.js';
import { useCopying } from './support.js';

const market = useCopying();

// The audit, which runs at the end, checks the same from the stored books.
test('on the backend, no promised sale is left undone, no budget passed and no own share sold unasked', async (t) => {
  const { ctx, step, newUser } = market.api;
  const venue = { market: ctx.market, step, newUser, newMaster: market.master };
  t.diagnostic(`${await checkPromises(venue, 3)} promised sales`);
});
