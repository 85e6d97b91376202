import { least } from 'd3-array';
import { encodePoints } from '../../../../../common/routeLine.js';
import { walkLine } from '../geometry.js';
import { meanOf } from '../osm/shapes.js';
import { indexByPosition, metresApart } from './nearby.js';
import { aliasesOf } from './tags.js';
import { keyOf } from './words.js';

// Pieces of one name this close together are one street, across a square or a roundabout.
const GAP_METRES = 300;
const STEP_KM = 0.1;
// Enough of a street's spots to learn which towns it passes through.
const COURSE_EVERY = 20;

export function groupBy(items, groupOf) {
  const groups = new Map();
  for (const item of items) {
    const group = groupOf(item);
    if (groups.has(group)) groups.get(group).push(item);
    else groups.set(group, [item]);
  }
  return groups;
}

function* connectedGroups(spots) {
  const spotsNear = indexByPosition(spots);
  const left = new Set(spots);
  const accepts = (spot) => left.has(spot);
  for (const first of left) {
    const group = [first];
    left.delete(first);
    for (const member of group) {
      for (const spot of spotsNear(member, GAP_METRES, { accepts })) {
        left.delete(spot);
        group.push(spot);
      }
    }
    yield group;
  }
}

/** The spot on the street that is nearest to its centre, which on a bend is off the street. */
function middleOf(spots) {
  const centre = meanOf(spots);
  return spots.reduce((a, b) => (metresApart(centre, b) < metresApart(centre, a) ? b : a));
}

function spotsAlong(road) {
  const spots = [];
  walkLine(road.line, STEP_KM, (lng, lat) => spots.push({ lat, lng, road }));
  return spots;
}

function toStreet(spots) {
  const { lat, lng, road } = middleOf(spots);
  const pieces = [...new Set(spots.map((spot) => spot.road))];
  return {
    kind: 'street',
    label: road.tags.name,
    aliases: [...new Set(pieces.flatMap(({ tags }) => aliasesOf(tags)))],
    lat,
    lng,
    lines: pieces.map(({ line }) => encodePoints(line.map(([lng, lat]) => ({ lat, lng })))),
    course: spots.filter((_, i) => i % COURSE_EVERY === 0),
  };
}

function addRuns(streets, runs) {
  const byName = groupBy(streets, ({ label }) => keyOf(label));
  for (const { street: name, lat, lng, ...run } of runs) {
    const metresTo = ({ course }) => Math.min(...course.map((it) => metresApart(it, { lat, lng })));
    const street = least(byName.get(keyOf(name)) ?? [], metresTo);
    if (street) (street.runs ??= []).push(run);
  }
}

/** One entry a street, however many ways it is drawn with. Namesakes elsewhere get their own. */
export function collectStreets(roads, addresses, runs) {
  const named = roads.filter(({ tags }) => tags.name);
  const byName = groupBy(named, ({ tags }) => keyOf(tags.name));
  // Some streets are known only from their addresses.
  const unmapped = addresses
    .filter(({ street }) => !byName.has(keyOf(street)))
    .map(({ street, lat, lng }) => ({ tags: { name: street }, line: [[lng, lat]] }));

  const streets = [
    ...byName.values(),
    ...groupBy(unmapped, ({ tags }) => keyOf(tags.name)).values(),
  ]
    .flatMap((pieces) => [...connectedGroups(pieces.flatMap(spotsAlong))])
    .map(toStreet);
  addRuns(streets, runs);
  return streets;
}
