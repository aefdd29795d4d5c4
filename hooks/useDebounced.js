import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** The value once it has stopped changing, so that typing makes one request and not many. */
export default function useDebounced(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
