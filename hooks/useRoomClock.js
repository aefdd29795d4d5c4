import { useEffect } from 'react';

const BEAT_MS = 50;
// The market ticks in slices shorter than a frame, unless it is rushing to somewhere.
const [SLICE_MS, RUSH_SLICE_MS] = [8, 35];
// Drawing costs far more than ticking, so the screens see only where a run of ticks has got to.
const SHOW_EVERY_MS = 500;

/** Lets the room's time pass with the device's. */
export default function useRoomClock(sitting) {
  useEffect(() => {
    let [beatAt, shownAt, unseenTicks] = [performance.now(), 0, 0];
    function beat() {
      const now = performance.now();
      const until = now + (sitting.isRushing() ? RUSH_SLICE_MS : SLICE_MS);
      // A device that stalls or sleeps does not race to catch up.
      const passed = Math.min(now - beatAt, SHOW_EVERY_MS);
      unseenTicks += sitting.pass(passed, () => performance.now() < until);
      beatAt = now;
      if (unseenTicks > 0 && (!sitting.isRunning() || now - shownAt >= SHOW_EVERY_MS)) {
        [shownAt, unseenTicks] = [now, 0];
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
