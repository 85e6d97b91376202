import { useNow } from './useNow';

/** How long the car has waited at the meeting point, or null if the server has not seen it there. */
export function useWaitedMs({ waitingSince }) {
  const now = useNow();
  return waitingSince ? Math.max(0, now - Date.parse(waitingSince)) : null;
}
