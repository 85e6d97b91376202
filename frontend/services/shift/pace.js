/** Fixes never come exactly on time, so one that is this much early counts as due. */
const EARLY_MS = 500;
const REMEMBERED = 500;

/**
 * Picks the fixes that become pings. The GPS runs at one fast rate, because its rate cannot be
 * changed from the background. The screen and the task report the same fixes, the task sometimes
 * late, so a fix is due when no other was picked near its own time.
 */
export function createPace() {
  let picked = [];
  let hurried = false;
  let lastAsked = -Infinity;

  function isDue({ ts }, interval) {
    if (hurried && picked.every((other) => other < ts)) {
      hurried = false;
      return true;
    }
    return picked.every((other) => Math.abs(other - ts) >= interval - EARLY_MS);
  }

  return {
    /** Lets the next new fix through, however soon it comes. */
    hurry() {
      hurried = true;
    },

    dueAmong(fixes, interval, now) {
      const clockPutBack = now < lastAsked - interval;
      picked = clockPutBack ? [] : picked.slice(-REMEMBERED);
      lastAsked = now;

      const due = [];
      for (const fix of [...fixes].sort((a, b) => a.ts - b.ts)) {
        if (!isDue(fix, interval)) continue;
        due.push(fix);
        picked.push(fix.ts);
      }
      return due;
    },
  };
}
