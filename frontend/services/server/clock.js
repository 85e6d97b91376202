const SAMPLES_KEPT = 5;

let offsets = [];
let answerLead;

/**
 * Every stamp is late by its time in transit, so the largest recent offset is the truest. Old
 * samples fall away, which follows a phone whose own clock is changed.
 */
export function noteServerTime(serverMs) {
  if (!Number.isFinite(serverMs)) return;
  offsets = [...offsets, serverMs - Date.now()].slice(-SAMPLES_KEPT);
}

/** An HTTP answer's time is never more than a timeout old. A socket's event may be much older. */
export function noteAnswerTime(serverMs) {
  noteServerTime(serverMs);
  if (Number.isFinite(serverMs)) answerLead = serverMs - Date.now();
}

/** How far the server's clock was ahead of the phone's at its last answer, if there was one. */
export const leadAtLastAnswer = () => answerLead;

export const serverNow = () => Date.now() + (offsets.length ? Math.max(...offsets) : 0);

export function resetServerClock() {
  offsets = [];
  answerLead = undefined;
}
