import { createCharts } from '../../backend/services/market/charts.js';
import { createQuoteBoard } from '../../backend/services/market/quoteBoard.js';
import handlers from '../handlers/market.js';

export default {
  open: (world) => ({
    watchlists: new Map(),
    quoteBoard: createQuoteBoard(world),
    charts: createCharts(world, world.market.readCandles),
  }),
  handlers,
};
