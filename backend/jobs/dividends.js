import { dividendTasks, sweepDividends } from '../services/orders/dividends.js';

export default {
  name: 'Dividends',
  tasksOfTick: dividendTasks,
  tasks: { dividends: sweepDividends },
};
