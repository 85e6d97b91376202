import { useEffect, useState } from 'react';

/** False at first, and true once the component has been on screen for `ms`. */
export function useElapsed(ms) {
  const [elapsed, setElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setElapsed(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return elapsed;
}
