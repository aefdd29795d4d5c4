import health from '../backend/routes/health.js';
import backendRoutes from '../backend/routes/index.js';
import community from '../simulator/parts/community.js';
import lessons from '../simulator/parts/lessons.js';
import roomParts from '../simulator/parts/index.js';

export const PARTS = [...roomParts, community, lessons];

export const keyOf = ({ method, path }) => `${method} ${path}`;

export const HANDLERS = Object.assign(
  { 'get /health': health[0].handle },
  ...PARTS.map((part) => part.handlers),
);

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
