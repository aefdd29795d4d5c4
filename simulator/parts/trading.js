import orders from '../handlers/orders.js';
import performance from '../handlers/performance.js';

export default {
  handlers: { ...orders, ...performance },
};
