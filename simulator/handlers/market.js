import { step } from '../clock.js';

function watchlistAfter(world, { user, params }, method) {
  const symbols = world.watchlists.get(user.id) ?? new Set();
  if (method) symbols[method](params.symbol);
  world.watchlists.set(user.id, symbols);
  return { symbols: [...symbols] };
}

export default {
  'get /watchlist': (world, call) => watchlistAfter(world, call),
  'put /watchlist/:symbol': (world, call) => watchlistAfter(world, call, 'add'),
  'delete /watchlist/:symbol': (world, call) => watchlistAfter(world, call, 'delete'),
  'post /admin/market/step': (world, { body }) => step(world, body),
};
