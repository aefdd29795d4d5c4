import { HOUR, MINUTE } from '../../calendar.js';
import { STYLES } from './styles.js';

// Three turns a day, counted in open time. Fees would ruin a bot that traded much faster.
const TURN_GAP = { always: 8 * HOUR, set: 100 * MINUTE };

export const isTurnDue = ({ lastTurnAt }, now, calendar) =>
  calendar.openTimeBetween(lastTurnAt, now) >= TURN_GAP[calendar.hours];

/** A new bot's `lastTurnAt`, which spreads the bots' turns over the day. */
export function firstTurnMark(styleKey, now, calendar) {
  const keys = Object.keys(STYLES);
  const share = keys.indexOf(styleKey) / keys.length;
  return new Date(now - Math.round(share * TURN_GAP[calendar.hours]));
}
