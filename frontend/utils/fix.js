import { knownOrNull } from '../../common/fixes.js';

/** Turns the platform's location into the shape of a ping. */
export const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  heading: knownOrNull(coords.heading),
  accuracy: knownOrNull(coords.accuracy) ?? undefined,
  speed: knownOrNull(coords.speed) ?? undefined,
  ts: Math.round(timestamp),
});

export const newestOf = (fixes) => fixes.reduce((best, fix) => (fix.ts > best.ts ? fix : best));
