import backendRoutes from '../backend/routes/index.js';
import accounts from '../simulator/handlers/accounts.js';
import admin from '../simulator/handlers/admin.js';
import alerts from '../simulator/handlers/alerts.js';
import follows from '../simulator/handlers/follows.js';
import lifecycle from '../simulator/handlers/lifecycle.js';
import market from '../simulator/handlers/market.js';
import masters from '../simulator/handlers/masters.js';
import orders from '../simulator/handlers/orders.js';
import strategies from '../simulator/handlers/strategies.js';
import tournaments from '../simulator/handlers/tournaments.js';

export const keyOf = ({ method, path }) => `${method} ${path}`;

// The backend answers these from memory, so its own handlers serve here too.
const WITHOUT_DATABASE = [
  'get /health',
  'get /masters',
  'get /quotes',
  'get /quotes/:symbol',
  'get /quotes/:symbol/candles',
  'get /sparklines',
];

export const HANDLERS = {
  ...Object.fromEntries(
    backendRoutes
      .filter((route) => WITHOUT_DATABASE.includes(keyOf(route)))
      .map((route) => [keyOf(route), route.handle]),
  ),
  ...accounts,
  ...admin,
  ...alerts,
  ...follows,
  ...lifecycle,
  ...market,
  ...masters,
  ...orders,
  ...strategies,
  ...tournaments,
};

/** The backend's table, with its paths, access levels, schemas and statuses, and other handlers. */
export default backendRoutes.map((route) => ({ ...route, handle: HANDLERS[keyOf(route)] }));
