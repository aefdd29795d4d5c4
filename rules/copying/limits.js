import { DAY, MINUTE } from '../calendar.js';

export const ALERT_LIFETIME = 15 * MINUTE;
/** How long alerts and notices are kept. */
export const FEED_HISTORY = 90 * DAY;
export const MAX_FOLLOWS = 50;
export const MAX_PRICE_MOVE_PCT = 30;
/** The largest cap, budget or loss limit, in satang. */
export const MAX_AMOUNT = 1_000_000_000_00;

export const alertExpiry = (createdAt) => new Date(+createdAt + ALERT_LIFETIME);
