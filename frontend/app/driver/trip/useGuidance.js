import { useEffect, useState } from 'react';
import { decodeLine } from '../../../../common/routeLine.js';
import { subscribeToLocation } from '../../../services/location';
import { guidanceAt, progressOn } from '../../../utils/guidance';

/** Follows the car along a route on the phone itself, so it works without signal. Null when off it. */
export function useGuidance(route) {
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

  return route && latest?.route === route ? latest.guidance : null;
}
