import { createContext, use, useEffect, useState } from 'react';
import { decodeLine } from '../../../../common/routeLine.js';
import { subscribeToLocation } from '../../../services/location';
import { guidanceAt, progressOn } from '../../../utils/guidance';

const Guidance = createContext(null);

/** Null when the car is off the route. */
export const useGuidance = () => use(Guidance);

/** Follows the car along a route on the phone itself, so it works without signal. */
export function GuidanceProvider({ route, children }) {
  const [latest, setLatest] = useState(null);

  useEffect(() => {
    if (!route) return undefined;
    const line = decodeLine(route.polyline);
    let along = null;
    return subscribeToLocation(({ fix }) => {
      along = fix && progressOn(line, fix, along);
      setLatest({ route, guidance: along === null ? null : guidanceAt(route, line, along) });
    });
  }, [route]);

  const guidance = route && latest?.route === route ? latest.guidance : null;
  return <Guidance value={guidance}>{children}</Guidance>;
}
