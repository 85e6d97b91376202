import { sum } from 'd3-array';
import { headingBetween } from '../../../../../common/routeLine.js';
import { doublesBack } from './roads.js';

// Valhalla matches a car that turns round badly: it cuts off the tip, or runs on to the next junction.

const TURN_BACK_DEGREES = 135;
/** In m/s², and the same for pulling away. */
const BRAKING = 2.5;

/** Whether the car turned round in the leg between these two. */
function turnsBack(before, after, { jitter }) {
  if (!(before?.straight > 3 * jitter && after?.straight > 3 * jitter)) return false;
  const turn = headingBetween(after.from, after.to) - headingBetween(before.from, before.to);
  return Math.abs(((turn + 540) % 360) - 180) > TURN_BACK_DEGREES;
}

/** Whether the match cannot tell how far the car went. Round a hairpin, the road itself tells. */
export const hidesTurnBack = (before, leg, after, gps) =>
  !leg.skipped &&
  turnsBack(before, after, gps) &&
  (!leg.roadFits || doublesBack(leg.start, leg.end));

/** No fix shows how far a car went before it turned round, but its speeds on either side do. */
export function turnBackMetres(before, leg, after) {
  const speeds = [
    leg.from.left.speed || before.straight / before.seconds,
    leg.to.arrived.speed || after.straight / after.seconds,
  ];
  const lostToBraking = sum(speeds, (speed) => speed ** 2 / (2 * BRAKING));
  return (sum(speeds) / 2) * leg.seconds - lostToBraking;
}

/**
 * What the match left out. No road is shorter than the straight lines between its fixes, so where
 * it falls behind them by more than GPS error explains, the car turned round or left the roads.
 */
export function shortfallOf(legs, { jitter, drift }) {
  const runs = [];
  for (const leg of legs) {
    if (!(runs.at(-1)?.unexplained > 0)) runs.push({ behind: 0, unexplained: 0, peak: 0 });
    const run = runs.at(-1);
    // Capped, so that a leap which slipped through is not restored as a shortfall.
    const behind = Math.min(leg.straight, 2 * leg.reach) - leg.metres;
    run.behind += behind;
    run.unexplained += behind - 0.3 * jitter;
    run.peak = Math.max(run.peak, run.unexplained);
  }
  // A match that caught up again was only late, and a fix that drifts backwards is passed twice.
  return sum(runs, ({ behind, peak }) =>
    peak > 2 * drift ? Math.max(0, Math.min(behind, peak)) : 0,
  );
}
