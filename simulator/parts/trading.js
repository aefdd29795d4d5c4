import orders from '../handlers/orders.js';
import performance from '../handlers/performance.js';

export default {
  open: () => ({ cashRecords: [] }),
  handlers: { ...orders, ...performance },
  afterChange: (world, { journal }) => world.cashRecords.push(...journal.cashRecords),
};
