import { HOUR, MINUTE } from '../../calendar.js';
import { STYLES } from './styles.js';

// Three turns a day, counted in open time. Fees would ruin a bot that traded much faster.
const TURN_GAP = { always: 8 * HOUR, set: 100 * MINUTE };

/** Long enough for a new Follower to get back from the follow sheet and see the alert arrive. */
export const WELCOME_DELAY = 15_000;
export const WELCOME_EVERY = 10 * MINUTE;

export const isTurnDue = ({ lastTurnAt }, now, calendar) =>
  calendar.openTimeBetween(lastTurnAt, now) >= TURN_GAP[calendar.hours];

export const isWelcomeDue = ({ welcomeAt }, now) => Boolean(welcomeAt) && welcomeAt <= now;

/** A new bot's `lastTurnAt`, which spreads the bots' turns over the day. */
export function firstTurnMark(styleKey, now, calendar) {
  const keys = Object.keys(STYLES);
  const share = keys.indexOf(styleKey) / keys.length;
  return new Date(now - Math.round(share * TURN_GAP[calendar.hours]));
}
