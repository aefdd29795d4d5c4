import { useEffect, useMemo, useRef, useState } from 'react';

const LINGER_MS = 1500;

/** [held, handlers]: held while a finger is on the view that has the handlers, and just after. */
export default function useTouchHold() {
  const [held, setHeld] = useState(false);
  const timer = useRef();
  useEffect(() => () => clearTimeout(timer.current), []);

  const handlers = useMemo(() => {
    function hold() {
      clearTimeout(timer.current);
      setHeld(true);
    }
    function linger() {
      hold();
      timer.current = setTimeout(() => setHeld(false), LINGER_MS);
    }
    // A mouse has no touch events, so its press only lingers.
    return { onPointerDown: linger, onTouchStart: hold, onTouchEnd: linger, onTouchCancel: linger };
  }, []);

  return [held, handlers];
}
