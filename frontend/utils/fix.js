/** iOS says -1 for what it does not know, and browsers say null or NaN. */
const known = (value) => (Number.isFinite(value) && value >= 0 ? value : undefined);

/** Turns the platform's location into the shape of a ping. */
export const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  heading: known(coords.heading) ?? null,
  accuracy: known(coords.accuracy),
  speed: known(coords.speed),
  ts: Math.round(timestamp),
});

export const newestOf = (fixes) => fixes.reduce((best, fix) => (fix.ts > best.ts ? fix : best));
