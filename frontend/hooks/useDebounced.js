import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** The value, once it has stayed the same for a while. */
export function useDebounced(value, delayMs = TYPING_PAUSE_MS) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
