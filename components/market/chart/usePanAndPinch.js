import { useRef, useState } from 'react';
import { moved } from './viewport';

const TAP_SLOP = 6;

/** Like `useCrosshair`, but a drag pans, two fingers zoom, and the crosshair stays where tapped. */
export default function usePanAndPinch({ view, total, width, onChange }) {
  const [tapped, setTapped] = useState(null);
  const gesture = useRef(null);

  function fingersOf({ touches: [first, second = first] }) {
    return {
      place: ((first.pageX + second.pageX) / 2 - gesture.current.left) / width,
      spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) || 1,
    };
  }

  // A finger that lands or lifts starts the movement afresh, so the chart does not jump.
  function anchor({ nativeEvent }) {
    if (nativeEvent.touches.length === 0) return;
    Object.assign(gesture.current, { from: fingersOf(nativeEvent), start: gesture.current.view });
  }

  const handlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, locationX } }) {
      gesture.current = { view, left: pageX - locationX, tap: locationX };
      return true;
    },
    onResponderStart: anchor,
    onResponderEnd: anchor,
    onResponderMove({ nativeEvent }) {
      const { start, from, tap } = gesture.current;
      const to = fingersOf(nativeEvent);
      if (tap !== null && to.spread === 1 && Math.abs(to.place - from.place) * width < TAP_SLOP)
        return;
      Object.assign(gesture.current, { tap: null, view: moved(start, total, from, to) });
      setTapped(null);
      onChange(gesture.current.view);
    },
    onResponderRelease: () => setTapped(gesture.current.tap),
  };
  return [tapped, handlers];
}
