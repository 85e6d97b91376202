import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { metresBetween } from '../../../../common/routeLine.js';
import { useCoverageQuery, useNearbyCoopsQuery } from '../../../store/coops/endpoints';

/** Any farther, and a map of both the rider and the area would show neither. */
const SHOWN_TOGETHER_METRES = 40_000;

function frameOf([west, south, east, north], { lat, lng }) {
  const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
  const nearestEdge = { lat: clamp(lat, south, north), lng: clamp(lng, west, east) };
  if (metresBetween(nearestEdge, { lat, lng }) > SHOWN_TOGETHER_METRES) {
    return [west, south, east, north];
  }
  return [Math.min(west, lng), Math.min(south, lat), Math.max(east, lng), Math.max(north, lat)];
}

/** For a point that no co-op serves: the `nearest` co-op, and `map` props that draw the areas. */
export function useServedAreas(point) {
  const { data } = useNearbyCoopsQuery(point ? { lat: point.lat, lng: point.lng } : skipToken);
  const areas = useMemo(() => data?.map((coop) => coop.areaPolygon), [data]);
  const nearest = point && data?.[0];
  return { nearest, map: nearest && { areas, frame: frameOf(nearest.bounds, point) } };
}

/** The `coop` that picks up at a point or, when it is `unserved`, the areas to show instead. */
export function useCoverage(point) {
  const { data } = useCoverageQuery(point ?? skipToken);
  const unserved = Boolean(point) && data?.coop === null;
  return { coop: point && data?.coop, unserved, ...useServedAreas(unserved && point) };
}
