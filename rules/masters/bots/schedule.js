import { DAY, HOUR } from '../../calendar.js';
import { STYLES } from './styles.js';

const OPEN_TIME_A_DAY = { always: DAY, set: 5 * HOUR };

/** One that moves a piece on every turn trades every three hours, so an evening never goes by without. */
export const turnsADay = (key) => (STYLES[key].pieces ? 8 : 3);

const turnGap = (key, calendar) => OPEN_TIME_A_DAY[calendar.hours] / turnsADay(key);

export const isTurnDue = ({ style, lastTurnAt, retired }, now, calendar) =>
  !retired && calendar.openTimeBetween(lastTurnAt, now) >= turnGap(style, calendar);

/** A new bot's `lastTurnAt`, which spreads the bots' turns over the day. */
export function firstTurnMark(key, now, calendar) {
  const keys = Object.keys(STYLES);
  return new Date(now - Math.round((keys.indexOf(key) / keys.length) * turnGap(key, calendar)));
}
