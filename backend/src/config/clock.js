/** Every rule reads this clock, so that tests and the demo can move time instead of waiting. */
export function createClock(source = Date.now) {
  let ahead = 0;
  const now = () => source() + ahead;
  return {
    now,
    date: () => new Date(now()),
    advance(milliseconds) {
      ahead += milliseconds;
    },
  };
}
