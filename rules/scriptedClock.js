import { DAY } from './calendar.js';
import { Refusal } from './refusal.js';

export const SCRIPTED_START = new Date('2027-01-11T03:00:00Z');
const DEFAULT_STEP_MS = 1000;
const LONGEST_STEP_DAYS = 800;

/** Where a step that asks for `at` takes the scripted market's clock. */
export function stepTarget(at, now) {
  if (at == null) return new Date(+now + DEFAULT_STEP_MS);
  if (at < now) throw new Refusal('clockMovesBack', { field: 'at' });
  if (at - now > LONGEST_STEP_DAYS * DAY) {
    throw new Refusal('stepTooFar', { field: 'at', params: { days: LONGEST_STEP_DAYS } });
  }
  return at;
}
