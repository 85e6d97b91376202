const SAMPLES_KEPT = 5;

let offsets = [];

/**
 * Every stamp is late by its time in transit, so the largest recent offset is the truest. Old
 * samples fall away, which follows a phone whose own clock is changed.
 */
export function noteServerTime(serverMs) {
  if (!Number.isFinite(serverMs)) return;
  offsets = [...offsets, serverMs - Date.now()].slice(-SAMPLES_KEPT);
}

export const serverNow = () => Date.now() + (offsets.length ? Math.max(...offsets) : 0);

export function resetServerClock() {
  offsets = [];
}
