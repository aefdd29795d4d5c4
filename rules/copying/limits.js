import { DAY, MINUTE } from '../calendar.js';

export const ALERT_LIFETIME = 15 * MINUTE;
/** How long alerts and notices are kept. */
export const FEED_HISTORY = 90 * DAY;
/** How many alerts, unfilled orders and notices the feed holds, of each. */
export const FEED_PAGE = 50;
export const FEED_LISTS = ['items', 'pending', 'notices'];
export const MAX_FOLLOWS = 50;
export const MAX_PRICE_MOVE_PCT = 30;

export const alertExpiry = (createdAt) => new Date(+createdAt + ALERT_LIFETIME);
