import CheapRuler from 'cheap-ruler';
import { headingBetween, locate, measureLine, pointAt } from '../../common/routeLine.js';
import { turnBetween } from './carTrack.js';

// The way that a ping lays out for the marker: a straight `approach` from where it is on screen,
// and then the car's `course`, which is its route or else straight on. No part of it leads
// backwards. Places are in metres along the course, and the approach runs from `start` to `mergeAt`.

export const HALF_CAR_METRES = 5;
/** The marker is looked for this far behind and ahead of the car. Beyond lie other passes of a route. */
const NEAR_METRES = 250;
/** An approach is spread over this share of the distance that the car will be carried. */
const MERGING_SHARE = 0.1;

/** A right angle is sideways, whatever its rounding. */
const isAgainst = (heading, other) => Math.abs(turnBetween(heading, other)) > 90.01;

const facing = (line, along) =>
  headingBetween(pointAt(line, along - HALF_CAR_METRES), pointAt(line, along + HALF_CAR_METRES));

function straightOn({ rest, fix, heading }) {
  const centre = rest ?? fix;
  const ruler = new CheapRuler(centre.lat, 'meters');
  const ends = [-2 * NEAR_METRES, 2 * NEAR_METRES].map((metres) => {
    const [lng, lat] = ruler.destination([centre.lng, centre.lat], metres, heading);
    return { lat, lng };
  });
  return measureLine(ends);
}

/** At a slant where there is room before the `end` of the car's run, and otherwise sideways. */
function mergingPoint(course, shown, { car, end }) {
  const near = { from: car - NEAR_METRES, to: car + NEAR_METRES };
  const { along, offset } = locate(course, shown, near);
  const slanting = along + offset + MERGING_SHARE * (end - car);
  return Math.max(along, Math.min(slanting, end));
}

/**
 * The way from `shown`, or from the car itself if that is null. `run` says how many metres past its
 * fix the car is `now`, and will be `atLast`.
 */
export function layWay(track, line, shown, run) {
  const isRoute = track.along !== null;
  const course = isRoute ? line : straightOn(track);
  const fixAt = isRoute ? track.along : course.length / 2;
  const [car, end] = [run.now, run.atLast].map((metres) => Math.min(fixAt + metres, course.length));
  const direct = (start) => ({ course, isRoute, fixAt, start, mergeAt: start, approach: null });
  if (!shown) return direct(car);
  if (isRoute && shown.along !== null && Math.abs(shown.along - car) < 2 * NEAR_METRES) {
    return direct(shown.along);
  }

  const mergeAt = mergingPoint(course, shown, { car, end });
  const approach = measureLine([shown, pointAt(course, mergeAt)]);
  // Where a route doubles back, the marker joins it after a later ping.
  if (isRoute && isAgainst(headingBetween(...approach.points), facing(course, mergeAt))) {
    return layWay({ ...track, along: null }, line, shown, run);
  }
  return { course, isRoute, fixAt, start: mergeAt - approach.length, mergeAt, approach };
}

/** Whether a marker with this heading would set off tail first. */
export const facesAway = (heading, { approach, course, mergeAt }) =>
  isAgainst(heading, facing(course, mergeAt)) ||
  (approach !== null && isAgainst(heading, headingBetween(...approach.points)));

/** The marker's pose once it has gone so many metres. `along` is null unless it is on the route. */
export function poseOn({ course, isRoute, start, mergeAt, approach }, metres) {
  const along = Math.min(Math.max(start + metres, mergeAt), course.length);
  const hasMerged = !approach || start + metres >= mergeAt;
  const { lat, lng } = hasMerged ? pointAt(course, along) : pointAt(approach, metres);
  return { lat, lng, heading: facing(course, along), along: isRoute && hasMerged ? along : null };
}
