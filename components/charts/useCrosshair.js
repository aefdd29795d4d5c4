import { useRef, useState } from 'react';

/** Where a finger is on a chart, or null. Spread the handlers on a view whose children ignore touch. */
export default function useCrosshair() {
  const [position, setPosition] = useState(null);
  const left = useRef(0);
  const handlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageX, locationX } }) {
      left.current = pageX - locationX;
      setPosition(locationX);
    },
    onResponderMove: ({ nativeEvent }) => setPosition(nativeEvent.pageX - left.current),
    onResponderRelease: () => setPosition(null),
    onResponderTerminate: () => setPosition(null),
  };
  return [position, handlers];
}
