import { sort } from 'd3-array';
import { metresBetween } from '../../../../common/routeLine.js';

const PICKUP_BEYOND_METRES = 400;
const DROP_BEYOND_METRES = 1200;
const DROPS_TO_CHOOSE_FROM = 5;

/** Nearest first. In a village with none that far, the farthest. */
function landmarksBeyond(landmarks, point, metres) {
  const nearestFirst = sort(landmarks, (landmark) => metresBetween(point, landmark));
  const beyond = nearestFirst.filter((landmark) => metresBetween(point, landmark) > metres);
  return beyond.length > 0 ? beyond : nearestFirst.slice(-1);
}

/** A short drive to the pickup and a trip of a few minutes, another for each `turn`. */
export function tripNear(landmarks, car, turn) {
  const [pickup] = landmarksBeyond(landmarks, car, PICKUP_BEYOND_METRES);
  const drops = landmarksBeyond(landmarks, pickup, DROP_BEYOND_METRES);
  return { pickup, drop: drops[turn % Math.min(drops.length, DROPS_TO_CHOOSE_FROM)] };
}
