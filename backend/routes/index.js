import accounts from './accounts.js';
import alerts from './alerts.js';
import follows from './follows.js';
import health from './health.js';
import market from './market.js';
import orders from './orders.js';
import scriptedMarket from './scriptedMarket.js';
import strategies from './strategies.js';

/** The route table. Validation, access checks and openapi.json are all made from it. */
export default [
  ...accounts,
  ...alerts,
  ...follows,
  ...health,
  ...market,
  ...orders,
  ...scriptedMarket,
  ...strategies,
];
