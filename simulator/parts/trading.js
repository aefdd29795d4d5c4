import handlers from '../handlers/orders.js';

export default { handlers };
