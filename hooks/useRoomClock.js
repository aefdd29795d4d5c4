import { useEffect } from 'react';

const BEAT_MS = 25;
// The market ticks in slices shorter than a frame, unless it is rushing to somewhere.
const [SLICE_MS, RUSH_SLICE_MS] = [8, 20];
// Drawing costs far more than ticking, so the screens see only where a run of ticks has got to.
// The longer that holds a device up, the less often it is done, so that taps and scrolling stay smooth.
const SHOW_EVERY_MS = { least: 500, most: 2500 };
const REST_TIMES = 6;

/** Lets the room's time pass with the device's. */
export default function useRoomClock(sitting) {
  useEffect(() => {
    let [beatAt, shownAt, heldUp, unseenTicks] = [performance.now(), 0, 0, 0];
    function beat() {
      const { least, most } = SHOW_EVERY_MS;
      const now = performance.now();
      const until = now + (sitting.isRushing() ? RUSH_SLICE_MS : SLICE_MS);
      // A device that stalls or sleeps does not race to catch up.
      unseenTicks += sitting.pass(Math.min(now - beatAt, least), () => performance.now() < until);
      heldUp += Math.max(0, now - beatAt - BEAT_MS);
      beatAt = now;

      const rest = Math.min(Math.max(least, heldUp * REST_TIMES), most);
      if (unseenTicks > 0 && (!sitting.isRunning() || now - shownAt >= rest)) {
        [shownAt, heldUp, unseenTicks] = [now, 0, 0];
        sitting.show();
      }
    }
    const timer = setInterval(beat, BEAT_MS);
    return () => clearInterval(timer);
  }, [sitting]);
}

/** Stops the room's time for as long as `held`. */
export function useHeldClock(sitting, held = true) {
  useEffect(() => {
    if (!held) return undefined;
    sitting.hold();
    return sitting.release;
  }, [sitting, held]);
}
