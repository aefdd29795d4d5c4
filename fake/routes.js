import { stringify } from 'csv-stringify/sync';
import health from '../backend/routes/health.js';
import backendRoutes from '../backend/routes/index.js';
import { CSV_OPTIONS, tradeRow } from '../rules/views/tradesCsv.js';
import community from '../simulator/parts/community.js';
import lessons from '../simulator/parts/lessons.js';
import roomParts from '../simulator/parts/index.js';
import { where } from '../simulator/world.js';

export const PARTS = [...roomParts, community, lessons];

export const keyOf = ({ method, path }) => `${method} ${path}`;

const OVER_HTTP_ONLY = {
  'get /health': health[0].handle,
  'get /trades.csv': (world, { user }) =>
    stringify(where(world.trades, { portfolioId: user.id }).reverse().map(tradeRow), CSV_OPTIONS),
};

export const HANDLERS = Object.assign({}, OVER_HTTP_ONLY, ...PARTS.map((part) => part.handlers));

const handlerOf = (route) => async (world, call) => {
  call.translate = (key, params) => world.translate(call.locale, key, params);
  const answer = await HANDLERS[keyOf(route)](world, call);
  if (route.method !== 'get') world.changed();
  return answer;
};

/** The backend's table, with its paths, access levels, schemas and statuses, and other handlers. */
export default backendRoutes.map((route) => ({
  ...route,
  handle: handlerOf(route),
}));
