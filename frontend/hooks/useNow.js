import { useEffect, useState } from 'react';
import { serverNow } from '../services/server/clock';

/** The server's time, renewed at an interval, for countdowns that a wrong phone clock cannot bend. */
export function useNow(intervalMs = 1000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
