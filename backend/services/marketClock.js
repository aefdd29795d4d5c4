import { keepIdsAfter } from '../models/ids.js';

const SLOW_SPEED = 0.5;
const WORTH_SAYING_MS = 5000;
const FURTHEST_AHEAD_OF_ENGINE_MS = 60_000;

/**
 * The live market's time. It is the wall clock's, except that it never goes back: while the wall
 * clock is behind a time that the market has already seen, it runs slow until the two meet.
 */
export function createMarketClock(log) {
  let time = 0;
  let readAt = performance.now();
  let slow = false;

  function read() {
    const [wall, elapsed] = [Date.now(), performance.now() - readAt];
    readAt += elapsed;
    time = Math.max(wall, time + elapsed * SLOW_SPEED);
    if (slow ? time === wall : time - wall > WORTH_SAYING_MS) {
      slow = !slow;
      log.warn(
        slow
          ? `This machine’s clock is ${Math.round((time - wall) / 1000)} s behind the market’s, which runs at half speed until they meet`
          : 'This machine’s clock has caught up with the market’s',
      );
    }
    return time;
  }

  return {
    now: () => new Date(read()),

    /** Takes in a time that the engine has stored. It overrules a clock that ran ahead only here. */
    follow(stored) {
      if (read() < stored || time - stored > FURTHEST_AHEAD_OF_ENGINE_MS) time = stored;
      keepIdsAfter(stored);
    },
  };
}
