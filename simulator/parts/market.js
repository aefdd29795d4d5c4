import handlers from '../handlers/market.js';
import { tellNews } from '../newsNotices.js';

export default { open: () => ({ watchlists: new Map() }), handlers, afterTick: tellNews };
